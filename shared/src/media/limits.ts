import type { MediaKind } from '../vocabulary'

export const MEGABYTE = 1024 * 1024

export const MEDIA_LIMITS: Record<MediaKind, { megabytes: number; perListing: number }> = {
  photo: { megabytes: 20, perListing: 40 },
  video: { megabytes: 500, perListing: 5 },
  document: { megabytes: 25, perListing: 20 },
}

export const MAX_VIDEO_MINUTES = 5
export const PHOTO_LONG_EDGE = 2048
const VIDEO_SHORT_EDGE = 720
export const VIDEO_BITS_PER_SECOND = 2_500_000
export const UPLOAD_ATTEMPTS = 3
export const LINK_MINUTES = 15

/** Each of these returns the message to show, or null when all is well. */

export function sizeProblem(kind: MediaKind, sizeBytes: number): string | null {
  const { megabytes } = MEDIA_LIMITS[kind]
  if (sizeBytes <= 0) return 'This file is empty.'
  if (sizeBytes <= megabytes * MEGABYTE) return null
  return `This ${kind} is too large. The size limit is ${megabytes} MB.`
}

export function durationProblem(seconds: number): string | null {
  // A camera set to five minutes stops a few frames late.
  if (Math.round(seconds) <= MAX_VIDEO_MINUTES * 60) return null
  return `This video is too long. Trim it to ${MAX_VIDEO_MINUTES} minutes or less.`
}

/** For one more file, on a listing that already has `count` of this kind. */
export function countProblem(kind: MediaKind, count: number): string | null {
  const { perListing } = MEDIA_LIMITS[kind]
  if (count < perListing) return null
  return `A listing can have at most ${perListing} ${kind}s. Remove one to add another.`
}

interface Size {
  width: number
  height: number
}

function scaled({ width, height }: Size, scale: number, step: number): Size | null {
  const side = (length: number) => Math.max(step, Math.round((length * scale) / step) * step)
  return scale < 1 ? { width: side(width), height: side(height) } : null
}

/** The size to upload a photo at, or null when it is small enough already. */
export const photoSize = (size: Size) =>
  scaled(size, PHOTO_LONG_EDGE / Math.max(size.width, size.height), 1)

/** The same for a video, upright or not. Encoders need even sides. */
export const videoSize = (size: Size) =>
  scaled(size, VIDEO_SHORT_EDGE / Math.min(size.width, size.height), 2)
