import { randomUUID } from 'node:crypto'
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { FileStore } from './store'

const KEY = /^[a-z0-9]{2}[a-z0-9.-]*$/
// Files are spread over folders by their first characters, so that no folder grows huge.
const SHARD_LENGTH = 2

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null
  throw error
}

/** A new name survives a power cut only once its folder is synced. Windows cannot sync folders. */
async function syncFolder(path: string) {
  if (process.platform === 'win32') return
  const folder = await open(path, 'r')
  await folder.sync().finally(() => folder.close())
}

export function diskFileStore(root: string): FileStore {
  function pathOf(key: string) {
    if (!KEY.test(key)) throw new Error(`Not a storage key: ${JSON.stringify(key)}`)
    return join(root, key.slice(0, SHARD_LENGTH), key)
  }

  const namesIn = async (folder: string) => (await readdir(folder).catch(nullIfMissing)) ?? []

  return {
    async put(key, bytes) {
      const path = pathOf(key)
      const partial = `${path}.${randomUUID()}.partial`
      // The stream may fail before it is read; `writeFile` then reports that failure.
      bytes.on('error', () => {})
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(root)
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true })
        await rename(partial, path)
      } catch (error) {
        await rm(partial, { force: true })
        throw error
      }
      await syncFolder(dirname(path))
    },
    async get(key, range) {
      const file = await open(pathOf(key)).catch(nullIfMissing)
      return file?.createReadStream(range) ?? null
    },
    async delete(key) {
      await rm(pathOf(key), { force: true })
    },
    async *list(prefix = '') {
      const shards =
        prefix.length >= SHARD_LENGTH ? [prefix.slice(0, SHARD_LENGTH)] : await namesIn(root)
      for (const shard of shards) {
        yield* (await namesIn(join(root, shard))).filter((key) => key.startsWith(prefix))
      }
    },
  }
}
