import { LIVE_STATUSES } from '@offmarket/shared/vocabulary'
import { and, eq, lte, ne, type SQL } from 'drizzle-orm'
import { conflict } from '../../core/errors'
import { listings, media, sellers, type ListingRow } from '../../db/schema'
import { defineJob, type Context } from '../context'
import { changingFiles, isProfilePhotoOf, requireOwnMedia } from './own'
import { IN_ORDER } from './records'
import { objectKey } from './storage'

const ABANDONED_AFTER_MS = 24 * 60 * 60_000

/** Deletes whatever the store holds under this key that the file's record does not need. */
export async function removeUnusedObjects(ctx: Context, storageKey: string) {
  const [row] = await ctx.db.select().from(media).where(eq(media.storageKey, storageKey))
  if (row?.uploadState === 'pending' || row?.uploadState === 'uploading') return
  const needed =
    row?.uploadState === 'ready' ? [objectKey(row, 'full'), objectKey(row, 'thumbnail')] : []
  for await (const key of ctx.files.list(storageKey)) {
    if (!needed.includes(key)) await ctx.files.delete(key)
  }
}

async function tidyFiles(ctx: Context, storageKeys: string[]) {
  const longAgo = new Date(ctx.clock.now().getTime() - ABANDONED_AFTER_MS).toISOString()
  const abandoned = and(ne(media.uploadState, 'ready'), lte(media.requestedAt, longAgo))
  for (const storageKey of storageKeys) {
    await ctx.db.delete(media).where(and(eq(media.storageKey, storageKey), abandoned))
    await removeUnusedObjects(ctx, storageKey)
  }
}

/** Follows every deletion and every upload, so that not even a crash leaves bytes behind. */
export const tidyFilesJob = defineJob<{ storageKeys: string[] }>({
  name: 'tidy-files',
  run: (ctx, { storageKeys }) => tidyFiles(ctx, storageKeys),
})

export const tidyOnceAbandoned = (tx: Context, storageKey: string) =>
  tx.jobs.enqueue(
    tidyFilesJob,
    { storageKeys: [storageKey] },
    { runAt: new Date(tx.clock.now().getTime() + ABANDONED_AFTER_MS + 60_000) },
  )

/** Deletes the records now, and their bytes by a job that commits with them. */
export function removeFiles(ctx: Context, which: SQL | undefined) {
  return ctx.transaction(async (tx) => {
    const rows = await tx.db.delete(media).where(which).returning({ key: media.storageKey })
    if (rows.length === 0) return
    await tx.jobs.enqueue(tidyFilesJob, { storageKeys: rows.map((row) => row.key) })
  })
}

/** Call before the listing's row is deleted. */
export const removeListingMedia = (ctx: Context, listingId: string) =>
  removeFiles(ctx, eq(media.listingId, listingId))

export const removeSellerMedia = (ctx: Context, sellerId: string) =>
  removeFiles(ctx, eq(media.sellerId, sellerId))

export async function replaceProfilePhoto(tx: Context, sellerId: string, mediaId: string | null) {
  await tx.db.update(sellers).set({ photoMediaId: mediaId }).where(eq(sellers.id, sellerId))
  await removeFiles(
    tx,
    and(isProfilePhotoOf(sellerId), mediaId ? ne(media.id, mediaId) : undefined),
  )
}

export const clearProfilePhoto = (ctx: Context, sellerId: string) =>
  changingFiles(ctx, { sellerId, listingId: null, conversationId: null }, (tx) =>
    replaceProfilePhoto(tx, sellerId, null),
  )

async function passOnCover(tx: Context, listing: ListingRow) {
  const [next] = await tx.db
    .select({ id: media.id })
    .from(media)
    .where(
      and(eq(media.listingId, listing.id), eq(media.kind, 'photo'), eq(media.uploadState, 'ready')),
    )
    .orderBy(...IN_ORDER)
    .limit(1)
  if (!next && LIVE_STATUSES.some((status) => status === listing.status)) {
    throw conflict(
      'last_photo',
      'A live listing needs a photo. Add another before deleting this one.',
    )
  }
  await tx.db
    .update(listings)
    .set({ coverMediaId: next?.id ?? null })
    .where(eq(listings.id, listing.id))
}

export async function deleteFile(ctx: Context, sellerId: string, mediaId: string) {
  const row = await requireOwnMedia(ctx, sellerId, mediaId)
  await changingFiles(ctx, row, async (tx, listing) => {
    await removeFiles(tx, eq(media.id, mediaId))
    if (listing?.coverMediaId === mediaId) await passOnCover(tx, listing)
    if (listing) return
    await tx.db
      .update(sellers)
      .set({ photoMediaId: null })
      .where(and(eq(sellers.id, sellerId), eq(sellers.photoMediaId, mediaId)))
  })
}
