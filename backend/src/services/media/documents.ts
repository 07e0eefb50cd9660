import type { Media } from '@offmarket/shared/api/media'
import type { DocType, FileAudience, MediaKind } from '@offmarket/shared/vocabulary'
import { eq } from 'drizzle-orm'
import { invalid } from '../../core/errors'
import { media, type ListingRow } from '../../db/schema'
import { recordAccess } from '../access/log'
import type { Context } from '../context'
import { changingFiles, requireOwnMedia } from './own'
import { toMedia } from './records'

/** Deal sheets and repair estimates print the address, so they go no further than it does. */
export function startingAudience(
  listing: ListingRow,
  { kind, docType }: { kind: MediaKind; docType?: DocType | null },
): FileAudience {
  if (kind !== 'document') return 'audience'
  return docType && docType !== 'other' ? listing.addressAudience : 'seller'
}

export async function updateDocument(
  ctx: Context,
  sellerId: string,
  mediaId: string,
  change: { docType?: DocType; audience?: FileAudience },
): Promise<Media> {
  const home = await requireOwnMedia(ctx, sellerId, mediaId)
  return changingFiles(ctx, home, async (tx, listing) => {
    const row = await requireOwnMedia(tx, sellerId, mediaId)
    if (!listing || row.kind !== 'document') {
      throw invalid("Only a listing's documents have a type and an audience of their own.")
    }
    const docType = change.docType ?? row.docType
    // A new type can narrow who opens the document, and never widens it.
    const nowPrintsAddress = docType !== row.docType && docType !== 'other'
    const implied =
      nowPrintsAddress && row.audience === 'audience' ? listing.addressAudience : row.audience
    const audience = change.audience ?? implied

    await tx.db.update(media).set({ docType, audience }).where(eq(media.id, mediaId))
    if (audience !== row.audience) {
      const entry = { listingId: listing.id, mediaId, fileName: row.fileName, value: audience }
      await recordAccess(tx, { kind: 'document_audience', ...entry })
    }
    return toMedia(tx, { ...row, docType, audience })
  })
}
