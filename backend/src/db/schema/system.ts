import { bigserial, customType, index, pgTable, text } from 'drizzle-orm/pg-core'
import { sql } from 'drizzle-orm'
import { counter, instant } from './columns'

/** Keys that every process must agree on. */
export const serverKeys = pgTable('server_keys', {
  name: text().primaryKey(),
  value: text().notNull(),
})

/** Attempts counted in a window. The key is a hash, so it holds no address. */
export const throttles = pgTable(
  'throttles',
  { key: text().primaryKey(), attempts: counter(), resetsAt: instant().notNull() },
  (t) => [index().on(t.resetsAt)],
)

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** Events too large for NOTIFY, on their way between processes. socket.io's adapter owns the rows. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytes(),
})
