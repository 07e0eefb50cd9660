import { and, eq, isNull } from 'drizzle-orm'
import { conflict, invalidField, unauthorized } from '../../core/errors'
import { isUniqueViolation } from '../../db/database'
import { accounts, sessions } from '../../db/schema'
import type { Context } from '../context'
import { cancelSellerLinks, countLinkRequest, mailLink } from './mail-links'
import { hashPassword, requirePassword } from './passwords'
import { sellerRecord } from './seller-record'
import { addressTaken } from './sellers'
import { endSessionsOf } from './sessions'

export async function signedInAccount(ctx: Context, sessionId: string) {
  const [row] = await ctx.db
    .select({ account: accounts, session: sessions })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.id, sessionId))
  if (!row) throw unauthorized()
  return row
}

export async function setPassword(
  ctx: Context,
  sessionId: string,
  { password, currentPassword }: { password: string; currentPassword?: string },
) {
  const { account, session } = await signedInAccount(ctx, sessionId)
  const cameByLink = (session.mayResetUntil ?? '') > ctx.clock.now().toISOString()
  if (account.passwordHash && !cameByLink) {
    if (!currentPassword) {
      throw invalidField('currentPassword', 'Enter your current password, or ask for a new link.')
    }
    await requirePassword(ctx, account, currentPassword, 'currentPassword')
  }
  const passwordHash = await hashPassword(password)
  await ctx.transaction(async (tx) => {
    await tx.db.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id))
    // The address's owner may have ended this sign-in while the hash was being made.
    await signedInAccount(tx, sessionId)
    await endSessionsOf(tx, account.id, sessionId)
  })
}

const alreadyConfirmed = () => conflict('email_confirmed', 'This address is already confirmed.')

export async function changeEmail(
  ctx: Context,
  sessionId: string,
  { email, password }: { email: string; password: string },
) {
  const { account, session } = await signedInAccount(ctx, sessionId)
  await requirePassword(ctx, account, password)
  await countLinkRequest(ctx, email, account.id)
  return ctx.transaction(async (tx) => {
    const changed = await tx.db
      .update(accounts)
      .set({ email })
      .where(and(eq(accounts.id, account.id), isNull(accounts.emailConfirmedAt)))
      .returning({ id: accounts.id })
      .catch((error: unknown) => {
        throw isUniqueViolation(error) ? addressTaken() : error
      })
    if (changed.length === 0) throw alreadyConfirmed()
    await cancelSellerLinks(tx, account.email)
    await mailLink(tx, { role: 'seller', email, purpose: 'confirm' })
    tx.events.changed([session.partyId], ['account'])
    return sellerRecord(tx, session.partyId)
  })
}

export async function resendConfirmation(ctx: Context, sessionId: string) {
  const { account } = await signedInAccount(ctx, sessionId)
  if (account.emailConfirmedAt) throw alreadyConfirmed()
  await countLinkRequest(ctx, account.email, account.id)
  await mailLink(ctx, { role: 'seller', email: account.email, purpose: 'confirm' })
}
