import type { Listing } from '../api/listings'
import { formatCount, formatMoney } from '../money'

interface Figure {
  label: string
  value: string
  caption?: string
  tone?: 'good' | 'bad'
}

const shown = (cents: number | null) => (cents === null ? '—' : formatMoney(cents))

/** The strip of money at the head of a listing, the same for its seller and for investors. */
export function figuresOf(
  listing: Pick<Listing, 'askingPrice' | 'repairEstimate' | 'arv'>,
): Figure[] {
  const { askingPrice, repairEstimate, arv } = listing
  const spread =
    arv === null || askingPrice === null ? null : arv - askingPrice - (repairEstimate ?? 0)
  return [
    { label: 'Asking', value: shown(askingPrice) },
    { label: 'Repairs', value: shown(repairEstimate) },
    { label: 'After repair', value: shown(arv), caption: "Seller's estimate" },
    {
      label: 'Spread',
      value: shown(spread),
      caption: repairEstimate === null ? 'Before any repairs' : 'After price and repairs',
      tone: spread === null ? undefined : spread < 0 ? 'bad' : 'good',
    },
  ]
}

export function factsOf({ beds, baths, sqft }: Pick<Listing, 'beds' | 'baths' | 'sqft'>): Figure[] {
  return Object.entries({ Beds: beds, Ba: baths, Sqft: sqft }).flatMap(([label, count]) =>
    count === null ? [] : [{ label, value: formatCount(count) }],
  )
}
