import { getMe } from '@offmarket/shared/api/accounts'
import { blockInvestor } from '@offmarket/shared/api/investor-sheet'
import { deleteListing } from '@offmarket/shared/api/listings'
import { addProfilePhoto } from '@offmarket/shared/api/media'
import { getSellerProfile, previewProfile, updateMe } from '@offmarket/shared/api/profile'
import {
  getReviewChance,
  listReviews,
  listSellerReviews,
  previewReviews,
  reportReview,
} from '@offmarket/shared/api/reviews'
import { getReviewReport } from '@offmarket/shared/api/review-reports'
import { getNews, markNewsSeen } from '@offmarket/shared/api/reputation'
import { HOW_COMPUTED } from '@offmarket/shared/reputation/wording'
import { sql } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import { chatLine, startedConversation } from '../support/chat'
import { publishedListing, setStatus } from '../support/listings'
import { uploadPhoto } from '../support/media'
import {
  answered,
  asked,
  DAY,
  figuresOf,
  HOUR,
  investors,
  report,
  review,
  server,
  settle,
  write,
  serveThisFile,
} from './support'

await serveThisFile()

const pair = () => Promise.all([server.signUpSeller(), server.verifiedInvestor()])

async function reviewers(seller, count) {
  const people = await investors(count)
  for (const investor of people) await answered(seller, investor)
  return people
}

test('a profile shows only what this investor may see', async () => {
  const [seller, investor] = await pair()
  const params = { id: seller.id }
  await expect(investor.call(getSellerProfile, { params })).rejects.toMatchObject({ status: 404 })
  await startedConversation(seller, investor)
  await publishedListing(seller, { visibility: 'followers' })
  await publishedListing(seller, { visibility: 'private' })
  await uploadPhoto(seller, seller.id, { endpoint: addProfilePhoto })

  const { body, text } = await investor.request('GET', `/investor/sellers/${seller.id}`)
  const own = await seller.call(getMe)
  expect(body).toMatchObject({ activeListingCount: 1, followerCount: 1, markets: own.markets })
  expect(own.activeListingCount).toBe(2)
  expect(text).not.toContain(seller.email)
  for (const url of [own.photoUrl, body.photoUrl]) expect((await fetch(url)).status).toBe(200)

  await seller.call(updateMe, { body: { showMarkets: false, showFollowerCount: false } })
  expect(await investor.call(getSellerProfile, { params })).toMatchObject({
    markets: [],
    followerCount: null,
  })
  await seller.call(blockInvestor, { params: { id: investor.id } })
  await expect(investor.call(getSellerProfile, { params })).rejects.toMatchObject({ status: 404 })
  expect((await fetch(body.photoUrl)).status).toBe(404)
})

test('an edit changes only the given profile fields', async () => {
  const seller = await server.signUpSeller()
  await seller.call(updateMe, { body: { bio: ' Ranches. ', markets: ['Tulsa', 'tulsa '] } })
  const { body } = await seller.request('PATCH', '/me', { ratingAvg: 5, dealsClosed: 9 })
  expect(body).toMatchObject({ bio: 'Ranches.', markets: ['Tulsa'], ratingAvg: 0, dealsClosed: 0 })
  const refused = await seller.request('PATCH', '/me', { displayName: ' ' })
  expect(refused.body.error.details).toEqual({ displayName: 'Enter your name.' })
})

test('simultaneous reviews are all counted, and the mean rounds half up', async () => {
  const seller = await server.signUpSeller()
  const people = await reviewers(seller, 4)
  const answers = await Promise.all(
    [...people, ...people].map((one) => review(one, seller, { rating: one === people[0] ? 5 : 4 })),
  )
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(4)
  expect(await seller.call(getMe)).toMatchObject({ ratingAvg: 4.3, reviewCount: 4 })
})

test('a review needs an answer, and neither a block nor a deletion changes that right', async () => {
  const [seller, investor] = await pair()
  const { id: listingId } = await publishedListing(seller)
  expect((await review(investor, seller)).status).toBe(403)
  const params = { id: (await startedConversation(seller, investor, listingId)).id }
  expect((await review(investor, seller, { listingId })).status).toBe(403)
  await answered(seller, investor, listingId)
  await setStatus(seller, listingId, 'withdrawn')
  await seller.call(deleteListing, { params: { id: listingId } })
  await seller.call(blockInvestor, { params: { id: investor.id } })

  expect(await investor.call(getReviewChance, { params })).toEqual({ state: 'open', listingId })
  for (const [bad, details] of [
    ...[0, 6, 4.5, '5', null].map((rating) => [
      { rating },
      { rating: 'Choose from 1 to 5 stars.' },
    ]),
    [{ text: 'a'.repeat(2001) }, { text: 'Use at most 2,000 characters.' }],
    [{ text: ' ' }, { text: 'Say how it went.' }],
  ]) {
    expect(await review(investor, seller, { listingId, ...bad })).toMatchObject({
      status: 400,
      body: { error: { details } },
    })
  }
  expect((await review(investor, seller, { listingId, rating: 1 })).body.rating).toBe(1)
  expect(await review(investor, seller, { listingId })).toMatchObject({
    status: 409,
    body: { error: { message: 'You have already written this review.' } },
  })
  expect((await investor.call(getReviewChance, { params })).state).toBe('written')
})

test('a reply is posted once, and investors get the title only of a listing they see', async () => {
  const [seller, investor] = await pair()
  const listing = await publishedListing(seller, { visibility: 'link_only' })
  await answered(seller, investor, listing.id)
  const { id } = (await review(investor, seller, { listingId: listing.id })).body
  const reply = (text) => seller.request('POST', `/reviews/${id}/reply`, { reply: text })
  expect((await reply('a'.repeat(2001))).body.error.details).toEqual({
    reply: 'Use at most 2,000 characters.',
  })
  await reply('Thanks.')
  expect(await reply('Again.')).toMatchObject({
    status: 409,
    body: { error: { message: 'You have already replied to this review.' } },
  })
  expect((await seller.call(listReviews)).items).toMatchObject([
    { reply: 'Thanks.', listingTitle: listing.title },
  ])

  const [reader] = await reviewers(seller, 1)
  const { items } = await reader.call(listSellerReviews, { params: { id: seller.id } })
  expect(items).toMatchObject([{ reply: 'Thanks.', aboutListing: true, listingTitle: null }])
  const own = await investor.call(listSellerReviews, { params: { id: seller.id } })
  expect(own.items[0].listingTitle).toBe(listing.title)
  const { text } = await reader.request('GET', `/investor/sellers/${seller.id}/reviews`)
  for (const secret of [listing.title, listing.id, investor.id]) expect(text).not.toContain(secret)
})

test('the preview is what a new follower gets', async () => {
  const [seller, critic] = await pair()
  for (const visibility of ['followers', 'private']) {
    const { id: listingId } = await publishedListing(seller, { visibility, title: visibility })
    await answered(seller, critic, listingId)
    await review(critic, seller, { listingId })
  }
  const follower = await server.verifiedInvestor()
  await startedConversation(seller, follower)
  await seller.call(updateMe, { body: { showMarkets: false } })

  const params = { id: seller.id }
  const profile = await seller.call(previewProfile)
  expect(profile).toEqual(await follower.call(getSellerProfile, { params }))
  expect(profile).toMatchObject({ activeListingCount: 1, markets: [], reviewCount: 2 })
  const reviews = await seller.call(previewReviews)
  expect(reviews).toEqual(await follower.call(listSellerReviews, { params }))
  expect(reviews.items.map(({ listingTitle }) => listingTitle)).toEqual([null, 'followers'])
})

test('blocking a critic hides nothing, and no route edits or deletes a review', async () => {
  const seller = await server.signUpSeller()
  const [critic, reader] = await reviewers(seller, 2)
  const { body: written } = await review(critic, seller, { rating: 1, text: 'Hid a lien.' })
  await seller.call(blockInvestor, { params: { id: critic.id } })
  await seller.request('DELETE', `/followers/${critic.id}`)

  // Every write that a seller may send, aimed at the review and at its writer.
  const { paths } = (await server.anonymous.request('GET', '/openapi.json')).body
  const change = {
    id: written.id,
    rating: 5,
    text: 'Great.',
    removedAt: written.createdAt,
    remove: true,
    outcome: 'Mine',
    reason: 'Unfair',
  }
  const routes = Object.keys(paths)
    .map((path) => path.replace('/api/v1', ''))
    .filter((path) => path.includes('{') && /review|investor|follower/.test(path))
  expect(routes).toContain('/operator/review-reports/{id}/close')
  for (const path of [...routes, '/reviews/{id}', '/reviews'])
    for (const method of ['POST', 'PUT', 'PATCH', 'DELETE'])
      await seller.request(method, path.replace(/\{\w+\}/g, written.id), change)
  await server.unverify(critic.id)

  const params = { id: seller.id }
  expect((await reader.call(listSellerReviews, { params })).items).toMatchObject([
    { rating: 1, text: 'Hid a lien.' },
  ])
  expect(await reader.call(getSellerProfile, { params })).toMatchObject({
    ratingAvg: 1,
    reviewerCount: 1,
  })
})

test('a reported review stays until the operator removes it, and cannot be written again', async () => {
  const [seller, investor] = await pair()
  const conversation = await answered(seller, investor)
  const { id } = (await review(investor, seller, { rating: 1 })).body
  const first = await report(seller, id)
  await expect(
    seller.call(reportReview, { params: { id }, body: { reason: 'Again' } }),
  ).rejects.toMatchObject({ status: 409 })
  expect((await seller.call(listReviews)).items).toMatchObject([{ report: 'open' }])
  await settle(first, { outcome: 'An opinion.' })
  expect((await seller.call(listReviews)).items).toMatchObject([{ report: 'kept' }])
  await expect(settle(first, { outcome: 'An opinion.', remove: true })).rejects.toMatchObject({
    status: 409,
  })

  const second = await report(seller, id)
  await expect(settle(second, { outcome: ' ', remove: true })).rejects.toMatchObject({
    status: 400,
  })
  const verdict = { outcome: 'A threat.', remove: true }
  await Promise.all([settle(second, verdict), settle(second, verdict)])
  expect(await server.operator.call(getReviewReport, { params: { id: second.id } })).toMatchObject({
    removed: true,
    outcome: 'A threat.',
    review: { id, rating: 1 },
  })
  expect(await figuresOf(seller)).toMatchObject({ reviewCount: 0, reviewerCount: 0, ratingAvg: 0 })
  expect((await investor.call(listSellerReviews, { params: { id: seller.id } })).items).toEqual([])
  expect((await investor.call(getReviewChance, { params: { id: conversation.id } })).state).toBe(
    'removed',
  )
  expect((await review(investor, seller)).status).toBe(409)
})

test('a review is asked for once per conversation, and asking opens nothing', async () => {
  const [seller, investor] = await pair()
  const conversation = await asked(seller, investor)
  const path = `/conversations/${conversation.id}`
  const ask = () => seller.request('POST', `${path}/review-request`)
  expect((await ask()).body.error.code).toBe('unanswered')
  await write(seller, conversation)
  await seller.request('POST', `${path}/block`)
  expect((await ask()).body.error.code).toBe('blocked')
  await seller.request('DELETE', `${path}/block`)

  const answers = await Promise.all([ask(), ask(), ask()])
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409])
  const { items } = (await investor.request('GET', `/investor${path}/messages`)).body
  expect(items).toHaveLength(3)
  expect(items[2].body).toContain('nothing is offered in return')
  await review(investor, seller)
  expect((await seller.request('GET', `${path}/review-request`)).body.state).toBe('reviewed')
})

test('new reviews and followers reach the open app, and count until they are seen', async () => {
  const seller = await server.signUpSeller()
  const [first, second] = await investors(2)
  const line = await chatLine(seller)
  const told = () =>
    line.received('records:changed').filter(({ subjects }) => subjects.includes('reputation'))
      .length
  await startedConversation(seller, first)
  await vi.waitFor(() => expect(told()).toBeGreaterThan(0), 10_000)
  line.socket.close()
  for (const investor of [first, second]) await answered(seller, investor)

  const later = await chatLine(seller)
  const { createdAt } = (await review(first, seller)).body
  await vi.waitFor(
    () =>
      expect(later.received('records:changed').flatMap(({ subjects }) => subjects)).toContain(
        'account',
      ),
    10_000,
  )
  await review(second, seller)
  expect(await seller.call(getNews)).toMatchObject({ reviews: 2, followers: 2 })

  const mark = (kind, upTo?) => seller.call(markNewsSeen, { body: { kind, upTo } })
  expect(await mark('reviews', createdAt)).toMatchObject({ reviews: 1, followers: 2 })
  expect(await mark('reviews', '2020-01-01T00:00:00Z')).toMatchObject({ reviews: 1 })
  expect(await mark('followers', '2999-01-01T00:00:00Z')).toMatchObject({ followers: 0 })
  await reviewers(seller, 1)
  expect(await mark('reviews')).toMatchObject({ reviews: 0, followers: 1 })
})

test('each change of the follower count makes the open app read its profile again', async () => {
  const [seller, investor] = await pair()
  const line = await chatLine(seller)
  const told = () =>
    line.received('records:changed').filter(({ subjects }) => subjects.includes(getMe.subject))
      .length
  const person = `/investors/${investor.id}`
  for (const [followerCount, change] of [
    [1, () => startedConversation(seller, investor)],
    [0, () => seller.request('POST', `${person}/block`)],
    [1, () => seller.request('DELETE', `${person}/block`)],
    [0, () => server.unverify(investor.id)],
    [1, () => server.verify(investor.id)],
    [0, () => seller.request('DELETE', `/followers/${investor.id}`)],
  ]) {
    // A refusal comes after every earlier event on this socket.
    await line.send(seller.id, '')
    const before = told()
    await change()
    await vi.waitFor(() => expect(told(), String(change)).toBeGreaterThan(before), 10_000)
    expect(await seller.call(getMe)).toMatchObject({ followerCount })
    expect(await seller.call(previewProfile)).toMatchObject({ followerCount })
  }
})

test('answer figures count what is answered, declined or a day old, for 90 days', async () => {
  const seller = await server.signUpSeller()
  const people = await investors(7)
  const [, , , , blocked, unverified, greeted] = people
  const threads = []
  for (const investor of people.slice(0, 6)) threads.push(await asked(seller, investor))
  const [quick, declined, late] = threads
  const opened = await startedConversation(seller, greeted)
  await write(seller, opened)
  const after = async (hours, act?) => {
    server.clock.advance(hours * HOUR)
    await act?.()
    const { medianSeconds, ...answers } = (await figuresOf(seller)).answers
    return { ...answers, hours: medianSeconds && Math.round(medianSeconds / 3600) }
  }

  await after(1, () => Promise.all([write(seller, quick), write(greeted, opened)]))
  await seller.call(blockInvestor, { params: { id: blocked.id } })
  await server.unverify(unverified.id)
  await seller.request('POST', `/conversations/${declined.id}/decline`, {})
  expect(await after(0)).toEqual({ conversations: 2, rate: null, hours: null })
  expect(await after(24)).toEqual({ conversations: 4, rate: 50, hours: 1 })
  expect(await after(5, () => write(seller, late))).toEqual({
    conversations: 4,
    rate: 50,
    hours: 1,
  })
  // Blocking someone who has waited for more than a day does not excuse the wait.
  await seller.call(blockInvestor, { params: { id: people[3].id } })
  expect(await after(0, () => write(seller, declined))).toEqual({
    conversations: 4,
    rate: 50,
    hours: 1,
  })
  expect(await after(89 * 24)).toEqual({ conversations: 0, rate: null, hours: null })
})

test("a busy seller's answer figures are reused on every route, for as long as is said", async () => {
  const [seller, investor] = await pair()
  const now = server.clock.now().toISOString()
  await server.ctx.db.execute(sql`insert into conversations
    (seller_id, investor_id, listing_key, asked_at, answered_at, last_message_at, created_at)
    select ${seller.id}, ${investor.id}, gen_random_uuid(), t, t + n * interval '2 seconds', t, t
    from generate_series(1, 200) n, cast(${now} as timestamptz) t`)
  const measured = { conversations: 200, rate: 100, medianSeconds: 201 }
  expect((await figuresOf(seller)).answers).toEqual(measured)
  await answered(seller, investor)
  const onEveryRoute = async () =>
    [
      await investor.call(getSellerProfile, { params: { id: seller.id } }),
      await seller.call(previewProfile),
      await figuresOf(seller),
    ].map(({ answers }) => answers)
  expect(await onEveryRoute()).toEqual([measured, measured, measured])
  server.clock.advance(HOUR / 6)
  expect((await onEveryRoute()).map(({ conversations }) => conversations)).toEqual([201, 201, 201])
  for (const words of [HOW_COMPUTED.answerRate, HOW_COMPUTED.answerTime]) {
    expect(words).toMatch(/200 conversations.* 10 minutes/)
  }
})

test('last active follows the seller, to the hour, and not their readers', async () => {
  const [seller, investor] = await pair()
  await startedConversation(seller, investor)
  const idleDays = async () => {
    const { lastActiveAt } = await investor.call(getSellerProfile, { params: { id: seller.id } })
    expect(lastActiveAt).toMatch(/:00:00\.000Z$/)
    return Math.floor((server.clock.now() - Date.parse(lastActiveAt)) / DAY)
  }
  server.clock.advance(3 * DAY)
  expect(await idleDays()).toBe(3)
  await seller.call(getMe)
  expect(await idleDays()).toBe(0)
})
