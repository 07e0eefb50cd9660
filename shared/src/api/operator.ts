import * as z from 'zod'
import { idParams, requiredText, text, timestamp } from '../fields'
import { investorAccountSchema, VERIFICATION_STATES } from './accounts'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

export const VERIFICATION_DECISIONS = ['verified', 'declined', 'removed'] as const
export type VerificationDecision = (typeof VERIFICATION_DECISIONS)[number]

const investorFileSchema = investorAccountSchema
  .omit({ returnTo: true, mailUnreadMessages: true, mailNewListings: true })
  .extend({
    createdAt: timestamp,
    /** Oldest first. */
    decisions: z.array(
      z.object({
        decision: z.enum(VERIFICATION_DECISIONS),
        basis: z.string(),
        decidedAt: timestamp,
      }),
    ),
  })
export type InvestorFile = z.infer<typeof investorFileSchema>

export const listInvestors = defineEndpoint({
  method: 'GET',
  path: '/operator/investors',
  caller: 'operator',
  subject: 'account',
  summary: 'Investors, newest first, with what they sent and what was decided.',
  query: pageQuery.extend({
    verification: z.enum(VERIFICATION_STATES).optional(),
    /** An id or a whole e-mail address. */
    who: text(254).toLowerCase().optional(),
  }),
  response: pageOf(investorFileSchema),
})

const decision = (verb: string, summary: string) =>
  defineEndpoint({
    method: 'POST',
    path: `/operator/investors/:id/${verb}`,
    caller: 'operator',
    subject: 'account',
    summary,
    params: idParams,
    body: z.object({ basis: requiredText(1000, 'Say what the decision rests on.') }),
    response: investorFileSchema,
  })

export const verifyInvestor = decision('verify', 'Grant verification.')
export const declineInvestor = decision('decline', 'Decline a request. They may ask again.')
export const unverifyInvestor = decision('unverify', 'Remove verification, and with it all access.')

export const snapshotDatabase = defineEndpoint({
  method: 'POST',
  path: '/operator/snapshots',
  caller: 'operator',
  subject: 'account',
  summary: 'Write a copy of the database into the data folder, for `offmarket backup` to collect.',
  response: idParams,
})
