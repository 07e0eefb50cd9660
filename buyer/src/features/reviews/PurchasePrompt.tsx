import { confirmPurchase, denyPurchase, type Purchase } from '@offmarket/shared/api/sales'
import { BadgeCheck, Star } from 'lucide-react'
import { useState } from 'react'
import { Button, Card, Dialog, Notice } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { formatDate } from '@/services/dates'
import { REVIEW_POSTED, useReviewForm } from './useReviewForm'

function DenyDialog({ purchase, onClose }: { purchase: Purchase; onClose(): void }) {
  const deny = useEndpointMutation(denyPurchase, { invalidates: ['listings'] })
  return (
    <Dialog title="Take your name off this sale?" onClose={onClose}>
      <p>
        {purchase.sellerName} will see that the sale has no named buyer. If the listing was kept for
        its buyer only, you will no longer see it.
      </p>
      <Notice tone="bad">{deny.error?.message}</Notice>
      <Button
        kind="danger"
        busy={deny.isPending}
        onClick={() => deny.mutate({ params: { id: purchase.listingId } })}
      >
        Take my name off
      </Button>
    </Dialog>
  )
}

export function PurchasePrompt({ purchase }: { purchase: Purchase }) {
  const { listingId, listingTitle, sellerId, sellerName, soldAt, confirmedAt, review } = purchase
  const confirm = useEndpointMutation(confirmPurchase, { invalidates: ['listings'] })
  const form = useReviewForm({ sellerId, sellerName, listingId: review.listingId })
  const [denying, setDenying] = useState(false)

  if (confirmedAt && review.state !== 'open') {
    return (
      <Notice tone="good">{form.posted ? REVIEW_POSTED : 'Your purchase is confirmed.'}</Notice>
    )
  }
  if (confirmedAt) {
    return (
      <Card>
        <div>
          <h2 className="text-subtitle">Purchase confirmed</h2>
          <p className="text-small text-muted">
            How did it go with {sellerName}? Your review will be marked as a confirmed buyer’s.
          </p>
        </div>
        <Button small icon={Star} onClick={form.open}>
          Write a review
        </Button>
        {form.dialog}
      </Card>
    )
  }
  return (
    <Card>
      <div>
        <h2 className="text-subtitle">
          Did you buy {listingTitle ? `“${listingTitle}”` : 'from this seller'}?
        </h2>
        <p className="text-small text-muted">
          {sellerName} named you as the buyer of a property marked sold on {formatDate(soldAt)}.
          Confirming is final, and counts the deal as buyer-confirmed on their profile.
        </p>
      </div>
      <Notice tone="bad">{confirm.error?.message}</Notice>
      <div className="flex flex-wrap gap-2">
        <Button
          small
          icon={BadgeCheck}
          className="grow"
          busy={confirm.isPending}
          onClick={() => confirm.mutate({ params: { id: listingId } })}
        >
          Confirm purchase
        </Button>
        <Button small kind="outline" className="grow" onClick={() => setDenying(true)}>
          Not me
        </Button>
      </div>
      {denying && <DenyDialog purchase={purchase} onClose={() => setDenying(false)} />}
    </Card>
  )
}
