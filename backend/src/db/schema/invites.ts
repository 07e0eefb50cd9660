import { INVITE_TARGETS } from '@offmarket/shared/vocabulary'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { cascade, counter, instant, primaryId, setNull } from './columns'
import { listings } from './listings'
import { investorRef, sellerRef } from './references'

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    sellerId: sellerRef(),
    target: text({ enum: INVITE_TARGETS }).notNull(),
    listingId: uuid().references(() => listings.id, cascade),
    slug: text().notNull().unique(),
    label: text(),
    /** Makes the link personal: bound to this address. */
    email: text(),
    needsApproval: boolean().notNull().default(false),
    maxJoins: integer(),
    joinedCount: counter(),
    expiresAt: instant(),
    revokedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.sellerId, t.createdAt, t.id), index().on(t.listingId)],
)

/** How far one investor has come with one link. */
export const inviteJoins = pgTable(
  'invite_joins',
  {
    inviteId: uuid()
      .notNull()
      .references(() => invites.id, cascade),
    investorId: investorRef(),
    /** `opened`: free to join, and has not pressed the button yet. */
    state: text({
      enum: ['waiting_verification', 'opened', 'waiting_approval', 'joined', 'declined'],
    }).notNull(),
    createdAt: instant().notNull(),
    joinedAt: instant(),
  },
  (t) => [primaryKey({ columns: [t.inviteId, t.investorId] }), index().on(t.investorId)],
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
