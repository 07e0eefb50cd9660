import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { memoryFileStore } from '../../src/adapters/files/memory'
import type { Mail } from '../../src/adapters/mail'
import type { PushNotice } from '../../src/adapters/push'
import { createLogger } from '../../src/core/logging'
import { readSettings } from '../../src/core/settings'
import { startServer } from '../../src/server'
import { clientsOf } from './client'
import { openTestDatabase } from './database'
import { injectHttpFaults, injectSocketFaults, type Faults } from './faults'

const operatorToken = 'operator-token-for-tests'

/** The real server on loopback, with its files, mail and (without DATABASE_URL) database in memory. */
export async function startTestServer(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'offmarket-test-'))
  const mails: Mail[] = []
  const pushes: PushNotice[] = []
  const push = { notify: (notice: PushNotice) => void pushes.push(notice) }
  const logs: string[] = []
  const queries: string[] = []
  let faults: Faults = {}
  let skewMs = 0

  const log = createLogger('info', {
    write(line) {
      logs.push(line)
      if (line.includes('"level":"error"') && !line.includes('injected')) console.error(line)
    },
  })
  const database = await openTestDatabase(log, {
    queryLogger: { logQuery: (query) => void queries.push(query) },
  })
  const clock = {
    now: () => new Date(Date.now() + skewMs),
    advance: (ms: number) => void (skewMs += ms),
  }
  const files = memoryFileStore()
  const mailer = env.SMTP_URL
    ? undefined
    : { remote: false, deliver: async (mail: Mail) => void mails.push(mail) }

  async function launch(PORT: string) {
    const settings = readSettings({
      PORT,
      DATA_DIR: dataDir,
      OPERATOR_TOKEN: operatorToken,
      RATE_LIMIT_SCALE: '1000',
      ...env,
    })
    const started = await startServer(settings, {
      database,
      files,
      mailer,
      push,
      clock,
      log,
      beforeListening: (app) => injectHttpFaults(app, () => faults),
    })
    injectSocketFaults(started.hub.io, () => faults)
    return started
  }

  let running = await launch('0')
  const { url } = running
  const mailsTo = (address: string) => mails.filter((mail) => mail.to === address.toLowerCase())
  const lastMailTo = (address: string) => mailsTo(address).at(-1)!
  const clients = clientsOf({ url, operatorToken, lastMailTo })

  /** Runs every job that is due by the test's clock, and waits for them. */
  async function runJobs() {
    await database.executeSql(
      `update pgboss.job set start_after = now() - interval '1 second'
        where state < 'active' and start_after <= $1`,
      [clock.now().toISOString()],
    )
    await running.runDueJobs()
  }

  return {
    ...clients,
    url,
    database,
    files,
    clock,
    mails,
    pushes,
    mailsTo,
    lastMailTo,
    logs,
    runJobs,
    get ctx() {
      return running.ctx
    },
    setFaults: (next: Faults = {}) => void (faults = next),
    async countQueries(work: () => Promise<unknown>) {
      await runJobs()
      queries.length = 0
      await work()
      return queries.length
    },
    /** A second server on the same database and files. Stop it yourself. */
    startPeer: () => launch('0'),
    async restart(whileDown?: () => Promise<unknown>) {
      await running.stop()
      await whileDown?.()
      running = await launch(new URL(url).port)
    },
    async stop() {
      clients.closeSockets()
      await running.stop()
      await database.close()
      await rm(dataDir, { recursive: true })
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
