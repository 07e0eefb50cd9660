import * as z from 'zod'
import { id, idParams, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'
import { investorSchema } from './people'

const asSeller = { caller: 'seller', subject: 'invites' } as const

const joinRequestSchema = z.object({
  id,
  investor: investorSchema,
  /** Why it needs the seller: `follow` is a request to follow, the others are joins. */
  reason: z.enum(['follow', 'approval_link', 'someone_elses_link', 'removed_before']),
  /** What approving gives. */
  grants: z.enum(['follow', 'listing']),
  inviteId: id.nullable(),
  linkLabel: z.string().nullable(),
  listingTitle: z.string().nullable(),
  createdAt: timestamp,
})
export type JoinRequest = z.infer<typeof joinRequestSchema>

export const listRequests = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/requests',
  summary: 'Joins and requests to follow that wait for you, newest first.',
  query: pageQuery,
  response: pageOf(joinRequestSchema).extend({ total: z.int() }),
})

export const answerRequest = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/requests/:id',
  summary: 'Approve or decline. A declined request can still be approved.',
  params: idParams,
  body: z.object({ approve: z.boolean() }),
  response: z.object({ id, approved: z.boolean() }),
})
