import { inArray, sql } from 'drizzle-orm'
import { listings } from '../../db/schema'
import type { Context } from '../context'
import { audienceKey, audienceOf, seesAddress, seesListing } from './policy'

/** For listing cards: how many see each listing, and how many of them wait for its address. */
export async function audienceCounts(ctx: Context, listingIds: string[]) {
  const now = ctx.clock.now()
  const asker = sql`request.investor_id`
  const waiting = sql`select count(*) from approvals request
    where request.listing_id = ${listings.id} and request.state = 'asked'
    and not ${seesAddress(asker)} and ${seesListing(asker, now)}`
  const rows = await ctx.db
    .select({
      id: listings.id,
      key: audienceKey,
      addressRequests: sql`(${waiting})`.mapWith(Number),
    })
    .from(listings)
    .where(inArray(listings.id, listingIds))

  const oneOfEach = new Map(rows.map(({ key, id }) => [key, id]))
  const counted = await ctx.db
    .select({
      id: listings.id,
      size: sql`(select count(*) from ${audienceOf(now)} viewer)`.mapWith(Number),
    })
    .from(listings)
    .where(inArray(listings.id, [...oneOfEach.values()]))
  const sizes = new Map<string | undefined, number>(counted.map(({ id, size }) => [id, size]))
  return new Map(
    rows.map(({ id, key, addressRequests }) => [
      id,
      { audienceCount: sizes.get(oneOfEach.get(key)) ?? 0, addressRequests },
    ]),
  )
}
