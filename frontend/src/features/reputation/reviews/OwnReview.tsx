import type { Review } from '@offmarket/shared/api/reviews'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Button, Icon, IconButton, Text } from '@/components/ui'
import { ReviewCard } from './ReviewCard'

const REPORT_STATES = {
  open: 'Reported. It stays up until a decision is made.',
  kept: 'Your report was read, and the review stands.',
}

interface OwnReviewProps {
  review: Review
  isNew: boolean
  onReply(): void
  onReport(): void
}

/** A review with what the seller can do about it. */
export function OwnReview({ review, isNew, onReply, onReport }: OwnReviewProps) {
  const { investorId, investorName, listingId, listingRemoved, reply, report } = review
  return (
    <ReviewCard
      review={review}
      isNew={isNew}
      action={
        !report && (
          <IconButton
            icon="flag"
            tone="muted"
            label={`Report the review by ${investorName}`}
            className="-mr-2 -mt-1 self-start"
            onPress={onReport}
          />
        )
      }
      replyTitle="Your reply"
      untitled={listingRemoved ? 'Listing removed' : 'Untitled listing'}
      onOpenInvestor={() => router.push(`/investor/${investorId}`)}
      onOpenListing={
        listingId && !listingRemoved ? () => router.push(`/listing/${listingId}`) : undefined
      }
    >
      {report && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="flag" size={14} tone={report === 'open' ? 'caution' : 'muted'} />
          <Text variant="caption" className="flex-1">
            {REPORT_STATES[report]}
          </Text>
        </View>
      )}
      {!reply && (
        <Button
          kind="outline"
          size="small"
          icon="reply"
          label={`Reply to ${investorName}`}
          text="Reply"
          className="self-start"
          onPress={onReply}
        />
      )}
    </ReviewCard>
  )
}
