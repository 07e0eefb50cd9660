import { startConversation } from '@offmarket/shared/api/conversations'
import type { Arrival } from '@offmarket/shared/api/landing'
import { CircleCheck, EyeOff, Lock } from 'lucide-react'
import { Redirect, useLocation } from 'wouter'
import { Button, ButtonLink, Card, EmptyState, Notice } from '@/components'
import { useEndpointMutation } from '@/services/api'

function AskToSee({
  arrival: { sellerName, listingId, conversationId },
  sellerId,
}: {
  arrival: Arrival
  sellerId: string
}) {
  const [, navigate] = useLocation()
  const start = useEndpointMutation(startConversation, {
    invalidates: ['invites'],
    onSuccess: ({ id }) => navigate(`/buyer/conversations/${id}`),
  })
  const action = conversationId ? (
    <ButtonLink href={`/buyer/conversations/${conversationId}`}>Open your conversation</ButtonLink>
  ) : (
    <Button busy={start.isPending} onClick={() => start.mutate({ body: { sellerId, listingId } })}>
      Ask to see it
    </Button>
  )
  return (
    <Card>
      <EmptyState icon={Lock} title="This listing is private" action={action}>
        Write to {sellerName}. The listing opens to you when they answer.
      </EmptyState>
      <Notice tone="bad">{start.error?.message}</Notice>
    </Card>
  )
}

export function Joined({ arrival }: { arrival: Arrival }) {
  const { listingAccess, listingId, sellerId, sellerName, following } = arrival
  if (listingAccess === 'open') return <Redirect replace to={`/buyer/listings/${listingId}`} />
  if (listingAccess === 'ask' && sellerId) return <AskToSee arrival={arrival} sellerId={sellerId} />

  const profile = sellerId && (
    <ButtonLink href={`/buyer/sellers/${sellerId}`}>See their profile</ButtonLink>
  )
  return (
    <Card>
      {following ? (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={`You follow ${sellerName}`}
          action={profile}
        >
          Their profile has the listings that are open to you.
        </EmptyState>
      ) : (
        <EmptyState
          icon={EyeOff}
          tone="muted"
          title="This listing is not open to you"
          action={profile}
        >
          You can still write to {sellerName} from their profile.
        </EmptyState>
      )}
    </Card>
  )
}
