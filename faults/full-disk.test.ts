import { join } from 'node:path'
import { expect, test } from 'vitest'
import { ownPostgres } from './support/cluster'
import { startLoad } from './support/ledger'
import { serve, SHORT, until } from './support/run'
import { canMount, smallVolume } from './support/volume'

test.runIf(canMount)('the disk of the embedded database fills', async () => {
  const volume = await smallVolume(300)
  const product = await serve({ DATA_DIR: join(volume.path, 'data') })
  const load = await startLoad(product)
  const times = SHORT ? 1 : 5
  for (let time = 0; time < times; time++) {
    await volume.fill()
    await load.refused('message', 'task', 'upload')
    // The next checkpoint, within a minute, crashes the engine.
    if (!SHORT && time % 2)
      await until(async () => (await fetch(`${product.url}/health/ready`)).status === 503)
    expect((await fetch(`${product.url}/health`)).status).toBe(200)
    await volume.free()
    await load.served()
  }
  await load.audit(`The embedded database's disk full ${times} times`)
})

test.runIf(canMount && !SHORT)('the disk of the files fills', async () => {
  const volume = await smallVolume(300)
  const DATABASE_URL = (await ownPostgres()).url
  const load = await startLoad(await serve({ DATA_DIR: join(volume.path, 'data'), DATABASE_URL }))
  for (let time = 0; time < 5; time++) {
    await volume.fill()
    await load.refused('upload')
    await load.served('message', 'task', 'edit')
    await volume.free()
    await load.served()
  }
  await load.audit("The files' disk full 5 times")
})
