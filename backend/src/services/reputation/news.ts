import { MAX_NEWS, type News, type SeenMark } from '@offmarket/shared/api/reputation'
import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import { follows, reviews, sellers } from '../../db/schema'
import type { Context } from '../context'
import { isShownFollowerOf } from '../followers/queries'
import { requireSeller } from './figures'
import { isStanding } from './tally'

const MARKS = { reviews: 'reviewsSeenAt', followers: 'followersSeenAt' } as const

/** Stops at the limit, so that a backlog costs no more than a few do. */
const countNew = (ctx: Context, table: typeof reviews | typeof follows, where: SQL | undefined) =>
  ctx.db.$count(sql`(select from ${table} where ${where} limit ${MAX_NEWS}) as unseen`)

export async function newsFor(ctx: Context, sellerId: string): Promise<News> {
  const seller = await requireSeller(ctx, sellerId)
  const reviewsSeenAt = seller.reviewsSeenAt ?? seller.createdAt
  const followersSeenAt = seller.followersSeenAt ?? seller.createdAt
  const [newReviews, newFollowers] = await Promise.all([
    countNew(
      ctx,
      reviews,
      and(eq(reviews.sellerId, sellerId), gt(reviews.createdAt, reviewsSeenAt), isStanding),
    ),
    countNew(
      ctx,
      follows,
      and(isShownFollowerOf(sellerId), gt(follows.createdAt, followersSeenAt)),
    ),
  ])
  return { reviews: newReviews, followers: newFollowers, reviewsSeenAt, followersSeenAt }
}

export async function markSeen(ctx: Context, sellerId: string, { kind, upTo }: SeenMark) {
  const now = ctx.clock.now().toISOString()
  // A phone whose clock runs ahead must not hide what has yet to come.
  const time = upTo && upTo < now ? upTo : now
  await ctx.db
    .update(sellers)
    .set({ [MARKS[kind]]: sql`greatest(${sellers[MARKS[kind]]}, ${time}::timestamptz)` })
    .where(eq(sellers.id, sellerId))
  ctx.events.changed([sellerId], ['reputation'])
  return newsFor(ctx, sellerId)
}
