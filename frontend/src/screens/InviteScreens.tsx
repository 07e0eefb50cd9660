import { findInvite } from '@offmarket/shared/api/invites'
import { ApiError } from '@offmarket/shared/api/errors'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { BuyerImport, InviteDetail, InviteList, RequestQueue } from '@/features/invites'
import { useEndpoint } from '@/services/api'
import { copyText } from '@/services/clipboard'
import { SERVER_ORIGIN } from '@/services/server'
import { invitePath } from '@offmarket/shared/api/landing'

const useListingId = () => useLocalSearchParams<{ listingId?: string }>().listingId

export const InvitesScreen = () => <InviteList listingId={useListingId()} />

export const ImportScreen = () => <BuyerImport listingId={useListingId()} />

export function InviteScreen() {
  const { id, share } = useLocalSearchParams<{ id: string; share?: string }>()
  return <InviteDetail id={id} startSharing={share !== undefined} />
}

export const RequestsScreen = () => (
  <Screen title="Requests to join" backTo="/followers" scroll={false}>
    <RequestQueue />
  </Screen>
)

/** Where an invite's own URL leads when the phone hands it to the app. */
export function OpenedLinkScreen() {
  const { slug } = useLocalSearchParams<{ slug: string }>()
  const invite = useEndpoint(findInvite, { params: { slug } }, { persist: false })
  const someoneElses = invite.error instanceof ApiError && invite.error.status === 404
  return (
    <Screen title="Link">
      {someoneElses ? (
        <EmptyState
          icon="link"
          title="This is not one of your links"
          message="This app is for selling. To open the link as an investor, paste it into your browser."
          action={{
            label: 'Copy link',
            icon: 'copy',
            onPress: () => copyText(SERVER_ORIGIN + invitePath(slug), 'Link copied'),
          }}
        />
      ) : (
        <QueryView query={invite}>{({ id }) => <Redirect href={`/invite/${id}`} />}</QueryView>
      )}
    </Screen>
  )
}
