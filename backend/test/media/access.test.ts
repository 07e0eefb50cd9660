import { PDFDocument, PDFName } from '@cantoo/pdf-lib'
import * as api from '@offmarket/shared/api/media'
import { eq } from 'drizzle-orm'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { accessEvents } from '../../src/db/schema'
import { mediaForInvestor } from '../../src/services/media/records'
import { outline } from '../../src/services/media/worker/lettering'
import { fixture, pdfOf, plainImage } from '../support/files'
import { uploadDocument, uploadFile, uploadPhoto } from '../support/media'
import { bytesOf, useScenes } from './scene'

const scenes = useScenes()
const linkFor = async (investor, file) =>
  (await investor.call(api.getInvestorMediaLink, { params: file })).url
const opens = (investor, file) =>
  linkFor(investor, file).then(
    () => true,
    (error) => (error.status === 404 ? false : Promise.reject(error)),
  )

describe('signed links', () => {
  test('a link works for 15 minutes, for one file and purpose, and cannot be altered', async () => {
    const { investor, photo } = await scenes.live()
    const other = await scenes.live()
    const url = await linkFor(investor, photo)

    for (const altered of [
      url.replace(photo.id, other.photo.id),
      url.replace(investor.id, other.investor.id),
      url.slice(0, -1),
      url.split('?')[0],
    ]) {
      expect((await fetch(altered)).status).toBe(404)
    }
    expect(
      (await fetch(url.replace('/full', '/upload'), { method: 'PUT', body: 'x' })).status,
    ).toBe(404)

    await scenes.wait(14)
    expect((await fetch(url)).status).toBe(200)
    await scenes.wait(1)
    expect(await (await fetch(url)).json()).toMatchObject({ error: { code: 'link_expired' } })
  })

  test('a link already given out stops with the access, cached copies too', async () => {
    const { investor, photo, change } = await scenes.live()
    const url = await linkFor(investor, photo)
    const first = await fetch(url)
    const again = () => fetch(url, { headers: { 'if-none-match': first.headers.get('etag') } })
    expect([first.headers.get('cache-control'), (await again()).status]).toEqual([
      'private, no-cache',
      304,
    ])

    await change({ visibility: 'link_only' })
    expect([(await fetch(url)).status, (await again()).status]).toEqual([404, 404])
  })

  test("another seller's files answer as missing ones do", async () => {
    const { photo, params } = await scenes.live()
    const { seller } = await scenes.draft()
    for (const endpoint of [api.getMedia, api.getMediaLink, api.confirmMedia, api.deleteMedia]) {
      await expect(seller.call(endpoint, { params: photo })).rejects.toMatchObject({ status: 404 })
    }
    await expect(uploadPhoto(seller, params.id)).rejects.toMatchObject({ status: 404 })
  })
})

describe('documents', () => {
  test('each starts with the audience that its type and the address allow', async () => {
    const { seller, listingId, change } = await scenes.live()
    const audienceOf = async (docType) =>
      (await uploadDocument(seller, listingId, { docType })).audience
    const types = ['deal_sheet', 'repair_estimate', 'other', undefined]
    expect(await Promise.all(types.map(audienceOf))).toEqual([
      'audience',
      'audience',
      'seller',
      'seller',
    ])
    await change({ addressAudience: 'approved' })
    expect(await Promise.all(types.map(audienceOf))).toEqual([
      'approved',
      'approved',
      'seller',
      'seller',
    ])
  })

  test('the audience decides who opens one, a new type never widens it, and both are logged', async () => {
    const { seller, investor, listingId, change } = await scenes.live()
    const file = await uploadDocument(seller, listingId, { docType: 'other' })
    const update = (body) => seller.call(api.updateMedia, { params: file, body })

    expect((await update({ docType: 'deal_sheet' })).audience).toBe('seller')
    expect(await opens(investor, file)).toBe(false)
    await update({ docType: 'other', audience: 'audience' })
    const url = await linkFor(investor, file)
    await bytesOf(url)
    await bytesOf(url)
    await bytesOf((await seller.call(api.getMediaLink, { params: file })).url)

    await change({ addressAudience: 'approved' })
    expect((await update({ docType: 'repair_estimate' })).audience).toBe('approved')
    expect((await fetch(url)).status).toBe(404)

    const log = await scenes.ctx.db
      .select()
      .from(accessEvents)
      .where(eq(accessEvents.mediaId, file.id))
    expect(
      log.map(({ kind, value, investorId }) => `${kind} ${value ?? investorId}`).sort(),
    ).toEqual([
      'document_audience approved',
      'document_audience audience',
      `opened_document ${investor.id}`,
    ])
  })

  test('a file picked in a chat opens once it is sent, and never shows on the listing', async () => {
    const { seller, investor, listingId, conversationId, send } = await scenes.live()
    const file = await uploadDocument(seller, conversationId, {
      endpoint: api.addConversationMedia,
    })
    expect(await opens(investor, file)).toBe(false)
    await send(file)
    expect(await opens(investor, file)).toBe(true)
    expect(
      (await mediaForInvestor(scenes.ctx, investor.id, listingId)).map(({ kind }) => kind),
    ).toEqual(['photo'])
  })
})

describe('the address', () => {
  test('while it is withheld, a file name reaches no investor in JSON, URL or header', async () => {
    const { seller, investor, listingId, conversationId, change, send } = await scenes.live()
    const named = { fileName: '12-Oak-St.jpg' }
    const inChat = await uploadPhoto(seller, conversationId, {
      ...named,
      endpoint: api.addConversationMedia,
    })
    await send(inChat)
    const files = [await uploadPhoto(seller, listingId, named), inChat]

    async function allThatArrives(file) {
      const record = await investor.call(api.getInvestorMedia, { params: file })
      const urls = [record.thumbnailUrl, record.imageUrl, await linkFor(investor, file)]
      const headers = await Promise.all(urls.map(async (url) => [...(await fetch(url)).headers]))
      return JSON.stringify([
        record,
        urls,
        headers,
        await mediaForInvestor(scenes.ctx, investor.id, listingId),
      ])
    }

    for (const file of files) expect(await allThatArrives(file)).toContain('12-Oak-St')
    await change({ addressAudience: 'approved' })
    for (const file of files) expect(await allThatArrives(file)).not.toContain('12-Oak')
  })

  test.each(['geotagged.mov', 'geotagged.mp4'])(
    '%s loses its coordinates in the gallery and in chat',
    async (fileName) => {
      const { seller, investor, listingId, conversationId, send } = await scenes.live()
      const clip = { kind: 'video', fileName, bytes: fixture(fileName) }
      const location = /39\.768|ISO6709|\xa9xyz|loci/
      expect(clip.bytes.toString('latin1')).toMatch(location)

      const inChat = await uploadFile(seller, conversationId, {
        ...clip,
        endpoint: api.addConversationMedia,
      })
      await send(inChat)
      for (const file of [await uploadFile(seller, listingId, clip), inChat]) {
        const stored = (await bytesOf(await linkFor(investor, file))).toString('latin1')
        expect(stored).not.toMatch(location)
        expect(stored).toMatch(/avc1[^]*mp4a/)
      }
    },
  )
})

describe('watermarks', () => {
  const isMarked = async (url) => (await sharp(await bytesOf(url)).stats()).channels[0].stdev > 3

  test("photos and thumbnails carry the viewer's name, also on links given out before", async () => {
    const { seller, investor, listingId, conversationId, change, send, follower } =
      await scenes.live()
    const bytes = await plainImage(900, 600).jpeg().toBuffer()
    const photo = await uploadPhoto(seller, listingId, { bytes })
    const inChat = await uploadPhoto(seller, conversationId, {
      bytes,
      endpoint: api.addConversationMedia,
    })
    await send(inChat)
    const { thumbnailUrl, imageUrl } = await investor.call(api.getInvestorMedia, { params: photo })
    const urls = [thumbnailUrl, imageUrl, await linkFor(investor, inChat), photo.imageUrl]
    expect(await Promise.all(urls.map(isMarked))).toEqual([false, false, false, false])

    await change({ watermark: true })
    expect(await Promise.all(urls.map(isMarked))).toEqual([true, true, true, false])
    const copies = await Promise.all(
      ['王小明', '李小龙'].map(async (name) => bytesOf(await linkFor(await follower(name), photo))),
    )
    expect(copies[0].equals(copies[1])).toBe(false)
  })

  test('every page of a PDF is stamped, also one that forbids editing, and its ranges agree', async () => {
    const { seller, investor, listingId, change } = await scenes.live()
    await change({ watermark: true })
    for (const security of [undefined, { ownerPassword: 'owner', userPassword: '' }]) {
      const file = await uploadDocument(seller, listingId, {
        bytes: await pdfOf({ pages: 3, security }),
      })
      const url = await linkFor(investor, file)
      const whole = await bytesOf(url)
      const pages = (await PDFDocument.load(whole)).getPages()
      expect(
        pages.map((page) => page.node.Resources().get(PDFName.of('XObject')).keys().length),
      ).toEqual([1, 1, 1])
      expect(await bytesOf(url, { range: 'bytes=-500' })).toEqual(whole.subarray(-500))
    }
  })

  test('a PDF that needs a password is flagged as not stampable, and sent as it is', async () => {
    const { seller, investor, listingId, change } = await scenes.live()
    await change({ watermark: true })
    const bytes = await pdfOf({ security: { ownerPassword: 'owner', userPassword: 'secret' } })
    const file = await uploadDocument(seller, listingId, { bytes })
    expect(file.stampable).toBe(false)
    expect(await bytesOf(await linkFor(investor, file))).toEqual(bytes)
  })

  test.each([
    'Nguyễn',
    'Ζωή',
    'Иван',
    'محمد',
    'שרה',
    'प्रिया',
    'প্রিয়া',
    'முருகன்',
    'สมชาย',
    '王小明',
    'さくら',
    '김민준',
    'ሰላም',
    'Անի',
    'ნინო',
  ])('the name %s is drawn with real letters', (name) => {
    const missing = outline('\u{10fffd}').glyphs[0].bbox
    const shapes = outline(name).glyphs.map(({ bbox }) => bbox)
    expect(shapes.length).toBeGreaterThan(1)
    for (const shape of shapes) {
      expect([shape.width.toFixed(4), shape.height.toFixed(4)]).not.toEqual([
        missing.width.toFixed(4),
        missing.height.toFixed(4),
      ])
    }
  })
})
