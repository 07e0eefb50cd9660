import { listPurchases } from '@offmarket/shared/api/sales'
import { useState } from 'react'
import { useEndpoint } from '@/services/api'
import { PurchasePrompt } from './PurchasePrompt'

/**
 * The sales that this investor has yet to confirm or to review. One stays for the rest of the
 * visit, to show how it ended.
 */
export function PurchasePrompts(filter: { sellerId?: string; listingId?: string }) {
  const purchases =
    useEndpoint(listPurchases, { query: filter }, { staleTime: 0 }).data?.items ?? []
  const [shownIds, setShownIds] = useState<string[]>([])
  const toShow = purchases.filter(
    ({ listingId, confirmedAt, review }) =>
      !confirmedAt || review.state === 'open' || shownIds.includes(listingId),
  )
  if (toShow.some(({ listingId }) => !shownIds.includes(listingId))) {
    setShownIds(toShow.map(({ listingId }) => listingId))
  }
  return toShow.map((purchase) => <PurchasePrompt key={purchase.listingId} purchase={purchase} />)
}
