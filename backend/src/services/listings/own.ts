import { and, eq } from 'drizzle-orm'
import { found } from '../../core/errors'
import { listings, type ListingRow } from '../../db/schema'
import type { Context } from '../context'

export const ownListing = (sellerId: string, listingId: string) =>
  and(eq(listings.id, listingId), eq(listings.sellerId, sellerId))

/**
 * The seller's listing, or the 404 that a missing one gets. With `lock`, other changes to the
 * listing wait for this transaction.
 */
export async function requireOwnListing(
  ctx: Context,
  sellerId: string,
  listingId: string,
  { lock = false } = {},
): Promise<ListingRow> {
  const query = ctx.db.select().from(listings).where(ownListing(sellerId, listingId))
  const [row] = await (lock ? query.for('no key update') : query)
  return found(row, 'listing')
}
