import { VISIT_KINDS, type AccessEvent, type Visitor } from '@offmarket/shared/api/access-log'
import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { newestFirst } from '../../db/paging'
import { accessEvents, investors, listings } from '../../db/schema'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { isAmong } from './narrowing'
import { personColumns } from './people'
import { seesListing } from './policy'

const NAMED_IN_AN_EVENT = 5

const involved = sql`coalesce(${accessEvents.investorIds},
  array_remove(array[${accessEvents.investorId}], null))`

export async function timelineOf(
  ctx: Context,
  sellerId: string,
  listingId: string,
  { investorId, ...query }: PageQuery & { investorId?: string },
): Promise<Page<AccessEvent>> {
  await requireOwnListing(ctx, sellerId, listingId)
  const paging = newestFirst(query, accessEvents.createdAt, accessEvents.id)
  const concerned = investorId ? sql`array[${investorId}::uuid]` : involved
  const rows = await ctx.db
    .select({
      id: accessEvents.id,
      kind: accessEvents.kind,
      value: accessEvents.value,
      fileName: accessEvents.fileName,
      createdAt: accessEvents.createdAt,
      count: sql<number>`cardinality(${concerned})`,
      named: sql<string[]>`(${concerned})[1:${NAMED_IN_AN_EVENT}]::text[]`,
    })
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.listingId, listingId),
        investorId ? sql`${investorId} = any (${involved})` : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)

  const namedIds = rows.flatMap((row) => row.named)
  const people = await ctx.db
    .select(personColumns)
    .from(investors)
    .where(isAmong(investors.id, namedIds))
    .orderBy(investors.displayName)
  const events = rows.map(({ count, named, ...event }) => ({
    ...event,
    who: { count, people: people.filter((person) => named.includes(person.investorId)) },
  }))
  return paging.page(events, (event) => [event.createdAt, event.id])
}

export async function visitorsOf(
  ctx: Context,
  sellerId: string,
  listingId: string,
  query: PageQuery,
): Promise<Page<Visitor>> {
  await requireOwnListing(ctx, sellerId, listingId)
  const { kind, createdAt, fileName } = accessEvents
  const lastSeenAt = sql`max(${createdAt})`.mapWith(createdAt)
  const paging = newestFirst(query, lastSeenAt, accessEvents.investorId)
  const visits = and(eq(accessEvents.listingId, listingId), inArray(kind, VISIT_KINDS))
  const onThePage = ctx.db
    .select({ id: accessEvents.investorId })
    .from(accessEvents)
    .where(visits)
    .groupBy(accessEvents.investorId)
    .having(paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  const rows = await ctx.db
    .select({
      ...personColumns,
      views: sql`count(*) filter (where ${kind} = 'viewed')`.mapWith(Number),
      firstSawAddressAt: sql`min(${createdAt}) filter (where ${kind} = 'saw_address')`.mapWith(
        createdAt,
      ),
      documents: sql<string[]>`coalesce(array_agg(distinct ${fileName})
        filter (where ${kind} = 'opened_document'), '{}')`,
      lastSeenAt,
      seesListing: seesListing(investors.id, ctx.clock.now()),
    })
    .from(accessEvents)
    .innerJoin(investors, eq(investors.id, accessEvents.investorId))
    .innerJoin(listings, eq(listings.id, accessEvents.listingId))
    .where(and(visits, inArray(accessEvents.investorId, onThePage)))
    .groupBy(investors.id, accessEvents.investorId, listings.id)
    .orderBy(...paging.orderBy)
  return paging.page(rows, (row) => [row.lastSeenAt, row.investorId])
}
