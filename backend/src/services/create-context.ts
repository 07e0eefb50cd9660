import { eq } from 'drizzle-orm'
import type { EventHub } from '../adapters/events'
import type { Mailer } from '../adapters/mail'
import type { PushSender } from '../adapters/push'
import type { Queue, QueueSpec } from '../adapters/queue'
import { randomToken } from '../core/tokens'
import { sqlStateOf, type Db } from '../db/database'
import { serverKeys } from '../db/schema'
import type { Context } from './context'

export const MAIL_QUEUE: QueueSpec = { name: 'send-mail', concurrency: 4, timeoutSeconds: 120 }

const DEADLOCK = '40P01'
const MAX_TRIES = 3

type Shared = Pick<Context, 'db' | 'prepare' | 'settings' | 'clock' | 'log' | 'files' | 'geocoder'>
type Effect = () => void | Promise<void>

async function signingKeyIn(db: Db): Promise<string> {
  const fresh = { name: 'signing', value: randomToken() }
  await db.insert(serverKeys).values(fresh).onConflictDoNothing()
  const [stored = fresh] = await db.select().from(serverKeys).where(eq(serverKeys.name, fresh.name))
  return stored.value
}

export async function createContext(
  shared: Shared,
  { hub, queue, mailer, push }: { hub: EventHub; queue: Queue; mailer: Mailer; push: PushSender },
): Promise<Context> {
  const signingKey = await signingKeyIn(shared.db)

  async function inTransaction<Result>(work: (tx: Context) => Promise<Result>) {
    for (let tries = 1; ; tries++) {
      const effects: Effect[] = []
      try {
        const result = await shared.db.transaction((db) => work(contextOn(db, effects)))
        return { result, effects }
      } catch (error) {
        if (sqlStateOf(error) !== DEADLOCK || tries === MAX_TRIES) throw error
      }
    }
  }

  /** `deferred` collects what must wait for the commit. */
  function contextOn(db: Db, deferred?: Effect[]): Context {
    const afterCommit = (effect: Effect) => (deferred ? void deferred.push(effect) : effect())
    const enqueue = async (
      ...[name, data, when]: [string, object, Parameters<Queue['add']>[3]?]
    ) => {
      await queue.add(db, name, data, when)
      await afterCommit(() => queue.wake(name))
    }
    const ctx: Context = {
      ...shared,
      db,
      signingKey,
      events: {
        emit: (...args) => void afterCommit(() => hub.emit(...args)),
        changed: (partyIds, subjects) => ctx.events.emit(partyIds, 'records:changed', { subjects }),
        push: (notice) => void afterCommit(() => push.notify(notice)),
        disconnect: (sessionIds) => void afterCommit(() => hub.disconnect(sessionIds)),
      },
      jobs: { enqueue: (job, data, when) => enqueue(job.name, data, when) },
      mail: {
        async send(mail) {
          if (mailer.remote) await enqueue(MAIL_QUEUE.name, mail)
          else await afterCommit(() => mailer.deliver(mail))
        },
        forget: async (address) => mailer.forget?.(address),
      },
      async transaction(work) {
        if (deferred) return work(ctx)
        const { result, effects } = await inTransaction(work)
        for (const effect of effects) {
          // The write stands, so its caller must not be told that it failed.
          await Promise.resolve()
            .then(effect)
            .catch((err: unknown) => shared.log.error({ err }, 'A step after a commit failed'))
        }
        return result
      },
    }
    return ctx
  }

  return contextOn(shared.db)
}
