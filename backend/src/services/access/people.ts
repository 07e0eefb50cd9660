import type { Crowd } from '@offmarket/shared/api/audience'
import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { id, isStorable } from '@offmarket/shared/fields'
import { and, eq, sql } from 'drizzle-orm'
import { found, invalidField } from '../../core/errors'
import { investors } from '../../db/schema'
import type { Context } from '../context'
import { isAmong } from './narrowing'
import { isKnownTo } from './policy'

export const personColumns = { investorId: investors.id, displayName: investors.displayName }

const sortName = sql`lower(${investors.displayName})`

/** An investor whom the seller knows; any other answers as a missing one does. */
export async function requireContact(ctx: Context, sellerId: string, investorId: string) {
  const [row] = await ctx.db
    .select({
      id: investors.id,
      displayName: investors.displayName,
      verified: investors.verified,
      verifiedAt: investors.verifiedAt,
    })
    .from(investors)
    .where(and(eq(investors.id, investorId), isKnownTo(sellerId, investorId)))
  return found(row, 'investor')
}

function decodeCursor(cursor: string) {
  const position = Buffer.from(cursor, 'base64url').toString()
  const [investorId, name] = [position.slice(0, 36), position.slice(36)]
  if (!id.safeParse(investorId).success || !isStorable(name))
    throw invalidField('cursor', 'Use a cursor that this list returned.')
  return sql`(${sortName}, ${investors.id}) > (lower(${name}), ${investorId}::uuid)`
}

/** Keyset paging over the `investors` rows of a query, from A to Z. */
export const byName = (query: PageQuery) => ({
  where: query.cursor ? decodeCursor(query.cursor) : undefined,
  sortName,
  orderBy: [sortName, investors.id],
  limit: query.limit + 1,
  page<Row extends { investorId: string; displayName: string }>(rows: Row[]): Page<Row> {
    const items = rows.slice(0, query.limit)
    const last = rows.length > query.limit ? items.at(-1) : undefined
    const position = last && Buffer.from(last.investorId + last.displayName).toString('base64url')
    return { items, nextCursor: position ?? null }
  },
})

const NAMED_IN_A_CROWD = 100

export async function crowdOf(ctx: Context, investorIds: string[]): Promise<Crowd> {
  const people = await ctx.db
    .select(personColumns)
    .from(investors)
    .where(isAmong(investors.id, investorIds))
    .orderBy(sortName, investors.id)
    .limit(NAMED_IN_A_CROWD)
  return { count: investorIds.length, people }
}
