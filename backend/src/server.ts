import type { AddressInfo } from 'node:net'
import { openEventHub } from './adapters/events'
import { openFileStore } from './adapters/files'
import type { FileStore } from './adapters/files/store'
import { createGeocoder } from './adapters/geocoder'
import { openMailer, type Mail, type Mailer } from './adapters/mail'
import { noPush, type PushSender } from './adapters/push'
import { openQueue, type Worker } from './adapters/queue'
import { systemClock, type Clock } from './core/clock'
import { operatorTokenOf, prepareDataFolder } from './core/data-folder'
import { createLogger, type Logger } from './core/logging'
import { originOf, SetupError, type Settings } from './core/settings'
import type { Database } from './db/database'
import { openDatabase } from './db/open'
import { jobs } from './jobs'
import { buildApp } from './routers/app'
import type { App } from './routers/route'
import { acceptSockets } from './routers/sockets'
import { createContext, MAIL_QUEUE } from './services/create-context'

/** After a restart all return at once, and beyond Node's 511 they would wait out TCP's backoff. */
const WAITING_CONNECTIONS = 16_384

/** Parts to use in place of those that the settings name. Whoever passes a database closes it. */
export interface Parts {
  database?: Database
  files?: FileStore
  mailer?: Mailer
  push?: PushSender
  clock?: Clock
  log?: Logger
  beforeListening?(app: App): void
}

const REQUEST_GRACE_MS = 4000

export const queues = [MAIL_QUEUE, ...jobs]

export const filesOf = ({ dataDir, s3Bucket: bucket, s3Endpoint: endpoint }: Settings) =>
  openFileStore(dataDir, bucket ? { bucket, endpoint } : undefined)

export async function startServer(given: Settings, parts: Parts = {}) {
  const settings = { ...given }
  await prepareDataFolder(settings)
  const { log = createLogger(settings.logLevel), clock = systemClock, push = noPush } = parts
  const database = parts.database ?? (await openDatabase(settings, log))
  const files = parts.files ?? (await filesOf(settings))
  const mailer = parts.mailer ?? openMailer(settings, console.log)
  const queue = await openQueue(database, queues, log)
  const hub = await openEventHub(database.pool, log)
  const geocoder = createGeocoder(settings.geocoderUrl)
  const ctx = await createContext(
    { db: database.db, prepare: database.prepare, settings, clock, log, files, geocoder },
    { hub, queue, mailer, push },
  )
  const app = await buildApp(ctx, await operatorTokenOf(settings))
  parts.beforeListening?.(app)
  hub.io.attach(app.server)
  acceptSockets(app, hub)

  async function stop() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE_MS)
    // Open sockets would keep the HTTP server from ever closing.
    await Promise.all([hub.close(), app.close(), queue.stop()])
    clearTimeout(impatience)
    if (!parts.database) await database.close()
  }

  try {
    await app.listen({ host: settings.host, port: settings.port, backlog: WAITING_CONNECTIONS })
  } catch (error) {
    await stop()
    if (!(error instanceof Error && 'syscall' in error)) throw error
    if ('code' in error && error.code === 'EADDRINUSE') {
      throw new SetupError(`Port ${settings.port} is in use. Stop what uses it, or set PORT.`)
    }
    throw new SetupError(`HOST and PORT cannot be used: ${error.message}`)
  }
  const url = originOf(settings.host, (app.server.address() as AddressInfo).port)
  if (settings.publicUrl === originOf(settings.host, 0)) settings.publicUrl = url

  const workers: Worker[] = [
    { ...MAIL_QUEUE, run: (mail) => mailer.deliver(mail as Mail) },
    ...jobs.map((job) => ({ ...job, run: (data: object) => job.run(ctx, data) })),
  ]
  queue.work(workers)

  return { url, ctx, app, hub, runDueJobs: () => queue.drain(workers), stop }
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>
