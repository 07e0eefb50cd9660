import {
  changeListingAccess,
  listAudience,
  listContacts,
  previewListingAccess,
} from '@offmarket/shared/api/audience'
import { listAccessLog } from '@offmarket/shared/api/access-log'
import {
  changeListMembers,
  createFollowerList,
  deleteFollowerList,
} from '@offmarket/shared/api/followers'
import { createInvite, revokeInvite, updateInvite } from '@offmarket/shared/api/invites'
import { listListings } from '@offmarket/shared/api/listings'
import { getSellerProfile } from '@offmarket/shared/api/profile'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { open } from '../invites/support'
import { nextEvent } from '../support'
import {
  followedSeller,
  join,
  moveTo,
  orNothing,
  publish,
  server,
  titlesSeenBy,
  serveThisFile,
} from './support'

await serveThisFile()

const toldOf = (socket, subject) =>
  nextEvent(socket, 'records:changed', ({ subjects }) => subjects.includes(subject))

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

  const told = toldOf(annsPage, 'listings')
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

  const told = toldOf(await ann.connect(), 'listings')
  server.clock.advance(60_000)
  expect(await titlesSeenBy(ann)).toEqual([])
  await server.runJobs()
  await told
  const { items } = await seller.call(listAccessLog, { params: { id } })
  expect(items[0]).toMatchObject({ kind: 'lost', who: { count: 1 } })
})

test('changing a list or removing a link’s followers reaches open pages and each log', async () => {
  const {
    seller,
    link,
    followers: [ann, bo],
  } = await followedSeller(server, 'Ann', 'Bo')
  const forList = await publish(seller, { visibility: 'followers' })
  const forAll = await publish(seller, { visibility: 'followers' })
  const { id } = await seller.call(createFollowerList, { body: { name: 'Cash' } })
  await seller.call(changeListingAccess, {
    params: { id: forList.id },
    body: { only: { listIds: [id] } },
  })
  const page = await ann.connect()
  async function change(endpoint, request) {
    const told = toldOf(page, 'listings')
    await seller.call(endpoint, request)
    await told
  }
  async function lastEntryOf(listing) {
    const [{ kind, who }] = (await seller.call(listAccessLog, { params: { id: listing.id } })).items
    return `${who.count} ${kind}`
  }

  await change(changeListMembers, { params: { id }, body: { add: [ann.id, bo.id] } })
  expect(await lastEntryOf(forList)).toBe('2 gained')
  await change(deleteFollowerList, { params: { id } })
  expect([await lastEntryOf(forList), await lastEntryOf(forAll)]).toEqual(['2 lost', '2 gained'])
  await change(revokeInvite, { params: { id: link.id }, body: { removeFollowers: true } })
  expect(await lastEntryOf(forAll)).toBe('2 lost')
})

test('an open profile is told when the link that opened it ends, or comes back', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const page = await ann.connect()
  async function profileAfter(change) {
    const told = toldOf(page, getSellerProfile.subject)
    await change()
    await told
    return orNothing(ann.call(getSellerProfile, { params: { id: seller.id } }))
  }

  const unseen = await publish(seller, { visibility: 'private' })
  expect(await profileAfter(() => join(ann, { slug: unseen.shareSlug }))).not.toBeNull()
  expect(await profileAfter(() => moveTo(seller, unseen, 'withdrawn'))).toBeNull()

  const expiresAt = new Date(server.clock.now().getTime() + 60_000).toISOString()
  const link = await seller.call(createInvite, { body: { target: 'profile', expiresAt } })
  expect(await profileAfter(() => open(ann, link))).not.toBeNull()
  server.clock.advance(60_000)
  expect(await profileAfter(() => server.runJobs())).toBeNull()
  const extension = { params: { id: link.id }, body: { expiresAt: null } }
  expect(await profileAfter(() => seller.call(updateInvite, extension))).not.toBeNull()
})

test('an open profile is told when its count of listings changes', async () => {
  const {
    seller,
    followers: [ann],
  } = await followedSeller(server, 'Ann')
  const params = { id: (await publish(seller, { visibility: 'followers' })).id }
  const told = toldOf(await ann.connect(), getSellerProfile.subject)
  await seller.call(changeListingAccess, { params, body: { visibility: 'private' } })
  await told
  const profile = await ann.call(getSellerProfile, { params: { id: seller.id } })
  expect(profile.activeListingCount).toBe(0)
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
