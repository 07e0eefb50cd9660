import type { Page } from '@playwright/test'
import {
  ask,
  draft,
  followedSeller,
  moveTo,
  publish,
  STREET,
  titlesSeenBy,
} from '../backend/test/access/scene'
import { uploadDocument } from '../backend/test/support/media'
import { expect, test } from './support'
import { inspect } from './support/inspect'
import { button } from './support/listings'
import { LONG_NAME } from './support/wholesaler'

/** Headless Chromium never hides a tab. Returns what the page shows before the network can answer. */
const setTab = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate(async (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true })
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
    await Promise.resolve()
    return document.body.innerText
  }, value)

/** Opens a listing, and gives what its page has heard by socket, once that has connected. */
async function openListening(page: Page, listingId: string) {
  const frames: string[] = []
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  )
  await page.goto(`/buyer/listings/${listingId}`)
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(/^40/))
  await expect(page.getByText(STREET)).toBeVisible()
  return frames
}

test('a listing is published to one of two followers, and without mail', async ({
  product,
  openApp,
}) => {
  const {
    seller,
    followers: [ann, max],
  } = await followedSeller(product, 'Ann Archer', LONG_NAME)
  const { id } = await draft(seller, { visibility: 'followers' })
  const app = await openApp(seller, `/listing/${id}`)
  await button(app, 'Publish').click()
  const sheet = app.getByRole('dialog', { name: 'Publish this listing' })
  await expect(sheet).toContainText('2 people will see it')
  await expect(sheet.getByRole('switch', { name: 'E-mail 2 followers' })).toBeChecked()

  await sheet.getByRole('checkbox', { name: LONG_NAME }).click()
  await expect(sheet).toContainText('1 person will see it')
  await expect(sheet.getByRole('checkbox', { checked: false })).toContainText('Will not see it')
  await sheet.getByRole('switch', { name: 'E-mail 1 follower' }).click()
  await expect(sheet).toContainText('Publishing quietly.')
  await inspect(app, 'publish audience')
  await button(sheet, 'Publish now').click()
  await expect(app.getByText('Your listing is active')).toBeVisible()
  expect(await titlesSeenBy(ann)).toEqual(['Brick ranch'])
  expect(await titlesSeenBy(max)).toEqual([])

  // Listings are announced in order, so mail about the first would come before this one's.
  const next = await moveTo(seller, await draft(seller, { visibility: 'followers' }), 'active')
  const announcedTo = async ({ email }) =>
    (await product.mailsTo(email)).flatMap(({ link }) => link.split('/buyer/listings/').slice(1))
  for (const follower of [ann, max])
    await expect.poll(() => announcedTo(follower)).toEqual([next.id])
})

test('a seller narrows a listing and withholds its address while a buyer has it open', async ({
  product,
  openApp,
  openBuyerPage,
}) => {
  const {
    seller,
    followers: [ann, bo],
  } = await followedSeller(product, 'Ann Archer', 'Bo Becker')
  const { id } = await publish(seller, { visibility: 'followers' })
  await uploadDocument(seller, id, { fileName: 'Numbers.pdf' })
  const [app, annsPage, bosPage, bosOtherTab] = await Promise.all([
    openApp(seller, `/listing/${id}/access`),
    openBuyerPage(ann, `/buyer/listings/${id}`),
    openBuyerPage(bo, `/buyer/listings/${id}`),
    openBuyerPage(bo, '/health'),
  ])
  const heardByOtherTab = await openListening(bosOtherTab, id)
  await expect(app.getByText('2 people can see it now')).toBeVisible()
  for (const page of [annsPage, bosPage]) await expect(page.getByText(STREET)).toBeVisible()
  await setTab(bosOtherTab, 'hidden')

  await button(app, 'Except these people').click()
  await app.getByRole('checkbox', { name: 'Bo Becker' }).click()
  await button(app, 'Done').click()
  await app.getByRole('switch', { name: 'Address on approval' }).click()
  await button(app, 'Review and save').click()
  const review = app.getByRole('dialog', { name: 'Before you save' })
  await expect(review).toContainText(/1 person loses access\s*Bo Becker/)
  await expect(review).toContainText(/1 person loses the address\s*Ann Archer/)
  await expect(review).toContainText('Numbers.pdf: investors you approve')
  await button(review, 'Save').click()
  await expect(bosPage.getByText('Brick ranch')).toBeHidden()
  await expect(annsPage.getByText(STREET)).toBeHidden()
  await expect.poll(() => heardByOtherTab.join()).toContain('records:changed')
  expect(await setTab(bosOtherTab, 'visible')).not.toContain('Brick ranch')
  await expect(bosOtherTab.getByText('This listing is not available')).toBeVisible()

  await button(annsPage, 'Ask for the address').click()
  await setTab(annsPage, 'hidden')
  const unseenReads: string[] = []
  annsPage.on('request', (request) => unseenReads.push(request.url()))
  await button(app, 'Approve Ann Archer').click()
  await expect(button(app, 'Take back approval from Ann Archer')).toBeVisible()
  await expect(app.getByText('Address approved')).toBeVisible()
  expect(unseenReads.filter((url) => url.endsWith(`/listings/${id}`))).toEqual([])
  await setTab(annsPage, 'visible')
  await expect(annsPage.getByText(STREET)).toBeVisible()
  await button(app, 'Take back approval from Ann Archer').click()
  await expect(annsPage.getByText(STREET)).toBeHidden()

  await button(app, 'View as').click()
  await button(app, 'Bo Becker').click()
  await expect(app.getByText('Bo Becker gets nothing')).toBeVisible()
  await button(app, 'What they can see').click()
  await button(app, 'Brick ranch').click()
  await button(app, 'Stop hiding it').click()
  await expect(bosPage.getByText('Brick ranch').first()).toBeVisible()

  await app.goto(`/listing/${id}/log`)
  await button(app, 'Bo Becker lost access').click()
  await expect(button(app, 'Block Bo Becker')).toBeVisible()
  await button(app, 'Back').click()
  await button(app, 'Ann Archer and Bo Becker gained access').click()
  await button(app, 'Ann Archer').click()
  await expect(button(app, 'Block Ann Archer')).toBeVisible()
  await button(app, 'Back').click()
  await app.getByRole('radio', { name: 'By person' }).click()
  await button(app, 'Ann Archer').click()
  await expect(app.getByText('You took back approval from Ann Archer').last()).toBeVisible()
})

test('a hidden tab that lost its socket does not show a listing withdrawn meanwhile', async ({
  product,
  openBuyerPage,
}) => {
  const { seller, followers } = await followedSeller(product, 'Ann Archer')
  const listing = await publish(seller, { visibility: 'followers' })
  const page = await openBuyerPage(followers[0], '/health')
  const sockets = []
  await page.routeWebSocket(/socket\.io/, (socket) =>
    sockets.push(socket) === 1 ? socket.connectToServer() : socket.close(),
  )
  await openListening(page, listing.id)

  await setTab(page, 'hidden')
  await sockets[0].close()
  await moveTo(seller, listing, 'withdrawn')
  await expect.poll(() => sockets.length).toBeGreaterThan(1)
  expect(await setTab(page, 'visible')).not.toContain(STREET)
  await expect(page.getByText('This listing is not available')).toBeVisible()
})

test('a first answer and an edited visibility say what they open, and the rest stays hidden', async ({
  product,
  openApp,
}) => {
  const [seller, ann] = await Promise.all([
    product.signUpSeller(),
    product.verifiedInvestor({ displayName: 'Ann Archer' }),
  ])
  const asked = await publish(seller, { title: 'Corner duplex' })
  const other = await publish(seller, { title: 'Lake cabin' })
  await publish(seller, { title: 'Mill lot' })
  const conversation = await ask(ann, asked)

  const app = await openApp(seller, `/listing/${other.id}/access`)
  await expect(app.getByText('Nobody can see this listing')).toBeVisible()
  await app.getByRole('switch', { name: 'Address on approval' }).click()
  await button(app, 'Review and save').click()
  await expect(app.getByRole('dialog')).toContainText('Nobody can see it yet')
  await button(app, 'Save').click()
  await expect(button(app, 'Review and save')).toBeHidden()
  await app.goto(`/conversation/${conversation.id}`)
  await expect(
    app.getByText('Your first answer opens 3 private listings to Ann Archer: Corner duplex,'),
  ).toBeVisible()
  await button(app, 'Choose what opens').click()
  await app.getByRole('checkbox', { name: 'Lake cabin' }).click()
  await expect(app.getByRole('checkbox', { checked: true })).toHaveCount(2)
  await button(app, 'Only this one').click()
  await button(app, 'Save').click()
  await expect(app.getByText('opens 1 private listing to Ann Archer: Corner duplex')).toBeVisible()

  await app.getByRole('textbox', { name: 'Message' }).fill('Have a look.')
  await app.getByRole('button', { name: /^Send/ }).click()
  await expect(button(app, 'Choose what opens')).toBeHidden()
  expect(await titlesSeenBy(ann)).toEqual(['Corner duplex'])

  const bo = await product.verifiedInvestor({ displayName: 'Bo Becker' })
  await ask(bo, asked)
  await app.goto(`/listing/${asked.id}/edit`)
  await app.getByRole('radio', { name: 'Link only' }).click()
  await button(app, 'Save').click()
  const review = app.getByRole('dialog', { name: 'Change to Link only?' })
  await expect(review).toContainText(/1 person gains access\s*Bo Becker/)
  await inspect(app, 'editor visibility')
  await app.context().setOffline(true)
  await expect(review).toContainText('including people you declined')
  await button(review, 'Save and change').click()
  await app.context().setOffline(false)
  await expect.poll(() => titlesSeenBy(bo)).toEqual(['Corner duplex'])
})
