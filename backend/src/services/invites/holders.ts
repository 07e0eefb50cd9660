import { eq, type SQL } from 'drizzle-orm'
import { inviteJoins, invites } from '../../db/schema'
import type { Context } from '../context'

/**
 * Call when links end or come back. A link opens its own page and the seller's profile also to
 * people who see no listing by it, whom `changingAudience` does not tell.
 */
export async function tellLinkHolders(ctx: Context, which: SQL | undefined) {
  const holders = await ctx.db
    .selectDistinct({ id: inviteJoins.investorId })
    .from(inviteJoins)
    .innerJoin(invites, eq(invites.id, inviteJoins.inviteId))
    .where(which)
  ctx.events.changed(
    holders.map(({ id }) => id),
    ['invites', 'reputation'],
  )
}
