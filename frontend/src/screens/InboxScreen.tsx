import { Screen } from '@/components/ui'
import { useUnsentByConversation } from '@/features/chat'
import { InboxFilters, InboxList, useInboxFilter, useRecentConversations } from '@/features/inbox'
import { RequestsBanner } from '@/features/invites'
import { AddressRequests } from '@/features/visibility'

const REQUESTS = (
  <>
    <RequestsBanner />
    <AddressRequests />
  </>
)

export function InboxScreen() {
  const { filter, query, change, clear } = useInboxFilter()
  const hasConversations = useRecentConversations().length > 0
  const unsent = useUnsentByConversation()
  return (
    <Screen
      tab
      title="Inbox"
      scroll={false}
      toolbar={hasConversations && <InboxFilters filter={filter} change={change} />}
    >
      <InboxList query={query} unsent={unsent} header={REQUESTS} onClearFilters={clear} />
    </Screen>
  )
}
