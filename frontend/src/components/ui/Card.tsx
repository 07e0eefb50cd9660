import { Children, Fragment, type ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'
import { cn, useGlow } from '@/theme'

const CARD = 'rounded-card border border-outline bg-card p-4'

type CardProps = ViewProps &
  ({ onPress?: undefined; label?: undefined } | { onPress: () => void; label: string })

export function Card({ onPress, label, className, style, ...props }: CardProps) {
  const glow = useGlow()
  if (!onPress) return <View className={cn(CARD, className)} style={[glow, style]} {...props} />
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={cn(CARD, 'active:opacity-70', className)}
      style={[glow, style]}
      {...props}
    />
  )
}

export const Divider = ({ className }: { className?: string }) => (
  <View className={cn('h-px bg-divider', className)} />
)

/** A card of rows with a line between each two. */
export function RowGroup({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Card className={cn('py-0', className)}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
