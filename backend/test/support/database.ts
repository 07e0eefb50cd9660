import { PGlite } from '@electric-sql/pglite'
import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import pg from 'pg'
import type { Logger } from '../../src/core/logging'
import { paths } from '../../src/core/paths'
import type { Database, DriverOptions } from '../../src/db/database'
import { databaseOn } from '../../src/db/embedded'
import { openPostgres } from '../../src/db/postgres'

/** A migrated cluster, kept until the migrations change: loading one is faster than making one. */
export async function embeddedTemplate() {
  const hash = createHash('sha256')
  for (const name of (await readdir(paths.migrations)).filter((name) => name.endsWith('.sql'))) {
    hash.update(await readFile(join(paths.migrations, name)))
  }
  hash.update(await readFile(join(paths.migrations, 'meta/_journal.json')))
  const path = join(
    import.meta.dirname,
    '../../../node_modules/.cache/offmarket',
    hash.digest('hex'),
  )
  if (!existsSync(path)) {
    const client = await PGlite.create()
    await databaseOn(client)
    const partial = `${path}.${randomUUID()}`
    await mkdir(dirname(path), { recursive: true })
    await writeFile(partial, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()))
    await rename(partial, path)
    await client.close()
  }
  return path
}

export async function queryOnce(url: string, statement: string) {
  const client = new pg.Client(url)
  await client.connect()
  return client.query(statement).finally(() => client.end())
}

/** An empty database on the server that DATABASE_URL names. */
export async function createPostgresDatabase() {
  const administer = async (statement: string) =>
    void (await queryOnce(process.env.DATABASE_URL!, statement))
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  const url = new URL(process.env.DATABASE_URL!)
  url.pathname = name
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) }
}

export async function openTestDatabase(
  log: Logger,
  options: DriverOptions,
): Promise<Database & { url?: string }> {
  if (!process.env.DATABASE_URL) {
    const loadDataDir = new Blob([await readFile(await embeddedTemplate())])
    return databaseOn(await PGlite.create({ loadDataDir }), options)
  }
  const { url, drop } = await createPostgresDatabase()
  const database = await openPostgres(url, 6, log, options)
  return { ...database, url, close: () => database.close().then(drop) }
}
