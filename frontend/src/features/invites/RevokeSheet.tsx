import {
  previewRevocation,
  revokeInvite,
  type Invite,
  type Revocation,
} from '@offmarket/shared/api/invites'
import { listOfNames } from '@offmarket/shared/invites/wording'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, CheckRow, Notice, QueryView, Sheet, SkeletonRows } from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { countOf } from '@/services/format'
import { toast } from '@/services/toast'

const NAMES_SHOWN = 12

const namesOf = ({ people, count }: Revocation['losing']) =>
  listOfNames({ count, first: people.slice(0, NAMES_SHOWN).map((person) => person.displayName) })

/** A profile or a live listing always has its own link, so revoking that one replaces it. */
export const isReplaceable = ({ own, state }: Invite) => own && state !== 'sold'

export function RevokeSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const params = { id: invite.id }
  const preview = useEndpoint(previewRevocation, { params }, { staleTime: 0, persist: false })
  const [removeFollowers, setRemoveFollowers] = useState(false)
  const [keepConversations, setKeepConversations] = useState(false)
  const replace = isReplaceable(invite)
  const revoke = useEndpointMutation(revokeInvite, {
    invalidates: ['followers', 'listings', 'access', 'account'],
    onSuccess({ replacement }) {
      onClose()
      toast.success(replacement ? 'Link replaced. This is the new one.' : 'Link revoked')
      if (replacement) router.replace(`/invite/${replacement.id}`)
    },
  })

  return (
    <Sheet
      title={replace ? 'Replace this link?' : 'Revoke this link?'}
      description={`It stops working for good, also for those who joined. ${replace ? 'You get a new one with the same options. ' : ''}Conversations stay.`}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={replace ? 'Replace link' : 'Revoke link'}
          disabled={!preview.data}
          loading={revoke.isPending}
          onPress={() =>
            revoke.mutate({ params, body: { removeFollowers, keepConversations, replace } })
          }
        />
      }
    >
      <QueryView query={preview} skeleton={<SkeletonRows />}>
        {({ losing, followers }) => (
          <>
            {losing.count > 0 ? (
              <Notice
                tone="caution"
                icon="eyeOff"
                title={`${countOf(losing.count, 'person', 'people')} will stop seeing this listing`}
                message={namesOf(losing)}
              />
            ) : (
              <Notice
                tone="muted"
                message={
                  removeFollowers
                    ? 'Removed followers stop seeing your listings for followers, and need your approval to come back.'
                    : 'Nobody loses a listing that they see now.'
                }
              />
            )}
            {followers.count > 0 && (
              <CheckRow
                title={`Also remove ${countOf(followers.count, 'follower')} who came by it`}
                subtitle={namesOf(followers)}
                value={removeFollowers}
                onChange={setRemoveFollowers}
              />
            )}
            {losing.inConversation + (removeFollowers ? followers.inConversation : 0) > 0 && (
              <CheckRow
                title="Give a personal link to those I am talking to"
                subtitle="They keep what they have, and get their own link by e-mail."
                value={keepConversations}
                onChange={setKeepConversations}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
