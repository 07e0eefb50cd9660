import type { Person } from '@offmarket/shared/api/audience'
import { useState, type ComponentProps } from 'react'
import {
  Avatar,
  Button,
  EmptyState,
  Icon,
  ListRow,
  SearchField,
  useDebounced,
} from '@/components/ui'

/** Who sees what must not be read from an answer of half a minute ago. */
export const FRESH = { staleTime: 0 }

type RowProps = Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'>

export const PersonRow = ({ person, ...row }: { person: Person } & RowProps) => (
  <ListRow
    title={person.displayName}
    leading={<Avatar name={person.displayName} size={36} />}
    {...row}
  />
)

export const SightIcon = ({ hidden }: { hidden: boolean }) =>
  hidden ? <Icon name="eyeOff" tone="muted" /> : <Icon name="eye" tone="good" />

export function usePeopleSearch() {
  const [typed, setTyped] = useState('')
  return {
    search: useDebounced(typed.trim()) || undefined,
    field: (
      <SearchField
        label="Search by name"
        value={typed}
        onChangeText={(text) => setTyped(text.slice(0, 80))}
      />
    ),
  }
}

export const NoPeople = ({ search }: { search?: string }) =>
  search ? (
    <EmptyState
      icon="search"
      tone="muted"
      title="Nobody by that name"
      message="Try a part of it."
    />
  ) : (
    <EmptyState
      icon="users"
      title="No investors yet"
      message="Verified investors show here once they follow you, write to you or open one of your links."
    />
  )

interface Pages {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage(): unknown
}

/** For pages that are laid out inside a screen that already scrolls. */
export const ShowMore = ({ query }: { query: Pages }) =>
  query.hasNextPage ? (
    <Button
      kind="ghost"
      size="small"
      label="Show more"
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  ) : null

export const toggled = (ids: string[], id: string, included: boolean) =>
  included ? [...ids, id] : ids.filter((other) => other !== id)
