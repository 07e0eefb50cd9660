import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import type { FileStore } from './store'

export function memoryFileStore(): FileStore {
  const files = new Map<string, Buffer>()
  return {
    async put(key, bytes) {
      files.set(key, await buffer(bytes))
    },
    async get(key, range) {
      const file = files.get(key)
      if (!file) return null
      return Readable.from(range ? file.subarray(range.start, range.end + 1) : file)
    },
    async delete(key) {
      files.delete(key)
    },
    async *list(prefix = '') {
      yield* [...files.keys()].filter((key) => key.startsWith(prefix))
    },
  }
}
