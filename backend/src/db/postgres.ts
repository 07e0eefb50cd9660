import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { causeChain, type Logger } from '../core/logging'
import { paths } from '../core/paths'
import { SetupError } from '../core/settings'
import type { Database, Db, DriverOptions } from './database'
import { prepareOnPool } from './prepared'
import { breakWhenSilent } from './silence'

// As the embedded database does. No count or price comes near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

const MIGRATION_LOCK = 0x0ff_3a4c

/** Changes the schema while no other process does. */
export async function migrateAlone(pool: pg.Pool, change: () => Promise<void>) {
  const client = await pool.connect().catch((error: unknown) => {
    const reason = causeChain(error).at(-1)?.message
    throw new SetupError(`DATABASE_URL names a database that cannot be used: ${reason}`)
  })
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await change()
  } finally {
    // Closing the connection frees the lock, whatever state it is in.
    client.release(true)
  }
}

/**
 * A request reads one seller's rows, from memory or flash. At the defaults, which assume a spinning
 * disk, the planner scans everyone's instead, and starts workers that cost more than the query.
 */
const REQUEST_PLANNING = '-c random_page_cost=1.1 -c max_parallel_workers_per_gather=0'

function openPool(url: string, poolSize: number, log: Logger, planning = '') {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    application_name: 'offmarket',
    // The access policy's many small subplans look costly to the planner, which would compile them.
    options: `-c TimeZone=UTC -c DateStyle=ISO -c jit=off ${planning}`,
    // Frees the locks of a process whose host has vanished.
    idle_in_transaction_session_timeout: 30_000,
  })
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'))
  // A connection that is lost while in use fails its query; unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}))
  pool.on('connect', (client) => breakWhenSilent(client, pool.options))
  return pool
}

/** Drizzle never gives back a connection whose BEGIN fails, so outages would drain its pool. */
function drizzleOn(pool: pg.Pool, { queryLogger }: DriverOptions): Db {
  const handleOn = (client: pg.Pool | pg.PoolClient) =>
    drizzle(client, { casing: 'snake_case', logger: queryLogger }) as unknown as Db
  const handles = new WeakMap<pg.PoolClient, Db>()
  const db = handleOn(pool)
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    const handle = handles.get(client) ?? handleOn(client)
    handles.set(client, handle)
    return handle.transaction(work, config).finally(() => client.release())
  }
  return db
}

export async function openPostgres(
  url: string,
  poolSize: number,
  log: Logger,
  options: DriverOptions = {},
): Promise<Database> {
  const pool = openPool(url, poolSize, log, REQUEST_PLANNING)
  // Chat has connections of its own, so that slow requests never hold it up.
  const preparedPool = openPool(url, 2, log)
  await migrateAlone(pool, () => migrate(drizzle(pool), { migrationsFolder: paths.migrations }))

  return {
    db: drizzleOn(pool, options),
    pool,
    executeSql: (text, values) => pool.query(text, values),
    prepare: prepareOnPool(preparedPool),
    close: async () => void (await Promise.all([pool.end(), preparedPool.end()])),
  }
}
