import { getReach, type Invite } from '@offmarket/shared/api/invites'
import { suggestedMessage } from '@offmarket/shared/invites/wording'
import { namesStreet } from '@offmarket/shared/listings/street'
import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import {
  Button,
  Icon,
  IconButton,
  Notice,
  QueryView,
  Skeleton,
  Text,
  TextField,
} from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { copyText } from '@/services/clipboard'
import { shareText } from '@/services/sharing'
import { toast } from '@/services/toast'
import { guardsOf, STATE_CHIPS } from './describe'
import { LocalLinkNotice } from './LocalLinkNotice'
import { QrSheet } from './QrSheet'
import { ReachCard } from './ReachCard'

/** What `SharePreview` and `ShareButtons` have in common, for a link to the profile or a listing. */
export function useSharing(listingId: string | null | undefined) {
  const reach = useEndpoint(
    getReach,
    { query: { listingId: listingId ?? undefined } },
    { staleTime: 0 },
  )
  const [typed, setMessage] = useState<string>()
  return {
    reach,
    message: typed ?? (reach.data ? suggestedMessage(reach.data.listing) : ''),
    setMessage,
  }
}

interface SharingProps {
  invite: Invite
  sharing: ReturnType<typeof useSharing>
}

export function SharePreview({ invite, sharing: { reach, message, setMessage } }: SharingProps) {
  const street = reach.data?.listing?.addressLine
  return (
    <>
      {invite.state !== 'live' && (
        <Notice
          tone="caution"
          title={STATE_CHIPS[invite.state].label}
          message="Nobody new can join by this link."
          actions={[{ label: 'See the link', onPress: () => router.push(`/invite/${invite.id}`) }]}
        />
      )}
      <LocalLinkNotice url={invite.url} />
      <QueryView query={reach} skeleton={<Skeleton className="h-36 rounded-card" />}>
        {(data) => <ReachCard reach={data} guards={guardsOf(invite)} />}
      </QueryView>
      <View className="gap-2">
        <TextField
          label="Message"
          multiline
          maxLength={1000}
          value={message}
          onChangeText={setMessage}
        />
        <View className="flex-row items-center gap-2 px-1">
          <Icon name="link" size={14} />
          <Text variant="caption" selectable numberOfLines={1} className="flex-1 font-mono">
            {invite.url}
          </Text>
        </View>
      </View>
      {street && namesStreet(message, street) ? (
        <Notice
          tone="caution"
          message="Your message names the street. Anyone it is forwarded to can read that, verified or not."
        />
      ) : null}
    </>
  )
}

export function ShareButtons({ invite, sharing: { reach, message } }: SharingProps) {
  const [showingQr, setShowingQr] = useState(false)
  // The seller is told what a link opens before it can leave the phone.
  const disabled = invite.state !== 'live' || !reach.data
  const share = () =>
    shareText([message.trim(), invite.url].filter(Boolean).join('\n')).catch((error: Error) =>
      toast.failure(error),
    )
  const side = { kind: 'outline', disabled, className: 'h-[52px] w-[52px]' } as const
  return (
    <View className="flex-row items-center gap-2">
      <Button label="Share" icon="share2" disabled={disabled} onPress={share} className="flex-1" />
      <IconButton
        {...side}
        label="Copy link"
        icon="copy"
        onPress={() => copyText(invite.url, 'Link copied')}
      />
      <IconButton {...side} label="Show QR code" icon="qrCode" onPress={() => setShowingQr(true)} />
      {showingQr && <QrSheet url={invite.url} onClose={() => setShowingQr(false)} />}
    </View>
  )
}
