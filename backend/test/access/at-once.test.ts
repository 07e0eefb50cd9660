import {
  changeListingAccess,
  listAudience,
  listContacts,
  previewListingAccess,
} from '@offmarket/shared/api/audience'
import { listAccessLog } from '@offmarket/shared/api/access-log'
import { createInvite } from '@offmarket/shared/api/invites'
import { listListings } from '@offmarket/shared/api/listings'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { nextEvent } from '../support'
import { followedSeller, join, publish, server, titlesSeenBy, serveThisFile } from './support'

await serveThisFile()

const toldOfListings = (socket) =>
  nextEvent(socket, 'records:changed', ({ subjects }) => subjects.includes('listings'))

test('an open page is told when it loses a listing, and one that never had it hears nothing', async () => {
  const {
    seller,
    followers: [ann, bo],
  } = await followedSeller(server, 'Ann', 'Bo')
  const params = { id: (await publish(seller, { visibility: 'followers' })).id }
  await seller.call(changeListingAccess, { params, body: { only: { investorIds: [ann.id] } } })
  const [annsPage, bosPage] = await Promise.all([ann.connect(), bo.connect()])
  const heardByBo = []
  bosPage.onAny((event) => heardByBo.push(event))

  const told = toldOfListings(annsPage)
  await seller.call(changeListingAccess, { params, body: { only: { investorIds: [] } } })
  await told
  expect(await titlesSeenBy(ann)).toEqual([])
  expect(heardByBo).toEqual([])
})

test("a link's expiry reaches an open page and the access log", async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const { id } = await publish(seller, { visibility: 'link_only' })
  const expiresAt = new Date(server.clock.now().getTime() + 60_000).toISOString()
  await join(
    ann,
    await seller.call(createInvite, { body: { target: 'listing', listingId: id, expiresAt } }),
  )

  const told = toldOfListings(await ann.connect())
  server.clock.advance(60_000)
  expect(await titlesSeenBy(ann)).toEqual([])
  await server.runJobs()
  await told
  const { items } = await seller.call(listAccessLog, { params: { id } })
  expect(items[0]).toMatchObject({ kind: 'lost', who: { count: 1 } })
})

test('5,000 followers take as many queries as one', async () => {
  const { seller } = await followedSeller(server, 'Ann')
  const params = { id: (await publish(seller, { visibility: 'followers' })).id }
  const reads = [
    () => seller.call(listAudience, { params }),
    () => seller.call(listContacts, { params }),
    () => seller.call(listListings),
    () => seller.call(previewListingAccess, { params, body: { visibility: 'private' } }),
  ]
  async function queryCounts() {
    const counts = []
    for (const read of reads) counts.push(await server.countQueries(read))
    return counts
  }

  const withOne = await queryCounts()
  await server.ctx.db.execute(sql`
    with account as (
      insert into accounts (role, email, created_at)
      select 'investor', 'follower' || n || '@example.com', now() from generate_series(2, 5000) n returning id
    ), investor as (
      insert into investors (auth_id, display_name, verified, created_at)
      select id, 'Follower', true, now() from account returning id
    )
    insert into follows (seller_id, investor_id, created_at) select ${seller.id}, id, now() from investor`)
  expect(await queryCounts()).toEqual(withOne)
  expect((await seller.call(listAudience, { params })).total).toBe(5000)
})
