import { JOIN_STATES } from '@offmarket/shared/invites/standing'
import { INVITE_TARGETS } from '@offmarket/shared/vocabulary'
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
import { cascade, counter, instant, primaryId, setNull } from './columns'
import { listingRef, listings } from './listings'
import { investors } from './people'
import { investorRef, sellerRef } from './references'

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    target: text({ enum: INVITE_TARGETS }).notNull(),
    listingId: uuid().references(() => listings.id, cascade),
    slug: text().notNull().unique(),
    /** The profile's or listing's own link. Of those not revoked there is one. */
    own: boolean().notNull().default(false),
    label: text(),
    /** Makes the link personal: bound to this address. */
    email: text(),
    /** Makes it personal without telling the seller the address. */
    forInvestorId: uuid().references(() => investors.id),
    needsApproval: boolean().notNull().default(false),
    maxJoins: integer(),
    joinedCount: counter(),
    expiresAt: instant(),
    revokedAt: instant(),
    /** Ended with its listing rather than by choice, so importing that buyer again makes a new one. */
    withdrawn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.sellerId, t.createdAt, t.id),
    index().on(t.listingId),
    index().on(t.sellerId, t.email),
    uniqueIndex('invites_own_profile_link')
      .on(t.sellerId)
      .where(sql`own and listing_id is null and revoked_at is null`),
  ],
)

const inviteRef = () =>
  uuid()
    .notNull()
    .references(() => invites.id, cascade)

/** One browser that opened a link. Once its user signs in, they are counted as a person instead. */
export const inviteVisits = pgTable(
  'invite_visits',
  { inviteId: inviteRef(), visitorId: uuid().notNull(), anonymous: boolean().notNull() },
  (t) => [primaryKey({ columns: [t.inviteId, t.visitorId] })],
)

/** How far one investor has come with one link. */
export const inviteJoins = pgTable(
  'invite_joins',
  {
    id: uuid().notNull().unique().defaultRandom(),
    inviteId: inviteRef(),
    investorId: investorRef(),
    /**
     * `opened`: free to join, and has not pressed the button yet. `visited`: not free to, because
     * the link is full, someone else's, or needs an approval that they have not asked for.
     */
    state: text({ enum: JOIN_STATES }).notNull(),
    createdAt: instant().notNull(),
    askedAt: instant(),
    /** The first join. It stays, so that nobody is counted twice. */
    joinedAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.inviteId, t.investorId] }),
    index().on(t.investorId),
    index().on(t.inviteId, t.createdAt, t.id),
    index('invite_joins_waiting')
      .on(t.inviteId)
      .where(sql`state = 'waiting_approval'`),
  ],
)

export const follows = pgTable(
  'follows',
  {
    sellerId: sellerRef(),
    investorId: investorRef(),
    inviteId: uuid().references(() => invites.id, setNull),
    createdAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.sellerId, t.investorId] }),
    index().on(t.sellerId, t.createdAt, t.investorId),
    index().on(t.investorId),
    index().on(t.inviteId),
  ],
)

/** Apart from the follow, so that an investor who leaves cannot erase what the seller wrote. */
export const followerNotes = pgTable(
  'follower_notes',
  { sellerId: sellerRef(), investorId: investorRef(), note: text().notNull() },
  (t) => [primaryKey({ columns: [t.sellerId, t.investorId] })],
)

export const followerLists = pgTable(
  'follower_lists',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    name: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.sellerId)],
)

export const followerListMembers = pgTable(
  'follower_list_members',
  {
    listId: uuid()
      .notNull()
      .references(() => followerLists.id, cascade),
    investorId: investorRef(),
  },
  (t) => [primaryKey({ columns: [t.listId, t.investorId] }), index().on(t.investorId)],
)

export const followRequests = pgTable(
  'follow_requests',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    investorId: investorRef(),
    declined: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [unique().on(t.sellerId, t.investorId)],
)

/** Their joins need approval until the seller takes them back as a follower. */
export const removedFollowers = pgTable(
  'removed_followers',
  { sellerId: sellerRef(), investorId: investorRef() },
  (t) => [primaryKey({ columns: [t.sellerId, t.investorId] })],
)

/** Who has been mailed about a listing, so that nobody is mailed twice. */
export const announcements = pgTable(
  'announcements',
  { listingId: listingRef(), investorId: investorRef() },
  (t) => [primaryKey({ columns: [t.listingId, t.investorId] })],
)
