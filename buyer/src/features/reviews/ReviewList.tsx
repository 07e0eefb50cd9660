import type { SellerProfile } from '@offmarket/shared/api/profile'
import { listSellerReviews, STARS } from '@offmarket/shared/api/reviews'
import { counted } from '@offmarket/shared/reputation/levels'
import { useState } from 'react'
import { Button, Loaded, ShowMore } from '@/components'
import { useEndpointPages } from '@/services/api'
import { ReviewCard } from './ReviewCard'

const filtersOf = ({ reviewCount, confirmedReviewCount, starCounts }: SellerProfile) =>
  [
    { label: 'All', count: reviewCount, query: {} },
    { label: 'Confirmed buyers', count: confirmedReviewCount, query: { confirmedBuyer: true } },
    ...[...STARS].reverse().map((stars) => ({
      label: counted(stars, 'star'),
      count: starCounts[stars - 1] ?? 0,
      query: { stars },
    })),
  ].filter(({ count }) => count > 0)

export function ReviewList({ seller }: { seller: SellerProfile }) {
  const filters = filtersOf(seller)
  const [chosen, setChosen] = useState('All')
  const filter = filters.find(({ label }) => label === chosen) ?? filters[0]
  const query = useEndpointPages(
    listSellerReviews,
    { params: { id: seller.id }, query: { ...filter?.query, limit: 10 } },
    // As fresh as the counts above it.
    { staleTime: 0 },
  )
  return (
    <>
      <div role="group" aria-label="Filter reviews" className="flex flex-wrap gap-2">
        {filters.map(({ label, count }) => (
          <Button
            key={label}
            small
            kind={label === filter?.label ? 'solid' : 'outline'}
            aria-pressed={label === filter?.label}
            onClick={() => setChosen(label)}
          >
            {label} ({count.toLocaleString('en-US')})
          </Button>
        ))}
      </div>
      <Loaded query={query} skeleton={[160, 160]}>
        {(reviews) => (
          <>
            {reviews.map((review) => (
              <ReviewCard key={review.id} review={review} />
            ))}
            <ShowMore query={query} />
          </>
        )}
      </Loaded>
    </>
  )
}
