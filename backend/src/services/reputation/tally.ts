/**
 * The only writer of a seller's counters. Each change adjusts them under a lock on the seller's
 * row, in the transaction that changes the record, so nothing is ever recounted.
 */
import { meanRating } from '@offmarket/shared/reputation/figures'
import { and, desc, eq, isNull, sql } from 'drizzle-orm'
import { reputationMonths, reviews, sellers, type ReviewRow, type SellerRow } from '../../db/schema'
import type { Context } from '../context'

export const NO_REPUTATION = {
  ratingAvg: 0,
  starCounts: [0, 0, 0, 0, 0],
  reviewCount: 0,
  reviewerCount: 0,
  reviewerStars: 0,
  confirmedReviewCount: 0,
  unansweredReviewCount: 0,
  dealsClosed: 0,
  dealsConfirmed: 0,
  confirmingBuyerCount: 0,
} satisfies Partial<SellerRow>

type Counter = Exclude<keyof typeof NO_REPUTATION, 'ratingAvg' | 'starCounts'>

export const isStanding = isNull(reviews.removedAt)

export const monthOf = (time: string) => time.slice(0, 'YYYY-MM'.length)

/** Undefined for a deleted account. Where a listing is locked too, lock it first. */
export async function lockSeller(tx: Context, sellerId: string) {
  const [seller] = await tx.db
    .select()
    .from(sellers)
    .where(and(eq(sellers.id, sellerId), isNull(sellers.deletedAt)))
    .for('no key update')
  return seller
}

export async function addToCounters(
  tx: Context,
  sellerId: string,
  amounts: Partial<Record<Counter, number>>,
  alsoSet: Partial<SellerRow> = {},
) {
  const sums = Object.entries(amounts).map(([name, amount]) => [
    name,
    sql`${sellers[name as Counter]} + ${amount}`,
  ])
  await tx.db
    .update(sellers)
    .set({ ...Object.fromEntries(sums), ...alsoSet })
    .where(eq(sellers.id, sellerId))
}

export async function addToMonth(
  tx: Context,
  sellerId: string,
  time: string,
  counter: 'reviews' | 'deals',
  amount: number,
) {
  await tx.db
    .insert(reputationMonths)
    .values({ sellerId, month: monthOf(time), [counter]: amount })
    .onConflictDoUpdate({
      target: [reputationMonths.sellerId, reputationMonths.month],
      set: { [counter]: sql`${reputationMonths[counter]} + ${amount}` },
    })
}

/** 0 when they have no review. */
async function latestRating(tx: Context, sellerId: string, investorId: string) {
  const [latest] = await tx.db
    .select({ rating: reviews.rating })
    .from(reviews)
    .where(and(eq(reviews.sellerId, sellerId), eq(reviews.investorId, investorId), isStanding))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(1)
  return latest?.rating ?? 0
}

/** Runs a write that adds or removes one of this investor's reviews of the locked seller. */
export async function tallyingReview(
  tx: Context,
  seller: SellerRow,
  investorId: string,
  write: () => Promise<ReviewRow>,
) {
  const before = await latestRating(tx, seller.id, investorId)
  const review = await write()
  const after = await latestRating(tx, seller.id, investorId)

  const step = review.removedAt ? -1 : 1
  const starCounts = seller.starCounts.map((count, at) =>
    at + 1 === review.rating ? count + step : count,
  )
  const stars = starCounts.reduce((sum, count, at) => sum + count * (at + 1), 0)
  await addToCounters(
    tx,
    seller.id,
    {
      reviewCount: step,
      reviewerCount: Math.sign(after) - Math.sign(before),
      reviewerStars: after - before,
      confirmedReviewCount: review.confirmedBuyer ? step : 0,
      unansweredReviewCount: review.reply === null ? step : 0,
    },
    { starCounts, ratingAvg: meanRating(stars, seller.reviewCount + step) },
  )
  await addToMonth(tx, seller.id, review.createdAt, 'reviews', step)
  tx.events.changed([seller.id, investorId], ['reputation', 'account'])
  tx.events.changed([investorId], ['listings'])
  return review
}
