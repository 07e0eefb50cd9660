/** The second step of an upload: the bytes stream into the store. */
import { and, eq, inArray } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { conflict, invalidField } from '../../core/errors'
import { media } from '../../db/schema'
import type { Context } from '../context'
import { readTicket } from './links'
import { requireOwnMedia } from './own'
import { objectKey } from './storage'

const OPEN_STATES = ['pending', 'uploading'] as const

const wrongSize = (declared: number) =>
  invalidField('sizeBytes', `The file's size is not the ${declared} bytes that were declared.`)

const closed = () => conflict('upload_closed', 'This file takes no more bytes. Start a new upload.')

/** Stops at the first byte too many. The declared size is within the limit, so the real one is too. */
async function* exactly(declared: number, body: Readable) {
  let received = 0
  try {
    // The connection must stay open for the refusal to be sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      received += (chunk as Buffer).length
      if (received > declared) break
      yield chunk
    }
  } catch {
    // A connection that drops is the sender's failure, not the server's.
    throw wrongSize(declared)
  }
  if (received !== declared) throw wrongSize(declared)
}

export async function receiveBytes(
  ctx: Context,
  upload: { mediaId: string; ticket: string; body: Readable; length?: number },
) {
  const { viewer } = readTicket(ctx, upload.mediaId, 'upload', upload.ticket)
  const row = await requireOwnMedia(ctx, viewer.id, upload.mediaId)
  if (!OPEN_STATES.some((state) => state === row.uploadState)) throw closed()
  if ((upload.length ?? row.sizeBytes) !== row.sizeBytes) throw wrongSize(row.sizeBytes)

  const revision = randomUUID()
  const key = objectKey({ ...row, revision }, 'upload')
  await ctx.files.put(
    key,
    Readable.from(exactly(row.sizeBytes, upload.body), { objectMode: false }),
  )

  const adopted = await ctx.db
    .update(media)
    .set({ revision, uploadState: 'uploading' })
    .where(and(eq(media.storageKey, row.storageKey), inArray(media.uploadState, OPEN_STATES)))
    .returning({ id: media.id })
  if (adopted.length === 0) {
    await ctx.files.delete(key)
    throw closed()
  }
  if (row.revision) await ctx.files.delete(objectKey(row, 'upload'))
}
