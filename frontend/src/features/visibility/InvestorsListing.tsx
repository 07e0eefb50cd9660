import type { InvestorListing } from '@offmarket/shared/api/access'
import type { InvestorMedia } from '@offmarket/shared/api/media'
import { areaOf } from '@offmarket/shared/listings/area'
import { factsOf, figuresOf } from '@offmarket/shared/listings/figures'
import { fileFacts, fileLabel } from '@offmarket/shared/media/labels'
import { LEVEL_LABELS } from '@offmarket/shared/reputation/levels'
import { describeDeals, describeReviews } from '@offmarket/shared/reputation/wording'
import { PROPERTY_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  FactsLine,
  FigureStrip,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  StatusChip,
  Text,
} from '@/components/ui'
import { absoluteUrl } from '@/services/api'

/** One at a time, since the server stamps each photo that is fetched. */
function Photos({ photos }: { photos: InvestorMedia[] }) {
  const [turned, setTurned] = useState(0)
  const index = Math.min(turned, photos.length - 1)
  const url = photos[index]?.imageUrl
  if (!url) return null
  const label = `Photo ${index + 1} of ${photos.length}`
  return (
    <View>
      <View className="aspect-[4/3] overflow-hidden rounded-card bg-raised">
        {/* Never cached: the same link gives another picture once the watermark is switched. */}
        <Image
          source={{ uri: absoluteUrl(url) }}
          cachePolicy="none"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {photos.length > 1 && (
        <View className="flex-row items-center justify-between">
          <IconButton
            label="Previous photo"
            icon="chevronLeft"
            disabled={index === 0}
            onPress={() => setTurned(index - 1)}
          />
          <Text variant="caption">{label}</Text>
          <IconButton
            label="Next photo"
            icon="chevronRight"
            disabled={index === photos.length - 1}
            onPress={() => setTurned(index + 1)}
          />
        </View>
      )}
    </View>
  )
}

const WITHHELD = {
  none: 'They can ask you for the street address.',
  asked: 'They have asked for the street address.',
  declined: 'You are not sharing the street address with them.',
}

interface InvestorsListingProps {
  listing: InvestorListing
  onOpenFile(fileId: string): void
}

/** Draws the record that the investor's own request returns, and nothing else. */
export function InvestorsListing({ listing, onOpenFile }: InvestorsListingProps) {
  const { addressLine, approval, media, sellerStanding } = listing
  const area = areaOf(listing)
  const files = media.filter((file) => file.kind !== 'photo')
  return (
    <>
      <Photos
        key={String(listing.watermark)}
        photos={media.filter((file) => file.kind === 'photo')}
      />
      <View className="gap-2">
        <View className="flex-row items-center gap-2">
          <StatusChip status={listing.status} />
          <Text variant="caption">{PROPERTY_TYPE_LABELS[listing.propertyType]}</Text>
        </View>
        <Text variant="title" heading={2}>
          {listing.title}
        </Text>
        <FactsLine facts={factsOf(listing)} />
      </View>
      <RowGroup>
        {listing.addressWithheld ? (
          <ListRow
            icon="lock"
            title={area}
            subtitle={WITHHELD[approval === 'approved' ? 'none' : (approval ?? 'none')]}
          />
        ) : (
          <ListRow icon="mapPin" title={addressLine ?? ''} subtitle={area} />
        )}
        <ListRow
          icon="user"
          title={listing.sellerName}
          subtitle={[
            LEVEL_LABELS[sellerStanding.level],
            describeReviews(sellerStanding),
            describeDeals(sellerStanding),
          ].join(' · ')}
          value={
            sellerStanding.reviewCount > 0
              ? `${sellerStanding.ratingAvg.toFixed(1)} of 5`
              : undefined
          }
        />
      </RowGroup>
      <FigureStrip figures={figuresOf(listing)} />
      {listing.description ? <Text>{listing.description}</Text> : null}
      <Section
        title="Documents and videos"
        description={files.length === 0 ? 'They get none.' : undefined}
      >
        {files.length > 0 && (
          <RowGroup>
            {files.map((file) => (
              <ListRow
                key={file.id}
                icon={file.kind === 'video' ? 'video' : 'fileText'}
                title={file.fileName}
                subtitle={`${fileLabel(file)} · ${fileFacts(file)}`}
                onPress={() => onOpenFile(file.id)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  )
}
