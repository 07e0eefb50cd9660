import { saveListing } from '@offmarket/shared/api/listings'
import { listListingMedia } from '@offmarket/shared/api/media'
import { randomUUID } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { fixture, pdfOf, plainImage } from '../backend/test/support/files'
import { expect, test } from './support'
import { button } from './support/listings'

const MEGABYTE = 1024 * 1024

const jpeg = async (name: string, width = 300, height = 200) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await plainImage(width, height).jpeg().toBuffer(),
})

/** Presses each button in turn; the last one opens the file picker. */
async function pick(page, presses: string[], files) {
  const chooser = page.waitForEvent('filechooser')
  for (const name of presses) await button(page, name).click()
  await (await chooser).setFiles(files)
}

async function openManager(product, openApp) {
  const seller = await product.signUpSeller()
  const params = { id: randomUUID() }
  await seller.call(saveListing, { params, body: { title: 'Brick ranch' } })
  // Requests that pass through a service worker cannot be made to fail.
  const page = await openApp(seller, `/listing/${params.id}/media`)
  return { page, seller, params }
}

const filesOf = async ({ seller, params }) =>
  (await seller.call(listListingMedia, { params })).items
const namesOf = async (scene) => (await filesOf(scene)).map(({ fileName }) => fileName)

test('acceptance check 4: Oversized document', async ({ product, openApp }) => {
  const { page, ...scene } = await openManager(product, openApp)
  const pdf = await pdfOf()
  const addDealSheet = (file) => pick(page, ['Add documents', 'Deal sheet'], file)
  // From disk, because Playwright carries a buffer into the page as base64, which is slow at 30 MB.
  const oversized = test.info().outputPath('survey.pdf')
  await writeFile(oversized, Buffer.concat([pdf], 30 * MEGABYTE))

  await addDealSheet(oversized)
  await expect(page.getByText('This document is too large. The size limit is 25 MB.')).toBeVisible()
  expect(await filesOf(scene)).toEqual([])

  await addDealSheet({ name: '売買 deal.pdf', mimeType: 'application/pdf', buffer: pdf })
  await button(page, 'Manage 売買 deal.pdf').click()
  await page.getByRole('radio', { name: 'Only you' }).click()
  await expect
    .poll(() => filesOf(scene))
    .toMatchObject([{ docType: 'deal_sheet', audience: 'seller' }])

  const download = page.waitForEvent('download')
  await button(page, 'Open').click()
  expect(await readFile(await (await download).path())).toEqual(pdf)
})

test('photos survive three failures and a reload, then are reordered and get a cover', async ({
  product,
  openApp,
}) => {
  const { page, ...scene } = await openManager(product, openApp)
  const uploads = /\/files\/.*\/upload/
  let attempts = 0
  await page.route(uploads, (route) => (attempts++, route.abort()))
  await pick(page, ['Add photos'], await jpeg('front.jpg', 4000, 3000))
  await expect.poll(() => attempts).toBeGreaterThan(0)
  await expect(button(page, 'Retry front.jpg')).toBeVisible()
  expect(attempts).toBe(3)
  // What was declared is the photo made smaller on the device, not the original.
  expect((await filesOf(scene))[0].sizeBytes).toBeLessThan(
    (await jpeg('', 4000, 3000)).buffer.length / 2,
  )

  await page.unroute(uploads)
  await page.reload()
  await button(page, 'Retry front.jpg').click()
  await expect(button(page, 'Photo 1, cover')).toBeVisible()

  await page.context().setOffline(true)
  await pick(page, ['Add photos'], [await jpeg('kitchen.jpg'), await jpeg('yard.jpg')])
  await expect(page.getByText('2 photos will upload when you are back online.')).toBeVisible()
  await page.context().setOffline(false)
  await expect(button(page, 'Photo 3')).toBeVisible()
  expect(await filesOf(scene)).toMatchObject([
    { width: 2048 },
    { fileName: 'kitchen.jpg' },
    { fileName: 'yard.jpg' },
  ])

  const boxOf = (name) => button(page, name).boundingBox()
  const target = await boxOf('Photo 1, cover')
  await button(page, 'Photo 3').hover()
  await page.mouse.down()
  // A tile lifts only after it has been held.
  await expect.poll(async () => (await boxOf('Photo 3')).width).toBeGreaterThan(target.width + 5)
  await page.mouse.move(target.x + 30, target.y + 50, { steps: 15 })
  await expect.poll(async () => (await boxOf('Photo 1, cover')).x).toBeGreaterThan(target.x + 30)
  await page.mouse.up()
  await expect.poll(() => namesOf(scene)).toEqual(['yard.jpg', 'front.jpg', 'kitchen.jpg'])
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await button(page, 'Photo 3').click()
  await button(page, 'Make cover').click()
  await button(page, 'Photo 3, cover').click()
  await button(page, 'Delete').click()
  await page
    .getByRole('dialog', { name: 'Delete this photo?' })
    .getByRole('button', { name: 'Delete' })
    .click()
  await expect(button(page, 'Photo 1, cover')).toBeVisible()
  expect(await namesOf(scene)).toEqual(['yard.jpg', 'front.jpg'])
})

test('a 1080p clip is stored at 720p, and plays with seeking', async ({ product, openApp }) => {
  const { page, ...scene } = await openManager(product, openApp)
  await pick(page, ['Add videos'], {
    name: 'tour.webm',
    mimeType: 'video/webm',
    buffer: fixture('1080p.webm'),
  })
  await button(page, 'Play tour.mp4').click({ timeout: 30_000 })
  expect(await filesOf(scene)).toMatchObject([{ width: 1280, height: 720, mimeType: 'video/mp4' }])

  const video = page.locator('video')
  await expect.poll(() => video.evaluate((element) => element.videoHeight)).toBe(720)
  const reached = await video.evaluate(
    (element) =>
      new Promise((resolve) => {
        element.pause()
        element.addEventListener('seeked', () => resolve(element.currentTime))
        element.currentTime = 1.5
      }),
  )
  expect(reached).toBeCloseTo(1.5, 1)

  await test.step('a link that has run out is renewed', async () => {
    await page.clock.setSystemTime(Date.now() + 16 * 60_000)
    const renewed = page.waitForResponse(/\/media\/[^/]+\/link$/)
    await video.evaluate((element) => element.dispatchEvent(new Event('error')))
    await renewed
    await expect.poll(() => video.evaluate((element) => element.ended)).toBe(true)
  })

  await test.step('without an encoder, the screen says so', async () => {
    await page.addInitScript('delete window.VideoEncoder')
    await page.reload()
    await expect(page.getByText('Videos cannot be reduced to 720p here')).toBeVisible()
  })
})
