import { listListings } from '@offmarket/shared/api/listings'
import type { ReactNode } from 'react'
import { useEndpointPages } from '@/services/api'
import { WHOLE_LIST } from '@/services/listingCache'
import { ListRow, PagedList, Sheet, Text } from './ui'

export interface ListingChoice {
  id: string
  title: string
}

export const choiceOf = (id: string, title: string | null): ListingChoice => ({
  id,
  title: title || 'Untitled listing',
})

interface ListingSheetProps {
  title: string
  /** The row that chooses no listing in particular. */
  noneLabel: string
  trailing?(listingId: string): ReactNode
  onChoose(listing: ListingChoice | null): void
  onClose(): void
}

/** Reads the Listings tab's own list, so it opens at once and offline. */
export function ListingSheet({ title, noneLabel, trailing, onChoose, onClose }: ListingSheetProps) {
  const listings = useEndpointPages(listListings, WHOLE_LIST)
  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <PagedList
        query={listings}
        separator="line"
        keyOf={({ id }) => id}
        header={<ListRow title={noneLabel} icon="list" onPress={() => onChoose(null)} />}
        empty={<Text tone="muted">You have no listings yet.</Text>}
        renderItem={(listing) => {
          const choice = choiceOf(listing.id, listing.title)
          return (
            <ListRow
              title={choice.title}
              subtitle={listing.city}
              icon="house"
              trailing={trailing?.(listing.id)}
              onPress={() => onChoose(choice)}
            />
          )
        }}
      />
    </Sheet>
  )
}
