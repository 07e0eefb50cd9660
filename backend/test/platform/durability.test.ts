import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { openFileStore } from '../../src/adapters/files'
import { createLogger } from '../../src/core/logging'
import { openEmbedded, tidy } from '../../src/db/embedded'
import { createPostgresDatabase } from '../support/database'
import { FROM_SOURCE, startProduct, type Product } from '../support/process'

vi.setConfig({ testTimeout: 180_000 })

let folder: string
let product: Product
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'offmarket-durability-'))
  product = await startProduct(FROM_SOURCE, join(folder, 'data'))
})
afterAll(() => product.stop().then(() => rm(folder, { recursive: true })))

test('a second server is refused the folder, which only its owner can read', async () => {
  await expect(startProduct(FROM_SOURCE, product.dataDir)).rejects.toThrow(
    /exited with 1:\sAnother/,
  )
  expect((await stat(product.dataDir)).mode & 0o077).toBe(0)
})

test('what was acknowledged is there after kill -9', async () => {
  const sellers = await Promise.all(Array.from({ length: 5 }, () => product.signUpSeller()))
  await product.restart(undefined, 'SIGKILL')
  for (const seller of sellers) expect((await seller.request('GET', '/me')).body.id).toBe(seller.id)
})

test('a backup of the running server restores rows, files and keys', async () => {
  const seller = await product.signUpSeller({ displayName: 'Zoë "Q" \\ O\'Neil' })
  const investor = await product.verifiedInvestor()
  const key = randomUUID()
  await (await openFileStore(product.dataDir)).put(key, Readable.from('sample bytes'))
  await product.cli('backup', join(folder, 'before'))

  // With DATABASE_URL, this is the move from the embedded database to PostgreSQL.
  const postgres = process.env.DATABASE_URL ? await createPostgresDatabase() : undefined
  const target = { DATA_DIR: join(folder, 'restored'), DATABASE_URL: postgres?.url ?? '' }
  await product.cliWith(target, 'restore', join(folder, 'before'))
  const restored = await startProduct(FROM_SOURCE, target.DATA_DIR, target)
  try {
    await restored.cli('backup', join(folder, 'after'))
    const [before, after] = await Promise.all(
      ['before', 'after'].map(async (name) => {
        const lines = (await readFile(join(folder, name, 'database.jsonl'), 'utf8')).split('\n')
        return lines.filter((line) => !line.includes('pgboss.job'))
      }),
    )
    expect(after).toEqual(before)
    expect((await restored.clientWith(seller).request('GET', '/me')).body).toEqual(seller.seller)
    expect((await restored.unverify(investor.id)).decisions).toHaveLength(2)
    expect(await text(await (await openFileStore(target.DATA_DIR)).get(key))).toBe('sample bytes')
    await expect(restored.cli('restore', join(folder, 'before'))).rejects.toThrow(/already|Another/)
  } finally {
    await restored.stop()
    await postgres?.drop()
  }
})

test('SIGTERM stops it cleanly with a socket open; every commit is synced, and tables are vacuumed', async () => {
  await (await product.signUpSeller()).connect()
  expect(await product.stop()).toBe(0)

  const database = await openEmbedded(product.dataDir, createLogger('silent'))
  await database.executeSql('create table probe (n int)')
  const sync = vi.spyOn(fs, 'fsyncSync')
  for (let n = 0; n < 50; n++) await database.executeSql('insert into probe values ($1)', [n])
  expect(sync.mock.calls.length).toBeGreaterThanOrEqual(50)

  await database.executeSql('insert into probe select generate_series(1, 5000)')
  await database.executeSql('delete from probe')
  await tidy(database)
  const { rows } = await database.executeSql(`select pg_relation_size('probe') as bytes`)
  expect(rows).toEqual([{ bytes: 0 }])
  await database.close()
})
