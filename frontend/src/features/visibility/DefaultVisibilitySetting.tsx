import { getMe } from '@offmarket/shared/api/accounts'
import { setDefaultVisibility } from '@offmarket/shared/api/audience'
import { VISIBILITY_WORDS } from '@offmarket/shared/vocabulary'
import { useState } from 'react'
import { Choice, ListRow, RowGroup, Sheet } from '@/components/ui'
import { setEndpointData, useEndpoint, useEndpointMutation } from '@/services/api'
import { VISIBILITY_OPTIONS } from './wording'

export function DefaultVisibilitySetting() {
  const { data: me } = useEndpoint(getMe)
  const save = useEndpointMutation(setDefaultVisibility, {
    onSuccess: (saved) => me && setEndpointData(getMe, undefined, { ...me, ...saved }),
  })
  return (
    <Choice
      look="cards"
      label="New listings start as"
      hint="Listings that you already have stay as they are."
      options={VISIBILITY_OPTIONS}
      value={save.isPending ? save.variables.body.defaultVisibility : me?.defaultVisibility}
      onChange={(defaultVisibility) => save.mutate({ body: { defaultVisibility } })}
    />
  )
}

/** The same setting, within reach of a seller who has just thought about one listing. */
export function DefaultVisibilityRow() {
  const { data: me } = useEndpoint(getMe)
  const [open, setOpen] = useState(false)
  return (
    <>
      <RowGroup className="mt-2">
        <ListRow
          icon="settings"
          title="New listings start as"
          value={me && VISIBILITY_WORDS[me.defaultVisibility].label}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet visible={open} title="Default visibility" onClose={() => setOpen(false)}>
        <DefaultVisibilitySetting />
      </Sheet>
    </>
  )
}
