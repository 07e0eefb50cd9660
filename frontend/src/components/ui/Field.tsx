import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
  className?: string
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="circleAlert" tone="bad" size={14} />
      </View>
      <Text role="alert" variant="caption" tone="bad" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="small" strong>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}

export const FIELD_BOX =
  'min-h-12 flex-row items-center rounded-field border border-border bg-raised'
