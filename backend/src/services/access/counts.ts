import { inArray, sql } from 'drizzle-orm'
import { listings } from '../../db/schema'
import type { Context } from '../context'
import { audienceSize } from './audiences'
import { seesAddress, seesListing } from './policy'

/** For listing cards: how many see each listing, and how many of them wait for its address. */
export async function audienceCounts(ctx: Context, sellerId: string, listingIds: string[]) {
  const now = ctx.clock.now()
  const asker = sql`request.investor_id`
  const waiting = sql`select count(*) from approvals request
    where request.listing_id = ${listings.id} and request.state = 'asked'
    and not ${seesAddress(asker)} and ${seesListing(asker, now)}`
  const rows = await ctx.db
    .select({
      id: listings.id,
      audienceCount: audienceSize(sellerId, now),
      addressRequests: sql`(${waiting})`.mapWith(Number),
    })
    .from(listings)
    .where(inArray(listings.id, listingIds))

  return new Map(rows.map(({ id, ...counts }) => [id, counts]))
}
