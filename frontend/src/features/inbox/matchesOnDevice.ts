import type { Conversation } from '@offmarket/shared/api/conversations'
import type { InboxNarrowing } from './useConversations'

/** Narrows the saved inbox while offline, where only each conversation's last message is known. */
export const matchesOnDevice =
  ({ search = '', unread, listingId }: InboxNarrowing) =>
  (conversation: Conversation) =>
    (!unread || conversation.unread > 0) &&
    (!listingId || conversation.listingId === listingId) &&
    [conversation.investorName, conversation.listingTitle, conversation.lastMessage?.body].some(
      (text) => text?.toLowerCase().includes(search.toLowerCase()),
    )
