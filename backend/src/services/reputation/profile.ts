import type { ProfileChanges, SellerProfile } from '@offmarket/shared/api/profile'
import { and, countDistinct, eq, isNull } from 'drizzle-orm'
import { found } from '../../core/errors'
import { listings, reviews, sellers } from '../../db/schema'
import { seesListing, seesProfile } from '../access/policy'
import { sellerRecord } from '../accounts/seller-record'
import type { Context } from '../context'
import { followerCount } from '../followers/queries'
import { imageUrl } from '../media/links'

export async function changeProfile(ctx: Context, sellerId: string, changes: ProfileChanges) {
  if (Object.keys(changes).length > 0) {
    await ctx.db
      .update(sellers)
      .set(changes)
      .where(and(eq(sellers.id, sellerId), isNull(sellers.deletedAt)))
    ctx.events.changed([sellerId], ['account'])
  }
  return sellerRecord(ctx, sellerId)
}

export async function requireSeenSeller(ctx: Context, investorId: string, sellerId: string) {
  const [seller] = await ctx.db
    .select()
    .from(sellers)
    .where(and(eq(sellers.id, sellerId), seesProfile(sellerId, investorId, ctx.clock.now())))
  return found(seller, 'seller')
}

export async function profileFor(
  ctx: Context,
  investorId: string,
  sellerId: string,
): Promise<SellerProfile> {
  const seller = await requireSeenSeller(ctx, investorId, sellerId)
  const activeListingCount = await ctx.db.$count(
    listings,
    and(
      eq(listings.sellerId, sellerId),
      eq(listings.status, 'active'),
      seesListing(investorId, ctx.clock.now()),
    ),
  )
  const [counts] = await ctx.db
    .select({ reviewers: countDistinct(reviews.investorId), followers: followerCount(sellerId) })
    .from(reviews)
    .where(eq(reviews.sellerId, sellerId))
  const { reviewers, followers } = found(counts, 'seller')
  return {
    id: seller.id,
    displayName: seller.displayName,
    photoUrl: imageUrl(ctx, seller.photoMediaId, { role: 'investor', id: investorId }),
    sellerType: seller.sellerType,
    bio: seller.bio,
    markets: seller.showMarkets ? seller.markets : [],
    ratingAvg: seller.ratingAvg,
    reviewCount: seller.reviewCount,
    reviewerCount: reviewers,
    followerCount: seller.showFollowerCount ? followers : null,
    activeListingCount,
    dealsClosed: seller.dealsClosed,
    createdAt: seller.createdAt,
  }
}
