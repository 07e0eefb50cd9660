import {
  listInvestorStandings,
  setInvestorAccess,
  type InvestorAccessChange,
  type InvestorSheet,
  type ListingStanding,
} from '@offmarket/shared/api/investor-sheet'
import { ListRow, QueryView, RowGroup, Section, showMenu, SwitchRow } from '@/components/ui'
import { useEndpointMutation, useEndpointPages } from '@/services/api'
import { FRESH, ShowMore, SightIcon } from './parts'
import { openAccess, openLog, openViewAs } from './routes'
import { useApproval } from './useApproval'
import { listingName, whyHidden } from './wording'

const SHOWN_AT_FIRST = 8

function standingInWords(listing: ListingStanding) {
  if (listing.hiddenReason) return `Hidden · ${whyHidden(listing.hiddenReason, listing)}`
  if (listing.approval === 'approved') return 'Sees it, approved for the address and documents'
  if (!listing.needsApproval) return 'Sees it, with the address'
  return listing.approval === 'asked'
    ? 'Sees it, and asked for the address'
    : 'Sees it, without the address'
}

export function InvestorListings({ investor }: { investor: InvestorSheet }) {
  const params = { id: investor.id }
  const standings = useEndpointPages(
    listInvestorStandings,
    { params, query: { limit: SHOWN_AT_FIRST } },
    FRESH,
  )
  const { decide } = useApproval()
  const save = useEndpointMutation(setInvestorAccess, { invalidates: ['listings'] })
  const change = (body: InvestorAccessChange) => save.mutate({ params, body })

  function offerActions({ id, title, hiddenByName, hiddenReason, approval }: ListingStanding) {
    showMenu(listingName(title), [
      hiddenByName
        ? { label: 'Stop hiding it', icon: 'eye', onPress: () => change({ show: [id] }) }
        : { label: 'Hide it from them', icon: 'eyeOff', onPress: () => change({ hide: [id] }) },
      approval === 'approved'
        ? {
            label: 'Take back approval',
            icon: 'lock',
            onPress: () => decide(id, investor.id, 'declined'),
          }
        : !hiddenReason && {
            label: 'Approve',
            description: 'Opens the address, and documents for approved investors',
            icon: 'keyRound',
            onPress: () => decide(id, investor.id, 'approved'),
          },
      { label: 'View as them', icon: 'user', onPress: () => openViewAs(id, investor.id) },
      { label: 'Their access log', icon: 'scrollText', onPress: () => openLog(id, investor.id) },
      { label: 'Who else can see it', icon: 'users', onPress: () => openAccess(id) },
    ])
  }

  const saving = save.isPending ? save.variables.body?.hideFuturePrivate : undefined
  return (
    <Section title="What they can see">
      <QueryView query={standings}>
        {() => (
          <RowGroup>
            {standings.items.length === 0 && (
              <ListRow icon="house" title="You have no published listings" />
            )}
            {standings.items.map((listing) => (
              <ListRow
                key={listing.id}
                title={listingName(listing.title)}
                subtitle={standingInWords(listing)}
                leading={<SightIcon hidden={listing.hiddenReason !== null} />}
                onPress={() => offerActions(listing)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <ShowMore query={standings} />
      <RowGroup>
        <SwitchRow
          title="Hide future private listings"
          subtitle="Private listings that you publish later will not open to them."
          value={saving ?? investor.hideFuturePrivate}
          onChange={(hideFuturePrivate) => change({ hideFuturePrivate })}
        />
      </RowGroup>
    </Section>
  )
}
