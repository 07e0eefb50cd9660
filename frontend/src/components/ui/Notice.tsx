import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn, TONE_TINTS, type Tone } from '@/theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import type { Action } from './Section'
import { Text } from './Text'

const LOOKS: Record<Tone, { icon: IconName; border: string }> = {
  muted: { icon: 'info', border: 'border-muted/20' },
  accent: { icon: 'info', border: 'border-accent/25' },
  good: { icon: 'circleCheck', border: 'border-good/25' },
  caution: { icon: 'triangleAlert', border: 'border-star/30' },
  bad: { icon: 'circleAlert', border: 'border-bad/25' },
}

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  actions?: Action[]
  className?: string
  children?: ReactNode
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  actions,
  className,
  children,
}: NoticeProps) {
  return (
    <View
      className={cn(
        'flex-row gap-2.5 rounded-card border p-3',
        TONE_TINTS[tone],
        LOOKS[tone].border,
        className,
      )}
    >
      <View className="pt-0.5">
        <Icon name={icon ?? LOOKS[tone].icon} tone={tone} size={18} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="small" tone="heading" className="font-heading">
            {title}
          </Text>
        ) : null}
        <Text variant="small" role={tone === 'bad' ? 'alert' : undefined}>
          {message}
        </Text>
        {children}
        {actions?.length ? (
          <View className="-mb-2.5 -ml-2 -mt-1 flex-row flex-wrap gap-x-2">
            {actions.map((action) => (
              <Button key={action.label} kind="ghost" size="small" className="px-2" {...action} />
            ))}
          </View>
        ) : null}
      </View>
    </View>
  )
}
