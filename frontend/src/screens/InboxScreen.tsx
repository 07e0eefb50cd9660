import { memo, useDeferredValue, type ComponentProps } from 'react'
import { Screen } from '@/components/ui'
import { useUnsentByConversation } from '@/features/chat'
import { InboxFilters, InboxList, useInboxFilter, useRecentConversations } from '@/features/inbox'
import { RequestsBanner } from '@/features/invites'
import { AddressRequestsBanner } from '@/features/visibility'

const REQUESTS = (
  <>
    <RequestsBanner />
    <AddressRequestsBanner />
  </>
)

const HeldInboxList = memo(InboxList)

/** Typing and sending in a conversation redraw only this list under it, and after the bubble. */
function Conversations(props: Pick<ComponentProps<typeof InboxList>, 'query' | 'onClearFilters'>) {
  const unsent = useDeferredValue(useUnsentByConversation())
  return <HeldInboxList {...props} unsent={unsent} header={REQUESTS} />
}

export function InboxScreen() {
  const { filter, query, change, clear } = useInboxFilter()
  const hasConversations = useRecentConversations().length > 0
  return (
    <Screen
      tab
      title="Inbox"
      scroll={false}
      toolbar={hasConversations && <InboxFilters filter={filter} change={change} />}
    >
      <Conversations query={query} onClearFilters={clear} />
    </Screen>
  )
}
