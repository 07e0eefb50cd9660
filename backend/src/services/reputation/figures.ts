import type { Reputation } from '@offmarket/shared/api/reputation'
import { MONTHS_SHOWN } from '@offmarket/shared/reputation/figures'
import { and, eq, inArray } from 'drizzle-orm'
import { found } from '../../core/errors'
import { reputationMonths, sellers, type SellerRow } from '../../db/schema'
import type { Context } from '../context'
import { answerFigures, hourOf } from './activity'
import { meritsOf, standingOf } from './standing'
import { monthOf } from './tally'

async function recentMonths(ctx: Context, sellerId: string): Promise<Reputation['months']> {
  const now = ctx.clock.now()
  const months = Array.from({ length: MONTHS_SHOWN }, (_, at) => {
    const start = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + at + 1 - MONTHS_SHOWN)
    return monthOf(new Date(start).toISOString())
  })
  const rows = await ctx.db
    .select()
    .from(reputationMonths)
    .where(and(eq(reputationMonths.sellerId, sellerId), inArray(reputationMonths.month, months)))
  return months.map(
    (month) => rows.find((row) => row.month === month) ?? { month, reviews: 0, deals: 0 },
  )
}

export async function reputationOf(ctx: Context, seller: SellerRow): Promise<Reputation> {
  const [months, answers] = await Promise.all([
    recentMonths(ctx, seller.id),
    answerFigures(ctx, seller),
  ])
  return {
    ...standingOf(seller),
    ...meritsOf(seller),
    starCounts: seller.starCounts,
    confirmedReviewCount: seller.confirmedReviewCount,
    months,
    answers,
    memberSince: seller.createdAt,
    lastActiveAt: seller.lastActiveAt ?? hourOf(seller.createdAt),
  }
}

export async function requireSeller(ctx: Context, sellerId: string) {
  const [seller] = await ctx.db.select().from(sellers).where(eq(sellers.id, sellerId))
  return found(seller, 'account')
}

export async function ownReputation(ctx: Context, sellerId: string) {
  const seller = await requireSeller(ctx, sellerId)
  const { unansweredReviewCount } = seller
  return { ...(await reputationOf(ctx, seller)), unansweredReviewCount }
}
