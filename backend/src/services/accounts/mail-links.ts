import { MAIL_LINK_MINUTES } from '@offmarket/shared/api/accounts'
import { ApiError } from '@offmarket/shared/api/errors'
import { and, eq, gt } from 'drizzle-orm'
import { minutesFromNow } from '../../core/clock'
import { hashToken, randomToken } from '../../core/tokens'
import { mailLinks } from '../../db/schema'
import type { Context } from '../context'
import { countAttempt } from './throttle'

type Link = Omit<typeof mailLinks.$inferInsert, 'hash' | 'expiresAt'>

const LINKS_TO_ADDRESS = { name: 'links-to-address', attempts: 10, minutes: 15 }
const LINKS_FROM_CLIENT = { name: 'links-from-client', attempts: 100, minutes: 15 }

// No name or other typed text: anyone can have this mail sent to any address.
const WORDS = {
  sign_in: { subject: 'Sign in to Off Market', action: 'sign in', query: '' },
  reset: {
    subject: 'Choose a new Off Market password',
    action: 'choose a new password',
    query: '?for=reset',
  },
  confirm: {
    subject: 'Confirm your address for Off Market',
    action: 'confirm your e-mail address',
    query: '?for=confirm',
  },
}

/** `client` is the caller's network address, or their account once signed in. */
export async function countLinkRequest(ctx: Context, email: string, client: string) {
  await countAttempt(ctx, LINKS_FROM_CLIENT, client)
  await countAttempt(ctx, LINKS_TO_ADDRESS, email)
}

/** Stores a one-time link and returns its token. */
export async function issueLink(ctx: Context, link: Link) {
  const token = randomToken()
  const expiresAt = minutesFromNow(ctx.clock, MAIL_LINK_MINUTES)
  await ctx.db.insert(mailLinks).values({ ...link, hash: hashToken(token), expiresAt })
  return token
}

export function mailLink(ctx: Context, link: Link) {
  const { subject, action, query } = WORDS[link.purpose]
  const page = link.role === 'seller' ? '/sign-in-link' : '/buyer/sign-in'
  return ctx.transaction(async (tx) => {
    const text = [
      `Open this link to ${action}:`,
      `${tx.settings.publicUrl}${page}${query}#token=${await issueLink(tx, link)}`,
      `It works once, for ${MAIL_LINK_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
    ].join('\n\n')
    await tx.mail.send({ to: link.email, subject, text })
  })
}

export const linkExpired = () =>
  new ApiError(400, 'link_expired', 'This link has expired or was already used. Ask for a new one.')

const isLive = (ctx: Context, role: Link['role'], token: string) =>
  and(
    eq(mailLinks.hash, hashToken(token)),
    eq(mailLinks.role, role),
    gt(mailLinks.expiresAt, ctx.clock.now().toISOString()),
  )

export async function readLink(ctx: Context, role: Link['role'], token: string) {
  const [link] = await ctx.db
    .select()
    .from(mailLinks)
    .where(isLive(ctx, role, token))
  if (!link) throw linkExpired()
  return link
}

export async function spendLink(tx: Context, role: Link['role'], token: string) {
  const [link] = await tx.db
    .delete(mailLinks)
    .where(isLive(tx, role, token))
    .returning()
  if (!link) throw linkExpired()
  return link
}

export async function cancelSellerLinks(tx: Context, email: string) {
  await tx.db.delete(mailLinks).where(and(eq(mailLinks.email, email), eq(mailLinks.role, 'seller')))
}
