import * as z from 'zod'
import { id, idParams, queryFlag, requiredText, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

export const STARS = [1, 2, 3, 4, 5]

const publicReviewSchema = z.object({
  id,
  sellerId: id,
  investorName: z.string(),
  rating: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  /** Its writer confirmed buying this listing or, for a review without one, any of the seller's. */
  confirmedBuyer: z.boolean(),
  aboutListing: z.boolean(),
  /** Null without a listing, after its deletion and, for an investor, while they cannot see it. */
  listingTitle: z.string().nullable(),
  createdAt: timestamp,
})
export type PublicReview = z.infer<typeof publicReviewSchema>

const ownReviewSchema = publicReviewSchema.extend({ investorId: id, listingId: id.nullable() })

const reviewSchema = ownReviewSchema.extend({
  listingRemoved: z.boolean(),
  /** `open`: the operator has yet to decide. `kept`: they let the review stand. */
  report: z.enum(['open', 'kept']).nullable(),
})
export type Review = z.infer<typeof reviewSchema>

export const reviewChanceSchema = z.object({
  /** `removed`: the operator took it down, and it cannot be written again. */
  state: z.enum(['unanswered', 'open', 'written', 'removed']),
  listingId: id.nullable(),
})
export type ReviewChance = z.infer<typeof reviewChanceSchema>

const BAD_RATING = 'Choose from 1 to 5 stars.'

export const reviewFields = z.object({
  rating: z.int(BAD_RATING).min(1, BAD_RATING).max(5, BAD_RATING),
  text: requiredText(2000, 'Say how it went.'),
})

const reviewInput = reviewFields.extend({ sellerId: id, listingId: id.nullish() })
export type ReviewInput = z.output<typeof reviewInput>

const publicReviewQuery = pageQuery.extend({
  stars: z.coerce.number<number>(BAD_RATING).pipe(reviewFields.shape.rating).optional(),
  confirmedBuyer: queryFlag.optional(),
})
const reviewQuery = publicReviewQuery.extend({ unanswered: queryFlag.optional() })
export type ReviewQuery = z.output<typeof reviewQuery>

const asSeller = { caller: 'seller', subject: 'reputation' } as const
const asInvestor = { caller: 'verified', subject: 'reputation' } as const

export const listReviews = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/reviews',
  summary: "The seller's reviews, newest first. Filters combine.",
  query: reviewQuery,
  response: pageOf(reviewSchema),
})

export const replyToReview = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/reviews/:id/reply',
  summary: 'Post the one public reply to a review.',
  params: idParams,
  body: z.object({ reply: requiredText(2000, 'Write your reply.') }),
  response: reviewSchema,
})

export const reportReview = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/reviews/:id/report',
  summary: 'Report a review to the operator. It stays up unless they remove it.',
  params: idParams,
  body: z.object({ reason: requiredText(1000, 'Say what is wrong with this review.') }),
  response: reviewSchema,
})

export const previewReviews = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/me/profile/reviews',
  summary: "The seller's reviews as a new follower gets them.",
  query: publicReviewQuery,
  response: pageOf(publicReviewSchema),
})

const reviewRequestSchema = z.object({
  /** Only `open` lets the seller ask. */
  state: z.enum(['unanswered', 'open', 'asked', 'reviewed', 'blocked']),
  askedAt: timestamp.nullable(),
})
export type ReviewRequest = z.infer<typeof reviewRequestSchema>

const onRequest = {
  ...asSeller,
  path: '/conversations/:id/review-request',
  params: idParams,
  response: reviewRequestSchema,
} as const

export const getReviewRequest = defineEndpoint({
  ...onRequest,
  method: 'GET',
  summary: 'Whether the seller can ask for a review in this conversation.',
})

export const requestReview = defineEndpoint({
  ...onRequest,
  method: 'POST',
  summary: 'Ask for a review, once per conversation, with a fixed message that offers no reward.',
})

export const writeReview = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/reviews',
  summary: 'Review a seller who has answered: once per listing, and once without a listing.',
  body: reviewInput,
  response: ownReviewSchema,
})

export const listSellerReviews = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/sellers/:id/reviews',
  summary: 'The reviews on a profile that the investor sees, newest first.',
  params: idParams,
  query: publicReviewQuery,
  response: pageOf(publicReviewSchema),
})

export const getReviewChance = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/conversations/:id/review',
  summary: 'Whether this conversation lets the investor write a review, and of which listing.',
  params: idParams,
  response: reviewChanceSchema,
})
