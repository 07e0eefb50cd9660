import * as z from 'zod'
import { id, idParams, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'
import { reviewChanceSchema } from './reviews'

const saleSchema = z.object({
  listingId: id,
  soldAt: timestamp,
  buyerId: id.nullable(),
  buyerName: z.string().nullable(),
  /** Nobody but the buyer still sees the listing. */
  buyerOnly: z.boolean(),
  /** From then on the buyer cannot be changed. */
  confirmedAt: timestamp.nullable(),
})
export type Sale = z.infer<typeof saleSchema>

const onSale = {
  caller: 'seller',
  subject: 'reputation',
  path: '/listings/:id/sale',
  params: idParams,
  response: saleSchema,
} as const

export const getSale = defineEndpoint({
  ...onSale,
  method: 'GET',
  summary: 'Whom a sold listing went to, and whether they have confirmed it.',
})

export const changeSale = defineEndpoint({
  ...onSale,
  method: 'PATCH',
  summary:
    'Name the buyer from any conversation, or correct or clear the name, until they confirm. ' +
    'What is left out stays as it is.',
  body: z.object({ buyerId: id.nullish(), buyerOnly: z.boolean().optional() }),
})
export type SaleChange = z.output<typeof changeSale.body>

/** A sale as its named buyer gets it, whether or not they still see the listing. */
const purchaseSchema = z.object({
  listingId: id,
  /** Null while they cannot see the listing. */
  listingTitle: z.string().nullable(),
  sellerId: id,
  sellerName: z.string(),
  soldAt: timestamp,
  confirmedAt: timestamp.nullable(),
  /** The review that would carry the badge. */
  review: reviewChanceSchema,
})
export type Purchase = z.infer<typeof purchaseSchema>

const asInvestor = { caller: 'verified', subject: 'reputation' } as const

export const listPurchases = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/purchases',
  summary: 'Sales that name this investor as the buyer, newest first.',
  query: pageQuery.extend({
    sellerId: id.optional(),
    listingId: id.optional(),
  }),
  response: pageOf(purchaseSchema),
})
export type PurchaseQuery = z.output<typeof listPurchases.query>

export const confirmPurchase = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/listings/:id/confirm-purchase',
  summary: 'Confirm a sale as its named buyer, blocked or not. Confirming again changes nothing.',
  params: idParams,
  response: purchaseSchema,
})

export const denyPurchase = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/listings/:id/deny-purchase',
  summary: 'Take your name off a sale that you have not confirmed.',
  params: idParams,
})
