import { ilike, type Column, type SQL } from 'drizzle-orm'

/** Case-blind substring match in which `%` and `_` are ordinary characters. */
export const contains = (column: Column, typed: string): SQL =>
  ilike(column, `%${typed.replace(/[\\%_]/g, '\\$&')}%`)
