import type { Seller } from '@offmarket/shared/api/people'
import type { Reputation } from '@offmarket/shared/api/reputation'
import { STARS } from '@offmarket/shared/api/reviews'
import { describeReviews } from '@offmarket/shared/reputation/wording'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Card, Icon, IconTile, ProgressBar, Text } from '@/components/ui'
import { countOf } from '@/services/format'
import { Stars } from '../Stars'

export const BEST_FIRST = [...STARS].reverse()

function Average({ rating, basis }: { rating: number; basis: string }) {
  return rating === 0 ? (
    <View className="flex-1 flex-row items-center gap-3">
      <IconTile name="star" tone="muted" />
      <View className="flex-1">
        <Text variant="subtitle">No reviews yet</Text>
        <Text variant="caption">Investors can write one after a conversation.</Text>
      </View>
    </View>
  ) : (
    <View className="flex-1 flex-row items-center gap-4">
      <Text variant="display" className="text-[40px] leading-[48px]">
        {rating.toFixed(1)}
      </Text>
      <View className="flex-1 gap-1">
        <Stars rating={rating} />
        <Text variant="small" tone="muted">
          {basis}
        </Text>
      </View>
    </View>
  )
}

/** Opens the reputation screen. The seller's own record stands in until the figures have loaded. */
export function RatingSummary({ seller, reputation }: { seller: Seller; reputation?: Reputation }) {
  const { ratingAvg } = reputation ?? seller
  const basis = reputation ? describeReviews(reputation) : countOf(seller.reviewCount, 'review')
  return (
    <Card
      label={ratingAvg === 0 ? 'No rating yet' : `Rated ${ratingAvg} out of 5, ${basis}`}
      className="flex-row items-center gap-2 py-3"
      onPress={() => router.push('/reputation')}
    >
      <Average rating={ratingAvg} basis={basis} />
      <Icon name="chevronRight" size={18} />
    </Card>
  )
}

export function RatingCard({ reputation }: { reputation: Reputation }) {
  const { ratingAvg, reviewCount, starCounts } = reputation
  const widest = Math.max(...starCounts).toLocaleString('en-US').length
  return (
    <Card className="gap-3">
      <View className="flex-row">
        <Average rating={ratingAvg} basis={describeReviews(reputation)} />
      </View>
      {reviewCount > 0 && (
        <View className="gap-1">
          {BEST_FIRST.map((stars) => {
            const count = starCounts[stars - 1] ?? 0
            return (
              <View
                key={stars}
                accessible
                role="img"
                aria-label={`${countOf(stars, 'star')}: ${countOf(count, 'review')}`}
                className="flex-row items-center gap-1"
              >
                <Text variant="mono">{stars}</Text>
                <Icon name="star" size={12} filled />
                <ProgressBar
                  label="Share of reviews"
                  tone="caution"
                  value={count / reviewCount}
                  className="mx-2 h-2 flex-1"
                />
                {/* Padded in a fixed-width font, so that the bars end in line at any text size. */}
                <Text variant="mono" tone={count > 0 ? 'heading' : 'muted'}>
                  {count.toLocaleString('en-US').padStart(widest, '\u00a0')}
                </Text>
              </View>
            )
          })}
        </View>
      )}
    </Card>
  )
}
