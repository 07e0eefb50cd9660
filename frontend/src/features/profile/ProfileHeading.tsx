import type { Seller } from '@offmarket/shared/api/people'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar, Card, Icon, Skeleton, Text } from '@/components/ui'
import { formatMonth } from '@/services/format'
import { cn } from '@/theme'

const LONG_NAME = 28

interface ProfileHeadingProps {
  seller: Pick<Seller, 'displayName' | 'photoUrl' | 'sellerType' | 'bio' | 'markets' | 'createdAt'>
  /** Under the name, such as the level. */
  badge?: ReactNode
  children?: ReactNode
}

export function ProfileHeading({ seller, badge, children }: ProfileHeadingProps) {
  const isLong = seller.displayName.length > LONG_NAME
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <Avatar name={seller.displayName} photoUrl={seller.photoUrl} size={72} />
        <View className={cn('shrink grow gap-1', isLong ? 'basis-full' : 'basis-40')}>
          <Text variant={isLong ? 'section' : 'title'} heading={2} maxFontSizeMultiplier={1.5}>
            {seller.displayName}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="caption" tone="body" strong>
              {SELLER_TYPE_LABELS[seller.sellerType]}
            </Text>
            <Text variant="caption">Since {formatMonth(seller.createdAt)}</Text>
          </View>
          {badge}
        </View>
      </View>
      {seller.bio ? <Text selectable>{seller.bio}</Text> : null}
      {seller.markets.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          {seller.markets.map((market) => (
            <View key={market} className="max-w-full flex-row items-center gap-1">
              <Icon name="mapPin" size={14} />
              <Text variant="small" tone="muted" className="shrink">
                {market}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  )
}

export const ProfileSkeleton = () => (
  <>
    <Skeleton className="h-40 rounded-card" />
    <Skeleton className="h-24 rounded-card" />
    <Skeleton className="h-24 rounded-card" />
  </>
)
