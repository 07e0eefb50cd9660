import type { InvestorAccessChange } from '@offmarket/shared/api/investor-sheet'
import { and, eq, notInArray, sql } from 'drizzle-orm'
import { notFound } from '../../core/errors'
import { listings, narrowedPeople, privateLimits } from '../../db/schema'
import { setBlocked } from '../chat/blocks'
import type { Context } from '../context'
import { changingAudience } from './changes'
import { sheetOf } from './investor-sheet'
import { isAmong } from './narrowing'
import { requireContact } from './people'

interface Pair {
  sellerId: string
  investorId: string
}

const limitOn = ({ sellerId, investorId }: Pair) =>
  and(eq(privateLimits.sellerId, sellerId), eq(privateLimits.investorId, investorId))

const publishedPrivately = ({ sellerId }: Pair) =>
  and(
    eq(listings.sellerId, sellerId),
    eq(listings.visibility, 'private'),
    notInArray(listings.status, ['draft', 'withdrawn']),
  )

/** Whatever private listing is published by now stays open; a draft counts as a future one. */
async function limitToPresentListings(ctx: Context, pair: Pair) {
  const present = ctx.db.select({ id: listings.id }).from(listings).where(publishedPrivately(pair))
  await ctx.db
    .insert(privateLimits)
    .values({ ...pair, openListingIds: sql`array${present}` })
    .onConflictDoNothing()
}

/** Lifts the limit for future listings. Those that it has kept hidden so far stay so, by name. */
async function liftLimit(ctx: Context, pair: Pair) {
  const kept = await ctx.db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(privateLimits, limitOn(pair))
    .where(
      and(publishedPrivately(pair), sql`${listings.id} <> all (${privateLimits.openListingIds})`),
    )
  await ctx.db.delete(privateLimits).where(limitOn(pair))
  await hideListings(
    ctx,
    pair,
    kept.map(({ id }) => id),
  )
}

async function hideListings(ctx: Context, { investorId }: Pair, listingIds: string[]) {
  if (listingIds.length === 0) return
  await ctx.db
    .insert(narrowedPeople)
    .values(listingIds.map((listingId) => ({ listingId, mode: 'except' as const, investorId })))
    .onConflictDoNothing()
}

async function showListings(ctx: Context, pair: Pair, listingIds: string[]) {
  await ctx.db
    .delete(narrowedPeople)
    .where(
      and(
        isAmong(narrowedPeople.listingId, listingIds),
        eq(narrowedPeople.mode, 'except'),
        eq(narrowedPeople.investorId, pair.investorId),
      ),
    )
  const together = sql`${privateLimits.openListingIds} || ${sql.param(listingIds)}::uuid[]`
  await ctx.db
    .update(privateLimits)
    .set({ openListingIds: sql`array(select distinct unnest(${together}))` })
    .where(limitOn(pair))
}

/** Showing only undoes hiding by name: it never admits someone whom the listing does not. */
export function changeInvestorAccess(
  ctx: Context,
  sellerId: string,
  investorId: string,
  { hide = [], show = [], hideFuturePrivate }: InvestorAccessChange,
) {
  const pair = { sellerId, investorId }
  return changingAudience(ctx, pair, async (tx) => {
    await requireContact(tx, sellerId, investorId)
    const named = [...new Set([...hide, ...show])]
    const own = and(eq(listings.sellerId, sellerId), isAmong(listings.id, named))
    if ((await tx.db.$count(listings, own)) < named.length) throw notFound('listing')

    if (hideFuturePrivate === true) await limitToPresentListings(tx, pair)
    if (hideFuturePrivate === false) await liftLimit(tx, pair)
    await showListings(tx, pair, show)
    await hideListings(tx, pair, hide)
    return sheetOf(tx, sellerId, investorId)
  })
}

export async function blockContact(
  ctx: Context,
  sellerId: string,
  investorId: string,
  blocked: boolean,
) {
  await requireContact(ctx, sellerId, investorId)
  await setBlocked(ctx, sellerId, investorId, blocked)
  return sheetOf(ctx, sellerId, investorId)
}
