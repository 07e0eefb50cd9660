import type { AddressRequestQuery } from '@offmarket/shared/api/audience'
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst, SORT_FIRST } from '../../db/paging'
import { approvals, investors, listings } from '../../db/schema'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { changingAudience } from './changes'
import { listingSeenBy, visitListing } from './investor-listings'
import { appendToLog } from './log'
import { personColumns, requireContact } from './people'
import { seesAddress, seesListing } from './policy'

const selectRequests = (ctx: Context) =>
  ctx.db
    .select({
      ...personColumns,
      id: approvals.id,
      listingId: listings.id,
      listingTitle: listings.title,
      state: approvals.state,
      updatedAt: approvals.updatedAt,
    })
    .from(approvals)
    .innerJoin(listings, eq(listings.id, approvals.listingId))
    .innerJoin(investors, eq(investors.id, approvals.investorId))

export async function addressRequestsOf(
  ctx: Context,
  sellerId: string,
  { listingId, investorId, state, ...query }: AddressRequestQuery,
) {
  const paging = newestFirst(query, approvals.updatedAt, approvals.id)
  // Under the table's own name, so that conditions on `approvals` read it.
  const sorted = ctx.db
    .select(getTableColumns(approvals))
    .from(approvals)
    .innerJoin(listings, eq(listings.id, approvals.listingId))
    .where(
      and(
        eq(listings.sellerId, sellerId),
        listingId ? eq(listings.id, listingId) : undefined,
        investorId ? eq(approvals.investorId, investorId) : undefined,
        state && eq(approvals.state, state),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(SORT_FIRST)
    .as('approvals')
  // Showing the address to everyone has answered the request.
  const stands = sql`(select ${seesListing(approvals.investorId, ctx.clock.now())}
    and (${approvals.state} <> 'asked' or not ${seesAddress(approvals.investorId)})
    from ${listings} where ${listings.id} = ${approvals.listingId})`
  const onThePage = ctx.db
    .select({ id: sorted.id })
    .from(sorted)
    .where(stands)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  const rows = await selectRequests(ctx)
    .where(inArray(approvals.id, onThePage))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (row) => [row.updatedAt, row.id])
}

/** A declined investor cannot ask again, so the button is no way to pester the seller. */
export function requestAddress(ctx: Context, investorId: string, listingId: string) {
  return ctx.transaction(async (tx) => {
    const listing = found(await listingSeenBy(tx, investorId, listingId), 'listing')
    if (listing.addressWithheld) {
      const asked = await tx.db
        .insert(approvals)
        .values({ listingId, investorId, state: 'asked', updatedAt: tx.clock.now().toISOString() })
        .onConflictDoNothing()
        .returning()
      if (asked.length > 0) {
        await appendToLog(tx, [{ kind: 'asked_address', listingId, investorId }])
        tx.events.changed([listing.sellerId, investorId], ['access', 'listings'])
      }
    }
    return visitListing(tx, investorId, listingId)
  })
}

export function decideOnInvestor(
  ctx: Context,
  sellerId: string,
  { listingId, investorId }: { listingId: string; investorId: string },
  state: 'approved' | 'declined',
) {
  const theirs = and(eq(approvals.listingId, listingId), eq(approvals.investorId, investorId))
  return changingAudience(ctx, { sellerId, listingId, investorId }, async (tx) => {
    await requireOwnListing(tx, sellerId, listingId, { lock: true })
    await requireContact(tx, sellerId, investorId)
    const [earlier] = await selectRequests(tx).where(theirs)
    if (earlier?.state === state) return earlier

    const decision = { state, updatedAt: tx.clock.now().toISOString() }
    await tx.db
      .insert(approvals)
      .values({ listingId, investorId, ...decision })
      .onConflictDoUpdate({ target: [approvals.listingId, approvals.investorId], set: decision })
    const kind = earlier?.state === 'approved' ? 'approval_taken_back' : state
    await appendToLog(tx, [{ kind, listingId, investorId }])
    const [decided] = await selectRequests(tx).where(theirs)
    return found(decided, 'request')
  })
}
