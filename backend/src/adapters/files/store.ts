import type { Readable } from 'node:stream'

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number
  end: number
}

/** Where uploads are kept. A key is a flat name of lower-case letters, digits, dots and dashes. */
export interface FileStore {
  /** Resolves once the file is durable. If `bytes` fails, nothing is left under the key. */
  put(key: string, bytes: Readable): Promise<void>
  /** Null when there is no such file. */
  get(key: string, range?: ByteRange): Promise<Readable | null>
  /** A missing file is not an error. */
  delete(key: string): Promise<void>
  /** Every key, or those that start with `prefix`. */
  list(prefix?: string): AsyncIterable<string>
}
