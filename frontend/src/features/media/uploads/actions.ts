import { deleteMedia, MAX_FILE_NAME_LENGTH } from '@offmarket/shared/api/media'
import { claimedType, nameForType, WRONG_TYPE } from '@offmarket/shared/media/formats'
import { durationProblem, sizeProblem } from '@offmarket/shared/media/limits'
import type { DocType } from '@offmarket/shared/vocabulary'
import { api, refetchSubjects } from '@/services/api'
import type { PickedFile } from '@/services/files'
import { newId } from '@/services/ids'
import { currentAccountId } from '@/services/session'
import { forgetFile } from '../cache'
import { forgetUploads } from './runner'
import { currentStash, showPreview } from './stash'
import {
  allUploads,
  changeUpload,
  goesTo,
  useUploadStore,
  type Destination,
  type Upload,
} from './store'

const NOT_KEPT =
  'This file could not be copied for upload. Pick it again, or free some space if this device is full.'
// Leaves room for the longer extension that a converted file may get.
const NAME_LENGTH = MAX_FILE_NAME_LENGTH - 10

const problemWith = (file: PickedFile) =>
  sizeProblem(file.kind, file.sizeBytes) ??
  durationProblem(file.durationSeconds ?? 0) ??
  (claimedType(file.kind, file) ? null : WRONG_TYPE[file.kind])

const shortened = (fileName: string) =>
  fileName.length > NAME_LENGTH ? [...fileName].slice(0, NAME_LENGTH / 2).join('') : fileName

/** Queues a picked file. One that breaks a limit is listed too, as refused, so that it says why. */
export async function queueUpload(to: Destination, file: PickedFile, docType?: DocType) {
  const accountId = currentAccountId()
  const id = newId()
  const mimeType = claimedType(file.kind, file) ?? file.mimeType
  const stashed = nameForType(id, mimeType)
  const refusal =
    problemWith(file) ??
    (await currentStash()
      .keep(stashed, file)
      .catch(() => NOT_KEPT))

  const upload: Upload = {
    id,
    to,
    kind: file.kind,
    docType,
    fileName: refusal ? file.fileName : nameForType(shortened(file.fileName), mimeType),
    mimeType,
    stashed,
    prepared: false,
    failedAttempts: 0,
    problem: refusal ? { type: 'refused', message: refusal } : undefined,
    addedAt: Date.now(),
  }
  if (!refusal) await showPreview(upload)
  if (currentAccountId() === accountId)
    useUploadStore.setState({ uploads: [...allUploads(), upload] })
  return upload
}

export const retryUpload = (id: string) =>
  changeUpload(id, { failedAttempts: 0, problem: undefined })

/** Also frees its place on the server. Should that fail, the server does so itself within a day. */
export function cancelUpload(id: string) {
  forgetUploads((upload) => upload.id === id)
  forgetFile(id)
  api.call(deleteMedia, { params: { id } }).then(
    () => refetchSubjects('media'),
    () => {},
  )
}

/** For a listing that is deleted, or a draft that is thrown away. */
export const discardUploads = (listingId: string) =>
  forgetUploads((upload) => goesTo(upload, { type: 'listing', id: listingId }))

/** For edits that become a new draft because their listing was sold or deleted. */
export function moveUploads(fromListingId: string, toListingId: string) {
  const to = { type: 'listing', id: toListingId } as const
  const uploads = allUploads().map((upload) =>
    goesTo(upload, { type: 'listing', id: fromListingId })
      ? { ...upload, id: newId(), to, failedAttempts: 0, problem: undefined }
      : upload,
  )
  useUploadStore.setState({ uploads })
  uploads.forEach((upload) => void showPreview(upload))
}
