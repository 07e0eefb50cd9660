import { listListingMedia, type Media } from '@offmarket/shared/api/media'
import { countProblem, MEDIA_LIMITS } from '@offmarket/shared/media/limits'
import {
  DOC_TYPE_LABELS,
  DOC_TYPES,
  type DocType,
  type MediaKind,
} from '@offmarket/shared/vocabulary'
import { Platform } from 'react-native'
import { showMenu } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { pickFiles, type PickSource } from '@/services/files'
import { useIsUnsaved } from '@/services/listingCache'
import { toast } from '@/services/toast'
import { queueUpload } from './uploads/actions'
import { isUnsent, useUploadsTo } from './uploads/hooks'
import type { Upload } from './uploads/store'

export const useListingMediaQuery = (listingId: string) =>
  useEndpoint(
    listListingMedia,
    { params: { id: listingId } },
    { enabled: !useIsUnsaved(listingId) },
  )

export const isReady = (file: Media) => file.uploadState === 'ready'

/** A browser's picker offers the camera by itself. */
export function choosePhotoSource(title: string, pick: (source: PickSource) => unknown) {
  if (Platform.OS === 'web') return void pick('photo')
  showMenu(title, [
    { label: 'Choose from library', icon: 'images', onPress: () => pick('photo') },
    { label: 'Take a photo', icon: 'camera', onPress: () => pick('camera') },
  ])
}

export const chooseDocType = (pick: (docType: DocType) => unknown) =>
  showMenu(
    'What kind of document?',
    DOC_TYPES.map((docType) => ({
      label: docType === 'other' ? 'Other document' : DOC_TYPE_LABELS[docType],
      icon: docType === 'repair_estimate' ? 'hammer' : docType === 'other' ? 'file' : 'fileText',
      onPress: () => pick(docType),
    })),
  )

export interface ListingFiles {
  ready: Media[]
  /** On their way from this device. */
  uploads: Upload[]
  /** Begun on another device, or cancelled here while offline. They hold a place until removed. */
  unfinished: Media[]
  count: number
  /** Opens the picker, after a question where one is needed. */
  add(): void
}

/** One kind of a listing's files, on the server and on their way there. */
export function useListingFiles(
  listingId: string,
  kind: MediaKind,
  onQueued?: () => void,
): ListingFiles {
  const to = { type: 'listing', id: listingId } as const
  const stored = (useListingMediaQuery(listingId).data?.items ?? []).filter(
    (file) => file.kind === kind,
  )
  const ready = stored.filter(isReady)
  const uploads = useUploadsTo(to).filter(
    (upload) => upload.kind === kind && !ready.some(({ id }) => id === upload.id),
  )
  const unfinished = stored.filter(
    (file) => !isReady(file) && !file.failure && !uploads.some(({ id }) => id === file.id),
  )
  const count = ready.length + unfinished.length + uploads.filter(isUnsent).length

  async function pick(source: PickSource, docType?: DocType) {
    let held = count
    for (const file of await pickFiles(source, MEDIA_LIMITS[kind].perListing - count)) {
      const full = countProblem(kind, held)
      if (full) return toast.error(full)
      const upload = await queueUpload(to, file, docType)
      if (isUnsent(upload) && held++ === count) onQueued?.()
    }
  }

  function add() {
    const full = countProblem(kind, count)
    if (full) toast.error(full)
    else if (kind === 'photo') choosePhotoSource('Add photos', pick)
    else if (kind === 'video') void pick('video')
    else chooseDocType((docType) => pick('document', docType))
  }

  return { ready, uploads, unfinished, count, add }
}
