/** Puts each screen of accounts, listings, media, tasks and the profile through `inspect`. */
import { updateMe } from '@offmarket/shared/api/profile'
import { writeReview } from '@offmarket/shared/api/reviews'
import { putTask } from '@offmarket/shared/api/tasks'
import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { answeredConversation } from '../backend/test/support/chat'
import { fixture } from '../backend/test/support/files'
import {
  draftListing,
  editListing,
  publishedListing,
  soldListing,
} from '../backend/test/support/listings'
import { uploadDocument, uploadFile, uploadPhoto } from '../backend/test/support/media'
import { expect, PASSWORD, test } from './support'
import { inspect } from './support/inspect'
import { addPhoto, button, field, fillListing, shown } from './support/listings'

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein'
const LONG_LISTING = {
  title: 'Renovated mid-century fourplex with detached carriage house near the university',
  addressLine: '12345 Southwest Massachusetts Boulevard, Building 12',
  city: 'Rancho Santa Margarita',
  askingPrice: 9_999_999_900,
  repairEstimate: 1_250_000_000,
  arv: 10_000_000_000,
  beds: 12,
  baths: 10.5,
  sqft: 125_000,
  description: 'New roof, old wiring. All four units are let until the summer.',
}

const FAILING = { expectedInConsole: /Failed to load resource|WebSocket/ }

async function look(page: Page, name: string, loaded: string | RegExp, options = {}) {
  await expect(shown(page, loaded)).toBeVisible()
  await inspect(page, name, options)
}

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click()
}

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()
const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString()

test('a new homeowner, from the welcome screen to a sale', async ({ product, page }) => {
  const email = 'first-time-homeowner-with-a-long-address@example.com'
  await page.goto('/')
  await look(page, 'welcome', 'New here?')
  await press(page, 'Create an account', 'Create account')
  await look(page, 'sign-up', 'What kind of seller are you?')
  await field(page, 'Your name').fill('Hana Homeowner')
  await page.getByRole('radio', { name: 'Homeowner' }).click()
  await field(page, 'City').fill('Tulsa')
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(PASSWORD)
  await press(page, 'Create account')
  await look(page, 'no listings', 'No listings yet')
  await openTab(page, 'Tasks')
  await look(page, 'no tasks', 'No tasks yet')
  await openTab(page, 'Profile')
  await look(page, 'new profile', 'No reviews yet')
  await press(page, 'Reputation')
  await look(page, 'new reputation', 'A rating of 4.0 or higher')
  await press(page, 'Deals: how it’s computed')
  await look(page, 'explanation', /the named buyer/)
  await press(page, 'Close', 'Back')
  await openTab(page, 'Listings')

  await press(page, 'Create a listing', 'Publish')
  await look(page, 'editor with errors', /^Add .* to publish\.$/)
  await fillListing(page)
  await addPhoto(page)
  await press(page, 'Publish')
  await expect(button(page, 'Publish now')).toBeEnabled()
  await look(page, 'publish', /^Nobody will see it yet/)
  await press(page, 'Publish now')
  await look(page, 'published', 'Your listing is active')
  await press(page, 'Not now', 'Change status')
  await look(page, 'status menu', 'Mark under contract')
  await press(page, 'Mark under contract', 'Mark sold', 'Confirm sale')
  await look(page, 'sold listing', 'Closed, and counted on your profile.')

  await page.goto((await product.lastMailTo(email)).link)
  await look(page, 'mailed link', 'Confirm address')
  await page.goto('/sign-in-link')
  await look(page, 'broken link', "This link doesn't work")
  await page.goto('/nowhere')
  await look(page, 'not found', 'There is no such page')
})

test('listings and files with long names', async ({ product, openApp }) => {
  const seller = await product.signUpSeller()
  const investor = await product.verifiedInvestor({ displayName: LONG_NAME })
  await draftListing(seller, { title: '', askingPrice: null })
  const { id } = await publishedListing(seller, LONG_LISTING)
  await Promise.all([
    uploadPhoto(seller, id),
    uploadPhoto(seller, id),
    uploadDocument(seller, id, { fileName: 'Repair_estimate_from_the_roofer_final_signed.pdf' }),
    uploadFile(seller, id, {
      kind: 'video',
      fileName: 'tour.mp4',
      bytes: fixture('geotagged.mp4'),
    }),
    answeredConversation(seller, investor, id),
  ])

  const page = await openApp(seller)
  await look(page, 'listings', LONG_LISTING.title)
  await press(page, /^12 Oak St/)
  await look(page, 'draft', 'Almost ready')
  await addPhoto(page)
  await expect(button(page, 'View photo 1 of 1')).toBeVisible()
  await press(page, 'Publish')
  await expect(field(page, 'Title')).toBeVisible()
  await press(page, 'Back', 'Back', /^Renovated/)
  await look(page, 'listing', LONG_NAME)
  await press(page, 'Add media')
  await look(page, 'media', 'tour.mp4')
  await press(page, /^Manage Repair/)
  await look(page, 'document', 'Only you')
  await press(page, 'Close', 'Photo 2', 'View')
  await expect(page.getByRole('dialog', { name: 'Photos and videos' })).toBeVisible()
  await inspect(page, 'photo viewer')
  await press(page, 'Close', 'Back', 'Change status', 'Withdraw')
  await look(page, 'withdraw', 'Withdraw this listing?')
  await press(page, 'Cancel', 'Change status', 'Mark under contract', 'Mark sold')
  await look(page, 'mark sold', 'Find in all conversations')
  await press(page, 'Close', 'Edit')

  await page.context().setOffline(true)
  await field(page, 'Asking price').fill('240k')
  await look(page, 'editor offline', /^You're offline\. Your changes/, FAILING)
  await press(page, 'Save')
  await editListing(seller, id, { askingPrice: 23_000_000 })
  await page.context().setOffline(false)
  await press(page, 'Compare and choose')
  await look(page, 'conflict', 'Keep these', FAILING)
})

test('tasks, profile and settings with long names', async ({ product, openApp }) => {
  const seller = await product.signUpSeller({ displayName: LONG_NAME, sellerType: 'owner_seller' })
  const investor = await product.verifiedInvestor({ displayName: LONG_NAME })
  const { id: listingId } = await soldListing(seller, LONG_LISTING)
  await answeredConversation(seller, investor)
  const text = 'Closed on the day promised, and the repair figures were honest.'
  await investor.call(writeReview, { body: { sellerId: seller.id, rating: 4, text } })
  await seller.call(updateMe, { body: { bio: text, markets: [LONG_LISTING.city, 'Tulsa, OK'] } })
  const title = 'Ask the title company about the easement along the north fence'
  const id = randomUUID()
  for (const [taskId, body] of [
    [id, { title, listingId, notes: text, dueAt: inHours(72), remindAt: inHours(48) }],
    [randomUUID(), { title: 'Call the inspector', dueAt: inHours(-30) }],
    [randomUUID(), { title: 'Order the survey', status: 'done' }],
  ] as const) {
    await seller.call(putTask, { params: { id: taskId }, body })
  }

  const page = await openApp(seller, `/task/${id}`)
  await look(page, 'task', text)
  await press(page, 'Back')
  await look(page, 'tasks', 'Call the inspector')
  await press(page, title)
  await look(page, 'task sheet', 'Save task')
  await press(page, /^Listing: /)
  await look(page, 'choose a listing', 'No listing')
  await press(page, 'No listing', 'Save task')

  await openTab(page, 'Profile')
  await look(page, 'profile', '1 review from 1 investor')
  await press(page, 'Edit profile')
  await look(page, 'edit profile', 'Markets')
  await press(page, 'Back', 'Reputation')
  await look(page, 'reputation', 'Deals')
  await press(page, 'Back', 'See my profile as investors do')
  await look(page, 'profile preview', 'Change what shows')
  await press(page, 'Back', /^Reviews/)
  await look(page, 'reviews', 'Reply')
  await press(page, /^Reply to/)
  await look(page, 'reply', 'Preview reply')
  await press(page, 'Close', /^Report the review/)
  await look(page, 'report a review', 'Send report')
  await press(page, 'Close', 'Back', 'Settings')
  await look(page, 'settings', 'Sign out')
  await press(page, 'Change password')
  await look(page, 'change password', 'Current password')
  await field(page, 'Current password').fill(PASSWORD)
  await field(page, 'New password').fill('a brand new password')
  await press(page, 'Save password')
  await expect(shown(page, 'Password saved')).toBeVisible()
  await press(page, 'Delete account')
  await look(page, 'delete account', 'Delete my account')
})

test('loading, failed and offline screens', async ({ product, openApp }) => {
  const page = await openApp(await product.signUpSeller(), '/health')
  let answer = () => {}
  const answered = new Promise<void>((resolve) => (answer = resolve))
  await page.route('**/api/v1/listings*', async (route) => {
    await answered
    await route.fulfill({ status: 500 })
  })
  await page.goto('/listings')
  await look(page, 'loading', 'Listings', FAILING)
  answer()
  await look(page, 'failed', "This didn't load", FAILING)
  await page.unrouteAll()
  // The server's own error: a bare 500 is a proxy's, which an upload waits out.
  const json = { error: { code: 'internal', message: 'Something went wrong.' } }
  await page.route('**/api/v1/listings/*/media', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500, json }) : route.continue(),
  )
  await press(page, 'New listing')
  await addPhoto(page)
  await expect(button(page, 'Retry front.jpg')).toBeVisible({ timeout: 40_000 })
  await inspect(page, 'failed upload', FAILING)
  await press(page, 'Back')
  await page.context().setOffline(true)
  await openTab(page, 'Profile')
  await press(page, 'Reviews')
  await look(page, 'offline', 'Not saved on this device yet', FAILING)
})
