import {
  listFollowerLists,
  previewRemoval,
  removeFollower,
  updateFollower,
  type Follower,
} from '@offmarket/shared/api/followers'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import {
  Button,
  CheckRow,
  FieldError,
  FormField,
  ListRow,
  Notice,
  QueryView,
  Section,
  Sheet,
  SkeletonRows,
  useZodForm,
} from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'
import { originOf } from './describe'

interface FollowerSheetProps {
  follower: Follower
  onClose: () => void
}

function RemovalSheet({
  follower: { investorId, displayName },
  onClose,
  onRemoved,
}: FollowerSheetProps & { onRemoved: () => void }) {
  const params = { investorId }
  const preview = useEndpoint(previewRemoval, { params }, { staleTime: 0, persist: false })
  const [hide, setHide] = useState(false)
  const removal = useEndpointMutation(removeFollower, {
    invalidates: ['access', 'listings', 'account', 'invites'],
    onSuccess() {
      onRemoved()
      toast.success(`Removed ${displayName}`)
    },
  })
  return (
    <Sheet
      title={`Remove ${displayName}?`}
      description="They stop seeing your listings for followers, and need your approval to come back. They are not told."
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label="Remove"
          disabled={!preview.data}
          loading={removal.isPending}
          onPress={() => removal.mutate({ params, query: { hide } })}
        />
      }
    >
      <QueryView query={preview} skeleton={<SkeletonRows />}>
        {({ stillSees }) =>
          stillSees.length === 0 ? (
            <Notice tone="muted" icon="eyeOff" message="They will see none of your listings." />
          ) : (
            <Section title="They would still see">
              <View>
                <CheckRow
                  title="Hide these from them too"
                  value={hide}
                  onChange={setHide}
                  className="border-b border-divider"
                />
                {stillSees.map(({ id, title, by }) => (
                  <ListRow
                    key={id}
                    icon={by === 'link' ? 'link' : 'messageCircle'}
                    title={title}
                    subtitle={
                      by === 'link' ? 'They hold its link' : 'You have answered them in chat'
                    }
                  />
                ))}
              </View>
            </Section>
          )
        }
      </QueryView>
    </Sheet>
  )
}

export function FollowerSheet({ follower, onClose }: FollowerSheetProps) {
  const { investorId, displayName, note, listIds } = follower
  const lists = useEndpoint(listFollowerLists).data?.items ?? []
  const form = useZodForm(updateFollower.body, { note, listIds })
  const { field, fieldState } = useController({ control: form.control, name: 'listIds' })
  const chosen = field.value ?? []
  const [removing, setRemoving] = useState(false)
  const update = useEndpointMutation(updateFollower, {
    form,
    invalidates: ['access', 'listings'],
    onSuccess: onClose,
  })
  const { isDirty } = form.formState
  // Lists that were left alone here may have changed on another device.
  const save = form.handleSubmit((body) =>
    update.mutate({
      params: { investorId },
      body: fieldState.isDirty ? body : { note: body.note },
    }),
  )

  return (
    <Sheet
      title={displayName}
      description={originOf(follower)}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save" loading={update.isPending} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="note"
        label="Private note"
        placeholder="Pays cash, likes duplexes"
        hint="Only you see it."
        multiline
      />
      {lists.length > 0 && (
        <Section title="Lists">
          <View>
            {lists.map(({ id, name }) => (
              <CheckRow
                key={id}
                title={name}
                value={chosen.includes(id)}
                onChange={(ticked) =>
                  field.onChange(ticked ? [...chosen, id] : chosen.filter((other) => other !== id))
                }
              />
            ))}
          </View>
          <FieldError message={fieldState.error?.message} />
        </Section>
      )}
      <ListRow icon="userMinus" danger title="Remove follower" onPress={() => setRemoving(true)} />
      {removing && (
        <RemovalSheet follower={follower} onClose={() => setRemoving(false)} onRemoved={onClose} />
      )}
    </Sheet>
  )
}
