import { DOC_TYPES, FILE_AUDIENCES, MEDIA_KINDS, UPLOAD_STATES } from '@offmarket/shared/vocabulary'
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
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
    storageKey: text().notNull(),
    position: counter(),
    uploadState: text({ enum: UPLOAD_STATES }).notNull().default('pending'),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.listingId, t.position), index().on(t.sellerId)],
)
