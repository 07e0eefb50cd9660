import type { Seller } from '@offmarket/shared/api/people'
import { STARS } from '@offmarket/shared/api/reviews'
import { View } from 'react-native'
import { Card, Icon, IconTile, Text } from '@/components/ui'
import { countOf } from '@/services/format'

const STAR_SIZE = 16

export const Stars = ({ rating }: { rating: number }) => (
  <View accessible role="img" aria-label={`${rating} out of 5 stars`} className="flex-row gap-0.5">
    {STARS.map((star) => (
      <View key={star}>
        <Icon name="star" size={STAR_SIZE} tone="caution" />
        <View
          className="absolute overflow-hidden"
          style={{ width: STAR_SIZE * Math.min(1, Math.max(0, rating - star + 1)) }}
        >
          <View style={{ width: STAR_SIZE }}>
            <Icon name="star" size={STAR_SIZE} tone="caution" filled />
          </View>
        </View>
      </View>
    ))}
  </View>
)

export const RatingSummary = ({ seller }: { seller: Seller }) => (
  <Card className="flex-row items-center gap-4">
    {seller.reviewCount === 0 ? (
      <>
        <IconTile name="star" tone="muted" />
        <View className="flex-1">
          <Text variant="subtitle">No reviews yet</Text>
          <Text variant="small" tone="muted">
            Investors can review you once you have answered them.
          </Text>
        </View>
      </>
    ) : (
      <>
        <Text variant="display">{seller.ratingAvg.toFixed(1)}</Text>
        <View className="flex-1 gap-1">
          <Stars rating={seller.ratingAvg} />
          <Text variant="small" tone="muted">
            {countOf(seller.reviewCount, 'review')}
          </Text>
        </View>
      </>
    )}
  </Card>
)
