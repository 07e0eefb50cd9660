import type { ReviewChance, ReviewInput } from '@offmarket/shared/api/reviews'
import { and, eq } from 'drizzle-orm'
import { conflict, forbidden, found } from '../../core/errors'
import { conversations, listings, reviews, sellers } from '../../db/schema'
import type { Context } from '../context'
import { investorReader, sellerReader } from './readers'
import { requireReview } from './review-lists'
import { hasConfirmedPurchase, isSamePerson, reviewState } from './review-rights'
import { addToCounters, lockSeller, tallyingReview } from './tally'

/** The listing's id if it still exists. It then cannot be deleted before the commit. */
async function holdListing(tx: Context, sellerId: string, listingId: string) {
  const [listing] = await tx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.id, listingId), eq(listings.sellerId, sellerId)))
    .for('key share')
  return listing?.id
}

export const addReview = (ctx: Context, investorId: string, input: ReviewInput) =>
  ctx.transaction(async (tx) => {
    const { sellerId, rating, text, listingId: listingKey = null } = input
    const listingId = listingKey && (await holdListing(tx, sellerId, listingKey))
    const seller = await lockSeller(tx, sellerId)
    const [right] = await tx.db
      .select({
        state: reviewState(sellerId, investorId, listingKey),
        confirmedBuyer: hasConfirmedPurchase(sellerId, investorId, listingKey),
        isSelf: isSamePerson(sellerId, investorId),
      })
      .from(sellers)
      .where(eq(sellers.id, sellerId))
    if (!seller || !right || right.state === 'unanswered') {
      throw forbidden('no_conversation', 'You can write a review once the seller has answered you.')
    }
    if (right.isSelf) throw forbidden('own_profile', 'You cannot review yourself.')
    if (right.state !== 'open') {
      throw conflict('already_reviewed', 'You have already written this review.')
    }
    const { id } = await tallyingReview(tx, seller, investorId, async () => {
      const [added] = await tx.db
        .insert(reviews)
        .values({
          sellerId,
          investorId,
          listingId,
          listingKey,
          rating,
          text,
          confirmedBuyer: right.confirmedBuyer,
          createdAt: tx.clock.now().toISOString(),
        })
        .returning()
      return found(added, 'review')
    })
    return requireReview(tx, investorReader(tx, investorId), sellerId, id)
  })

export const addReply = (ctx: Context, sellerId: string, id: string, reply: string) =>
  ctx.transaction(async (tx) => {
    found(await lockSeller(tx, sellerId), 'review')
    const review = await requireReview(tx, sellerReader(sellerId), sellerId, id)
    if (review.reply !== null) {
      throw conflict('already_replied', 'You have already replied to this review.')
    }
    await tx.db.update(reviews).set({ reply }).where(eq(reviews.id, id))
    await addToCounters(tx, sellerId, { unansweredReviewCount: -1 })
    tx.events.changed([sellerId, review.investorId], ['reputation'])
    return { ...review, reply }
  })

export async function reviewChance(
  ctx: Context,
  investorId: string,
  conversationId: string,
): Promise<ReviewChance> {
  const { sellerId, listingKey } = conversations
  const [chance] = await ctx.db
    .select({ state: reviewState(sellerId, investorId, listingKey), listingId: listingKey })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), eq(conversations.investorId, investorId)))
  return found(chance, 'conversation')
}
