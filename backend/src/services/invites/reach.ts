import type { Reach } from '@offmarket/shared/api/invites'
import { LIVE_STATUSES, type Visibility } from '@offmarket/shared/vocabulary'
import { and, count, eq, inArray, ne, sql } from 'drizzle-orm'
import { listings } from '../../db/schema'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'

const NAMES_SHOWN = 3

/** What a link opens to a stranger, whom no "only these" names. */
export async function reachOf(
  ctx: Context,
  sellerId: string,
  listingId: string | null,
): Promise<Reach> {
  const listing = listingId ? await requireOwnListing(ctx, sellerId, listingId) : null
  const groups = await ctx.db
    .select({
      visibility: listings.visibility,
      count: count(),
      first: sql<
        string[]
      >`(array_agg(${listings.title} order by ${listings.createdAt} desc))[1:${NAMES_SHOWN}]`,
    })
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        inArray(listings.status, LIVE_STATUSES),
        eq(listings.narrowed, false),
        listingId ? ne(listings.id, listingId) : undefined,
      ),
    )
    .groupBy(listings.visibility)
  const others = (wanted: Visibility) => {
    const group = groups.find(({ visibility }) => visibility === wanted)
    return { count: group?.count ?? 0, first: group?.first ?? [] }
  }
  return {
    listing: listing && { ...listing, addressWithheld: listing.addressAudience === 'approved' },
    forFollowers: others('followers'),
    onceAnswered: others('private'),
  }
}
