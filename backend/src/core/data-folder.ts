import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { SetupError, type Settings } from './settings'
import { randomToken } from './tokens'

type Folder = Pick<Settings, 'dataDir'>

export class FolderInUseError extends SetupError {}

export const operatorTokenPath = ({ dataDir }: Folder) => join(dataDir, 'operator-token')

export const snapshotPath = ({ dataDir }: Folder, id: string) => join(dataDir, `snapshot-${id}`)

export async function prepareDataFolder({ dataDir }: Settings) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 })
    await chmod(dataDir, 0o700)
  } catch (error) {
    throw new SetupError(`DATA_DIR cannot be used: ${(error as Error).message}`)
  }
}

/** The setting, or else a token that is made once and kept in the data folder. */
export async function operatorTokenOf(settings: Settings): Promise<string> {
  if (settings.operatorToken) return settings.operatorToken
  const path = operatorTokenPath(settings)
  const stored = () => readFile(path, { encoding: 'utf8', flag: 'a+' }).then((text) => text.trim())
  // Appending lets processes that start together agree: all of them take the first line.
  if (!(await stored())) await writeFile(path, `${randomToken()}\n`, { flag: 'a', flush: true })
  await chmod(path, 0o600)
  return (await stored()).replace(/\n.*/s, '')
}
