import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm'
import { accounts, conversations, investors, sellers } from '../../db/schema'
import { mayDealWith } from '../access/policy'
import { unsubscribeUrl } from '../accounts/unsubscribe'
import type { Context } from '../context'
import { SIDES, type Participant } from './parties'

const UNREAD_FOR_MS = 10 * 60_000
/** How long the server may be down without a mail being skipped. */
const LOOK_BACK_MS = 24 * 60 * 60_000
const CLAIM_LIMIT = 500

interface UnreadNotice {
  recipient: Participant
  email: string
  confirmedAt: string | null
  /** Each conversation with a message that has waited too long, and who wrote it. */
  waiting: { conversationId: string; senderName: string }[]
}

/** Marks conversations as mailed about, which holds until that message has been read. */
async function claimConversations(tx: Context, role: Participant['role']) {
  const side = SIDES[role]
  const [readSeq, party] = [conversations[side.readSeq], conversations[side.party]]
  const ago = (ms: number) => new Date(tx.clock.now().getTime() - ms).toISOString()
  const firstUnread = (column: 'seq' | 'created_at') => sql`(select m.${sql.raw(column)}
    from messages m where m.conversation_id = ${conversations.id} and m.seq > ${readSeq}
    and m.sender_id <> ${party} order by m.seq limit 1)`
  const due = await tx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        gt(conversations.activeMinute, ago(LOOK_BACK_MS)),
        gt(conversations[side.unread], 0),
        lte(conversations[side.mailedSeq], readSeq),
        mayDealWith(conversations.sellerId, conversations.investorId),
        lte(firstUnread('created_at'), ago(UNREAD_FOR_MS)),
      ),
    )
    .orderBy(party)
    .limit(CLAIM_LIMIT)
    .for('no key update', { skipLocked: true })
  const ids = due.map((row) => row.id)
  await tx.db
    .update(conversations)
    .set({ [side.mailedSeq]: firstUnread('seq') })
    .where(inArray(conversations.id, ids))
  return ids
}

/** One notice for each person who wants them. */
async function claimUnread(tx: Context, role: Participant['role']) {
  const ids = await claimConversations(tx, role)
  const [reader, writer] = role === 'seller' ? [sellers, investors] : [investors, sellers]
  const rows = await tx.db
    .select({
      id: reader.id,
      email: accounts.email,
      confirmedAt: accounts.emailConfirmedAt,
      waiting: sql<UnreadNotice['waiting']>`json_agg(json_build_object(
        'conversationId', ${conversations.id}, 'senderName', ${writer.displayName}))`,
    })
    .from(conversations)
    .innerJoin(sellers, eq(sellers.id, conversations.sellerId))
    .innerJoin(investors, eq(investors.id, conversations.investorId))
    .innerJoin(accounts, eq(accounts.id, reader.authId))
    .where(and(inArray(conversations.id, ids), eq(reader.mailUnreadMessages, true)))
    .groupBy(reader.id, accounts.id)
  const notices = rows.map(({ id, ...row }): UnreadNotice => ({ ...row, recipient: { role, id } }))
  return { notices, more: ids.length === CLAIM_LIMIT }
}

function compose(ctx: Context, { recipient, email, confirmedAt, waiting }: UnreadNotice) {
  const base =
    ctx.settings.publicUrl +
    (recipient.role === 'seller' ? '/conversation' : '/buyer/conversations')
  // An unconfirmed address may be mistyped, and so a stranger's.
  const lines = waiting.map(
    ({ senderName, conversationId }) =>
      `${confirmedAt ? `From ${senderName}` : 'Sign in to read'}:\n${base}/${conversationId}`,
  )
  return {
    to: email,
    subject: 'You have unread messages on Off Market',
    text: ['Messages are waiting for you on Off Market.', ...lines].join('\n\n'),
    unsubscribeUrl: unsubscribeUrl(ctx, recipient.id, 'mailUnreadMessages'),
  }
}

/** Mails those with a message unread for 10 minutes. The mail has neither its text nor its listing. */
export async function mailUnread(ctx: Context) {
  for (const role of ['seller', 'investor'] as const) {
    for (let more = true; more;) {
      more = await ctx.transaction(async (tx) => {
        const claimed = await claimUnread(tx, role)
        for (const notice of claimed.notices) await tx.mail.send(compose(tx, notice))
        return claimed.more
      })
    }
  }
}
