import { eq } from 'drizzle-orm'
import { accounts, investors, sellers } from '../../db/schema'
import type { Context } from '../context'

const NEWS = {
  join_approved: (seller: string) => ({
    subject: `${seller} approved your request`,
    line: 'The link you came by is now open to you:',
  }),
  follow_accepted: (seller: string) => ({
    subject: `You now follow ${seller}`,
    line: 'See what they share with their followers:',
  }),
  named_buyer: (seller: string) => ({
    subject: `${seller} named you as the buyer of a property`,
    line: 'Say whether that is right, and how it went:',
  }),
  personal_link: (seller: string) => ({
    subject: `${seller} gave you a personal link`,
    line: 'It replaces the link you came by, and works only for you:',
  }),
}

interface Notice {
  news: keyof typeof NEWS
  sellerId: string
  investorId: string
  /** On the buyer page. */
  path: string
}

/** Mailed once the transaction has been committed. */
export async function tellInvestor(tx: Context, { news, sellerId, investorId, path }: Notice) {
  const [names] = await tx.db
    .select({ to: accounts.email, seller: sellers.displayName })
    .from(investors)
    .innerJoin(accounts, eq(accounts.id, investors.authId))
    .innerJoin(sellers, eq(sellers.id, sellerId))
    .where(eq(investors.id, investorId))
  if (!names) return
  const { subject, line } = NEWS[news](names.seller)
  await tx.mail.send({
    to: names.to,
    subject,
    text: `${subject}.\n\n${line}\n${tx.settings.publicUrl}${path}\n`,
  })
}
