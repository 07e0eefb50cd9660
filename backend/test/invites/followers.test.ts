import {
  changeListMembers,
  createFollowerList,
  deleteFollowerList,
  exportFollowers,
  getAnnouncement,
  listFollowerLists,
  listFollowers,
  previewRemoval,
  removeFollower,
  updateFollower,
} from '@offmarket/shared/api/followers'
import { getMe } from '@offmarket/shared/api/accounts'
import { listRequests } from '@offmarket/shared/api/join-requests'
import { getFollow, unfollow } from '@offmarket/shared/api/landing'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { block, draft, join, linkOf, moveTo, narrow, open, publish, refusal, sees } from './support'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

async function sellerFollowedBy(...names) {
  const seller = await server.signUpSeller()
  const link = await linkOf(seller, null, { label: 'Meetup' })
  const followers = await Promise.all(
    names.map((displayName) => server.verifiedInvestor({ displayName })),
  )
  for (const follower of followers) await join(follower, link)
  return { seller, link, followers }
}

async function listOf(seller, name, members) {
  const { id } = await seller.call(createFollowerList, { body: { name } })
  return seller.call(changeListMembers, {
    params: { id },
    body: { add: members.map((member) => member.id) },
  })
}

test('followers are searched, paged, grouped and exported safely', async () => {
  const {
    seller,
    followers: [ann, bo],
  } = await sellerFollowedBy('Ann', '=cmd|Bo', 'Cy')
  await seller.call(updateFollower, { params: { investorId: ann.id }, body: { note: '100% cash' } })
  const list = await listOf(seller, 'Cash', [ann, bo])
  const find = async (query) =>
    (await seller.call(listFollowers, { query })).items
      .map((follower) => follower.displayName)
      .sort()
  expect(await find({ q: '%' })).toEqual(['Ann'])
  expect(await find({ q: 'ánn' })).toEqual(['Ann'])
  expect(await find({ listId: list.id })).toEqual(['=cmd|Bo', 'Ann'])
  const page = await seller.call(listFollowers, { query: { limit: 2 } })
  expect(page.total).toBe(3)
  expect(await find({ cursor: page.nextCursor })).toHaveLength(1)
  expect(
    (await refusal(seller.call(createFollowerList, { body: { name: 'cash' } }))).details,
  ).toHaveProperty('name')
  expect(
    (await refusal(listOf(seller, 'Strangers', [await server.verifiedInvestor()]))).status,
  ).toBe(400)

  const { csv } = await seller.call(exportFollowers)
  expect(csv).toMatch(/"Ann","","\d{4}-\d\d-\d\d","Meetup","Cash","100% cash"/)
  expect(csv).toContain(`"'=cmd|Bo"`)
  expect(csv).not.toContain(ann.email)
})

test('the unverified and the blocked leave every list and count, and return as they were', async () => {
  const {
    seller,
    link,
    followers: [ann, bo],
  } = await sellerFollowedBy('Ann', 'Bo')
  await listOf(seller, 'Cash', [ann, bo])
  const counts = async () => [
    (await seller.call(listFollowers)).total,
    (await seller.call(getMe)).followerCount,
    (await seller.call(listFollowerLists)).items[0].memberCount,
  ]
  await server.unverify(ann.id)
  await block(seller, bo)
  expect(await counts()).toEqual([0, 0, 0])
  expect(await open(bo, link)).toMatchObject({ state: 'revoked', sellerId: null })
  await server.verify(ann.id)
  expect(await counts()).toEqual([1, 1, 1])
})

test('removing shows what they still see, can hide it, and their later joins need approval', async () => {
  const {
    seller,
    link,
    followers: [ann],
  } = await sellerFollowedBy('Ann')
  const [forFollowers, linked] = [
    await publish(seller, 'followers'),
    await publish(seller, 'link_only'),
  ]
  await open(ann, { slug: linked.shareSlug })
  const params = { investorId: ann.id }
  expect((await seller.call(previewRemoval, { params })).stillSees).toEqual([
    { id: linked.id, title: linked.title, by: 'link' },
  ])

  await seller.call(removeFollower, { params, query: { hide: true } })
  expect([await sees(ann, forFollowers), await sees(ann, linked)]).toEqual([false, false])
  expect((await open(ann, link)).state).toBe('may_ask')
  expect((await join(ann, link)).state).toBe('waiting_approval')
  expect((await seller.call(listRequests)).items).toMatchObject([{ reason: 'removed_before' }])
})

test("a removed follower's profile link no longer opens the profile", async () => {
  const {
    seller,
    followers: [ann],
  } = await sellerFollowedBy('Ann')
  await seller.call(removeFollower, { params: { investorId: ann.id } })
  expect((await refusal(ann.call(getFollow, { params: { id: seller.id } }))).status).toBe(404)
})

test("the seller's note outlasts an unfollow", async () => {
  const {
    seller,
    link,
    followers: [ann],
  } = await sellerFollowedBy('Ann')
  await seller.call(updateFollower, {
    params: { investorId: ann.id },
    body: { note: 'Backed out twice' },
  })
  await ann.call(unfollow, { params: { id: seller.id } })
  expect((await seller.call(listFollowers)).items).toEqual([])
  expect(await join(ann, link)).toMatchObject({ following: true })
  expect((await seller.call(listFollowers)).items).toMatchObject([{ note: 'Backed out twice' }])
})

test('however someone leaves an excepted list, they stay excepted', async () => {
  const { seller, link, followers } = await sellerFollowedBy(
    'Taken out',
    'Unticked',
    'Unfollows',
    'List deleted',
    'Never in it',
  )
  const [takenOut, unticked, unfollows] = followers
  const listing = await publish(seller, 'followers')
  const { id } = await listOf(seller, 'Lowballers', followers.slice(0, 4))
  await narrow(seller, listing, { except: { investorIds: [], listIds: [id] } })

  await seller.call(changeListMembers, { params: { id }, body: { remove: [takenOut.id] } })
  await seller.call(updateFollower, { params: { investorId: unticked.id }, body: { listIds: [] } })
  await unfollows.call(unfollow, { params: { id: seller.id } })
  expect((await join(unfollows, link)).state).toBe('joined')
  await seller.call(deleteFollowerList, { params: { id } })
  expect(await Promise.all(followers.map((follower) => sees(follower, listing)))).toEqual([
    false,
    false,
    false,
    false,
    true,
  ])
})

test('unfollowing and following again does not take someone off a list', async () => {
  const { seller, link, followers } = await sellerFollowedBy('Returns')
  const { id } = await listOf(seller, 'Lowballers', followers)
  await followers[0].call(unfollow, { params: { id: seller.id } })
  await join(followers[0], link)
  const later = await publish(seller, 'followers')
  await narrow(seller, later, { except: { investorIds: [], listIds: [id] } })
  expect(await sees(followers[0], later)).toBe(false)
})

test('a list in "only these" admits its members only while they follow', async () => {
  const { seller, link, followers } = await sellerFollowedBy('In the list', 'Named')
  const listing = await publish(seller, 'link_only')
  const { id } = await listOf(seller, 'Cash', followers)
  await narrow(seller, listing, { only: { investorIds: [followers[1].id], listIds: [id] } })
  const seeing = () => Promise.all(followers.map((follower) => sees(follower, listing)))
  for (const follower of followers) await open(follower, { slug: listing.shareSlug })
  expect(await seeing()).toEqual([true, true])

  for (const follower of followers) await follower.call(unfollow, { params: { id: seller.id } })
  expect(await seeing()).toEqual([false, true])
  await join(followers[0], link)
  expect(await seeing()).toEqual([true, true])
})

test('publishing mails the followers who may see it once, without the address, until they turn it off', async () => {
  const {
    seller,
    followers: [ann, excepted],
  } = await sellerFollowedBy('Ann', 'Bo')
  const recipients = async ({ id }) =>
    (await seller.call(getAnnouncement, { params: { id } })).investorIds
  const listing = await draft(seller, 'followers', {
    title: '12 Oak St deal',
    addressLine: '12 Oak St',
    postalCode: '45402',
  })
  await narrow(seller, listing, { except: { investorIds: [excepted.id], listIds: [] } })
  expect(await recipients(listing)).toEqual([ann.id])
  expect(await recipients(await draft(seller, 'private'))).toEqual([])

  await moveTo(seller, listing, 'active')
  await server.runJobs()
  const mail = server.lastMailTo(ann.email)
  expect(mail.text).toContain(`/buyer/listings/${listing.id}`)
  expect(mail.subject + mail.text).not.toMatch(/Oak|\b45402\b/)
  await moveTo(seller, listing, 'withdrawn', 'draft', 'active')
  await publish(seller, 'followers', {}, { quiet: true })
  await server.runJobs()
  const told = ({ email }) =>
    server.mailsTo(email).filter(({ subject }) => subject.startsWith('New listing')).length
  expect([told(ann), told(excepted)]).toEqual([1, 0])

  const hiddenInTime = await publish(seller, 'followers', {}, { exceptInvestorIds: [ann.id] })
  await server.runJobs()
  expect([told(ann), told(excepted)]).toEqual([1, 1])
  expect(server.lastMailTo(excepted.email).text).toContain(hiddenInTime.id)

  await fetch(mail.unsubscribeUrl, { method: 'POST' })
  expect(await recipients(await draft(seller, 'followers'))).toEqual([excepted.id])
})
