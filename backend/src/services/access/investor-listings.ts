import type { InvestorListing, InvestorListingCard } from '@offmarket/shared/api/access'
import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst, SORT_FIRST } from '../../db/paging'
import { listings, sellers } from '../../db/schema'
import type { Context } from '../context'
import { imageUrl } from '../media/links'
import { mediaForInvestor } from '../media/records'
import { standingColumns, standingOf, type Counters } from '../reputation/standing'
import { recordAccess } from './log'
import { approvalOf, seesAddress, seesListing, sellersKnownBy } from './policy'

const cardColumns = {
  id: listings.id,
  sellerId: listings.sellerId,
  sellerName: sellers.displayName,
  sellerStanding: standingColumns,
  title: listings.title,
  propertyType: listings.propertyType,
  city: listings.city,
  region: listings.region,
  beds: listings.beds,
  baths: listings.baths,
  sqft: listings.sqft,
  askingPrice: listings.askingPrice,
  repairEstimate: listings.repairEstimate,
  arv: listings.arv,
  status: listings.status,
  coverMediaId: listings.coverMediaId,
  // Only a published listing passes the policy, so the date is there.
  publishedAt: sql`${listings.publishedAt}`.mapWith((time) => new Date(time).toISOString()),
}

const toCard = <Row extends { coverMediaId: string | null; sellerStanding: Counters }>(
  ctx: Context,
  investorId: string,
  { sellerStanding, ...row }: Row,
) => ({
  ...row,
  sellerStanding: standingOf(sellerStanding),
  coverUrl: imageUrl(ctx, row.coverMediaId, { role: 'investor', id: investorId }),
})

export async function listingsSeenBy(
  ctx: Context,
  investorId: string,
  query: PageQuery & { sellerId?: string },
): Promise<Page<InvestorListingCard>> {
  const paging = newestFirst(query, listings.publishedAt, listings.id)
  const sorted = ctx.db
    .select({ id: listings.id, publishedAt: listings.publishedAt })
    .from(listings)
    .where(
      and(
        query.sellerId
          ? eq(listings.sellerId, query.sellerId)
          : inArray(listings.sellerId, sellersKnownBy(investorId)),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(SORT_FIRST)
    .as('sorted')
  const onThePage = ctx.db
    .select({ id: sorted.id })
    .from(sorted)
    .where(
      sql`(select ${seesListing(investorId, ctx.clock.now())} from ${listings}
      where ${listings.id} = ${sorted.id})`,
    )
    .orderBy(desc(sorted.publishedAt), desc(sorted.id))
    .limit(paging.limit)
  const rows = await ctx.db
    .select(cardColumns)
    .from(listings)
    .innerJoin(sellers, eq(sellers.id, listings.sellerId))
    .where(inArray(listings.id, onThePage))
    .orderBy(...paging.orderBy)
  const cards = rows.map((row) => toCard(ctx, investorId, row))
  return paging.page(cards, (card) => [card.publishedAt, card.id])
}

/** The listing as this investor gets it, or null. It serves them and "View as" alike. */
export async function listingSeenBy(
  ctx: Context,
  investorId: string,
  listingId: string,
): Promise<InvestorListing | null> {
  const [row] = await ctx.db
    .select({
      ...cardColumns,
      description: listings.description,
      watermark: listings.watermark,
      approval: approvalOf(investorId),
      addressShown: seesAddress(investorId),
      address: {
        addressLine: listings.addressLine,
        postalCode: listings.postalCode,
        lat: listings.lat,
        lng: listings.lng,
      },
    })
    .from(listings)
    .innerJoin(sellers, eq(sellers.id, listings.sellerId))
    .where(and(eq(listings.id, listingId), seesListing(investorId, ctx.clock.now())))
  if (!row) return null
  const { addressShown, address, ...listing } = row
  return {
    ...toCard(ctx, investorId, listing),
    ...(addressShown && address),
    addressWithheld: !addressShown,
    media: await mediaForInvestor(ctx, investorId, listingId),
  }
}

/** The investor's own visit, which the access log records. */
export async function visitListing(ctx: Context, investorId: string, listingId: string) {
  const listing = found(await listingSeenBy(ctx, investorId, listingId), 'listing')
  await recordAccess(ctx, { kind: 'viewed', listingId, investorId })
  if (!listing.addressWithheld)
    await recordAccess(ctx, { kind: 'saw_address', listingId, investorId })
  return listing
}
