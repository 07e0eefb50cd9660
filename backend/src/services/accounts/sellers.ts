import type * as api from '@offmarket/shared/api/accounts'
import { MAIL_LINK_MINUTES } from '@offmarket/shared/api/accounts'
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import { ApiError } from '@offmarket/shared/api/errors'
import { and, eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { minutesFromNow } from '../../core/clock'
import { conflict } from '../../core/errors'
import { accounts, sellers, sessions } from '../../db/schema'
import type { Context } from '../context'
import { countLinkRequest, linkExpired, mailLink, readLink, spendLink } from './mail-links'
import { hashPassword, isRightPassword, requirePassword } from './passwords'
import { sellerRecord } from './seller-record'
import { endSessionsOf, heldBy, startSession, type HeldTokens } from './sessions'
import { countAttempt, forgiveAttempt } from './throttle'

const SIGN_UPS = { name: 'sign-ups', attempts: 100, minutes: 60 }
const GUESSES_FROM_CLIENT = { name: 'guesses-from-client', attempts: 100, minutes: 15 }

export function addressTaken() {
  const message = 'An account with this address exists. Sign in, or ask for an e-mail link.'
  return conflict('email_taken', message, { email: message })
}

function wrongCredentials() {
  const message = 'The e-mail address or password is wrong.'
  return new ApiError(401, 'wrong_credentials', message, { password: message })
}

const accountsAt = (ctx: Context, email: string) =>
  ctx.db
    .select({
      accountId: accounts.id,
      sellerId: sellers.id,
      email: accounts.email,
      passwordHash: accounts.passwordHash,
      confirmedAt: accounts.emailConfirmedAt,
    })
    .from(accounts)
    .innerJoin(sellers, eq(sellers.authId, accounts.id))
    .where(and(eq(accounts.email, email), eq(accounts.role, 'seller')))

async function signedIn(
  tx: Context,
  { accountId, sellerId }: { accountId: string; sellerId: string },
  mayResetUntil?: string,
) {
  const tokens = await startSession(tx, {
    accountId,
    role: 'seller',
    partyId: sellerId,
    mayResetUntil,
  })
  return { ...tokens, seller: await sellerRecord(tx, sellerId) }
}

export async function signUp(
  ctx: Context,
  { email, password, city, ...profile }: ParsedRequest<typeof api.signUp>['body'],
  client: string,
) {
  await countAttempt(ctx, SIGN_UPS, client)
  const passwordHash = await hashPassword(password)
  return ctx.transaction(async (tx) => {
    const createdAt = tx.clock.now().toISOString()
    const [account] = await tx.db
      .insert(accounts)
      .values({ role: 'seller', email, passwordHash, createdAt })
      .onConflictDoNothing()
      .returning({ id: accounts.id })
    if (!account) throw addressTaken()
    const sellerId = randomUUID()
    await tx.db
      .insert(sellers)
      .values({ ...profile, id: sellerId, authId: account.id, markets: [city], createdAt })
    await mailLink(tx, { role: 'seller', email, purpose: 'confirm' })
    return signedIn(tx, { accountId: account.id, sellerId })
  })
}

export async function signIn(
  ctx: Context,
  { email, password }: ParsedRequest<typeof api.signIn>['body'],
  client: string,
) {
  await countAttempt(ctx, GUESSES_FROM_CLIENT, client)
  const [account] = await accountsAt(ctx, email)
  if (!(await isRightPassword(ctx, account ?? { email }, password))) throw wrongCredentials()
  return ctx.transaction(async (tx) => {
    // A reset while the hash was being checked must not leave this sign-in standing.
    const [current] = await accountsAt(tx, email).for('share', { of: accounts })
    if (!current || current.passwordHash !== account?.passwordHash) throw wrongCredentials()
    await forgiveAttempt(tx, GUESSES_FROM_CLIENT, client)
    return signedIn(tx, current)
  })
}

export async function requestSignInLink(
  ctx: Context,
  { email, purpose }: ParsedRequest<typeof api.requestSignInLink>['body'],
  client: string,
) {
  await countLinkRequest(ctx, email, client)
  const [account] = await accountsAt(ctx, email)
  if (account) await mailLink(ctx, { role: 'seller', email, purpose })
}

type LinkProof = HeldTokens & { token: string; password?: string }

/** Whether the reader of a confirmation mail is also the one who made the account. */
async function madeTheAccount(ctx: Context, { token, password, ...held }: LinkProof) {
  const link = await readLink(ctx, 'seller', token)
  const [account] = await accountsAt(ctx, link.email)
  if (link.purpose !== 'confirm' || !account) return false
  if (!password) {
    const own = and(eq(sessions.accountId, account.accountId), heldBy(ctx, held))
    return (await ctx.db.$count(sessions, own)) > 0
  }
  await requirePassword(ctx, account, password)
  return true
}

export async function confirmSignInLink(ctx: Context, proof: LinkProof) {
  const trusted = await madeTheAccount(ctx, proof)
  return ctx.transaction(async (tx) => {
    const link = await spendLink(tx, 'seller', proof.token)
    const [account] = await accountsAt(tx, link.email).for('update', { of: accounts })
    if (!account) throw linkExpired()
    // Someone else may have signed up with this address, and must not keep a way in.
    const takesOver = !account.confirmedAt && !trusted
    if (takesOver) await endSessionsOf(tx, account.accountId)
    const passwordHash = takesOver ? null : account.passwordHash
    await tx.db
      .update(accounts)
      .set({ passwordHash, emailConfirmedAt: account.confirmedAt ?? tx.clock.now().toISOString() })
      .where(eq(accounts.id, account.accountId))
    tx.events.changed([account.sellerId], ['account'])
    return {
      ...(await signedIn(tx, account, minutesFromNow(tx.clock, MAIL_LINK_MINUTES))),
      mustSetPassword: passwordHash === null || link.purpose === 'reset',
    }
  })
}
