import { isNotNull, sql } from 'drizzle-orm'
import {
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { counter, instant, primaryId, setNull } from './columns'
import { listings } from './listings'
import { investorRef, sellerRef } from './references'

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    investorId: investorRef(),
    listingId: uuid().references(() => listings.id, setNull),
    /** The listing's id, kept after its deletion so that the conversation stays distinct. */
    listingKey: uuid(),
    lastSeq: counter(),
    sellerReadSeq: counter(),
    investorReadSeq: counter(),
    sellerUnread: counter(),
    investorUnread: counter(),
    /** The unread message that the last mail was about. No other is sent until it has been read. */
    sellerMailedSeq: counter(),
    investorMailedSeq: counter(),
    /** Messages up to this one are covered by `messageSketches`. */
    sketchedSeq: counter(),
    /** When the investor first wrote. */
    askedAt: instant(),
    /** When the seller first answered. From then on the two are "in a conversation". */
    answeredAt: instant(),
    declinedAt: instant(),
    lastMessageAt: instant().notNull(),
    /**
     * Indexed in place of `lastMessageAt`. An update that changes no indexed value stays on its page
     * and touches no index, and this way nearly every send is one.
     */
    activeMinute: instant()
      .notNull()
      .generatedAlwaysAs(sql`date_bin('1 minute', last_message_at, timestamptz '2000-01-01Z')`),
    createdAt: instant().notNull(),
  },
  (t) => [
    unique().on(t.sellerId, t.investorId, t.listingKey).nullsNotDistinct(),
    index().on(t.investorId),
    index().on(t.listingId),
    index().on(t.sellerId, t.activeMinute),
    index().on(t.activeMinute),
  ],
)

export const conversationRef = () =>
  uuid()
    .notNull()
    .references(() => conversations.id)

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    /** No foreign key to check on each send: conversations are never deleted, and sends lock theirs. */
    conversationId: uuid().notNull(),
    seq: integer().notNull(),
    senderId: uuid().notNull(),
    body: text().notNull(),
    /** No foreign key: a message outlives its file, and then shows "file removed". */
    mediaId: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [unique().on(t.conversationId, t.seq), index().on(t.mediaId).where(isNotNull(t.mediaId))],
)

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' })

/** The search index: one row for each block of a conversation's messages. */
export const messageSketches = pgTable(
  'message_sketches',
  {
    conversationId: conversationRef(),
    afterSeq: integer().notNull(),
    sellerId: sellerRef(),
    bits: bytes().notNull(),
  },
  (t) => [primaryKey({ columns: [t.conversationId, t.afterSeq] }), index().on(t.sellerId)],
)

/** Blocking is of the person, so it covers all of the pair's conversations. */
export const blocks = pgTable(
  'blocks',
  { sellerId: sellerRef(), investorId: investorRef(), createdAt: instant().notNull() },
  (t) => [primaryKey({ columns: [t.sellerId, t.investorId] })],
)

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: uuid().notNull(),
    conversationId: conversationRef(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
    outcome: text(),
  },
  (t) => [index().on(t.conversationId), index().on(t.createdAt, t.id)],
)
