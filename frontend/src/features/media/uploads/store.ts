import type { DocType, MediaKind } from '@offmarket/shared/vocabulary'
import { create } from 'zustand'
import { createAccountStore } from '@/services/storage'

export type Destination =
  { type: 'listing' | 'conversation'; id: string } | { type: 'profile'; id?: never }

export interface Upload {
  /** Also the file's id on the server. */
  id: string
  to: Destination
  kind: MediaKind
  docType?: DocType
  fileName: string
  mimeType: string
  /** Its name in the stash. */
  stashed: string
  /** Set once it has been made smaller, or found not to need or allow that. */
  prepared: boolean
  failedAttempts: number
  /** A `failed` upload can be tried again; a `refused` one cannot succeed as it is. */
  problem?: { type: 'failed' | 'refused'; message: string }
  addedAt: number
}

/** The file that the next message of a conversation will carry. */
export interface Attachment {
  mediaId: string
  kind: MediaKind
  docType?: DocType | null
  fileName: string
  fromListing: boolean
}

interface Saved {
  uploads: Upload[]
  attachments: Partial<Record<string, Attachment>>
}

export const useUploadStore = createAccountStore<Saved>(() => ({ uploads: [], attachments: {} }), {
  name: 'uploads',
  version: 1,
})

export const allUploads = () => useUploadStore.getState().uploads

export const findUpload = (id: string) => allUploads().find((upload) => upload.id === id)

export function changeUpload(id: string, change: Partial<Upload>) {
  const uploads = allUploads().map((upload) =>
    upload.id === id ? { ...upload, ...change } : upload,
  )
  useUploadStore.setState({ uploads })
}

export const goesTo = (upload: Upload, to: Destination) =>
  upload.to.type === to.type && upload.to.id === to.id

export interface Activity {
  step?: 'shrinking' | 'sending' | 'checking' | 'retrying' | 'awaitingListing' | 'awaitingServer'
  fraction?: number
  previewUri?: string
}

/** What each upload is doing now. It changes many times a second, so it is never saved. */
export const useActivity = create<Partial<Record<string, Activity>>>(() => ({}))

export const setActivity = (id: string, change: Activity) =>
  useActivity.setState((all) => ({ [id]: { ...all[id], ...change } }))
