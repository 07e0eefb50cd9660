import type { InvitePerson, Stage } from '@offmarket/shared/api/invites'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Avatar, ListRow, VerifiedBadge } from '@/components/ui'
import { formatDate } from '@/services/format'
import { AnswerButtons } from './Requests'

const STAGE_WORDS: Record<Stage, string> = {
  opened: 'Opened it, and has not joined',
  waiting_verification: 'Waiting for verification',
  waiting_approval: 'Waiting for you',
  declined: 'You declined',
  joined: 'Joined',
  wrote: 'Joined and wrote',
  bought: 'Bought',
}

export function PersonRow({
  person: { id, investor, stage, createdAt },
  open,
}: {
  person: InvitePerson
  open: boolean
}) {
  const { displayName, verified } = investor
  const mayApprove = open && verified && (stage === 'waiting_approval' || stage === 'declined')
  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} size={40} />}
        title={displayName}
        badge={verified && <VerifiedBadge verifiedAt={investor.verifiedAt} />}
        subtitle={`${STAGE_WORDS[stage]} · ${formatDate(createdAt)}`}
        onPress={verified ? () => router.push(`/investor/${investor.id}`) : undefined}
      />
      {mayApprove && (
        <View className="pb-3">
          <AnswerButtons id={id} name={displayName} declined={stage === 'declined'} />
        </View>
      )}
    </>
  )
}
