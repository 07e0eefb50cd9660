import type { Standing } from '@offmarket/shared/api/reputation'
import { describeDeals, describeReviews } from '@offmarket/shared/reputation/wording'
import { Handshake, Star } from 'lucide-react'

/** The short form of a seller's figures. */
export function StandingLine({ standing }: { standing: Standing }) {
  const reviewed = standing.reviewCount > 0
  return (
    <div className="flex flex-col gap-1 text-small text-muted">
      <p className="flex items-center gap-2">
        <Star size={16} className={reviewed ? 'shrink-0 fill-star text-star' : 'shrink-0'} />
        {reviewed && (
          <strong className="font-mono text-heading">{standing.ratingAvg.toFixed(1)}</strong>
        )}
        {describeReviews(standing)}
      </p>
      <p className="flex items-center gap-2">
        <Handshake size={16} className="shrink-0" />
        {describeDeals(standing)}
      </p>
    </div>
  )
}
