import type { History, HistoryQuery } from '@offmarket/shared/api/conversations'
import type { ReadEvent } from '@offmarket/shared/chat/events'
import type { Attachment, Message } from '@offmarket/shared/chat/message'
import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm'
import { invalidField } from '../../core/errors'
import { conversations, media, messages } from '../../db/schema'
import type { Context } from '../context'
import { isShownTo, requireConversation, SIDES, type Participant } from './parties'

export function selectMessages(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({
      id: messages.id,
      conversationId: messages.conversationId,
      seq: messages.seq,
      senderId: messages.senderId,
      body: messages.body,
      mediaId: messages.mediaId,
      attachment: sql<Attachment | null>`case when ${messages.mediaId} is not null then
        json_build_object('kind', coalesce(${media.kind}, 'removed'), 'docType', ${media.docType}) end`,
      state: sql<Message['state']>`case when ${messages.seq} <= case ${messages.senderId}
        when ${conversations.sellerId} then ${conversations.investorReadSeq}
        else ${conversations.sellerReadSeq} end then 'read' else 'sent' end`,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(where)
}

function boundsOf({ cursor, afterSeq, beforeSeq }: HistoryQuery) {
  if (!cursor) return { afterSeq, beforeSeq }
  const [, direction, seq] = /^(after|before)-(\d{1,9})$/.exec(cursor) ?? []
  if (!seq) throw invalidField('cursor', 'Use a cursor that this list returned.')
  return direction === 'after' ? { afterSeq: Number(seq), beforeSeq } : { beforeSeq: Number(seq) }
}

export async function readHistory(
  ctx: Context,
  participant: Participant,
  conversationId: string,
  query: HistoryQuery,
): Promise<History> {
  const { afterSeq, beforeSeq } = boundsOf(query)
  const conversation = await requireConversation(ctx, participant, conversationId)
  const forward = afterSeq !== undefined
  const rows = await selectMessages(
    ctx,
    and(
      eq(messages.conversationId, conversationId),
      forward ? gt(messages.seq, afterSeq) : undefined,
      beforeSeq === undefined ? undefined : lt(messages.seq, beforeSeq),
    ),
  )
    .orderBy(forward ? asc(messages.seq) : desc(messages.seq))
    .limit(query.limit + 1)

  const items = rows.slice(0, query.limit)
  const more = rows.length > query.limit
  const peer = participant.role === 'seller' ? 'investor' : 'seller'
  return {
    nextCursor: more ? `${forward ? 'after' : 'before'}-${items.at(-1)?.seq}` : null,
    items: forward ? items : items.reverse(),
    readSeq: conversation[SIDES[participant.role].readSeq],
    peerReadSeq: conversation[SIDES[peer].readSeq],
  }
}

/** Moves the reader's mark forward, never back and never past the last message. */
export async function markRead(ctx: Context, reader: Participant, read: ReadEvent) {
  const { conversationId } = read
  const side = SIDES[reader.role]
  const [readSeq, unread] = [conversations[side.readSeq], conversations[side.unread]]
  // Subtracting what is newly read, up to a message that this statement can see, stays right
  // when a send commits while it waits for the row. Counting what is left would not.
  const upTo = sql`(select max(m.seq) from messages m
    where m.conversation_id = ${conversationId} and m.seq <= ${read.seq})`
  const newlyRead = sql`(select count(*) from messages m where m.conversation_id = ${conversationId}
    and m.seq > ${readSeq} and m.seq <= ${upTo} and m.sender_id <> ${reader.id})`
  const [moved] = await ctx.db
    .update(conversations)
    .set({ [side.readSeq]: upTo, [side.unread]: sql`${unread} - ${newlyRead}` })
    .where(and(eq(conversations.id, conversationId), isShownTo(reader), lt(readSeq, upTo)))
    .returning({
      seq: readSeq,
      sellerId: conversations.sellerId,
      investorId: conversations.investorId,
    })
  if (!moved) return void (await requireConversation(ctx, reader, conversationId))
  const receipt = { conversationId, seq: moved.seq, readerId: reader.id }
  ctx.events.emit([moved.sellerId, moved.investorId], 'message:read', receipt)
}
