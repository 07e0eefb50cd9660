import type { InvestorConversation } from '@offmarket/shared/api/conversations'
import { getReviewChance } from '@offmarket/shared/api/reviews'
import { listPurchases } from '@offmarket/shared/api/sales'
import { BadgeCheck, Star } from 'lucide-react'
import { Button, ButtonLink, Notice } from '@/components'
import { useEndpoint } from '@/services/api'
import { REVIEW_POSTED, useReviewForm } from './useReviewForm'

/** One line above the composer: the way to a purchase that waits, or else to the review. */
export function ReviewPrompt({ conversation }: { conversation: InvestorConversation }) {
  const { id, sellerId, sellerName, sellerDeleted } = conversation
  const chance = useEndpoint(getReviewChance, { params: { id } }, { staleTime: 0 }).data
  const form = useReviewForm({ sellerId, sellerName, listingId: chance?.listingId })
  const purchases = useEndpoint(listPurchases, { query: { sellerId } }, { staleTime: 0 }).data

  if (purchases?.items.some(({ confirmedAt }) => !confirmedAt)) {
    return (
      <ButtonLink kind="outline" small icon={BadgeCheck} href="/buyer">
        You are named as a buyer
      </ButtonLink>
    )
  }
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
