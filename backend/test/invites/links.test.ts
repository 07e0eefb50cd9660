import { listFollowers } from '@offmarket/shared/api/followers'
import {
  getOwnInvite,
  getReach,
  importBuyers,
  listInvites,
  previewRevocation,
  revokeInvite,
  updateInvite,
} from '@offmarket/shared/api/invites'
import { getListing } from '@offmarket/shared/api/listings'
import { reachInWords, suggestedMessage } from '@offmarket/shared/invites/wording'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { say } from '../support/chat'
import { join, linkOf, moveTo, open, publish, refusal, sees, write } from './support'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const revoke = (seller, { id }, body = {}) => seller.call(revokeInvite, { params: { id }, body })

test('revoking names who loses access, and can give those in a conversation a personal link', async () => {
  const seller = await server.signUpSeller()
  const [ann, bo, cy] = await Promise.all(
    ['Ann', 'Bo', 'Cy'].map((displayName) => server.verifiedInvestor({ displayName })),
  )
  const listing = await publish(seller, 'link_only')
  const link = await linkOf(seller, listing)
  for (const investor of [ann, bo, cy]) await open(investor, link)
  await open(cy, await linkOf(seller, listing))
  await say(seller, (await write(bo, seller, listing)).id)

  const { losing } = await seller.call(previewRevocation, { params: { id: link.id } })
  expect(losing).toMatchObject({
    count: 2,
    inConversation: 1,
    people: [
      { displayName: 'Bo', inConversation: true },
      { displayName: 'Ann', inConversation: false },
    ],
  })
  expect(await sees(ann, listing)).toBe(true)

  expect((await revoke(seller, link, { keepConversations: true })).state).toBe('revoked')
  await revoke(seller, link, { keepConversations: true })
  expect([await sees(ann, listing), await sees(bo, listing), await sees(cy, listing)]).toEqual([
    false,
    true,
    true,
  ])
  expect((await refusal(join(ann, link))).status).toBe(404)

  const { items } = await seller.call(listInvites, { query: { kind: 'personal' } })
  expect(items).toMatchObject([{ label: 'Bo', email: null, joinedCount: 1 }])
  expect(server.lastMailTo(bo.email).text).toContain(items[0].url)
  expect((await open(ann, items[0])).state).toBe('someone_elses')
})

test('followers stay after a revocation unless the seller removes them', async () => {
  const [seller, ann, bo] = await Promise.all([
    server.signUpSeller(),
    server.verifiedInvestor(),
    server.verifiedInvestor(),
  ])
  const [kept, cleared] = [await linkOf(seller), await linkOf(seller)]
  await join(ann, kept)
  await join(bo, cleared)
  await revoke(seller, kept)
  await revoke(seller, cleared, { removeFollowers: true })
  expect((await seller.call(listFollowers)).items).toMatchObject([{ investorId: ann.id }])
  expect((await join(bo, await linkOf(seller))).state).toBe('waiting_approval')
})

test("replacing a listing's own link keeps its guards and moves shareSlug", async () => {
  const seller = await server.signUpSeller()
  const listing = await publish(seller, 'link_only')
  const own = await seller.call(getOwnInvite, { body: { listingId: listing.id } })
  expect(own.slug).toBe(listing.shareSlug)
  await seller.call(updateInvite, { params: { id: own.id }, body: { needsApproval: true } })

  const { replacement } = await revoke(seller, own, { replace: true })
  expect(replacement).toMatchObject({ own: true, needsApproval: true, state: 'live' })
  expect(replacement.slug).not.toBe(own.slug)
  expect((await revoke(seller, own, { replace: true })).replacement.id).toBe(replacement.id)
  expect((await seller.call(getListing, { params: { id: listing.id } })).shareSlug).toBe(
    replacement.slug,
  )
})

test("withdrawing ends a listing's links, and selling stops new joins", async () => {
  const [seller, ann, bo] = await Promise.all([
    server.signUpSeller(),
    server.verifiedInvestor(),
    server.verifiedInvestor(),
  ])
  const listing = await publish(seller, 'link_only')
  const extra = await linkOf(seller, listing)
  await open(ann, extra)
  const relisted = await moveTo(seller, listing, 'withdrawn', 'draft', 'active')
  expect(relisted.shareSlug).not.toBe(listing.shareSlug)
  expect((await open(ann, extra)).state).toBe('revoked')
  expect(await sees(ann, listing)).toBe(false)

  await moveTo(seller, listing, 'under_contract', 'sold')
  expect((await open(bo, { slug: relisted.shareSlug })).state).toBe('closed')
  expect((await refusal(linkOf(seller, listing))).code).toBe('not_shareable')
})

test('the seller is told what else a link opens, and the suggested message holds no address', async () => {
  const seller = await server.signUpSeller()
  const listing = await publish(seller, 'followers', {
    title: '12 Oak St deal',
    addressLine: '12 Oak St',
  })
  await publish(seller, 'followers', { title: 'Corner duplex' })
  await publish(seller, 'private', { title: 'Quiet ranch' })
  await publish(seller, 'link_only', { title: 'Lake lot' })
  const reach = await seller.call(getReach, { query: { listingId: listing.id } })
  const words = reachInWords(reach)
    .map((line) => line.text)
    .join(' ')
  expect(words).toMatch(
    /Followers also see “Corner duplex”.*Answering them in chat also opens “Quiet ranch”/,
  )
  expect(words).not.toContain('Lake lot')
  expect(suggestedMessage(reach.listing)).not.toMatch(/Oak/)
})

test('importing twice doubles nothing, also at once, and brings no revoked link back', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const buyers = [
    { name: 'Ann', email: ann.email },
    { name: 'Bo "B"', email: 'bo@example.com' },
    { name: 'Again', email: 'BO@example.com' },
  ]
  const bring = async (list = buyers) =>
    (await seller.call(importBuyers, { body: { buyers: list } })).links
  const [first, second] = await Promise.all([bring(), bring()])
  expect(second.map((link) => link.url)).toEqual(first.map((link) => link.url))
  expect((await join(ann, { slug: first[0].url.split('/').at(-1) })).state).toBe('joined')

  const { items } = await seller.call(listInvites, { query: { q: 'bo "' } })
  expect(items).toMatchObject([{ email: 'bo@example.com' }])
  await revoke(seller, items[0])
  expect(await bring()).toMatchObject([{ outcome: 'existing' }, { outcome: 'ended', url: null }])
  expect((await seller.call(listInvites)).items).toHaveLength(2)
  expect((await refusal(bring(Array(1001).fill(buyers[0])))).details).toHaveProperty('buyers')
})
