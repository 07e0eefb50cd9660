import type { FollowState } from '@offmarket/shared/api/landing'
import { and, eq } from 'drizzle-orm'
import { notFound } from '../../core/errors'
import { followRequests, follows, removedFollowers, sellers } from '../../db/schema'
import { isFollower, seesProfile } from '../access/policy'
import type { Context } from '../context'
import { followingChanged, lockFollowing } from '../invites/changes'

/** Call with the following locked. The first link that made them a follower stays on record. */
export async function startFollowing(
  tx: Context,
  sellerId: string,
  investorId: string,
  inviteId: string | null,
) {
  await tx.db
    .insert(follows)
    .values({ sellerId, investorId, inviteId, createdAt: tx.clock.now().toISOString() })
    .onConflictDoNothing()
  for (const table of [followRequests, removedFollowers]) {
    await tx.db
      .delete(table)
      .where(and(eq(table.sellerId, sellerId), eq(table.investorId, investorId)))
  }
}

export async function followStateOf(
  ctx: Context,
  sellerId: string,
  investorId: string,
): Promise<{ state: FollowState }> {
  const [row] = await ctx.db
    .select({ following: isFollower(sellerId, investorId), declined: followRequests.declined })
    .from(sellers)
    .leftJoin(
      followRequests,
      and(eq(followRequests.sellerId, sellerId), eq(followRequests.investorId, investorId)),
    )
    .where(and(eq(sellers.id, sellerId), seesProfile(sellerId, investorId, ctx.clock.now())))
  if (!row) throw notFound('seller')
  if (row.following) return { state: 'following' }
  return { state: row.declined === null ? 'none' : row.declined ? 'declined' : 'asked' }
}

export function requestFollow(ctx: Context, sellerId: string, investorId: string) {
  return ctx.transaction(async (tx): Promise<{ state: FollowState }> => {
    await lockFollowing(tx, sellerId)
    const current = await followStateOf(tx, sellerId, investorId)
    if (current.state !== 'none') return current
    await tx.db
      .insert(followRequests)
      .values({ sellerId, investorId, createdAt: tx.clock.now().toISOString() })
    followingChanged(tx, [sellerId, investorId])
    return { state: 'asked' }
  })
}
