/** The editor holds text exactly as typed, so that a half-typed price survives a restart. */
import * as z from 'zod'
import type { Listing, ListingSave } from '../api/listings'
import { formatCount, parsePrice } from '../money'
import type { Visibility } from '../vocabulary'
import { listingFields } from './fields'

const { shape } = listingFields

const typedPrice = z.string().transform((typed, check) => {
  const price = parsePrice(typed)
  if ('cents' in price) return price.cents
  check.addIssue(price.problem)
  return z.NEVER
})

/** What is no number becomes -1, which the field's own rule then refuses in its own words. */
const typedNumber = (pattern: RegExp, tidy: (typed: string) => string) =>
  z.string().transform((typed) => {
    if (!typed.trim()) return null
    return pattern.test(typed.trim()) ? Number(tidy(typed)) : -1
  })

const typedCount = typedNumber(/^(\d+|\d{1,3}([, ]\d{3})+)$/, (typed) => typed.replace(/\D/g, ''))
// Some keypads offer only a decimal comma.
const typedDecimal = typedNumber(/^(\d+|\d*[.,]\d{1,2})$/, (typed) => typed.replace(',', '.'))

export interface Pin {
  lat: number
  lng: number
}

export const pinText = ({ lat, lng }: Pin): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`

const typedPin = z.string().transform((typed): Pin | null => {
  const [lat, lng] = typed.split(',').map(Number)
  return lat === undefined || lng === undefined ? null : { lat, lng }
})

export const listingForm = listingFields.extend({
  propertyType: z.string().pipe(shape.propertyType),
  beds: typedCount.pipe(shape.beds),
  baths: typedDecimal.pipe(shape.baths),
  sqft: typedCount.pipe(shape.sqft),
  askingPrice: typedPrice.pipe(shape.askingPrice),
  repairEstimate: typedPrice.pipe(shape.repairEstimate),
  arv: typedPrice.pipe(shape.arv),
  visibility: z.string().pipe(shape.visibility),
  /** Only a pin that the seller placed; the geocoder's is not theirs to edit. */
  pin: typedPin,
})

export type FormValues = z.input<typeof listingForm>
export type FormField = keyof FormValues
export type ParsedForm = z.output<typeof listingForm>

export const FORM_FIELDS = listingForm.keyof().options

const PRICE_FIELDS: FormField[] = ['askingPrice', 'repairEstimate', 'arv']

export const isPriceField = (field: FormField): boolean => PRICE_FIELDS.includes(field)

function textOf(field: FormField, value: ParsedForm[FormField]): string {
  if (value === null) return ''
  if (typeof value === 'object') return pinText(value)
  if (typeof value === 'string') return value
  return formatCount(isPriceField(field) ? value / 100 : value)
}

const eachField = (valueOf: (field: FormField) => string) =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, valueOf(field)])) as FormValues

export const blankValues = (visibility: Visibility): FormValues => ({
  ...eachField(() => ''),
  propertyType: 'single_family',
  visibility,
})

export function valuesOf(listing: Listing): FormValues {
  const { lat, lng, pinSource } = listing
  const pin = pinSource === 'device' && lat !== null && lng !== null ? { lat, lng } : null
  return eachField((field) => textOf(field, field === 'pin' ? pin : listing[field]))
}

/** The one spelling of a value: `250k` and `$250,000` give the same. Faulty text stays as it is. */
export function tidyText(field: FormField, typed: string): string {
  const parsed = listingForm.shape[field].safeParse(typed)
  return parsed.success ? textOf(field, parsed.data) : typed
}

/** The values that can be read. A faulty one is left out, so that it holds up no other. */
export function readableFields(values: Partial<FormValues>): Partial<ParsedForm> {
  const entries = FORM_FIELDS.flatMap((field) => {
    if (values[field] === undefined) return []
    const parsed = listingForm.shape[field].safeParse(values[field])
    return parsed.success ? [[field, parsed.data] as const] : []
  })
  return Object.fromEntries(entries)
}

export const saveBodyOf = ({ pin, ...fields }: Partial<ParsedForm>): ListingSave =>
  pin === undefined ? fields : { ...fields, lat: pin?.lat ?? null, lng: pin?.lng ?? null }

/** What cards and headings show of half-typed values: a faulty field counts as blank. */
export const shownFields = (values: FormValues): ParsedForm => ({
  ...listingForm.parse(blankValues('private')),
  ...readableFields(values),
})
