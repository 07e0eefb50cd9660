import type { Listing } from '@offmarket/shared/api/listings'
import { fieldsWithEdit } from '@offmarket/shared/listings/edits'
import { isLive } from '@offmarket/shared/listings/states'
import { memo } from 'react'
import { Button, Chip, EmptyState, PagedList, Screen } from '@/components/ui'
import { UnconfirmedAddressNotice } from '@/features/accounts'
import { EditChip, useEdit, useStrandedIds } from '@/features/drafts'
import { useListingUnread } from '@/features/inbox'
import { RequestsBanner } from '@/features/invites'
import {
  FirstListing,
  ListingCard,
  ListingCardSkeleton,
  ListingFilters,
  openEditor,
  openListing,
  openNewListing,
  useListingFilter,
} from '@/features/listings'
import { MediaImage, usePendingUploads } from '@/features/media'
import { AudienceLine } from '@/features/visibility'
import { countOf } from '@/services/format'

interface Row {
  id: string
  /** Absent for work that is only on this device. */
  listing?: Listing
}

const ListingRow = memo(function ListingRow({ id, listing }: Row) {
  const edit = useEdit(id)
  const unread = useListingUnread(id)
  const { previewUri } = usePendingUploads(id)
  const fields = fieldsWithEdit(listing, edit)
  if (!fields) return null

  const status = listing?.status ?? 'draft'
  const coverUri = listing?.coverUrl ?? previewUri
  const requests = listing?.addressRequests ?? 0
  const flags = (edit || requests > 0) && (
    <>
      <EditChip edit={edit} live={isLive(status)} />
      {requests > 0 && (
        <Chip tone="accent" icon="mapPin" label={countOf(requests, 'address request')} />
      )}
    </>
  )
  return (
    <ListingCard
      fields={fields}
      status={status}
      unread={unread}
      cover={coverUri ? <MediaImage uri={coverUri} className="flex-1" /> : undefined}
      audience={
        <AudienceLine
          visibility={(listing ?? fields).visibility}
          status={status}
          count={listing?.audienceCount ?? 0}
        />
      }
      flags={flags}
      onPress={() => (listing ? openListing(id) : openEditor(id))}
    />
  )
})

const renderRow = (row: Row) => <ListingRow {...row} />
const idOf = (row: Row) => row.id

export function ListingsScreen() {
  const filter = useListingFilter()
  const stranded = useStrandedIds().filter(
    (id) => !filter.query.items.some((listing) => listing.id === id),
  )
  const showsLocal = !filter.search && (filter.status ?? 'draft') === 'draft'
  const rows: Row[] = [
    ...(showsLocal ? stranded.map((id) => ({ id })) : []),
    ...filter.items.map((listing) => ({ id: listing.id, listing })),
  ]
  const isFirstVisit = rows.length === 0 && !filter.isNarrowed && !filter.query.isPlaceholderData

  return (
    <Screen
      tab
      title="Listings"
      scroll={false}
      offlineMessage="You can still create and edit listings."
      actions={
        <Button
          label="New listing"
          icon="plus"
          size="small"
          kind={isFirstVisit ? 'outline' : 'solid'}
          onPress={openNewListing}
        />
      }
      toolbar={
        !isFirstVisit && (
          <ListingFilters filter={filter} localDrafts={filter.search ? 0 : stranded.length} />
        )
      }
    >
      <PagedList
        query={filter.query}
        items={rows}
        keyOf={idOf}
        renderItem={renderRow}
        skeleton={<ListingCardSkeleton />}
        header={
          !filter.isNarrowed && (
            <>
              <RequestsBanner />
              {!isFirstVisit && <UnconfirmedAddressNotice />}
            </>
          )
        }
        footer={isFirstVisit && <UnconfirmedAddressNotice />}
        empty={
          isFirstVisit ? (
            <FirstListing />
          ) : (
            <EmptyState
              icon="search"
              tone="muted"
              title="No listings match"
              message="Try another status or other words."
              action={{ label: 'Show all listings', kind: 'outline', onPress: filter.clear }}
            />
          )
        }
      />
    </Screen>
  )
}
