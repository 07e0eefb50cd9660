import { useLocalSearchParams } from 'expo-router'
import { Screen } from '@/components/ui'
import { MediaManager } from '@/features/media'
import { useListingQuery } from '@/services/listingCache'

export function MediaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const listing = useListingQuery(id)
  return (
    <Screen
      title="Photos and files"
      subtitle={listing.data?.title}
      backTo={`/listing/${id}`}
      offlineMessage="What you add now uploads later."
      className="gap-6"
    >
      <MediaManager listingId={id} />
    </Screen>
  )
}
