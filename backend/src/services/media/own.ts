import { and, eq, exists, isNull, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { media, sellers, type MediaRow } from '../../db/schema'
import { changingAudience } from '../access/changes'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'

/** The seller's file, or the 404 that a missing one gets. A deleted account's files are gone at once. */
export async function requireOwnMedia(ctx: Context, sellerId: string, mediaId: string) {
  const openAccount = ctx.db
    .select({ one: sql`1` })
    .from(sellers)
    .where(and(eq(sellers.id, sellerId), isNull(sellers.deletedAt)))
  const [row] = await ctx.db
    .select()
    .from(media)
    .where(and(eq(media.id, mediaId), eq(media.sellerId, sellerId), exists(openAccount)))
  return found(row, 'file')
}

export type FileHome = Pick<MediaRow, 'sellerId' | 'listingId' | 'conversationId'>

/** A file on no listing and in no conversation is a profile photo. */
export const isProfilePhotoOf = (sellerId: string) =>
  and(eq(media.sellerId, sellerId), isNull(media.listingId), isNull(media.conversationId))

/** Makes other changes to the same listing's files, or the seller's other files, wait. */
export async function lockHome(tx: Context, { sellerId, listingId }: FileHome) {
  if (listingId) return requireOwnListing(tx, sellerId, listingId, { lock: true })
  const [seller] = await tx.db
    .select({ id: sellers.id })
    .from(sellers)
    .where(and(eq(sellers.id, sellerId), isNull(sellers.deletedAt)))
    .for('no key update')
  found(seller, 'account')
  return null
}

/** Runs a change to ready files under their lock, and has all who see them refetch. */
export function changingFiles<Result>(
  ctx: Context,
  home: FileHome,
  change: (tx: Context, listing: Awaited<ReturnType<typeof lockHome>>) => Promise<Result>,
): Promise<Result> {
  const { sellerId, listingId, conversationId } = home
  return ctx.transaction(async (tx) => {
    const listing = await lockHome(tx, home)
    if (listingId) return changingAudience(tx, { sellerId, listingId }, () => change(tx, listing))
    tx.events.changed([sellerId], [conversationId ? 'media' : 'account'])
    return change(tx, listing)
  })
}
