import { APPROVAL_STATES } from '@offmarket/shared/api/access'
import { ACCESS_EVENT_KINDS } from '@offmarket/shared/api/access-log'
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { cascade, instant, primaryId } from './columns'
import { followerLists } from './invites'
import { listingRef } from './listings'
import { investors } from './people'
import { investorRef, sellerRef } from './references'

const narrowingMode = () => text({ enum: ['only', 'except'] }).notNull()

/** People named in a listing's "only these" or "except these". */
export const narrowedPeople = pgTable(
  'narrowed_people',
  { listingId: listingRef(), mode: narrowingMode(), investorId: investorRef() },
  (t) => [primaryKey({ columns: [t.listingId, t.mode, t.investorId] })],
)

/** Follower lists named in a listing's "only these" or "except these". */
export const narrowedLists = pgTable(
  'narrowed_lists',
  {
    listingId: listingRef(),
    mode: narrowingMode(),
    listId: uuid()
      .notNull()
      .references(() => followerLists.id, cascade),
  },
  (t) => [primaryKey({ columns: [t.listingId, t.mode, t.listId] }), index().on(t.listId)],
)

/** "Keep future ones hidden too": of the seller's private listings, only these open to them. */
export const privateLimits = pgTable(
  'private_limits',
  { sellerId: sellerRef(), investorId: investorRef(), openListingIds: uuid().array().notNull() },
  (t) => [primaryKey({ columns: [t.sellerId, t.investorId] })],
)

/** Approval opens a withheld address and the documents that are for approved investors. */
export const approvals = pgTable(
  'approvals',
  {
    id: primaryId(),
    listingId: listingRef(),
    investorId: investorRef(),
    state: text({ enum: APPROVAL_STATES }).notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [unique().on(t.listingId, t.investorId)],
)

export const accessEvents = pgTable(
  'access_events',
  {
    id: uuid().primaryKey(),
    listingId: listingRef(),
    kind: text({ enum: ACCESS_EVENT_KINDS }).notNull(),
    investorId: uuid().references(() => investors.id),
    /** Who gained or lost the listing: publishing to thousands of followers is one row. */
    investorIds: uuid().array(),
    /** No foreign key: the entry outlives the file. */
    mediaId: uuid(),
    fileName: text(),
    value: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.listingId, t.createdAt, t.id),
    index().on(t.listingId, t.investorId, t.createdAt),
  ],
)
