import type { Sale, SaleChange } from '@offmarket/shared/api/sales'
import { and, eq } from 'drizzle-orm'
import { conflict, found, invalidField } from '../../core/errors'
import { conversations, investors, listings, type ListingRow } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { asSeller, isShownTo } from '../chat/parties'
import type { Context } from '../context'
import { tellInvestor } from '../invites/notices'
import { ownListing, requireOwnListing } from '../listings/own'
import { isSamePerson } from './review-rights'
import { addToCounters, addToMonth } from './tally'

const notSold = () => conflict('not_sold', 'This listing has not been marked sold.')

async function nameBuyer(tx: Context, listing: ListingRow, investorId: string) {
  const { id, sellerId, mailedBuyerIds } = listing
  const shared = and(isShownTo(asSeller(sellerId)), eq(conversations.investorId, investorId))
  const [partner] = await tx.db
    .select({ isSelf: isSamePerson(sellerId, investorId) })
    .from(conversations)
    .where(shared)
    .limit(1)
  if (!partner) throw invalidField('buyerId', 'Choose the buyer from your conversations.')
  if (partner.isSelf) throw invalidField('buyerId', 'You cannot name yourself as the buyer.')
  if (mailedBuyerIds.includes(investorId)) return
  await tx.db
    .update(listings)
    .set({ mailedBuyerIds: [...mailedBuyerIds, investorId] })
    .where(eq(listings.id, id))
  await tellInvestor(tx, { news: 'named_buyer', sellerId, investorId, path: '/buyer' })
}

async function applyChange(tx: Context, listing: ListingRow, change: SaleChange) {
  const { buyerId = listing.buyerId, buyerOnly = listing.buyerOnly } = change
  if (buyerId !== listing.buyerId) {
    if (listing.buyerConfirmedAt) {
      const message = 'The buyer has confirmed this sale, so the name cannot be changed.'
      throw conflict('confirmed', message, { buyerId: message })
    }
    if (buyerId) await nameBuyer(tx, listing, buyerId)
  }
  await tx.db.update(listings).set({ buyerId, buyerOnly }).where(eq(listings.id, listing.id))
  const parties = [listing.sellerId, listing.buyerId, buyerId].filter((id) => id !== null)
  tx.events.changed([...new Set(parties)], ['reputation'])
}

/** Runs once per sale, in the transaction that marks the locked listing sold. */
export async function recordSale(tx: Context, listing: ListingRow, change: SaleChange) {
  const soldAt = tx.clock.now().toISOString()
  await applyChange(tx, listing, change)
  await tx.db.update(listings).set({ soldAt }).where(eq(listings.id, listing.id))
  await addToCounters(tx, listing.sellerId, { dealsClosed: 1 })
  await addToMonth(tx, listing.sellerId, soldAt, 'deals', 1)
}

export async function readSale(ctx: Context, sellerId: string, listingId: string): Promise<Sale> {
  const [row] = await ctx.db
    .select({
      soldAt: listings.soldAt,
      buyerId: listings.buyerId,
      buyerName: investors.displayName,
      buyerOnly: listings.buyerOnly,
      confirmedAt: listings.buyerConfirmedAt,
    })
    .from(listings)
    .leftJoin(investors, eq(investors.id, listings.buyerId))
    .where(ownListing(sellerId, listingId))
  const { soldAt, ...sale } = found(row, 'listing')
  if (!soldAt) throw notSold()
  return { ...sale, listingId, soldAt }
}

export async function correctSale(
  ctx: Context,
  sellerId: string,
  listingId: string,
  change: SaleChange,
) {
  await changingAudience(ctx, { sellerId, listingId }, async (tx) => {
    const listing = await requireOwnListing(tx, sellerId, listingId, { lock: true })
    if (listing.status !== 'sold') throw notSold()
    await applyChange(tx, listing, change)
  })
  return readSale(ctx, sellerId, listingId)
}
