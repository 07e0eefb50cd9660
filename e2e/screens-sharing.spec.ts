import { blockConversation } from '@offmarket/shared/api/conversations'
import type { Page } from '@playwright/test'
import { expect, test as base } from './support'
import { inspect } from './support/inspect'
import { button, field, shown } from './support/listings'
import { busyWholesaler, LONG_LABEL, LONG_NAME, LONG_TITLE } from './support/wholesaler'

const test = base.extend({
  scene: [async ({ product }, use) => use(await busyWholesaler(product)), { scope: 'worker' }],
})

const press = (page: Page, name: string | RegExp) => button(page, name).last().click()
const FAILED_REQUESTS = { expectedInConsole: /Failed to load resource|WebSocket connection/ }

/** Inspects the screen once it shows `text`. */
async function check(page: Page, name: string, text: string | RegExp, options = {}) {
  await expect(shown(page, text)).toBeVisible()
  await inspect(page, name, options)
}

/** Opens a sheet by its button, inspects it and closes it. */
async function checkSheet(page: Page, name: string, opener: string, text: string | RegExp) {
  await press(page, opener)
  await check(page, name, text)
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

test('share, link and import screens', async ({ scene, openApp }) => {
  const app = await openApp(scene.seller, `/share?listingId=${scene.listing.id}`)
  await check(app, 'share', LONG_LABEL)
  await checkSheet(app, 'share qr', 'Show QR code', 'Save image')
  await checkSheet(app, 'share new link', 'New link', 'Create link')

  await app.goto(`/invite/${scene.meetup.id}`)
  await check(app, 'link', /^Bartholomew/)
  await checkSheet(app, 'link share', 'Share this link', 'What this link opens')
  await app.goto(`/invite/${scene.link.id}`)
  await press(app, 'Link actions')
  await checkSheet(app, 'link replace', 'Replace link', /^Also remove/)
  await app.goto('/requests')
  await check(app, 'requests', /^Bartholomew/)

  await app.goto('/followers/import')
  await check(app, 'import', 'Choose a CSV file')
  const email = `${'acquisitions.'.repeat(3)}team@example.com`
  await field(app, 'Or paste rows').fill(`${LONG_NAME}, ${email}\n王小明, w@example.com\nDi, di@`)
  await press(app, 'Preview')
  await check(app, 'import bad rows', 'Line 3')
  await app.getByRole('radio', { name: /^Ready/ }).click()
  await check(app, 'import ready rows', email)
  await press(app, 'Make 2 personal links')
  await check(app, 'import result', '2 personal links ready')
  await press(app, 'See the links')
  await check(app, 'links', LONG_NAME)
})

test('follower screens', async ({ scene, openApp }) => {
  const app = await openApp(scene.seller, '/followers')
  await check(app, 'followers', '王小明')
  await app.getByRole('searchbox').fill('cash')
  await press(app, `Note and lists for ${LONG_NAME}`)
  await check(app, 'follower', 'Private note')
  await press(app, 'Remove follower')
  await check(app, 'follower removal', 'They would still see')

  await app.reload()
  await app.getByRole('radio', { name: /^Cash buyers/ }).click()
  await press(app, 'Edit list')
  await checkSheet(app, 'follower list people', 'Choose people', 'Bo Diaz')
  await press(app, 'Follower actions')
  await checkSheet(app, 'follower list name', 'New list', 'Create list')

  await app.goto(`/investor/${scene.max.id}`)
  await check(app, 'investor', 'Lake cabin')
  await checkSheet(app, 'investor listing menu', LONG_TITLE, 'View as them')
})

test('visibility screens', async ({ scene, openApp }) => {
  const path = `/listing/${scene.listing.id}`
  const app = await openApp(scene.seller, `${path}/access`)
  await check(app, 'access', /^Fourplex_deal/)
  await checkSheet(app, 'access everyone', 'See all', 'Who sees it now')
  await app.getByRole('switch', { name: 'Only these people' }).click()
  await app.getByRole('checkbox', { name: /^Cash buyers/ }).click()
  await check(app, 'access picker', 'Follower lists')
  await press(app, 'Done')
  await check(app, 'access changed', /lose access$/)
  await checkSheet(app, 'access review', 'Review and save', /will see it after this$/)
  await press(app, 'Undo')

  await press(app, 'View as')
  await check(app, 'view as picker', /^Choose an investor/)
  await press(app, LONG_NAME)
  await check(app, 'view as', 'Documents and videos')

  const [copy] = await Promise.all([app.waitForEvent('download'), press(app, /^deal-sheet/)])
  expect(copy.suggestedFilename()).toMatch(/^deal-sheet-\w+\.pdf$/)

  await press(app, 'Back')
  await press(app, /^Bartholomew/)
  await check(app, 'view as hidden', /gets nothing$/)

  await app.goto(`${path}/log`)
  await check(app, 'log', /asked for the address$/)
  await app.getByRole('radio', { name: 'By person' }).click()
  await check(app, 'log by person', '王小明')
})

test('inbox and conversation screens', async ({ scene, openApp }) => {
  const app = await openApp(scene.seller, '/inbox')
  await check(app, 'inbox', /^Nguyễn/)
  await app.getByRole('radio', { name: 'Unanswered' }).click()
  await expect(button(app, /^Maximiliana/)).toBeHidden()
  await expect(button(app, /^Nguyễn/)).toBeVisible()
  await app.getByRole('radio', { name: 'By listing' }).click()
  await check(app, 'inbox by listing', 'Any listing')

  await press(app, 'Any listing')
  await press(app, '2 address requests')
  await check(app, 'address requests', '王小明')

  await app.goto(`/conversation/${scene.unanswered.id}`)
  await check(app, 'conversation unanswered', 'Choose what opens')
  await checkSheet(app, 'conversation opens', 'Choose what opens', 'Keep future ones hidden')
  await press(app, 'More')
  await checkSheet(app, 'conversation report', 'Report', 'Send report')
  await press(app, 'More')
  await press(app, 'Block')
  await check(app, 'conversation block', /^Messages stop both ways/)

  await app.goto(`/conversation/${scene.talk.id}`)
  await check(app, 'conversation', /^Wire the deposit/)
  await checkSheet(app, 'conversation attach', 'Attach a file', 'Listing document')
  await app.context().setOffline(true)
  await field(app, 'Message').fill('I will call you first.')
  await press(app, 'Send')
  await check(app, 'conversation offline', 'Sending', FAILED_REQUESTS)
  await scene.seller.call(blockConversation, { params: { id: scene.talk.id } })
  await app.context().setOffline(false)
  await check(app, 'conversation refused', /^Not sent/, FAILED_REQUESTS)
})

test('empty, loading and failed screens', async ({ product, openApp }) => {
  const app = await openApp(await product.signUpSeller(), '/inbox')
  await check(app, 'inbox empty', 'No conversations yet')
  await app.goto('/followers')
  await check(app, 'followers empty', 'No followers yet')

  await app.route('**/api/v1/invites**', () => {})
  await app.goto('/invites')
  await check(app, 'links loading', 'Your links')
  await app.route('**/api/v1/invites**', (route) => route.fulfill({ status: 500 }))
  await app.goto('/share')
  await check(app, 'share failed', 'Try again', FAILED_REQUESTS)
})
