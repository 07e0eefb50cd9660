import { useState } from 'react'
import { ListingSheet, type ListingChoice } from '@/components/ListingSheet'
import { Badge, FilterPills, SearchField, useDebounced } from '@/components/ui'
import { useUnreadCounts } from './unread'
import type { InboxNarrowing } from './useConversations'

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
      {choosing && (
        <ListingSheet
          title="Show conversations about"
          noneLabel="Any listing"
          trailing={(id) => <Badge count={counts?.byListing[id] ?? 0} />}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
