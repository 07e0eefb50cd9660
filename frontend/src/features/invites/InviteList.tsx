import { listInvites, MAX_SEARCH_LENGTH, type Invite } from '@offmarket/shared/api/invites'
import { nameOfLink } from '@offmarket/shared/invites/wording'
import { router } from 'expo-router'
import { useState } from 'react'
import {
  Chip,
  EmptyState,
  FilterPills,
  ListRow,
  PagedList,
  QueryView,
  RowGroup,
  Screen,
  SearchField,
  Section,
  SkeletonRows,
  useDebounced,
} from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { joinedInWords, STATE_CHIPS } from './describe'

/** Among one listing's links, its title would only repeat the screen's. */
function InviteRow({ invite, withinListing }: { invite: Invite; withinListing: boolean }) {
  const { own, personal, label, email, listingId, listingTitle, state } = invite
  const main = own && 'Main link'
  const name = nameOfLink(withinListing ? { ...invite, listingTitle: main || 'Link' } : invite)
  const target = !withinListing && label && (listingTitle ?? 'Profile')
  const about = main || (personal ? (email ?? 'Personal') : target)
  return (
    <ListRow
      icon={personal ? 'keyRound' : listingId ? 'house' : 'user'}
      title={name}
      label={`Link: ${name}`}
      subtitle={[joinedInWords(invite), about !== name && about].filter(Boolean).join(' · ')}
      trailing={state === 'live' ? undefined : <Chip {...STATE_CHIPS[state]} />}
      onPress={() => router.push(`/invite/${invite.id}`)}
    />
  )
}

const RECENT = 8

/** Leaves out personal links, of which an import may have made thousands. */
export function RecentInvites({ listingId }: { listingId?: string }) {
  const recent = useEndpoint(listInvites, { query: { listingId, kind: 'shared', limit: RECENT } })
  const showAll = () => router.push({ pathname: '/invites', params: { listingId } })
  return (
    <Section
      title={listingId ? 'Links to this listing' : 'Your links'}
      action={{ label: 'See all links', text: 'See all', onPress: showAll }}
    >
      <QueryView query={recent} skeleton={<SkeletonRows />}>
        {({ items }) =>
          items.length > 0 && (
            <RowGroup>
              {items.map((invite) => (
                <InviteRow key={invite.id} invite={invite} withinListing={Boolean(listingId)} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  )
}

const KINDS = [
  { value: undefined, label: 'All' },
  { value: 'shared', label: 'Shared' },
  { value: 'personal', label: 'Personal' },
] as const

export function InviteList({ listingId }: { listingId?: string }) {
  const [kind, setKind] = useState<'shared' | 'personal'>()
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim().slice(0, MAX_SEARCH_LENGTH)) || undefined
  const invites = useEndpointPages(
    listInvites,
    { query: { listingId, kind, q } },
    { keepPrevious: true, persist: !q },
  )
  return (
    <Screen
      title={listingId ? 'Links to this listing' : 'Your links'}
      backTo="/share"
      scroll={false}
      toolbar={
        <>
          <SearchField
            label="Search labels and e-mail addresses"
            value={typed}
            onChangeText={setTyped}
          />
          <FilterPills label="Kind of link" options={KINDS} value={kind} onChange={setKind} />
        </>
      }
    >
      <PagedList
        query={invites}
        separator="line"
        keyOf={(invite) => invite.id}
        renderItem={(invite) => <InviteRow invite={invite} withinListing={Boolean(listingId)} />}
        empty={
          <EmptyState
            icon="link"
            title="No links here"
            message={
              q ? 'Try another name or address.' : 'Links that you make from Share show here.'
            }
          />
        }
      />
    </Screen>
  )
}
