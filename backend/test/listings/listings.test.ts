import { getMe } from '@offmarket/shared/api/accounts'
import { countListings, listListings } from '@offmarket/shared/api/listings'
import { LISTING_STATUSES } from '@offmarket/shared/vocabulary'
import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest'
import { startTestServer } from '../support'
import {
  draftListing,
  editListing,
  publishableListing,
  publishedListing,
  readListing,
  setStatus,
  soldListing,
} from '../support/listings'

let server, seller
beforeAll(async () => {
  server = await startTestServer()
  seller = await server.signUpSeller()
})
afterAll(() => server.stop())

const put = (id, body, who = seller) => who.request('PUT', `/listings/${id}`, body)
const move = (id, status, extra = {}) =>
  seller.request('POST', `/listings/${id}/status`, { status, ...extra })
const remove = (id, who = seller) => who.request('DELETE', `/listings/${id}`)

describe('saving', () => {
  it('creates a private draft from nothing', async () => {
    expect((await put(randomUUID(), {})).body).toMatchObject({
      status: 'draft',
      visibility: 'private',
      version: 1,
      askingPrice: null,
      shareSlug: null,
    })
  })

  it('refuses a stale version unless it repeats what is stored', async () => {
    const { id } = await draftListing(seller)
    expect((await put(id, { title: 'First', version: 1 })).body).toMatchObject({
      version: 2,
      city: 'Tulsa',
    })
    expect((await put(id, { title: 'First', version: 1 })).body.version).toBe(2)
    expect((await put(id, { title: 'Second', version: 1 })).body.error.code).toBe('stale_version')
    expect((await put(id, { title: 'Second' })).status).toBe(409)
  })

  it('lets one of several simultaneous edits win', async () => {
    const { id } = await draftListing(seller)
    const answers = await Promise.all(
      ['a', 'b', 'c'].map((title) => put(id, { title, version: 1 })),
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409])
  })

  it.each([
    ['askingPrice', 10_000_000_100],
    ['askingPrice', 150],
    ['arv', -100],
    ['beds', 2.5],
    ['sqft', 2 ** 31],
    ['title', 'a\0b'],
    ['visibility', 'public'],
    ['lat', 36],
  ])('puts a bad %s beside its field', async (field, value) => {
    const { status, body } = await put(randomUUID(), { [field]: value })
    expect([status, Object.keys(body.error.details)]).toEqual([400, [field]])
  })

  it('stores the top price', async () => {
    expect((await draftListing(seller, { askingPrice: 1e10 })).askingPrice).toBe(1e10)
  })

  it('keeps a live listing publishable, and a sold one as it is', async () => {
    const live = await publishedListing(seller)
    expect((await put(live.id, { city: ' ', version: 1 })).body.error.details).toEqual({
      city: 'Add the city.',
    })
    const sold = await soldListing(seller)
    expect((await put(sold.id, { title: 'Late', version: 1 })).body.error.code).toBe('listing_sold')
  })

  it('answers another seller as if the listing were missing', async () => {
    const { id } = await draftListing(seller)
    const other = await server.signUpSeller()
    const answers = [
      await other.request('GET', `/listings/${id}`),
      await put(id, { title: 'Mine', version: 1 }, other),
      await other.request('POST', `/listings/${id}/status`, { status: 'withdrawn' }),
      await remove(id, other),
    ]
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404])
  })
})

describe('states', () => {
  it('acceptance check 2: Publish without photo', async () => {
    const { id } = await draftListing(seller)
    const { status, body } = await move(id, 'active')
    expect([status, body.error.message]).toEqual([400, 'Add at least one photo to publish.'])
    expect((await readListing(seller, id)).status).toBe('draft')
  })

  it('acceptance check 3: Publish valid listing', async () => {
    const listing = await publishedListing(seller)
    expect(listing).toMatchObject({
      status: 'active',
      version: 1,
      shareSlug: expect.stringMatching(/^\w{32}$/),
    })
    expect((await fetch(listing.coverUrl)).status).toBe(200)
    expect((await setStatus(seller, listing.id, 'active')).shareSlug).toBe(listing.shareSlug)
  })

  it('acceptance check 10: Deal counter', async () => {
    const { dealsClosed } = await seller.call(getMe)
    const { id } = await publishedListing(seller)
    await move(id, 'under_contract')
    expect((await move(id, 'sold', { buyerId: randomUUID() })).status).toBe(400)
    await Promise.all([move(id, 'sold'), move(id, 'sold'), move(id, 'sold')])
    expect((await seller.call(getMe)).dealsClosed).toBe(dealsClosed + 1)
  })

  it('acceptance check 12: Delete active listing', async () => {
    const { id, coverUrl } = await publishedListing(seller)
    expect((await remove(id)).body.error.code).toBe('not_deletable')
    expect((await setStatus(seller, id, 'withdrawn')).shareSlug).toBeNull()
    expect((await remove(id)).status).toBe(204)
    expect((await fetch(coverUrl)).status).toBe(404)
    expect((await put(id, { title: 'From a phone that was offline' })).status).toBe(404)
  })

  it.each([
    [[], ['active', 'withdrawn']],
    [['active'], ['under_contract', 'withdrawn']],
    [
      ['active', 'under_contract'],
      ['active', 'sold', 'withdrawn'],
    ],
    [['active', 'under_contract', 'sold'], []],
    [['withdrawn'], ['draft']],
  ])('after %j allows only %j', async (path, allowed) => {
    for (const next of LISTING_STATUSES.filter((status) => status !== (path.at(-1) ?? 'draft'))) {
      const { id } = await publishableListing(seller)
      for (const status of path) await setStatus(seller, id, status)
      expect((await move(id, next)).status, next).toBe(allowed.includes(next) ? 200 : 409)
    }
  })

  it('makes a new link on relisting', async () => {
    const { id, shareSlug } = await publishedListing(seller)
    for (const status of ['withdrawn', 'draft', 'active']) await setStatus(seller, id, status)
    expect([null, shareSlug]).not.toContain((await readListing(seller, id)).shareSlug)
  })
})

describe('the list', () => {
  it('pages, filters, searches and counts, in a fixed number of queries', async () => {
    const owner = await server.signUpSeller()
    const titles = async (query) =>
      (await owner.call(listListings, { query })).items.map(({ title }) => title)
    await publishedListing(owner, { title: '50% off' })
    await server.runJobs()
    const forOne = await server.countQueries(() => titles({}))
    for (const title of ['500 acres', 'Duplex']) await draftListing(owner, { title, city: 'Enid' })
    await server.runJobs()

    expect(await server.countQueries(() => titles({}))).toBe(forOne)
    expect(await titles({ status: 'active' })).toEqual(['50% off'])
    expect(await titles({ q: '50%' })).toEqual(['50% off'])
    expect(await titles({ q: 'ENID, dup' })).toEqual(['Duplex'])
    const { nextCursor } = await owner.call(listListings, { query: { limit: 2 } })
    expect(await titles({ cursor: nextCursor })).toEqual(['50% off'])
    expect(await owner.call(countListings)).toEqual({
      draft: 2,
      active: 1,
      under_contract: 0,
      sold: 0,
      withdrawn: 0,
    })
  })
})

describe('the pin', () => {
  const afterLookup = async (id) => {
    await server.runJobs()
    return readListing(seller, id)
  }

  it('comes from the postal code, marked approximate, and follows the address', async () => {
    const { id, lat } = await draftListing(seller, { postalCode: '74104-1234' })
    expect(lat).toBeNull()
    await vi.waitFor(async () =>
      expect(await afterLookup(id)).toMatchObject({
        lat: expect.closeTo(36.1, 0),
        pinApproximate: true,
        version: 1,
      }),
    )
    await editListing(seller, id, { postalCode: 'K1A 0B1' })
    expect(await afterLookup(id)).toMatchObject({ lat: null, pinApproximate: false })
  })

  it("stays the seller's own until they remove it", async () => {
    const { id } = await draftListing(seller, { lat: 36.15, lng: -95.95 })
    await editListing(seller, id, { addressLine: '14 Oak St' })
    expect(await afterLookup(id)).toMatchObject({
      lat: 36.15,
      pinSource: 'device',
      pinApproximate: false,
    })
    await editListing(seller, id, { lat: null, lng: null })
    await vi.waitFor(async () => expect((await afterLookup(id)).pinSource).toBe('geocoder'))
  })
})
