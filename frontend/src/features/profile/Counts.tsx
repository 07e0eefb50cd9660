import type { Seller } from '@offmarket/shared/api/people'
import { View } from 'react-native'
import { Card, Text } from '@/components/ui'
import { cn } from '@/theme'

const COUNTS = [
  { field: 'followerCount', one: 'Follower', many: 'Followers' },
  { field: 'activeListingCount', one: 'Active listing', many: 'Active listings' },
  { field: 'dealsClosed', one: 'Deal closed', many: 'Deals closed' },
] as const

type Counted = Pick<Seller, 'activeListingCount' | 'dealsClosed'> & { followerCount: number | null }

/** A count that is null, since the seller hides it, is left out. */
export const Counts = ({ seller }: { seller: Counted }) => (
  <Card className="flex-row px-0 py-3">
    {COUNTS.filter(({ field }) => seller[field] !== null).map(({ field, one, many }, at) => (
      <View
        key={field}
        accessible
        className={cn('flex-1 items-center px-1', at > 0 && 'border-l border-divider')}
      >
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {seller[field]?.toLocaleString('en-US')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
          {seller[field] === 1 ? one : many}
        </Text>
      </View>
    ))}
  </Card>
)
