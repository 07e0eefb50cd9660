import { listConversations, type InboxQuery } from '@offmarket/shared/api/conversations'
import { useEndpointPages } from '@/services/api'

export type InboxNarrowing = Pick<InboxQuery, 'search' | 'unread' | 'unanswered' | 'listingId'>

export const isNarrowed = (query: InboxNarrowing) => Object.values(query).some(Boolean)

/** Only the whole inbox is kept for offline use, so that searches never crowd it out. */
export const useConversations = (query: InboxNarrowing) =>
  useEndpointPages(
    listConversations,
    { query },
    { keepPrevious: true, persist: !isNarrowed(query) },
  )

export const useRecentConversations = () => useConversations({}).items
