import type { Logger as QueryLogger } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Pool } from 'pg'
import { causeChain } from '../core/logging'
import type { Prepare } from './prepared'

interface Rows<Row> {
  rows: Row[]
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>
}

/** What both drivers have in common. `db.execute<Row>()` answers with `{rows}`. */
export type Db = PgDatabase<RowsResult>

export interface Database {
  db: Db
  /** Only on a PostgreSQL server, which other processes may share. */
  pool?: Pool
  /** Without `values`, the text may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>
  prepare: Prepare
  close(): Promise<void>
}

export interface DriverOptions {
  queryLogger?: QueryLogger
}

/** Runs a library's own SQL on a Drizzle handle, and so inside its transaction. */
export const runOn = (db: Db, text: string, values: unknown[] = []) =>
  db._.session
    .prepareQuery({ sql: text, params: values }, undefined, undefined, false)
    .execute() as Promise<{ rows: unknown[] }>

/** The five-character SQLSTATE behind an error, if the database raised it. */
export const sqlStateOf = (error: unknown) =>
  causeChain(error).find((cause) => 'severity' in cause)?.code as string | undefined

export const isUniqueViolation = (error: unknown) => sqlStateOf(error) === '23505'
