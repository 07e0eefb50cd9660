import type { ErrorBoundaryProps } from 'expo-router'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui'

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-screen">
      <EmptyState
        icon="triangleAlert"
        tone="bad"
        title="Something went wrong"
        message="Your saved drafts and unsent messages are still on this device."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  )
}
