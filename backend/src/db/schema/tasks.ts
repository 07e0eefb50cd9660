import { TASK_STATUSES } from '@offmarket/shared/vocabulary'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant, setNull } from './columns'
import { listings } from './listings'
import { sellerRef } from './references'

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey(),
    sellerId: sellerRef(),
    listingId: uuid().references(() => listings.id, setNull),
    title: text().notNull(),
    notes: text(),
    dueAt: instant(),
    remindAt: instant(),
    status: text({ enum: TASK_STATUSES }).notNull().default('open'),
    completedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.sellerId, t.status, t.createdAt, t.id),
    index().on(t.sellerId, t.status, t.completedAt, t.id),
    index().on(t.sellerId, t.createdAt, t.id),
    index().on(t.listingId),
  ],
)
