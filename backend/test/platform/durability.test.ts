import { sql } from 'drizzle-orm'
import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import { mkdtemp, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'
import { createLogger } from '../../src/core/logging'
import { openEmbedded, tidy } from '../../src/db/embedded'
import { FROM_SOURCE, startProduct, type Product } from '../support/process'

vi.setConfig({ testTimeout: 180_000 })

let folder: string
let product: Product
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'offmarket-durability-'))
  product = await startProduct(FROM_SOURCE, join(folder, 'data'))
})
afterEach(() => vi.restoreAllMocks())
afterAll(() => product.stop().then(() => rm(folder, { recursive: true })))

test('a second server is refused the folder, which only its owner can read', async () => {
  await expect(startProduct(FROM_SOURCE, product.dataDir)).rejects.toThrow(
    /exited with 1:\sStarting the server…\sAnother/,
  )
  expect((await stat(product.dataDir)).mode & 0o077).toBe(0)
})

test('what was acknowledged is there after kill -9', async () => {
  const sellers = await Promise.all(Array.from({ length: 5 }, () => product.signUpSeller()))
  await product.restart(undefined, 'SIGKILL')
  for (const seller of sellers) expect((await seller.request('GET', '/me')).body.id).toBe(seller.id)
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

test('after a failed write to its log, the database acknowledges nothing until it has recovered', async () => {
  await product.stop()
  const database = await openEmbedded(product.dataDir, createLogger('silent'))
  await database.executeSql('create table kept (n int)')
  const insert = database.prepare(
    'keep',
    sql`insert into kept values (${sql.placeholder('n')}) returning n`,
  )
  await insert({ n: '1' })

  const full = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' })
  })
  const stopped = { code: '57P02' }
  await expect(database.executeSql('insert into kept values (2)')).rejects.toMatchObject(stopped)
  await expect(insert({ n: '3' })).rejects.toMatchObject(stopped)
  await expect(database.db.transaction(async () => {})).rejects.toMatchObject(stopped)
  full.mockRestore()

  await vi.waitFor(() => insert({ n: '4' }), 120_000)
  const { rows } = await database.executeSql('select n from kept order by n')
  expect(rows).toEqual([{ n: 1 }, { n: 4 }])
  await database.close()
})

test.runIf(fs.existsSync('/dev/full'))('a log on a full disk does not stop the process', () => {
  const script = `
    import { createLogger } from '${new URL('../../src/core/logging.ts', import.meta.url)}'
    const log = createLogger('info')
    for (let line = 0; line < 3; line++) await new Promise((next) => setImmediate(next, log.info('Hi')))`
  const full = fs.openSync('/dev/full', 'w')
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script]
  const { status } = spawnSync(process.execPath, args, { stdio: ['ignore', full], timeout: 60_000 })
  fs.closeSync(full)
  expect(status).toBe(0)
})
