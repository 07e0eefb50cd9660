/** The first step of an upload: the file is entered, within the limits, and given a target. */
import { ApiError } from '@offmarket/shared/api/errors'
import type { NewMedia, UploadTarget } from '@offmarket/shared/api/media'
import { claimedType, WRONG_TYPE } from '@offmarket/shared/media/formats'
import { countProblem } from '@offmarket/shared/media/limits'
import { and, count, eq, max, ne } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { conflict, found, invalidField } from '../../core/errors'
import {
  conversations,
  deletedListings,
  media,
  type ListingRow,
  type MediaRow,
} from '../../db/schema'
import type { Context } from '../context'
import { startingAudience } from './documents'
import { uploadUrl } from './links'
import { isProfilePhotoOf, lockHome, type FileHome } from './own'
import { toMedia } from './records'
import { removeFiles, tidyOnceAbandoned } from './removal'

const FILES_PER_CONVERSATION = 200

const counted = ne(media.uploadState, 'failed')
const idTaken = () =>
  conflict('id_taken', 'This id belongs to another file.', { id: 'Make a new id.' })

/** Drops folders, and the control characters that can disguise a name's ending. */
const plainName = (fileName: string) =>
  fileName.replace(/^.*[/\\]|[\p{Cc}\u202a-\u202e\u2066-\u2069]/gsu, '').trim() || 'file'

async function placeOnListing(tx: Context, listing: ListingRow, file: NewMedia) {
  if (listing.status === 'sold') {
    throw conflict('listing_sold', 'This listing is sold, so it takes no more files.')
  }
  const [held] = await tx.db
    .select({ count: count(), last: max(media.position) })
    .from(media)
    .where(and(eq(media.listingId, listing.id), eq(media.kind, file.kind), counted))
  const full = countProblem(file.kind, held?.count ?? 0)
  if (full) throw invalidField('kind', full)
  return { position: (held?.last ?? -1) + 1, audience: startingAudience(listing, file) }
}

async function placeInConversation(tx: Context, sellerId: string, conversationId: string) {
  const [own] = await tx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), eq(conversations.sellerId, sellerId)))
  found(own, 'conversation')
  const held = await tx.db.$count(
    media,
    and(eq(media.sellerId, sellerId), eq(media.conversationId, conversationId), counted),
  )
  if (held >= FILES_PER_CONVERSATION) {
    throw invalidField('kind', `A conversation can hold at most ${FILES_PER_CONVERSATION} files.`)
  }
  return { audience: 'seller' as const }
}

async function placeOnProfile(tx: Context, sellerId: string, file: NewMedia) {
  if (file.kind !== 'photo') throw invalidField('kind', WRONG_TYPE.photo)
  // The newest pick wins over any that has not finished.
  await removeFiles(tx, and(isProfilePhotoOf(sellerId), ne(media.uploadState, 'ready')))
  return { audience: 'audience' as const }
}

function place(tx: Context, home: FileHome, listing: ListingRow | null, file: NewMedia) {
  if (listing) return placeOnListing(tx, listing, file)
  if (home.conversationId) return placeInConversation(tx, home.sellerId, home.conversationId)
  return placeOnProfile(tx, home.sellerId, file)
}

const isRepeat = (row: MediaRow, home: FileHome, file: NewMedia) =>
  row.sellerId === home.sellerId &&
  row.listingId === home.listingId &&
  row.conversationId === home.conversationId &&
  row.kind === file.kind

/** Has its own code, because a device waits for a listing that is merely not there yet. */
async function refuseDeletedListing(tx: Context, { listingId }: FileHome) {
  if (listingId && (await tx.db.$count(deletedListings, eq(deletedListings.id, listingId))) > 0) {
    throw new ApiError(404, 'listing_deleted', 'This listing was deleted.')
  }
}

async function enter(tx: Context, home: FileHome, file: NewMedia): Promise<MediaRow> {
  await refuseDeletedListing(tx, home)
  const listing = await lockHome(tx, home)
  const id = file.id ?? randomUUID()
  const [earlier] = await tx.db.select().from(media).where(eq(media.id, id))
  if (earlier && !isRepeat(earlier, home, file)) throw idTaken()
  if (earlier?.uploadState === 'ready') return earlier

  const now = tx.clock.now().toISOString()
  const described = {
    fileName: plainName(file.fileName),
    mimeType: claimedType(file.kind, file) ?? file.mimeType,
    sizeBytes: file.sizeBytes,
    requestedAt: now,
  }
  if (earlier && earlier.uploadState !== 'failed') {
    const [row] = await tx.db.update(media).set(described).where(eq(media.id, id)).returning()
    return found(row, 'file')
  }

  if (earlier) await removeFiles(tx, eq(media.id, id))
  const [row] = await tx.db
    .insert(media)
    .values({
      ...home,
      ...described,
      ...(await place(tx, home, listing, file)),
      id,
      kind: file.kind,
      docType: file.kind === 'document' ? (file.docType ?? 'other') : null,
      storageKey: randomUUID(),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning()
  if (!row) throw idTaken()
  return row
}

/** Asking again under the same id gives the same file a fresh target. */
export function startUpload(
  ctx: Context,
  where: Pick<FileHome, 'sellerId'> & Partial<FileHome>,
  file: NewMedia,
): Promise<UploadTarget> {
  return ctx.transaction(async (tx) => {
    const row = await enter(tx, { listingId: null, conversationId: null, ...where }, file)
    await tidyOnceAbandoned(tx, row.storageKey)
    return { media: toMedia(tx, row), uploadUrl: uploadUrl(tx, row.id, row.sellerId) }
  })
}
