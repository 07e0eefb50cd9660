import type { Subject } from '@offmarket/shared/api/endpoint'
import { and, eq, exists, inArray, sql } from 'drizzle-orm'
import { investors, listings } from '../../db/schema'
import type { Context } from '../context'
import { contactsOf, seesListing } from './policy'

const AFFECTED: Subject[] = ['listings', 'media', 'access', 'conversations']

interface Scope {
  sellerId: string
  /** Leave out for a change that touches any of the seller's listings. */
  listingId?: string
  /** Leave out for a change that touches any investor. */
  investorId?: string
}

async function viewersOf(ctx: Context, { sellerId, listingId, investorId }: Scope) {
  const visible = ctx.db
    .select({ one: sql`1` })
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        listingId ? eq(listings.id, listingId) : undefined,
        seesListing(investors.id, ctx.clock.now()),
      ),
    )
  const candidates = investorId
    ? eq(investors.id, investorId)
    : inArray(investors.id, contactsOf(sellerId))
  const rows = await ctx.db
    .select({ id: investors.id })
    .from(investors)
    .where(and(candidates, exists(visible)))
  return rows.map((row) => row.id)
}

/**
 * Runs a change to a listing or to who sees it in a transaction, then has the seller's devices and
 * all who saw it before or see it after refetch. Nobody else learns that anything happened.
 */
export function changingAudience<Result>(
  ctx: Context,
  scope: Scope,
  change: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    const before = await viewersOf(tx, scope)
    const result = await change(tx)
    const after = await viewersOf(tx, scope)
    tx.events.changed([...new Set([scope.sellerId, ...before, ...after])], AFFECTED)
    return result
  })
}
