import { addConversationMedia, addProfilePhoto } from '@offmarket/shared/api/media'
import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { sellers } from '../../src/db/schema'
import { nextEvent, PASSWORD, startTestServer, type TestServer } from '../support'
import { answeredConversation } from '../support/chat'
import { publishedListing, soldListing } from '../support/listings'
import { uploadDocument, uploadPhoto } from '../support/media'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.stop())

async function tablesHolding(text: string) {
  const { executeSql } = server.database
  const { rows } = await executeSql(`select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname in ('public', 'pgboss')
    order by 1`)
  const holding = []
  for (const { name } of rows) {
    const hits = await executeSql(`select from ${name} t where t::text ilike $1`, [`%${text}%`])
    if (hits.rows.length > 0) holding.push(name)
  }
  return holding
}

async function storedFiles() {
  const keys = []
  for await (const key of server.files.list()) keys.push(key)
  return keys
}

test('deleting an account leaves nothing of it in any table or file but the conversations', async () => {
  const mark = 'erasable'
  const seller = await server.signUpSeller({
    email: `${mark}@example.com`,
    displayName: mark,
    city: mark,
  })
  const investor = await server.verifiedInvestor()
  const listing = await publishedListing(seller, { title: mark, addressLine: `1 ${mark} St` })
  const sold = await soldListing(seller, { description: mark })
  await uploadDocument(seller, listing.id, { fileName: `${mark}.pdf` })
  await seller.request('POST', '/invites', { target: 'profile', label: mark })
  const conversation = await answeredConversation(seller, investor)
  await uploadPhoto(seller, null, { endpoint: addProfilePhoto, fileName: `${mark}.jpg` })
  await uploadPhoto(seller, conversation.id, { endpoint: addConversationMedia })
  await seller.request('POST', '/follower-lists', { name: mark })
  const must = async (who, method, path, body?) => {
    const answer = await who.request(method, path, body)
    expect(answer.status, path).toBeLessThan(300)
    return answer.body
  }
  const thread = `/conversations/${conversation.id}`
  await must(seller, 'PUT', `/tasks/${randomUUID()}`, { title: mark })
  await must(seller, 'POST', `${thread}/review-request`)
  await must(seller, 'POST', `${thread}/report`, { reason: mark })
  await must(investor, 'POST', `/investor${thread}/report`, { reason: 'Theirs to keep' })
  await must(seller, 'PATCH', `/listings/${sold.id}/sale`, { buyerId: investor.id })
  await must(investor, 'POST', `/investor/listings/${sold.id}/confirm-purchase`)
  const written = { sellerId: seller.id, rating: 5, text: mark }
  const review = await must(investor, 'POST', '/investor/reviews', written)
  await must(seller, 'POST', `/reviews/${review.id}/report`, { reason: mark })
  for (const kind of ['reviews', 'followers']) await must(seller, 'POST', '/me/news/seen', { kind })
  const seen = async () =>
    (await investor.request('GET', `/investor/listings/${listing.id}`)).status
  expect(await seen()).toBe(200)
  expect((await tablesHolding(mark)).length).toBeGreaterThanOrEqual(7)
  expect(await storedFiles()).not.toEqual([])

  expect((await seller.request('DELETE', '/me', { password: 'wrong' })).status).toBe(400)
  const closed = nextEvent(await seller.connect(), 'disconnect')
  const told = nextEvent(await investor.connect(), 'records:changed', ({ subjects }) =>
    subjects.includes('listings'),
  )
  expect((await seller.request('DELETE', '/me', { password: PASSWORD })).status).toBe(204)
  await closed
  expect((await told).subjects).toEqual(expect.arrayContaining(['conversations', 'reputation']))
  expect((await seller.request('GET', '/me')).status).toBe(401)
  expect(await seen()).toBe(404)

  await server.runJobs()
  server.clock.advance(24 * 60 * 60_000)
  await server.runJobs()
  expect(await tablesHolding(mark)).toEqual([])
  expect(await tablesHolding(seller.id)).toEqual([
    'public.conversations',
    'public.messages',
    'public.sellers',
  ])
  expect(await storedFiles()).toEqual([])
  expect(await tablesHolding('Theirs to keep')).toEqual(['public.reports'])
  const [row] = await server.ctx.db.select().from(sellers).where(eq(sellers.id, seller.id))
  expect(row).toMatchObject({
    reviewCount: 0,
    dealsConfirmed: 0,
    lastActiveAt: null,
    reviewsSeenAt: null,
    followersSeenAt: null,
  })

  await investor.renew()
  const [kept] = (await investor.request('GET', '/investor/conversations')).body.items
  expect(kept.sellerName).toBe('Deleted seller')
  const history = await investor.request(
    'GET',
    `/investor/conversations/${conversation.id}/messages`,
  )
  expect(history.body.items.map(({ senderId }) => senderId)).toContain(seller.id)
  expect((await server.signUpSeller({ email: seller.email })).id).not.toBe(seller.id)
})
