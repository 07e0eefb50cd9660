/** One attempt at one upload: make it smaller, ask for a target, send the bytes, confirm. */
import { ApiError } from '@offmarket/shared/api/errors'
import {
  addConversationMedia,
  addListingMedia,
  addProfilePhoto,
  confirmMedia,
  type Media,
} from '@offmarket/shared/api/media'
import { nameForType } from '@offmarket/shared/media/formats'
import { api } from '@/services/api'
import {
  canShrinkVideo,
  putFile,
  shrinkPhoto,
  shrinkVideo,
  type Job,
  type LocalFile,
} from '@/services/files'
import { isUnsaved } from '@/services/listingCache'
import { toast } from '@/services/toast'
import { onThisServer } from '../links'
import { currentStash, showPreview } from './stash'
import { changeUpload, setActivity, type Activity, type Upload } from './store'

const CONFIRM_PAUSE_MS = 1_000

/** The server could not be asked for a target, so nothing of the file was tried. */
export class OutOfReach extends Error {}

export const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms))

function begin(id: string, step: Activity['step'], signal: AbortSignal): Job {
  if (signal.aborted) throw new Error('The upload was stopped')
  setActivity(id, { step, fraction: 0 })
  return { signal, onProgress: (fraction) => setActivity(id, { fraction }) }
}

async function openStashed({ stashed, mimeType }: Upload) {
  const file = await currentStash().open(stashed, mimeType)
  if (file) return file
  throw new ApiError(400, 'file_gone', 'This file is no longer on this device. Pick it again.')
}

/** What this device cannot convert goes as it is: it is within the limits, and the server reads more. */
async function smallerCopy(upload: Upload, file: LocalFile, job: Job) {
  if (upload.kind === 'photo') return shrinkPhoto(file).catch(() => null)
  if (upload.kind !== 'video' || !canShrinkVideo()) return null
  return shrinkVideo(file, job).catch(() => {
    if (!job.signal.aborted)
      toast.info('This video cannot be reduced here, so it goes at full size.')
    return null
  })
}

async function prepare(upload: Upload, signal: AbortSignal): Promise<Upload> {
  const stash = currentStash()
  const job = begin(upload.id, 'shrinking', signal)
  const smaller = await smallerCopy(upload, await openStashed(upload), job)
  if (!smaller) {
    begin(upload.id, 'sending', signal)
    changeUpload(upload.id, { prepared: true })
    return upload
  }
  // Under a new name, so that the saved entry matches a whole file whenever the app is killed.
  const { mimeType } = smaller
  const stashed = nameForType(`${upload.id}-small`, mimeType)
  await stash.keep(stashed, smaller)
  // Its entry may be gone, or another account's may be open, and then nothing would own the copy.
  if (signal.aborted) await stash.drop(stashed)
  begin(upload.id, 'sending', signal)
  const change = {
    prepared: true,
    stashed,
    mimeType,
    fileName: nameForType(upload.fileName, mimeType),
  }
  changeUpload(upload.id, change)
  await showPreview({ ...upload, ...change })
  await stash.drop(upload.stashed)
  return { ...upload, ...change }
}

async function askForTarget(
  { id, to, kind, docType, fileName, mimeType }: Upload,
  sizeBytes: number,
) {
  const body = { id, kind, docType, fileName, mimeType, sizeBytes }
  if (to.type === 'profile') return api.call(addProfilePhoto, { body })
  if (isUnsaved(to.id)) throw new ApiError(404, 'not_found', 'This listing has not been saved.')
  const endpoint = to.type === 'listing' ? addListingMedia : addConversationMedia
  return api.call(endpoint, { params: { id: to.id }, body })
}

/** What answers unreadably is a proxy or a Wi-Fi sign-in page, in the server's place. */
const isUnanswered = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.code === 'bad_answer')

/** The file was checked when its target was given, so any failure here is worth another attempt. */
async function sendBytes(url: string, file: LocalFile, job: Job) {
  const reply = await putFile(onThisServer(url), file, job)
  if (reply.status >= 300) throw new Error(`The upload was answered with ${reply.status}`)
}

export async function transfer(queued: Upload, signal: AbortSignal): Promise<Media> {
  const upload = queued.prepared ? queued : await prepare(queued, signal)
  const file = await openStashed(upload)
  const job = begin(upload.id, 'sending', signal)
  const target = await askForTarget(upload, file.sizeBytes).catch((error: unknown) => {
    throw isUnanswered(error) ? new OutOfReach() : error
  })
  // After a lost reply or a killed app, the server may have the bytes already.
  if (target.media.uploadState === 'pending') await sendBytes(target.uploadUrl, file, job)

  for (;;) {
    begin(upload.id, 'checking', signal)
    const media = await api.call(confirmMedia, { params: { id: upload.id } })
    if (media.uploadState === 'ready') return media
    await pause(CONFIRM_PAUSE_MS)
  }
}
