import type * as api from '@offmarket/shared/api/accounts'
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import { found, invalidField } from '../../core/errors'
import { accounts, investors } from '../../db/schema'
import type { Context } from '../context'
import { countLinkRequest, mailLink, spendLink } from './mail-links'
import { startSession } from './sessions'

export const selectInvestors = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(investors), email: accounts.email })
    .from(investors)
    .innerJoin(accounts, eq(accounts.id, investors.authId))

export async function investorAccount(ctx: Context, investorId: string) {
  const [investor] = await selectInvestors(ctx).where(eq(investors.id, investorId))
  return found(investor, 'investor')
}

export async function lockInvestor(tx: Context, investorId: string) {
  const [investor] = await selectInvestors(tx)
    .where(eq(investors.id, investorId))
    .for('no key update', { of: investors })
  return found(investor, 'investor')
}

export async function requestInvestorLink(
  ctx: Context,
  request: ParsedRequest<typeof api.requestInvestorLink>['body'],
  client: string,
) {
  await countLinkRequest(ctx, request.email, client)
  await mailLink(ctx, { ...request, role: 'investor', purpose: 'sign_in' })
}

export function confirmInvestorLink(ctx: Context, token: string) {
  return ctx.transaction(async (tx) => {
    const { email, displayName, returnTo } = await spendLink(tx, 'investor', token)
    const now = tx.clock.now().toISOString()
    const [account] = await tx.db
      .insert(accounts)
      .values({ role: 'investor', email, emailConfirmedAt: now, createdAt: now })
      .onConflictDoUpdate({ target: [accounts.email, accounts.role], set: { email } })
      .returning({ id: accounts.id })
    const accountId = found(account, 'account').id
    const [investor] = await tx.db
      .insert(investors)
      .values({ authId: accountId, displayName: displayName ?? '', returnTo, createdAt: now })
      .onConflictDoUpdate({
        target: investors.authId,
        set: {
          returnTo: sql`case when not ${investors.verified}
            then coalesce(excluded.return_to, ${investors.returnTo}) end`,
        },
      })
      .returning()
    const record = { ...found(investor, 'investor'), email }
    const tokens = await startSession(tx, { accountId, role: 'investor', partyId: record.id })
    return { ...tokens, investor: record, returnTo }
  })
}

export function updateInvestor(
  ctx: Context,
  investorId: string,
  changes: ParsedRequest<typeof api.updateInvestorMe>['body'],
) {
  return ctx.transaction(async (tx) => {
    const investor = await lockInvestor(tx, investorId)
    const { displayName = investor.displayName } = changes
    const nameIsFixed = investor.verified || investor.verification === 'pending'
    if (nameIsFixed && displayName !== investor.displayName) {
      throw invalidField('displayName', 'Your verification is under this name, so it stays.')
    }
    await tx.db
      .update(investors)
      .set({ ...changes, displayName })
      .where(eq(investors.id, investorId))
    tx.events.changed([investorId], ['account'])
    return investorAccount(tx, investorId)
  })
}
