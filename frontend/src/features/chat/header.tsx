import type { Conversation } from '@offmarket/shared/api/conversations'
import { subjectOf } from '@offmarket/shared/chat/presentation/words'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import { Avatar, Icon, Text, VerifiedBadge } from '@/components/ui'

interface Props {
  conversation: Conversation
}

export function ConversationTitle({
  conversation: { investorId, investorName, investorVerifiedAt },
}: Props) {
  return (
    <Pressable
      role="link"
      aria-label={`About ${investorName}`}
      onPress={() => router.push(`/investor/${investorId}`)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
    >
      <Avatar name={investorName} size={38} />
      <View className="flex-1">
        <Text
          variant="subtitle"
          heading={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="font-heading"
        >
          {investorName}
        </Text>
        <VerifiedBadge verifiedAt={investorVerifiedAt} withText />
      </View>
    </Pressable>
  )
}

const STRIP = 'min-h-11 flex-row items-center gap-2.5 border-y border-divider bg-card px-4'

export function ListingLink({ conversation }: Props) {
  const { listingId, listingRemoved } = conversation
  const subject = subjectOf(conversation)
  if (!listingId) {
    return (
      <View className={STRIP}>
        <Icon name={listingRemoved ? 'archive' : 'messageCircle'} size={16} />
        <Text variant="small" tone="muted">
          {subject}
        </Text>
      </View>
    )
  }
  return (
    <Pressable
      role="link"
      aria-label={`Open listing: ${subject}`}
      onPress={() => router.push(`/listing/${listingId}`)}
      className={`${STRIP} active:opacity-70`}
    >
      <Icon name="house" tone="accent" size={16} />
      <Text variant="small" tone="heading" strong numberOfLines={1} className="flex-1">
        {subject}
      </Text>
      <Icon name="chevronRight" size={16} />
    </Pressable>
  )
}
