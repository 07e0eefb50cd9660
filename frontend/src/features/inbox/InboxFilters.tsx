import { useState } from 'react'
import { ListingSheet, type ListingChoice } from '@/components/ListingSheet'
import { Badge, FilterPills, SearchField, useDebounced } from '@/components/ui'
import { useUnreadCounts } from './unread'
import type { InboxNarrowing } from './useConversations'

interface Filter {
  search: string
  show: 'all' | 'unread' | 'unanswered'
  listing: ListingChoice | null
}

const EVERYTHING: Filter = { search: '', show: 'all', listing: null }

export function useInboxFilter() {
  const [filter, setFilter] = useState(EVERYTHING)
  const search = useDebounced(filter.search.trim())
  const query: InboxNarrowing = {
    search: (filter.search && search) || undefined,
    unread: filter.show === 'unread' || undefined,
    unanswered: filter.show === 'unanswered' || undefined,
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
  const { search, show, listing } = filter

  function choose(chosen: ListingChoice | null) {
    setChoosing(false)
    change({ listing: chosen, show: 'all' })
  }

  return (
    <>
      <SearchField
        label="Search conversations"
        placeholder="Search names, listings, messages"
        value={search}
        onChangeText={(text) => change({ search: text })}
      />
      <FilterPills<Filter['show'] | 'listing'>
        label="Show"
        value={listing ? 'listing' : show}
        options={[
          { value: 'all', label: 'All' },
          { value: 'unread', label: 'Unread', count: counts?.total },
          { value: 'unanswered', label: 'Unanswered' },
          { value: 'listing', label: listing?.title ?? 'By listing' },
        ]}
        onChange={(value) =>
          value === 'listing' ? setChoosing(true) : change({ show: value, listing: null })
        }
      />
      {choosing && (
        <ListingSheet
          title="Which listing?"
          noneLabel="Any listing"
          trailing={(id) => <Badge count={counts?.byListing[id] ?? 0} />}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
