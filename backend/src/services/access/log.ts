import { randomUUID } from 'node:crypto'
import { and, eq, gt } from 'drizzle-orm'
import { accessEvents, listings } from '../../db/schema'
import type { Context } from '../context'

/** A page that refetches, or a PDF read in parts, is one visit. */
const VISIT_MS = 30 * 60_000

export type AccessEntry = Omit<typeof accessEvents.$inferInsert, 'id' | 'createdAt'>

let written = 0

// The log orders by time, then id. A counter at the front of the id keeps a cause before its
// effects when both fall in one millisecond.
const nextEventId = () => (written++ >>> 0).toString(16).padStart(8, '0') + randomUUID().slice(8)

/** For callers that tell the seller's devices themselves. */
export async function appendToLog(ctx: Context, entries: AccessEntry[]) {
  if (entries.length === 0) return
  const createdAt = ctx.clock.now().toISOString()
  await ctx.db
    .insert(accessEvents)
    .values(entries.map((entry) => ({ ...entry, id: nextEventId(), createdAt })))
}

async function repeatsVisit(ctx: Context, { kind, listingId, investorId, mediaId }: AccessEntry) {
  if (!investorId || !['viewed', 'saw_address', 'opened_document'].includes(kind)) return false
  const since = new Date(ctx.clock.now().getTime() - VISIT_MS).toISOString()
  const earlier = await ctx.db.$count(
    accessEvents,
    and(
      eq(accessEvents.listingId, listingId),
      eq(accessEvents.investorId, investorId),
      gt(accessEvents.createdAt, since),
      eq(accessEvents.kind, kind),
      mediaId ? eq(accessEvents.mediaId, mediaId) : undefined,
    ),
  )
  return earlier > 0
}

/** Enters one event in a listing's access log, unless it repeats one of the same visit. */
export async function recordAccess(ctx: Context, entry: AccessEntry) {
  if (await repeatsVisit(ctx, entry)) return
  await ctx.transaction(async (tx) => {
    // The lock makes simultaneous requests of one visit count once.
    const [listing] = await tx.db
      .select({ sellerId: listings.sellerId })
      .from(listings)
      .where(eq(listings.id, entry.listingId))
      .for('no key update')
    if (!listing || (await repeatsVisit(tx, entry))) return
    await appendToLog(tx, [entry])
    tx.events.changed([listing.sellerId], ['access'])
  })
}
