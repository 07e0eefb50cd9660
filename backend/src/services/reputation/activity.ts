import type { Reputation } from '@offmarket/shared/api/reputation'
import {
  ANSWER_HOURS,
  ANSWER_WINDOW_DAYS,
  BUSY_CONVERSATIONS,
  KEPT_MINUTES,
  MIN_CONVERSATIONS,
} from '@offmarket/shared/reputation/figures'
import { and, count, eq, gte, isNull, lt, or, sql } from 'drizzle-orm'
import { minutesFromNow } from '../../core/clock'
import { found } from '../../core/errors'
import { blocks, conversations, sellers, type SellerRow } from '../../db/schema'
import { isVerified } from '../access/policy'
import type { Context } from '../context'

/** Investors are told no more than the hour, so no more is kept. */
export const hourOf = (time: string) => `${time.slice(0, 'YYYY-MM-DDTHH'.length)}:00:00.000Z`

export async function noteActivity(tx: Context, sellerId: string) {
  const lastActiveAt = hourOf(tx.clock.now().toISOString())
  await tx.db
    .update(sellers)
    .set({ lastActiveAt })
    .where(
      and(
        eq(sellers.id, sellerId),
        or(isNull(sellers.lastActiveAt), lt(sellers.lastActiveAt, lastActiveAt)),
      ),
    )
}

/** Not a counter, since the clock alone changes which conversations count. */
async function measureAnswers(ctx: Context, sellerId: string): Promise<Reputation['answers']> {
  const { askedAt, answeredAt, declinedAt, investorId } = conversations
  const windowMinutes = ANSWER_WINDOW_DAYS * 24 * 60
  const deadline = sql`make_interval(hours => ${ANSWER_HOURS})`
  const wait = sql`(least(${answeredAt}, ${declinedAt}) - ${askedAt})`
  const [row] = await ctx.db
    .select({
      counted: count(),
      inTime: sql<number>`(count(*) filter (where ${wait} <= ${deadline}))::int`,
      median: sql<number | null>`round(extract(epoch from
        percentile_cont(0.5) within group (order by ${wait})))::int`,
    })
    .from(conversations)
    .where(
      and(
        eq(conversations.sellerId, sellerId),
        gte(askedAt, minutesFromNow(ctx.clock, -windowMinutes)),
        // Follows from the line above, and lets an index skip older conversations.
        gte(conversations.activeMinute, minutesFromNow(ctx.clock, -windowMinutes - 1)),
        // Where the seller wrote first, nobody waited.
        sql`coalesce(${wait} >= interval '0',
          ${askedAt} <= ${minutesFromNow(ctx.clock, -ANSWER_HOURS * 60)})`,
        // The seller cannot answer a conversation that is hidden from them.
        isVerified(investorId),
        sql`not exists (select from ${blocks} where ${blocks.sellerId} = ${sellerId}
          and ${blocks.investorId} = ${investorId}
          and ${blocks.createdAt} <= ${askedAt} + ${deadline})`,
      ),
    )
  const { counted, inTime, median } = found(row, 'seller')
  if (counted < MIN_CONVERSATIONS)
    return { conversations: counted, rate: null, medianSeconds: null }
  return {
    conversations: counted,
    rate: Math.floor((100 * inTime) / counted),
    medianSeconds: median,
  }
}

/** Among hundreds of conversations a few more hardly move the figures, so they are then reused. */
export async function answerFigures(ctx: Context, { id, keptAnswers }: SellerRow) {
  if (keptAnswers && keptAnswers.until > ctx.clock.now().toISOString()) return keptAnswers.figures
  const figures = await measureAnswers(ctx, id)
  if (figures.conversations >= BUSY_CONVERSATIONS) {
    await ctx.db
      .update(sellers)
      .set({ keptAnswers: { figures, until: minutesFromNow(ctx.clock, KEPT_MINUTES) } })
      .where(and(eq(sellers.id, id), isNull(sellers.deletedAt)))
  }
  return figures
}
