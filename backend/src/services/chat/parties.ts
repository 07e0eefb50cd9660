import { and, eq } from 'drizzle-orm'
import { found } from '../../core/errors'
import { conversations } from '../../db/schema'
import { refersToVerified } from '../access/policy'
import type { Context } from '../context'

export interface Participant {
  role: 'seller' | 'investor'
  id: string
}

export const asSeller = (id: string): Participant => ({ role: 'seller', id })
export const asInvestor = (id: string): Participant => ({ role: 'investor', id })

/** Each side's own columns of a conversation, by their keys. */
export const SIDES = {
  seller: {
    party: 'sellerId',
    readSeq: 'sellerReadSeq',
    unread: 'sellerUnread',
    mailedSeq: 'sellerMailedSeq',
  },
  investor: {
    party: 'investorId',
    readSeq: 'investorReadSeq',
    unread: 'investorUnread',
    mailedSeq: 'investorMailedSeq',
  },
} as const

/** The one condition behind lists, counts and history: theirs, with an investor who is verified. */
export const isShownTo = ({ role, id }: Participant) =>
  and(eq(conversations[SIDES[role].party], id), refersToVerified(conversations.investorId))

export async function requireConversation(
  ctx: Context,
  participant: Participant,
  conversationId: string,
  { lock = false } = {},
) {
  const query = ctx.db
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), isShownTo(participant)))
  const [row] = await (lock ? query.for('no key update') : query)
  return found(row, 'conversation')
}
