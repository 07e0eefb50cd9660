import { ActivityIndicator, Pressable, View } from 'react-native'
import { cn, useColors, type ColorToken } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const KINDS = {
  solid: { box: 'border-accent bg-accent', tone: 'on-accent' },
  outline: { box: 'border-border', tone: 'heading' },
  ghost: { box: 'border-transparent', tone: 'accent' },
  danger: { box: 'border-bad/40 bg-bad/10', tone: 'bad' },
} as const

interface ControlProps {
  /** What a screen reader says, and a Button's text. */
  label: string
  onPress: () => unknown
  kind?: keyof typeof KINDS
  disabled?: boolean
  loading?: boolean
  className?: string
  testID?: string
}

interface ButtonProps extends ControlProps {
  size?: 'regular' | 'small'
  icon?: IconName
  /** Shorter text to show, where the label must tell several such buttons apart. */
  text?: string
}

function Control({
  label,
  onPress,
  kind = 'solid',
  disabled,
  loading,
  className,
  ...props
}: ControlProps & { children: React.ReactNode }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full border active:opacity-70',
        KINDS[kind].box,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  )
}

export const Spinner = ({ tone = 'accent' }: { tone?: ColorToken }) => (
  <ActivityIndicator aria-label="Working" color={useColors()[tone]} />
)

export function Button({ size = 'regular', icon, text, className, ...control }: ButtonProps) {
  const { tone } = KINDS[control.kind ?? 'solid']
  const small = size === 'small'
  return (
    <Control
      {...control}
      className={cn('py-2', small ? 'min-h-11 px-4' : 'min-h-[52px] px-5', className)}
    >
      {control.loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text
        variant="subtitle"
        tone={tone}
        className={cn('shrink text-center font-heading', small && 'text-small')}
      >
        {text ?? control.label}
      </Text>
    </Control>
  )
}

interface IconButtonProps extends ControlProps {
  icon: IconName
  tone?: ColorToken
}

export function IconButton({ icon, tone, kind = 'ghost', className, ...control }: IconButtonProps) {
  const color = tone ?? (kind === 'ghost' ? 'heading' : KINDS[kind].tone)
  return (
    <Control {...control} kind={kind} className={cn('h-11 w-11', className)}>
      {control.loading ? <Spinner tone={color} /> : <Icon name={icon} tone={color} size={22} />}
    </Control>
  )
}

/** Buttons side by side, which stack when the screen is narrow or the text is large. */
export const ButtonRow = ({ children }: { children: React.ReactNode }) => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
)
