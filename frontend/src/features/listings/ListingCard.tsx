import type { ListingFields } from '@offmarket/shared/listings/fields'
import { factsOf } from '@offmarket/shared/listings/figures'
import { formatMoney } from '@offmarket/shared/money'
import { LISTING_STATUS_LABELS, type ListingStatus } from '@offmarket/shared/vocabulary'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Badge, Card, FactsLine, Icon, Skeleton, StatusChip, Text } from '@/components/ui'
import { addressOf, titleOf } from './wording'

interface ListingCardProps {
  fields: ListingFields
  status: ListingStatus
  unread: number
  /** Fills the top of the card. Without one the card is compact. */
  cover?: ReactNode
  audience: ReactNode
  /** Chips for what needs the seller, such as unsaved changes. */
  flags?: ReactNode
  onPress(): void
}

export function ListingCard({
  fields,
  status,
  unread,
  cover,
  audience,
  flags,
  onPress,
}: ListingCardProps) {
  const title = titleOf(fields)
  const address = addressOf(fields)
  const price = fields.askingPrice ? formatMoney(fields.askingPrice) : undefined
  const spoken = [title, price, LISTING_STATUS_LABELS[status], unread > 0 && `${unread} unread`]

  return (
    <Card label={spoken.filter(Boolean).join(', ')} onPress={onPress} className="p-0">
      {cover && <View className="aspect-[2/1] overflow-hidden rounded-t-[13px]">{cover}</View>}
      <View className="gap-1 px-4 py-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-0.5">
          {price ? (
            <Text variant="figure">{price}</Text>
          ) : (
            <Text variant="mono" tone="muted">
              No price yet
            </Text>
          )}
          <StatusChip status={status} />
        </View>
        <Text variant="subtitle" numberOfLines={2}>
          {title}
        </Text>
        {address ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {address}
          </Text>
        ) : null}
        <FactsLine facts={factsOf(fields)} />
        {flags && <View className="flex-row flex-wrap gap-2 pt-1.5">{flags}</View>}
      </View>
      <View className="min-h-11 flex-row items-center gap-3 border-t border-divider px-4 py-2">
        <View className="flex-1">{audience}</View>
        {unread > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="messageCircle" tone="accent" size={16} />
            <Badge count={unread} />
          </View>
        )}
      </View>
    </Card>
  )
}

export function ListingCardSkeleton() {
  return (
    <View className="gap-3">
      {[0, 1].map((key) => (
        <Card key={key} className="gap-2.5">
          <Skeleton className="h-40" />
          <Skeleton className="h-6 w-32" />
          <Skeleton className="h-4 w-56" />
        </Card>
      ))}
    </View>
  )
}
