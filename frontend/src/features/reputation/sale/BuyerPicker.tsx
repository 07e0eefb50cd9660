import { listConversations, type Conversation } from '@offmarket/shared/api/conversations'
import { useState } from 'react'
import { View } from 'react-native'
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  SearchField,
  useDebounced,
  VerifiedBadge,
} from '@/components/ui'
import { useEndpointPages } from '@/services/api'

export interface Buyer {
  id: string
  name: string
}

export const buyerOf = ({ investorId, investorName }: Conversation): Buyer => ({
  id: investorId,
  name: investorName,
})

/** Everyone with whom the seller has a conversation, each once. */
export function BuyerPicker({ onChoose }: { onChoose(buyer: Buyer): void }) {
  const [typed, setTyped] = useState('')
  const search = useDebounced(typed.trim()) || undefined
  const conversations = useEndpointPages(
    listConversations,
    { query: { search } },
    { keepPrevious: true, persist: !search },
  )
  const newestByPerson = new Map<string, Conversation>()
  for (const item of conversations.items) {
    if (!newestByPerson.has(item.investorId)) newestByPerson.set(item.investorId, item)
  }
  return (
    <>
      <View className="px-4">
        <SearchField label="Search conversations" value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={conversations}
        items={[...newestByPerson.values()]}
        separator="line"
        keyOf={({ investorId }) => investorId}
        renderItem={(conversation) => (
          <ListRow
            leading={<Avatar name={conversation.investorName} size={40} />}
            title={conversation.investorName}
            badge={<VerifiedBadge verifiedAt={conversation.investorVerifiedAt} />}
            subtitle={conversation.listingTitle ?? undefined}
            onPress={() => onChoose(buyerOf(conversation))}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            tone="muted"
            title="Nobody found"
            message="You can name only an investor who has written to you here."
          />
        }
      />
    </>
  )
}
