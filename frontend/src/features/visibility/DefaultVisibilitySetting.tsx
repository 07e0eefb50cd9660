import { getMe } from '@offmarket/shared/api/accounts'
import { setDefaultVisibility } from '@offmarket/shared/api/audience'
import { Choice } from '@/components/ui'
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
