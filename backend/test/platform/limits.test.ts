import { request } from 'node:http'
import { deflateSync } from 'node:zlib'
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { startTestServer, type TestServer } from '../support'
import { pdfOf } from '../support/files'
import { draftListing } from '../support/listings'
import { uploadDocument } from '../support/media'

// At a hundredth of the stated limits, so that few requests reach them.
const SCALE = 0.01
const scaled = (stated: number) => Math.ceil(stated * SCALE)

let server: TestServer
let seller
beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: String(SCALE), TRUST_PROXY: '1' })
  seller = await server.signUpSeller()
})
afterAll(() => server.stop())

let addresses = 0
const newAddress = () => ({ 'X-Forwarded-For': `192.0.2.${++addresses}` })
const newEmail = () => `person-${++addresses}@example.com`
const JSON_TYPE = { 'Content-Type': 'application/json' }

async function post(path: string, body, from = newAddress()) {
  const response = await fetch(`${server.url}/api/v1${path}`, {
    method: 'POST',
    headers: { ...JSON_TYPE, ...from },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  })
  return { status: response.status, text: await response.text() }
}

/** How many attempts pass before the first 429. */
async function allowedOf(attempt: () => Promise<{ status: number }>) {
  let allowed = 0
  while (allowed < 100 && (await attempt()).status !== 429) allowed++
  return allowed
}

test('a body of 1 MiB, nested 16 deep, is the most that is taken', async () => {
  const padded = (bytes) => JSON.stringify({ email: newEmail() }).padEnd(bytes)
  const nested = (depth) =>
    `{"email":"${newEmail()}","x":${'['.repeat(depth - 1) + ']'.repeat(depth - 1)}}`
  for (const body of [padded(2 ** 20), nested(16)]) {
    expect((await post('/auth/link', body)).status).toBeLessThan(300)
  }
  expect((await post('/auth/link', padded(2 ** 20 + 1))).status).toBe(413)
  expect((await post('/auth/link', nested(17))).text).toContain('at most 16 deep')
})

/** Announces a body and sends one byte of it. */
function beginBody(bytes: number, from) {
  const headers = { ...JSON_TYPE, ...from, 'Content-Length': bytes }
  const sending = request(`${server.url}/api/v1/auth/link`, { method: 'POST', headers })
  sending.on('error', () => {}).write(' ')
  onTestFinished(() => void sending.destroy())
  const status = new Promise((resolve) => sending.on('response', (r) => resolve(r.statusCode)))
  return { sending, status }
}

test('too large a body, and one large body too many, are refused before they arrive', async () => {
  expect(await beginBody(2 ** 30, newAddress()).status).toBe(413)

  const from = newAddress()
  const held = Array.from({ length: scaled(100) + 1 }, () => beginBody(100_000, from))
  expect(await Promise.race(held.map(({ status }) => status))).toBe(429)
  expect((await post('/auth/link', '{}', from)).status).toBe(400)
  for (const { sending } of held) sending.destroy()
  await vi.waitFor(
    async () => expect((await post('/auth/link', '{}'.padEnd(100_000), from)).status).toBe(400),
    { timeout: 20_000, interval: 500 },
  )
})

test('requests and socket handshakes are limited by address', async () => {
  for (const path of ['/health', '/socket.io/?EIO=4&transport=polling']) {
    const headers = newAddress()
    const statuses = []
    for (let n = 0; n <= scaled(6000); n++)
      statuses.push((await fetch(server.url + path, { headers })).status)
    expect(statuses.pop()).toBe(path === '/health' ? 429 : 403)
    expect(new Set(statuses)).toEqual(new Set([200]))
    expect((await fetch(server.url + path, { headers: newAddress() })).status).toBe(200)
  }
})

test('sign-ups, passwords and e-mail links are limited by address and by account', async () => {
  const [from, email, password] = [newAddress(), newEmail(), 'a wrong password']
  const profile = { password, displayName: 'Sam', sellerType: 'agent', city: 'Tulsa' }
  expect([
    await allowedOf(() => post('/auth/sign-up', { ...profile, email: newEmail() }, from)),
    await allowedOf(() => post('/auth/sign-in', { email: newEmail(), password }, from)),
    await allowedOf(() => post('/auth/sign-in', { email, password })),
    await allowedOf(() => post('/auth/link', { email: newEmail() }, from)),
    await allowedOf(() => post('/auth/link', { email })),
  ]).toEqual([100, 100, 10, 100, 10].map(scaled))
})

test('one socket too many for an account is told to try later', async () => {
  const first = await seller.connect()
  await expect(seller.connect()).rejects.toMatchObject({
    data: { code: 'too_often', retryable: true },
  })
  first.close()
  await vi.waitFor(() => seller.connect(), { timeout: 20_000, interval: 500 })
})

test('a small PDF that unpacks to 200 MB is refused, and the next is taken', async () => {
  const packed = deflateSync(Buffer.alloc(200 * 2 ** 20, ' '), { level: 1 })
  const head = `\n99 0 obj\n<</Type/ObjStm/N 1/First 4/Filter/FlateDecode/Length ${packed.length}>>\nstream\n`
  const parts = [await pdfOf(), head, packed, '\nendstream\nendobj\n%%EOF\n']
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part)))
  const { id } = await draftListing(seller)
  await expect(uploadDocument(seller, id, { bytes })).rejects.toThrow('unpacks to too much')
  expect((await uploadDocument(seller, id)).stampable).toBe(true)
})
