import { previewReviews } from '@offmarket/shared/api/reviews'
import type { ReactNode } from 'react'
import { PagedList } from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { ReviewCard } from './ReviewCard'

/** The reviews as investors get them, under the rest of their view. */
export function PublicReviews({ header }: { header: ReactNode }) {
  const reviews = useEndpointPages(previewReviews, { query: {} }, { staleTime: 0 })
  return (
    <PagedList
      query={reviews}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(review) => <ReviewCard review={review} replyTitle="Seller’s reply" />}
      empty={null}
    />
  )
}
