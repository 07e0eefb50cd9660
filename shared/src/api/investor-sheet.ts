/** One investor as a seller knows them, across all of the seller's listings. */
import * as z from 'zod'
import { id, idParams, queryFlag, timestamp } from '../fields'
import { INVITE_TARGETS, LISTING_STATUSES, VISIBILITIES } from '../vocabulary'
import { approvalSchema } from './access'
import { asSeller, hiddenReasonSchema, idList } from './audience'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'
import { investorSchema } from './people'

const ofInvestor = { ...asSeller, params: idParams } as const

const investorSheetSchema = investorSchema.extend({
  blocked: z.boolean(),
  followedAt: timestamp.nullable(),
  /** Their request to follow, while `POST /requests/:id` can approve it. */
  followRequest: z.object({ id, declined: z.boolean() }).nullable(),
  /** When the seller first answered them. */
  answeredAt: timestamp.nullable(),
  /** The most recent one. */
  conversationId: id.nullable(),
  firstWroteAt: timestamp.nullable(),
  /** The first of the seller's links that they opened. */
  cameBy: z
    .object({
      inviteId: id,
      target: z.enum(INVITE_TARGETS),
      label: z.string().nullable(),
      listingTitle: z.string().nullable(),
      openedAt: timestamp,
    })
    .nullable(),
  hideFuturePrivate: z.boolean(),
})
export type InvestorSheet = z.infer<typeof investorSheetSchema>

export const getInvestorSheet = defineEndpoint({
  ...ofInvestor,
  method: 'GET',
  path: '/investors/:id',
  summary: 'An investor who follows the seller, wrote to them or opened one of their links.',
  response: investorSheetSchema,
})

const listingStandingSchema = z.object({
  id,
  title: z.string(),
  status: z.enum(LISTING_STATUSES),
  visibility: z.enum(VISIBILITIES),
  hiddenReason: hiddenReasonSchema,
  /** Hidden from this person in particular, which `show` undoes. */
  hiddenByName: z.boolean(),
  needsApproval: z.boolean(),
  approval: approvalSchema,
})
export type ListingStanding = z.infer<typeof listingStandingSchema>

export const listInvestorStandings = defineEndpoint({
  ...ofInvestor,
  method: 'GET',
  path: '/investors/:id/listings',
  summary: "The seller's published listings, and whether this investor sees each.",
  query: pageQuery.extend({ visibleOnly: queryFlag.default(false) }),
  response: pageOf(listingStandingSchema),
})

const firstAnswerSchema = z.object({
  displayName: z.string(),
  answered: z.boolean(),
  /** The private listings that an answer opens, unless `hidden`. Empty once answered. */
  listings: z.array(z.object({ id, title: z.string(), hidden: z.boolean() })),
  hideFuturePrivate: z.boolean(),
})
export type FirstAnswer = z.infer<typeof firstAnswerSchema>

export const getFirstAnswer = defineEndpoint({
  ...ofInvestor,
  method: 'GET',
  path: '/investors/:id/first-answer',
  summary: "What the seller's first answer to this investor would open.",
  response: firstAnswerSchema,
})

const MAX_LISTINGS_AT_ONCE = 5000

const investorAccessChangeSchema = z.strictObject({
  hide: idList(MAX_LISTINGS_AT_ONCE),
  show: idList(MAX_LISTINGS_AT_ONCE),
  hideFuturePrivate: z.boolean().optional(),
})
export type InvestorAccessChange = z.input<typeof investorAccessChangeSchema>

export const setInvestorAccess = defineEndpoint({
  ...ofInvestor,
  method: 'PATCH',
  path: '/investors/:id/access',
  summary: 'Hide listings from this investor, or stop hiding them. `hide` wins over `show`.',
  body: investorAccessChangeSchema,
  response: investorSheetSchema,
})

const block = {
  ...ofInvestor,
  path: '/investors/:id/block',
  response: investorSheetSchema,
} as const

export const blockInvestor = defineEndpoint({
  ...block,
  method: 'POST',
  summary: 'Block an investor, also one who has never written.',
})

export const unblockInvestor = defineEndpoint({
  ...block,
  method: 'DELETE',
  summary: 'Unblock an investor, which restores all that they had.',
})
