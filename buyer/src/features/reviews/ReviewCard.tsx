import { STARS, type PublicReview } from '@offmarket/shared/api/reviews'
import { BadgeCheck, Star } from 'lucide-react'
import { Card, Chip } from '@/components'
import { formatDate } from '@/services/dates'

export function ReviewCard({ review }: { review: PublicReview }) {
  const about = review.aboutListing && `About ${review.listingTitle ?? 'a listing'}`
  return (
    <Card>
      <div className="flex flex-wrap items-start justify-between gap-x-3 gap-y-1">
        <div className="flex max-w-full flex-1 flex-col gap-1 break-words">
          <h3 className="text-subtitle">{review.investorName}</h3>
          <p className="text-caption text-muted">
            {[formatDate(review.createdAt), about].filter(Boolean).join(' · ')}
          </p>
          {review.confirmedBuyer && (
            <Chip tone="good" icon={BadgeCheck}>
              Confirmed buyer
            </Chip>
          )}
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
              className={star <= review.rating ? 'fill-star text-star' : 'text-muted'}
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
  )
}
