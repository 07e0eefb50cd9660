import { nameWords } from '@offmarket/shared/names'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

const pattern = (typed: string) => sql`lower(${`%${typed.replace(/[\\%_]/g, '\\$&')}%`})`

/**
 * Case-blind substring match in which `%` and `_` are ordinary characters. It is what `ilike`
 * does, except that the pattern is lowered once and not again for each row.
 */
export const contains = (text: SQLWrapper, typed: string): SQL =>
  sql`lower(${text}) like ${pattern(typed)}`

/** Without accents and curled apostrophes. An ASCII name, as most are, skips the work. */
const plain = (name: SQLWrapper) => sql`case when octet_length(${name}) = length(${name})
  then ${name}
  else translate(regexp_replace(normalize(${name}, nfd), '[\\u0300-\\u036f]', '', 'g'), '‘’', $$''$$)
  end`

/** As `contains`, and "o’neil, jose" finds José O'Neil. */
export const containsName = (name: SQLWrapper, typed: string) =>
  sql`lower(${plain(name)}) like all (array[${sql.join(nameWords(typed).map(pattern), sql`, `)}])`
