import { getListingAccess, listContacts, viewListingAs } from '@offmarket/shared/api/audience'
import { EmptyState, Notice, PagedList, QueryView, Screen, Text } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { InvestorsListing } from './InvestorsListing'
import { FRESH, NoPeople, PersonRow, SightIcon, usePeopleSearch } from './parts'
import { openInvestor, openViewAs } from './routes'
import { listingName, whyHidden } from './wording'

export function ViewerPicker({ listingId }: { listingId: string }) {
  const params = { id: listingId }
  const { search, field } = usePeopleSearch()
  const { data: access } = useEndpoint(getListingAccess, { params })
  const contacts = useEndpointPages(
    listContacts,
    { params, query: { search } },
    { ...FRESH, keepPrevious: true, persist: !search },
  )
  return (
    <Screen
      title="View as"
      subtitle={access && listingName(access.title)}
      backTo={`/listing/${listingId}/access`}
      scroll={false}
      toolbar={field}
    >
      <PagedList
        query={contacts}
        separator="line"
        keyOf={(contact) => contact.investorId}
        header={
          <Text variant="small" tone="muted">
            Choose an investor to see exactly what they get. They are not told.
          </Text>
        }
        empty={<NoPeople search={search} />}
        renderItem={({ hiddenReason, ...person }) => (
          <PersonRow
            person={person}
            subtitle={
              hiddenReason ? access && `Hidden · ${whyHidden(hiddenReason, access)}` : 'Sees it'
            }
            trailing={<SightIcon hidden={hiddenReason !== null} />}
            onPress={() => openViewAs(listingId, person.investorId)}
          />
        )}
      />
    </Screen>
  )
}

interface ViewAsProps {
  listingId: string
  investorId: string
  onOpenFile(fileId: string): void
}

export function ViewAs({ listingId, investorId, onOpenFile }: ViewAsProps) {
  const { data: access } = useEndpoint(getListingAccess, { params: { id: listingId } })
  const view = useEndpoint(
    viewListingAs,
    { params: { id: listingId, investorId } },
    { ...FRESH, persist: false },
  )
  return (
    <Screen
      title={view.data ? `As ${view.data.displayName}` : 'View as'}
      subtitle={access && listingName(access.title)}
      backTo={`/listing/${listingId}/view-as`}
    >
      <QueryView query={view}>
        {({ displayName, listing, hiddenReason }) =>
          listing ? (
            <>
              <Notice
                icon="eye"
                message="This is all that they get. They are not told, and nothing goes in the access log."
              />
              <InvestorsListing listing={listing} onOpenFile={onOpenFile} />
            </>
          ) : (
            <EmptyState
              icon="eyeOff"
              tone="muted"
              title={`${displayName} gets nothing`}
              message={`${hiddenReason && access ? `${whyHidden(hiddenReason, access)}. ` : ''}To them it looks as if this listing does not exist.`}
              action={{
                kind: 'outline',
                label: 'What they can see',
                onPress: () => openInvestor(investorId),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}
