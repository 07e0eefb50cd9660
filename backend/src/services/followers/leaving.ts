import type { FollowState } from '@offmarket/shared/api/landing'
import { and, desc, eq, inArray, isNull, ne, or } from 'drizzle-orm'
import {
  followerLists,
  followRequests,
  follows,
  inviteJoins,
  invites,
  listings,
  removedFollowers,
} from '../../db/schema'
import { exceptInvestors, isAmong } from '../access/narrowing'
import { seesListingOf } from '../access/policy'
import type { Context } from '../context'
import { changingFollowing, followingChanged } from '../invites/changes'
import { leaveLists } from './lists'
import { requireFollower } from './queries'

async function endFollows(tx: Context, sellerId: string, investorIds: string[]) {
  await tx.db
    .delete(follows)
    .where(and(eq(follows.sellerId, sellerId), isAmong(follows.investorId, investorIds)))
  followingChanged(tx, [sellerId, ...investorIds])
}

/** Call with the following locked, inside `changingAudience`. */
export async function dismissFollowers(tx: Context, sellerId: string, investorIds: string[]) {
  if (investorIds.length === 0) return
  await tx.db
    .insert(removedFollowers)
    .select(
      tx.db
        .select({ sellerId: follows.sellerId, investorId: follows.investorId })
        .from(follows)
        .where(and(eq(follows.sellerId, sellerId), isAmong(follows.investorId, investorIds))),
    )
    .onConflictDoNothing()
  // Only the seller empties a list: one who could leave it by unfollowing would slip past "except".
  await leaveLists(tx, eq(followerLists.sellerId, sellerId), investorIds)
  await endFollows(tx, sellerId, investorIds)

  // Their hold on the links that make followers would keep the profile open to them.
  const followerLinks = tx.db
    .select({ id: invites.id })
    .from(invites)
    .leftJoin(listings, eq(listings.id, invites.listingId))
    .where(
      and(
        eq(invites.sellerId, sellerId),
        or(isNull(listings.id), eq(listings.visibility, 'followers')),
      ),
    )
  await tx.db
    .update(inviteJoins)
    .set({ state: 'visited' })
    .where(
      and(
        isAmong(inviteJoins.investorId, investorIds),
        inArray(inviteJoins.inviteId, followerLinks),
        inArray(inviteJoins.state, ['opened', 'joined']),
      ),
    )
}

/** What a follower sees for another reason than following. */
export async function seenWithoutFollowing(ctx: Context, sellerId: string, investorId: string) {
  await requireFollower(ctx, sellerId, investorId)
  const rows = await ctx.db
    .select({ id: listings.id, title: listings.title, visibility: listings.visibility })
    .from(listings)
    .where(
      and(
        ne(listings.visibility, 'followers'),
        seesListingOf(sellerId, investorId, ctx.clock.now()),
      ),
    )
    .orderBy(desc(listings.createdAt))
  return rows.map(({ visibility, ...listing }) => ({
    ...listing,
    by: visibility === 'private' ? ('conversation' as const) : ('link' as const),
  }))
}

export function removeFollower(
  ctx: Context,
  sellerId: string,
  investorId: string,
  { hide = false } = {},
) {
  return changingFollowing(ctx, { sellerId, investorId }, async (tx) => {
    const stillSeen = await seenWithoutFollowing(tx, sellerId, investorId)
    await dismissFollowers(tx, sellerId, [investorId])
    if (hide) for (const { id } of stillSeen) await exceptInvestors(tx, id, [investorId])
  })
}

/** The investor's own leaving. A declined request stays, so that it cannot be sent again. */
export function stopFollowing(ctx: Context, sellerId: string, investorId: string) {
  return changingFollowing(
    ctx,
    { sellerId, investorId },
    async (tx): Promise<{ state: FollowState }> => {
      const theirs = and(
        eq(followRequests.sellerId, sellerId),
        eq(followRequests.investorId, investorId),
      )
      await tx.db.delete(followRequests).where(and(theirs, eq(followRequests.declined, false)))
      await endFollows(tx, sellerId, [investorId])
      return { state: (await tx.db.$count(followRequests, theirs)) > 0 ? 'declined' : 'none' }
    },
  )
}
