/** A copy of the data as lines of JSON, which either database can write and either can read. */
import { sql } from 'drizzle-orm'
import { createReadStream } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { SetupError } from '../core/settings'
import { runOn, type Db } from './database'
import { accounts, serverKeys } from './schema'

const FORMAT = 1
const ROWS_A_LINE = 500
const JOBS = 'pgboss.job'
const PASSING = ['socket_io_attachments']

/** These transactions rightly stand idle while files are written. */
const allowIdling = (tx: Db) => runOn(tx, 'set local idle_in_transaction_session_timeout = 0')

async function headerOf(db: Db) {
  const migrations = await db.$count(sql`drizzle.__drizzle_migrations`)
  return JSON.stringify({ format: FORMAT, migrations })
}

/** Each after the tables that it refers to. Waiting jobs come too: one may be an erasure. */
async function tablesInOrder(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string; parents: string[] }>(sql`
    select t.oid::regclass::text as name, array(select confrelid::regclass::text from pg_constraint
      where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
    from pg_class t where relkind = 'r' and relnamespace = 'public'::regnamespace order by 1`)
  const ordered = new Set<string>()
  const add = (table: string) => {
    rows.find(({ name }) => name === table)?.parents.forEach(add)
    ordered.add(table)
  }
  for (const { name } of rows) if (!PASSING.includes(name)) add(name)
  return [...ordered, JOBS]
}

export function dumpDatabase(db: Db, path: string) {
  async function* lines(tx: Db) {
    await allowIdling(tx)
    yield `${await headerOf(tx)}\n`
    for (const table of await tablesInOrder(tx)) {
      await runOn(tx, `declare dumped cursor for select to_jsonb(t)::text as json from ${table} t`)
      for (;;) {
        const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_A_LINE} dumped`))
        if (rows.length === 0) break
        yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`
      }
      await runOn(tx, 'close dumped')
    }
    yield '{"end":true}\n'
  }
  return db.transaction((tx) => writeFile(path, lines(tx), { mode: 0o600, flush: true }), {
    isolationLevel: 'repeatable read',
  })
}

async function insertRows(tx: Db, table: string, rows: unknown[]) {
  const { rows: columns } = await tx.execute<{ name: string; sequence: string | null }>(sql`
    select quote_ident(attname) as name, pg_get_serial_sequence(${table}, attname) as sequence
    from pg_attribute
    where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`)
  const names = columns.map(({ name }) => name).join()
  await runOn(
    tx,
    `insert into ${table} (${names}) overriding system value
      select ${names} from jsonb_populate_recordset(null::${table}, $1::text::jsonb)
      ${table === JOBS ? 'on conflict do nothing' : ''}`,
    [JSON.stringify(rows)],
  )
  for (const { name, sequence } of columns.filter((column) => column.sequence)) {
    await runOn(tx, `select setval($1::text::regclass, max(${name})) from ${table}`, [sequence])
  }
}

/** All or nothing: `beforeCommit` runs once the rows are in, and its failure takes them back. */
export function loadDump(db: Db, path: string, beforeCommit: () => Promise<void>) {
  return db.transaction(async (tx) => {
    await allowIdling(tx)
    if ((await tx.$count(accounts)) > 0) {
      throw new SetupError(
        'This database has accounts already. Set DATA_DIR to a new folder, or DATABASE_URL to an empty database.',
      )
    }
    const [header, tables] = [await headerOf(tx), await tablesInOrder(tx)]
    await tx.delete(serverKeys)
    await runOn(tx, 'delete from throttles')
    const damaged = new SetupError('The backup is damaged or incomplete. Nothing was restored.')
    let read = 0
    for await (const line of createInterface({ input: createReadStream(path) })) {
      if (read++ === 0) {
        if (line === header) continue
        throw new SetupError(
          'Another release made this backup. Restore with that one, then upgrade.',
        )
      }
      if (!line.endsWith('}')) throw damaged
      const batch = JSON.parse(line) as { table: string; rows: unknown[] } | { end: true }
      if ('end' in batch) return beforeCommit()
      if (!tables.includes(batch.table)) throw damaged
      await insertRows(tx, batch.table, batch.rows)
    }
    throw damaged
  })
}
