import type { Tokens } from '@offmarket/shared/api/accounts'
import { and, eq, gt, inArray, ne, or, sql, type SQL } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { minutesFromNow } from '../../core/clock'
import { unauthorized } from '../../core/errors'
import { hashToken, randomToken, sign } from '../../core/tokens'
import { accessTokens, investors, sessions } from '../../db/schema'
import type { Context } from '../context'
import { noteActivity } from '../reputation/activity'

const ACCESS_MINUTES = 15
const IDLE_MINUTES = 90 * 24 * 60

type NewSession = Pick<
  typeof sessions.$inferInsert,
  'accountId' | 'role' | 'partyId' | 'mayResetUntil'
>

export interface HeldTokens {
  accessToken?: string
  refreshToken?: string
}

async function grant(tx: Context, sessionId: string, refreshToken: string): Promise<Tokens> {
  const accessToken = sign(tx.signingKey, 'access', refreshToken)
  const expiresAt = minutesFromNow(tx.clock, ACCESS_MINUTES)
  await tx.db
    .insert(accessTokens)
    .values({ hash: hashToken(accessToken), sessionId, expiresAt })
    .onConflictDoUpdate({ target: accessTokens.hash, set: { expiresAt } })
  return { accessToken, refreshToken }
}

export async function startSession(tx: Context, session: NewSession): Promise<Tokens> {
  const id = randomUUID()
  const refreshToken = randomToken()
  const expiresAt = minutesFromNow(tx.clock, IDLE_MINUTES)
  await tx.db
    .insert(sessions)
    .values({ ...session, id, refreshHash: hashToken(refreshToken), expiresAt })
  if (session.role === 'seller') await noteActivity(tx, session.partyId)
  return grant(tx, id, refreshToken)
}

const hasRefreshHash = (hash: string) =>
  sql`(${or(eq(sessions.refreshHash, hash), eq(sessions.previousRefreshHash, hash))})`

const hasRefreshToken = (token: string) => hasRefreshHash(hashToken(token))

/** The successor is derived from the token, so a repeat after a lost reply gets the same pair. */
export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const successor = sign(ctx.signingKey, 'refresh', refreshToken)
  return ctx.transaction(async (tx) => {
    const [session] = await tx.db
      .update(sessions)
      .set({
        previousRefreshHash: hashToken(refreshToken),
        refreshHash: hashToken(successor),
        expiresAt: minutesFromNow(tx.clock, IDLE_MINUTES),
      })
      .where(
        and(hasRefreshToken(refreshToken), gt(sessions.expiresAt, tx.clock.now().toISOString())),
      )
      .returning({ id: sessions.id, role: sessions.role, partyId: sessions.partyId })
    if (!session) throw unauthorized('Your sign-in has ended. Sign in again.')
    if (session.role === 'seller') await noteActivity(tx, session.partyId)
    return grant(tx, session.id, successor)
  })
}

const prepareIdentify = (db: Context['db']) =>
  db
    .select({
      sessionId: sessions.id,
      role: sessions.role,
      partyId: sessions.partyId,
      verified: sql<boolean>`coalesce(${investors.verified}, false)`,
    })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .leftJoin(investors, eq(investors.id, sessions.partyId))
    .where(
      and(
        eq(accessTokens.hash, sql.placeholder('hash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('identify')

/** Every request and socket runs it, and building the query costs more than running it. */
const identifyQueries = new WeakMap<Context['db'], ReturnType<typeof prepareIdentify>>()

export async function identify({ db, clock }: Context, accessToken: string) {
  const query = identifyQueries.get(db) ?? prepareIdentify(db)
  identifyQueries.set(db, query)
  const [identity] = await query.execute({
    hash: hashToken(accessToken),
    now: clock.now().toISOString(),
  })
  return identity
}

/** Matches the sessions that these tokens belong to, and none if there are no tokens. */
export function heldBy(ctx: Context, { accessToken = '', refreshToken = '' }: HeldTokens) {
  const byAccessToken = ctx.db
    .select({ id: accessTokens.sessionId })
    .from(accessTokens)
    .where(eq(accessTokens.hash, hashToken(accessToken)))
  const byRefreshToken = ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(hasRefreshToken(refreshToken))
  return inArray(sessions.id, sql`(${byAccessToken} union ${byRefreshToken})`)
}

export async function endSessions(ctx: Context, which: SQL) {
  const ended = await ctx.db.delete(sessions).where(which).returning({ id: sessions.id })
  ctx.events.disconnect(ended.map(({ id }) => id))
}

export function endSessionsOf(ctx: Context, accountId: string, keptSessionId?: string) {
  const owned = eq(sessions.accountId, accountId)
  return endSessions(
    ctx,
    keptSessionId ? sql`${owned} and ${ne(sessions.id, keptSessionId)}` : owned,
  )
}

/** A hash can end a sign-in, and proves nothing else: `heldBy` never takes one. */
export function signOut(ctx: Context, held: HeldTokens & { refreshTokenSha256?: string }) {
  const hash = Buffer.from(held.refreshTokenSha256 ?? '', 'hex').toString('base64url')
  return endSessions(ctx, hash ? hasRefreshHash(hash) : heldBy(ctx, held))
}
