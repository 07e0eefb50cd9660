import type { Subject } from '@offmarket/shared/api/endpoint'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Logger } from 'pino'
import type { Clock } from '../core/clock'

/** Inside a transaction, events wait for the commit and are dropped by a rollback. */
export interface Events {
  /** To every open socket of these sellers and investors. */
  emit(partyIds: string[], event: string, payload: unknown): void
  /** Sends `records:changed`, upon which clients refetch these subjects. */
  changed(partyIds: string[], subjects: Subject[]): void
}

/** All that a service may touch. */
export interface Context {
  db: PgDatabase<PgQueryResultHKT>
  clock: Clock
  log: Logger
  events: Events
  /**
   * Runs `work` on a context bound to one transaction, or joins the one under way. `work` must use
   * only the context it is given: the embedded database has one connection, and would wait forever.
   */
  transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result>
}
