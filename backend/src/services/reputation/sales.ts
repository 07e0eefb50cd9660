import type { StatusChange } from '@offmarket/shared/api/listings'
import { and, eq, sql } from 'drizzle-orm'
import { invalidField } from '../../core/errors'
import { conversations, listings, sellers, type ListingRow } from '../../db/schema'
import type { Context } from '../context'

async function requireChatPartner(ctx: Context, sellerId: string, investorId: string) {
  const shared = and(eq(conversations.sellerId, sellerId), eq(conversations.investorId, investorId))
  if ((await ctx.db.$count(conversations, shared)) === 0) {
    throw invalidField('buyerId', 'Choose the buyer from your conversations.')
  }
}

/** Runs once per sale, in the transaction that marks the locked listing sold. */
export async function recordSale(
  tx: Context,
  { id, sellerId }: ListingRow,
  { buyerId = null, buyerOnly = false }: Pick<StatusChange, 'buyerId' | 'buyerOnly'>,
) {
  if (buyerId) await requireChatPartner(tx, sellerId, buyerId)
  await tx.db.update(listings).set({ buyerId, buyerOnly }).where(eq(listings.id, id))
  await tx.db
    .update(sellers)
    .set({ dealsClosed: sql`${sellers.dealsClosed} + 1` })
    .where(eq(sellers.id, sellerId))
  tx.events.changed(buyerId ? [sellerId, buyerId] : [sellerId], ['reputation'])
}
