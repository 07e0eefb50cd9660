import type { FileLink } from '@offmarket/shared/api/media'
import { eq } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import type { ByteRange } from '../../adapters/files/store'
import { conflict, found } from '../../core/errors'
import { investors, type MediaRow } from '../../db/schema'
import { recordAccess } from '../access/log'
import type { Context } from '../context'
import { fileLink, readTicket, type FileSize } from './links'
import { requireOwnMedia } from './own'
import { requireFileSeenBy } from './records'
import { objectKey, readObject, withLocalCopy } from './storage'
import { stampInWorker } from './workers'

interface Content {
  sizeBytes: number
  read(range?: ByteRange): Promise<Readable>
}

export interface Download {
  fileName: string
  mimeType: string
  /** Changes whenever the bytes do. */
  version: string
  /** Shown in place rather than saved. Never true of a document. */
  inline: boolean
  /** Only a seller's own photos. All else asks the server each time, as access can be taken away. */
  reusable: boolean
  /** Apart, so that a client whose copy is current costs no stamping. */
  open(): Promise<Content>
}

// Readers fetch a PDF in many ranges, and all of them should come from one stamping.
const stampedCopies = new LRUCache<string, Buffer, () => Promise<Uint8Array>>({
  maxSize: 64 * 1024 * 1024,
  sizeCalculation: (copy) => copy.length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (_version, _stale, { context: stamp }) => {
    const bytes = await stamp()
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  },
})

const versionOf = (...parts: string[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url')

const describe = ({ kind, mimeType }: MediaRow, fileName: string) => ({
  fileName,
  mimeType,
  inline: kind !== 'document',
})

function asStored(ctx: Context, row: MediaRow, size: FileSize) {
  const key = objectKey(row, size)
  const sizeBytes = found(size === 'full' ? row.sizeBytes : row.thumbnailBytes, 'file')
  return {
    version: versionOf(key),
    open: async (): Promise<Content> => ({
      sizeBytes,
      read: (range) => readObject(ctx, key, range),
    }),
  }
}

/** If stamping fails, so does the request: the plain file is never the fallback. */
async function asStamped(
  ctx: Context,
  row: MediaRow,
  size: FileSize,
  investorId: string,
  on: Date,
) {
  const [investor] = await ctx.db
    .select({ name: investors.displayName })
    .from(investors)
    .where(eq(investors.id, investorId))
  const { name } = found(investor, 'file')
  const date = on.toISOString().slice(0, 10)
  const key = objectKey(row, size)
  const version = versionOf(key, name, date)
  const stamp = () =>
    withLocalCopy(ctx, key, ({ fd }) =>
      stampInWorker({ input: fd, mimeType: row.mimeType, name, date }),
    )

  async function open(): Promise<Content> {
    const copy = await stampedCopies.forceFetch(version, { context: stamp })
    return {
      sizeBytes: copy.length,
      read: async (range) =>
        Readable.from(range ? copy.subarray(range.start, range.end + 1) : copy),
    }
  }
  return { version, open }
}

async function requireReadyMedia(ctx: Context, sellerId: string, mediaId: string) {
  const row = await requireOwnMedia(ctx, sellerId, mediaId)
  if (row.uploadState !== 'ready')
    throw conflict('not_ready', 'This file has not finished uploading.')
  return row
}

/** What a signed link leads to. The policy is asked on every fetch, not when the link was made. */
export async function prepareDownload(
  ctx: Context,
  mediaId: string,
  size: FileSize,
  ticket: string,
): Promise<Download> {
  const { viewer, issuedAt } = readTicket(ctx, mediaId, size, ticket)
  if (viewer.role === 'seller') {
    const row = await requireReadyMedia(ctx, viewer.id, mediaId)
    const reusable = row.kind === 'photo'
    return { ...describe(row, row.fileName), reusable, ...asStored(ctx, row, size) }
  }

  const row = await requireFileSeenBy(ctx, viewer.id, mediaId)
  const { listingId, fileName } = row
  if (listingId && row.kind === 'document' && viewer.role === 'investor') {
    const entry = { listingId, investorId: viewer.id, mediaId, fileName }
    await recordAccess(ctx, { kind: 'opened_document', ...entry })
  }
  const content = row.watermarked
    ? await asStamped(ctx, row, size, viewer.id, issuedAt)
    : asStored(ctx, row, size)
  return { ...describe(row, row.shownName), reusable: false, ...content }
}

export async function linkForSeller(ctx: Context, id: string, mediaId: string): Promise<FileLink> {
  await requireReadyMedia(ctx, id, mediaId)
  return fileLink(ctx, mediaId, { role: 'seller', id })
}

export async function linkForPreview(
  ctx: Context,
  sellerId: string,
  mediaId: string,
  investorId: string,
): Promise<FileLink> {
  await requireReadyMedia(ctx, sellerId, mediaId)
  await requireFileSeenBy(ctx, investorId, mediaId)
  return fileLink(ctx, mediaId, { role: 'preview', id: investorId })
}

export async function linkForInvestor(
  ctx: Context,
  id: string,
  mediaId: string,
): Promise<FileLink> {
  await requireFileSeenBy(ctx, id, mediaId)
  return fileLink(ctx, mediaId, { role: 'investor', id })
}
