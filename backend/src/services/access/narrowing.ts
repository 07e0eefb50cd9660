import type { Selection } from '@offmarket/shared/api/audience'
import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm'
import { invalidField } from '../../core/errors'
import {
  followerListMembers,
  followerLists,
  investors,
  narrowedLists,
  narrowedPeople,
} from '../../db/schema'
import type { Context } from '../context'

type Mode = 'only' | 'except'

/** One parameter however many ids there are; `inArray` sends one for each. */
export const isAmong = (column: SQLWrapper, ids: string[]) =>
  sql`${column} = any (${sql.param(ids)}::uuid[])`

async function namePeople(ctx: Context, listingId: string, mode: Mode, investorIds: string[]) {
  await ctx.db
    .insert(narrowedPeople)
    .select(
      sql`select ${listingId}::uuid, ${mode}, ${investors.id} from ${investors}
        where ${isAmong(investors.id, investorIds)}`,
    )
    .onConflictDoNothing()
}

/** Adds people to a listing's "except these". */
export const exceptInvestors = (ctx: Context, listingId: string, investorIds: string[]) =>
  namePeople(ctx, listingId, 'except', investorIds)

/**
 * Call before people leave lists, or before lists are deleted (then without `investorIds`). Wherever
 * such a list is excepted they stay excepted by name, so that tidying never lets anyone in.
 */
export async function keepExceptedByName(
  ctx: Context,
  { listIds, investorIds }: { listIds: string[]; investorIds?: string[] },
) {
  const leaving = ctx.db
    .selectDistinct({
      listingId: narrowedLists.listingId,
      mode: narrowedLists.mode,
      investorId: followerListMembers.investorId,
    })
    .from(narrowedLists)
    .innerJoin(followerListMembers, eq(followerListMembers.listId, narrowedLists.listId))
    .where(
      and(
        eq(narrowedLists.mode, 'except'),
        inArray(narrowedLists.listId, listIds),
        investorIds && isAmong(followerListMembers.investorId, investorIds),
      ),
    )
  await ctx.db.insert(narrowedPeople).select(leaving).onConflictDoNothing()
}

export async function replaceSelection(
  ctx: Context,
  listing: { id: string; sellerId: string },
  mode: Mode,
  selection: Selection,
) {
  const investorIds = [...new Set(selection.investorIds)]
  const listIds = [...new Set(selection.listIds)]
  // Locked, so that a list cannot be deleted between this check and the insert.
  const ownLists = await ctx.db
    .select({ listId: followerLists.id })
    .from(followerLists)
    .where(and(eq(followerLists.sellerId, listing.sellerId), inArray(followerLists.id, listIds)))
    .for('share')
  if (ownLists.length < listIds.length)
    throw invalidField(`${mode}.listIds`, 'One of these lists no longer exists. Choose again.')
  if ((await ctx.db.$count(investors, isAmong(investors.id, investorIds))) < investorIds.length)
    throw invalidField(`${mode}.investorIds`, 'One of these people is not an investor.')

  for (const table of [narrowedPeople, narrowedLists])
    await ctx.db.delete(table).where(and(eq(table.listingId, listing.id), eq(table.mode, mode)))
  await namePeople(ctx, listing.id, mode, investorIds)
  if (ownLists.length > 0)
    await ctx.db
      .insert(narrowedLists)
      .values(ownLists.map(({ listId }) => ({ listingId: listing.id, mode, listId })))
}
