import { eq } from 'drizzle-orm'
import { isSameSecret, sign } from '../../core/tokens'
import { investors, sellers } from '../../db/schema'
import type { Context } from '../context'

const TOPICS = { mailUnreadMessages: 'unread messages', mailNewListings: 'new listings' }
type MailSwitch = keyof typeof TOPICS

const ticketFor = (ctx: Context, content: string) =>
  `${content}~${sign(ctx.signingKey, 'unsubscribe', content)}`

/** For a mail's `unsubscribeUrl`. It turns one switch off, needs no sign-in and never expires. */
export const unsubscribeUrl = (ctx: Context, partyId: string, mailSwitch: MailSwitch) =>
  `${ctx.settings.publicUrl}/unsubscribe/${ticketFor(ctx, `${partyId}~${mailSwitch}`)}`

function readTicket(ctx: Context, ticket: string) {
  const [partyId = '', mailSwitch] = ticket.split('~')
  const genuine = isSameSecret(ticket, ticketFor(ctx, `${partyId}~${mailSwitch}`))
  return genuine ? { partyId, mailSwitch: mailSwitch as MailSwitch } : undefined
}

export function describeUnsubscribe(ctx: Context, ticket: string): string | undefined {
  const choice = readTicket(ctx, ticket)
  return choice && TOPICS[choice.mailSwitch]
}

export async function unsubscribe(ctx: Context, ticket: string) {
  const choice = readTicket(ctx, ticket)
  if (!choice) return
  const { partyId, mailSwitch } = choice
  await ctx.db
    .update(investors)
    .set({ [mailSwitch]: false })
    .where(eq(investors.id, partyId))
  if (mailSwitch === 'mailUnreadMessages') {
    await ctx.db
      .update(sellers)
      .set({ [mailSwitch]: false })
      .where(eq(sellers.id, partyId))
  }
  ctx.events.changed([partyId], ['account'])
}
