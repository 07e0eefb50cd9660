import { eq } from 'drizzle-orm'
import {
  accounts,
  blocks,
  conversations,
  listings,
  privateLimits,
  reports,
  reputationMonths,
  reviewRequests,
  reviews,
  sellers,
  tasks,
} from '../../db/schema'
import { tellContacts } from '../access/changes'
import { eraseSketches } from '../chat/search'
import { defineJob, type Context } from '../context'
import { eraseInvitesAndFollowers } from '../invites/erase'
import { endSellerLinks } from '../invites/links'
import { removeSellerMedia } from '../media/removal'
import { NO_REPUTATION } from '../reputation/tally'
import { signedInAccount } from './credentials'
import { cancelSellerLinks } from './mail-links'
import { requirePassword } from './passwords'
import { endSessionsOf } from './sessions'

/** Leaves only the emptied seller's row and the conversations, which investors keep. */
export const eraseSellerJob = defineJob<{ sellerId: string; email: string }>({
  name: 'erase-seller',
  retryLimit: 16,
  run: (ctx, { sellerId, email }) =>
    ctx.transaction(async (tx) => {
      await tx.mail.forget(email)
      await removeSellerMedia(tx, sellerId)
      await eraseInvitesAndFollowers(tx, sellerId)
      await eraseSketches(tx, sellerId)
      await tx.db.delete(reports).where(eq(reports.reporterId, sellerId))
      for (const table of [
        tasks,
        reviews,
        reviewRequests,
        reputationMonths,
        privateLimits,
        blocks,
        listings,
      ]) {
        await tx.db.delete(table).where(eq(table.sellerId, sellerId))
      }
    }),
})

/** The access policy closes everything of a seller who is marked deleted. */
export async function deleteAccount(ctx: Context, sessionId: string, password: string) {
  const { account, session } = await signedInAccount(ctx, sessionId)
  const sellerId = session.partyId
  await requirePassword(ctx, account, password)
  await ctx.transaction(async (tx) => {
    await tellContacts(tx, sellerId)
    await endSessionsOf(tx, account.id)
    await cancelSellerLinks(tx, account.email)
    await endSellerLinks(tx, sellerId)
    await tx.db.delete(accounts).where(eq(accounts.id, account.id))
    await tx.db
      .update(sellers)
      .set({
        displayName: 'Deleted seller',
        photoMediaId: null,
        bio: null,
        markets: [],
        pushToken: null,
        ...NO_REPUTATION,
        keptAnswers: null,
        lastActiveAt: null,
        reviewsSeenAt: null,
        followersSeenAt: null,
        mailUnreadMessages: false,
        deletedAt: tx.clock.now().toISOString(),
      })
      .where(eq(sellers.id, sellerId))
    await tx.jobs.enqueue(eraseSellerJob, { sellerId, email: account.email })
    const partners = await tx.db
      .selectDistinct({ id: conversations.investorId })
      .from(conversations)
      .where(eq(conversations.sellerId, sellerId))
    tx.events.changed(
      partners.map(({ id }) => id),
      ['conversations'],
    )
  })
}
