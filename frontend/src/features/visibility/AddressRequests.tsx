import { listAddressRequests, type AddressRequest } from '@offmarket/shared/api/audience'
import { View } from 'react-native'
import { Button, ButtonRow, Card, ListRow, RowGroup } from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { formatRelative } from '@/services/format'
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
  return (
    <Card className="pb-3 pt-0">
      <PersonRow
        person={request}
        subtitle={`Asked for the address${subject} · ${formatRelative(updatedAt)}`}
        onPress={() => openInvestor(investorId)}
      />
      <ButtonRow>
        <Button
          kind="outline"
          size="small"
          className="grow"
          label={`Don’t share the address with ${displayName}`}
          text="Don’t share"
          disabled={isPending}
          onPress={() => decide(listingId, investorId, 'declined')}
        />
        <Button
          kind="outline"
          size="small"
          icon="keyRound"
          className="grow border-accent"
          label={`Approve ${displayName}`}
          text="Approve"
          disabled={isPending}
          onPress={() => decide(listingId, investorId, 'approved')}
        />
      </ButtonRow>
    </Card>
  )
}

function Approval({ request, filter }: { request: AddressRequest; filter: Filter }) {
  const { listingId, investorId, displayName, listingTitle, updatedAt } = request
  const { decide, isPending } = useApproval()
  const takeBack = (
    <Button
      kind="ghost"
      size="small"
      className="-mr-2 px-2"
      label={`Take back approval from ${displayName}`}
      text="Take back"
      loading={isPending}
      onPress={() => decide(listingId, investorId, 'declined')}
    />
  )
  return filter.investorId ? (
    <ListRow
      icon="keyRound"
      title="Approved"
      subtitle={listingName(listingTitle)}
      action={takeBack}
    />
  ) : (
    <PersonRow
      person={request}
      subtitle={`Approved ${formatRelative(updatedAt)}`}
      onPress={() => openInvestor(investorId)}
      action={takeBack}
    />
  )
}

/** Waiting requests and, for one listing or one investor, the approvals that can be taken back. */
export function AddressRequests(filter: Filter) {
  // A conversation has little room to spare.
  const limit = filter.investorId ? 1 : 3
  const asked = useEndpointPages(listAddressRequests, {
    query: { ...filter, state: 'asked', limit },
  })
  const approved = useEndpointPages(
    listAddressRequests,
    { query: { ...filter, state: 'approved', limit } },
    { enabled: Boolean(filter.listingId ?? filter.investorId) },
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
            <Approval key={request.id} request={request} filter={filter} />
          ))}
        </RowGroup>
      )}
      {!filter.investorId && <ShowMore query={approved} />}
    </View>
  )
}
