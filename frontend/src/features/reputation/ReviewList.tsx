import { listReviews, type Review } from '@offmarket/shared/api/reviews'
import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Avatar, Button, Card, EmptyState, PagedList, Text } from '@/components/ui'
import { useEndpointPages } from '@/services/api'
import { formatDate } from '@/services/format'
import { Stars } from './Rating'
import { ReplySheet } from './ReplySheet'

const ReviewCard = ({ review, onReply }: { review: Review; onReply(): void }) => (
  <Card className="gap-3">
    <View className="flex-row items-center gap-3">
      <Avatar name={review.investorName} size={40} />
      <View className="flex-1">
        <Text variant="subtitle">{review.investorName}</Text>
        <Text variant="caption" tone="muted">
          {[formatDate(review.createdAt), review.listingTitle].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Stars rating={review.rating} />
    </View>
    <Text>{review.text}</Text>
    {review.reply ? (
      <View className="gap-1 border-l-2 border-accent pl-3">
        <Text variant="label" tone="muted">
          Your reply
        </Text>
        <Text variant="small">{review.reply}</Text>
      </View>
    ) : (
      <Button
        kind="outline"
        size="small"
        icon="reply"
        label={`Reply to ${review.investorName}`}
        text="Reply"
        className="self-start"
        onPress={onReply}
      />
    )}
  </Card>
)

export function ReviewList() {
  const reviews = useEndpointPages(listReviews)
  const [answering, setAnswering] = useState<Review>()
  return (
    <>
      <PagedList
        query={reviews}
        separator="gap"
        keyOf={({ id }) => id}
        renderItem={(review) => <ReviewCard review={review} onReply={() => setAnswering(review)} />}
        empty={
          <EmptyState
            icon="star"
            title="No reviews yet"
            message="Investors can review you once you have answered them in a conversation."
            action={{
              label: 'Share profile',
              icon: 'share2',
              onPress: () => router.push('/share'),
            }}
          />
        }
      />
      {answering && <ReplySheet review={answering} onClose={() => setAnswering(undefined)} />}
    </>
  )
}
