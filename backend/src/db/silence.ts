import type { Socket } from 'node:net'
import pg from 'pg'

const SILENCE_MS = 10_000
const PROBE_MS = 5000

/** What the driver keeps on a connected client, and its types leave out. */
type Connected = { processID: number; readyForQuery: boolean; connection: { stream: Socket } }

async function isAtWork(database: pg.ClientConfig, pid: number) {
  const limits = { connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS }
  const probe = new pg.Client({ ...database, ...limits }).on('error', () => {})
  try {
    await probe.connect()
    const active = `select from pg_stat_activity where pid = $1 and state not like 'idle%'`
    return (await probe.query(active, [pid])).rowCount === 1
  } catch {
    return false
  } finally {
    void probe.end()
  }
}

/**
 * A host that vanishes closes nothing, and TCP takes a quarter of an hour to notice. When an answer
 * is late, a second connection asks whether the statement still runs; if not, the first is broken.
 */
export function breakWhenSilent(client: pg.ClientBase, database: pg.ClientConfig) {
  const connected = client as unknown as Connected
  const { stream } = connected.connection
  stream.setTimeout(SILENCE_MS).on('timeout', async () => {
    if (connected.readyForQuery) return
    const heard = stream.bytesRead
    if ((await isAtWork(database, connected.processID)) || stream.bytesRead > heard) {
      stream.setTimeout(SILENCE_MS)
    } else {
      stream.destroy(Object.assign(new Error('The database fell silent'), { code: 'ETIMEDOUT' }))
    }
  })
}
