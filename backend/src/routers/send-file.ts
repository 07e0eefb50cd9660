import { create as contentDisposition } from 'content-disposition'
import type { FastifyReply, FastifyRequest } from 'fastify'
import parseRange from 'range-parser'
import { ApiError } from '@offmarket/shared/api/errors'
import type { Download } from '../services/media/download'

const WEEK_SECONDS = 7 * 24 * 60 * 60

/** The one range that was asked for. Several ranges, or a malformed one, get the whole file. */
function rangeOf({ headers }: FastifyRequest, sizeBytes: number, etag: string) {
  if (!headers.range || (headers['if-range'] ?? etag) !== etag) return undefined
  const ranges = parseRange(sizeBytes, headers.range, { combine: true })
  if (ranges === -1) return 'unsatisfiable'
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined
}

/** Sends a file so that no browser runs it as a page, and no shared cache keeps it. */
export async function sendFile(request: FastifyRequest, reply: FastifyReply, file: Download) {
  const etag = `"${file.version}"`
  const caching = {
    etag,
    'cache-control': file.reusable
      ? `private, max-age=${WEEK_SECONDS}, immutable`
      : 'private, no-cache',
  }
  if (request.headers['if-none-match'] === etag) return reply.code(304).headers(caching).send()

  const { sizeBytes, read } = await file.open()
  const range = rangeOf(request, sizeBytes, etag)
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${sizeBytes}`)
    throw new ApiError(416, 'bad_range', 'The range lies outside the file.')
  }
  const bytes = await read(range)
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`)
  return reply
    .headers({
      ...caching,
      'content-type': file.mimeType,
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-disposition': contentDisposition(file.fileName, {
        type: file.inline ? 'inline' : 'attachment',
        fallback: file.fileName.replace(/[^ -~]/g, '_'),
      }),
      'accept-ranges': 'bytes',
      'x-content-type-options': 'nosniff',
      'content-security-policy':
        "default-src 'none'; img-src 'self'; media-src 'self'; sandbox allow-downloads",
    })
    .send(bytes)
}
