/** Listings as investors get them. Each record lists the fields that may leave the server. */
import * as z from 'zod'
import { id, idParams, timestamp } from '../fields'
import { LISTING_STATUSES, PROPERTY_TYPES } from '../vocabulary'
import { defineEndpoint } from './endpoint'
import { investorMediaSchema } from './media'
import { pageOf, pageQuery } from './page'
import { standingSchema } from './reputation'

export const APPROVAL_STATES = ['asked', 'approved', 'declined'] as const
export type ApprovalState = (typeof APPROVAL_STATES)[number]

/** Null until the investor asks or the seller decides. */
export const approvalSchema = z.enum(APPROVAL_STATES).nullable()

/** No card carries the street, so that the access log misses nobody who saw it. */
const investorListingCardSchema = z.object({
  id,
  sellerId: id,
  sellerName: z.string(),
  sellerStanding: standingSchema,
  title: z.string(),
  propertyType: z.enum(PROPERTY_TYPES),
  city: z.string(),
  region: z.string(),
  beds: z.int().nullable(),
  baths: z.number().nullable(),
  sqft: z.int().nullable(),
  askingPrice: z.int().nullable(),
  repairEstimate: z.int().nullable(),
  arv: z.int().nullable(),
  status: z.enum(LISTING_STATUSES),
  coverMediaId: id.nullable(),
  /** A signed link to the cover's thumbnail. */
  coverUrl: z.string().nullable(),
  publishedAt: timestamp,
})
export type InvestorListingCard = z.infer<typeof investorListingCardSchema>

export const investorListingSchema = investorListingCardSchema.extend({
  description: z.string(),
  /** While true, the four fields below are absent. */
  addressWithheld: z.boolean(),
  addressLine: z.string().optional(),
  postalCode: z.string().optional(),
  lat: z.number().nullable().optional(),
  lng: z.number().nullable().optional(),
  approval: approvalSchema,
  /** Photos and PDFs carry this investor's name. */
  watermark: z.boolean(),
  media: z.array(investorMediaSchema),
})
export type InvestorListing = z.infer<typeof investorListingSchema>

const asInvestor = { caller: 'verified', subject: 'listings' } as const

export const listInvestorListings = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/listings',
  summary: 'The listings that this investor may see, newest first.',
  query: pageQuery.extend({ sellerId: id.optional() }),
  response: pageOf(investorListingCardSchema),
})

export const getInvestorListing = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/listings/:id',
  summary: "One listing with its files. The view is entered in the seller's access log.",
  params: idParams,
  response: investorListingSchema,
})

export const askForAddress = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/listings/:id/address-request',
  summary: 'Ask for a withheld address. Asking again changes nothing.',
  params: idParams,
  response: investorListingSchema,
})
