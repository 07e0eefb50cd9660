/** Each function gives null when the file is small enough as it is. */
import { photoSize } from '@offmarket/shared/media/limits'
import type { Job, LocalFile } from './types'

const fileOf = (blob: Blob) => ({ uri: '', blob, mimeType: blob.type, sizeBytes: blob.size })

/** By the browser's own scaler: expo-image-manipulator resamples in script, and freezes the page. */
export async function shrinkPhoto({ blob }: LocalFile): Promise<LocalFile | null> {
  if (!blob) return null
  const image = await createImageBitmap(blob)
  try {
    const size = photoSize(image)
    const canvas = size && new OffscreenCanvas(size.width, size.height)
    const pen = canvas?.getContext('2d')
    if (!canvas || !pen) return null
    pen.fillStyle = 'white'
    pen.fillRect(0, 0, canvas.width, canvas.height)
    pen.imageSmoothingQuality = 'high'
    pen.drawImage(image, 0, 0, canvas.width, canvas.height)
    return fileOf(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }))
  } finally {
    image.close()
  }
}

export const canShrinkVideo = () => 'VideoEncoder' in window

export async function shrinkVideo({ blob }: LocalFile, job: Job): Promise<LocalFile | null> {
  const { transcode } = await import('./transcode')
  const smaller = blob && (await transcode(blob, job))
  return smaller ? fileOf(smaller) : null
}
