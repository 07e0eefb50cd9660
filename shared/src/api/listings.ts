import * as z from 'zod'
import { id, idParams, text, timestamp } from '../fields'
import { listingFields } from '../listings/fields'
import { ADDRESS_AUDIENCES, LISTING_STATUSES, PROPERTY_TYPES, VISIBILITIES } from '../vocabulary'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

/** `device`: the seller stood there. `geocoder`: looked up from the typed address. */
export const PIN_SOURCES = ['device', 'geocoder'] as const

/** A listing as its seller sees it. */
const listingSchema = z.object({
  id,
  sellerId: id,
  title: z.string(),
  propertyType: z.enum(PROPERTY_TYPES),
  addressLine: z.string(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  pinSource: z.enum(PIN_SOURCES).nullable(),
  /** The pin marks the postal code's area, not the property. */
  pinApproximate: z.boolean(),
  beds: z.int().nullable(),
  baths: z.number().nullable(),
  sqft: z.int().nullable(),
  askingPrice: z.int().nullable(),
  repairEstimate: z.int().nullable(),
  arv: z.int().nullable(),
  description: z.string(),
  visibility: z.enum(VISIBILITIES),
  status: z.enum(LISTING_STATUSES),
  /** Set whenever the listing has a ready photo. */
  coverMediaId: id.nullable(),
  /** A signed link to the cover's thumbnail. It changes, so cache it by `coverMediaId`. */
  coverUrl: z.string().nullable(),
  shareSlug: z.string().nullable(),
  version: z.int(),
  addressAudience: z.enum(ADDRESS_AUDIENCES),
  /** "Only these" is on. */
  narrowed: z.boolean(),
  watermark: z.boolean(),
  /** How many investors see it now. */
  audienceCount: z.int(),
  /** How many of them wait for the withheld address. */
  addressRequests: z.int(),
  buyerId: id.nullable(),
  buyerOnly: z.boolean(),
  publishedAt: timestamp.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
})
export type Listing = z.infer<typeof listingSchema>

const statusField = z.enum(LISTING_STATUSES, `Use one of: ${LISTING_STATUSES.join(', ')}.`)
const search = text(100).optional()

function degrees(limit: number) {
  const message = `Use degrees from -${limit} to ${limit}.`
  return z.number(message).min(-limit, message).max(limit, message).nullish()
}

const asSeller = { caller: 'seller', subject: 'listings' } as const

export const listListings = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/listings',
  summary: 'Your listings, newest first. `q` searches the title and the address.',
  query: pageQuery.extend({ status: statusField.optional(), q: search }),
  response: pageOf(listingSchema),
})

export const countListings = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/listing-counts',
  summary: 'How many of your listings are in each status.',
  query: z.object({ q: search }),
  response: z.record(z.enum(LISTING_STATUSES), z.int()),
})

export const getListing = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/listings/:id',
  summary: 'One of your listings.',
  params: idParams,
  response: listingSchema,
})

export const saveListing = defineEndpoint({
  ...asSeller,
  method: 'PUT',
  path: '/listings/:id',
  summary:
    'Create a draft under an id of your own, or update a listing. A field left out stays as it ' +
    'is. An update carries the `version` it read; a stale one gets 409 `stale_version` unless it ' +
    'repeats what is stored. `lat` and `lng` set the pin, and null hands it back to the geocoder.',
  params: idParams,
  body: listingFields
    .partial()
    .extend({
      lat: degrees(90),
      lng: degrees(180),
      version: z.int('Send the version that you read.').min(0).nullish(),
    })
    .refine(({ lat, lng }) => (lat == null) === (lng == null), {
      path: ['lat'],
      error: 'Give both lat and lng, or neither.',
    }),
  response: listingSchema,
})
export type ListingSave = z.output<typeof saveListing.body>

export const changeListingStatus = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/listings/:id/status',
  summary:
    'Move a listing to another status; asking for its present one changes nothing. Publishing ' +
    'takes `quiet` (no mail to followers) and `exceptInvestorIds` (hidden from these people from ' +
    'the start). Selling takes `buyerId` and `buyerOnly`.',
  params: idParams,
  body: z.object({
    status: statusField,
    quiet: z.boolean().optional(),
    exceptInvestorIds: z.array(id).max(5000).optional(),
    buyerId: id.nullish(),
    buyerOnly: z.boolean().optional(),
  }),
  response: listingSchema,
})
export type StatusChange = z.output<typeof changeListingStatus.body>

export const deleteListing = defineEndpoint({
  ...asSeller,
  method: 'DELETE',
  path: '/listings/:id',
  summary: 'Delete a draft or withdrawn listing and its files. Its conversations are kept.',
  params: idParams,
})
