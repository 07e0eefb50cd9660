import { pgTable, text, unique } from 'drizzle-orm/pg-core'
import { instant, primaryId } from './columns'

/** A way to sign in. One address may have a seller's account and an investor's. */
export const accounts = pgTable(
  'accounts',
  {
    id: primaryId(),
    role: text({ enum: ['seller', 'investor'] }).notNull(),
    email: text().notNull(),
    emailConfirmedAt: instant(),
    passwordHash: text(),
    createdAt: instant().notNull(),
  },
  (t) => [unique().on(t.email, t.role)],
)
