import { getMe, signIn } from '@offmarket/shared/api/accounts'
import { listListings } from '@offmarket/shared/api/listings'
import { answeredConversation, say } from '../backend/test/support/chat'
import {
  draftListing,
  editListing,
  publishedListing,
  readListing,
  setStatus,
} from '../backend/test/support/listings'
import { expect, PASSWORD, test } from './support'
import { clipboardOf, WITH_CLIPBOARD } from './support/clipboard'
import { addPhoto, button, field, fillListing, shown } from './support/listings'
import { offlineCopyKept, WITH_OFFLINE_COPY } from './support/offline'

const listingsOf = async (seller) => (await seller.call(listListings)).items

test('acceptance check 5: Offline draft', async ({ product, openApp }) => {
  const seller = await product.signUpSeller()
  const { id } = await draftListing(seller)
  const page = await openApp(seller, `/listing/${id}/edit`, WITH_OFFLINE_COPY)
  await offlineCopyKept(page)
  await expect(field(page, 'Title')).toHaveValue('Brick ranch')

  await page.context().setOffline(true)
  await field(page, 'Title').fill('Typed in a basement')
  await page.reload()
  await expect(field(page, 'Title')).toHaveValue('Typed in a basement')
  expect((await readListing(seller, id)).title).toBe('Brick ranch')

  await page.context().setOffline(false)
  await expect(shown(page, 'All changes saved')).toBeVisible()
  expect((await readListing(seller, id)).title).toBe('Typed in a basement')
})

test('acceptance check 5: Offline draft, for a live listing changed on two devices', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const { id } = await publishedListing(seller)
  const page = await openApp(seller, `/listing/${id}/edit`, WITH_OFFLINE_COPY)
  await offlineCopyKept(page)
  await field(page, 'Title').fill('Not saved yet')
  await page.reload()
  await expect(shown(page, 'Unsaved changes')).toBeVisible()

  await page.context().setOffline(true)
  await field(page, 'Asking price').fill('240k')
  expect((await readListing(seller, id)).title).toBe('Brick ranch')
  await button(page, 'Save').click()
  await editListing(seller, id, { askingPrice: 23_000_000, beds: 4 })
  await page.reload()
  await expect(shown(page, '$240,000')).toBeVisible()
  await page.context().setOffline(false)

  await button(page, 'Compare and choose').click()
  await expect(page.getByRole('radio', { name: 'Other device: $230,000' })).toBeVisible()
  await page.getByRole('radio', { name: 'This device: $240,000' }).click()
  await button(page, 'Keep these').click()
  await expect
    .poll(() => readListing(seller, id))
    .toMatchObject({ title: 'Not saved yet', askingPrice: 24_000_000, beds: 4 })
})

test('a field that publishing needs stays marked until it is filled', async ({
  product,
  openApp,
}) => {
  const page = await openApp(await product.signUpSeller())
  await button(page, 'Create a listing').click()
  await button(page, 'Publish').click()
  await expect(field(page, 'Title')).toBeFocused()
  await expect(shown(page, 'Add the city.')).toBeVisible()
  await field(page, 'City').fill('Tulsa')
  await expect(shown(page, 'Add the city.')).toBeHidden()
  await expect(shown(page, 'Add a title.')).toBeVisible()
})

test('an unreadable field and a failed photo each say how to go on to publishing', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const { id } = await draftListing(seller)
  const page = await openApp(seller, `/listing/${id}`)
  const uploads = /\/files\/.*\/upload/
  await page.route(uploads, (route) => route.abort())
  await button(page, 'Edit').click()
  await expect(field(page, 'Title')).toHaveValue('Brick ranch')
  await page.context().setOffline(true)
  await addPhoto(page)
  await field(page, 'Title').fill('Typed in a basement')
  await field(page, 'Estimated repairs').fill('12.500')
  await button(page, 'Back').click()

  await button(page, 'Publish').click()
  await expect(field(page, 'Estimated repairs')).toBeFocused()
  await button(page, 'Back').click()
  await button(page, 'Discard that field').click()
  await button(page, 'Discard').click()
  await page.context().setOffline(false)

  await button(page, 'Publish').click()
  await expect(button(page, 'Retry')).toBeVisible({ timeout: 15_000 })
  await page.unroute(uploads)
  await button(page, 'Retry').click()
  await button(page, 'Publish now').click()
  await expect
    .poll(() => readListing(seller, id))
    .toMatchObject({ status: 'active', title: 'Typed in a basement', repairEstimate: null })
})

test('a listing is made offline, with its photo and pin', async ({ product, openApp }) => {
  const seller = await product.signUpSeller()
  const geolocation = { latitude: 36.15, longitude: -95.95 }
  const page = await openApp(seller, '/listings', {
    geolocation,
    permissions: ['geolocation'],
  })
  await expect(shown(page, 'No listings yet')).toBeVisible()

  await page.context().setOffline(true)
  await button(page, 'New listing').click()
  await fillListing(page)
  await addPhoto(page)
  await button(page, "I'm at the property").click()
  await expect(shown(page, 'Pinned on site')).toBeVisible()
  await button(page, 'Save draft').click()
  await expect(button(page, 'Brick ranch, $250,000, Draft')).toContainText('Saved on this device')

  await page.context().setOffline(false)
  await expect
    .poll(() => listingsOf(seller))
    .toMatchObject([{ city: 'Tulsa', lat: 36.15, coverMediaId: expect.any(String) }])
})

test('with location denied the editor says so, and the listing saves', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const page = await openApp(seller)
  // Chromium denies whatever a grant leaves out.
  await page.context().grantPermissions([])
  await button(page, 'New listing').click()
  await fillListing(page)
  await button(page, "I'm at the property").click()
  await expect(
    shown(page, 'Location is off for this app, so the pin will come from the address.'),
  ).toBeVisible()

  await button(page, 'Save draft').click()
  await expect(button(page, 'Brick ranch, $250,000, Draft')).toBeVisible()
  await expect
    .poll(() => listingsOf(seller))
    .toMatchObject([{ askingPrice: 25_000_000, pinSource: 'geocoder', lat: expect.any(Number) }])
})

test('acceptance check 10: Deal counter', async ({ product, openApp }) => {
  const seller = await product.signUpSeller()
  const { id } = await publishedListing(seller)
  const page = await openApp(seller, `/listing/${id}`)
  await button(page, 'Change status').click()
  await button(page, 'Mark under contract').click()
  await button(page, 'Mark sold').click()
  await button(page, 'Confirm sale').click()
  await expect(shown(page, 'Closed, and counted on your profile.')).toBeVisible()
  expect((await seller.call(getMe)).dealsClosed).toBe(1)
})

test('acceptance check 12: Delete active listing', async ({ product, openApp, openBuyerPage }) => {
  const [seller, investor] = [await product.signUpSeller(), await product.verifiedInvestor()]
  const chat = await answeredConversation(seller, investor, (await publishedListing(seller)).id)
  const offer = 'I can do $240,000.\nTerms: https://example.com/offer?days=10&cash=yes'
  await say(investor, chat.id, offer)
  const page = await openApp(seller, '/listings', WITH_CLIPBOARD)
  await button(page, /^Brick ranch/).click()
  await expect(button(page, 'Delete listing')).toBeDisabled()

  await button(page, 'Change status').click()
  await button(page, 'Withdraw').click()
  await page
    .getByRole('dialog', { name: 'Withdraw this listing?' })
    .getByRole('button', { name: 'Withdraw' })
    .click()
  await button(page, 'Delete listing').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'No listings yet')).toBeVisible()

  await page.getByRole('tab', { name: /^Inbox/ }).click()
  await expect(button(page, /^Ivy Investor/)).toContainText('Listing removed')
  await button(page, /^Ivy Investor/).click()
  for (const side of [page, await openBuyerPage(investor, `/buyer/conversations/${chat.id}`)]) {
    for (const words of ['Is it still available?', 'It is.', offer, 'Listing removed'])
      await expect(shown(side, words)).toBeVisible()
    await expect(shown(side, /Brick ranch/)).toBeHidden()
  }

  await page
    .getByTestId('message')
    .getByText('I can do')
    .click({ position: { x: 5, y: 5 } })
  await button(page, 'Copy').click()
  await expect.poll(() => clipboardOf(page)).toBe(offer)
})

test('changes to a listing that was sold elsewhere become a new draft', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const { id } = await publishedListing(seller)
  const page = await openApp(seller, `/listing/${id}/edit`)
  await field(page, 'Title').fill('The one next door')
  for (const status of ['under_contract', 'sold']) await setStatus(seller, id, status)

  await button(page, 'Keep as a new draft').click()
  await expect
    .poll(() => listingsOf(seller))
    .toMatchObject([
      { title: 'The one next door', city: 'Tulsa', status: 'draft' },
      { title: 'Brick ranch', status: 'sold' },
    ])
})

test("an expired sign-in keeps its draft, which the phone's next seller never sees", async ({
  product,
  openApp,
}) => {
  const [first, second] = [await product.signUpSeller(), await product.signUpSeller()]
  const page = await openApp(first, '/listings')
  const signInAs = async ({ email }) => {
    await field(page, 'E-mail').fill(email)
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
    await button(page, 'Sign in').click()
  }
  const endSignIn = async () => {
    const tokens = JSON.parse(await page.evaluate(() => localStorage.getItem('offmarket.session')))
    await product
      .clientWith(tokens)
      .request('POST', '/auth/sign-out', { refreshToken: tokens.refreshToken })
  }

  await button(page, 'Create a listing').click()
  await page.context().setOffline(true)
  await field(page, 'Title').fill('Confidential duplex')
  await endSignIn()
  await page.context().setOffline(false)

  await signInAs(second)
  await expect(shown(page, 'No listings yet')).toBeVisible()
  await expect(page.locator('body')).not.toContainText('Confidential')
  await endSignIn()
  await page.reload()

  await signInAs(first)
  await expect(button(page, /^Confidential duplex/)).toBeVisible()
  const body = { email: first.email, password: PASSWORD }
  const firstAgain = product.clientWith(await product.anonymous.call(signIn, { body }))
  await expect.poll(() => listingsOf(firstAgain)).toMatchObject([{ title: 'Confidential duplex' }])
  expect(await listingsOf(second)).toEqual([])
})
