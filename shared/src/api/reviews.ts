import * as z from 'zod'
import { id, idParams, requiredText, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

export const STARS = [1, 2, 3, 4, 5]

/** Names no listing, since its reader may not see that listing. */
const publicReviewSchema = z.object({
  id,
  sellerId: id,
  investorName: z.string(),
  rating: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  createdAt: timestamp,
})

const ownReviewSchema = publicReviewSchema.extend({ investorId: id, listingId: id.nullable() })

const reviewSchema = ownReviewSchema.extend({ listingTitle: z.string().nullable() })
export type Review = z.infer<typeof reviewSchema>

const BAD_RATING = 'Choose from 1 to 5 stars.'

export const reviewFields = z.object({
  rating: z.int(BAD_RATING).min(1, BAD_RATING).max(5, BAD_RATING),
  text: requiredText(2000, 'Say how it went.'),
})

const reviewInput = reviewFields.extend({ sellerId: id, listingId: id.nullish() })
export type ReviewInput = z.output<typeof reviewInput>

const asSeller = { caller: 'seller', subject: 'reputation' } as const
const asInvestor = { caller: 'verified', subject: 'reputation' } as const

export const listReviews = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/reviews',
  summary: "The seller's reviews, newest first.",
  query: pageQuery,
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
  query: pageQuery,
  response: pageOf(publicReviewSchema),
})

export const getReviewChance = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/conversations/:id/review',
  summary: 'Whether this conversation lets the investor write a review, and of which listing.',
  params: idParams,
  response: z.object({
    state: z.enum(['unanswered', 'open', 'written']),
    listingId: id.nullable(),
  }),
})
