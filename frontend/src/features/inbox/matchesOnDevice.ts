import { awaitsFirstAnswer, type Conversation } from '@offmarket/shared/api/conversations'
import { matchesName } from '@offmarket/shared/names'
import type { InboxNarrowing } from './useConversations'

/** Narrows the saved inbox while offline, where only each conversation's last message is known. */
export const matchesOnDevice =
  ({ search = '', unread, unanswered, listingId }: InboxNarrowing) =>
  (conversation: Conversation) =>
    (!unread || conversation.unread > 0) &&
    (!unanswered || awaitsFirstAnswer(conversation)) &&
    (!listingId || conversation.listingId === listingId) &&
    (matchesName(`${conversation.investorName} ${conversation.listingTitle ?? ''}`, search) ||
      (conversation.lastMessage?.body ?? '').toLowerCase().includes(search.toLowerCase()))
