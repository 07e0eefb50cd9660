import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { createLogger } from '../backend/src/core/logging'
import { openEmbedded } from '../backend/src/db/embedded'
import { ownPostgres } from './support/cluster'
import { startLoad } from './support/ledger'
import { serve, SHORT, until } from './support/run'
import { canMount, smallVolume } from './support/volume'

test.runIf(canMount)('the disk of the embedded database fills', async () => {
  const volume = await smallVolume(300)
  const product = await serve({ DATA_DIR: join(volume.path, 'data') })
  const load = await startLoad(product)
  const times = SHORT ? 1 : 5
  for (let time = 0; time < times; time++) {
    await volume.fill()
    await load.refused('message', 'task', 'upload')
    expect((await fetch(`${product.url}/health`)).status).toBe(200)
    await volume.free()
    await load.served()
  }
  await load.audit(`The embedded database's disk full ${times} times`)
})

/** Leaves the log just short of needing a new 16 MB file, which otherwise takes hours of load. */
async function nearlyFillLog(dataDir: string) {
  const database = await openEmbedded(dataDir, createLogger('silent'))
  await database.executeSql('select pg_switch_wal()')
  await database.executeSql(`select pg_logical_emit_message(true, 'pad', repeat('x', 15200000))`)
  const { rows } = await database.executeSql('select pg_walfile_name(pg_current_wal_lsn()) as last')
  await database.close()
  return rows[0].last
}

/** The files that PostgreSQL makes ahead of need. */
async function removeLogFilesAfter(dataDir: string, last: string) {
  const log = join(dataDir, 'database/pg_wal')
  for (const name of await readdir(log)) {
    if (/^[\dA-F]{24}$/.test(name) && name > last) await rm(join(log, name))
  }
}

test.runIf(canMount && !SHORT)(
  'the embedded database has no room for its log, and crashes',
  async () => {
    const volume = await smallVolume(300)
    const product = await serve({ DATA_DIR: join(volume.path, 'data') })
    const load = await startLoad(product)
    for (let time = 0; time < 2; time++) {
      let last
      await product.restart(async () => (last = await nearlyFillLog(product.dataDir)))
      product.child().kill('SIGSTOP')
      await removeLogFilesAfter(product.dataDir, last)
      // Tables may still grow, so that the crash comes amid acknowledged writes.
      const spare = join(volume.path, 'spare')
      await writeFile(spare, Buffer.alloc(14 * 2 ** 20))
      await volume.fill()
      await rm(spare)
      product.child().kill('SIGCONT')
      await until(() => product.output().includes('The embedded database stopped'))
      await load.refused('message', 'task', 'edit', 'upload')
      await volume.free()
      await load.served()
    }
    await load.audit('The embedded database crashed twice for want of room')
  },
)

test.runIf(canMount && !SHORT)('the disk of the files fills', async () => {
  const volume = await smallVolume(300)
  const DATABASE_URL = (await ownPostgres()).url
  const load = await startLoad(await serve({ DATA_DIR: join(volume.path, 'data'), DATABASE_URL }))
  for (let time = 0; time < 5; time++) {
    await volume.fill()
    await load.refused('upload')
    await load.served('message', 'task', 'edit')
    await volume.free()
    await load.served()
  }
  await load.audit("The files' disk full 5 times")
})
