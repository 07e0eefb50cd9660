import { askForAddress, getInvestorListing } from '@offmarket/shared/api/access'
import {
  changeListingAccess,
  decideApproval,
  getListingAccess,
  listAddressRequests,
  listAudience,
  listContacts,
  previewListingAccess,
  setDefaultVisibility,
  viewListingAs,
} from '@offmarket/shared/api/audience'
import { listAccessLog, listVisitors } from '@offmarket/shared/api/access-log'
import { declineConversation } from '@offmarket/shared/api/conversations'
import { createFollowerList } from '@offmarket/shared/api/followers'
import {
  blockInvestor,
  getFirstAnswer,
  getInvestorSheet,
  listInvestorStandings,
  setInvestorAccess,
} from '@offmarket/shared/api/investor-sheet'
import { saveListing } from '@offmarket/shared/api/listings'
import { getInvestorMediaLink, getMediaLink, getMediaLinkAs } from '@offmarket/shared/api/media'
import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import {
  ask,
  draft,
  followedSeller,
  moveTo,
  publish,
  refusal,
  say,
  server,
  statusOf,
  STREET,
  titlesSeenBy,
  serveThisFile,
} from './support'
import { uploadDocument } from '../support/media'

await serveThisFile()

const names = ({ people }) => people.map((person) => person.displayName)

async function followersListing(...followerNames) {
  const { seller, followers } = await followedSeller(server, ...followerNames)
  const listing = await publish(seller, { visibility: 'followers' })
  const params = { id: listing.id }
  const change = (body) => seller.call(changeListingAccess, { params, body })
  return { seller, followers, listing, params, change }
}

describe('changing who sees a listing', () => {
  test('a preview names who gains and loses, and saves nothing', async () => {
    const {
      seller,
      followers: [ann, bo],
      params,
      change,
    } = await followersListing('Ann', 'Bo', 'Cy')
    await change({ except: { investorIds: [ann.id] } })
    const before = await Promise.all([
      seller.call(getListingAccess, { params }),
      seller.call(listAccessLog, { params }),
    ])

    const body = { except: { investorIds: [bo.id] }, address: 'approved' }
    const preview = await seller.call(previewListingAccess, { params, body })
    expect([preview.gains, preview.loses, preview.losesAddress].map(names)).toEqual([
      ['Ann'],
      ['Bo'],
      ['Cy'],
    ])
    expect(
      await Promise.all([
        seller.call(getListingAccess, { params }),
        seller.call(listAccessLog, { params }),
      ]),
    ).toEqual(before)
    expect((await change(body)).audienceCount).toBe(preview.audienceCount)
  })

  test('an editor draft from before a change of visibility cannot undo it', async () => {
    const { seller, listing, params, change } = await followersListing('Ann')
    expect((await change({ watermark: true })).version).toBe(listing.version)
    expect((await change({ visibility: 'private' })).version).toBe(listing.version + 1)
    const stale = { version: listing.version, title: 'Edited offline', visibility: 'followers' }
    expect(await statusOf(seller.call(saveListing, { params, body: stale }))).toBe(409)
  })

  test("a misspelt field, another seller's list and an unknown person are refused whole", async () => {
    const { seller, params, change } = await followersListing()
    const theirs = await (
      await server.signUpSeller()
    ).call(createFollowerList, { body: { name: 'Theirs' } })
    expect(await statusOf(change({ exept: { investorIds: [] } }))).toBe(400)
    expect(
      (await refusal(change({ watermark: true, only: { listIds: [theirs.id] } }))).details,
    ).toHaveProperty(['only.listIds'])
    expect(
      (await refusal(change({ except: { investorIds: [randomUUID()] } }))).details,
    ).toHaveProperty(['except.investorIds'])
    expect(await seller.call(getListingAccess, { params })).toMatchObject({
      watermark: false,
      only: null,
    })
  })

  test('naming a stranger neither admits them nor tells their name', async () => {
    const { change } = await followersListing()
    const stranger = await server.verifiedInvestor({ displayName: 'Secret Name' })
    const access = await change({ only: { investorIds: [stranger.id] } })
    expect(JSON.stringify(access)).not.toContain('Secret Name')
    expect(await titlesSeenBy(stranger)).toEqual([])
  })

  test('the audience is paged by name, searched as text, and known before publishing', async () => {
    const { seller } = await followedSeller(server, 'cy', 'Ann', '100% Bo')
    const params = { id: (await draft(seller, { visibility: 'followers' })).id }
    const read = (query) =>
      seller.call(listAudience, { params, query: { ifPublished: true, ...query } })
    expect((await read({ ifPublished: false })).total).toBe(0)
    const first = await read({ limit: 2 })
    expect(first).toMatchObject({
      total: 3,
      items: [{ displayName: '100% Bo', reason: 'follower' }, { displayName: 'Ann' }],
    })
    expect(await read({ cursor: first.nextCursor })).toMatchObject({
      items: [{ displayName: 'cy' }],
      nextCursor: null,
    })
    expect((await read({ search: '%' })).items).toHaveLength(1)
    expect(await statusOf(read({ cursor: 'nonsense' }))).toBe(400)
  })

  test('new listings start with the default visibility', async () => {
    const seller = await server.signUpSeller()
    await seller.call(setDefaultVisibility, { body: { defaultVisibility: 'link_only' } })
    const listing = await seller.call(saveListing, { params: { id: randomUUID() }, body: {} })
    expect(listing.visibility).toBe('link_only')
  })
})

describe('address on approval', () => {
  test('asking, approving and taking back open and close the address and the deal sheet', async () => {
    const {
      seller,
      followers: [ann],
      listing,
      params,
      change,
    } = await followersListing('Ann')
    const sheet = await uploadDocument(seller, listing.id, { docType: 'deal_sheet' })
    await change({ address: 'approved' })
    const decide = (state) =>
      seller.call(decideApproval, { params: { ...params, investorId: ann.id }, body: { state } })
    const sheetLink = () => ann.call(getInvestorMediaLink, { params: { id: sheet.id } })

    const asked = await ann.call(askForAddress, { params })
    expect(asked).toMatchObject({ addressWithheld: true, approval: 'asked', city: listing.city })
    for (const field of ['addressLine', 'postalCode', 'lat', 'lng'])
      expect(asked).not.toHaveProperty(field)
    expect(await statusOf(sheetLink())).toBe(404)
    expect(
      (await seller.call(listAddressRequests, { query: { state: 'asked' } })).items,
    ).toMatchObject([{ displayName: 'Ann' }])

    await decide('approved')
    expect((await ann.call(getInvestorListing, { params })).addressLine).toBe(STREET)
    const { url } = await sheetLink()
    expect((await fetch(url)).status).toBe(200)

    await decide('declined')
    expect((await fetch(url)).status).toBe(404)
    expect(await ann.call(askForAddress, { params })).toMatchObject({
      addressWithheld: true,
      approval: 'declined',
    })
  })

  test('a file named after the street reaches no investor, in JSON, URL or header', async () => {
    const {
      seller,
      followers: [ann],
    } = await followedSeller(server, 'Ann')
    const { id } = await publish(seller, { visibility: 'followers' }, { fileName: '12-Oak-St.jpg' })
    const document = await uploadDocument(seller, id, { fileName: '12-Oak-St.pdf' })
    const body = { address: 'approved', documents: [{ id: document.id, audience: 'audience' }] }
    await seller.call(changeListingAccess, { params: { id }, body })

    const listing = await ann.call(getInvestorListing, { params: { id } })
    expect(listing.media).toHaveLength(2)
    for (const file of listing.media) {
      const { url } = await ann.call(getInvestorMediaLink, { params: { id: file.id } })
      const response = await fetch(url)
      expect(response.status).toBe(200)
      expect(JSON.stringify([listing, url, [...response.headers]])).not.toMatch(/Oak-St/i)
    }
  })
})

describe('view as, and the access log', () => {
  test('"View as" is the investor\'s own record or the reason for none, and is not logged', async () => {
    const {
      seller,
      followers: [ann, bo],
      params,
      change,
    } = await followersListing('Ann', 'Bo')
    await change({ address: 'approved', except: { investorIds: [bo.id] } })
    const viewAs = ({ id }) => seller.call(viewListingAs, { params: { ...params, investorId: id } })
    const withoutLinks = (listing) => JSON.stringify(listing).replace(/ticket=[^"]+/g, '')

    const { listing } = await viewAs(ann)
    await fetch(listing.media[0].imageUrl)
    expect((await seller.call(listVisitors, { params })).items).toEqual([])
    expect(withoutLinks(listing)).toBe(withoutLinks(await ann.call(getInvestorListing, { params })))
    expect(await viewAs(bo)).toMatchObject({ listing: null, hiddenReason: 'excepted' })
    expect(await statusOf(viewAs(await server.verifiedInvestor()))).toBe(404)
    expect(
      (await seller.call(listContacts, { params })).items.map((one) => one.hiddenReason),
    ).toEqual([null, 'excepted'])
  })

  test('"View as" opens the investor\'s stamped copy while they may, and logs nothing', async () => {
    const {
      seller,
      followers: [ann, bo],
      listing,
      params,
      change,
    } = await followersListing('Ann', 'Bo')
    const { id } = await uploadDocument(seller, listing.id)
    await change({ watermark: true, except: { investorIds: [bo.id] } })
    const linkAs = (investor, caller = seller) =>
      caller.call(getMediaLinkAs, { params: { id, investorId: investor.id } })

    const { url } = await linkAs(ann)
    const preview = await fetch(url)
    expect((await seller.call(listVisitors, { params })).items).toEqual([])
    const theirs = await fetch((await ann.call(getInvestorMediaLink, { params: { id } })).url)
    const plain = await fetch((await seller.call(getMediaLink, { params: { id } })).url)
    const [previewed, received, stored] = await Promise.all(
      [preview, theirs, plain].map((response) => response.text()),
    )
    expect(previewed).toBe(received)
    expect(previewed).not.toBe(stored)

    expect(await statusOf(linkAs(bo))).toBe(404)
    expect(await statusOf(linkAs(ann, await server.signUpSeller()))).toBe(404)
    await change({ except: { investorIds: [ann.id] } })
    expect((await fetch(url)).status).toBe(404)
  })

  test('the log tells visits and changes in order, once each, and per person', async () => {
    const {
      seller,
      followers: [ann, bo],
      listing,
      params,
      change,
    } = await followersListing('Ann', 'Bo')
    const sheet = await uploadDocument(seller, listing.id, {
      docType: 'deal_sheet',
      fileName: 'Sheet.pdf',
    })
    await Promise.all([1, 2, 3].map(() => ann.call(getInvestorListing, { params })))
    await fetch((await ann.call(getInvestorMediaLink, { params: { id: sheet.id } })).url)
    await seller.call(blockInvestor, { params: { id: bo.id } })
    await change({ visibility: 'private' })

    const told = async (query) =>
      (await seller.call(listAccessLog, { params, query })).items
        .reverse()
        .map(({ kind, who, value, fileName }) =>
          [kind, ...names(who), value ?? fileName].filter(Boolean).join(' '),
        )
    expect(await told({})).toEqual([
      'status active',
      'gained Ann Bo follower',
      'viewed Ann',
      'saw_address Ann',
      'opened_document Ann Sheet.pdf',
      'lost Bo blocked',
      'visibility private',
      'lost Ann not_admitted',
    ])
    expect(await told({ investorId: bo.id })).toEqual(['gained Bo follower', 'lost Bo blocked'])
    expect((await seller.call(listVisitors, { params })).items).toMatchObject([
      {
        displayName: 'Ann',
        views: 1,
        documents: ['Sheet.pdf'],
        firstSawAddressAt: expect.any(String),
        seesListing: false,
      },
    ])
  })
})

describe('the first answer', () => {
  async function askedAboutTwo() {
    const [seller, ann] = await Promise.all([
      server.signUpSeller(),
      server.verifiedInvestor({ displayName: 'Ann' }),
    ])
    const asked = await publish(seller, { title: 'Asked about' })
    const other = await publish(seller, { title: 'Other deal' })
    return { seller, ann, other, params: { id: ann.id }, conversation: await ask(ann, asked) }
  }

  test('says what it opens, and keeps the chosen and future listings hidden', async () => {
    const { seller, ann, other, params, conversation } = await askedAboutTwo()
    const future = await draft(seller, { title: 'Future' })
    await seller.call(setInvestorAccess, {
      params,
      body: { hide: [other.id], hideFuturePrivate: true },
    })
    expect(await seller.call(getFirstAnswer, { params })).toMatchObject({
      answered: false,
      hideFuturePrivate: true,
      listings: [
        { title: 'Other deal', hidden: true },
        { title: 'Asked about', hidden: false },
      ],
    })

    await say(seller, conversation, 'Have a look.')
    await moveTo(seller, future, 'active')
    expect(await titlesSeenBy(ann)).toEqual(['Asked about'])
    expect(
      (await seller.call(listInvestorStandings, { params })).items.map((one) => one.hiddenReason),
    ).toEqual(['kept_private', 'excepted', null])

    await seller.call(setInvestorAccess, {
      params,
      body: { hideFuturePrivate: false, show: [other.id] },
    })
    expect(await titlesSeenBy(ann)).toEqual(['Asked about', 'Other deal'])
  })

  test('Decline opens nothing', async () => {
    const { seller, ann, params, conversation } = await askedAboutTwo()
    await seller.call(declineConversation, { params: { id: conversation.id }, body: {} })
    expect(await titlesSeenBy(ann)).toEqual([])
    expect(await seller.call(getInvestorSheet, { params })).toMatchObject({
      answeredAt: null,
      conversationId: conversation.id,
      cameBy: { target: 'listing', listingTitle: 'Asked about' },
    })
  })
})
