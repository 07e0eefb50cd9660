import { askToFollow, getFollow, unfollow } from '@offmarket/shared/api/landing'
import { Check, Hourglass, UserPlus } from 'lucide-react'
import { useState } from 'react'
import { Button, Dialog, Notice } from '@/components'
import { useEndpoint, useEndpointMutation } from '@/services/api'

export function FollowButton({ sellerId }: { sellerId: string }) {
  const request = { params: { id: sellerId } }
  const state = useEndpoint(getFollow, request).data?.state
  const [leaving, setLeaving] = useState(false)
  const ask = useEndpointMutation(askToFollow)
  const leave = useEndpointMutation(unfollow, {
    invalidates: ['listings', 'reputation', 'invites'],
    onSuccess: () => setLeaving(false),
  })

  if (!state) return null
  if (state === 'declined')
    return <Notice tone="muted">Your request to follow was not accepted.</Notice>
  if (state === 'none') {
    return (
      <>
        <Button
          kind="outline"
          small
          icon={UserPlus}
          busy={ask.isPending}
          onClick={() => ask.mutate(request)}
        >
          Ask to follow
        </Button>
        <Notice tone="bad">{ask.error?.message}</Notice>
      </>
    )
  }
  const following = state === 'following'
  return (
    <>
      <Button
        kind="outline"
        small
        icon={following ? Check : Hourglass}
        onClick={() => setLeaving(true)}
      >
        {following ? 'Following' : 'Asked to follow'}
      </Button>
      {leaving && (
        <Dialog
          title={following ? 'Stop following?' : 'Take back your request?'}
          onClose={() => setLeaving(false)}
        >
          <p>
            {following
              ? 'You will no longer see the listings that they share with followers, or be told of new ones.'
              : 'You can ask again later.'}
          </p>
          <Notice tone="bad">{leave.error?.message}</Notice>
          <Button kind="danger" busy={leave.isPending} onClick={() => leave.mutate(request)}>
            {following ? 'Stop following' : 'Take it back'}
          </Button>
        </Dialog>
      )}
    </>
  )
}
