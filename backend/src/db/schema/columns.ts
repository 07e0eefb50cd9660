import { bigint, customType, integer, uuid } from 'drizzle-orm/pg-core'

/** A time that services read and write as the API's ISO string, to the millisecond. */
export const instant = customType<{ data: string; driverData: string | Date }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
})

export const primaryId = () => uuid().primaryKey().defaultRandom()

/** The top price is 10^10 cents, past the range of `integer`. */
export const cents = () => bigint({ mode: 'number' })

export const counter = () => integer().notNull().default(0)

export const cascade = { onDelete: 'cascade' } as const
export const setNull = { onDelete: 'set null' } as const
