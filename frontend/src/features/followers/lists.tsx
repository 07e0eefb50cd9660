import {
  changeListMembers,
  createFollowerList,
  deleteFollowerList,
  MAX_MEMBERS_AT_ONCE,
  renameFollowerList,
  type FollowerList,
} from '@offmarket/shared/api/followers'
import { itemsOf } from '@offmarket/shared/api/queries'
import { useState } from 'react'
import { View } from 'react-native'
import {
  Avatar,
  Button,
  CheckRow,
  confirm,
  EmptyState,
  FormField,
  PagedList,
  SearchField,
  Sheet,
  useZodForm,
} from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'
import { noteInBrief } from './describe'
import { useFollowerSearch } from './useFollowerSearch'

interface ListNameSheetProps {
  /** The list to rename. Without one a new list is made. */
  list?: FollowerList
  onSaved: (list: FollowerList) => void
  onClose: () => void
}

export function ListNameSheet({ list, onSaved, onClose }: ListNameSheetProps) {
  const form = useZodForm(createFollowerList.body, { name: list?.name ?? '' })
  const create = useEndpointMutation(createFollowerList, { form, onSuccess: onSaved })
  const rename = useEndpointMutation(renameFollowerList, { form, onSuccess: onSaved })
  const save = form.handleSubmit((body) =>
    list ? rename.mutate({ params: { id: list.id }, body }) : create.mutate({ body }),
  )
  return (
    <Sheet
      title={list ? 'Rename list' : 'New list'}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={list ? 'Save' : 'Create list'}
          loading={create.isPending || rename.isPending}
          onPress={save}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Cash buyers"
        hint="Only you see your lists."
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  )
}

export function useDeleteList() {
  const deletion = useEndpointMutation(deleteFollowerList, { invalidates: ['access', 'listings'] })
  return async ({ id, name }: FollowerList) => {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message:
        'Its people keep following you. A listing hidden from this list stays hidden from them, and one shown only to this list closes to them.',
      confirmLabel: 'Delete list',
      danger: true,
    })
    if (sure) deletion.mutate({ params: { id } })
  }
}

export function MembersSheet({ list, onClose }: { list: FollowerList; onClose: () => void }) {
  const { q, followers, field } = useFollowerSearch()
  const [ticks, setTicks] = useState<Record<string, boolean>>({})
  const change = useEndpointMutation(changeListMembers, {
    invalidates: ['access', 'listings'],
    onSuccess: onClose,
  })
  const found = followers.isPlaceholderData ? 0 : (followers.data?.pages[0]?.total ?? 0)
  const [ticking, setTicking] = useState(false)
  async function tickFound() {
    setTicking(true)
    let read
    do read = await followers.fetchNextPage({ cancelRefetch: false })
    while (read.hasNextPage && !read.error)
    setTicking(false)
    if (read.error) return toast.failure(read.error)
    const all = itemsOf(read.data).map(({ investorId }) => [investorId, true] as const)
    setTicks((earlier) => ({ ...earlier, ...Object.fromEntries(all) }))
  }
  const changed = Object.keys(ticks)
  const save = () =>
    change.mutate({
      params: { id: list.id },
      body: { add: changed.filter((id) => ticks[id]), remove: changed.filter((id) => !ticks[id]) },
    })
  return (
    <Sheet
      title={`People in “${list.name}”`}
      scroll={false}
      dirty={changed.length > 0}
      onClose={onClose}
      footer={<Button label="Save" loading={change.isPending} onPress={save} />}
    >
      <View className="px-4">
        <SearchField {...field} />
      </View>
      <PagedList
        query={followers}
        separator="line"
        extraData={ticks}
        keyOf={(follower) => follower.investorId}
        header={
          q &&
          found > 1 &&
          found <= MAX_MEMBERS_AT_ONCE && (
            <Button
              kind="outline"
              size="small"
              label={`Tick all ${found}`}
              loading={ticking}
              onPress={tickFound}
            />
          )
        }
        renderItem={({ investorId, displayName, listIds, note }) => (
          <CheckRow
            leading={<Avatar name={displayName} size={36} />}
            title={displayName}
            subtitle={noteInBrief(note)}
            value={ticks[investorId] ?? listIds.includes(list.id)}
            onChange={(ticked) => setTicks((earlier) => ({ ...earlier, [investorId]: ticked }))}
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title="No followers found"
            message="Only your followers can be in a list."
          />
        }
      />
    </Sheet>
  )
}
