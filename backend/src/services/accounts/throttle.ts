import { ApiError } from '@offmarket/shared/api/errors'
import { eq, sql } from 'drizzle-orm'
import { minutesFromNow } from '../../core/clock'
import { sign } from '../../core/tokens'
import { throttles } from '../../db/schema'
import type { Context } from '../context'

export interface Throttle {
  name: string
  attempts: number
  minutes: number
}

export function tooOften(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000)
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute'
  return new ApiError(429, 'too_often', `Too many attempts. Try again in ${wait}.`)
}

const keyOf = (ctx: Context, { name }: Throttle, who: string) => sign(ctx.signingKey, name, who)

/**
 * Counts an attempt in the database, so that all processes share the count, and refuses one too
 * many. Call it outside a transaction if failed attempts must count.
 */
export async function countAttempt(ctx: Context, throttle: Throttle, who: string) {
  const now = ctx.clock.now()
  const resetsAt = minutesFromNow(ctx.clock, throttle.minutes)
  const lapsed = sql`${throttles.resetsAt} <= ${now.toISOString()}`
  const [count] = await ctx.db
    .insert(throttles)
    .values({ key: keyOf(ctx, throttle, who), attempts: 1, resetsAt })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        attempts: sql`case when ${lapsed} then 1 else ${throttles.attempts} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
      },
    })
    .returning()
  if (count && count.attempts > Math.ceil(throttle.attempts * ctx.settings.rateLimitScale)) {
    throw tooOften(Date.parse(count.resetsAt) - now.getTime())
  }
}

/** Takes back one counted attempt, because it turned out to be honest. */
export async function forgiveAttempt(ctx: Context, throttle: Throttle, who: string) {
  await ctx.db
    .update(throttles)
    .set({ attempts: sql`greatest(${throttles.attempts} - 1, 0)` })
    .where(eq(throttles.key, keyOf(ctx, throttle, who)))
}
