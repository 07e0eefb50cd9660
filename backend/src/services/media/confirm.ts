/** The last step of an upload: the content is checked and cleaned, and the file becomes ready. */
import type { Media } from '@offmarket/shared/api/media'
import { nameForType } from '@offmarket/shared/media/formats'
import { and, eq, isNull } from 'drizzle-orm'
import { Readable } from 'node:stream'
import { conflict, invalidField } from '../../core/errors'
import { listings, media, type MediaRow } from '../../db/schema'
import type { Context } from '../context'
import { changingFiles, requireOwnMedia } from './own'
import { toMedia } from './records'
import { removeUnusedObjects, replaceProfilePhoto } from './removal'
import { objectKey, withLocalCopy } from './storage'
import { cleanInWorker, withScratchFile } from './workers'

// Less than a client waits for an answer. Slower work goes on, and the client asks again.
const PATIENCE_MS = 8_000

/** Stores the clean copy and its thumbnail, and says what to record about them. */
function storeCleanCopy(ctx: Context, row: MediaRow) {
  return withLocalCopy(ctx, objectKey(row, 'upload'), (input) =>
    withScratchFile(async (output) => {
      const task = { input: input.fd, output: output.fd, kind: row.kind, claimedType: row.mimeType }
      const result = await cleanInWorker(task)
      if ('refusal' in result) return { uploadState: 'failed' as const, failure: result.refusal }

      const { rewritten, thumbnail, ...facts } = result
      const clean = rewritten ? output : input
      const { size } = await clean.stat()
      await ctx.files.put(objectKey(row, 'full'), clean.createReadStream({ start: 0 }))
      if (thumbnail) {
        await ctx.files.put(objectKey(row, 'thumbnail'), Readable.from(Buffer.from(thumbnail)))
      }
      return {
        ...facts,
        uploadState: 'ready' as const,
        fileName: nameForType(row.fileName, facts.mimeType),
        sizeBytes: size,
        thumbnailBytes: thumbnail?.length,
      }
    }),
  )
}

async function putToUse(tx: Context, { id, kind, sellerId, listingId, conversationId }: MediaRow) {
  if (kind !== 'photo' || conversationId) return
  if (!listingId) return replaceProfilePhoto(tx, sellerId, id)
  await tx.db
    .update(listings)
    .set({ coverMediaId: id })
    .where(and(eq(listings.id, listingId), isNull(listings.coverMediaId)))
}

async function finish(ctx: Context, row: MediaRow, revision: string) {
  // Another server may have finished first, or newer bytes may have come.
  const stillAwaited = and(eq(media.revision, revision), eq(media.uploadState, 'uploading'))
  const unchanged = and(eq(media.id, row.id), stillAwaited)
  try {
    const outcome = await storeCleanCopy(ctx, row)
    await changingFiles(ctx, row, async (tx) => {
      const [finished] = await tx.db.update(media).set(outcome).where(unchanged).returning()
      if (finished?.uploadState === 'ready') await putToUse(tx, finished)
    })
  } catch (error) {
    if ((await ctx.db.$count(media, unchanged)) > 0) throw error
  }
  await removeUnusedObjects(ctx, row.storageKey)
}

const underWay = new Map<string, Promise<void>>()

function finishOnce(ctx: Context, row: MediaRow, revision: string) {
  const work =
    underWay.get(revision) ?? finish(ctx, row, revision).finally(() => underWay.delete(revision))
  underWay.set(revision, work)

  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => {
      work.catch((err: unknown) => ctx.log.error({ err }, 'A file could not be processed'))
      resolve()
    }, PATIENCE_MS)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export async function confirmUpload(ctx: Context, sellerId: string, id: string): Promise<Media> {
  let row = await requireOwnMedia(ctx, sellerId, id)
  if (row.uploadState === 'pending') {
    throw conflict('bytes_missing', 'The file has not arrived yet. Send it, then confirm.')
  }
  if (row.uploadState === 'uploading' && row.revision) {
    await finishOnce(ctx, row, row.revision)
    row = await requireOwnMedia(ctx, sellerId, id)
  }
  if (row.failure) throw invalidField('file', row.failure)
  return toMedia(ctx, row)
}
