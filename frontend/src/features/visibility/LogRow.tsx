import type { AccessEvent } from '@offmarket/shared/api/access-log'
import type { Crowd } from '@offmarket/shared/api/audience'
import { showMenu, TimelineRow } from '@/components/ui'
import { describeEvent } from './logWording'
import { openInvestor } from './routes'
import { people } from './wording'

function openOneOf({ people: named, count }: Crowd) {
  const choices = named.map(({ investorId, displayName }) => ({
    label: displayName,
    icon: 'user' as const,
    onPress: () => openInvestor(investorId),
  }))
  if (count === 1) return choices[0]?.onPress()
  showMenu(count > named.length ? `${named.length} of ${people(count)}` : people(count), choices)
}

export const LogRow = ({ event, previousAt }: { event: AccessEvent; previousAt?: string }) => (
  <TimelineRow
    event={describeEvent(event)}
    previousAt={previousAt}
    onPress={event.who.people.length > 0 ? () => openOneOf(event.who) : undefined}
  />
)
