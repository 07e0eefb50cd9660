import { listPurchases, type Purchase } from '@offmarket/shared/api/sales'
import { useState } from 'react'
import { useEndpoint } from '@/services/api'

export interface PurchaseFilter {
  sellerId?: string
  listingId?: string
}

/** Those that wait for the investor. One stays for the rest of the visit, to show how it ended. */
export function usePurchasesToShow(filter: PurchaseFilter, waits: (purchase: Purchase) => boolean) {
  const purchases =
    useEndpoint(listPurchases, { query: filter }, { staleTime: 0 }).data?.items ?? []
  const [shownIds, setShownIds] = useState<string[]>([])
  const toShow = purchases.filter((one) => waits(one) || shownIds.includes(one.listingId))
  if (toShow.some(({ listingId }) => !shownIds.includes(listingId))) {
    setShownIds(toShow.map(({ listingId }) => listingId))
  }
  return toShow
}
