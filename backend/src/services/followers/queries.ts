import type { Follower, FollowerFilter } from '@offmarket/shared/api/followers'
import type { PageQuery } from '@offmarket/shared/api/page'
import { toSpreadsheet } from '@offmarket/shared/invites/csv'
import { nameOfLink } from '@offmarket/shared/invites/wording'
import { and, count, eq, or, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import {
  accounts,
  followerListMembers,
  followerLists,
  followerNotes,
  follows,
  investors,
  invites,
  listings,
} from '../../db/schema'
import { contains, containsName } from '../../db/search'
import { isInGoodStanding, type Party } from '../access/policy'
import type { Context } from '../context'

/** Reads the `follows` row of the query. The unverified and the blocked keep their row, unseen. */
export const isShownFollowerOf = (seller: Party) =>
  sql`(${follows.sellerId} = ${seller} and ${isInGoodStanding(seller, follows.investorId)})`

export const followerCount = (seller: Party) =>
  sql<number>`(${sql`select count(*)::int from ${follows} where ${isShownFollowerOf(seller)}`})`

const listIdsOfFollower = sql<string[]>`array(select ${followerLists.id}::text
  from ${followerListMembers} join ${followerLists} on ${followerLists.id} = ${followerListMembers.listId}
  where ${followerListMembers.investorId} = ${follows.investorId}
    and ${followerLists.sellerId} = ${follows.sellerId})`

const noteOnFollower = and(
  eq(followerNotes.sellerId, follows.sellerId),
  eq(followerNotes.investorId, follows.investorId),
)

const matching = (sellerId: string, { q, listId }: FollowerFilter) =>
  and(
    isShownFollowerOf(sellerId),
    q ? or(containsName(investors.displayName, q), contains(followerNotes.note, q)) : undefined,
    listId
      ? sql`exists (select from ${followerListMembers}
          join ${followerLists} on ${followerLists.id} = ${followerListMembers.listId}
          where ${followerLists.id} = ${listId} and ${followerLists.sellerId} = ${sellerId}
            and ${followerListMembers.investorId} = ${follows.investorId})`
      : undefined,
  )

const selectFollowers = (ctx: Context) =>
  ctx.db
    .select({
      sellerId: follows.sellerId,
      investorId: follows.investorId,
      inviteId: follows.inviteId,
      note: sql<string>`coalesce(${followerNotes.note}, '')`,
      createdAt: follows.createdAt,
      displayName: investors.displayName,
      verified: investors.verified,
      verifiedAt: investors.verifiedAt,
      listIds: listIdsOfFollower,
      label: invites.label,
      email: invites.email,
      listingTitle: listings.title,
      cameByOwnAddress: sql<boolean | null>`${invites.email} = ${accounts.email}`,
    })
    .from(follows)
    .innerJoin(investors, eq(investors.id, follows.investorId))
    .leftJoin(followerNotes, noteOnFollower)
    .innerJoin(accounts, eq(accounts.id, investors.authId))
    .leftJoin(invites, eq(invites.id, follows.inviteId))
    .leftJoin(listings, eq(listings.id, invites.listingId))

type Row = Awaited<ReturnType<typeof selectFollowers>>[number]

const toFollower = (row: Row): Follower => ({
  ...row,
  cameBy: row.inviteId && (row.cameByOwnAddress ? 'Personal link' : nameOfLink(row)),
})

export async function requireFollower(ctx: Context, sellerId: string, investorId: string) {
  const [row] = await selectFollowers(ctx).where(
    and(isShownFollowerOf(sellerId), eq(follows.investorId, investorId)),
  )
  return toFollower(found(row, 'follower'))
}

export async function listFollowersOf(
  ctx: Context,
  sellerId: string,
  query: PageQuery & FollowerFilter,
) {
  const paging = newestFirst(query, follows.createdAt, follows.investorId)
  const [rows, [counted]] = await Promise.all([
    selectFollowers(ctx)
      .where(and(matching(sellerId, query), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
    ctx.db
      .select({ total: count() })
      .from(follows)
      // As left joins, these are dropped from the plan unless the search reads them.
      .leftJoin(investors, eq(investors.id, follows.investorId))
      .leftJoin(followerNotes, noteOnFollower)
      .where(matching(sellerId, query)),
  ])
  return {
    ...paging.page(rows.map(toFollower), (row) => [row.createdAt, row.investorId]),
    total: counted?.total ?? 0,
  }
}

/** The only addresses in it are those that the seller gave for personal links. */
export async function followersAsCsv(ctx: Context, sellerId: string, filter: FollowerFilter) {
  const rows = await selectFollowers(ctx)
    .where(matching(sellerId, filter))
    .orderBy(follows.createdAt, follows.investorId)
  const lists = await ctx.db
    .select()
    .from(followerLists)
    .where(eq(followerLists.sellerId, sellerId))
  const nameOfList = new Map(lists.map((list) => [list.id, list.name]))
  return toSpreadsheet(
    ['Name', 'Email', 'Following since (UTC)', 'Came by', 'Lists', 'Note'],
    rows.map((row) => [
      row.displayName,
      (row.cameByOwnAddress && row.email) || '',
      row.createdAt.slice(0, 'YYYY-MM-DD'.length),
      toFollower(row).cameBy ?? '',
      row.listIds
        .map((id) => nameOfList.get(id))
        .sort()
        .join(', '),
      row.note,
    ]),
  )
}
