/** Browsers only. It is large, so it loads when the first video is picked. */
import { VIDEO_BITS_PER_SECOND, videoSize } from '@offmarket/shared/media/limits'
import {
  BlobSource,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type StreamTargetChunk,
} from 'mediabunny'
import type { Job } from './types'

/** Collects the output in a Blob, which the browser keeps outside the page's memory. */
function blobTarget() {
  let blob = new Blob()
  const writable = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      const parts = [blob.slice(0, position), data, blob.slice(position + data.length)]
      blob = new Blob(parts, { type: 'video/mp4' })
    },
  })
  const target = new StreamTarget(writable, { chunked: true, chunkSize: 4 * 1024 * 1024 })
  return { target, result: () => blob }
}

/** The video at 720p, or null when it is no larger than that. Throws without a suitable codec. */
export async function transcode(video: Blob, job: Job): Promise<Blob | null> {
  const input = new Input({ formats: [MP4, QTFF, WEBM], source: new BlobSource(video) })
  try {
    const track = await input.getPrimaryVideoTrack()
    if (!track) return null
    const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()])
    const size = videoSize({ width, height })
    if (!size) return null

    const { target, result } = blobTarget()
    const conversion = await Conversion.init({
      input,
      output: new Output({ format: new Mp4OutputFormat({ fastStart: false }), target }),
      tracks: 'primary',
      video: { ...size, fit: 'fill', bitrate: VIDEO_BITS_PER_SECOND },
      tags: {},
      showWarnings: false,
    })
    // The original is better than a copy without its picture or sound.
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
      throw new Error('This browser cannot convert the video')
    }
    conversion.onProgress = job.onProgress
    job.signal.addEventListener('abort', () => void conversion.cancel())
    await conversion.execute()
    return result()
  } finally {
    input.dispose()
  }
}
