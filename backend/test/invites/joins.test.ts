import { updateInvestorMe } from '@offmarket/shared/api/accounts'
import { listFollowers } from '@offmarket/shared/api/followers'
import { getInvestorSheet } from '@offmarket/shared/api/investor-sheet'
import {
  createInvite,
  getInvite,
  listInvitePeople,
  revokeInvite,
  updateInvite,
} from '@offmarket/shared/api/invites'
import { answerRequest, listRequests } from '@offmarket/shared/api/join-requests'
import { askToFollow, countVisit, getFollow, getLanding } from '@offmarket/shared/api/landing'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { say } from '../support/chat'
import { BROWSER, join, linkOf, narrow, open, publish, refusal, sees, write } from './support'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const followerNames = async (seller) =>
  (await seller.call(listFollowers)).items.map((follower) => follower.displayName)
const funnelOf = async (seller, { id }) => (await seller.call(getInvite, { params: { id } })).funnel
const waitingFor = async (seller) => (await seller.call(listRequests)).items
const revoke = (seller, { id }) => seller.call(revokeInvite, { params: { id }, body: {} })
const decide = (seller, { id }, approve) =>
  seller.call(answerRequest, { params: { id }, body: { approve } })

test('a profile link makes a follower by its button, never by being opened', async () => {
  const [seller, ann] = await Promise.all([
    server.signUpSeller(),
    server.verifiedInvestor({ displayName: 'Ann' }),
  ])
  const listing = await publish(seller, 'followers')
  const link = await linkOf(seller)
  expect(link.slug).toMatch(/^[0-9a-f]{32}$/)
  expect((await open(ann, link)).state).toBe('may_follow')
  expect(await sees(ann, listing)).toBe(false)

  expect(await join(ann, link)).toMatchObject({ state: 'joined', following: true })
  expect(await sees(ann, listing)).toBe(true)
  expect((await seller.call(listFollowers)).items).toMatchObject([
    { displayName: 'Ann', inviteId: link.id, cameBy: 'Profile link' },
  ])
})

test('a follower who opens a link is led on, and takes none of its places', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  await join(ann, await linkOf(seller))
  const [shown, hidden] = [await publish(seller, 'followers'), await publish(seller, 'followers')]
  await narrow(seller, hidden, { except: { investorIds: [ann.id] } })
  for (const listing of [null, shown, hidden]) {
    const link = await linkOf(seller, listing, { maxJoins: 1 })
    expect(await open(ann, link)).toMatchObject({
      state: 'joined',
      listingId: listing === shown ? shown.id : null,
    })
    expect(await seller.call(getInvite, { params: { id: link.id } })).toMatchObject({
      state: 'live',
      funnel: { opened: 1, joined: 0 },
    })
  }
})

test("a link-only listing's link opens that listing alone, and its holder can ask to follow", async () => {
  const [seller, ann, stranger] = await Promise.all([
    server.signUpSeller(),
    server.verifiedInvestor(),
    server.verifiedInvestor(),
  ])
  const [linked, other, forFollowers] = [
    await publish(seller, 'link_only'),
    await publish(seller, 'link_only'),
    await publish(seller, 'followers'),
  ]
  expect(await open(ann, { slug: linked.shareSlug })).toMatchObject({
    state: 'joined',
    listingAccess: 'open',
    listingId: linked.id,
  })
  expect([await sees(ann, linked), await sees(ann, other), await sees(ann, forFollowers)]).toEqual([
    true,
    false,
    false,
  ])

  const params = { id: seller.id }
  expect((await refusal(stranger.call(askToFollow, { params }))).status).toBe(404)
  expect(await ann.call(askToFollow, { params })).toEqual({ state: 'asked' })
  const [request] = await waitingFor(seller)
  expect(request).toMatchObject({ reason: 'follow', investor: { id: ann.id } })
  await decide(seller, request, false)
  expect(await ann.call(askToFollow, { params })).toEqual({ state: 'declined' })
  const onSheet = async () =>
    (await seller.call(getInvestorSheet, { params: { id: ann.id } })).followRequest
  expect(await onSheet()).toEqual({ id: request.id, declined: true })
  await decide(seller, request, true)
  expect(await onSheet()).toBeNull()
  expect(await ann.call(getFollow, { params })).toEqual({ state: 'following' })
  expect(await sees(ann, forFollowers)).toBe(true)
})

test("a private listing's link only lets its holder ask", async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const listing = await publish(seller, 'private')
  const link = await linkOf(seller, listing)
  expect(await open(ann, link)).toMatchObject({ listingAccess: 'ask', conversationId: null })
  const conversation = await write(ann, seller, listing)
  expect(await open(ann, link)).toMatchObject({
    listingAccess: 'ask',
    conversationId: conversation.id,
  })
  expect(await sees(ann, listing)).toBe(false)
  await say(seller, conversation.id)
  expect((await open(ann, link)).listingAccess).toBe('open')
  expect(await funnelOf(seller, link)).toMatchObject({ opened: 1, joined: 1, wrote: 1, bought: 0 })
})

test('an unverified investor is remembered, and joins on being verified', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.signInInvestor()])
  const listing = await publish(seller, 'link_only')
  const link = await linkOf(seller, listing)
  expect((await refusal(join(ann, link))).status).toBe(403)
  expect(await open(ann, link)).toMatchObject({
    state: 'waiting_verification',
    sellerId: null,
    listingId: null,
  })
  expect(await funnelOf(seller, link)).toMatchObject({ waitingVerification: 1, joined: 0 })

  await server.verify(ann.id)
  expect(await sees(ann, listing)).toBe(true)
  expect(await funnelOf(seller, link)).toMatchObject({
    opened: 1,
    waitingVerification: 0,
    joined: 1,
  })
})

test('the mail on being verified lists each link that they waited on and is still live', async () => {
  const [dana, eli, ann] = await Promise.all([
    server.signUpSeller({ displayName: 'Dana' }),
    server.signUpSeller({ displayName: 'Eli' }),
    server.signInInvestor(),
  ])
  const [first, second, dead] = [await linkOf(dana), await linkOf(eli), await linkOf(eli)]
  for (const link of [first, second, dead]) {
    await open(ann, link)
    await ann.call(updateInvestorMe, { body: { returnTo: `/i/${link.slug}` } })
  }
  await revoke(eli, dead)
  await server.verify(ann.id)

  const { text } = server.lastMailTo(ann.email)
  expect(text).toContain(`From Dana:\n${first.url}`)
  expect(text).toContain(`From Eli:\n${second.url}`)
  expect(text).not.toContain(dead.slug)
})

test('nobody is left waiting on a link that died during the wait', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.signInInvestor()])
  const link = await linkOf(seller)
  await open(ann, link)
  await revoke(seller, link)
  expect(await funnelOf(seller, link)).toMatchObject({ opened: 1, waitingVerification: 0 })

  await server.verify(ann.id)
  const people = { params: { id: link.id }, query: { step: 'opened' } }
  expect((await seller.call(listInvitePeople, people)).items).toMatchObject([{ stage: 'opened' }])
  const sheet = await seller.call(getInvestorSheet, { params: { id: ann.id } })
  expect(sheet).toMatchObject({ cameBy: { inviteId: link.id }, followedAt: null })
})

test('an approval link opens nothing until the seller approves, and then the investor is mailed', async () => {
  const [seller, rival, ann, bo] = await Promise.all([
    server.signUpSeller(),
    server.signUpSeller(),
    server.verifiedInvestor(),
    server.verifiedInvestor(),
  ])
  const listing = await publish(seller, 'link_only')
  const link = await linkOf(seller, listing, { needsApproval: true, maxJoins: 1 })
  expect(await open(ann, link)).toMatchObject({
    state: 'waiting_approval',
    sellerId: null,
    listingId: null,
  })
  await open(bo, link)
  expect(await sees(ann, listing)).toBe(false)

  const requests = await waitingFor(seller)
  const [anns, bos] = [ann, bo].map(({ id }) =>
    requests.find((request) => request.investor.id === id),
  )
  expect(anns).toMatchObject({
    reason: 'approval_link',
    grants: 'listing',
    listingTitle: listing.title,
  })
  expect((await refusal(decide(rival, anns, true))).status).toBe(404)
  await decide(seller, anns, true)
  await decide(seller, anns, true)
  expect(await sees(ann, listing)).toBe(true)
  expect(server.lastMailTo(ann.email).text).toContain(link.url)

  expect((await refusal(decide(seller, bos, true))).code).toBe('link_full')
  await decide(seller, bos, false)
  expect((await join(bo, link)).state).toBe('declined')
  expect(await seller.call(listRequests)).toMatchObject({ items: [], total: 0 })
})

test('requests are paged and counted without those who lost their verification', async () => {
  const seller = await server.signUpSeller()
  const link = await linkOf(seller, await publish(seller, 'link_only'), { needsApproval: true })
  const askers = await Promise.all([1, 2, 3, 4].map(() => server.verifiedInvestor()))
  for (const asker of askers) {
    server.clock.advance(1000)
    await open(asker, link)
  }
  await server.unverify(askers[3].id)

  const pageAt = (cursor?) => seller.call(listRequests, { query: { limit: 2, cursor } })
  const from = ({ id }) => ({ investor: { id } })
  const first = await pageAt()
  expect(first).toMatchObject({ total: 3, items: [from(askers[2]), from(askers[1])] })
  expect(await pageAt(first.nextCursor)).toMatchObject({
    total: 3,
    items: [from(askers[0])],
    nextCursor: null,
  })
})

test('a personal link admits its address, and anyone else can only ask', async () => {
  const [seller, ann, bo] = await Promise.all([
    server.signUpSeller(),
    server.verifiedInvestor({ displayName: 'Ann' }),
    server.verifiedInvestor(),
  ])
  const link = await linkOf(seller, null, { email: ` ${ann.email.toUpperCase()} ` })
  expect(await open(bo, link)).toMatchObject({ state: 'someone_elses', sellerId: null })
  expect(await waitingFor(seller)).toEqual([])
  expect((await join(bo, link)).state).toBe('waiting_approval')
  expect((await join(ann, link)).state).toBe('joined')
  expect(await followerNames(seller)).toEqual(['Ann'])
  expect(await waitingFor(seller)).toMatchObject([
    { reason: 'someone_elses_link', investor: { id: bo.id } },
  ])
})

test('simultaneous joins never pass the cap or count anyone twice', async () => {
  const seller = await server.signUpSeller()
  const investors = await Promise.all(Array.from({ length: 10 }, () => server.verifiedInvestor()))
  const link = await linkOf(seller, null, { maxJoins: 4 })
  const results = await Promise.allSettled(
    [...investors, ...investors, ...investors].map((investor) => join(investor, link)),
  )

  const outcomes = results.map((result) =>
    result.status === 'fulfilled' ? result.value.state : result.reason.code,
  )
  expect(outcomes.sort()).toEqual([...Array(12).fill('joined'), ...Array(18).fill('link_full')])
  expect(await seller.call(getInvite, { params: { id: link.id } })).toMatchObject({
    joinedCount: 4,
    state: 'full',
    funnel: { opened: 10, joined: 4 },
  })
  expect(await followerNames(seller)).toHaveLength(4)
  expect(
    (await seller.call(listInvitePeople, { params: { id: link.id }, query: { step: 'joined' } }))
      .items,
  ).toHaveLength(4)
})

test('an expired link opens nothing until it is extended', async () => {
  const [seller, ann] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const listing = await publish(seller, 'link_only')
  const inSeconds = (seconds) =>
    new Date(server.clock.now().getTime() + seconds * 1000).toISOString()
  const link = await linkOf(seller, listing, { expiresAt: inSeconds(30) })
  await open(ann, link)
  server.clock.advance(31_000)
  expect(await sees(ann, listing)).toBe(false)
  expect(await open(ann, link)).toMatchObject({ state: 'expired', sellerId: null })

  const extend = (expiresAt) =>
    seller.call(updateInvite, { params: { id: link.id }, body: { expiresAt } })
  expect((await refusal(extend(inSeconds(-1)))).details).toHaveProperty('expiresAt')
  expect((await extend(inSeconds(3600))).state).toBe('live')
  expect(await sees(ann, listing)).toBe(true)
})

test('signed out, a link shows only the seller, and only people count as having opened it', async () => {
  const [seller, ann] = await Promise.all([
    server.signUpSeller({ displayName: 'Dana' }),
    server.verifiedInvestor(),
  ])
  const link = await linkOf(seller, await publish(seller, 'link_only'))
  const params = { slug: link.slug }
  expect(await server.anonymous.call(getLanding, { params })).toEqual({
    sellerName: 'Dana',
    state: 'live',
  })

  const page = await (await fetch(link.url, { headers: { 'user-agent': BROWSER } })).text()
  expect(page).toContain('<meta property="og:title" content="Dana invites you to Off Market">')
  expect(page).not.toMatch(/Brick ranch|Tulsa/)
  expect((await fetch(`${server.url}/i/cut-off`)).status).toBe(404)

  const visit = (userAgent, body) =>
    fetch(`${server.url}/api/v1${countVisit.path.replace(':slug', link.slug)}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'user-agent': userAgent },
      body: JSON.stringify({ visitorId: crypto.randomUUID(), ...body }),
    }).then((response) => response.json())
  await visit('facebookexternalhit/1.1 Facebot Twitterbot/1.0', {})
  await visit('WhatsApp/2.23.20.0', {})
  expect(await visit(BROWSER, { sellerId: seller.id })).toEqual({ ownInviteId: link.id })
  expect((await funnelOf(seller, link)).opened).toBe(0)

  const visitorId = crypto.randomUUID()
  expect(await visit(BROWSER, { visitorId })).toEqual({ ownInviteId: null })
  await visit(BROWSER, { visitorId })
  expect((await funnelOf(seller, link)).opened).toBe(1)
  await open(ann, link, visitorId)
  expect(await funnelOf(seller, link)).toMatchObject({ opened: 1, joined: 1 })
})

test('bad options are refused by field, and a repeated id makes no second link', async () => {
  const [seller, rival] = await Promise.all([server.signUpSeller(), server.signUpSeller()])
  const create = (body, by = seller) =>
    by.call(createInvite, { body: { target: 'profile', ...body } })
  const { details } = await refusal(
    create({ maxJoins: 0.5, email: 'ann@', label: 'x'.repeat(81), expiresAt: 'soon' }),
  )
  expect(Object.keys(details).sort()).toEqual(['email', 'expiresAt', 'label', 'maxJoins'])
  expect((await refusal(create({ target: 'listing' }))).details).toHaveProperty('listingId')
  expect(
    (await refusal(create({ target: 'listing', listingId: (await publish(rival, 'private')).id })))
      .status,
  ).toBe(404)

  const id = crypto.randomUUID()
  const [first, second] = await Promise.all([create({ id }), create({ id })])
  expect(second).toEqual(first)
  expect((await refusal(create({ id }, rival))).status).toBe(409)
})
