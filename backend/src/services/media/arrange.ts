import type { Media } from '@offmarket/shared/api/media'
import { reordered } from '@offmarket/shared/media/order'
import { eq, sql } from 'drizzle-orm'
import { invalidField } from '../../core/errors'
import { listings, media } from '../../db/schema'
import type { Context } from '../context'
import { changingFiles } from './own'
import { mediaForSeller } from './records'

export function arrangeFiles(
  ctx: Context,
  sellerId: string,
  listingId: string,
  { order, coverMediaId }: { order?: string[]; coverMediaId?: string },
): Promise<Media[]> {
  return changingFiles(ctx, { sellerId, listingId, conversationId: null }, async (tx) => {
    const files = await mediaForSeller(tx, listingId)
    if (coverMediaId) {
      const cover = files.find((file) => file.id === coverMediaId)
      if (cover?.kind !== 'photo' || cover.uploadState !== 'ready') {
        throw invalidField('coverMediaId', "Choose one of this listing's photos as its cover.")
      }
      await tx.db.update(listings).set({ coverMediaId }).where(eq(listings.id, listingId))
    }
    if (!order) return files

    const ids = reordered(files, order).map((file) => file.id)
    await tx.db
      .update(media)
      .set({ position: sql`array_position(${sql.param(ids)}::uuid[], ${media.id}) - 1` })
      .where(eq(media.listingId, listingId))
    return mediaForSeller(tx, listingId)
  })
}
