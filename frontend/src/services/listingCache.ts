import { getListing, listListings, type Listing } from '@offmarket/shared/api/listings'
import type { Page } from '@offmarket/shared/api/page'
import { itemsOf, pagesKeyOf, queryKeyOf } from '@offmarket/shared/api/queries'
import { create } from 'zustand'
import { queryClient, setEndpointData, useEndpoint } from './api'
import { newId } from './ids'

type Lists = { pages?: Page<Listing>[] } | undefined

const EVERY_LIST = { queryKey: queryKeyOf(listListings) }

export const WHOLE_LIST = { query: { limit: 20 } }

/** A listing's row in a list that has been loaded, which lets its screens open with no request. */
export function findListed(id: string): Listing | undefined {
  return queryClient
    .getQueriesData<Lists>(EVERY_LIST)
    .flatMap(([, list]) => itemsOf({ pages: list?.pages ?? [] }))
    .find((listing) => listing.id === id)
}

const useUnsavedIds = create<Record<string, boolean>>(() => ({}))

/** The id is made here, so that a listing and its photos can begin with no network. */
export function newListingId() {
  const id = newId()
  useUnsavedIds.setState({ [id]: true })
  return id
}

/** Begun here and not yet saved, so the server need not be asked about it. */
export const isUnsaved = (id: string) => Boolean(useUnsavedIds.getState()[id]) && !findListed(id)

export const useIsUnsaved = (id: string) => useUnsavedIds(() => isUnsaved(id))

export const useListingQuery = (id: string) =>
  useEndpoint(getListing, { params: { id } }, { enabled: !useIsUnsaved(id) })

function changeRows(
  filter: { queryKey: readonly unknown[]; exact?: boolean },
  change: (rows: Listing[], page: number) => Listing[],
) {
  queryClient.setQueriesData<Lists>(
    filter,
    (list) =>
      list?.pages && {
        ...list,
        pages: list.pages.map((page, at) => ({ ...page, items: change(page.items, at) })),
      },
  )
}

/** Shows what the server just answered on every screen, ahead of their refetch. */
export function rememberListing(listing: Listing, { isNew = false } = {}) {
  const request = { params: { id: listing.id } }
  // A read that began earlier would put the older copy back.
  void queryClient.cancelQueries({ queryKey: queryKeyOf(getListing, request) })
  setEndpointData(getListing, request, listing)
  useUnsavedIds.setState({ [listing.id]: false })
  if (isNew && !findListed(listing.id)) {
    const whole = { queryKey: pagesKeyOf(listListings, WHOLE_LIST), exact: true }
    changeRows(whole, (rows, page) => (page === 0 ? [listing, ...rows] : rows))
  }
  changeRows(EVERY_LIST, (rows) => rows.map((row) => (row.id === listing.id ? listing : row)))
}

export function forgetListing(id: string) {
  changeRows(EVERY_LIST, (rows) => rows.filter((row) => row.id !== id))
}
