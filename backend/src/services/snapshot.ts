import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { snapshotPath } from '../core/data-folder'
import { dumpDatabase } from '../db/dump'
import type { Context } from './context'

export async function snapshotDatabase(ctx: Context) {
  const id = randomUUID()
  const path = snapshotPath(ctx.settings, id)
  await dumpDatabase(ctx.db, path).catch(async (error: unknown) => {
    await rm(path, { force: true })
    throw error
  })
  return { id }
}
