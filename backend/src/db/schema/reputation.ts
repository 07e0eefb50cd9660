import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { instant, primaryId, setNull } from './columns'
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
    createdAt: instant().notNull(),
  },
  (t) => [
    unique().on(t.sellerId, t.investorId, t.listingKey).nullsNotDistinct(),
    index().on(t.sellerId, t.createdAt, t.id),
    index().on(t.listingId),
  ],
)
