import { getConversation, type Conversation } from '@offmarket/shared/api/conversations'
import { previewOf, subjectOf } from '@offmarket/shared/chat/presentation/words'
import { router } from 'expo-router'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { Avatar, Badge, Chip, Icon, Text, VerifiedBadge } from '@/components/ui'
import { setEndpointData } from '@/services/api'
import { formatRecent } from '@/services/format'

/** What this device holds for a conversation that the server does not have yet. */
export type Unsent = 'failed' | 'sending' | 'draft'

const UNSENT_LOOKS = {
  failed: { label: 'Not sent', tone: 'bad' },
  sending: { label: 'Sending', tone: 'muted' },
  draft: { label: 'Draft', tone: 'caution' },
} as const

function chipOf({ blocked, declined }: Conversation, unsent?: Unsent) {
  if (blocked) return { label: 'Blocked', tone: 'bad' } as const
  if (unsent) return UNSENT_LOOKS[unsent]
  return declined ? ({ label: 'Declined', tone: 'muted' } as const) : undefined
}

interface RowProps {
  conversation: Conversation
  unsent?: Unsent
  /** Leaves out the listing's title, on the listing's own screen. */
  withinListing?: boolean
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  unsent,
  withinListing,
}: RowProps) {
  const { id, investorName, investorVerifiedAt, unread, lastMessageAt, lastMessage, match } =
    conversation
  const preview = match ?? previewOf(conversation, conversation.sellerId)
  const subject = subjectOf(conversation)
  const chip = chipOf(conversation, unsent)
  const when = formatRecent(lastMessageAt)

  function open() {
    setEndpointData(getConversation, { params: { id } }, conversation)
    router.push(`/conversation/${id}`)
  }

  return (
    <Pressable
      role="button"
      aria-label={[
        investorName,
        'verified',
        subject,
        unread > 0 && `${unread} unread`,
        chip?.label,
        preview,
        when,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={open}
      className="flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <Avatar name={investorName} size={withinListing ? 40 : 48} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="subtitle" numberOfLines={1} className="shrink">
            {investorName}
          </Text>
          <VerifiedBadge verifiedAt={investorVerifiedAt} />
          <Text
            variant="caption"
            tone={unread > 0 ? 'accent' : 'muted'}
            className="ml-auto shrink-0 pl-2"
          >
            {when}
          </Text>
        </View>
        {!withinListing && (
          <Text variant="caption" numberOfLines={1}>
            {subject}
          </Text>
        )}
        <View className="flex-row items-center gap-1.5">
          {lastMessage?.hasAttachment && !match && <Icon name="paperclip" size={14} />}
          <Text
            variant="small"
            strong={unread > 0}
            tone={unread > 0 ? 'heading' : 'body'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {chip && <Chip {...chip} />}
          <Badge count={unread} />
        </View>
      </View>
    </Pressable>
  )
})
