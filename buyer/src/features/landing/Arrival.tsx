import {
  joinInvite,
  openInvite,
  type Arrival as ArrivalRecord,
} from '@offmarket/shared/api/landing'
import { Hourglass, KeyRound, UserPlus, UserRoundCheck } from 'lucide-react'
import { useMemo } from 'react'
import { Button, Card, EmptyState, Loaded, Notice } from '@/components'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { DeadEnd } from './DeadEnd'
import { Joined } from './Joined'
import { visitorId } from './visitor'

const OFFERS = {
  may_follow: {
    icon: UserPlus,
    title: 'Follow to see their deals',
    words: (name: string) =>
      `You will see what ${name} shares with followers, and get one e-mail for each new listing. You can stop at any time.`,
    button: 'Follow',
  },
  may_ask: {
    icon: UserRoundCheck,
    title: 'Joining needs approval',
    words: (name: string) =>
      `${name} will see your name and decide. We will e-mail you once you are approved.`,
    button: 'Ask to join',
  },
  someone_elses: {
    icon: KeyRound,
    title: 'This link was meant for someone else',
    words: (name: string) =>
      `It belongs to another e-mail address. If that one is yours too, sign in with it. Or ask ${name} to let you in.`,
    button: 'Ask for approval',
  },
}

function Offer({
  slug,
  state,
  sellerName,
}: {
  slug: string
  state: keyof typeof OFFERS
  sellerName: string
}) {
  const join = useEndpointMutation(joinInvite, { invalidates: ['listings', 'followers'] })
  const { icon, title, words, button } = OFFERS[state]
  return (
    <Card>
      <EmptyState
        icon={icon}
        title={title}
        action={
          <Button busy={join.isPending} onClick={() => join.mutate({ params: { slug } })}>
            {button}
          </Button>
        }
      >
        {words(sellerName)}
      </EmptyState>
      <Notice tone="bad">{join.error?.message}</Notice>
    </Card>
  )
}

function Standing({ slug, arrival }: { slug: string; arrival: ArrivalRecord }) {
  const { state, sellerName } = arrival
  switch (state) {
    case 'waiting_verification':
      return null
    case 'joined':
      return <Joined arrival={arrival} />
    case 'may_follow':
    case 'may_ask':
    case 'someone_elses':
      return <Offer slug={slug} state={state} sellerName={sellerName} />
    case 'waiting_approval':
      return (
        <Card>
          <EmptyState icon={Hourglass} tone="caution" title="Waiting for approval">
            {sellerName} has your request. We will e-mail you once you are approved, so you can
            close this page.
          </EmptyState>
        </Card>
      )
    default:
      return <DeadEnd state={state} sellerName={sellerName} />
  }
}

/** Opens the link for a signed-in investor. Before verification it is only remembered. */
export function Arrival({ slug, verified }: { slug: string; verified: boolean }) {
  const body = useMemo(() => ({ visitorId: visitorId() }), [])
  const arrival = useEndpoint(openInvite, { params: { slug }, body }, { staleTime: 0 })
  if (!verified) return null
  return (
    <Loaded query={arrival} what="link" skeleton={[260]}>
      {(data) => <Standing slug={slug} arrival={data} />}
    </Loaded>
  )
}
