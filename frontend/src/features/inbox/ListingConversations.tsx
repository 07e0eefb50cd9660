import { listConversations } from '@offmarket/shared/api/conversations'
import { Button, Card, QueryView, RowGroup, Section, Skeleton, Text } from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { ConversationRow } from './ConversationRow'

/** A titled section for a listing's own screen. */
export function ListingConversations({ listingId }: { listingId: string }) {
  const query = useEndpointPages(listConversations, { query: { listingId, limit: 10 } })
  return (
    <Section title="Conversations">
      <QueryView query={query} skeleton={<Skeleton className="h-16" />}>
        {() =>
          query.items.length === 0 ? (
            <Card>
              <Text variant="small" tone="muted">
                Nobody has written about this listing yet.
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {query.items.map((conversation) => (
                <ConversationRow key={conversation.id} conversation={conversation} withinListing />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          kind="ghost"
          size="small"
          label="Show more conversations"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  )
}
