import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { cn } from '@/theme'

/** A grey block, sized by its classes. */
export const Skeleton = ({ className }: { className?: string }) => (
  <View className={cn('h-4 rounded-md bg-muted/20', className)} />
)

/** Pulses the blocks inside it, and announces them as one thing. */
export function Loading({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity])
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      <View className="gap-4">{children}</View>
    </Animated.View>
  )
}

export const SkeletonRows = ({ count = 4 }: { count?: number }) =>
  Array.from({ length: count }, (_, row) => (
    <View key={row} className="flex-row items-center gap-3 py-1">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="w-1/2" />
        <Skeleton className="h-3 w-4/5" />
      </View>
    </View>
  ))
