import type * as accountsApi from '@offmarket/shared/api/accounts'
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import type * as api from '@offmarket/shared/api/operator'
import { and, eq, inArray, or, sql } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { accounts, investors, sellers, verificationDecisions } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { sellersKnownBy } from '../access/policy'
import type { Context } from '../context'
import { resumeWaitingJoins, type AwaitedLink } from '../invites/joins'
import { tellOperator } from '../operator-notice'
import { investorAccount, lockInvestor, selectInvestors } from './investors'
import { countAttempt } from './throttle'

const REQUESTS = { name: 'verification-requests', attempts: 10, minutes: 60 }

export async function requestVerification(
  ctx: Context,
  investorId: string,
  details: ParsedRequest<typeof accountsApi.requestVerification>['body'],
) {
  await countAttempt(ctx, REQUESTS, investorId)
  const command = `offmarket investors verify ${investorId} --basis "what you checked"`
  return ctx.transaction(async (tx) => {
    const { verified, displayName, email } = await lockInvestor(tx, investorId)
    if (verified) throw conflict('already_verified', 'You are already verified.')
    await tx.db
      .update(investors)
      .set({ ...details, verification: 'pending', requestedAt: tx.clock.now().toISOString() })
      .where(eq(investors.id, investorId))
    const facts = [displayName, email, details.company, details.phone, details.note].join('\n')
    const text = `To grant this request, run:\n${command}\n\nThe investor wrote:\n${facts}\n`
    await tellOperator(tx, {
      subject: 'An investor asks for verification',
      listedBy: 'investors',
      ids: { investorId },
      text,
    })
    tx.events.changed([investorId], ['account'])
    return investorAccount(tx, investorId)
  })
}

export async function listInvestors(
  ctx: Context,
  { verification, who, ...query }: ParsedRequest<typeof api.listInvestors>['query'],
) {
  const paging = newestFirst(query, investors.createdAt, investors.id)
  const rows = await selectInvestors(ctx)
    .where(
      and(
        paging.where,
        verification && eq(investors.verification, verification),
        who ? or(eq(accounts.email, who), sql`${investors.id}::text = ${who}`) : undefined,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  const decisions = await ctx.db
    .select()
    .from(verificationDecisions)
    .where(
      inArray(
        verificationDecisions.investorId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(verificationDecisions.id)
  const files = rows.map((row) => ({
    ...row,
    decisions: decisions.filter(({ investorId }) => investorId === row.id),
  }))
  return paging.page(files, (file) => [file.createdAt, file.id])
}

const OUTCOMES = {
  verified: {
    subject: 'You are verified on Off Market',
    text: 'You can now open the links that sellers sent you:',
  },
  declined: {
    subject: 'Your Off Market request was declined',
    text: 'We could not verify you this time. You can ask again, with more detail:',
  },
  removed: {
    subject: 'Your Off Market verification has ended',
    text: 'Listings and conversations are closed to you until you are verified again. You can ask here:',
  },
}

/** Each link that they waited on and that is still live, and any other page that they last had open. */
function waysBack(origin: string, awaited: AwaitedLink[], lastPage: string | null) {
  const ways = awaited
    .filter(({ live }) => live)
    .map(({ sellerName, path }) => `From ${sellerName}:\n${origin}${path}`)
  if (lastPage && !awaited.some(({ path }) => path === lastPage)) ways.push(origin + lastPage)
  return ways.join('\n\n') || `${origin}/buyer`
}

export async function decide(
  ctx: Context,
  investorId: string,
  decision: api.VerificationDecision,
  basis: string,
) {
  await changingAudience(ctx, { investorId }, async (tx) => {
    const before = await lockInvestor(tx, investorId)
    if (decision === 'declined' && before.verified) {
      throw conflict('already_verified', 'This investor is verified. Unverify them instead.')
    }
    const decidedAt = tx.clock.now().toISOString()
    const verified = decision === 'verified'
    await tx.db.insert(verificationDecisions).values({ investorId, decision, basis, decidedAt })
    await tx.db
      .update(investors)
      .set({
        verified,
        verification: decision,
        verifiedAt: verified ? (before.verifiedAt ?? decidedAt) : null,
      })
      .where(eq(investors.id, investorId))
    const awaited = verified ? await resumeWaitingJoins(tx, investorId) : []

    const known = await tx.db
      .select({ id: sellers.id })
      .from(sellers)
      .where(inArray(sellers.id, sellersKnownBy(investorId)))
    tx.events.changed(
      [investorId, ...known.map(({ id }) => id)],
      [
        'account',
        'listings',
        'media',
        'access',
        'conversations',
        'invites',
        'followers',
        'reputation',
      ],
    )
    if (before.verification === decision) return
    const { subject, text } = OUTCOMES[decision]
    const links = waysBack(tx.settings.publicUrl, awaited, before.returnTo)
    await tx.mail.send({ to: before.email, subject, text: `${text}\n\n${links}\n` })
  })
  const { items } = await listInvestors(ctx, { who: investorId, limit: 1 })
  return found(items[0], 'investor')
}
