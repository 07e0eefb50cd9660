import { listSellerReviews, STARS } from '@offmarket/shared/api/reviews'
import { Star } from 'lucide-react'
import { Card, Loaded, ShowMore } from '@/components'
import { useEndpointPages } from '@/services/api'
import { formatDate } from '@/services/dates'

export function ReviewList({ sellerId }: { sellerId: string }) {
  const query = useEndpointPages(listSellerReviews, {
    params: { id: sellerId },
    query: { limit: 10 },
  })
  return (
    <Loaded query={query} skeleton={[120]}>
      {(reviews) => (
        <>
          {reviews.map((review) => (
            <Card key={review.id}>
              <div className="flex items-start justify-between gap-3">
                <div className="min-w-0">
                  <h3 className="text-subtitle">{review.investorName}</h3>
                  <p className="text-caption text-muted">{formatDate(review.createdAt)}</p>
                </div>
                <span
                  role="img"
                  aria-label={`${review.rating} out of 5 stars`}
                  className="flex gap-0.5 pt-1"
                >
                  {STARS.map((star) => (
                    <Star
                      key={star}
                      size={16}
                      className={star <= review.rating ? 'fill-caution text-caution' : 'text-muted'}
                    />
                  ))}
                </span>
              </div>
              <p className="whitespace-pre-wrap">{review.text}</p>
              {review.reply && (
                <p className="whitespace-pre-wrap border-l-2 border-accent pl-3 text-small">
                  <strong className="block text-heading">Seller’s reply</strong>
                  {review.reply}
                </p>
              )}
            </Card>
          ))}
          <ShowMore query={query} />
        </>
      )}
    </Loaded>
  )
}
