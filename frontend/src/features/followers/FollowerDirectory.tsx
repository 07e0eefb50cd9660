import {
  exportFollowers,
  listFollowerLists,
  listFollowers,
  type Follower,
} from '@offmarket/shared/api/followers'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import {
  Avatar,
  Button,
  EmptyState,
  FilterPills,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Section,
  showMenu,
  VerifiedBadge,
} from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { countOf } from '@/services/format'
import { saveFile } from '@/services/sharing'
import { noteInBrief, originOf } from './describe'
import { FollowerSheet } from './FollowerSheet'
import { ListNameSheet, MembersSheet, useDeleteList } from './lists'
import { useFollowerSearch } from './useFollowerSearch'

const FollowerRow = ({ follower, onEdit }: { follower: Follower; onEdit: () => void }) => (
  <ListRow
    leading={<Avatar name={follower.displayName} size={40} />}
    title={follower.displayName}
    badge={<VerifiedBadge verifiedAt={follower.verifiedAt} />}
    subtitle={[originOf(follower), noteInBrief(follower.note)].filter(Boolean).join('\n')}
    onPress={() => router.push(`/investor/${follower.investorId}`)}
    action={
      <IconButton
        label={`Note and lists for ${follower.displayName}`}
        icon="ellipsis"
        tone="muted"
        onPress={onEdit}
      />
    }
  />
)

export function FollowerDirectory({ banner }: { banner: ReactNode }) {
  const lists = useEndpoint(listFollowerLists).data?.items ?? []
  const total = useEndpoint(listFollowers, { query: { limit: 1 } }).data?.total
  const [chosenId, setChosenId] = useState<string>()
  const list = lists.find(({ id }) => id === chosenId)
  const { q, followers, field } = useFollowerSearch(list?.id)
  const [sheet, setSheet] = useState<Follower | 'newList' | 'rename' | 'members'>()
  const close = () => setSheet(undefined)
  const deleteList = useDeleteList()
  const exporting = useEndpointMutation(exportFollowers, {
    onSuccess: ({ csv }) => saveFile({ name: 'followers', kind: 'csv', content: csv }),
  })

  const invite = {
    label: 'Share profile',
    icon: 'share2',
    onPress: () => router.push('/share'),
  } as const
  const importList = {
    label: 'Import a buyer list',
    icon: 'upload',
    onPress: () => router.push('/followers/import'),
  } as const
  const choosePeople = {
    label: 'Choose people',
    icon: 'userCheck',
    onPress: () => setSheet('members'),
  } as const
  const openMenu = () =>
    showMenu('Followers', [
      {
        label: 'New list',
        icon: 'plus',
        description: 'Group followers, to choose who sees a listing',
        onPress: () => setSheet('newList'),
      },
      importList,
      {
        label: list || q ? 'Export these as CSV' : 'Export as CSV',
        icon: 'download',
        onPress: () => exporting.mutate({ query: { q, listId: list?.id } }),
      },
      { label: 'Requests to join', icon: 'userPlus', onPress: () => router.push('/requests') },
    ])
  const openListMenu = () =>
    list &&
    showMenu(list.name, [
      choosePeople,
      { label: 'Rename list', icon: 'pencil', onPress: () => setSheet('rename') },
      { label: 'Delete list', icon: 'trash', danger: true, onPress: () => void deleteList(list) },
    ])

  return (
    <Screen
      title="Followers"
      subtitle={total ? countOf(total, 'verified investor') : undefined}
      backTo="/profile"
      scroll={false}
      actions={
        <>
          <IconButton {...invite} />
          <IconButton
            label="Follower actions"
            icon="ellipsis"
            loading={exporting.isPending}
            onPress={openMenu}
          />
        </>
      }
      toolbar={
        (total !== 0 || lists.length > 0) && (
          <>
            <SearchField {...field} />
            {lists.length > 0 && (
              <FilterPills
                label="List"
                options={[
                  { value: undefined, label: 'All', count: total },
                  ...lists.map(({ id, name, memberCount }) => ({
                    value: id,
                    label: name,
                    count: memberCount,
                  })),
                ]}
                value={list?.id}
                onChange={setChosenId}
              />
            )}
          </>
        )
      }
    >
      <PagedList
        query={followers}
        separator="line"
        keyOf={(follower) => follower.investorId}
        renderItem={(follower) => (
          <FollowerRow follower={follower} onEdit={() => setSheet(follower)} />
        )}
        header={
          list ? (
            <Section
              title={`${list.name} · ${list.memberCount}`}
              action={{ label: 'Edit list', onPress: openListMenu }}
            />
          ) : (
            banner
          )
        }
        empty={
          q ? (
            <EmptyState
              icon="search"
              title="No match"
              message="Try another name, or a word from your notes."
            />
          ) : list ? (
            <EmptyState
              icon="users"
              title="Nobody in this list"
              message="A listing can be shown only to a list, or hidden from it."
              action={choosePeople}
            />
          ) : (
            <>
              <EmptyState
                icon="users"
                title="No followers yet"
                message="Share your profile. Verified investors who follow you hear of each new deal that they may see."
                action={invite}
              />
              <Button kind="ghost" size="small" className="self-center" {...importList} />
            </>
          )
        }
      />
      {typeof sheet === 'object' && <FollowerSheet follower={sheet} onClose={close} />}
      {(sheet === 'newList' || sheet === 'rename') && (
        <ListNameSheet
          list={sheet === 'rename' ? list : undefined}
          onClose={close}
          onSaved={({ id }) => {
            setChosenId(id)
            // An earlier search would hide the list's people.
            field.onChangeText('')
            setSheet(sheet === 'newList' ? 'members' : undefined)
          }}
        />
      )}
      {sheet === 'members' && list && <MembersSheet list={list} onClose={close} />}
    </Screen>
  )
}
