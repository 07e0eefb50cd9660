import { listListings } from '@offmarket/shared/api/listings'
import { useState } from 'react'
import {
  Badge,
  FilterPills,
  ListRow,
  PagedList,
  SearchField,
  Sheet,
  Text,
  useDebounced,
} from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { useUnreadCounts } from './unread'
import type { InboxNarrowing } from './useConversations'

interface ListingChoice {
  id: string
  title: string
}

interface Filter {
  search: string
  unread: boolean
  listing: ListingChoice | null
}

const EVERYTHING: Filter = { search: '', unread: false, listing: null }

export function useInboxFilter() {
  const [filter, setFilter] = useState(EVERYTHING)
  const search = useDebounced(filter.search.trim())
  const query: InboxNarrowing = {
    search: (filter.search && search) || undefined,
    unread: filter.unread || undefined,
    listingId: filter.listing?.id,
  }
  return {
    filter,
    query,
    change: (change: Partial<Filter>) => setFilter({ ...filter, ...change }),
    clear: () => setFilter(EVERYTHING),
  }
}

function ListingSheet({
  onChoose,
  onClose,
}: {
  onChoose(listing: ListingChoice | null): void
  onClose(): void
}) {
  const listings = useEndpointPages(listListings, { query: {} })
  const counts = useUnreadCounts()
  return (
    <Sheet title="Show conversations about" scroll={false} onClose={onClose}>
      <PagedList
        query={listings}
        separator="line"
        keyOf={({ id }) => id}
        header={<ListRow title="Any listing" icon="inbox" onPress={() => onChoose(null)} />}
        empty={<Text tone="muted">You have no listings yet.</Text>}
        renderItem={({ id, title, city }) => (
          <ListRow
            title={title || 'Untitled listing'}
            subtitle={city}
            icon="house"
            trailing={<Badge count={counts?.byListing[id] ?? 0} />}
            onPress={() => onChoose({ id, title: title || 'Untitled listing' })}
          />
        )}
      />
    </Sheet>
  )
}

export function InboxFilters({
  filter,
  change,
}: Pick<ReturnType<typeof useInboxFilter>, 'filter' | 'change'>) {
  const [choosing, setChoosing] = useState(false)
  const counts = useUnreadCounts()
  const { search, unread, listing } = filter
  const shown = listing ? 'listing' : unread ? 'unread' : 'all'

  function choose(chosen: ListingChoice | null) {
    setChoosing(false)
    change({ listing: chosen, unread: false })
  }

  return (
    <>
      <SearchField
        label="Search conversations"
        placeholder="Search names, listings, messages"
        value={search}
        onChangeText={(text) => change({ search: text })}
      />
      <FilterPills
        label="Show"
        value={shown}
        options={[
          { value: 'all', label: 'All' },
          { value: 'unread', label: 'Unread', count: counts?.total },
          { value: 'listing', label: listing?.title ?? 'By listing', icon: 'house' },
        ]}
        onChange={(value) =>
          value === 'listing'
            ? setChoosing(true)
            : change({ unread: value === 'unread', listing: null })
        }
      />
      {choosing && <ListingSheet onChoose={choose} onClose={() => setChoosing(false)} />}
    </>
  )
}
