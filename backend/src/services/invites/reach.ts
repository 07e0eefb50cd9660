import type { Reach } from '@offmarket/shared/api/invites'
import { LIVE_STATUSES, type Visibility } from '@offmarket/shared/vocabulary'
import { and, desc, eq, inArray, or } from 'drizzle-orm'
import { found } from '../../core/errors'
import { listings } from '../../db/schema'
import type { Context } from '../context'

const NAMES_SHOWN = 3

const firstNames = (names: string[]) => ({
  count: names.length,
  first: names.slice(0, NAMES_SHOWN),
})

/** What a link opens to a stranger, whom no "only these" names. */
export async function reachOf(
  ctx: Context,
  sellerId: string,
  listingId: string | null,
): Promise<Reach> {
  const rows = await ctx.db
    .select()
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        or(
          inArray(listings.status, LIVE_STATUSES),
          listingId ? eq(listings.id, listingId) : undefined,
        ),
      ),
    )
    .orderBy(desc(listings.createdAt))

  const listing = listingId
    ? found(
        rows.find((row) => row.id === listingId),
        'listing',
      )
    : null
  const others = (wanted: Visibility) =>
    firstNames(
      rows
        .filter((row) => row !== listing && row.visibility === wanted && !row.narrowed)
        .map((row) => row.title),
    )
  return {
    listing: listing && { ...listing, addressWithheld: listing.addressAudience === 'approved' },
    forFollowers: others('followers'),
    onceAnswered: others('private'),
  }
}
