import { addListingMedia, confirmMedia, getInvestorMediaLink } from '@offmarket/shared/api/media'
import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { freePort } from '../../../bench/support/processes'
import { nextEvent, tokenIn } from '../support'
import { createBucket } from '../support/bucket'
import { startedConversation } from '../support/chat'
import { createPostgresDatabase, queryOnce } from '../support/database'
import { plainImage } from '../support/files'
import { publishedListing } from '../support/listings'
import { putBytes } from '../support/media'
import { FROM_SOURCE, startProduct, type Product } from '../support/process'
import { startMailServer } from '../support/smtp'

describe.runIf(process.env.DATABASE_URL && process.env.TEST_S3_ENDPOINT)(
  'two processes on one PostgreSQL and one S3 store',
  () => {
    let folder, database, smtp, one: Product, two: Product

    // Both start at the same moment on an empty database, so both try to migrate it.
    beforeAll(async () => {
      folder = await mkdtemp(join(tmpdir(), 'offmarket-servers-'))
      database = await createPostgresDatabase()
      smtp = await startMailServer()
      const PORT = String(await freePort())
      const shared = {
        ...(await createBucket()),
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        OPERATOR_TOKEN: randomUUID(),
        PUBLIC_URL: `http://127.0.0.1:${PORT}`,
        RATE_LIMIT_SCALE: '1',
      }
      ;[one, two] = await Promise.all([
        startProduct(FROM_SOURCE, join(folder, 'one'), { ...shared, PORT }, smtp),
        startProduct(FROM_SOURCE, join(folder, 'two'), shared, smtp),
      ])
    })
    afterAll(async () => {
      await Promise.all([one?.stop(), two?.stop(), smtp.stop()])
      await Promise.all([database.drop(), rm(folder, { recursive: true })])
    })

    const onTwo = (url: string) => url.replace(one.url, two.url)

    test('a file is uploaded through both, and its link ends on both with the access', async () => {
      const [seller, investor] = [await one.signUpSeller(), await two.verifiedInvestor()]
      const { id } = await publishedListing(seller, { visibility: 'link_only' })
      await startedConversation(seller, investor, id)

      const bytes = await plainImage().jpeg().toBuffer()
      const body = { kind: 'photo', fileName: 'a.jpg', mimeType: '', sizeBytes: bytes.length }
      const { media, uploadUrl } = await seller.call(addListingMedia, { params: { id }, body })
      expect((await putBytes(onTwo(uploadUrl), bytes)).status).toBe(204)
      const params = { id: media.id }
      await Promise.all(
        [seller, two.clientWith(seller)].map(async ({ call }) => {
          while ((await call(confirmMedia, { params })).uploadState !== 'ready');
        }),
      )

      const { url } = await investor.call(getInvestorMediaLink, { params })
      const fetchBoth = () => Promise.all([url, onTwo(url)].map((link) => fetch(link)))
      const [first, second] = await fetchBoth()
      expect([first.status, second.status]).toEqual([200, 200])
      expect(Buffer.from(await first.arrayBuffer())).toEqual(
        Buffer.from(await second.arrayBuffer()),
      )

      const told = nextEvent(await investor.connect(), 'records:changed')
      await one.unverify(investor.id)
      await told
      for (const refused of await fetchBoth()) expect(refused.status).toBe(404)
    })

    test('a sign-out on one ends the token and the socket on the other', async () => {
      const seller = await one.signUpSeller()
      const elsewhere = two.clientWith(seller)
      expect((await elsewhere.request('GET', '/me')).status).toBe(200)
      const closed = nextEvent(await elsewhere.connect(), 'disconnect')
      await seller.request('POST', '/auth/sign-out')
      expect((await elsewhere.request('GET', '/me')).status).toBe(401)
      expect(await closed).toBe('io server disconnect')
    })

    const postToEach = (times: number, path: string, body: (n: number) => object) =>
      Promise.all(
        Array.from({ length: times }, async (_, n) => {
          return (await [one, two][n % 2].anonymous.request('POST', path, body(n))).status
        }),
      )

    test('ten wrong passwords are all that the two allow together', async () => {
      const { email } = await one.signUpSeller()
      const statuses = await postToEach(16, '/auth/sign-in', () => ({ email, password: 'a guess' }))
      expect(statuses.filter((status) => status === 429)).toHaveLength(6)
    })

    test('each job runs once, and an e-mail link is spent once', async () => {
      const addresses = Array.from({ length: 30 }, () => `${randomUUID()}@example.com`)
      await postToEach(30, '/investor/auth/link', (n) => ({
        email: addresses[n],
        displayName: 'Ivy',
      }))
      const waiting = `select from pgboss.job where name = 'send-mail'`
      await vi.waitUntil(
        async () => (await queryOnce(database.url, waiting)).rowCount === 0,
        50_000,
      )
      for (const address of addresses) expect(smtp.mailsTo(address)).toHaveLength(1)

      const token = tokenIn(smtp.mailsTo(addresses[0])[0].text)
      const statuses = await postToEach(6, '/investor/auth/link/confirm', () => ({ token }))
      expect(statuses.filter((status) => status < 300)).toHaveLength(1)
    })
  },
)
