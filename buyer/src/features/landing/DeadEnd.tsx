import { CalendarX, DoorClosed, Link2Off, UserX, Users } from 'lucide-react'
import { ButtonLink, Card, EmptyState } from '@/components'

const ENDS = {
  expired: {
    icon: CalendarX,
    title: 'This link has expired',
    advice: (name: string) => `Ask ${name} to extend it, or for a new one.`,
  },
  revoked: {
    icon: Link2Off,
    title: 'This link was turned off',
    advice: (name: string) => `It no longer opens anything. Ask ${name} if you need a new one.`,
  },
  full: {
    icon: Users,
    title: 'This link is full',
    advice: (name: string) =>
      `It has taken as many people as ${name} allowed. Ask them for another.`,
  },
  closed: {
    icon: DoorClosed,
    title: 'This link takes nobody new',
    advice: (name: string) => `Ask ${name} what else they have on offer.`,
  },
  declined: {
    icon: UserX,
    title: 'Your request was not approved',
    advice: (name: string) => `${name} chooses who joins by this link.`,
  },
}

const home = (
  <ButtonLink kind="outline" small href="/buyer">
    Go to your deals
  </ButtonLink>
)

export function DeadEnd({ state, sellerName }: { state: keyof typeof ENDS; sellerName: string }) {
  const { icon, title, advice } = ENDS[state]
  return (
    <Card>
      <EmptyState icon={icon} tone="muted" title={title} action={home}>
        {advice(sellerName)}
      </EmptyState>
    </Card>
  )
}

export const UnknownLink = () => (
  <EmptyState icon={Link2Off} tone="muted" title="This link does not work" action={home}>
    Part of it may have been cut off. Check that you have all of it, or ask the sender for a new
    one.
  </EmptyState>
)
