import type { Review } from '@offmarket/shared/api/reviews'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Button, Icon, Text } from '@/components/ui'
import { cn } from '@/theme'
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
  const { investorName, listingId, listingRemoved, reply, report } = review
  return (
    <ReviewCard
      review={review}
      isNew={isNew}
      replyTitle="Your reply"
      untitled={listingRemoved ? 'Listing removed' : 'Untitled listing'}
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
      {(!reply || !report) && (
        <View className={cn('flex-row items-center', reply && '-my-2')}>
          {!reply && (
            <Button
              kind="outline"
              size="small"
              icon="reply"
              label={`Reply to ${investorName}`}
              text="Reply"
              onPress={onReply}
            />
          )}
          {!report && (
            <Button
              kind="ghost"
              size="small"
              label={`Report the review by ${investorName}`}
              text="Report"
              className="-mr-2 ml-auto px-2"
              onPress={onReport}
            />
          )}
        </View>
      )}
    </ReviewCard>
  )
}
