import { Screen } from '@/components/ui'
import { ReviewList } from '@/features/reputation'

export const ReviewsScreen = () => (
  <Screen title="Reviews" backTo="/profile" scroll={false}>
    <ReviewList />
  </Screen>
)
