import { and, eq } from 'drizzle-orm'
import { blocks, conversations } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { isVerified } from '../access/policy'
import type { Context } from '../context'
import { followingChanged } from '../invites/changes'
import { asSeller, requireConversation } from './parties'
import { conversationForSeller } from './records'

/** Blocks or unblocks the person. The policy reads the row, so it closes everything else too. */
export function setBlocked(ctx: Context, sellerId: string, investorId: string, blocked: boolean) {
  return changingAudience(ctx, { sellerId, investorId }, async (tx) => {
    const createdAt = tx.clock.now().toISOString()
    const change = blocked
      ? tx.db.insert(blocks).values({ sellerId, investorId, createdAt }).onConflictDoNothing()
      : tx.db
          .delete(blocks)
          .where(and(eq(blocks.sellerId, sellerId), eq(blocks.investorId, investorId)))
    if ((await change.returning()).length === 0) return

    const threads = await tx.db
      .select({ conversationId: conversations.id })
      .from(conversations)
      .where(
        and(
          eq(conversations.sellerId, sellerId),
          eq(conversations.investorId, investorId),
          isVerified(investorId),
        ),
      )
    const parties = [sellerId, investorId]
    for (const thread of threads) {
      tx.events.emit(parties, 'conversation:blocked', { ...thread, blocked })
    }
    tx.events.changed(parties, ['conversations'])
    followingChanged(tx, parties)
  })
}

export async function setConversationBlocked(
  ctx: Context,
  sellerId: string,
  conversationId: string,
  blocked: boolean,
) {
  const { investorId } = await requireConversation(ctx, asSeller(sellerId), conversationId)
  await setBlocked(ctx, sellerId, investorId, blocked)
  return conversationForSeller(ctx, sellerId, conversationId)
}
