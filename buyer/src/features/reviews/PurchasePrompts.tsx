import { PurchasePrompt } from './PurchasePrompt'
import { usePurchasesToShow, type PurchaseFilter } from './usePurchasesToShow'

/** The sales that this investor has yet to confirm or to review. */
export function PurchasePrompts(filter: PurchaseFilter) {
  const purchases = usePurchasesToShow(
    filter,
    ({ confirmedAt, review }) => !confirmedAt || review.state === 'open',
  )
  return purchases.map((purchase) => (
    <PurchasePrompt key={purchase.listingId} purchase={purchase} />
  ))
}
