/** What a link does for a browser that is not signed in. */
import type { Landing } from '@offmarket/shared/api/landing'
import { isDead, stateOfLink } from '@offmarket/shared/invites/standing'
import { and, eq, isNull } from 'drizzle-orm'
import { isbot } from 'isbot'
import { found } from '../../core/errors'
import { invites, inviteVisits, sellers } from '../../db/schema'
import type { Context } from '../context'
import { requireLink } from './records'

export async function landingOf(ctx: Context, slug: string): Promise<Landing> {
  const link = await requireLink(ctx, eq(invites.slug, slug))
  const [seller] = await ctx.db
    .select({ name: sellers.displayName })
    .from(sellers)
    .where(and(eq(sellers.id, link.sellerId), isNull(sellers.deletedAt)))
  const state = stateOfLink(link, ctx.clock.now())
  return { sellerName: found(seller, 'link').name, state: state === 'sold' ? 'closed' : state }
}

interface Visit {
  visitorId: string
  /** The seller whose browser this says it is. Lying gains nothing but going uncounted. */
  sellerId?: string
  userAgent?: string
}

export async function recordVisit(
  ctx: Context,
  slug: string,
  { visitorId, sellerId, userAgent }: Visit,
) {
  const link = await requireLink(ctx, eq(invites.slug, slug))
  if (sellerId === link.sellerId) {
    await claimVisit(ctx, link.id, visitorId)
    return { ownInviteId: link.id }
  }
  if (userAgent && !isbot(userAgent) && !isDead(stateOfLink(link, ctx.clock.now()))) {
    const added = await ctx.db
      .insert(inviteVisits)
      .values({ inviteId: link.id, visitorId, anonymous: true })
      .onConflictDoNothing()
      .returning()
    if (added.length > 0) ctx.events.changed([link.sellerId], ['invites'])
  }
  return { ownInviteId: null }
}

/** Stops counting a browser, whose user is now counted by name or is the seller. */
export async function claimVisit(ctx: Context, inviteId: string, visitorId: string) {
  await ctx.db
    .insert(inviteVisits)
    .values({ inviteId, visitorId, anonymous: false })
    .onConflictDoUpdate({
      target: [inviteVisits.inviteId, inviteVisits.visitorId],
      set: { anonymous: false },
    })
}
