import { getOwnInvite } from '@offmarket/shared/api/invites'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { ListRow, QueryView, RowGroup, Screen } from '@/components/ui'
import {
  LinkFormSheet,
  RecentInvites,
  RequestsBanner,
  ShareButtons,
  SharePreview,
  useSharing,
} from '@/features/invites'
import { useEndpoint } from '@/services/api'

export function ShareScreen() {
  const { listingId } = useLocalSearchParams<{ listingId?: string }>()
  const own = useEndpoint(getOwnInvite, { body: { listingId } }, { staleTime: 0 })
  const sharing = useSharing(listingId)
  const [creating, setCreating] = useState(false)

  return (
    <Screen
      title={listingId ? 'Share listing' : 'Share profile'}
      subtitle={own.data?.listingTitle ?? undefined}
      backTo={listingId ? `/listing/${listingId}` : '/profile'}
      footer={own.data && <ShareButtons invite={own.data} sharing={sharing} />}
    >
      <RequestsBanner />
      <QueryView query={own}>
        {(invite) => <SharePreview invite={invite} sharing={sharing} />}
      </QueryView>
      {own.data && own.data.state !== 'sold' && (
        <RowGroup>
          <ListRow
            icon="plus"
            title="New link"
            subtitle="With a label, expiry, limit or approval, or for one person"
            onPress={() => setCreating(true)}
          />
          <ListRow
            icon="fileSpreadsheet"
            title="Import a buyer list"
            subtitle="One personal link for each row"
            onPress={() => router.push({ pathname: '/followers/import', params: { listingId } })}
          />
        </RowGroup>
      )}
      {own.data && <RecentInvites listingId={listingId} />}
      {creating && (
        <LinkFormSheet
          listingId={listingId}
          onClose={() => setCreating(false)}
          onSaved={({ id }) => {
            setCreating(false)
            router.push(`/invite/${id}?share=now`)
          }}
        />
      )}
    </Screen>
  )
}
