import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { conversationRef } from './chat'
import { cascade, counter, instant, primaryId, setNull } from './columns'
import { listings } from './listings'
import { investorRef, sellerRef } from './references'

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    investorId: investorRef(),
    listingId: uuid().references(() => listings.id, setNull),
    /** The listing's id, kept after its deletion so that no second review can follow. */
    listingKey: uuid(),
    rating: integer().notNull(),
    text: text().notNull(),
    reply: text(),
    confirmedBuyer: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** Set by the operator. The row stays, so that it cannot be written again. */
    removedAt: instant(),
  },
  (t) => [
    unique().on(t.sellerId, t.investorId, t.listingKey).nullsNotDistinct(),
    index().on(t.sellerId, t.createdAt, t.id),
    index().on(t.sellerId, t.investorId, t.createdAt, t.id),
    index().on(t.sellerId, t.rating, t.createdAt, t.id),
    index('reviews_confirmed')
      .on(t.sellerId, t.createdAt, t.id)
      .where(sql`confirmed_buyer`),
    index('reviews_unanswered')
      .on(t.sellerId, t.createdAt, t.id)
      .where(sql`reply is null`),
    index().on(t.listingId),
  ],
)

export type ReviewRow = typeof reviews.$inferSelect

export const reputationMonths = pgTable(
  'reputation_months',
  {
    sellerId: sellerRef(),
    /** `YYYY-MM`, in UTC. */
    month: text().notNull(),
    reviews: counter(),
    deals: counter(),
  },
  (t) => [primaryKey({ columns: [t.sellerId, t.month] })],
)

export const reviewRequests = pgTable(
  'review_requests',
  {
    conversationId: conversationRef().primaryKey(),
    sellerId: sellerRef(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.sellerId)],
)

export const reviewReports = pgTable(
  'review_reports',
  {
    id: primaryId(),
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, cascade),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
    outcome: text(),
    removed: boolean().notNull().default(false),
  },
  (t) => [
    index().on(t.reviewId),
    index().on(t.createdAt, t.id),
    uniqueIndex('review_reports_open')
      .on(t.reviewId)
      .where(sql`closed_at is null`),
  ],
)
