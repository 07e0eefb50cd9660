/** A data folder as one small file, and the real server on such a folder. */
import { createReadStream, createWriteStream } from 'node:fs'
import { readdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { constants, createBrotliCompress, createBrotliDecompress } from 'node:zlib'
import * as tar from 'tar'
import type { Mail } from '../../src/adapters/mail'
import type { Clock } from '../../src/core/clock'
import { operatorTokenOf } from '../../src/core/data-folder'
import { readSettings } from '../../src/core/settings'
import { startServer } from '../../src/server'
import { clientsOf } from '../support/client'

export const filesOfRelease = (version: string) => ({
  archive: join(import.meta.dirname, version, 'data.tar.br'),
  contents: join(import.meta.dirname, version, 'contents.json'),
})

export async function pack(dataDir: string, archive: string) {
  // A cluster holds three nearly equal databases. Side by side, their files compress as one.
  const paths = (await readdir(dataDir, { recursive: true })).sort((a, b) =>
    basename(a).localeCompare(basename(b)),
  )
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 }
  await pipeline(
    tar.create({ cwd: dataDir, portable: true, noMtime: true, noDirRecurse: true }, paths),
    createBrotliCompress({ params }),
    createWriteStream(archive),
  )
}

export const unpack = (archive: string, dataDir: string) =>
  pipeline(createReadStream(archive), createBrotliDecompress(), tar.extract({ cwd: dataDir }))

/** With the embedded database and files on disk, whatever DATABASE_URL says. */
export async function serveFolder(dataDir: string, clock: Clock) {
  const settings = readSettings({
    DATA_DIR: dataDir,
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_SCALE: '1000',
  })
  const mails: Mail[] = []
  const mailer = { remote: false, deliver: async (mail: Mail) => void mails.push(mail) }
  const server = await startServer(settings, { clock, mailer })
  const clients = clientsOf({
    url: server.url,
    operatorToken: await operatorTokenOf(settings),
    lastMailTo: (address) => mails.findLast(({ to }) => to === address)!,
  })
  return { ...server, ...clients }
}
