import {
  awaitsFirstAnswer,
  type Conversation,
  type InvestorConversation,
} from '../../api/conversations'
import { formatCount } from '../../money'
import { MAX_MESSAGE_LENGTH, messageLength } from '../message'
import type { TimelineMessage } from '../timeline'

export const STATE_WORDS: Record<TimelineMessage['state'], string> = {
  sending: 'Sending',
  sent: 'Sent',
  read: 'Read',
  failed: 'Not sent',
}

export const STORAGE_WARNING =
  'This device is out of room. Stay here until your messages show as sent.'

const COUNT_FROM = MAX_MESSAGE_LENGTH - 500

/** The composer's counter, which shows only near the limit. */
export function counterOf(draft: string): { text: string; over: boolean } | null {
  const length = draft.length < COUNT_FROM ? 0 : messageLength(draft)
  if (length < COUNT_FROM) return null
  const left = MAX_MESSAGE_LENGTH - length
  return {
    text: `${formatCount(Math.abs(left))} ${left < 0 ? 'too many' : 'left'}`,
    over: left < 0,
  }
}

/** What a conversation is about. An investor gets no title for a listing that they cannot see. */
export function subjectOf(conversation: Conversation | InvestorConversation): string {
  const { listingId, listingTitle, listingRemoved, lastSeq } = conversation
  if (listingRemoved) return 'Listing removed'
  if (!listingId) return 'General conversation'
  if (listingTitle !== null) return listingTitle || 'Untitled listing'
  if (!awaitsFirstAnswer(conversation)) return 'A listing not shared with you'
  return lastSeq > 0 ? 'Waiting for the seller’s answer' : 'Write to ask about this listing'
}

/** One line for an inbox row. */
export function previewOf(
  { lastMessage }: Pick<Conversation, 'lastMessage'>,
  selfId: string,
): string {
  if (!lastMessage) return 'No messages yet'
  return (
    (lastMessage.senderId === selfId ? 'You: ' : '') + lastMessage.body.replace(/\s+/g, ' ').trim()
  )
}
