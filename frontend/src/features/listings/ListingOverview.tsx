import type { ListingFields } from '@offmarket/shared/listings/fields'
import { factsOf, figuresOf } from '@offmarket/shared/listings/figures'
import {
  LISTING_STATUS_LABELS,
  PROPERTY_TYPE_LABELS,
  type ListingStatus,
} from '@offmarket/shared/vocabulary'
import { View } from 'react-native'
import { FactsLine, FigureStrip, Skeleton, StatusChip, Text } from '@/components/ui'
import { cn } from '@/theme'
import { addressOf, titleOf } from './wording'

export function ListingHeading({
  fields,
  status,
}: {
  fields: ListingFields
  status: ListingStatus
}) {
  const address = addressOf(fields)
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2.5 pb-1">
          <StatusChip status={status} />
          <Text variant="label">{PROPERTY_TYPE_LABELS[fields.propertyType]}</Text>
        </View>
        <Text variant="title" heading={2}>
          {titleOf(fields)}
        </Text>
        {address ? (
          <Text tone="muted" selectable>
            {address}
          </Text>
        ) : null}
        <FactsLine facts={factsOf(fields)} />
      </View>
      <FigureStrip figures={figuresOf(fields)} />
    </>
  )
}

const STAGES: ListingStatus[] = ['draft', 'active', 'under_contract', 'sold']

/** How far the deal has come. A withdrawn listing is at no stage. */
export function ProgressRail({ status }: { status: ListingStatus }) {
  const reached = STAGES.indexOf(status)
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {STAGES.map((stage, at) => (
        <View key={stage} className="shrink grow gap-1.5">
          <View className={cn('h-1 rounded-full', at <= reached ? 'bg-accent' : 'bg-muted/25')} />
          <Text
            variant="caption"
            tone={at === reached ? 'heading' : 'muted'}
            strong={at === reached}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {LISTING_STATUS_LABELS[stage]}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function ListingSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-56 rounded-card" />
      <Skeleton className="h-7 w-56" />
      <Skeleton className="h-4 w-44" />
      <Skeleton className="h-40 rounded-card" />
    </View>
  )
}
