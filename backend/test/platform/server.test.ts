import { sql } from 'drizzle-orm'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { readSettings } from '../../src/core/settings'
import { nextEvent, startTestServer, tokenIn, type TestServer } from '../support'

let server: TestServer
let refusals = 0
const received = []
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  onRcptTo: (_address, _session, done) =>
    done(refusals-- > 0 ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null),
  onData: (stream, _session, done) =>
    void simpleParser(stream).then((mail) => (received.push(mail), done())),
})
const mailTo = (address) => received.find(({ to }) => to.text === address)

beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve))
  server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` })
})
afterAll(() => server.stop().then(() => smtp.close()))

test('mail that the SMTP server refuses is sent again, once', async () => {
  refusals = 1
  const { email } = await server.signUpSeller()
  await server.runJobs()
  expect(mailTo(email)).toBeUndefined()
  server.clock.advance(60_000)
  await server.runJobs()
  expect(received.filter(({ to }) => to.text === email)).toHaveLength(1)
  expect(tokenIn(mailTo(email).text)).toHaveLength(43)
})

test('a rollback takes back its mail and events', async () => {
  const seller = await server.signUpSeller()
  const first = nextEvent(await seller.connect(), 'probe')
  const act = (name, fails) =>
    server.ctx.transaction(async (tx) => {
      await tx.mail.send({
        to: `${name}@example.com`,
        subject: 'a\r\nBcc: b@example.com',
        text: name,
        unsubscribeUrl: `${server.url}/stop`,
      })
      tx.events.emit([seller.id], 'probe', name)
      if (fails) throw new Error('undone')
    })
  await expect(act('undone', true)).rejects.toThrow('undone')
  await act('kept', false)
  await server.runJobs()
  expect(await first).toBe('kept')
  expect(mailTo('undone@example.com')).toBeUndefined()
  expect(mailTo('kept@example.com').bcc).toBeUndefined()
  expect(mailTo('kept@example.com').headers.get('list').unsubscribe.url).toBe(`${server.url}/stop`)
})

test.each([
  ['broken JSON', '{"email":', 400],
  ['a value that is no object', '[]', 400],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['a body over 1 MB', JSON.stringify({ email: 'a'.repeat(1_100_000) }), 413],
])('%s gets a clear refusal', async (_name, body, status) => {
  const response = await fetch(`${server.url}/api/v1/auth/link`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  })
  expect(response.status).toBe(status)
  expect((await response.json()).error.message).toMatch(/\w/)
})

test('logs hold no token, slug, address or query parameter', async () => {
  const seller = await server.signUpSeller()
  await seller.request('POST', '/investor/invites/secret-slug/join?ticket=secret-ticket')
  await fetch(`${server.url}/i/secret-slug`)
  await server.ctx.db
    .execute(sql`select ${'secret words'}::int`)
    .catch((err) => server.ctx.log.warn({ err }, 'probe'))
  const logged = server.logs.join('')
  expect(logged).toContain('/api/v1/auth/sign-up')
  expect(logged).toContain('22P02')
  for (const secret of ['secret', seller.email, seller.accessToken, seller.password]) {
    expect(logged).not.toContain(secret)
  }
})

test("an answer's request id finds the log lines of that request alone", async () => {
  const seller = await server.signUpSeller()
  const linesOf = ({ headers }) =>
    server.logs
      .map((line) => JSON.parse(line))
      .filter(({ reqId }) => reqId === headers.get('X-Request-Id'))
  const served = await seller.request('GET', '/me')
  server.setFaults({ status: 500 })
  const failed = await seller.request('GET', '/me')
  server.setFaults()

  await vi.waitFor(() => {
    expect(linesOf(served)).toMatchObject([{ route: '/api/v1/me', status: 200 }])
    expect(linesOf(failed)).toMatchObject([{ err: { code: 'injected' } }, { status: 500 }])
  })
})

test('a database that is down gives 503, and service returns with it', async () => {
  const refused = Object.assign(new Error('connect'), { code: 'ECONNREFUSED' })
  vi.spyOn(server.ctx.db, 'execute').mockRejectedValueOnce(refused)
  const ready = async () => (await fetch(`${server.url}/health/ready`)).status
  expect([await ready(), await ready()]).toEqual([503, 200])
})

test.runIf(process.env.DATABASE_URL)(
  'servers on one PostgreSQL share events and sign-outs, and outlive lost connections',
  async () => {
    const peer = await server.startPeer()
    const seller = await server.signUpSeller()
    const dropped = nextEvent(await seller.connect(peer.url), 'disconnect')
    await server.database.executeSql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`)
    expect(await dropped).toBe('transport close')

    // The two links return at their own pace. Until both have, a socket that misses an event is
    // dropped, and connects again as a client would. None may stay open and hear nothing.
    let socket, outcome
    do {
      socket = await vi.waitFor(() => seller.connect(peer.url), 10_000)
      const next = new Promise((resolve) => socket.on('probe', resolve).on('disconnect', resolve))
      server.ctx.events.emit([seller.id], 'probe', 'x'.repeat(20_000))
      outcome = socket.connected ? await next : 'transport close'
    } while (outcome === 'transport close')
    expect(outcome).toBe('x'.repeat(20_000))

    const closed = nextEvent(socket, 'disconnect')
    await seller.request('POST', '/auth/sign-out')
    expect(await closed).toBe('io server disconnect')
    await peer.stop()
  },
)

test('the OpenAPI document describes the routes', async () => {
  const { body } = await server.anonymous.request('GET', '/openapi.json')
  expect(
    body.paths['/api/v1/auth/sign-up'].post.requestBody.content['application/json'].schema.required,
  ).toContain('city')
})

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'example.com'],
  ['DATABASE_URL', 'mysql://x'],
  ['TRUST_PROXY', 'maybe'],
  ['RATE_LIMIT_SCALE', '0'],
])('a bad %s is named', (name, value) =>
  expect(() => readSettings({ [name]: value })).toThrow(name),
)
