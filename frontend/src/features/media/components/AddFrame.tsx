import { Pressable } from 'react-native'
import { Icon, Text, type IconName } from '@/components/ui'
import { cn } from '@/theme'

interface AddFrameProps {
  label: string
  icon: IconName
  hint?: string
  onPress: () => void
  className?: string
}

/** The place where files will be, as the button that adds them. */
export function AddFrame({ label, icon, hint, onPress, className }: AddFrameProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      className={cn(
        'items-center justify-center gap-1 rounded-card border border-dashed border-accent/50 bg-accent/5 px-4 py-6 active:opacity-60',
        className,
      )}
    >
      <Icon name={icon} tone="accent" size={26} />
      <Text variant="subtitle" tone="accent" className="mt-1 text-center">
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      ) : null}
    </Pressable>
  )
}
