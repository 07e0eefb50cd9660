import * as z from 'zod'
import { text } from '../fields'
import { formatCount, MAX_PRICE_CENTS, PRICE_PROBLEMS } from '../money'
import { PROPERTY_TYPES, VISIBILITIES } from '../vocabulary'

const MAX_DESCRIPTION_LENGTH = 5000

const price = z
  .number('Give the amount as a number of cents.')
  .min(0, PRICE_PROBLEMS.negative)
  .max(MAX_PRICE_CENTS, PRICE_PROBLEMS.tooHigh)
  .refine((cents) => cents % 100 === 0, PRICE_PROBLEMS.cents)
  .nullable()

function quantity(max: number, step: number, example: string) {
  const message = `Enter a number like ${example}, up to ${formatCount(max)}.`
  return z
    .number(message)
    .min(0, message)
    .max(max, message)
    .refine((value) => value % step === 0, message)
    .nullable()
}

/** What the editor edits. A change to any of these raises the listing's `version`. */
export const listingFields = z.object({
  title: text(120),
  propertyType: z.enum(PROPERTY_TYPES, 'Choose a property type.'),
  addressLine: text(200),
  city: text(100),
  region: text(100),
  postalCode: text(20),
  beds: quantity(999, 1, '3'),
  baths: quantity(999, 0.25, '2 or 2.5'),
  sqft: quantity(1_000_000_000, 1, '1,500'),
  askingPrice: price,
  repairEstimate: price,
  arv: price,
  description: text(MAX_DESCRIPTION_LENGTH),
  visibility: z.enum(VISIBILITIES, 'Choose who can see this.'),
})

export type ListingFields = z.output<typeof listingFields>
export type ListingField = keyof ListingFields

export const LISTING_FIELDS = listingFields.keyof().options

export const LISTING_FIELD_LABELS: Record<ListingField, string> = {
  title: 'Title',
  propertyType: 'Property type',
  addressLine: 'Street address',
  city: 'City',
  region: 'State',
  postalCode: 'Postal code',
  beds: 'Beds',
  baths: 'Baths',
  sqft: 'Square feet',
  askingPrice: 'Asking price',
  repairEstimate: 'Estimated repairs',
  arv: 'After-repair value',
  description: 'Description',
  visibility: 'Who can see this',
}
