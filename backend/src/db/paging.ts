import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { id, timeInput } from '@offmarket/shared/fields'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import * as z from 'zod'
import { invalidField } from '../core/errors'

const positionSchema = z.tuple([timeInput, id])

function decodeCursor(cursor: string) {
  const position = positionSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '))
  if (!position.success) throw invalidField('cursor', 'Use a cursor that this list returned.')
  return position.data
}

/**
 * Newest-first keyset paging over a time and an id, so that a late page costs what the first does.
 * An ascending index that ends in those two columns serves it.
 */
export function newestFirst(query: PageQuery, time: SQLWrapper, tieBreak: SQLWrapper) {
  const position = query.cursor ? decodeCursor(query.cursor) : undefined
  return {
    where:
      position && sql`(${time}, ${tieBreak}) < (${position[0]}::timestamptz, ${position[1]}::uuid)`,
    orderBy: [sql`${time} desc`, sql`${tieBreak} desc`] satisfies SQL[],
    // The extra row tells whether another page follows.
    limit: query.limit + 1,
    page<Row>(rows: Row[], positionOf: (row: Row) => [time: string, id: string]): Page<Row> {
      const items = rows.slice(0, query.limit)
      const last = rows.length > query.limit ? items.at(-1) : undefined
      const nextCursor = last ? Buffer.from(positionOf(last).join(' ')).toString('base64url') : null
      return { items, nextCursor }
    },
  }
}

/** As a sorted subquery's limit, it makes a costly filter outside wait, and stop with the page. */
export const SORT_FIRST = Number.MAX_SAFE_INTEGER
