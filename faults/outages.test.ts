import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createBucket } from '../backend/test/support/bucket'
import { startMailServer } from '../backend/test/support/smtp'
import { ownPostgres } from './support/cluster'
import { gateTo } from './support/gate'
import { startLoad } from './support/ledger'
import { scope, serve, SHORT, until } from './support/run'

const ALL = ['message', 'task', 'edit', 'upload']
const readiness = async ({ url }) => (await fetch(`${url}/health/ready`)).status

test('PostgreSQL is stopped, and crashes', async () => {
  const postgres = await ownPostgres()
  // So few connections that one leaked in each outage would soon stop the server.
  const product = await serve({ DATABASE_URL: postgres.url, DATABASE_POOL_SIZE: '3' })
  const load = await startLoad(product)
  const outages = SHORT ? 2 : 20
  for (let outage = 0; outage < outages; outage++) {
    await postgres.stop(outage % 2 ? 'SIGQUIT' : 'SIGINT')
    await load.refused(...ALL)
    expect(await readiness(product)).toBe(503)
    await postgres.start()
    await load.served()
    expect(await readiness(product)).toBe(200)
  }
  await load.audit(`${outages} restarts of PostgreSQL`)
})

test.skipIf(SHORT)('PostgreSQL falls silent, and its old connections never answer', async () => {
  const postgres = await ownPostgres()
  const gate = await gateTo(postgres.url)
  const load = await startLoad(await serve({ DATABASE_URL: gate.url }))
  gate.silence()
  await load.refused(...ALL)
  gate.open()
  await load.served()
  await load.audit('PostgreSQL silent')
})

test.runIf(process.env.TEST_S3_ENDPOINT)('the file store is down', async () => {
  const bucket = await createBucket()
  const gate = await gateTo(bucket.S3_ENDPOINT)
  const database = { DATABASE_URL: (await ownPostgres()).url }
  const load = await startLoad(await serve({ ...database, ...bucket, S3_ENDPOINT: gate.url }))
  const faults = SHORT ? [gate.down] : [...Array(10).fill(gate.down), gate.silence]
  for (const fault of faults) {
    fault()
    await load.refused('upload')
    await load.served('message', 'task', 'edit')
    gate.open()
    await load.served()
  }
  await load.audit(`${faults.length} outages of the store`)
})

test.skipIf(SHORT)('the mail server is down, and the server is killed meanwhile', async () => {
  const smtp = await startMailServer()
  scope.defer(smtp.stop)
  const gate = await gateTo(smtp.url)
  const product = await serve({ SMTP_URL: gate.url }, smtp)
  const load = await startLoad(product)

  gate.down()
  const addresses = Array.from({ length: 50 }, () => `${randomUUID()}@example.com`)
  for (const email of addresses) {
    const body = { email, displayName: 'Ivy Investor' }
    const { status } = await product.anonymous.request('POST', '/investor/auth/link', body)
    expect(status).toBeLessThan(300)
  }
  await until(() => gate.turnedAway() >= addresses.length)
  await load.served()
  await product.restart(undefined, 'SIGKILL')
  gate.open()

  // The waits between tries double, so they grow with the outage.
  await until(() => addresses.every((address) => smtp.mailsTo(address).length > 0), 600_000)
  await load.audit(`The mail server down, with ${addresses.length} mails waiting`)
  expect(addresses.map((address) => smtp.mailsTo(address).length)).toEqual(addresses.map(() => 1))
})
