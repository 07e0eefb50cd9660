import { countListings, listListings } from '@offmarket/shared/api/listings'
import { matchesSearch } from '@offmarket/shared/listings/search'
import {
  LISTING_STATUS_LABELS,
  LISTING_STATUSES,
  type ListingStatus,
} from '@offmarket/shared/vocabulary'
import { useState } from 'react'
import { FilterPills, SearchField, useDebounced } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { WHOLE_LIST } from '@/services/listingCache'

/** Fewer listings than this fit a scroll or two, and a search field would only be in the way. */
const SEARCH_FROM = 5

export function useListingFilter() {
  const [status, setStatus] = useState<ListingStatus>()
  const [search, setSearch] = useState('')
  const q = useDebounced(search).trim() || undefined
  const options = { keepPrevious: true, persist: !q }
  const asked = useEndpointPages(
    listListings,
    { query: { ...WHOLE_LIST.query, status, q } },
    options,
  )
  const counts = useEndpoint(countListings, { query: { q } }, options).data
  // When the server cannot be asked, the saved list is narrowed in its place.
  const saved = useEndpointPages(listListings, WHOLE_LIST, { enabled: false })
  const unanswered = asked.data === undefined || asked.isPlaceholderData
  const onDevice = unanswered && (asked.isPaused || asked.failureCount > 0) && saved.data
  const query = onDevice ? saved : asked
  const items = query.items.filter(
    (listing) => (!status || listing.status === status) && (!onDevice || matchesSearch(listing, q)),
  )

  function clear() {
    setStatus(undefined)
    setSearch('')
  }
  return {
    query,
    items,
    counts: onDevice && q ? undefined : counts,
    status,
    setStatus,
    search,
    setSearch,
    clear,
    isNarrowed: Boolean(status ?? q),
  }
}

interface ListingFiltersProps {
  filter: ReturnType<typeof useListingFilter>
  /** Drafts that the server's counts do not know of. */
  localDrafts: number
}

export function ListingFilters({ filter, localDrafts }: ListingFiltersProps) {
  const counts = filter.counts && { ...filter.counts, draft: filter.counts.draft + localDrafts }
  const total = counts && Object.values(counts).reduce((sum, count) => sum + count, 0)
  // Once there, it stays: a search lowers the counts.
  const [searchable, setSearchable] = useState(false)
  if (!searchable && (total ?? 0) >= SEARCH_FROM) setSearchable(true)
  const options = [
    { value: undefined, label: 'All', count: total },
    ...LISTING_STATUSES.map((value) => ({
      value,
      label: LISTING_STATUS_LABELS[value],
      count: counts?.[value],
    })),
  ]
  return (
    <>
      {searchable && (
        <SearchField
          label="Search listings"
          placeholder="Search title or address"
          value={filter.search}
          onChangeText={filter.setSearch}
        />
      )}
      <FilterPills
        label="Status"
        options={options}
        value={filter.status}
        onChange={filter.setStatus}
      />
    </>
  )
}
