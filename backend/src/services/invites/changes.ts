import { sql } from 'drizzle-orm'
import { changingAudience, type Scope } from '../access/changes'
import type { Context } from '../context'

/**
 * Makes changes to one seller's joins, followers and lists take turns until the commit. Where the
 * listing is locked too, lock it first.
 */
export async function lockFollowing(tx: Context, sellerId: string) {
  await tx.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`following:${sellerId}`}, 0))`,
  )
}

/** For a change of followers or lists, which may change who sees a listing. */
export const changingFollowing = <Result>(
  ctx: Context,
  scope: Scope & { sellerId: string },
  change: (tx: Context) => Promise<Result>,
) =>
  ctx.transaction(async (tx) => {
    await lockFollowing(tx, scope.sellerId)
    tx.events.changed([scope.sellerId], ['followers'])
    return changingAudience(tx, scope, change)
  })

export const followingChanged = (ctx: Context, partyIds: string[]) =>
  ctx.events.changed(partyIds, ['invites', 'followers', 'account', 'reputation'])
