import * as z from 'zod'
import { id, idParams, timestamp } from '../fields'
import { asSeller, crowdSchema, personSchema } from './audience'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

/** What an investor did. */
export const VISIT_KINDS = ['viewed', 'saw_address', 'opened_document', 'asked_address'] as const

export const ACCESS_EVENT_KINDS = [
  ...VISIT_KINDS,
  'approved',
  'declined',
  'approval_taken_back',
  'gained',
  'lost',
  'status',
  'visibility',
  'address_audience',
  'watermark',
  'narrowing',
  'document_audience',
] as const

const accessEventSchema = z.object({
  id,
  kind: z.enum(ACCESS_EVENT_KINDS),
  /** Empty for a change of a setting. */
  who: crowdSchema,
  /** The setting's new value; for `gained` the audience reason; for `lost` the hidden reason. */
  value: z.string().nullable(),
  /** As the file was named then. It outlives the file. */
  fileName: z.string().nullable(),
  createdAt: timestamp,
})
export type AccessEvent = z.infer<typeof accessEventSchema>

export const listAccessLog = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/listings/:id/log',
  summary: 'What investors opened and each change of access, newest first.',
  params: idParams,
  query: pageQuery.extend({ investorId: id.optional() }),
  response: pageOf(accessEventSchema),
})

const visitorSchema = personSchema.extend({
  views: z.int(),
  firstSawAddressAt: timestamp.nullable(),
  documents: z.array(z.string()),
  lastSeenAt: timestamp,
  seesListing: z.boolean(),
})
export type Visitor = z.infer<typeof visitorSchema>

export const listVisitors = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/listings/:id/visitors',
  summary: 'The access log summed up per person, latest visitor first.',
  params: idParams,
  query: pageQuery,
  response: pageOf(visitorSchema),
})
