import { and, eq } from 'drizzle-orm'
import { invites } from '../../db/schema'
import { defineJob, type Context } from '../context'
import { tellLinkHolders } from '../invites/holders'
import { noticeChangeAt } from './changes'

interface Expiry {
  inviteId: string
  expiresAt: string
}

/** The policy closes an expired link by itself. This tells open pages, and writes the log. */
export const linkExpiredJob = defineJob<Expiry>({
  name: 'link-expired',
  async run(ctx, { inviteId, expiresAt }) {
    const [link] = await ctx.db
      .select({ sellerId: invites.sellerId, listingId: invites.listingId })
      .from(invites)
      .where(and(eq(invites.id, inviteId), eq(invites.expiresAt, expiresAt)))
    if (!link) return
    const { sellerId, listingId } = link
    ctx.events.changed([sellerId], ['invites'])
    await tellLinkHolders(ctx, eq(invites.id, inviteId))
    if (listingId) await noticeChangeAt(ctx, { sellerId, listingId }, new Date(expiresAt))
  },
})

/** Call when a link gets a new expiry. */
export async function watchExpiry(ctx: Context, inviteId: string, expiresAt?: string | null) {
  if (!expiresAt) return
  // The key keeps an expiry that is saved again unchanged from being logged twice.
  await ctx.jobs.enqueue(
    linkExpiredJob,
    { inviteId, expiresAt },
    { runAt: new Date(expiresAt), key: `${inviteId} ${expiresAt}` },
  )
}
