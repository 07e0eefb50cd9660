import { STARS } from '@offmarket/shared/api/reviews'
import { View } from 'react-native'
import { Icon } from '@/components/ui'

const STAR_SIZE = 16

export const Stars = ({ rating }: { rating: number }) => (
  <View accessible role="img" aria-label={`${rating} out of 5 stars`} className="flex-row gap-0.5">
    {STARS.map((star) => (
      <View key={star}>
        <Icon name="star" size={STAR_SIZE} tone="star" />
        <View
          className="absolute overflow-hidden"
          style={{ width: STAR_SIZE * Math.min(1, Math.max(0, rating - star + 1)) }}
        >
          <View style={{ width: STAR_SIZE }}>
            <Icon name="star" size={STAR_SIZE} tone="star" filled />
          </View>
        </View>
      </View>
    ))}
  </View>
)
