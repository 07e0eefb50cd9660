import { WRONG_TYPE } from '@offmarket/shared/media/formats'
import { durationProblem } from '@offmarket/shared/media/limits'
import {
  Conversion,
  CustomSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type StreamTargetChunk,
} from 'mediabunny'
import { fstatSync, readSync, writeSync } from 'node:fs'
import { Refusal, type CleanFile } from './protocol'

const BUFFER_BYTES = 1024 * 1024

const sourceOf = (descriptor: number) =>
  new CustomSource({
    getSize: () => fstatSync(descriptor).size,
    read(start, end) {
      const bytes = Buffer.allocUnsafe(end - start)
      return bytes.subarray(0, readSync(descriptor, bytes, { position: start }))
    },
    maxCacheSize: BUFFER_BYTES,
  })

const targetOf = (descriptor: number) =>
  new StreamTarget(
    new WritableStream<StreamTargetChunk>({
      write({ data, position }) {
        for (let done = 0; done < data.length;) {
          done += writeSync(descriptor, data, done, data.length - done, position + done)
        }
      },
    }),
  )

async function remux(input: Input, destination: number): Promise<CleanFile> {
  const picture = await input.getPrimaryVideoTrack()
  if (!picture) throw new Refusal(WRONG_TYPE.video)
  const durationSeconds = await input.computeDuration()
  const tooLong = durationProblem(durationSeconds)
  if (tooLong) throw new Refusal(tooLong)

  const isWebm = (await input.getFormat()) === WEBM
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: false })
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: targetOf(destination) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  })
  const lost = conversion.discardedTracks.filter(({ reason }) => reason !== 'discarded_by_user')
  if (lost.length > 0) throw new Refusal('This video uses a format we cannot play. Save it as MP4.')
  await conversion.execute()

  return {
    mimeType: format.mimeType,
    rewritten: true,
    stampable: false,
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    durationSeconds,
  }
}

/** Copies picture and sound into a new file. Tags and data tracks, where the location is, stay behind. */
export async function cleanVideo(source: number, destination: number): Promise<CleanFile> {
  const input = new Input({ formats: [MP4, QTFF, WEBM], source: sourceOf(source) })
  try {
    return await remux(input, destination)
  } catch (error) {
    // A full disk is no fault of the file.
    const isSystemError = error instanceof Error && 'syscall' in error
    throw error instanceof Refusal || isSystemError ? error : new Refusal(WRONG_TYPE.video)
  } finally {
    input.dispose()
  }
}
