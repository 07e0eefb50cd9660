import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, PagedList } from '@/components/ui'
import { useOnline } from '@/services/network'
import { ConversationRow, type Unsent } from './ConversationRow'
import { matchesOnDevice } from './matchesOnDevice'
import { isNarrowed, useConversations, type InboxNarrowing } from './useConversations'

interface InboxListProps {
  query: InboxNarrowing
  /** By conversation id. */
  unsent: Record<string, Unsent>
  header?: ReactNode
  onClearFilters(): void
}

function Empty({ query, onClearFilters }: Pick<InboxListProps, 'query' | 'onClearFilters'>) {
  if (!isNarrowed(query)) {
    const action = {
      label: 'Invite buyers',
      icon: 'share2',
      onPress: () => router.push('/share'),
    } as const
    return (
      <EmptyState
        icon="messageCircle"
        title="No conversations yet"
        message="Share a listing to invite buyers."
        action={action}
      />
    )
  }
  const action = {
    label: 'Show all conversations',
    kind: 'outline',
    onPress: onClearFilters,
  } as const
  if ((query.unread || query.unanswered) && !query.search) {
    const title = query.unread ? 'You have read everything' : 'You have answered everyone'
    return <EmptyState icon="checkCheck" tone="good" title={title} action={action} />
  }
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title="No conversations match"
      message="Try a name, a listing or a word from a message."
      action={action}
    />
  )
}

export function InboxList({ query, unsent, header, onClearFilters }: InboxListProps) {
  const online = useOnline()
  const conversations = useConversations(online ? query : {})
  return (
    <PagedList
      query={conversations}
      items={online ? conversations.items : conversations.items.filter(matchesOnDevice(query))}
      separator="line"
      header={isNarrowed(query) ? undefined : header}
      keyOf={({ id }) => id}
      renderItem={(conversation) => (
        <ConversationRow conversation={conversation} unsent={unsent[conversation.id]} />
      )}
      empty={<Empty query={query} onClearFilters={onClearFilters} />}
    />
  )
}
