/** A sale from its named buyer's side. Being named is enough: no block or visibility is consulted. */
import type { Page } from '@offmarket/shared/api/page'
import type { Purchase, PurchaseQuery } from '@offmarket/shared/api/sales'
import { and, eq, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { conversations, listings, reviews, sellers } from '../../db/schema'
import { changingAudience } from '../access/changes'
import type { Context } from '../context'
import { investorReader, titleFor } from './readers'
import { reviewState } from './review-rights'
import { addToCounters, isStanding, lockSeller } from './tally'

/** A buyer who never had a conversation on the listing writes the review without one. */
const reviewedListing = (investorId: string) =>
  sql<string | null>`(select ${conversations.listingId} from ${conversations}
    where ${conversations.listingId} = ${listings.id} and ${conversations.investorId} = ${investorId})`

const selectPurchases = (ctx: Context, investorId: string, where: SQL | undefined) =>
  ctx.db
    .select({
      listingId: listings.id,
      listingTitle: titleFor(investorReader(ctx, investorId)),
      sellerId: sellers.id,
      sellerName: sellers.displayName,
      // Only a sold listing has a buyer, so the date is there.
      soldAt: sql`${listings.soldAt}`.mapWith((time) => new Date(time).toISOString()),
      confirmedAt: listings.buyerConfirmedAt,
      review: {
        state: reviewState(listings.sellerId, investorId, reviewedListing(investorId)),
        listingId: reviewedListing(investorId),
      },
    })
    .from(listings)
    .innerJoin(sellers, eq(sellers.id, listings.sellerId))
    .where(and(eq(listings.buyerId, investorId), isNull(sellers.deletedAt), where))

export async function purchasesOf(
  ctx: Context,
  investorId: string,
  { sellerId, listingId, ...query }: PurchaseQuery,
): Promise<Page<Purchase>> {
  const paging = newestFirst(query, listings.soldAt, listings.id)
  const where = and(
    sellerId ? eq(listings.sellerId, sellerId) : undefined,
    listingId ? eq(listings.id, listingId) : undefined,
    paging.where,
  )
  const rows = await selectPurchases(ctx, investorId, where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (row) => [row.soldAt, row.listingId])
}

/** Locks the listing, so that the seller cannot name someone else meanwhile, and then the seller. */
async function lockPurchase(tx: Context, investorId: string, listingId: string) {
  const [row] = await tx.db
    .select({ sellerId: listings.sellerId, confirmedAt: listings.buyerConfirmedAt })
    .from(listings)
    .where(and(eq(listings.id, listingId), eq(listings.buyerId, investorId)))
    .for('no key update')
  const purchase = found(row, 'listing')
  found(await lockSeller(tx, purchase.sellerId), 'listing')
  return purchase
}

async function countConfirmation(
  tx: Context,
  sellerId: string,
  investorId: string,
  listingId: string,
) {
  const earlier = await tx.db.$count(
    listings,
    and(
      eq(listings.buyerId, investorId),
      eq(listings.sellerId, sellerId),
      isNotNull(listings.buyerConfirmedAt),
    ),
  )
  await tx.db
    .update(listings)
    .set({ buyerConfirmedAt: tx.clock.now().toISOString() })
    .where(eq(listings.id, listingId))
  const badged = await tx.db
    .update(reviews)
    .set({ confirmedBuyer: true })
    .where(
      and(
        eq(reviews.sellerId, sellerId),
        eq(reviews.investorId, investorId),
        or(eq(reviews.listingKey, listingId), isNull(reviews.listingKey)),
        not(reviews.confirmedBuyer),
        isStanding,
      ),
    )
    .returning({ id: reviews.id })
  await addToCounters(tx, sellerId, {
    dealsConfirmed: 1,
    confirmingBuyerCount: earlier === 0 ? 1 : 0,
    confirmedReviewCount: badged.length,
  })
  tx.events.changed([sellerId, investorId], ['reputation', 'listings', 'invites'])
}

export const acceptPurchase = (ctx: Context, investorId: string, listingId: string) =>
  ctx.transaction(async (tx): Promise<Purchase> => {
    const { sellerId, confirmedAt } = await lockPurchase(tx, investorId, listingId)
    if (!confirmedAt) await countConfirmation(tx, sellerId, investorId, listingId)
    const [purchase] = await selectPurchases(tx, investorId, eq(listings.id, listingId))
    return found(purchase, 'listing')
  })

export const rejectPurchase = (ctx: Context, investorId: string, listingId: string) =>
  ctx.transaction(async (tx) => {
    const { sellerId, confirmedAt } = await lockPurchase(tx, investorId, listingId)
    if (confirmedAt) throw conflict('confirmed', 'You have already confirmed this purchase.')
    await changingAudience(tx, { sellerId, listingId }, (inner) =>
      inner.db.update(listings).set({ buyerId: null }).where(eq(listings.id, listingId)),
    )
    tx.events.changed([sellerId, investorId], ['reputation'])
  })
