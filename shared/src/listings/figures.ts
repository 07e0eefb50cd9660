import type { Listing } from '../api/listings'
import { formatCount, formatMoney } from '../money'

interface Figure {
  label: string
  value: string
  caption?: string
  tone?: 'good' | 'bad'
}

/** The money at the head of a listing, for its seller and investors. What is not known is left out. */
export function figuresOf(
  listing: Pick<Listing, 'askingPrice' | 'repairEstimate' | 'arv'>,
): Figure[] {
  const { askingPrice, repairEstimate, arv } = listing
  const spread =
    arv === null || askingPrice === null ? null : arv - askingPrice - (repairEstimate ?? 0)
  const figure = (cents: number | null, words: Omit<Figure, 'value'>) =>
    cents === null ? [] : [{ ...words, value: formatMoney(cents) }]
  return [
    ...figure(askingPrice, { label: 'Asking' }),
    ...figure(repairEstimate, { label: 'Repairs' }),
    ...figure(arv, { label: 'After repair', caption: "Seller's estimate" }),
    ...figure(spread, {
      label: 'Spread',
      caption: repairEstimate === null ? 'Before any repairs' : 'After price and repairs',
      tone: (spread ?? 0) < 0 ? 'bad' : 'good',
    }),
  ]
}

export function factsOf({ beds, baths, sqft }: Pick<Listing, 'beds' | 'baths' | 'sqft'>): Figure[] {
  return Object.entries({ Beds: beds, Ba: baths, Sqft: sqft }).flatMap(([label, count]) =>
    count === null ? [] : [{ label, value: formatCount(count) }],
  )
}
