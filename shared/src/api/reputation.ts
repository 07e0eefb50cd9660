import * as z from 'zod'
import { timeInput, timestamp } from '../fields'
import { LEVELS } from '../reputation/levels'
import { defineEndpoint } from './endpoint'

/** The short form of a seller's figures, which each listing carries. */
export const standingSchema = z.object({
  level: z.enum(LEVELS),
  /** 0 while there are no reviews. */
  ratingAvg: z.number(),
  reviewCount: z.int(),
  /** How many investors the reviews come from. */
  reviewerCount: z.int(),
  dealsClosed: z.int(),
  /** How many of those deals their buyer confirmed. */
  dealsConfirmed: z.int(),
})
export type Standing = z.infer<typeof standingSchema>

/** The same for the seller and for investors. */
export const reputationSchema = standingSchema.extend({
  /** How many reviews gave 1 star, 2 stars, and so on to 5. */
  starCounts: z.array(z.int()),
  confirmedReviewCount: z.int(),
  confirmingBuyerCount: z.int(),
  /** The mean of each investor's latest rating, which levels go by. */
  reviewerRating: z.number(),
  /** Twelve UTC months as `YYYY-MM`, ending with the present one. Deals go by when they were sold. */
  months: z.array(z.object({ month: z.string(), reviews: z.int(), deals: z.int() })),
  /** A busy seller's are reused for a few minutes: see `BUSY_CONVERSATIONS`. */
  answers: z.object({
    /** How many count so far. Below three, the two figures are null. */
    conversations: z.int(),
    /** A whole percentage, rounded down. */
    rate: z.int().nullable(),
    /** Also null when none was answered. */
    medianSeconds: z.int().nullable(),
  }),
  memberSince: timestamp,
  /** To the hour. */
  lastActiveAt: timestamp,
})
export type Reputation = z.infer<typeof reputationSchema>

const asSeller = { caller: 'seller', subject: 'reputation' } as const

export const getReputation = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/me/reputation',
  summary: "The seller's own figures.",
  response: reputationSchema.extend({ unansweredReviewCount: z.int() }),
})

export const MAX_NEWS = 100

const newsSchema = z.object({
  reviews: z.int(),
  followers: z.int(),
  /** What was created after these is new. */
  reviewsSeenAt: timestamp,
  followersSeenAt: timestamp,
})
export type News = z.infer<typeof newsSchema>

export const getNews = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/me/news',
  summary: `How many reviews and followers the seller has not seen, each counted up to ${MAX_NEWS}.`,
  response: newsSchema,
})

export const markNewsSeen = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/me/news/seen',
  summary:
    'Mark reviews or followers seen on every device, up to the `createdAt` of the newest one ' +
    'shown, or else up to now. The mark never moves back.',
  body: z.object({
    kind: z.enum(['reviews', 'followers'], 'Use one of: reviews, followers.'),
    upTo: timeInput.optional(),
  }),
  response: newsSchema,
})
export type SeenMark = z.output<typeof markNewsSeen.body>
