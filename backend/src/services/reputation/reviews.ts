import type { PageQuery } from '@offmarket/shared/api/page'
import type { ReviewInput } from '@offmarket/shared/api/reviews'
import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm'
import { conflict, forbidden, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { conversations, investors, listings, reviews, sellers } from '../../db/schema'
import type { Context } from '../context'

const selectReviews = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(reviews),
      investorName: investors.displayName,
      listingTitle: listings.title,
    })
    .from(reviews)
    .innerJoin(investors, eq(investors.id, reviews.investorId))
    .leftJoin(listings, eq(listings.id, reviews.listingId))

async function requireReview(ctx: Context, sellerId: string, id: string) {
  const [review] = await selectReviews(ctx).where(
    and(eq(reviews.id, id), eq(reviews.sellerId, sellerId)),
  )
  return found(review, 'review')
}

export async function reviewsOf(ctx: Context, sellerId: string, query: PageQuery) {
  const paging = newestFirst(query, reviews.createdAt, reviews.id)
  const rows = await selectReviews(ctx)
    .where(and(eq(reviews.sellerId, sellerId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, ({ createdAt, id }) => [createdAt, id])
}

/** The caller holds the seller's row lock. PostgreSQL rounds a numeric half up. */
async function recount(tx: Context, sellerId: string) {
  const theirs = eq(reviews.sellerId, sellerId)
  await tx.db
    .update(sellers)
    .set({
      reviewCount: sql`(select count(*) from ${reviews} where ${theirs})`,
      ratingAvg: sql`(select round(avg(${reviews.rating}), 1) from ${reviews} where ${theirs})`,
    })
    .where(eq(sellers.id, sellerId))
}

/** A block is not consulted: it must not silence a critic. */
export const addReview = (ctx: Context, investorId: string, input: ReviewInput) =>
  ctx.transaction(async (tx) => {
    const { sellerId, rating, text, listingId: listingKey } = input
    const [seller] = await tx.db
      .select({ id: sellers.id })
      .from(sellers)
      .where(and(eq(sellers.id, sellerId), isNull(sellers.deletedAt)))
      .for('no key update')
    const [conversation] = await tx.db
      .select({ listingId: conversations.listingId })
      .from(conversations)
      .where(
        and(
          eq(conversations.sellerId, sellerId),
          eq(conversations.investorId, investorId),
          isNotNull(conversations.answeredAt),
          listingKey ? eq(conversations.listingKey, listingKey) : undefined,
        ),
      )
      .limit(1)
    if (!seller || !conversation) {
      throw forbidden('no_conversation', 'You can write a review once the seller has answered you.')
    }
    const [added] = await tx.db
      .insert(reviews)
      .values({
        sellerId,
        investorId,
        listingId: listingKey ? conversation.listingId : null,
        listingKey,
        rating,
        text,
        createdAt: tx.clock.now().toISOString(),
      })
      .onConflictDoNothing()
      .returning({ id: reviews.id })
    if (!added) throw conflict('already_reviewed', 'You have already written this review.')
    await recount(tx, sellerId)
    tx.events.changed([sellerId, investorId], ['reputation', 'account'])
    return requireReview(tx, sellerId, added.id)
  })

export async function addReply(ctx: Context, sellerId: string, id: string, reply: string) {
  const review = await requireReview(ctx, sellerId, id)
  const [replied] = await ctx.db
    .update(reviews)
    .set({ reply })
    .where(and(eq(reviews.id, id), isNull(reviews.reply)))
    .returning({ id: reviews.id })
  if (!replied) throw conflict('already_replied', 'You have already replied to this review.')
  ctx.events.changed([sellerId, review.investorId], ['reputation'])
  return { ...review, reply }
}

export async function reviewChance(ctx: Context, investorId: string, conversationId: string) {
  const [row] = await ctx.db
    .select({
      answeredAt: conversations.answeredAt,
      listingId: conversations.listingKey,
      reviewId: reviews.id,
    })
    .from(conversations)
    .leftJoin(
      reviews,
      and(
        eq(reviews.sellerId, conversations.sellerId),
        eq(reviews.investorId, investorId),
        sql`${reviews.listingKey} is not distinct from ${conversations.listingKey}`,
      ),
    )
    .where(and(eq(conversations.id, conversationId), eq(conversations.investorId, investorId)))
  const { answeredAt, listingId, reviewId } = found(row, 'conversation')
  if (reviewId) return { state: 'written' as const, listingId }
  return { state: answeredAt ? ('open' as const) : ('unanswered' as const), listingId }
}
