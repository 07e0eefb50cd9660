import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui'
import { reportCrash } from '@/services/crashReports'

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error])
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
