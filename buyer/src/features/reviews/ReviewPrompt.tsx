import type { InvestorConversation } from '@offmarket/shared/api/conversations'
import { getReviewChance } from '@offmarket/shared/api/reviews'
import { Star } from 'lucide-react'
import { Button, Notice } from '@/components'
import { useEndpoint } from '@/services/api'
import { PurchasePrompt } from './PurchasePrompt'
import { usePurchasesToShow } from './usePurchasesToShow'
import { REVIEW_POSTED, useReviewForm } from './useReviewForm'

/** In a conversation: a purchase from this seller that waits for the investor, or else the review. */
export function ReviewPrompt({ conversation }: { conversation: InvestorConversation }) {
  const { id, sellerId, sellerName, sellerDeleted } = conversation
  const chance = useEndpoint(getReviewChance, { params: { id } }, { staleTime: 0 }).data
  const form = useReviewForm({ sellerId, sellerName, listingId: chance?.listingId })
  const [purchase] = usePurchasesToShow({ sellerId }, ({ confirmedAt }) => !confirmedAt)

  if (purchase) return <PurchasePrompt key={purchase.listingId} purchase={purchase} />
  if (form.posted) return <Notice tone="good">{REVIEW_POSTED}</Notice>
  if (sellerDeleted || chance?.state !== 'open') return null
  return (
    <>
      <Button kind="ghost" small icon={Star} onClick={form.open}>
        Write a review
      </Button>
      {form.dialog}
    </>
  )
}
