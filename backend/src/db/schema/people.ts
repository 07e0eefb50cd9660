import { SELLER_TYPES, VISIBILITIES } from '@offmarket/shared/vocabulary'
import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { accounts } from './accounts'
import { counter, instant, primaryId, setNull } from './columns'

/** A deleted seller's row stays, emptied, because investors keep their conversations. */
export const sellers = pgTable('sellers', {
  id: primaryId(),
  authId: uuid()
    .unique()
    .references(() => accounts.id, setNull),
  displayName: text().notNull(),
  photoMediaId: uuid(),
  sellerType: text({ enum: SELLER_TYPES }).notNull(),
  bio: text(),
  markets: text().array().notNull(),
  ratingAvg: doublePrecision().notNull().default(0),
  reviewCount: counter(),
  dealsClosed: counter(),
  pushToken: text(),
  showMarkets: boolean().notNull().default(true),
  showFollowerCount: boolean().notNull().default(true),
  defaultVisibility: text({ enum: VISIBILITIES }).notNull().default('private'),
  mailUnreadMessages: boolean().notNull().default(true),
  createdAt: instant().notNull(),
  deletedAt: instant(),
})

export const investors = pgTable('investors', {
  id: primaryId(),
  authId: uuid()
    .notNull()
    .unique()
    .references(() => accounts.id),
  displayName: text().notNull(),
  verified: boolean().notNull().default(false),
  verifiedAt: instant(),
  mailUnreadMessages: boolean().notNull().default(true),
  mailNewListings: boolean().notNull().default(true),
  createdAt: instant().notNull(),
})
