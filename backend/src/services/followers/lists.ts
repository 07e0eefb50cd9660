import { MAX_FOLLOWER_LISTS, type FollowerList } from '@offmarket/shared/api/followers'
import { and, count, eq, inArray, ne, notInArray, sql, type SQL } from 'drizzle-orm'
import { conflict, found, invalidField } from '../../core/errors'
import {
  followerListMembers,
  followerLists,
  followerNotes,
  follows,
  narrowedLists,
} from '../../db/schema'
import { isAmong, keepExceptedByName } from '../access/narrowing'
import type { Context } from '../context'
import { changingFollowing, lockFollowing } from '../invites/changes'
import { isShownFollowerOf, requireFollower } from './queries'

export function listsOf(ctx: Context, sellerId: string, only?: SQL): Promise<FollowerList[]> {
  const { id, name, createdAt } = followerLists
  const { listId } = followerListMembers
  const members = ctx.db
    .select({ listId, total: count().as('total') })
    .from(followerListMembers)
    .innerJoin(followerLists, eq(id, listId))
    .innerJoin(follows, eq(follows.investorId, followerListMembers.investorId))
    .where(and(eq(followerLists.sellerId, sellerId), only, isShownFollowerOf(sellerId)))
    .groupBy(listId)
    .as('members')
  return ctx.db
    .select({ id, name, createdAt, memberCount: sql<number>`coalesce(${members.total}, 0)` })
    .from(followerLists)
    .leftJoin(members, eq(members.listId, id))
    .where(and(eq(followerLists.sellerId, sellerId), only))
    .orderBy(sql`lower(${name})`)
}

async function requireList(ctx: Context, sellerId: string, id: string) {
  const [list] = await listsOf(ctx, sellerId, eq(followerLists.id, id))
  return found(list, 'list')
}

async function requireFreeName(tx: Context, sellerId: string, name: string, renamedId?: string) {
  const same = and(
    sql`lower(${followerLists.name}) = lower(${name})`,
    renamedId ? ne(followerLists.id, renamedId) : undefined,
  )
  const [taken] = await listsOf(tx, sellerId, same)
  if (taken) throw invalidField('name', 'You already have a list with this name.')
}

/** For a change that cannot alter who sees what. */
const naming = <Result>(ctx: Context, sellerId: string, change: (tx: Context) => Promise<Result>) =>
  ctx.transaction(async (tx) => {
    await lockFollowing(tx, sellerId)
    tx.events.changed([sellerId], ['followers', 'access'])
    return change(tx)
  })

export const createList = (ctx: Context, sellerId: string, name: string) =>
  naming(ctx, sellerId, async (tx) => {
    await requireFreeName(tx, sellerId, name)
    if (
      (await tx.db.$count(followerLists, eq(followerLists.sellerId, sellerId))) >=
      MAX_FOLLOWER_LISTS
    ) {
      throw conflict(
        'too_many_lists',
        `You can keep ${MAX_FOLLOWER_LISTS} lists. Delete one first.`,
      )
    }
    const [list] = await tx.db
      .insert(followerLists)
      .values({ sellerId, name, createdAt: tx.clock.now().toISOString() })
      .returning()
    return { ...found(list, 'list'), memberCount: 0 }
  })

export const renameList = (ctx: Context, sellerId: string, id: string, name: string) =>
  naming(ctx, sellerId, async (tx) => {
    const list = await requireList(tx, sellerId, id)
    await requireFreeName(tx, sellerId, name, id)
    await tx.db.update(followerLists).set({ name }).where(eq(followerLists.id, id))
    return { ...list, name }
  })

/** Wherever that list is excepted, those who leave stay excepted by name. */
export async function leaveLists(tx: Context, lists: SQL | undefined, investorIds: string[]) {
  const rows = await tx.db.select({ id: followerLists.id }).from(followerLists).where(lists)
  const listIds = rows.map((list) => list.id)
  await keepExceptedByName(tx, { listIds, investorIds })
  await tx.db
    .delete(followerListMembers)
    .where(
      and(
        inArray(followerListMembers.listId, listIds),
        isAmong(followerListMembers.investorId, investorIds),
      ),
    )
}

/** A list matters only to the listings that name it, and its lock keeps others from doing so. */
const changingList = <Result>(
  ctx: Context,
  { listId, ...scope }: { sellerId: string; listId: string; investorIds?: string[] },
  change: (tx: Context) => Promise<Result>,
) =>
  ctx.transaction(async (tx) => {
    await lockFollowing(tx, scope.sellerId)
    const [list] = await tx.db
      .select({ id: followerLists.id })
      .from(followerLists)
      .where(and(eq(followerLists.id, listId), eq(followerLists.sellerId, scope.sellerId)))
      .for('no key update')
    const uses = await tx.db
      .selectDistinct({ id: narrowedLists.listingId })
      .from(narrowedLists)
      .where(eq(narrowedLists.listId, found(list, 'list').id))
    return changingFollowing(tx, { ...scope, listingIds: uses.map(({ id }) => id) }, change)
  })

export const deleteList = (ctx: Context, sellerId: string, id: string) =>
  changingList(ctx, { sellerId, listId: id }, async (tx) => {
    await keepExceptedByName(tx, { listIds: [id] })
    await tx.db.delete(followerLists).where(eq(followerLists.id, id))
  })

async function enterLists(tx: Context, members: { listId: string; investorId: string }[]) {
  if (members.length > 0)
    await tx.db.insert(followerListMembers).values(members).onConflictDoNothing()
}

export const changeMembers = (
  ctx: Context,
  sellerId: string,
  listId: string,
  { add, remove }: { add: string[]; remove: string[] },
) =>
  changingList(ctx, { sellerId, listId, investorIds: [...add, ...remove] }, async (tx) => {
    const followers = await tx.db.$count(
      follows,
      and(isShownFollowerOf(sellerId), inArray(follows.investorId, add)),
    )
    if (followers !== new Set(add).size)
      throw invalidField('add', 'Only your followers can be in a list.')
    await leaveLists(tx, eq(followerLists.id, listId), remove)
    await enterLists(
      tx,
      add.map((investorId) => ({ listId, investorId })),
    )
    return requireList(tx, sellerId, listId)
  })

export function changeFollower(
  ctx: Context,
  sellerId: string,
  investorId: string,
  { note, listIds }: { note?: string; listIds?: string[] },
) {
  const change = async (tx: Context) => {
    await requireFollower(tx, sellerId, investorId)
    if (note !== undefined) {
      await tx.db
        .insert(followerNotes)
        .values({ sellerId, investorId, note })
        .onConflictDoUpdate({
          target: [followerNotes.sellerId, followerNotes.investorId],
          set: { note },
        })
    }
    if (listIds) {
      const own = await tx.db.$count(
        followerLists,
        and(eq(followerLists.sellerId, sellerId), inArray(followerLists.id, listIds)),
      )
      if (own !== new Set(listIds).size)
        throw invalidField('listIds', 'One of these lists is gone.')
      await leaveLists(
        tx,
        and(eq(followerLists.sellerId, sellerId), notInArray(followerLists.id, listIds)),
        [investorId],
      )
      await enterLists(
        tx,
        listIds.map((listId) => ({ listId, investorId })),
      )
    }
    return requireFollower(tx, sellerId, investorId)
  }
  return listIds
    ? changingFollowing(ctx, { sellerId, investorId }, change)
    : naming(ctx, sellerId, change)
}
