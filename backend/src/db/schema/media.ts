import { DOC_TYPES, FILE_AUDIENCES, MEDIA_KINDS, UPLOAD_STATES } from '@offmarket/shared/vocabulary'
import { boolean, index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core'
import { conversations } from './chat'
import { cascade, counter, instant, primaryId } from './columns'
import { listings } from './listings'
import { sellerRef } from './references'

/** A file belongs to a listing, to a conversation or, with neither, to the seller's profile. */
export const media = pgTable(
  'media',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    listingId: uuid().references(() => listings.id, cascade),
    conversationId: uuid().references(() => conversations.id),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    docType: text({ enum: DOC_TYPES }),
    audience: text({ enum: FILE_AUDIENCES }).notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** What the keys of all this file's objects in the store start with. */
    storageKey: text().notNull().unique(),
    /** Names the latest complete upload, so that a repeated one never mixes with it. */
    revision: uuid(),
    thumbnailBytes: integer(),
    width: integer(),
    height: integer(),
    durationSeconds: real(),
    stampable: boolean().notNull().default(false),
    position: counter(),
    uploadState: text({ enum: UPLOAD_STATES }).notNull().default('pending'),
    failure: text(),
    /** When an upload target was last given out. */
    requestedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.listingId, t.position), index().on(t.sellerId, t.conversationId)],
)

export type MediaRow = typeof media.$inferSelect
