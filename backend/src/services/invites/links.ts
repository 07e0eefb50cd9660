/** Making and ending links: what publishing, withdrawing and deleting an account ask of invites. */
import { randomBytes } from 'node:crypto'
import { and, eq, isNull, type SQL } from 'drizzle-orm'
import { invites, listings } from '../../db/schema'
import type { Context } from '../context'
import { tellLinkHolders } from './holders'

const SLUG_BYTES = 16

/** Hexadecimal, since messengers cut a trailing `-` or `_` off a link. */
const newSlug = () => randomBytes(SLUG_BYTES).toString('hex')

/** The columns that every new link needs. A null listing is the profile. */
export const newLink = (ctx: Context, sellerId: string, listingId: string | null) => ({
  sellerId,
  listingId,
  target: listingId ? ('listing' as const) : ('profile' as const),
  slug: newSlug(),
  createdAt: ctx.clock.now().toISOString(),
})

export const linksTo = (sellerId: string, listingId: string | null) =>
  and(
    eq(invites.sellerId, sellerId),
    listingId ? eq(invites.listingId, listingId) : isNull(invites.listingId),
  )

/** Makes a listing's own link and returns its slug, which becomes the listing's `shareSlug`. */
export async function createListingLink(tx: Context, listing: { id: string; sellerId: string }) {
  const link = newLink(tx, listing.sellerId, listing.id)
  await tx.db.insert(invites).values({ ...link, own: true })
  await tx.db.update(listings).set({ shareSlug: link.slug }).where(eq(listings.id, listing.id))
  tx.events.changed([listing.sellerId], ['invites', 'listings'])
  return link.slug
}

async function endLinks(tx: Context, which: SQL) {
  const ending = and(which, isNull(invites.revokedAt))
  await tellLinkHolders(tx, ending)
  const [ended] = await tx.db
    .update(invites)
    .set({ revokedAt: tx.clock.now().toISOString(), withdrawn: true })
    .where(ending)
    .returning({ sellerId: invites.sellerId })
  if (ended) tx.events.changed([ended.sellerId], ['invites'])
}

export async function endListingLinks(tx: Context, listingId: string) {
  await endLinks(tx, eq(invites.listingId, listingId))
  await tx.db.update(listings).set({ shareSlug: null }).where(eq(listings.id, listingId))
}

export const endSellerLinks = (tx: Context, sellerId: string) =>
  endLinks(tx, eq(invites.sellerId, sellerId))
