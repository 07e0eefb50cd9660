import { getMe } from '@offmarket/shared/api/accounts'
import { blockInvestor } from '@offmarket/shared/api/investor-sheet'
import { deleteListing } from '@offmarket/shared/api/listings'
import { addProfilePhoto } from '@offmarket/shared/api/media'
import { getSellerProfile, updateMe } from '@offmarket/shared/api/profile'
import { getReviewChance, listReviews, listSellerReviews } from '@offmarket/shared/api/reviews'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support'
import { answeredConversation, startedConversation } from '../support/chat'
import { publishedListing, setStatus } from '../support/listings'
import { uploadPhoto } from '../support/media'

const server = await startTestServer()
afterAll(() => server.stop())

const pair = () => Promise.all([server.signUpSeller(), server.verifiedInvestor()])
const review = (investor, seller, fields = {}) =>
  investor.request('POST', '/investor/reviews', {
    sellerId: seller.id,
    rating: 5,
    text: 'Fair.',
    ...fields,
  })

async function reviewers(seller, count) {
  const people = await Promise.all(Array.from({ length: count }, () => server.verifiedInvestor()))
  for (const investor of people) await answeredConversation(seller, investor)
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
  await answeredConversation(seller, investor, listingId)
  await setStatus(seller, listingId, 'withdrawn')
  await seller.call(deleteListing, { params: { id: listingId } })
  await seller.call(blockInvestor, { params: { id: investor.id } })

  expect(await investor.call(getReviewChance, { params })).toEqual({ state: 'open', listingId })
  for (const bad of [{ rating: 0 }, { rating: 4.5 }, { text: 'a'.repeat(2001) }]) {
    expect((await review(investor, seller, { listingId, ...bad })).status).toBe(400)
  }
  expect((await review(investor, seller, { listingId, rating: 1 })).body.rating).toBe(1)
  expect((await review(investor, seller, { listingId })).status).toBe(409)
  expect((await investor.call(getReviewChance, { params })).state).toBe('written')
})

test('a reply is posted once, and investors get the title only of a listing they see', async () => {
  const [seller, investor] = await pair()
  const listing = await publishedListing(seller, { visibility: 'link_only' })
  await answeredConversation(seller, investor, listing.id)
  const { id } = (await review(investor, seller, { listingId: listing.id })).body
  const reply = (text) => seller.request('POST', `/reviews/${id}/reply`, { reply: text })
  await reply('Thanks.')
  expect((await reply('Again.')).status).toBe(409)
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
