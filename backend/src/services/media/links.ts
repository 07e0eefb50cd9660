import { API_PREFIX } from '@offmarket/shared/api/endpoint'
import { LINK_MINUTES } from '@offmarket/shared/media/limits'
import { createHmac, timingSafeEqual } from 'node:crypto'
import { forbidden, notFound } from '../../core/errors'
import type { Context } from '../context'

export interface Viewer {
  /** `preview` is a seller who looks as the investor `id`. */
  role: 'seller' | 'investor' | 'preview'
  id: string
}

export type FileSize = 'thumbnail' | 'full'
type Purpose = FileSize | 'upload'

const MINUTE_MS = 60_000
const LINK_MS = LINK_MINUTES * MINUTE_MS
// Within one window a record's links stay the same, so that clients can cache the images.
const IMAGE_WINDOW_MS = 5 * MINUTE_MS

const signatureOf = (ctx: Context, mediaId: string, purpose: Purpose, claims: string) =>
  createHmac('sha256', ctx.signingKey)
    .update(`file ${mediaId} ${purpose} ${claims}`)
    .digest('base64url')

function signedUrl(
  ctx: Context,
  mediaId: string,
  purpose: Purpose,
  viewer: Viewer,
  issuedAt: number,
) {
  const claims = `${viewer.role}.${viewer.id}.${issuedAt}`
  const ticket = `${claims}.${signatureOf(ctx, mediaId, purpose, claims)}`
  return `${ctx.settings.publicUrl}${API_PREFIX}/files/${mediaId}/${purpose}?ticket=${ticket}`
}

/**
 * A link to a photo, for a record to carry. It costs no query and grants nothing by itself: the
 * policy is asked when it is fetched.
 */
export function imageUrl(
  ctx: Context,
  mediaId: string | null,
  viewer: Viewer,
  size: FileSize = 'thumbnail',
): string | null {
  const now = ctx.clock.now().getTime()
  return mediaId && signedUrl(ctx, mediaId, size, viewer, now - (now % IMAGE_WINDOW_MS))
}

export function fileLink(ctx: Context, mediaId: string, viewer: Viewer) {
  const now = ctx.clock.now().getTime()
  return {
    url: signedUrl(ctx, mediaId, 'full', viewer, now),
    expiresAt: new Date(now + LINK_MS).toISOString(),
  }
}

export const uploadUrl = (ctx: Context, mediaId: string, sellerId: string) =>
  signedUrl(ctx, mediaId, 'upload', { role: 'seller', id: sellerId }, ctx.clock.now().getTime())

/** Whom a link was made out to, and when. Throws unless it is genuine and still live. */
export function readTicket(ctx: Context, mediaId: string, purpose: Purpose, ticket: string) {
  const cut = ticket.lastIndexOf('.')
  const claims = ticket.slice(0, cut)
  const given = Buffer.from(ticket.slice(cut + 1))
  const expected = Buffer.from(signatureOf(ctx, mediaId, purpose, claims))
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw notFound('file')

  const [role, id, issued] = claims.split('.') as [Viewer['role'], string, string]
  if (ctx.clock.now().getTime() >= Number(issued) + LINK_MS) {
    throw forbidden('link_expired', 'This link has expired. Open the file again for a new one.')
  }
  return { viewer: { role, id }, issuedAt: new Date(Number(issued)) }
}
