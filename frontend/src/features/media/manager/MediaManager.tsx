import { ApiError } from '@offmarket/shared/api/errors'
import { ErrorState, Loading, Skeleton } from '@/components/ui'
import { useListingMediaQuery } from '../useListingFiles'
import { DocumentSection } from './DocumentSection'
import { ListingPhotosField } from './ListingPhotosField'
import { VideoSection } from './VideoSection'

export function MediaManager({ listingId }: { listingId: string }) {
  const query = useListingMediaQuery(listingId)
  // A draft that has not reached the server has no files there, and can still take some.
  const isLocalDraft = query.error instanceof ApiError && query.error.status === 404

  // Only the first load: the sections ask again as they appear, and must stay while they do.
  if (query.isLoading && !query.isFetched) {
    return (
      <Loading>
        <Skeleton className="h-56 rounded-card" />
        <Skeleton className="h-28 rounded-card" />
        <Skeleton className="h-28 rounded-card" />
      </Loading>
    )
  }
  if (query.error && !query.data && !isLocalDraft) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  }
  return (
    <>
      <ListingPhotosField listingId={listingId} />
      <VideoSection listingId={listingId} />
      <DocumentSection listingId={listingId} />
    </>
  )
}
