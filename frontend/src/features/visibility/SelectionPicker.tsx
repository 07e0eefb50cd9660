import { listContacts, type Person, type Selection } from '@offmarket/shared/api/audience'
import { listFollowerLists } from '@offmarket/shared/api/followers'
import { MAX_PAGE_SIZE } from '@offmarket/shared/api/page'
import type { Visibility } from '@offmarket/shared/vocabulary'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Avatar, Button, CheckRow, PagedList, Sheet, Text } from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { NoPeople, toggled, usePeopleSearch } from './parts'
import type { AccessDraft } from './useAccessDraft'
import { people } from './wording'

export const NOBODY: Selection = { investorIds: [], listIds: [] }

const STILL_NEEDED: Record<Visibility, string> = {
  private: 'once you have answered them in chat',
  followers: 'if they follow you',
  link_only: 'once they open its link',
}

const wordsFor = (mode: 'only' | 'except', visibility: Visibility) =>
  mode === 'only'
    ? {
        title: 'Only these people',
        description: `Those you tick see it ${STILL_NEEDED[visibility]}. Nobody else does.`,
      }
    : {
        title: 'Except these people',
        description: 'Those you tick will not see it, whatever else is set.',
      }

interface SelectionPickerProps {
  mode: 'only' | 'except'
  draft: AccessDraft
  onClose(): void
}

/** Each tick goes straight into the draft, so closing the sheet loses nothing. */
export function SelectionPicker({ mode, draft: { shown, edit }, onClose }: SelectionPickerProps) {
  const selection = shown[mode] ?? NOBODY
  const { search, field } = usePeopleSearch()
  const lists = useEndpoint(listFollowerLists).data?.items ?? []
  const contacts = useEndpointPages(
    listContacts,
    { params: { id: shown.listingId }, query: { search, limit: MAX_PAGE_SIZE } },
    { keepPrevious: true, persist: false },
  )
  // Those already chosen come first, and stay put while they are ticked and unticked.
  const [chosenBefore] = useState(() =>
    selection.investorIds.map((id) => ({ investorId: id, displayName: shown.names[id] ?? '' })),
  )
  const rows = useMemo((): Person[] => {
    if (search) return contacts.items
    const pinned = new Set(chosenBefore.map(({ investorId }) => investorId))
    return [...chosenBefore, ...contacts.items.filter(({ investorId }) => !pinned.has(investorId))]
  }, [search, chosenBefore, contacts.items])

  const tick = (part: keyof Selection, id: string, name: string) => (ticked: boolean) =>
    edit({ [mode]: { ...selection, [part]: toggled(selection[part], id, ticked) } }, { [id]: name })

  const listRows = !search && lists.length > 0 && (
    <View>
      <Text variant="label">Follower lists</Text>
      {lists.map(({ id, name, memberCount }) => (
        <CheckRow
          key={id}
          icon="list"
          title={name}
          subtitle={people(memberCount)}
          value={selection.listIds.includes(id)}
          onChange={tick('listIds', id, name)}
        />
      ))}
      <Text variant="label" className="pt-3">
        People
      </Text>
    </View>
  )

  return (
    <Sheet
      {...wordsFor(mode, shown.visibility)}
      scroll={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View className="px-4 pb-2">{field}</View>
      <PagedList
        query={contacts}
        items={rows}
        separator="line"
        keyOf={(person) => person.investorId}
        header={listRows}
        empty={<NoPeople search={search} />}
        renderItem={({ investorId, displayName }) => (
          <CheckRow
            title={displayName}
            leading={<Avatar name={displayName} size={36} />}
            value={selection.investorIds.includes(investorId)}
            onChange={tick('investorIds', investorId, displayName)}
          />
        )}
      />
    </Sheet>
  )
}
