import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useUnsentWork } from '@/services/unsentWork'
import { retryUpload } from './actions'
import { runUploads, type IsOnDevice } from './runner'
import { goesTo, useActivity, useUploadStore, type Destination, type Upload } from './store'

export const isUnsent = (upload: Upload) => upload.problem?.type !== 'refused'

/** Mounted once, for as long as an account is signed in. */
export function useUploadQueue(hasEdit: IsOnDevice) {
  useEffect(() => runUploads(hasEdit), [hasEdit])
  useUnsentWork(
    'upload',
    useUploadStore(({ uploads }) => uploads.filter(isUnsent).length),
  )
}

export const useUpload = (id: string | undefined) =>
  useUploadStore(({ uploads }) => uploads.find((upload) => upload.id === id))

export const useUploadsTo = (to: Destination) =>
  useUploadStore(useShallow(({ uploads }) => uploads.filter((upload) => goesTo(upload, to))))

export const usePreviewUri = (upload: Upload | undefined) =>
  useActivity((all) => upload && all[upload.id]?.previewUri)

/** A listing's files that the server does not have yet. `previewUri` shows the first such photo. */
export function usePendingUploads(listingId: string) {
  const uploads = useUploadsTo({ type: 'listing', id: listingId }).filter(isUnsent)
  const photos = uploads.filter((upload) => upload.kind === 'photo')
  const failed = photos.filter(({ problem }) => problem)
  return {
    count: uploads.length,
    photoCount: photos.length,
    previewUri: usePreviewUri(photos[0]),
    allPhotosFailed: failed.length > 0 && failed.length === photos.length,
    retryPhotos: () => failed.forEach(({ id }) => retryUpload(id)),
  }
}
