import { ApiError } from '@offmarket/shared/api/errors'
import {
  getInvite,
  listInvitePeople,
  type Funnel,
  type Invite,
} from '@offmarket/shared/api/invites'
import { PREVIEW_PARAMETER } from '@offmarket/shared/api/landing'
import { nameOfLink } from '@offmarket/shared/invites/wording'
import { openURL } from 'expo-linking'
import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import {
  Button,
  Chip,
  IconButton,
  PagedList,
  QueryView,
  Screen,
  Section,
  Sheet,
  showMenu,
  Text,
} from '@/components/ui'
import { useEndpoint, useEndpointPages } from '@/services/api'
import { formatDate } from '@/services/format'
import { toast } from '@/services/toast'
import { guardsOf, joinedInWords, STATE_CHIPS } from './describe'
import { FunnelCard, STEPS, type Step } from './FunnelCard'
import { LinkFormSheet } from './LinkFormSheet'
import { PersonRow } from './PersonRow'
import { isReplaceable, RevokeSheet } from './RevokeSheet'
import { ShareButtons, SharePreview, useSharing } from './sharing'

function ShareSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const sharing = useSharing(invite.listingId)
  return (
    <Sheet
      title="Share this link"
      onClose={onClose}
      footer={<ShareButtons invite={invite} sharing={sharing} />}
    >
      <SharePreview invite={invite} sharing={sharing} />
    </Sheet>
  )
}

function Summary({ invite }: { invite: Invite }) {
  const ended = invite.revokedAt && `Ended ${formatDate(invite.revokedAt)}.`
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip {...STATE_CHIPS[invite.state]} />
        <Text
          variant="small"
          tone="muted"
        >{`${joinedInWords(invite)} · made ${formatDate(invite.createdAt)}`}</Text>
      </View>
      <Text variant="small">
        {[ended, ...guardsOf(invite)].filter(Boolean).join(' ') ||
          'Open to any verified investor, with no limit or expiry.'}
      </Text>
    </View>
  )
}

const NOBODY: Partial<Record<Step, string>> = {
  opened:
    'People show here by name once they sign in. Link previews and your own visits are not counted.',
  bought: 'A buyer shows here once they confirm the purchase.',
}

function Detail({
  invite,
  startSharing,
}: {
  invite: Invite & { funnel: Funnel }
  startSharing: boolean
}) {
  const { id, state, listingId } = invite
  const [step, setStep] = useState<Step>('opened')
  const [sheet, setSheet] = useState<'share' | 'options' | 'revoke' | null>(
    startSharing ? 'share' : null,
  )
  const close = () => setSheet(null)
  const people = useEndpointPages(listInvitePeople, { params: { id }, query: { step } })

  const usable = state !== 'revoked'
  const openMenu = () =>
    showMenu(nameOfLink(invite), [
      usable && {
        label: 'Link options',
        icon: 'pencil',
        description: 'Label, expiry, limit and approval',
        onPress: () => setSheet('options'),
      },
      {
        label: 'Preview as an investor',
        icon: 'eye',
        onPress: () =>
          void openURL(`${invite.url}#${PREVIEW_PARAMETER}=${invite.sellerId}`).catch(
            (error: Error) => toast.failure(error),
          ),
      },
      listingId !== null && {
        label: 'Open the listing',
        icon: 'house',
        onPress: () => router.push(`/listing/${listingId}`),
      },
      usable && {
        label: isReplaceable(invite) ? 'Replace link' : 'Revoke link',
        icon: 'link2Off',
        danger: true,
        onPress: () => setSheet('revoke'),
      },
    ])
  const footer =
    state === 'live' ? (
      <Button label="Share this link" icon="share2" onPress={() => setSheet('share')} />
    ) : (
      (state === 'expired' || state === 'full') && (
        <Button
          label={state === 'full' ? 'Raise the limit' : 'Extend'}
          onPress={() => setSheet('options')}
        />
      )
    )

  return (
    <Screen
      title={nameOfLink(invite)}
      subtitle={invite.own ? 'Main link' : `Link to ${invite.listingTitle ?? 'your profile'}`}
      backTo={listingId ? `/share?listingId=${listingId}` : '/share'}
      scroll={false}
      actions={<IconButton label="Link actions" icon="ellipsis" onPress={openMenu} />}
      footer={footer}
    >
      <PagedList
        query={people}
        separator="line"
        keyOf={(person) => person.id}
        renderItem={(person) => (
          <PersonRow key={person.id} person={person} open={state === 'live' || state === 'full'} />
        )}
        extraData={state}
        header={
          <>
            <Summary invite={invite} />
            <FunnelCard funnel={invite.funnel} selected={step} onSelect={setStep} />
            <Section title={`People · ${STEPS[step].label}`} className="-mb-2" />
          </>
        }
        empty={
          <Text variant="small" tone="muted" className="py-2">
            {NOBODY[step] ?? 'Nobody at this step.'}
          </Text>
        }
      />
      {sheet === 'share' && <ShareSheet invite={invite} onClose={close} />}
      {sheet === 'options' && <LinkFormSheet invite={invite} onSaved={close} onClose={close} />}
      {sheet === 'revoke' && <RevokeSheet invite={invite} onClose={close} />}
    </Screen>
  )
}

export function InviteDetail({ id, startSharing }: { id: string; startSharing: boolean }) {
  const invite = useEndpoint(getInvite, { params: { id } }, { staleTime: 0 })
  const gone = invite.error instanceof ApiError && invite.error.status === 404
  if (invite.data && !gone)
    return <Detail key={id} invite={invite.data} startSharing={startSharing} />
  return (
    <Screen title="Link">
      <QueryView query={invite}>{() => null}</QueryView>
    </Screen>
  )
}
