import type { HiddenReason, PeopleQuery, ViewAs } from '@offmarket/shared/api/audience'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { investors, listings, type ListingRow } from '../../db/schema'
import { contains } from '../../db/search'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { listingSeenBy } from './investor-listings'
import { byName, personColumns, requireContact } from './people'
import {
  approvalOf,
  audienceOf,
  audienceReason,
  contactsOf,
  hiddenReason,
  seesAddress,
} from './policy'

export const isUnpublished = ({ status }: ListingRow) =>
  status === 'draft' || status === 'withdrawn'

/** The tests to waive in order to ask who would see this listing once it is published. */
export const supposingPublished = (listing: ListingRow): HiddenReason[] =>
  isUnpublished(listing) ? ['not_on_offer'] : []

const matches = (search?: string) => (search ? contains(investors.displayName, search) : undefined)

export async function audienceOfListing(
  ctx: Context,
  sellerId: string,
  listingId: string,
  query: PeopleQuery & { ifPublished: boolean },
) {
  const listing = await requireOwnListing(ctx, sellerId, listingId)
  const paging = byName(query)
  const audience = audienceOf(ctx.clock.now(), query.ifPublished ? supposingPublished(listing) : [])
  // One pass of the policy serves both the total and the page.
  const viewers = ctx.db.$with('viewers').as(
    ctx.db
      .select({ id: sql<string>`viewer.id`.as('viewer_id') })
      .from(listings)
      .crossJoinLateral(sql`${audience} viewer`)
      .where(eq(listings.id, listingId)),
  )
  const rows = await ctx.db
    .with(viewers)
    .select({
      ...personColumns,
      reason: audienceReason(investors.id),
      seesAddress: seesAddress(investors.id),
      approval: approvalOf(investors.id),
      total: sql`(select count(*) from ${viewers})`.mapWith(Number),
    })
    .from(viewers)
    .innerJoin(investors, eq(investors.id, viewers.id))
    .innerJoin(listings, eq(listings.id, listingId))
    .where(and(matches(query.search), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  const total = rows[0]?.total ?? (await ctx.db.with(viewers).select().from(viewers)).length
  return { ...paging.page(rows), total }
}

export async function contactsForListing(
  ctx: Context,
  sellerId: string,
  listingId: string,
  query: PeopleQuery,
) {
  await requireOwnListing(ctx, sellerId, listingId)
  const paging = byName(query)
  const rows = await ctx.db
    .select({ ...personColumns, hiddenReason: hiddenReason(investors.id, ctx.clock.now()) })
    .from(investors)
    .innerJoin(listings, eq(listings.id, listingId))
    .where(
      and(
        inArray(investors.id, contactsOf(sellerId)),
        eq(investors.verified, true),
        matches(query.search),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows)
}

export async function viewAs(
  ctx: Context,
  sellerId: string,
  listingId: string,
  investorId: string,
): Promise<ViewAs> {
  await requireOwnListing(ctx, sellerId, listingId)
  const { displayName } = await requireContact(ctx, sellerId, investorId)
  const listing = await listingSeenBy(ctx, investorId, listingId)
  if (listing) return { investorId, displayName, listing, hiddenReason: null }
  const [row] = await ctx.db
    .select({ hiddenReason: hiddenReason(investorId, ctx.clock.now()) })
    .from(listings)
    .where(eq(listings.id, listingId))
  return { investorId, displayName, listing, ...found(row, 'listing') }
}
