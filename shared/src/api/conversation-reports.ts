import * as z from 'zod'
import { messageSchema } from '../chat/message'
import { id, idParams, queryFlag, requiredText, timestamp } from '../fields'
import { reportSchema } from './conversations'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

const asOperator = { caller: 'operator', subject: 'conversations' } as const

const reportFileSchema = reportSchema.extend({
  sellerId: id,
  sellerName: z.string(),
  investorId: id,
  investorName: z.string(),
  closedAt: timestamp.nullable(),
  outcome: z.string().nullable(),
})
export type ReportFile = z.infer<typeof reportFileSchema>

export const listReports = defineEndpoint({
  ...asOperator,
  method: 'GET',
  path: '/operator/reports',
  summary: 'Open reports, or closed ones, newest first.',
  query: pageQuery.extend({ closed: queryFlag.default(false) }),
  response: pageOf(reportFileSchema),
})

export const getReport = defineEndpoint({
  ...asOperator,
  method: 'GET',
  path: '/operator/reports/:id',
  summary: 'A report, with the last 200 messages sent before it was made.',
  params: idParams,
  response: reportFileSchema.extend({ messages: z.array(messageSchema) }),
})

export const closeReport = defineEndpoint({
  ...asOperator,
  method: 'POST',
  path: '/operator/reports/:id/close',
  summary: 'Close a report with its outcome.',
  params: idParams,
  body: z.object({ outcome: requiredText(1000, 'Say what was decided.') }),
  response: reportFileSchema,
})
