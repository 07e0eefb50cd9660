import { PHOTO_LONG_EDGE } from '@offmarket/shared/media/limits'
import type { MediaKind } from '@offmarket/shared/vocabulary'
import sharp, { type Sharp } from 'sharp'
import { Refusal } from './protocol'
import type { WatermarkSheet } from './watermark'

const MAX_MEGAPIXELS = 110
// The HEIC decoder holds every pixel at once. A 48-megapixel phone photo still fits.
const MAX_HEIC_MEGAPIXELS = 52
const THUMBNAIL_LONG_EDGE = 720
// A photographed page must stay legible.
const DOCUMENT_LONG_EDGE = 4096
const TIME_LIMIT = { seconds: 30 }

sharp.cache(false)

function checkPixels({ width, height }: { width: number; height: number }, megapixels: number) {
  if (width * height <= megapixels * 1e6) return
  throw new Refusal(`This image is too large. The limit is ${megapixels} megapixels.`)
}

/** sharp's own build has no HEVC decoder. */
async function openHeic(bytes: Buffer): Promise<Sharp> {
  const { default: decode } = await import('heic-decode')
  const images = await decode.all({ buffer: bytes })
  try {
    const [image] = images
    if (!image) throw new Error('The file holds no image')
    checkPixels(image, MAX_HEIC_MEGAPIXELS)
    const { data, width, height } = await image.decode()
    return sharp(data, { raw: { width, height, channels: 4 } })
  } finally {
    images.dispose()
  }
}

async function openImage(bytes: Buffer, mimeType: string): Promise<Sharp> {
  if (mimeType.startsWith('image/hei')) return openHeic(bytes)
  // Some cameras write JPEGs that draw warnings yet decode whole.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const facts = await image.metadata()
  checkPixels(facts, MAX_MEGAPIXELS)
  if (facts.format === 'tiff' && (facts.pages ?? 1) > 1) {
    throw new Refusal('This image has several pages. Save it as a PDF so that none is lost.')
  }
  return image
}

const toJpeg = (image: Sharp, longEdge: number, quality: number) =>
  image
    .timeout(TIME_LIMIT)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })

/** Draws the image anew, upright and without any of its metadata. */
export async function cleanImage(bytes: Buffer, mimeType: string, kind: MediaKind) {
  try {
    const image = await openImage(bytes, mimeType)
    const isPhoto = kind === 'photo'
    const { data, info } = await toJpeg(image, isPhoto ? PHOTO_LONG_EDGE : DOCUMENT_LONG_EDGE, 85)
    const thumbnail = isPhoto ? await toJpeg(sharp(data), THUMBNAIL_LONG_EDGE, 75) : undefined
    return { jpeg: data, thumbnail: thumbnail?.data, width: info.width, height: info.height }
  } catch (error) {
    if (error instanceof Refusal) throw error
    throw new Refusal('This image is damaged and cannot be opened. Save it again and retry.')
  }
}

export async function stampImage(jpeg: Buffer, sheet: WatermarkSheet): Promise<Buffer> {
  const image = sharp(jpeg).timeout(TIME_LIMIT)
  const { width, height } = await image.metadata()
  // Light letters with a dark edge show on sky, shadow and paper alike.
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${sheet.side} ${sheet.side}" preserveAspectRatio="xMidYMid slice">
    <path d="${sheet.path}" fill="none" stroke="black" stroke-opacity="0.3" stroke-width="1.6"
      stroke-linejoin="round"/>
    <path d="${sheet.path}" fill="white" fill-opacity="0.55"/>
  </svg>`
  return image
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 85 })
    .toBuffer()
}
