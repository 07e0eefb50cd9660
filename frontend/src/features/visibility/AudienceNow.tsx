import {
  listAudience,
  type AudienceMember,
  type ListingAccess,
} from '@offmarket/shared/api/audience'
import { useState } from 'react'
import { View } from 'react-native'
import { PagedList, QueryView, RowGroup, Section, Sheet, Text } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { FRESH, NoPeople, PersonRow, usePeopleSearch } from './parts'
import { openInvestor } from './routes'
import { AUDIENCE_REASONS, people } from './wording'

const SHOWN_INLINE = 4

interface AudienceProps {
  access: ListingAccess
  ifPublished: boolean
}

function MemberRow(props: { member: AudienceMember; access: ListingAccess; onPress(): void }) {
  const { member, access, onPress } = props
  const facts = [
    AUDIENCE_REASONS[member.reason],
    access.only && 'chosen by you',
    member.approval === 'asked' && !member.seesAddress && 'asked for the address',
    member.approval === 'approved' && 'approved',
  ]
  return (
    <PersonRow person={member} subtitle={facts.filter(Boolean).join(' · ')} onPress={onPress} />
  )
}

function EveryoneSheet({ access, ifPublished, onClose }: AudienceProps & { onClose(): void }) {
  const { search, field } = usePeopleSearch()
  const audience = useEndpointPages(
    listAudience,
    { params: { id: access.listingId }, query: { ifPublished, search } },
    { ...FRESH, keepPrevious: true, persist: false },
  )
  return (
    <Sheet
      title={ifPublished ? 'Who would see it' : 'Who sees it now'}
      scroll={false}
      onClose={onClose}
    >
      <View className="px-4 pb-2">{field}</View>
      <PagedList
        query={audience}
        separator="line"
        keyOf={(member) => member.investorId}
        empty={<NoPeople search={search} />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            access={access}
            onPress={() => {
              onClose()
              openInvestor(member.investorId)
            }}
          />
        )}
      />
    </Sheet>
  )
}

/** The named people who see the listing as it is saved, each with the reason. */
export function AudienceNow({ access }: { access: ListingAccess }) {
  const [open, setOpen] = useState(false)
  const ifPublished = access.status === 'draft' || access.status === 'withdrawn'
  const first = useEndpoint(
    listAudience,
    { params: { id: access.listingId }, query: { ifPublished, limit: SHOWN_INLINE } },
    FRESH,
  )
  const total = first.data?.total ?? access.audienceCount
  if (total === 0 && (ifPublished || access.status === 'sold')) {
    return (
      <Text tone="muted">
        {ifPublished
          ? 'Only you can see this until you publish it. With these settings nobody would see it yet.'
          : 'This listing is sold, and only you can see it.'}
      </Text>
    )
  }
  if (total === 0) return null
  return (
    <Section
      title={ifPublished ? `${people(total)} would see it` : `${people(total)} can see it now`}
      description={ifPublished ? 'Only you can see this until you publish it.' : undefined}
      action={total > SHOWN_INLINE ? { label: 'See all', onPress: () => setOpen(true) } : undefined}
    >
      <QueryView query={first}>
        {({ items }) => (
          <RowGroup>
            {items.map((member) => (
              <MemberRow
                key={member.investorId}
                member={member}
                access={access}
                onPress={() => openInvestor(member.investorId)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {open && (
        <EveryoneSheet access={access} ifPublished={ifPublished} onClose={() => setOpen(false)} />
      )}
    </Section>
  )
}
