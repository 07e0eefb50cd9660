import type { ProfileChanges, SellerProfile } from '@offmarket/shared/api/profile'
import { and, eq, isNull } from 'drizzle-orm'
import { found } from '../../core/errors'
import { follows, listings, sellers, type SellerRow } from '../../db/schema'
import { seesProfile } from '../access/policy'
import { sellerRecord } from '../accounts/seller-record'
import type { Context } from '../context'
import { isShownFollowerOf } from '../followers/queries'
import { imageUrl } from '../media/links'
import { reputationOf } from './figures'
import type { Reader } from './readers'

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
  reader: Reader,
  seller: SellerRow,
): Promise<SellerProfile> {
  const active = and(eq(listings.sellerId, seller.id), eq(listings.status, 'active'))
  const [reputation, activeListingCount, followerCount] = await Promise.all([
    reputationOf(ctx, seller),
    ctx.db.$count(listings, and(active, reader.seesListing)),
    seller.showFollowerCount ? ctx.db.$count(follows, isShownFollowerOf(seller.id)) : null,
  ])
  return {
    ...reputation,
    id: seller.id,
    displayName: seller.displayName,
    photoUrl: imageUrl(ctx, seller.photoMediaId, reader.party),
    sellerType: seller.sellerType,
    bio: seller.bio,
    markets: seller.showMarkets ? seller.markets : [],
    followerCount,
    activeListingCount,
    createdAt: seller.createdAt,
  }
}
