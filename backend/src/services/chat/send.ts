import { randomUUID } from 'node:crypto'
import { ApiError } from '@offmarket/shared/api/errors'
import type { SendAck } from '@offmarket/shared/chat/events'
import type { Message } from '@offmarket/shared/chat/message'
import { and, eq, sql } from 'drizzle-orm'
import { JsonText } from '../../adapters/events'
import { conversations, messages } from '../../db/schema'
import { changingAudience } from '../access/changes'
import type { Context } from '../context'
import { selectMessages } from './history'
import { asSeller, requireConversation } from './parties'
import { conversationForSeller } from './records'
import { REFUSALS } from './refusals'
import { encodeSends, sendStatement, type Outcome, type Send, type Stored } from './statement'

type Settled = Exclude<Outcome, 'needs_lock'>

/**
 * Tells the recipient, the sender's other devices and the push channel of a stored message, and
 * returns its acknowledgement. The message is encoded once; around it go only ids, times and counts.
 */
export function announce(ctx: Context, send: Send, stored: Stored, createdAt: string) {
  const [seq, recipientId, recipientUnread, senderUnread, attachment] = stored
  const { id, conversationId, senderId, body, mediaId = null } = send
  const message: Message = {
    id,
    conversationId,
    seq,
    senderId,
    body,
    mediaId,
    attachment,
    state: 'sent',
    createdAt,
  }
  const json = JSON.stringify(message)
  const about = `"conversationId":"${conversationId}","lastMessageAt":"${createdAt}"`
  const update = (unread: number) =>
    new JsonText(`{${about},"unread":${unread},"messages":[${json}]}`)
  ctx.events.emit([recipientId], 'conversation:update', update(recipientUnread))
  ctx.events.emit([senderId], 'conversation:update', update(senderUnread), send.socketId)
  ctx.events.push({ recipientId, conversationId, messageId: id, unread: recipientUnread })
  // Sending a listing's document opens it to the investor.
  if (mediaId) ctx.events.changed([senderId, recipientId], ['listings', 'media'])
  return { ack: { id, message }, encoded: new JsonText(`{"id":"${id}","message":${json}}`) }
}

/** A repeated id gets the first answer, but only from the one who sent it. */
export async function answerRepeat(ctx: Context, { id, senderId }: Send): Promise<SendAck> {
  const [message] = await selectMessages(
    ctx,
    and(eq(messages.id, id), eq(messages.senderId, senderId)),
  )
  return message ? { id, message } : { id, error: REFUSALS.id_taken }
}

async function store(tx: Context, send: Send): Promise<SendAck> {
  const now = tx.clock.now().toISOString()
  const statement = sendStatement(sql`${encodeSends([send])}::text`, sql`${now}`, true)
  const { rows } = await tx.db.execute<{ outcomes: Settled[] }>(statement)
  const outcome = rows[0]?.outcomes[0] ?? 'not_found'
  if (outcome === 'repeat') return answerRepeat(tx, send)
  if (typeof outcome === 'string') return { id: send.id, error: REFUSALS[outcome] }
  return announce(tx, send, outcome, now).ack
}

/** One send in a transaction of its own, or the one under way, that waits for its conversation. */
export function sendUnderLock(ctx: Context, send: Send): Promise<SendAck> {
  return ctx.transaction(async (tx) => {
    const [conversation] = await tx.db
      .select()
      .from(conversations)
      .where(eq(conversations.id, send.conversationId))
      .for('no key update')
    if (!conversation) return { id: send.id, error: REFUSALS.not_found }

    const { sellerId, investorId, answeredAt } = conversation
    if (answeredAt || !send.answers || send.senderId !== sellerId) return store(tx, send)
    const ack = await changingAudience(tx, { sellerId, investorId }, (inner) => store(inner, send))
    if ('message' in ack) {
      tx.events.changed([sellerId, investorId], ['conversations', 'listings', 'reputation'])
    }
    return ack
  })
}

interface SellerMessage {
  sellerId: string
  conversationId: string
  body: string
  /** Give one to make a repeat harmless. */
  id?: string
  /** Whether it counts as the seller's answer, which opens private listings. */
  answers?: boolean
}

/** A message that another feature sends in the seller's name. A refusal is thrown. */
export async function sendAsSeller(ctx: Context, message: SellerMessage): Promise<Message> {
  const { sellerId, id = randomUUID(), answers = false, ...content } = message
  const ack = await sendUnderLock(ctx, { ...content, id, senderId: sellerId, answers })
  if ('message' in ack) return ack.message
  const { code, message: reason } = ack.error
  throw new ApiError(code === 'not_found' ? 404 : 409, code, reason)
}

export function decline(ctx: Context, sellerId: string, conversationId: string, body: string) {
  return ctx.transaction(async (tx) => {
    const conversation = await requireConversation(tx, asSeller(sellerId), conversationId, {
      lock: true,
    })
    if (conversation.answeredAt) {
      throw new ApiError(409, 'answered', 'You have already answered in this conversation.')
    }
    if (!conversation.declinedAt) {
      const { createdAt } = await sendAsSeller(tx, { sellerId, conversationId, body })
      await tx.db
        .update(conversations)
        .set({ declinedAt: createdAt })
        .where(eq(conversations.id, conversationId))
      tx.events.changed([sellerId, conversation.investorId], ['conversations', 'reputation'])
    }
    return conversationForSeller(tx, sellerId, conversationId)
  })
}
