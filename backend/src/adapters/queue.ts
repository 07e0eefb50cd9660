import { randomUUID } from 'node:crypto'
import { setImmediate, setTimeout } from 'node:timers/promises'
import PgBoss from 'pg-boss'
import type { Logger } from '../core/logging'
import { runOn, type Database, type Db } from '../db/database'
import { migrateAlone } from '../db/postgres'

export interface QueueSpec {
  /** Lower case and dashes. Queued jobs are stored under it, so it outlives releases. */
  name: string
  /** A cron expression, in UTC. The job then also runs by itself, with empty data. */
  schedule?: string
  /** The waits between tries double from 5 seconds. The default, 12, spans some six hours. */
  retryLimit?: number
  /** How many run at once in one process. The default is 1. */
  concurrency?: number
  /** After this long its process is taken for dead and it is tried again. The default is 300. */
  timeoutSeconds?: number
}

export interface EnqueueOptions {
  runAt?: Date
  /** While a job with this key waits, another is not added. */
  key?: string
}

export interface Worker extends QueueSpec {
  run(data: object): Promise<void>
}

const POLL_MS = 2000
const STOP_GRACE_MS = 3000

async function installQueues(boss: PgBoss, specs: QueueSpec[]) {
  await boss.start()
  for (const { name, schedule, retryLimit = 12, timeoutSeconds = 300 } of specs) {
    const options = {
      name,
      policy: 'short',
      retryLimit,
      retryDelay: 5,
      retryBackoff: true,
      expireInSeconds: timeoutSeconds,
    } as const
    await boss.createQueue(name, options)
    await boss.updateQueue(name, options)
    if (schedule) await boss.schedule(name, schedule, {})
  }
}

export async function openQueue(database: Database, specs: QueueSpec[], log: Logger) {
  const boss = new PgBoss({
    db: database,
    maintenanceIntervalSeconds: 30,
    // Only failures stay to be archived, and their data may be a mail.
    archiveFailedAfterSeconds: 3600,
    deleteAfterDays: 1,
  })
  boss.on('error', (err) => log.warn({ err }, 'The job queue reported a fault'))
  // Each queue is a table, and processes that make them together deadlock.
  const install = () => installQueues(boss, specs)
  await (database.pool ? migrateAlone(database.pool, install) : install())
  // No other process can have the embedded database, so what is marked active was cut short.
  if (!database.pool) {
    await database.executeSql(`update pgboss.job set state = 'retry' where state = 'active'`)
  }

  const alarms = new Map<string, AbortController>()
  const running = new Set<Promise<unknown>>()
  const active = new Map<string, string>()
  let stopping = false

  function wake(name: string) {
    alarms.get(name)?.abort()
    alarms.delete(name)
  }

  /** Outlasts an outage of the database, so that a mail that has left is not sent again. */
  async function record(outcome: () => Promise<unknown>) {
    for (;;) {
      try {
        return await outcome()
      } catch (err) {
        log.warn({ err }, "A job's outcome could not be stored yet")
        if (stopping) return
        await setTimeout(POLL_MS)
      }
    }
  }

  async function takeOne({ name, run }: Worker): Promise<boolean> {
    const [job] = await boss.fetch<object | null>(name)
    if (!job) return false
    active.set(job.id, name)
    try {
      await run(job.data ?? {})
      // Not kept as completed: its data may name people.
      await record(() => boss.deleteJob(name, job.id))
    } catch (err) {
      log.error({ err, job: name, jobId: job.id }, 'A job failed')
      await record(() => boss.fail(name, job.id))
    }
    active.delete(job.id)
    return true
  }

  function runNext(worker: Worker) {
    const attempt = takeOne(worker).finally(() => running.delete(attempt))
    running.add(attempt)
    return attempt
  }

  // pg-boss's own workers leave a rejection unhandled when the database drops, ending the process.
  async function keepWorking(worker: Worker) {
    while (!stopping) {
      const alarm = alarms.get(worker.name) ?? new AbortController()
      alarms.set(worker.name, alarm)
      if (await runNext(worker)) await setImmediate()
      else await setTimeout(POLL_MS, null, { signal: alarm.signal }).catch(() => {})
    }
  }

  return {
    async add(db: Db, name: string, data: object, { runAt, key }: EnqueueOptions = {}) {
      if (!specs.some((spec) => spec.name === name)) throw new Error(`Unlisted job: ${name}`)
      await boss.send(name, data, {
        db: { executeSql: (text, values) => runOn(db, text, values) },
        singletonKey: key ?? randomUUID(),
        // The queue takes only what began before now, and the embedded clock counts milliseconds.
        startAfter: runAt ?? new Date(Date.now() - 1000),
      })
    },
    /** Spares a new job the wait for the next poll. */
    wake,
    work(workers: Worker[]) {
      for (const worker of workers) {
        for (let lane = 0; lane < (worker.concurrency ?? 1); lane++) void keepWorking(worker)
      }
    },
    /** Resolves once nothing is due or running in this process. */
    async drain(workers: Worker[]) {
      for (let busy = true; busy;) {
        busy = (await Promise.all([...running, ...workers.map(runNext)])).includes(true)
        busy ||= active.size > 0
      }
    },
    async stop() {
      stopping = true
      for (const { name } of specs) wake(name)
      await Promise.race([Promise.all(running), setTimeout(STOP_GRACE_MS, null, { ref: false })])
      await Promise.allSettled([...active].map(([id, name]) => boss.fail(name, id)))
      await boss.stop({ graceful: false })
    },
  }
}

export type Queue = Awaited<ReturnType<typeof openQueue>>
