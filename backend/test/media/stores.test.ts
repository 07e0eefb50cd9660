import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { openFileStore } from '../../src/adapters/files'
import { memoryFileStore } from '../../src/adapters/files/memory'
import { createBucket } from '../support/bucket'

const endpoint = process.env.TEST_S3_ENDPOINT
const folder = await mkdtemp(join(tmpdir(), 'offmarket-store-'))
afterAll(() => rm(folder, { recursive: true }))

async function openBucket() {
  const { S3_BUCKET: bucket } = await createBucket()
  return openFileStore(folder, { bucket, endpoint })
}

const STORES = { memory: memoryFileStore, disk: () => openFileStore(folder), s3: openBucket }

for (const [name, open] of Object.entries(STORES)) {
  // A store that has just started takes a while to accept its first write.
  describe.skipIf(name === 's3' && !endpoint)(`the ${name} store`, { timeout: 60_000 }, () => {
    let store
    beforeAll(async () => {
      store = await open()
    })

    async function keys(prefix?: string) {
      const found = []
      for await (const key of store.list(prefix)) found.push(key)
      return found.sort()
    }

    test('gives back what was put, whole or by range', async () => {
      // Past the 5 MB at which S3 uploads in parts.
      const bytes = randomBytes(11 * 1024 * 1024)
      await store.put('aa.full', Readable.from(bytes))
      expect(bytes.equals(await buffer(await store.get('aa.full')))).toBe(true)
      const range = await store.get('aa.full', { start: 6_000_000, end: 6_000_009 })
      expect(await buffer(range)).toEqual(bytes.subarray(6_000_000, 6_000_010))
    })

    test('lists by prefix, and deletes twice without complaint', async () => {
      for (const key of ['bb1.full', 'bb1.thumbnail', 'bb2.full']) {
        await store.put(key, Readable.from(Buffer.from(key)))
      }
      expect(await keys('bb1')).toEqual(['bb1.full', 'bb1.thumbnail'])
      await store.delete('bb1.full')
      await store.delete('bb1.full')
      expect(await store.get('bb1.full')).toBeNull()
      expect((await keys()).filter((key) => key.startsWith('bb'))).toEqual([
        'bb1.thumbnail',
        'bb2.full',
      ])
    })

    test.each([0, 12])('keeps nothing of a stream that fails after %i MB', async (megabytes) => {
      async function* breaking() {
        for (let sent = 0; sent < megabytes; sent++) yield Buffer.alloc(1024 * 1024)
        throw new Error('cut off')
      }
      await expect(store.put('cc.upload', Readable.from(breaking()))).rejects.toThrow('cut off')
      expect(await keys('cc')).toEqual([])
    })
  })
}
