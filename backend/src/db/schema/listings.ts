import { PIN_SOURCES } from '@offmarket/shared/api/listings'
import {
  ADDRESS_AUDIENCES,
  LISTING_STATUSES,
  PROPERTY_TYPES,
  VISIBILITIES,
} from '@offmarket/shared/vocabulary'
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { cascade, cents, instant } from './columns'
import { investors } from './people'
import { sellerRef } from './references'

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    sellerId: sellerRef(),
    title: text().notNull().default(''),
    propertyType: text({ enum: PROPERTY_TYPES }).notNull().default('single_family'),
    addressLine: text().notNull().default(''),
    city: text().notNull().default(''),
    region: text().notNull().default(''),
    postalCode: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    pinSource: text({ enum: PIN_SOURCES }),
    pinApproximate: boolean().notNull().default(false),
    beds: integer(),
    baths: doublePrecision(),
    sqft: integer(),
    askingPrice: cents(),
    repairEstimate: cents(),
    arv: cents(),
    description: text().notNull().default(''),
    visibility: text({ enum: VISIBILITIES }).notNull().default('private'),
    status: text({ enum: LISTING_STATUSES }).notNull().default('draft'),
    coverMediaId: uuid(),
    shareSlug: text(),
    version: integer().notNull().default(1),
    addressAudience: text({ enum: ADDRESS_AUDIENCES }).notNull().default('audience'),
    /** "Only these" is on. It is a flag of its own so that an emptied list admits nobody. */
    narrowed: boolean().notNull().default(false),
    watermark: boolean().notNull().default(false),
    soldAt: instant(),
    buyerId: uuid().references(() => investors.id),
    /** Who has been mailed as its buyer, so that naming them again sends nothing. */
    mailedBuyerIds: uuid().array().notNull().default([]),
    /** When the named buyer confirmed the purchase. */
    buyerConfirmedAt: instant(),
    /** Once sold, only `buyerId` keeps seeing it. */
    buyerOnly: boolean().notNull().default(false),
    publishedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    index().on(t.sellerId, t.createdAt, t.id),
    index().on(t.sellerId, t.status),
    index().on(t.sellerId, t.publishedAt, t.id),
    index().on(t.buyerId, t.sellerId),
  ],
)

export type ListingRow = typeof listings.$inferSelect

export const listingRef = () =>
  uuid()
    .notNull()
    .references(() => listings.id, cascade)

/** Keeps a device that was offline from creating a deleted listing again. */
export const deletedListings = pgTable('deleted_listings', { id: uuid().primaryKey() })
