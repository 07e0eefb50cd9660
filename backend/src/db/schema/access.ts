import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { cascade, instant } from './columns'
import { followerLists } from './invites'
import { listingRef } from './listings'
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
    listingId: listingRef(),
    investorId: investorRef(),
    state: text({ enum: ['asked', 'approved', 'declined'] }).notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.listingId, t.investorId] })],
)
