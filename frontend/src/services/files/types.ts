import type { MediaKind } from '@offmarket/shared/vocabulary'

/** A file on this device. In a browser `uri` is an object URL, and `blob` is what it points to. */
export interface LocalFile {
  uri: string
  blob?: Blob
  mimeType: string
  sizeBytes: number
  /** The app made it, and nothing else needs it. */
  temporary?: boolean
}

export interface PickedFile extends LocalFile {
  kind: MediaKind
  fileName: string
  durationSeconds?: number
}

/** Long work that reports how far it is, from 0 to 1, and can be stopped. */
export interface Job {
  signal: AbortSignal
  onProgress(fraction: number): void
}

/** One account's files that wait for upload. They outlive the app's process. */
export interface Stash {
  keep(name: string, file: LocalFile): Promise<void>
  open(name: string, mimeType: string): Promise<LocalFile | null>
  drop(name: string): Promise<void>
  clear(): Promise<void>
}

export interface Reply {
  status: number
  text: string
}
