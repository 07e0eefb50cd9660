import * as api from '@offmarket/shared/api/conversations'
import { changeListingStatus, deleteListing } from '@offmarket/shared/api/listings'
import { deleteMedia } from '@offmarket/shared/api/media'
import { matchesName } from '@offmarket/shared/names'
import { describe, expect, it } from 'vitest'
import { uploadDocument } from '../support/media'
import { chatScene } from './scene'

const { server, scene } = await chatScene()

describe('the inbox', () => {
  it('orders, previews, searches, filters and counts', async () => {
    const elm = await scene({ title: 'Elm duplex', investorName: 'Dana Reyes' })
    const { seller } = elm
    const oak = await scene({ seller, title: 'Oak bungalow', investorName: 'Sam Okafor' })
    await elm.investorLine.send(elm.id, `${'Filler. '.repeat(40)}Is the roof 100% new?`)
    await elm.investorLine.send(elm.id, 'And the boiler?')
    server.clock.advance(1000)
    await oak.sellerLine.send(oak.id, 'Still available')

    const list = (query) => seller.call(api.listConversations, { query })
    const ids = async (query) => (await list(query)).items.map((item) => item.id)
    expect((await list()).items).toMatchObject([
      { id: oak.id, unread: 0, lastMessage: { body: 'Still available', senderId: seller.id } },
      { id: elm.id, sellerUnread: 2, investorName: 'Dana Reyes', listingTitle: 'Elm duplex' },
    ])
    expect(await ids({ cursor: (await list({ limit: 1 })).nextCursor })).toEqual([elm.id])
    expect(await ids({ search: 'okaf' })).toEqual([oak.id])
    expect(await ids({ search: ' DUPLEX ' })).toEqual([elm.id])
    expect(await ids({ search: 'duplex dana elm' })).toEqual([elm.id])
    expect(await ids({ search: 'dana oak' })).toEqual([])
    expect(await ids({ search: '_' })).toEqual([])
    expect((await list({ search: '%' })).items).toMatchObject([
      { id: elm.id, match: expect.stringContaining('roof 100% new') },
    ])
    expect(await ids({ unread: true })).toEqual([elm.id])
    expect(await ids({ listingId: oak.listing.id })).toEqual([oak.id])
    expect(await seller.call(api.getUnread)).toEqual({
      total: 2,
      byListing: { [elm.listing.id]: 2 },
    })

    expect(await ids({ unanswered: true })).toEqual([elm.id])
    const params = { id: elm.id }
    await seller.call(api.blockConversation, { params })
    expect(await ids({ unanswered: true })).toEqual([])
    await seller.call(api.unblockConversation, { params })
    expect(await ids({ unanswered: true, search: 'roof' })).toEqual([elm.id])
    await seller.call(api.declineConversation, { params, body: {} })
    expect(await ids({ unanswered: true })).toEqual([])
  })

  it('finds a name whatever its accents, apostrophes and order, as a phone does offline', async () => {
    const names = ['José D’Ávila', "Jose D'Avila"]
    const { seller } = await scene({ investorName: names[0] })
    await scene({ seller, investorName: names[1] })
    const expected = {
      jose: names,
      JOSÉ: names,
      "d'ávila": names,
      'd’avila,  jose': names,
      josa: [],
    }
    for (const [search, found] of Object.entries(expected)) {
      const { items } = await seller.call(api.listConversations, { query: { search } })
      expect(new Set(items.map((item) => item.investorName)), search).toEqual(new Set(found))
      expect(names.filter((name) => matchesName(name, search))).toEqual(found)
    }
  })

  it('fills the pages of a search past investors who lost their verification', async () => {
    const first = await scene()
    const { seller } = first
    for (let n = 0; n < 2; n++) {
      server.clock.advance(1000)
      await server.unverify((await scene({ seller })).investor.id)
    }
    const query = { search: 'ivy', limit: 1 }
    expect(await seller.call(api.listConversations, { query })).toMatchObject({
      items: [{ id: first.id }],
      nextCursor: null,
    })
  })

  it('keeps the history of a deleted listing, labelled and apart from the general one', async () => {
    const { seller, investor, id, listing, sellerLine, history } = await scene()
    const file = await uploadDocument(seller, listing.id, {
      fileName: '12-Oak-St.pdf',
      docType: 'deal_sheet',
    })
    await sellerLine.send(id, 'Deal sheet', { mediaId: file.id })
    const params = { id: listing.id }
    await seller.call(changeListingStatus, { params, body: { status: 'withdrawn' } })
    await seller.call(deleteListing, { params })

    const removed = { listingId: null, listingTitle: null, listingRemoved: true }
    expect(await seller.call(api.getConversation, { params: { id } })).toMatchObject(removed)
    expect(await history()).toMatchObject([{ body: 'Deal sheet', attachment: { kind: 'removed' } }])
    const general = await investor.call(api.startConversation, { body: { sellerId: seller.id } })
    expect(general).toMatchObject({ listingRemoved: false, lastSeq: 0 })
  })
})

describe('attachments', () => {
  it("say their kind and never their name, and are only the seller's own to send", async () => {
    const { seller, id, listing, sellerLine, investorLine, history } = await scene()
    const stranger = await scene()
    const file = await uploadDocument(seller, listing.id, {
      fileName: '12-Oak-St.pdf',
      docType: 'deal_sheet',
    })
    const attach = async (line, to) => line.send(to, 'Deal sheet', { mediaId: file.id })

    const { message } = await attach(sellerLine, id)
    expect(message.attachment).toEqual({ kind: 'document', docType: 'deal_sheet' })
    expect(await history()).toEqual([message])
    expect((await attach(investorLine, id)).error.code).toBe('file_missing')
    expect((await attach(stranger.sellerLine, stranger.id)).error.code).toBe('file_missing')
    expect(JSON.stringify(investorLine.received('conversation:update'))).not.toContain('Oak-St')

    await seller.call(deleteMedia, { params: { id: file.id } })
    expect(await history()).toMatchObject([{ attachment: { kind: 'removed' } }])
  })
})
