import type { Standing } from '@offmarket/shared/api/reputation'
import { meanRating } from '@offmarket/shared/reputation/figures'
import { levelOf, type Merits } from '@offmarket/shared/reputation/levels'
import { sellers, type SellerRow } from '../../db/schema'

/** Select these from a joined `sellers` row, and hand them to `standingOf`. */
export const standingColumns = {
  ratingAvg: sellers.ratingAvg,
  reviewCount: sellers.reviewCount,
  reviewerCount: sellers.reviewerCount,
  reviewerStars: sellers.reviewerStars,
  dealsClosed: sellers.dealsClosed,
  dealsConfirmed: sellers.dealsConfirmed,
  confirmingBuyerCount: sellers.confirmingBuyerCount,
}

export type Counters = Pick<SellerRow, keyof typeof standingColumns>

export const meritsOf = (counters: Counters): Merits => ({
  reviewerCount: counters.reviewerCount,
  confirmingBuyerCount: counters.confirmingBuyerCount,
  reviewerRating: meanRating(counters.reviewerStars, counters.reviewerCount),
})

export function standingOf(counters: Counters): Standing {
  const { ratingAvg, reviewCount, reviewerCount, dealsClosed, dealsConfirmed } = counters
  const level = levelOf(meritsOf(counters))
  return { level, ratingAvg, reviewCount, reviewerCount, dealsClosed, dealsConfirmed }
}
