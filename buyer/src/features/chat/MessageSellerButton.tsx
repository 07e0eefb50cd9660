import { startConversation } from '@offmarket/shared/api/conversations'
import { MessageCircle } from 'lucide-react'
import { useLocation } from 'wouter'
import { Button, Notice } from '@/components'
import { useEndpointMutation } from '@/services/api'

export function MessageSellerButton({
  sellerId,
  listingId,
}: {
  sellerId: string
  listingId?: string
}) {
  const [, navigate] = useLocation()
  const { mutate, isPending, error } = useEndpointMutation(startConversation, {
    onSuccess: ({ id }) => navigate(`/buyer/conversations/${id}`),
  })
  return (
    <>
      <Notice tone="bad">{error?.message}</Notice>
      <Button
        icon={MessageCircle}
        busy={isPending}
        onClick={() => mutate({ body: { sellerId, listingId } })}
      >
        Message the seller
      </Button>
    </>
  )
}
