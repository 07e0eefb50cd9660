/** Each function gives null when the file is small enough as it is. */
import { photoSize, VIDEO_BITS_PER_SECOND, videoSize } from '@offmarket/shared/media/limits'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { TurboModuleRegistry } from 'react-native'
import { sizeOf } from './device'
import type { Job, LocalFile } from './types'

const fileAt = (uri: string, mimeType: string): LocalFile => ({
  uri,
  mimeType,
  sizeBytes: sizeOf({ uri }),
  temporary: true,
})

export async function shrinkPhoto(file: LocalFile): Promise<LocalFile | null> {
  // Measured after loading, because pickers report the size before rotation, or none.
  const context = ImageManipulator.manipulate(file.uri)
  const loaded = await context.renderAsync()
  try {
    const size = photoSize(loaded)
    if (!size) return null
    const image = await context.resize(size).renderAsync()
    // JPEG would turn a floor plan's transparent background black.
    const format = file.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
    const { uri } = await image.saveAsync({ format, compress: 0.85 }).finally(() => image.release())
    return fileAt(uri, `image/${format}`)
  } finally {
    loaded.release()
    context.release()
  }
}

/** The compressor is native code that Expo Go does not have. */
export const canShrinkVideo = () => TurboModuleRegistry.get('Compressor') != null

export async function shrinkVideo(file: LocalFile, job: Job): Promise<LocalFile | null> {
  // Loading it without its native half throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const compressor: typeof import('react-native-compressor') = require('react-native-compressor')
  const size = videoSize(await compressor.getVideoMetaData(file.uri))
  if (!size) return null
  const uri = await compressor.Video.compress(
    file.uri,
    {
      compressionMethod: 'manual',
      maxSize: Math.max(size.width, size.height),
      bitrate: VIDEO_BITS_PER_SECOND,
      progressDivider: 2,
      getCancellationId: (id) =>
        job.signal.addEventListener('abort', () => compressor.Video.cancelCompression(id)),
    },
    job.onProgress,
  )
  // On iOS a failed export resolves, with the file that it was given.
  if (uri === file.uri) throw new Error('The video could not be exported')
  return fileAt(uri, 'video/mp4')
}
