import type { Listing, listListings } from '@offmarket/shared/api/listings'
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import { SEARCHED_FIELDS, searchWords } from '@offmarket/shared/listings/search'
import { LISTING_STATUSES, type ListingStatus } from '@offmarket/shared/vocabulary'
import { and, count, eq, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { listings, type ListingRow } from '../../db/schema'
import { contains } from '../../db/search'
import { audienceCounts } from '../access/counts'
import type { Context } from '../context'
import { imageUrl } from '../media/links'
import { requireOwnListing } from './own'

async function recordsOf(ctx: Context, sellerId: string, rows: ListingRow[]): Promise<Listing[]> {
  if (rows.length === 0) return []
  const ids = rows.map((row) => row.id)
  const counts = await audienceCounts(ctx, sellerId, ids)
  return rows.map((row) => ({
    ...row,
    audienceCount: 0,
    addressRequests: 0,
    ...counts.get(row.id),
    coverUrl: imageUrl(ctx, row.coverMediaId, { role: 'seller', id: row.sellerId }),
  }))
}

export async function readListing(ctx: Context, sellerId: string, listingId: string) {
  const [record] = await recordsOf(ctx, sellerId, [
    await requireOwnListing(ctx, sellerId, listingId),
  ])
  return found(record, 'listing')
}

/** No search word holds a space, so none can match across two fields. */
const searchedText = sql.join(
  SEARCHED_FIELDS.map((field) => listings[field]),
  sql` || ' ' || `,
)

const matching = (sellerId: string, search?: string) =>
  and(
    eq(listings.sellerId, sellerId),
    ...searchWords(search).map((word) => contains(searchedText, word)),
  )

export async function pageOfListings(
  ctx: Context,
  sellerId: string,
  query: ParsedRequest<typeof listListings>['query'],
) {
  const paging = newestFirst(query, listings.createdAt, listings.id)
  const rows = await ctx.db
    .select()
    .from(listings)
    .where(
      and(
        matching(sellerId, query.q),
        query.status && eq(listings.status, query.status),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  const { items, nextCursor } = paging.page(rows, (row) => [row.createdAt, row.id])
  return { items: await recordsOf(ctx, sellerId, items), nextCursor }
}

export async function countByStatus(ctx: Context, sellerId: string, search?: string) {
  const rows = await ctx.db
    .select({ status: listings.status, total: count() })
    .from(listings)
    .where(matching(sellerId, search))
    .groupBy(listings.status)
  const totalOf = (status: ListingStatus) => rows.find((row) => row.status === status)?.total ?? 0
  const entries = LISTING_STATUSES.map((status) => [status, totalOf(status)])
  return Object.fromEntries(entries) as Record<ListingStatus, number>
}
