import { getMe } from '@offmarket/shared/api/accounts'
import type { Seller } from '@offmarket/shared/api/people'
import { updateMe } from '@offmarket/shared/api/profile'
import { SwitchRow } from '@/components/ui'
import { setEndpointData, useEndpointMutation } from '@/services/api'

export function UnreadMailRow({ seller }: { seller: Seller }) {
  const save = useEndpointMutation(updateMe, {
    onSuccess: (saved) => setEndpointData(getMe, undefined, saved),
  })
  return (
    <SwitchRow
      icon="mail"
      title="Unread messages"
      subtitle={
        seller.emailConfirmed
          ? 'An e-mail when a message stays unread.'
          : 'An e-mail when a message stays unread. It says who wrote once your address is confirmed.'
      }
      value={
        save.isPending
          ? save.variables.body?.mailUnreadMessages === true
          : seller.mailUnreadMessages
      }
      onChange={(mailUnreadMessages) => save.mutate({ body: { mailUnreadMessages } })}
    />
  )
}
