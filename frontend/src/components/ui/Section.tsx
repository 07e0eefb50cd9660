import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/theme'
import { Button } from './Button'
import type { IconName } from './Icon'
import { Text } from './Text'

export interface Action {
  label: string
  onPress: () => unknown
  icon?: IconName
}

interface SectionProps {
  title: string
  /** A sentence under the title. */
  description?: string
  action?: Action & { text?: string }
  className?: string
  children?: ReactNode
}

export function Section({ title, description, action, className, children }: SectionProps) {
  return (
    <View className={cn('gap-2.5 pt-2', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" heading={2} className="shrink">
          {title}
        </Text>
        {action && <Button kind="ghost" size="small" className="-my-3 -mr-2 px-2" {...action} />}
      </View>
      {description ? (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
