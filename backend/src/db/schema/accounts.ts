import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { cascade, instant, primaryId } from './columns'

const role = () => text({ enum: ['seller', 'investor'] }).notNull()

/** A way to sign in. One address may have a seller's account and an investor's. */
export const accounts = pgTable(
  'accounts',
  {
    id: primaryId(),
    role: role(),
    email: text().notNull(),
    emailConfirmedAt: instant(),
    passwordHash: text(),
    createdAt: instant().notNull(),
  },
  (t) => [unique().on(t.email, t.role)],
)

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, cascade),
    role: role(),
    /** The seller's or investor's id. */
    partyId: uuid().notNull(),
    refreshHash: text().notNull().unique(),
    /** Good until its successor is used, since the reply that carried the successor may be lost. */
    previousRefreshHash: text().unique(),
    /** Until then the password may be set without the old one: a mailed link proved the owner. */
    mayResetUntil: instant(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.accountId), index().on(t.expiresAt)],
)

export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, cascade),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.sessionId), index().on(t.expiresAt)],
)

/** A mailed link that is not spent yet. An investor has no account before their first one is. */
export const mailLinks = pgTable(
  'mail_links',
  {
    hash: text().primaryKey(),
    role: role(),
    email: text().notNull(),
    purpose: text({ enum: ['sign_in', 'reset', 'confirm'] }).notNull(),
    displayName: text(),
    returnTo: text(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.email)],
)
