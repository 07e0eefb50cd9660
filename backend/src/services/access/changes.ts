import type { Subject } from '@offmarket/shared/api/endpoint'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { listings } from '../../db/schema'
import type { Context } from '../context'
import { audienceOf } from './audiences'
import { appendToLog, type AccessEntry } from './log'
import { isAmong } from './narrowing'
import {
  audienceReason,
  contactsOf,
  hiddenReason,
  mayDealWith,
  seesListing,
  sellersKnownBy,
} from './policy'
import { rehearse } from './rehearse'

const AFFECTED: Subject[] = ['listings', 'media', 'access', 'conversations']

/**
 * What a change can touch. Leave out whichever it is not limited to, but never both listings and
 * people: the policy is asked twice for each pair.
 */
export type Scope = { listingId?: string; listingIds?: string[]; investorIds?: string[] } & (
  { sellerId: string; investorId?: string } | { sellerId?: undefined; investorId: string }
)

function viewersIn({ investorId, investorIds }: Scope, now: Date) {
  if (investorId) return sql`(select ${investorId}::uuid where ${seesListing(investorId, now)})`
  if (!investorIds) return audienceOf(now)
  return sql`(select viewer.id from ${audienceOf(now)} viewer
    where ${isAmong(sql`viewer.id`, investorIds)})`
}

async function snapshot(ctx: Context, scope: Scope, now: Date) {
  const { sellerId, listingId, listingIds, investorId, investorIds } = scope
  if (listingIds?.length === 0 || investorIds?.length === 0) return []
  return ctx.db
    .select({
      listingId: listings.id,
      sellerId: listings.sellerId,
      title: listings.title,
      settings: {
        status: listings.status,
        visibility: listings.visibility,
        address_audience: listings.addressAudience,
        watermark: listings.watermark,
      },
      reason: audienceReason(investorId ?? sql`null`),
      viewers: sql<string[]>`array${viewersIn(scope, now)}::text[]`,
    })
    .from(listings)
    .where(
      and(
        sellerId ? eq(listings.sellerId, sellerId) : undefined,
        investorId && !sellerId
          ? inArray(listings.sellerId, sellersKnownBy(investorId))
          : undefined,
        listingId ? eq(listings.id, listingId) : undefined,
        listingIds && isAmong(listings.id, listingIds),
      ),
    )
}

type Snapshot = Awaited<ReturnType<typeof snapshot>>

export function without(ids: string[], others: string[]) {
  const excluded = new Set(others)
  return ids.filter((id) => !excluded.has(id))
}

function differences(before: Snapshot, after: Snapshot) {
  const earlier = new Map(before.map((listing) => [listing.listingId, listing]))
  return after.map((listing) => {
    const was = earlier.get(listing.listingId) ?? { ...listing, viewers: [] }
    const names = Object.keys(listing.settings) as (keyof typeof listing.settings)[]
    return {
      ...listing,
      changedSettings: names.filter((name) => listing.settings[name] !== was.settings[name]),
      gained: without(listing.viewers, was.viewers),
      lost: without(was.viewers, listing.viewers),
    }
  })
}

type Difference = ReturnType<typeof differences>[number]

/** One entry for each listing and reason. */
async function lossEntries(ctx: Context, changes: Difference[], now: Date): Promise<AccessEntry[]> {
  const losses = changes.filter((change) => change.lost.length > 0)
  if (losses.length === 0) return []
  const listingIds = losses.flatMap(({ listingId, lost }) => lost.map(() => listingId))
  const investorIds = losses.flatMap(({ lost }) => lost)
  const rows = await ctx.db
    .select({
      listingId: listings.id,
      value: hiddenReason(sql`loss.investor_id`, now),
      investorIds: sql<string[]>`array_agg(loss.investor_id::text)`,
    })
    .from(listings)
    .innerJoin(
      sql`unnest(${sql.param(listingIds)}::uuid[], ${sql.param(investorIds)}::uuid[])
        as loss(listing_id, investor_id)`,
      sql`loss.listing_id = ${listings.id}`,
    )
    .groupBy(sql`1, 2`)
  return rows.map((row) => ({ ...row, kind: 'lost' }))
}

async function logAndNotify(ctx: Context, scope: Scope, before: Snapshot, now = ctx.clock.now()) {
  const after = await snapshot(ctx, scope, now)
  const changes = differences(before, after)
  const entries = changes.flatMap(({ listingId, settings, changedSettings, gained, reason }) => [
    ...changedSettings.map((kind) => ({ listingId, kind, value: String(settings[kind]) })),
    ...(gained.length > 0
      ? [{ listingId, kind: 'gained' as const, investorIds: gained, value: reason }]
      : []),
  ])
  await appendToLog(ctx, [...entries, ...(await lossEntries(ctx, changes, now))])

  const parties = [...before, ...after].flatMap(({ sellerId, viewers }) => [sellerId, ...viewers])
  if (scope.sellerId) parties.push(scope.sellerId)
  ctx.events.changed([...new Set(parties)], AFFECTED)
  // The seller's profile counts the listings that its reader sees.
  const moved = changes.flatMap(({ gained, lost }) => [...gained, ...lost])
  ctx.events.changed([...new Set(moved)], ['reputation'])
}

/** The change under way in each transaction, so that one nested in it is not logged twice. */
const watched = new WeakMap<Context['db'], Scope | undefined>()

const covers = (outer: Scope, inner: Scope) =>
  (['sellerId', 'listingId', 'listingIds', 'investorId', 'investorIds'] as const).every(
    (limit) => !outer[limit] || outer[limit] === inner[limit],
  )

/**
 * Runs a change to a listing or to who sees it in a transaction, enters what it did in the access
 * log, and has the seller's devices and all who saw it before or see it after refetch. Nobody else
 * learns that anything happened.
 */
export function changingAudience<Result>(
  ctx: Context,
  scope: Scope,
  change: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    const outer = watched.get(tx.db)
    if (outer && covers(outer, scope)) return change(tx)

    const before = await snapshot(tx, scope, tx.clock.now())
    watched.set(tx.db, scope)
    const result = await change(tx).finally(() => watched.set(tx.db, outer))
    await logAndNotify(tx, scope, before)
    return result
  })
}

/** Call before a change that closes all of a seller's listings and leaves no log to write in. */
export async function tellContacts(tx: Context, sellerId: string) {
  const { rows } = await tx.db.execute<{ id: string }>(sql`select contact.investor_id as id
    from ${contactsOf(sellerId)} contact where ${mayDealWith(sellerId, sql`contact.investor_id`)}`)
  tx.events.changed(
    rows.map(({ id }) => id),
    [...AFFECTED, 'reputation'],
  )
}

/** Does for a change that time alone has made what `changingAudience` does for any other. */
export function noticeChangeAt(ctx: Context, scope: Scope, moment: Date) {
  return ctx.transaction(async (tx) => {
    const before = await snapshot(tx, scope, new Date(moment.getTime() - 1))
    await logAndNotify(tx, scope, before, moment)
  })
}

/** Who would gain and lose which listings by a change, which is made and then rolled back. */
export function previewAudienceChange(
  ctx: Context,
  scope: Scope,
  change: (tx: Context) => Promise<unknown>,
) {
  return rehearse(ctx, async (tx) => {
    const now = tx.clock.now()
    const before = await snapshot(tx, scope, now)
    await change(tx)
    return differences(before, await snapshot(tx, scope, now))
      .filter(({ gained, lost }) => gained.length + lost.length > 0)
      .map(({ listingId, title, gained, lost }) => ({ listingId, title, gained, lost }))
  })
}
