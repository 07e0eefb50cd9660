import type { MediaKind } from '@offmarket/shared/vocabulary'

/** Files cross to the worker as open descriptors, so that no thread holds a waiting file in memory. */
export interface CleanTask {
  input: number
  /** Receives the cleaned copy, unless the result says that the input is kept as it is. */
  output: number
  kind: MediaKind
  claimedType: string
}

export interface CleanFile {
  mimeType: string
  rewritten: boolean
  stampable: boolean
  thumbnail?: Uint8Array
  width?: number
  height?: number
  durationSeconds?: number
}

export interface StampTask {
  input: number
  mimeType: string
  name: string
  date: string
}

/** Content that is not acceptable, with the message for the seller. */
export class Refusal extends Error {}

/** An error loses its class between threads, so a refusal travels as a value. */
export type CleanResult = CleanFile | { refusal: string }
