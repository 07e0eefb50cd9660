import { LIVE_STATUSES } from '@offmarket/shared/vocabulary'
import { and, eq, exists, inArray, isNull, or, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { conversations, listings, sellers } from '../../db/schema'
import { holdsListingLink, mayDealWith, seesListing, seesProfile } from '../access/policy'
import type { Context } from '../context'
import { conversationForInvestor } from './records'

interface Opening {
  sellerId: string
  listingId?: string | null
}

function mayStart(ctx: Context, investorId: string, { sellerId, listingId }: Opening) {
  const now = ctx.clock.now()
  if (!listingId) return seesProfile(sellerId, investorId, now)
  // A conversation keeps a sold listing visible, so a link alone must not start one on it.
  const byLink = and(
    inArray(listings.status, LIVE_STATUSES),
    mayDealWith(sellerId, investorId),
    holdsListingLink(investorId, now),
  )
  return exists(
    ctx.db
      .select({ one: sql`1` })
      .from(listings)
      .where(
        and(
          eq(listings.id, listingId),
          eq(listings.sellerId, sellerId),
          or(seesListing(investorId, now), byLink),
        ),
      ),
  )
}

/** Starting one twice returns the same conversation. */
export async function openConversation(ctx: Context, investorId: string, opening: Opening) {
  const { sellerId, listingId = null } = opening
  const findExisting = async () => {
    const [row] = await ctx.db
      .select({ id: conversations.id })
      .from(conversations)
      .where(
        and(
          eq(conversations.sellerId, sellerId),
          eq(conversations.investorId, investorId),
          listingId ? eq(conversations.listingKey, listingId) : isNull(conversations.listingKey),
          mayDealWith(sellerId, investorId),
        ),
      )
    return row
  }

  let conversation = await findExisting()
  if (!conversation) {
    const [allowed] = await ctx.db
      .select({ id: sellers.id })
      .from(sellers)
      .where(and(eq(sellers.id, sellerId), mayStart(ctx, investorId, opening)))
    found(allowed, listingId ? 'listing' : 'seller')

    const now = ctx.clock.now().toISOString()
    await ctx.db
      .insert(conversations)
      .values({
        sellerId,
        investorId,
        listingId,
        listingKey: listingId,
        lastMessageAt: now,
        createdAt: now,
      })
      .onConflictDoNothing()
    ctx.events.changed([sellerId, investorId], ['conversations'])
    conversation = found(await findExisting(), 'conversation')
  }
  return conversationForInvestor(ctx, investorId, conversation.id)
}
