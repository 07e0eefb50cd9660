import { snapshotDatabase } from '@offmarket/shared/api/operator'
import type { Command } from 'commander'
import { existsSync } from 'node:fs'
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { openFileStore } from '../adapters/files'
import type { FileStore } from '../adapters/files/store'
import {
  FolderInUseError,
  operatorTokenPath,
  prepareDataFolder,
  snapshotPath,
} from '../core/data-folder'
import { createLogger } from '../core/logging'
import { readSettings, SetupError, type Settings } from '../core/settings'
import type { Database } from '../db/database'
import { connectAsOperator } from './operator-client'

const DUMP = 'database.jsonl'
const log = createLogger('warn')

/** Loaded on use, so that the other commands start quickly. */
const loadServer = async () => ({ ...(await import('../server')), ...(await import('../db/dump')) })

async function withDatabase(settings: Settings, use: (database: Database) => Promise<void>) {
  const { openDatabase } = await import('../db/open')
  const { openQueue } = await import('../adapters/queue')
  const database = await openDatabase(settings, log)
  try {
    // Makes the job tables, where no server has run yet.
    await (await openQueue(database, (await loadServer()).queues, log)).stop()
    await use(database)
  } finally {
    await database.close()
  }
}

async function copyFiles(from: FileStore, to: FileStore) {
  for await (const key of from.list()) {
    const bytes = key.endsWith('.partial') ? null : await from.get(key)
    if (bytes) await to.put(key, bytes)
  }
}

async function backUp(folder: string) {
  const settings = readSettings(process.env)
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, 'database'))) {
    throw new SetupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`,
    )
  }
  await mkdir(folder, { recursive: true, mode: 0o700 })
  if ((await readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty.`)
  const { dumpDatabase, filesOf } = await loadServer()

  const unfinished = join(folder, `${DUMP}.partial`)
  try {
    await withDatabase(settings, ({ db }) => dumpDatabase(db, unfinished))
  } catch (error) {
    if (!(error instanceof FolderInUseError)) throw error
    const { id } = await (await connectAsOperator())(snapshotDatabase)
    await copyFile(snapshotPath(settings, id), unfinished).finally(() =>
      rm(snapshotPath(settings, id)),
    )
  }
  // Run from a checkout, it would otherwise leave keys and personal data one commit from public.
  await writeFile(join(folder, '.gitignore'), '*\n')
  // Files come second, so that every file that the rows name has been written by now.
  await copyFiles(await filesOf(settings), await openFileStore(folder))
  const token = operatorTokenPath(settings)
  if (existsSync(token)) await copyFile(token, operatorTokenPath({ dataDir: folder }))
  await rename(unfinished, join(folder, DUMP))
  console.log(`Backed up to ${folder}. It holds personal data and keys: keep it private.`)
}

async function restore(folder: string) {
  const settings = readSettings(process.env)
  if (!existsSync(join(folder, DUMP))) throw new SetupError(`${folder} is not a finished backup.`)
  await prepareDataFolder(settings)
  const { loadDump, filesOf } = await loadServer()
  await withDatabase(settings, ({ db }) =>
    loadDump(db, join(folder, DUMP), async () => {
      await copyFiles(await openFileStore(folder), await filesOf(settings))
      const token = operatorTokenPath({ dataDir: folder })
      if (existsSync(token)) await copyFile(token, operatorTokenPath(settings))
    }),
  ).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error
    throw new SetupError(
      `Off Market is running on ${settings.dataDir}. To restore, set DATA_DIR to a new folder.`,
    )
  })
  console.log('Restored. Start the server with the same settings.')
}

export function backupCommands(program: Command) {
  program
    .command('backup')
    .description('copy the database, files and keys, also while the server runs')
    .argument('<folder>', 'a new or empty folder')
    .action(backUp)
  program
    .command('restore')
    .description('load a backup into an empty installation, with no server running on it')
    .argument('<folder>', 'a folder that backup made')
    .action(restore)
}
