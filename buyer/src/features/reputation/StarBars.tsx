import type { Reputation } from '@offmarket/shared/api/reputation'
import { STARS } from '@offmarket/shared/api/reviews'
import { counted } from '@offmarket/shared/reputation/levels'
import { Star } from 'lucide-react'
import { Card } from '@/components'

export function StarBars({ reputation }: { reputation: Reputation }) {
  return (
    <Card>
      <div className="flex flex-col gap-1.5 font-mono text-mono">
        {[...STARS].reverse().map((stars) => {
          const count = reputation.starCounts[stars - 1] ?? 0
          return (
            <div
              key={stars}
              role="img"
              aria-label={`${counted(stars, 'star')}: ${counted(count, 'review')}`}
              className="flex items-center gap-2"
            >
              {stars}
              <Star size={14} className="fill-star text-star" />
              <div className="h-2 flex-1 overflow-hidden rounded-full bg-divider">
                <div
                  className="h-full rounded-full bg-star"
                  style={{ width: `${(100 * count) / reputation.reviewCount}%` }}
                />
              </div>
              <span
                className="text-right text-muted"
                style={{ width: `${String(reputation.reviewCount).length}ch` }}
              >
                {count}
              </span>
            </div>
          )
        })}
      </div>
    </Card>
  )
}
