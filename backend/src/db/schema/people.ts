import { VERIFICATION_STATES } from '@offmarket/shared/api/accounts'
import { VERIFICATION_DECISIONS } from '@offmarket/shared/api/operator'
import type { Reputation } from '@offmarket/shared/api/reputation'
import { SELLER_TYPES, VISIBILITIES } from '@offmarket/shared/vocabulary'
import { sql } from 'drizzle-orm'
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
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
  /** How many reviews gave 1 star, 2 stars, and so on. */
  starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
  reviewerCount: counter(),
  /** The sum of each reviewer's latest rating. */
  reviewerStars: counter(),
  confirmedReviewCount: counter(),
  unansweredReviewCount: counter(),
  dealsClosed: counter(),
  dealsConfirmed: counter(),
  confirmingBuyerCount: counter(),
  /** A busy seller's answer figures, which are reused for a few minutes. */
  keptAnswers: jsonb().$type<{ figures: Reputation['answers']; until: string }>(),
  reviewsSeenAt: instant(),
  followersSeenAt: instant(),
  lastActiveAt: instant(),
  pushToken: text(),
  showMarkets: boolean().notNull().default(true),
  showFollowerCount: boolean().notNull().default(true),
  defaultVisibility: text({ enum: VISIBILITIES }).notNull().default('private'),
  mailUnreadMessages: boolean().notNull().default(true),
  createdAt: instant().notNull(),
  deletedAt: instant(),
})

export type SellerRow = typeof sellers.$inferSelect

export const investors = pgTable(
  'investors',
  {
    id: primaryId(),
    authId: uuid()
      .notNull()
      .unique()
      .references(() => accounts.id),
    displayName: text().notNull(),
    verified: boolean().notNull().default(false),
    verifiedAt: instant(),
    /** Where their request stands. Access depends on `verified` alone. */
    verification: text({ enum: VERIFICATION_STATES }).notNull().default('none'),
    company: text(),
    phone: text(),
    note: text(),
    requestedAt: instant(),
    returnTo: text(),
    mailUnreadMessages: boolean().notNull().default(true),
    mailNewListings: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.createdAt, t.id),
    index('investors_unverified')
      .on(t.id)
      .where(sql`not verified`),
  ],
)

/** The operator's record. Rows are only ever added. */
export const verificationDecisions = pgTable(
  'verification_decisions',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    investorId: uuid()
      .notNull()
      .references(() => investors.id),
    decision: text({ enum: VERIFICATION_DECISIONS }).notNull(),
    basis: text().notNull(),
    decidedAt: instant().notNull(),
  },
  (t) => [index().on(t.investorId)],
)
