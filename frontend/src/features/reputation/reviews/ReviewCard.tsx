import type { PublicReview } from '@offmarket/shared/api/reviews'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Avatar, Card, Chip, Icon, Text } from '@/components/ui'
import { formatDate } from '@/services/format'
import { cn } from '@/theme'
import { Stars } from '../Stars'

const WRITER = 'min-h-11 flex-1 flex-row items-center gap-3'

function Writer({ review, onPress }: { review: PublicReview; onPress?: () => void }) {
  const content = (
    <>
      <Avatar name={review.investorName} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="subtitle" numberOfLines={2}>
          {review.investorName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Stars rating={review.rating} />
          <Text variant="caption">{formatDate(review.createdAt)}</Text>
        </View>
      </View>
    </>
  )
  return onPress ? (
    <Pressable role="link" onPress={onPress} className={cn(WRITER, 'active:opacity-60')}>
      {content}
    </Pressable>
  ) : (
    <View className={WRITER}>{content}</View>
  )
}

function Subject({ text, onPress }: { text: string; onPress?: () => void }) {
  const tone = onPress ? 'accent' : 'muted'
  const content = (
    <>
      <Icon name="house" size={14} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </>
  )
  return onPress ? (
    <Pressable
      role="link"
      aria-label={`About ${text}`}
      onPress={onPress}
      className="-my-3 min-h-11 flex-row items-center gap-1.5 self-start max-w-full active:opacity-60"
    >
      {content}
    </Pressable>
  ) : (
    <View className="flex-row items-center gap-1.5">{content}</View>
  )
}

interface ReviewCardProps {
  review: PublicReview
  /** The heading over the reply. */
  replyTitle: string
  /** Stands for a listing whose title the reader does not get. */
  untitled?: string
  isNew?: boolean
  onOpenInvestor?: () => void
  onOpenListing?: () => void
  /** In the top right corner. */
  action?: ReactNode
  children?: ReactNode
}

export function ReviewCard({
  review,
  replyTitle,
  untitled = 'About a listing',
  isNew,
  onOpenInvestor,
  onOpenListing,
  action,
  children,
}: ReviewCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Writer review={review} onPress={onOpenInvestor} />
        {action}
      </View>
      {(isNew || review.confirmedBuyer) && (
        <View className="flex-row flex-wrap gap-2">
          {isNew && <Chip label="New" tone="accent" />}
          {review.confirmedBuyer && <Chip label="Confirmed buyer" icon="handshake" tone="good" />}
        </View>
      )}
      <Text selectable>{review.text}</Text>
      {review.aboutListing && (
        <Subject text={review.listingTitle || untitled} onPress={onOpenListing} />
      )}
      {review.reply ? (
        <View className="gap-1 rounded-field bg-raised p-3">
          <Text variant="label" numberOfLines={1}>
            {replyTitle}
          </Text>
          <Text variant="small" selectable>
            {review.reply}
          </Text>
        </View>
      ) : null}
      {children}
    </Card>
  )
}
