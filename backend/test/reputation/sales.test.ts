import { getInvestorListing, listInvestorListings } from '@offmarket/shared/api/access'
import { blockInvestor } from '@offmarket/shared/api/investor-sheet'
import { deleteListing } from '@offmarket/shared/api/listings'
import { listReviews } from '@offmarket/shared/api/reviews'
import { changeSale, getSale, listPurchases } from '@offmarket/shared/api/sales'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { publishedListing, setStatus } from '../support/listings'
import {
  answered,
  asked,
  confirm,
  figuresOf,
  investors,
  review,
  sell,
  server,
  serveThisFile,
} from './support'

await serveThisFile()

const name = (seller, { id }, body) => seller.call(changeSale, { params: { id }, body })

test('the seller corrects the buyer until they confirm, and then their review is badged', async () => {
  const seller = await server.signUpSeller()
  const [wrong, buyer, stranger] = await investors(3)
  const listing = await publishedListing(seller)
  const listingId = listing.id
  for (const investor of [wrong, buyer]) await answered(seller, investor, listingId)
  await expect(name(seller, listing, { buyerId: buyer.id })).rejects.toMatchObject({
    code: 'not_sold',
  })
  await review(buyer, seller, { listingId })
  await review(wrong, seller, { listingId })
  await sell(seller, listing, { buyerId: wrong.id, buyerOnly: true })
  await expect(name(seller, listing, { buyerId: stranger.id })).rejects.toMatchObject({
    details: { buyerId: 'Choose the buyer from your conversations.' },
  })
  for (const { id } of [buyer, wrong, buyer]) await name(seller, listing, { buyerId: id })
  await server.runJobs()
  expect(
    server.mailsTo(buyer.email).filter(({ subject }) => subject.includes('named you')),
  ).toHaveLength(1)

  expect(await confirm(wrong, listing)).toMatchObject({
    status: 404,
    body: (await confirm(wrong, { id: randomUUID() })).body,
  })
  expect((await wrong.call(listInvestorListings)).items).toEqual([])
  await Promise.all([confirm(buyer, listing), confirm(buyer, listing)])
  await expect(name(seller, listing, { buyerId: null })).rejects.toMatchObject({
    code: 'confirmed',
  })
  expect(
    (await buyer.request('POST', `/investor/listings/${listingId}/deny-purchase`)).status,
  ).toBe(409)
  expect(await name(seller, listing, { buyerOnly: false })).toMatchObject({
    buyerId: buyer.id,
    confirmedAt: expect.any(String),
  })

  const badged = await seller.call(listReviews, { query: { confirmedBuyer: true } })
  expect(badged.items).toMatchObject([{ investorId: buyer.id, confirmedBuyer: true }])
  expect(
    (await wrong.call(getInvestorListing, { params: { id: listingId } })).sellerStanding,
  ).toEqual({
    level: 'new',
    ratingAvg: 5,
    reviewCount: 2,
    reviewerCount: 2,
    dealsClosed: 1,
    dealsConfirmed: 1,
  })
  const { items: links } = (await seller.request('GET', `/invites?listingId=${listingId}`)).body
  const funnels = await Promise.all(links.map(({ id }) => seller.request('GET', `/invites/${id}`)))
  expect(funnels.map(({ body }) => [body.funnel.joined, body.funnel.bought]).sort()).toEqual([
    [0, 0],
    [1, 0],
    [1, 1],
  ])
})

test('a blocked buyer who never saw the listing confirms and reviews, and learns nothing of it', async () => {
  const [seller, buyer] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const listing = await publishedListing(seller)
  await asked(seller, buyer)
  await sell(seller, listing, { buyerId: buyer.id })
  await seller.call(blockInvestor, { params: { id: buyer.id } })
  expect((await review(buyer, seller)).status).toBe(403)

  const waiting = await buyer.call(listPurchases)
  expect(waiting.items).toMatchObject([{ listingId: listing.id, confirmedAt: null }])
  const { body: purchase } = await confirm(buyer, listing)
  expect(purchase).toMatchObject({ listingTitle: null, review: { state: 'open', listingId: null } })
  const { body: written } = await review(buyer, seller)
  expect(written.confirmedBuyer).toBe(true)
  await server.runJobs()
  const sent = JSON.stringify([waiting, purchase, written, server.mailsTo(buyer.email)])
  for (const secret of [listing.title, listing.addressLine]) expect(sent).not.toContain(secret)
  expect((await buyer.request('GET', `/investor/listings/${listing.id}`)).status).toBe(404)
})

test('someone named in error takes their name off', async () => {
  const [seller, investor] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const listing = await publishedListing(seller)
  await answered(seller, investor, listing.id)
  await sell(seller, listing, { buyerId: investor.id, buyerOnly: true })
  await investor.request('POST', `/investor/listings/${listing.id}/deny-purchase`)
  expect((await seller.call(getSale, { params: { id: listing.id } })).buyerId).toBeNull()
  expect((await investor.call(listInvestorListings)).items).toEqual([])
  expect((await confirm(investor, listing)).status).toBe(404)
})

test('one friend earns no level, however many listings they review and buy', async () => {
  const seller = await server.signUpSeller()
  const [friend, ...critics] = await investors(3)
  for (let sold = 0; sold < 5; sold++) {
    const listing = await publishedListing(seller)
    await answered(seller, friend, listing.id)
    await sell(seller, listing, { buyerId: friend.id })
    await confirm(friend, listing)
    await review(friend, seller, { listingId: listing.id })
  }
  const alone = { reviewCount: 5, reviewerCount: 1, dealsConfirmed: 5, confirmingBuyerCount: 1 }
  expect(await figuresOf(seller)).toMatchObject({ level: 'new', ...alone })

  // Nor can the friend outvote others: the plain mean would pass, and the level's does not.
  for (const critic of critics) {
    await answered(seller, critic)
    await review(critic, seller, { rating: 2 })
  }
  expect(await figuresOf(seller)).toMatchObject({ level: 'new', ratingAvg: 4.1, reviewerRating: 3 })
})

test('self-declared sales earn no level, and one confirmation then does', async () => {
  const seller = await server.signUpSeller()
  const people = await investors(3)
  let listing
  for (const investor of people) {
    await answered(seller, investor)
    await review(investor, seller)
    listing = await publishedListing(seller)
    await sell(seller, listing, { buyerId: investor.id })
  }
  expect((await confirm(seller, listing)).status).toBe(403)
  expect(await figuresOf(seller)).toMatchObject({ level: 'new', dealsClosed: 3, dealsConfirmed: 0 })
  await confirm(people[2], listing)
  expect((await figuresOf(seller)).level).toBe('established')
})

test("a seller's own investor account can neither be their buyer nor review them", async () => {
  const seller = await server.signUpSeller()
  const self = await server.verifiedInvestor({ email: seller.email })
  const listing = await publishedListing(seller)
  await answered(seller, self, listing.id)
  await sell(seller, listing)
  await expect.soft(name(seller, listing, { buyerId: self.id })).rejects.toMatchObject({
    status: 400,
    details: { buyerId: 'You cannot name yourself as the buyer.' },
  })
  expect(await review(self, seller, { listingId: listing.id })).toMatchObject({
    status: 403,
    body: { error: { message: 'You cannot review yourself.' } },
  })
})

test('relisting and deleting neither allow a second review nor shed the first', async () => {
  const [seller, investor] = await Promise.all([server.signUpSeller(), server.verifiedInvestor()])
  const { id: listingId } = await publishedListing(seller)
  await answered(seller, investor, listingId)
  await review(investor, seller, { listingId, rating: 2 })

  for (const status of ['under_contract', 'withdrawn', 'draft', 'active'])
    await setStatus(seller, listingId, status)
  expect((await review(investor, seller, { listingId })).status).toBe(409)
  await setStatus(seller, listingId, 'withdrawn')
  await seller.call(deleteListing, { params: { id: listingId } })
  expect((await review(investor, seller, { listingId })).status).toBe(409)
  expect(await figuresOf(seller)).toMatchObject({
    reviewCount: 1,
    dealsClosed: 0,
    level: 'new',
    ratingAvg: 2,
  })
  expect((await seller.call(listReviews)).items).toMatchObject([{ listingRemoved: true }])
})
