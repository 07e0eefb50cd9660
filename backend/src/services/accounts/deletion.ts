import { eq } from 'drizzle-orm'
import { accounts, sellers } from '../../db/schema'
import { changingAudience } from '../access/changes'
import type { Context } from '../context'
import { signedInAccount } from './credentials'
import { cancelSellerLinks } from './mail-links'
import { requirePassword } from './passwords'
import { endSessionsOf } from './sessions'

/** The access policy closes everything of a seller who is marked deleted. */
export async function deleteAccount(ctx: Context, sessionId: string, password: string) {
  const { account, session } = await signedInAccount(ctx, sessionId)
  const sellerId = session.partyId
  await requirePassword(ctx, account, password)
  await changingAudience(ctx, { sellerId }, async (tx) => {
    await endSessionsOf(tx, account.id)
    await cancelSellerLinks(tx, account.email)
    await tx.db.delete(accounts).where(eq(accounts.id, account.id))
    await tx.db
      .update(sellers)
      .set({
        displayName: 'Deleted seller',
        photoMediaId: null,
        bio: null,
        markets: [],
        pushToken: null,
        mailUnreadMessages: false,
        deletedAt: tx.clock.now().toISOString(),
      })
      .where(eq(sellers.id, sellerId))
  })
}
