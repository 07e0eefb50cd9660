import * as api from '@offmarket/shared/api/media'
import { MEGABYTE } from '@offmarket/shared/media/limits'
import { parse } from 'content-disposition'
import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { fixture, pdfOf, plainImage } from '../support/files'
import { putBytes, uploadDocument, uploadFile, uploadPhoto } from '../support/media'
import { bytesOf, useScenes } from './scene'

const scenes = useScenes()
const photoOf = (sizeBytes: number) => ({
  kind: 'photo',
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
  sizeBytes,
})

describe('ordinary files', () => {
  test('a rotated, geotagged photo ends upright, at 2048 px and without metadata', async () => {
    const { seller, listingId } = await scenes.draft()
    const bytes = await plainImage(3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 46/1 6/1' } })
      .jpeg()
      .toBuffer()
    const photo = await uploadPhoto(seller, listingId, { bytes })

    expect(photo).toMatchObject({ width: 1365, height: 2048, stampable: true })
    for (const [url, height] of [
      [photo.imageUrl, 2048],
      [photo.thumbnailUrl, 720],
    ]) {
      const stored = await sharp(await bytesOf(url)).metadata()
      expect([stored.height, stored.exif, stored.xmp]).toEqual([height, undefined, undefined])
    }
    expect(await scenes.keysOf(photo)).toHaveLength(2)
  })

  test('HEIC and PNG become JPEG whatever they are called, as photos and as documents', async () => {
    const { seller, listingId } = await scenes.draft()
    const heic = await uploadPhoto(seller, listingId, {
      fileName: 'IMG_1.HEIC',
      bytes: fixture('photo.heic'),
    })
    expect(heic).toMatchObject({
      fileName: 'IMG_1.jpg',
      mimeType: 'image/jpeg',
      width: 96,
      height: 64,
    })

    const clear = await plainImage().ensureAlpha(0).png().toBuffer()
    const plan = await uploadPhoto(seller, listingId, { fileName: 'plan.jpg', bytes: clear })
    expect((await sharp(await bytesOf(plan.imageUrl)).stats()).channels[0].min).toBe(255)

    const scan = await uploadDocument(seller, listingId, {
      fileName: 'scan.heic',
      bytes: fixture('photo.heic'),
    })
    const { url } = await seller.call(api.getMediaLink, { params: scan })
    expect((await sharp(await bytesOf(url)).metadata()).exif).toBeUndefined()
    expect(scan.thumbnailUrl).toBeNull()
  })

  const oldOffice = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)])
  test.each([
    ['契約書.docx', fixture('shell.docx'), /wordprocessingml/],
    ['تقدير.xlsx', fixture('shell.xlsx'), /spreadsheetml/],
    ['Смета "2".odt', fixture('shell.odt'), /opendocument.text/],
    ['100% done; final.ods', fixture('shell.ods'), /opendocument.spreadsheet/],
    ['old.xls', oldOffice, /ms-excel/],
    ['starts like a bitmap.csv', Buffer.from('BMW bay;cost\r\nroof;9.000,00\r\n'), /csv/],
    ['unicode.CSV', Buffer.from('\ufeffitem\tcost\r\nroof\t9000\r\n', 'utf16le'), /csv/],
    ['windows.csv', Buffer.from('pièce,coût\n', 'latin1'), /csv/],
  ])('%s comes back unchanged, as a download under its own name', async (fileName, bytes, type) => {
    const { seller, listingId } = await scenes.draft()
    const file = await uploadDocument(seller, listingId, { fileName, bytes })
    expect(file).toMatchObject({
      fileName,
      stampable: false,
      mimeType: expect.stringMatching(type),
    })

    const response = await fetch((await seller.call(api.getMediaLink, { params: file })).url)
    expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes)
    expect(parse(response.headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: fileName },
    })
    expect(response.headers.get('x-content-type-options')).toBe('nosniff')
    expect(response.headers.get('content-security-policy')).toContain('sandbox')
  })

  test('a MOV keeps its rotation and can be fetched by range', async () => {
    const { seller, listingId } = await scenes.draft()
    const clip = await uploadFile(seller, listingId, {
      kind: 'video',
      fileName: 'tour.MOV',
      bytes: fixture('geotagged.mov'),
    })
    expect(clip).toMatchObject({ fileName: 'tour.mp4', width: 72, height: 128, durationSeconds: 1 })

    const { url } = await seller.call(api.getMediaLink, { params: clip })
    const whole = await bytesOf(url)
    const part = await fetch(url, { headers: { range: 'bytes=100-199' } })
    expect([part.status, part.headers.get('content-range')]).toEqual([
      206,
      `bytes 100-199/${clip.sizeBytes}`,
    ])
    expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(100, 200))
    expect((await fetch(url, { headers: { range: 'bytes=999999-' } })).status).toBe(416)
    expect(
      (await fetch(url, { headers: { range: 'bytes=0-9', 'if-range': '"old"' } })).status,
    ).toBe(200)
  })
})

describe('limits', () => {
  test.each([
    ['photo', 'a.jpg', 21, '20 MB'],
    ['video', 'a.mp4', 501, '500 MB'],
    ['document', 'a.pdf', 30, '25 MB'],
  ])(
    'an oversized %s is refused with the size message',
    async (kind, fileName, megabytes, limit) => {
      const { seller, params } = await scenes.draft()
      const body = { kind, fileName, mimeType: '', sizeBytes: megabytes * MEGABYTE }
      await expect(seller.call(api.addListingMedia, { params, body })).rejects.toMatchObject({
        status: 400,
        details: { sizeBytes: expect.stringContaining(limit) },
      })
    },
  )

  test('simultaneous uploads never pass the count', async () => {
    const { seller, params } = await scenes.draft()
    const body = { kind: 'video', fileName: 'a.mp4', mimeType: 'video/mp4', sizeBytes: 10 }
    const answers = await Promise.allSettled(
      Array.from({ length: 12 }, () => seller.call(api.addListingMedia, { params, body })),
    )
    const refusals = answers
      .filter(({ status }) => status === 'rejected')
      .map(({ reason }) => reason.message)
    expect(refusals).toEqual(Array(7).fill(expect.stringContaining('at most 5 videos')))
  })

  test('a false size keeps no bytes, and the right ones can follow', async () => {
    const { seller, params } = await scenes.draft()
    const bytes = await plainImage().jpeg().toBuffer()
    const { media, uploadUrl } = await seller.call(api.addListingMedia, {
      params,
      body: photoOf(bytes.length),
    })
    const streamed = (content) =>
      fetch(uploadUrl, {
        method: 'PUT',
        body: Readable.toWeb(Readable.from(content)),
        duplex: 'half',
      })

    expect((await putBytes(uploadUrl, Buffer.alloc(5000))).status).toBe(400)
    expect((await streamed(Buffer.alloc(5000))).status).toBe(400)
    expect((await streamed(bytes.subarray(1))).status).toBe(400)
    expect(await scenes.keysOf(media)).toEqual([])
    await expect(seller.call(api.confirmMedia, { params: media })).rejects.toMatchObject({
      status: 409,
    })

    expect((await streamed(bytes)).status).toBe(204)
    expect(await seller.call(api.confirmMedia, { params: media })).toMatchObject({
      uploadState: 'ready',
    })
    expect((await putBytes(uploadUrl, bytes)).status).toBe(409)
  })

  const page = Buffer.from('<!DOCTYPE html><html><body>Hello</body></html>')
  test.each([
    ['photo', 'page.jpg', async () => page, /not a photo/],
    [
      'photo',
      'drawing.png',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      /not a photo/,
    ],
    ['photo', 'deal.jpg', pdfOf, /not a photo/],
    [
      'photo',
      'cut.jpg',
      async () => (await plainImage().jpeg().toBuffer()).subarray(0, 200),
      /damaged/,
    ],
    [
      'photo',
      'vast.jpg',
      async () => claimingSize(await plainImage().jpeg().toBuffer(), 30_000),
      /megapixels/,
    ],
    ['document', 'page.pdf', async () => page, /Choose a PDF/],
    ['document', 'page.csv', async () => page, /Choose a PDF/],
    ['document', 'clip.csv', async () => fixture('geotagged.mp4'), /Choose a PDF/],
    ['video', 'page.mp4', async () => page, /not a video/],
    ['video', 'long.mp4', async () => fixture('too-long.mp4'), /5 minutes/],
  ])('the %s %s is refused for its content', async (kind, fileName, make, reason) => {
    const { seller, listingId, params } = await scenes.draft()
    await expect(
      uploadFile(seller, listingId, { kind, fileName, bytes: await make() }),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(reason),
    })
    const [file] = (await seller.call(api.listListingMedia, { params })).items
    expect([file.uploadState, await scenes.keysOf(file)]).toEqual(['failed', []])
  })
})

function claimingSize(jpeg: Buffer, side: number) {
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]))
  jpeg.writeUInt16BE(side, frame + 5)
  jpeg.writeUInt16BE(side, frame + 7)
  return jpeg
}

describe('repeats and removal', () => {
  test('each step can be repeated, even at the same time, and makes one file', async () => {
    const { seller, params } = await scenes.draft()
    const bytes = await plainImage().jpeg().toBuffer()
    const body = { ...photoOf(bytes.length), id: randomUUID() }
    const twice = (step) => Promise.all([step(), step()])

    const [{ media, uploadUrl }] = await twice(() =>
      seller.call(api.addListingMedia, { params, body }),
    )
    await twice(() => putBytes(uploadUrl, bytes))
    const confirmed = await twice(() => seller.call(api.confirmMedia, { params: media }))
    expect(confirmed.map((file) => file.uploadState)).toEqual(['ready', 'ready'])
    expect((await seller.call(api.listListingMedia, { params })).items).toHaveLength(1)
    expect(await scenes.keysOf(media)).toHaveLength(2)

    const other = await scenes.draft()
    await expect(
      other.seller.call(api.addListingMedia, { params: other.params, body }),
    ).rejects.toMatchObject({ status: 409 })
  })

  test('the first photo is the cover, order and cover can change, and a live listing keeps one', async () => {
    const { seller, listingId, params, photo, row } = await scenes.live()
    const [second, third] = [
      await uploadPhoto(seller, listingId),
      await uploadPhoto(seller, listingId),
    ]
    expect((await row()).coverMediaId).toBe(photo.id)

    const order = [third.id, photo.id, second.id]
    const { items } = await seller.call(api.arrangeListingMedia, {
      params,
      body: { order, coverMediaId: second.id },
    })
    expect(items.map(({ id }) => id)).toEqual(order)
    await expect(
      seller.call(api.arrangeListingMedia, { params, body: { coverMediaId: randomUUID() } }),
    ).rejects.toMatchObject({ status: 400 })

    await seller.call(api.deleteMedia, { params: second })
    expect((await row()).coverMediaId).toBe(third.id)
    const answers = await Promise.allSettled(
      [photo, third].map((file) => seller.call(api.deleteMedia, { params: file })),
    )
    expect(answers.flatMap((answer) => answer.reason?.code ?? [])).toEqual(['last_photo'])
    await scenes.wait()
    expect(await scenes.keysOf(second)).toEqual([])
  })

  test('a new profile photo replaces the old one, bytes included', async () => {
    const { seller } = await scenes.draft()
    const old = await uploadPhoto(seller, null, { endpoint: api.addProfilePhoto })
    const current = await uploadPhoto(seller, null, { endpoint: api.addProfilePhoto })
    expect([(await fetch(old.imageUrl)).status, (await fetch(current.imageUrl)).status]).toEqual([
      404, 200,
    ])
    await seller.call(api.removeProfilePhoto)
    await scenes.wait()
    expect([await scenes.keysOf(old), await scenes.keysOf(current)]).toEqual([[], []])
  })

  test('a deleted listing leaves no bytes, of ready files or of unfinished ones', async () => {
    const { seller, listingId, params } = await scenes.draft()
    const { media, uploadUrl } = await seller.call(api.addListingMedia, {
      params,
      body: photoOf(4),
    })
    await putBytes(uploadUrl, 'abcd')
    const files = [
      media,
      await uploadPhoto(seller, listingId),
      await uploadDocument(seller, listingId),
    ]
    const stored = async () => (await Promise.all(files.map(scenes.keysOf))).flat()
    expect(await stored()).toHaveLength(4)

    expect((await seller.request('DELETE', `/listings/${listingId}`)).status).toBe(204)
    await scenes.wait()
    expect(await stored()).toEqual([])
  })

  test('an upload abandoned for a day leaves neither record nor bytes', async () => {
    const { seller, listingId, params } = await scenes.draft()
    const kept = await uploadPhoto(seller, listingId)
    const { media, uploadUrl } = await seller.call(api.addListingMedia, {
      params,
      body: photoOf(4),
    })
    await putBytes(uploadUrl, 'abcd')

    await scenes.wait(23 * 60)
    expect(await scenes.keysOf(media)).toHaveLength(1)
    await scenes.wait(2 * 60)
    expect([await scenes.keysOf(media), (await scenes.keysOf(kept)).length]).toEqual([[], 2])
    expect((await seller.call(api.listListingMedia, { params })).items.map(({ id }) => id)).toEqual(
      [kept.id],
    )
  })
})
