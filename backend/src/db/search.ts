import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

/**
 * Case-blind substring match in which `%` and `_` are ordinary characters. It is what `ilike`
 * does, except that the pattern is lowered once and not again for each row.
 */
export const contains = (text: SQLWrapper, typed: string): SQL =>
  sql`lower(${text}) like lower(${`%${typed.replace(/[\\%_]/g, '\\$&')}%`})`
