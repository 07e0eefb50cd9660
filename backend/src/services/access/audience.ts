import type { HiddenReason, PeopleQuery, ViewAs } from '@offmarket/shared/api/audience'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { SORT_FIRST } from '../../db/paging'
import { investors, listings, type ListingRow } from '../../db/schema'
import { containsName } from '../../db/search'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { audienceSize, candidatesOf } from './audiences'
import { listingSeenBy } from './investor-listings'
import { byName, personColumns, requireContact } from './people'
import {
  approvalOf,
  audienceReason,
  contactsOf,
  hiddenReason,
  seesAddress,
  seesListing,
} from './policy'

export const isUnpublished = ({ status }: ListingRow) =>
  status === 'draft' || status === 'withdrawn'

/** The tests to waive in order to ask who would see this listing once it is published. */
export const supposingPublished = (listing: ListingRow): HiddenReason[] =>
  isUnpublished(listing) ? ['not_on_offer'] : []

const matches = (search?: string) =>
  search ? containsName(investors.displayName, search) : undefined

export async function audienceOfListing(
  ctx: Context,
  sellerId: string,
  listingId: string,
  query: PeopleQuery & { ifPublished: boolean },
) {
  const listing = await requireOwnListing(ctx, sellerId, listingId)
  const paging = byName(query)
  const now = ctx.clock.now()
  const supposing = query.ifPublished ? supposingPublished(listing) : []
  const thisListing = eq(listings.id, listingId)
  const sorted = ctx.db
    .select({ ...personColumns, sortName: paging.sortName.as('sort_name') })
    .from(listings)
    .crossJoinLateral(sql`${candidatesOf(supposing)} candidate`)
    .innerJoin(investors, sql`${investors.id} = candidate.id`)
    .where(and(thisListing, matches(query.search), paging.where))
    .orderBy(...paging.orderBy)
    .limit(SORT_FIRST)
    .as('sorted')
  const { investorId, displayName, sortName } = sorted
  const [rows, [counted]] = await Promise.all([
    ctx.db
      .select({
        investorId,
        displayName,
        reason: audienceReason(investorId),
        seesAddress: seesAddress(investorId),
        approval: approvalOf(investorId),
      })
      .from(sorted)
      .innerJoin(listings, thisListing)
      .where(seesListing(investorId, now, supposing))
      .orderBy(sql`${sortName}`, investorId)
      .limit(paging.limit),
    ctx.db
      .select({ total: audienceSize(sellerId, now, supposing) })
      .from(listings)
      .where(thisListing),
  ])
  return { ...paging.page(rows), ...found(counted, 'listing') }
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
