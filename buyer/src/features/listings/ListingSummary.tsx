import type { InvestorListingCard } from '@offmarket/shared/api/access'
import { factsOf, figuresOf } from '@offmarket/shared/listings/figures'
import {
  LISTING_STATUS_LABELS,
  PROPERTY_TYPE_LABELS,
  type ListingStatus,
} from '@offmarket/shared/vocabulary'
import { Chip, FigureTile, FigureTiles } from '@/components'

interface Props {
  listing: InvestorListingCard
}

export function StatusChip({ status }: { status: ListingStatus }) {
  const tone = status === 'active' ? 'good' : status === 'sold' ? 'accent' : 'caution'
  return <Chip tone={tone}>{LISTING_STATUS_LABELS[status]}</Chip>
}

export function FactsLine({ listing }: Props) {
  const facts = factsOf(listing).map(({ label, value }) => `${label} ${value}`)
  if (facts.length === 0) return null
  return (
    <p className="font-mono text-caption font-bold uppercase text-muted">{facts.join(' · ')}</p>
  )
}

export function ListingHeading({ listing }: Props) {
  return (
    <div className="flex flex-col gap-2">
      <div className="flex flex-wrap gap-2">
        <StatusChip status={listing.status} />
        <Chip tone="muted">{PROPERTY_TYPE_LABELS[listing.propertyType]}</Chip>
      </div>
      <h1 className="text-title">{listing.title}</h1>
      <FactsLine listing={listing} />
    </div>
  )
}

export function ListingFigures({ listing }: Props) {
  return (
    <FigureTiles>
      {figuresOf(listing).map((figure) => (
        <FigureTile key={figure.label} {...figure} />
      ))}
    </FigureTiles>
  )
}
