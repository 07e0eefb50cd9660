import type { Subject } from '@offmarket/shared/api/endpoint'
import type { FileStore } from '../adapters/files/store'
import type { Geocoder } from '../adapters/geocoder'
import type { Mail } from '../adapters/mail'
import type { PushNotice } from '../adapters/push'
import type { EnqueueOptions, QueueSpec } from '../adapters/queue'
import type { Clock } from '../core/clock'
import type { Logger } from '../core/logging'
import type { Settings } from '../core/settings'
import type { Db } from '../db/database'
import type { Prepare } from '../db/prepared'

/** Inside a transaction, events wait for the commit and are dropped by a rollback. */
interface Events {
  /** To every open socket of these sellers and investors, in any process, but `exceptSocketId`. */
  emit(partyIds: string[], event: string, payload: unknown, exceptSocketId?: string): void
  /** Sends `records:changed` with `{subjects}`, upon which clients refetch them. */
  changed(partyIds: string[], subjects: Subject[]): void
  /** Hands the notice of a new message to the push adapter. */
  push(notice: PushNotice): void
  /** Closes the sockets of sign-ins that have ended. */
  disconnect(sessionIds: string[]): void
}

/** Background work. It may run more than once, so it must be safe to repeat. */
export interface Job<Data extends object> extends QueueSpec {
  run(ctx: Context, data: Data): Promise<void>
}

/** A job runs only if it is also listed in jobs/index.ts. */
export const defineJob = <Data extends object = object>(job: Job<Data>): Job<Data> => job

/** All that a service may touch. */
export interface Context {
  db: Db
  prepare: Prepare
  settings: Settings
  /** For signed links. The same in every process, and after a restart. */
  signingKey: string
  clock: Clock
  log: Logger
  events: Events
  files: FileStore
  geocoder: Geocoder
  /** Jobs and mail join the transaction under way: a rollback takes them back. */
  jobs: {
    enqueue<Data extends object>(job: Job<Data>, data: Data, when?: EnqueueOptions): Promise<void>
  }
  mail: { send(mail: Mail): Promise<void>; forget(address: string): Promise<void> }
  /**
   * Runs `work` on a context bound to one transaction, or joins the one under way. `work` must use
   * only the context it is given: the embedded database has one connection, and would wait forever.
   * After a deadlock it is run again.
   */
  transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result>
}
