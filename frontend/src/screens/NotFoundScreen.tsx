import { router } from 'expo-router'
import { EmptyState, Screen } from '@/components/ui'
import { HOME } from '@/services/navigation'

export const NotFoundScreen = () => (
  <Screen>
    <EmptyState
      icon="search"
      title="There is no such page"
      message="The link may be old, or part of it may be missing."
      action={{ label: 'Go to my listings', onPress: () => router.dismissTo(HOME) }}
    />
  </Screen>
)
