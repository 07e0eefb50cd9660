import { LISTING_STATES, whyNotDeletable } from '@offmarket/shared/listings/states'
import { eq } from 'drizzle-orm'
import { conflict } from '../../core/errors'
import { conversations, deletedListings, listings } from '../../db/schema'
import type { Context } from '../context'
import { removeListingMedia } from '../media/removal'
import { requireOwnListing } from './own'

/** Foreign keys detach its conversations, tasks and reviews, and delete its links. */
export function removeListing(ctx: Context, sellerId: string, listingId: string) {
  return ctx.transaction(async (tx) => {
    const { status } = await requireOwnListing(tx, sellerId, listingId, { lock: true })
    if (!LISTING_STATES[status].deletable) throw conflict('not_deletable', whyNotDeletable(status))

    const partners = await tx.db
      .select({ id: conversations.investorId })
      .from(conversations)
      .where(eq(conversations.listingId, listingId))
    await removeListingMedia(tx, listingId)
    await tx.db.delete(listings).where(eq(listings.id, listingId))
    await tx.db.insert(deletedListings).values({ id: listingId })

    const partnerIds = partners.map(({ id }) => id)
    tx.events.changed([sellerId, ...partnerIds], ['conversations', 'media'])
    tx.events.changed([sellerId], ['listings', 'invites', 'tasks', 'reputation'])
  })
}
