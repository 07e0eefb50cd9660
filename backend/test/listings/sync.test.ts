import { ApiError } from '@offmarket/shared/api/errors'
import { isSpent, startEdit, withSave, withTyping } from '@offmarket/shared/listings/edits'
import { blankValues, valuesOf } from '@offmarket/shared/listings/form'
import { syncEdit } from '@offmarket/shared/listings/sync'
import { randomUUID } from 'node:crypto'
import { createServer } from 'node:http'
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest'
import { startTestServer } from '../support'
import {
  draftListing,
  editListing,
  publishableListing,
  publishedListing,
  readListing,
  setStatus,
} from '../support/listings'

let server, seller, answerLookup
const lookups = []
const nominatim = createServer((request, response) => {
  const query = new URL(request.url, 'http://localhost')
  lookups.push(query)
  if (query.searchParams.get('city') === 'Slow') answerLookup = () => response.writeHead(500).end()
  else response.end(JSON.stringify([{ lat: '36.1', lon: '-95.9', place_rank: 30 }]))
})

beforeAll(async () => {
  await new Promise((resolve) => nominatim.listen(0, '127.0.0.1', resolve))
  server = await startTestServer({
    GEOCODER_URL: `http://127.0.0.1:${nominatim.address().port}/geo/`,
  })
  seller = await server.signUpSeller()
})
afterAll(async () => {
  await server.stop()
  nominatim.close()
})

/** What the app's store does, for one listing. */
function deviceWith(listing?) {
  const id = listing?.id ?? randomUUID()
  let shown = listing ? valuesOf(listing) : blankValues('private')
  const device = {
    id,
    edit: startEdit(id, shown, !listing),
    type: (field, text) => void (device.edit = withTyping(device.edit, shown, field, text)),
    sync: (api = seller) => syncEdit(api, keeper, id),
  }
  const keeper = {
    read: () => device.edit,
    update: (_id, change) => void (device.edit = change(device.edit)),
    received: (stored) => void (shown = valuesOf(stored)),
  }
  return device
}

describe('syncing an edit', () => {
  it('makes one listing and no conflict when replies are lost', async () => {
    const losingReplies = {
      async call(endpoint, request) {
        const reply = await seller.call(endpoint, request)
        if (endpoint.method === 'PUT') throw new ApiError(0, 'no_answer', 'Lost')
        return reply
      },
    }
    const device = deviceWith()
    for (const title of ['A', 'A barn']) {
      device.type('title', title)
      await expect(device.sync(losingReplies)).rejects.toThrow('Lost')
    }
    device.type('title', 'A')
    await device.sync()
    expect([isSpent(device.edit), (await readListing(seller, device.id)).title]).toEqual([
      true,
      'A',
    ])
  })

  it('overwrites nothing when a killed app forgot that it had made the listing', async () => {
    const device = deviceWith()
    device.type('title', 'Barn')
    const onDisk = device.edit
    await device.sync()
    await editListing(seller, device.id, { title: 'Red barn' })
    device.edit = onDisk
    await device.sync()
    expect((await readListing(seller, device.id)).title).toBe('Red barn')
    expect(device.edit.problem.kind).toBe('conflict')
  })

  it('merges with a save that lands between its read and its write', async () => {
    const device = deviceWith(await draftListing(seller))
    device.type('title', 'Mine')
    const rivals = [{ beds: 4 }]
    await device.sync({
      async call(endpoint, request) {
        if (endpoint.method === 'PUT' && rivals.length)
          await editListing(seller, device.id, rivals.pop())
        return seller.call(endpoint, request)
      },
    })
    expect(await readListing(seller, device.id)).toMatchObject({ title: 'Mine', beds: 4 })
  })

  it('keeps an unreadable field on the device and sends the rest', async () => {
    const device = deviceWith(await draftListing(seller))
    device.type('askingPrice', '240.000')
    device.type('beds', '3')
    await device.sync()
    expect(device.edit.typed).toEqual({ askingPrice: '240.000' })
    expect(await readListing(seller, device.id)).toMatchObject({ beds: 3, askingPrice: 25_000_000 })
  })

  it('ends with the latest typing when a listing was withdrawn elsewhere after a Save', async () => {
    const device = deviceWith(await publishedListing(seller))
    device.type('title', 'Saved')
    device.edit = withSave(device.edit)
    device.type('title', 'Typed later')
    await setStatus(seller, device.id, 'withdrawn')
    await device.sync()
    expect((await readListing(seller, device.id)).title).toBe('Typed later')
    expect(isSpent(device.edit)).toBe(true)
  })

  it('waits for Save once the draft was published elsewhere', async () => {
    const device = deviceWith(await publishableListing(seller))
    device.type('title', 'Half a thou')
    await setStatus(seller, device.id, 'active')
    await device.sync()
    expect((await readListing(seller, device.id)).title).toBe('Brick ranch')
    device.edit = withSave(device.edit)
    await device.sync()
    expect((await readListing(seller, device.id)).title).toBe('Half a thou')
  })

  it('keeps the typing when the listing was deleted', async () => {
    const device = deviceWith(await draftListing(seller))
    device.type('title', 'Mine')
    await seller.request('DELETE', `/listings/${device.id}`)
    await device.sync()
    expect(device.edit).toMatchObject({ typed: { title: 'Mine' }, problem: { reason: 'deleted' } })
  })
})

describe('a Nominatim server', () => {
  it('gives an exact pin for a house', async () => {
    const { id } = await draftListing(seller, { addressLine: '9 Elm & Main' })
    await server.runJobs()
    await vi.waitFor(async () =>
      expect(await readListing(seller, id)).toMatchObject({ lat: 36.1, pinApproximate: false }),
    )
    const asked = lookups.find(({ searchParams }) => searchParams.get('street') === '9 Elm & Main')
    expect([asked.pathname, asked.searchParams.get('postalcode')]).toEqual(['/geo/search', '74104'])
  })

  it('delays no save, and its failure leaves no pin', async () => {
    const { id } = await draftListing(seller, { city: 'Slow' })
    const jobs = server.runJobs()
    await vi.waitUntil(() => answerLookup, { timeout: 10_000 })
    expect((await editListing(seller, id, { beds: 2 })).beds).toBe(2)
    answerLookup()
    await jobs
    expect((await readListing(seller, id)).lat).toBeNull()
  })
})
