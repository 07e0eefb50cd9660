import * as z from 'zod'
import { id, idParams, queryFlag, requiredText, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

const reviewReportSchema = z.object({
  id,
  reason: z.string(),
  createdAt: timestamp,
  closedAt: timestamp.nullable(),
  outcome: z.string().nullable(),
  /** Whether closing this report removed the review. */
  removed: z.boolean(),
  sellerId: id,
  sellerName: z.string(),
  investorId: id,
  investorName: z.string(),
  review: z.object({
    id,
    rating: z.int(),
    text: z.string(),
    reply: z.string().nullable(),
    createdAt: timestamp,
  }),
})
export type ReviewReport = z.infer<typeof reviewReportSchema>

const asOperator = { caller: 'operator', subject: 'reputation' } as const

export const listReviewReports = defineEndpoint({
  ...asOperator,
  method: 'GET',
  path: '/operator/review-reports',
  summary: 'Open reports of reviews, or closed ones, newest first.',
  query: pageQuery.extend({ closed: queryFlag.default(false) }),
  response: pageOf(reviewReportSchema),
})

export const getReviewReport = defineEndpoint({
  ...asOperator,
  method: 'GET',
  path: '/operator/review-reports/:id',
  summary: 'A report with the review that it is about.',
  params: idParams,
  response: reviewReportSchema,
})

export const closeReviewReport = defineEndpoint({
  ...asOperator,
  method: 'POST',
  path: '/operator/review-reports/:id/close',
  summary: 'Close a report with its reason. `remove` takes the review off the profile for good.',
  params: idParams,
  body: z.object({
    outcome: requiredText(1000, 'Say what was decided.'),
    remove: z.boolean().default(false),
  }),
  response: reviewReportSchema,
})
export type ReviewVerdict = z.output<typeof closeReviewReport.body>
