import { getListing, listListings, type Listing } from '@offmarket/shared/api/listings'
import type { Page } from '@offmarket/shared/api/page'
import { itemsOf, pagesKeyOf, queryKeyOf } from '@offmarket/shared/api/queries'
import { queryClient, setEndpointData } from './api'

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
  if (isNew && !findListed(listing.id)) {
    const whole = { queryKey: pagesKeyOf(listListings, WHOLE_LIST), exact: true }
    changeRows(whole, (rows, page) => (page === 0 ? [listing, ...rows] : rows))
  }
  changeRows(EVERY_LIST, (rows) => rows.map((row) => (row.id === listing.id ? listing : row)))
}

export function forgetListing(id: string) {
  changeRows(EVERY_LIST, (rows) => rows.filter((row) => row.id !== id))
}
