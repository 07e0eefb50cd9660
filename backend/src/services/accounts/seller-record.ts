import type { Seller } from '@offmarket/shared/api/people'
import { and, eq, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { accounts, listings, sellers } from '../../db/schema'
import type { Context } from '../context'
import { followerCount } from '../followers/queries'
import { imageUrl } from '../media/links'

export async function sellerRecord(ctx: Context, sellerId: string): Promise<Seller> {
  const [row] = await ctx.db
    .select({
      seller: sellers,
      account: accounts,
      followerCount: followerCount(sellerId),
      activeListingCount: sql<number>`${ctx.db.$count(listings, and(eq(listings.sellerId, sellerId), eq(listings.status, 'active')))}`,
    })
    .from(sellers)
    .innerJoin(accounts, eq(accounts.id, sellers.authId))
    .where(eq(sellers.id, sellerId))
  const { seller, account, ...counts } = found(row, 'account')
  return {
    ...seller,
    ...counts,
    authId: account.id,
    email: account.email,
    emailConfirmed: account.emailConfirmedAt !== null,
    photoUrl: imageUrl(ctx, seller.photoMediaId, { role: 'seller', id: sellerId }),
  }
}
