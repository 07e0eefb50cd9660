import type { Seller } from '@offmarket/shared/api/people'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import { View } from 'react-native'
import { Avatar, Chip, Text } from '@/components/ui'
import { formatMonth } from '@/services/format'

export const ProfileHeading = ({ seller }: { seller: Seller }) => (
  <View className="gap-3">
    <View className="flex-row items-center gap-4">
      <Avatar name={seller.displayName} photoUrl={seller.photoUrl} size={72} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" heading={2}>
          {seller.displayName}
        </Text>
        <Text variant="small" tone="muted">
          {SELLER_TYPE_LABELS[seller.sellerType]} · Since {formatMonth(seller.createdAt)}
        </Text>
      </View>
    </View>
    <Text tone={seller.bio ? 'body' : 'muted'}>
      {seller.bio ?? 'Add a short bio, so that investors know what you sell and how you work.'}
    </Text>
    {seller.markets.length > 0 && (
      <View className="flex-row flex-wrap gap-2">
        {seller.markets.map((market) => (
          <Chip key={market} label={market} icon="mapPin" tone="muted" />
        ))}
      </View>
    )}
  </View>
)
