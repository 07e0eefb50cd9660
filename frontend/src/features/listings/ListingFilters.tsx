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
import { useOnline } from '@/services/network'

/** Fewer listings than this fit a scroll or two, and a search field would only be in the way. */
const SEARCH_FROM = 5

export function useListingFilter() {
  const [status, setStatus] = useState<ListingStatus>()
  const [search, setSearch] = useState('')
  const q = useDebounced(search).trim() || undefined
  // Offline the saved list is narrowed, since an earlier answer would hold only its own matches.
  const asked = useOnline() ? { status, q } : {}
  const options = { keepPrevious: true, persist: !asked.q }
  const query = useEndpointPages(
    listListings,
    { query: { ...WHOLE_LIST.query, ...asked } },
    options,
  )
  const counts = useEndpoint(countListings, { query: { q: asked.q } }, options).data
  // Until the new answer comes, and offline, the rows at hand are narrowed here.
  const items = query.items.filter(
    (listing) => (!status || listing.status === status) && (asked.q || matchesSearch(listing, q)),
  )

  function clear() {
    setStatus(undefined)
    setSearch('')
  }
  return {
    query,
    items,
    counts: q === asked.q ? counts : undefined,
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
