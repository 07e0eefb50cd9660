import { listAccessLog, listVisitors, type Visitor } from '@offmarket/shared/api/access-log'
import { getListingAccess } from '@offmarket/shared/api/audience'
import { getInvestorSheet } from '@offmarket/shared/api/investor-sheet'
import { useState } from 'react'
import {
  Chip,
  EmptyState,
  FilterPills,
  IconButton,
  optionsOf,
  PagedList,
  Screen,
} from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { countOf, formatDate, formatRelative } from '@/services/format'
import { LogRow } from './LogRow'
import { FRESH, PersonRow } from './parts'
import { openInvestor, openLog } from './routes'
import { inWords, listingName } from './wording'

interface LogProps {
  listingId: string
  investorId?: string
}

function Events({ listingId, investorId }: LogProps) {
  const log = useEndpointPages(
    listAccessLog,
    { params: { id: listingId }, query: { investorId } },
    FRESH,
  )
  return (
    <PagedList
      query={log}
      separator="none"
      keyOf={(event) => event.id}
      renderItem={(event, index) => (
        <LogRow event={event} previousAt={log.items[index - 1]?.createdAt} />
      )}
      empty={
        <EmptyState
          icon="scrollText"
          title="Nothing yet"
          message="Views, opened documents and each change of access are listed here. Your own views are not."
        />
      }
    />
  )
}

const visitsInWords = ({ views, lastSeenAt, firstSawAddressAt, documents }: Visitor) =>
  [
    `${countOf(views, 'view')} · last here ${formatRelative(lastSeenAt)}`,
    firstSawAddressAt
      ? `Saw the address ${formatDate(firstSawAddressAt)}`
      : 'Has not seen the address',
    documents.length > 0 && `Opened ${inWords(documents)}`,
  ]
    .filter(Boolean)
    .join('\n')

function Visitors({ listingId }: LogProps) {
  const visitors = useEndpointPages(listVisitors, { params: { id: listingId } }, FRESH)
  return (
    <PagedList
      query={visitors}
      separator="line"
      keyOf={(visitor) => visitor.investorId}
      renderItem={(visitor) => (
        <PersonRow
          person={visitor}
          subtitle={visitsInWords(visitor)}
          trailing={!visitor.seesListing && <Chip label="No access" />}
          onPress={() => openLog(listingId, visitor.investorId)}
        />
      )}
      empty={
        <EmptyState
          icon="eye"
          title="No visitors yet"
          message="Each investor who opens this listing shows here, with what they saw."
        />
      }
    />
  )
}

const VIEWS = optionsOf({ timeline: 'Timeline', people: 'By person' })

function useListingTitle(listingId: string) {
  const { data } = useEndpoint(getListingAccess, { params: { id: listingId } })
  return data && listingName(data.title)
}

export function AccessLog({ listingId }: LogProps) {
  const [view, setView] = useState<'timeline' | 'people'>('timeline')
  return (
    <Screen
      title="Access log"
      subtitle={useListingTitle(listingId)}
      backTo={`/listing/${listingId}`}
      scroll={false}
      toolbar={<FilterPills label="Show" options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'timeline' ? <Events listingId={listingId} /> : <Visitors listingId={listingId} />}
    </Screen>
  )
}

export function PersonLog({ listingId, investorId }: Required<LogProps>) {
  const name = useEndpoint(getInvestorSheet, { params: { id: investorId } }).data?.displayName
  return (
    <Screen
      title={name ?? 'Access log'}
      subtitle={useListingTitle(listingId)}
      backTo={`/listing/${listingId}/log`}
      scroll={false}
      actions={
        <IconButton
          label="About this investor"
          icon="user"
          onPress={() => openInvestor(investorId)}
        />
      }
    >
      <Events listingId={listingId} investorId={investorId} />
    </Screen>
  )
}
