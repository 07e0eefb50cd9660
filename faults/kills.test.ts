import { spawn } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { test } from 'vitest'
import { stop } from '../bench/support/processes'
import { ownPostgres } from './support/cluster'
import { startLoad } from './support/ledger'
import { BUILT, serve, SHORT } from './support/run'

const KILLS = SHORT ? 2 : 50

test.each(['the embedded database', 'PostgreSQL'])(`${KILLS} kills -9 on %s`, async (database) => {
  const product = await serve(
    database === 'PostgreSQL' ? { DATABASE_URL: (await ownPostgres()).url } : {},
  )
  const load = await startLoad(product)

  async function killWhileStarting() {
    const child = spawn(process.execPath, [...BUILT, 'serve'], {
      env: product.env,
      stdio: 'ignore',
    })
    await sleep(randomInt(500, 3000))
    await stop(child, 'SIGKILL')
  }

  for (let kill = 1; kill <= KILLS; kill++) {
    await sleep(randomInt(500))
    await product.restart(kill % 5 === 0 ? killWhileStarting : undefined, 'SIGKILL')
    await load.served()
  }
  await load.audit(`${KILLS} kills on ${database}`)
})
