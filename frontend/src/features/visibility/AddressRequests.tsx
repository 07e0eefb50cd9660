import { listAddressRequests, type AddressRequest } from '@offmarket/shared/api/audience'
import { router } from 'expo-router'
import { View } from 'react-native'
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  RowGroup,
} from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { countOf, formatRelative } from '@/services/format'
import { PersonRow, ShowMore } from './parts'
import { openInvestor } from './routes'
import { useApproval } from './useApproval'
import { listingName } from './wording'

interface Filter {
  listingId?: string
  investorId?: string
}

function Request({ request, filter }: { request: AddressRequest; filter: Filter }) {
  const { listingId, investorId, displayName, listingTitle, updatedAt } = request
  const { decide, isPending } = useApproval()
  const subject = filter.listingId ? '' : ` of ${listingName(listingTitle)}`
  const decline = {
    label: `Don’t share the address with ${displayName}`,
    text: 'Don’t share',
    disabled: isPending,
    onPress: () => decide(listingId, investorId, 'declined'),
  }
  const approve = {
    label: `Approve ${displayName}`,
    text: 'Approve',
    disabled: isPending,
    onPress: () => decide(listingId, investorId, 'approved'),
  }
  // A conversation already says who this is, and has little room to spare.
  if (filter.investorId)
    return (
      <Notice
        icon="mapPin"
        message={`Asked for the address${subject}.`}
        actions={[approve, decline]}
      />
    )
  return (
    <Card className="pb-3 pt-0">
      <PersonRow
        person={request}
        subtitle={`Asked for the address${subject} · ${formatRelative(updatedAt)}`}
        onPress={() => openInvestor(investorId)}
      />
      <ButtonRow>
        <Button {...decline} kind="outline" size="small" className="grow" />
        <Button
          {...approve}
          kind="ghost"
          size="small"
          icon="keyRound"
          className="grow border-accent bg-accent/10"
        />
      </ButtonRow>
    </Card>
  )
}

function Approval({ request }: { request: AddressRequest }) {
  const { listingId, investorId, displayName, updatedAt } = request
  const { decide, isPending } = useApproval()
  return (
    <PersonRow
      person={request}
      subtitle={`Address approved\n${formatRelative(updatedAt)}`}
      onPress={() => openInvestor(investorId)}
      action={
        <Button
          kind="ghost"
          size="small"
          className="-mr-2 px-2"
          label={`Take back approval from ${displayName}`}
          text="Take back"
          loading={isPending}
          onPress={() => decide(listingId, investorId, 'declined')}
        />
      }
    />
  )
}

const useAllWaiting = () => useEndpointPages(listAddressRequests, { query: { state: 'asked' } })

export function AddressRequestQueue() {
  return (
    <PagedList
      query={useAllWaiting()}
      keyOf={(request) => request.id}
      renderItem={(request) => <Request key={request.id} request={request} filter={{}} />}
      empty={
        <EmptyState
          icon="mapPin"
          title="Nobody is waiting"
          message="When a listing's address is on approval, those who ask for it show here."
        />
      }
    />
  )
}

/** Draws nothing while nobody waits. */
export function AddressRequestsBanner() {
  const { items, hasNextPage } = useAllWaiting()
  if (items.length === 0) return null
  return (
    <Card className="border-caution/25 py-0">
      <ListRow
        icon="mapPin"
        title={`${hasNextPage ? 'Over ' : ''}${countOf(items.length, 'address request')}`}
        onPress={() => router.push('/address-requests')}
      />
    </Card>
  )
}

/** One investor's waiting requests, or one listing's with the approvals that can be taken back. */
export function AddressRequests(filter: Filter) {
  const limit = filter.investorId ? 1 : 3
  const asked = useEndpointPages(listAddressRequests, {
    query: { ...filter, state: 'asked', limit },
  })
  const approved = useEndpointPages(
    listAddressRequests,
    { query: { ...filter, state: 'approved', limit } },
    { enabled: Boolean(filter.listingId) },
  )
  if (asked.items.length + approved.items.length === 0) return null
  return (
    <View className="gap-2">
      {asked.items.map((request) => (
        <Request key={request.id} request={request} filter={filter} />
      ))}
      <ShowMore query={asked} />
      {approved.items.length > 0 && (
        <RowGroup>
          {approved.items.map((request) => (
            <Approval key={request.id} request={request} />
          ))}
        </RowGroup>
      )}
      <ShowMore query={approved} />
    </View>
  )
}
