import { decideApproval, listAddressRequests } from '@offmarket/shared/api/audience'
import { DECLINE_MESSAGE, getUnread, listMessages } from '@offmarket/shared/api/conversations'
import { setInvestorAccess } from '@offmarket/shared/api/investor-sheet'
import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { titlesSeenBy } from '../backend/test/access/scene'
import {
  answeredConversation,
  chatLine,
  say,
  startedConversation,
} from '../backend/test/support/chat'
import { pdfOf } from '../backend/test/support/files'
import { publishedListing } from '../backend/test/support/listings'
import { uploadDocument } from '../backend/test/support/media'
import { expect, nextEvent, test, type Product } from './support'
import { button } from './support/listings'

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' })
const bubble = (page: Page, text: string | RegExp) =>
  page.getByTestId('message').or(page.getByRole('article')).filter({ hasText: text })
const mark = (page: Page, text: string, name: string) =>
  bubble(page, text).getByRole('img', { name, exact: true })

const unreadOf = async (seller) => (await seller.call(getUnread)).total

async function send(page: Page, text: string) {
  await field(page).fill(text)
  await button(page, 'Send').click()
}

async function sendNewDocument(app: Page, name: string) {
  await button(app, 'Attach a file').click()
  await button(app, 'New document').click()
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    button(app, 'Repair estimate').click(),
  ])
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(await pdfOf()) })
  await button(app, 'Send').click()
}

async function deal(product: Product, title?: string) {
  const [seller, investor] = await Promise.all([product.signUpSeller(), product.verifiedInvestor()])
  const listing = title ? await publishedListing(seller, { title }) : undefined
  const { id } = await answeredConversation(seller, investor, listing?.id)
  const stored = async () =>
    (await seller.call(listMessages, { params: { id } })).items.map(({ body }) => body)
  return {
    seller,
    investor,
    listing,
    id,
    stored,
    inApp: `/conversation/${id}`,
    onPage: `/buyer/conversations/${id}`,
  }
}

test('acceptance check 6: Queued message', async ({ product, openApp, openBuyerPage }) => {
  const { seller, investor, stored, inApp, onPage } = await deal(product)
  const app = await openApp(seller, inApp)
  await expect(bubble(app, 'It is.')).toBeVisible()
  await expect.poll(() => unreadOf(seller)).toBe(0)

  await app.context().setOffline(true)
  await send(app, '150k')
  await send(app, 'sorry, 160k')
  await expect(mark(app, 'sorry, 160k', 'Sending')).toBeVisible()
  expect(await stored()).toHaveLength(2)

  await app.context().setOffline(false)
  await expect(mark(app, 'sorry, 160k', 'Sent')).toBeVisible()
  expect((await stored()).slice(2)).toEqual(['150k', 'sorry, 160k'])

  await openBuyerPage(investor, onPage)
  await expect(mark(app, 'sorry, 160k', 'Read')).toBeVisible()
})

test('acceptance check 7: Message timeout', async ({ product, openApp }) => {
  const { seller, stored, inApp } = await deal(product)
  const app = await openApp(seller, '/health')
  let reachable = true
  await app.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer()
    socket.onMessage((frame) => reachable && server.send(frame))
  })
  await app.clock.install()
  await app.goto(inApp)
  await expect(bubble(app, 'It is.')).toBeVisible()

  reachable = false
  await send(app, 'Friday works')
  await app.clock.runFor(45_000)
  await expect(mark(app, 'Friday works', 'Sending')).toBeVisible()
  await app.clock.runFor(16_000)
  await expect(mark(app, 'Friday works', 'Not sent')).toBeVisible({ timeout: 3000 })
  await expect(bubble(app, 'Friday works').getByRole('alert')).toHaveText(
    'Not sent: the server did not answer.',
  )

  reachable = true
  await button(app, 'Retry').click()
  await app.clock.runFor(15_000)
  await expect(mark(app, 'Friday works', 'Sent')).toBeVisible()
  expect((await stored()).slice(2)).toEqual(['Friday works'])
})

test('acceptance check 8: Block', async ({ product, openApp, openBuyerPage }) => {
  const { seller, investor, stored, inApp, onPage } = await deal(product)
  const [app, buyer] = await Promise.all([openApp(seller, inApp), openBuyerPage(investor, onPage)])
  await send(buyer, 'Wire the deposit to account 123456789')
  await expect(bubble(app, 'Wire the deposit')).toContainText(
    'This looks like payment instructions',
  )

  // Without a network the buyer has not heard of the block, and so can still press Send.
  await buyer.context().setOffline(true)
  await button(app, 'More').click()
  await button(app, 'Block').click()
  await app
    .getByRole('dialog', { name: 'Block Ivy Investor?' })
    .getByRole('button', { name: 'Block' })
    .click()
  await expect(app.getByText('You blocked Ivy Investor')).toBeVisible()
  await send(buyer, 'Last chance')
  await buyer.context().setOffline(false)

  await expect(mark(buyer, 'Last chance', 'Not sent')).toBeVisible()
  await expect(field(buyer)).toBeHidden()
  expect(await stored()).not.toContain('Last chance')
  await expect(bubble(app, 'Last chance')).toHaveCount(0)

  await button(app, 'More').click()
  await button(app, 'Report').click()
  await button(app, 'Send report').click()
  await expect(app.getByText('Say what went wrong.')).toBeVisible()
  await app.getByRole('textbox', { name: 'What went wrong?' }).fill('Asks for a wire.')
  await button(app, 'Send report').click()
  await expect(app.getByText('Report sent')).toBeVisible()
  const listed = await product.cli('reports')
  expect(listed).toContain('reports show <id>')
  const [reportId] = /^\S+/.exec(listed)
  expect(await product.cli('reports', 'show', reportId)).toContain('Wire the deposit')
  await product.cli('reports', 'close', reportId, '--outcome', 'Warned the investor')
  expect(await product.cli('reports')).toContain('No open reports.')

  await button(app, 'Unblock').click()
  await app.getByRole('dialog').getByRole('button', { name: 'Unblock' }).click()
  await send(buyer, 'Sorry about that')
  await expect(bubble(app, 'Sorry about that')).toBeVisible()
  expect(await stored()).not.toContain('Last chance')
})

test('the inbox searches, filters, counts live and opens without the server', async ({
  product,
  openApp,
}) => {
  const { seller, investor, id } = await deal(product, 'Brick ranch')
  const other = await product.verifiedInvestor({ displayName: 'Omar Cash' })
  await answeredConversation(seller, other)
  const app = await openApp(seller, '/inbox')
  const rows = app.getByRole('button', { name: /, verified, / })
  const search = app.getByLabel('Search conversations')
  // The list recycles its rows, so their order is where they are drawn, not where they are in the page.
  const topToBottom = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel)
        .join('\n'),
    )
  await expect.poll(topToBottom).toMatch(/^Omar Cash.*\nIvy Investor.*$/)

  await say(investor, id, 'Is there a septic tank?')
  await say(investor, id, 'And a well?')
  await expect
    .poll(topToBottom)
    .toMatch(/^Ivy Investor.*3 unread, And a well\?.*\nOmar Cash.*1 unread.*$/)
  await expect(app.getByRole('radio', { name: 'Unread, 4' })).toBeVisible()
  await expect(app.getByRole('tab', { name: /Inbox/ })).toContainText('4')

  for (const [typed, found] of [
    ['omar', /Omar Cash/],
    ['BRICK', /Ivy Investor/],
    ['septic', /septic tank/],
  ] as const) {
    await search.fill(typed)
    await expect(rows).toHaveText([found])
  }
  await search.fill('%')
  await button(app, 'Show all conversations').click()
  await app.getByRole('radio', { name: 'By listing' }).click()
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /Brick ranch/ })
    .click()
  await expect(rows).toHaveText([/Ivy Investor/])
  await app.getByRole('radio', { name: 'All' }).click()

  // The app starts again with no network, and this conversation has never been opened.
  const saved = () =>
    app.evaluate(
      () => Object.values(localStorage).filter((text) => text.includes('And a well?')).length,
    )
  await expect.poll(saved).toBe(2)
  await app.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }))
  await app.context().route('**/api/**', (route) => route.abort())
  await app.reload()
  await expect(app.getByText(/offline/i).first()).toBeVisible()
  await search.fill('ranch ivy')
  await expect(rows).toHaveText([/Ivy Investor/])
  await rows.click()
  await expect(bubble(app, 'septic tank')).toBeVisible()
  await field(app).fill('Yes, both')
  await button(app, 'Back').click()
  await expect(rows).toContainText('Draft')
  await rows.click()
  await expect(field(app)).toHaveValue('Yes, both')
})

test('history pages upward without jumping, and is read only once its end shows', async ({
  product,
  openApp,
}) => {
  const { seller, investor, id, inApp } = await deal(product)
  const line = await chatLine(seller)
  const last = nextEvent(line.socket, 'message:ack', ({ message }) => message.seq === 122)
  for (let n = 1; n <= 120; n++) {
    line.socket.emit('message:send', {
      id: randomUUID(),
      conversationId: id,
      body: `Note ${n}. ${'More words. '.repeat(n % 7)}`,
    })
  }
  await last

  const app = await openApp(seller, '/health')
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  await app.route(/beforeSeq/, (route) => held.then(() => route.continue()))
  await app.goto(inApp)
  await expect(bubble(app, 'Note 120.')).toBeInViewport()

  await app.mouse.move(200, 400)
  await expect(async () => {
    await app.mouse.wheel(0, -3000)
    await expect(bubble(app, 'Note 71.')).toBeInViewport({ ratio: 0.99, timeout: 500 })
  }).toPass()
  const topOf = async () => (await bubble(app, 'Note 71.').boundingBox())?.y
  const before = await topOf()
  release()
  await expect(bubble(app, 'Note 69.')).toBeAttached()
  await expect.poll(topOf).toBeCloseTo(before, -1)

  await say(investor, id, 'Are you there?')
  await expect(app.getByRole('img', { name: '1 new' })).toBeVisible()
  expect(await topOf()).toBeCloseTo(before, -1)
  await button(app, 'Jump to latest').click()
  await expect(bubble(app, 'Are you there?')).toBeInViewport()
  await expect(app.getByText('New messages')).toBeInViewport()
  await expect.poll(() => unreadOf(seller)).toBe(0)

  // The app starts again on what it has saved, and only then learns of 30 more.
  await app.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, text]) => key.includes('chat.recent') && text.includes('"readSeq":123'),
    ),
  )
  await app.goto('/health')
  const theirs = await chatLine(investor)
  for (let n = 1; n <= 30; n++) await theirs.send(id, `Question ${n}?`)
  const savedShown = new Promise<void>((resolve) => (release = resolve))
  await app.route(/\/messages/, (route) => savedShown.then(() => route.continue()))
  await app.goto(inApp)
  await expect(bubble(app, 'Note 120.')).toBeInViewport()
  release()
  await expect(bubble(app, 'Question 1?')).toBeInViewport()
  await expect(app.getByRole('img', { name: '30 new' })).toBeVisible()
  expect(await unreadOf(seller)).toBe(30)
  await button(app, 'Jump to latest').click()
  await expect.poll(() => unreadOf(seller)).toBe(0)
})

test('attachments reach the buyer, and the composer says when one would not open', async ({
  product,
  openApp,
  openBuyerPage,
}) => {
  const { seller, investor, listing, inApp, onPage } = await deal(product, 'Brick ranch')
  await uploadDocument(seller, listing.id)
  const params = { id: listing.id, investorId: investor.id }
  await seller.call(decideApproval, { params, body: { state: 'approved' } })
  const [app, buyer] = await Promise.all([openApp(seller, inApp), openBuyerPage(investor, onPage)])
  async function attachDealSheet() {
    await button(app, 'Attach a file').click()
    await button(app, 'Listing document').click()
    await button(app, /Attach.*deal\.pdf/).click()
  }

  await attachDealSheet()
  await expect(field(app)).toHaveValue('Deal sheet')
  await button(app, 'Send').click()
  const download = buyer.waitForEvent('download')
  await button(buyer, /Deal sheet/).click()
  expect(await (await download).failure()).toBeNull()

  await app.context().setOffline(true)
  await sendNewDocument(app, 'roof.pdf')
  await expect(bubble(app, 'roof.pdf')).toContainText('Waiting for a connection')
  await app.context().setOffline(false)
  await expect(button(buyer, /Repair estimate/)).toBeVisible()

  await button(app, 'More').click()
  await button(app, /^Take back approval/).click()
  await expect
    .poll(async () => (await seller.call(listAddressRequests)).items)
    .toMatchObject([{ state: 'declined' }])

  await seller.call(setInvestorAccess, {
    params: { id: investor.id },
    body: { hide: [listing.id] },
  })
  await expect(bubble(buyer, 'Deal sheet')).toContainText('not shared with you')
  await expect(buyer.getByText('Brick ranch')).toBeHidden()
  await attachDealSheet()
  await expect(app.getByText("this document won't open for them")).toBeVisible()
})

test('a first answer that waits for its file can be taken back, and only then declined', async ({
  product,
  openApp,
}) => {
  const [seller, investor] = await Promise.all([product.signUpSeller(), product.verifiedInvestor()])
  const listing = await publishedListing(seller, { visibility: 'private' })
  const { id } = await startedConversation(seller, investor, listing.id)
  await say(investor, id, 'Is it still available?')
  const app = await openApp(seller, `/conversation/${id}`)
  await expect(button(app, 'Choose what opens')).toBeVisible()
  await expect(button(app, 'Decline')).toBeVisible()

  await app.context().setOffline(true)
  await sendNewDocument(app, 'roof.pdf')
  await send(app, 'Lockbox code 4417')
  await expect(button(app, 'Decline')).toBeHidden()
  for (const text of ['Lockbox code', 'roof.pdf']) {
    await bubble(app, text).getByRole('button', { name: 'Delete' }).click()
    await app.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
    await expect(bubble(app, text)).toBeHidden()
  }

  await app.context().setOffline(false)
  await button(app, 'Decline').click()
  await button(app, 'Send and decline').click()
  await expect(bubble(app, DECLINE_MESSAGE)).toBeVisible()
  expect((await seller.call(listMessages, { params: { id } })).items).toHaveLength(2)
  expect(await titlesSeenBy(investor)).toEqual([])
})

test('losing verification closes open pages on both sides until it is regained', async ({
  product,
  openApp,
  openBuyerPage,
}) => {
  const { seller, investor, listing, inApp } = await deal(product, 'Brick ranch')
  const [app, buyer] = await Promise.all([
    openApp(seller, inApp),
    openBuyerPage(investor, `/buyer/listings/${listing.id}`),
  ])
  const title = buyer.getByRole('heading', { name: 'Brick ranch' })
  await expect(title).toBeVisible()
  await expect(buyer.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty('naturalWidth', 0)
  await expect(bubble(app, 'It is.')).toBeVisible()

  await product.unverify(investor.id)
  await expect(buyer.getByText('Your verification was removed')).toBeVisible()
  await expect(title).toBeHidden()
  await expect(app.getByText('This conversation is not available')).toBeVisible()

  await product.verify(investor.id)
  await expect(title).toBeVisible()
  await expect(bubble(app, 'It is.')).toBeVisible()
})

test('a buyer signs in by mail, waits for verification, changes a mail switch and signs out', async ({
  product,
  newPage,
}) => {
  const page = await newPage()
  await page.goto('/buyer')
  await page.getByLabel('Your name').fill('Nia New')
  await page.getByLabel('E-mail').fill('nia')
  await button(page, 'E-mail me a sign-in link').click()
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address')
  await page.getByLabel('E-mail').fill('nia@example.com')
  await button(page, 'E-mail me a sign-in link').click()
  await expect(page.getByText('Check your e-mail')).toBeVisible()

  const mailTab = await page.context().newPage()
  await mailTab.goto((await product.lastMailTo('nia@example.com')).link)
  await button(mailTab, 'Sign in').click()
  await page.getByLabel('Company').fill('Sample Homes')
  await page.getByLabel('Phone').fill('512 555 0100')
  await button(page, 'Ask for verification').click()
  await expect(page.getByText('Waiting for verification')).toBeVisible()
  await product.cli('investors', 'verify', 'nia@example.com', '--basis', 'Sample check')
  await expect(page.getByText('Nothing shared with you yet')).toBeVisible()

  await page.getByRole('link', { name: 'Account' }).click()
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH')
  await page.getByRole('switch', { name: 'New listings' }).click()
  await saved
  await page.reload()
  await expect(page.getByRole('switch', { name: 'New listings' })).not.toBeChecked()
  await button(page, 'Sign out').click()
  await expect(mailTab.getByRole('heading', { name: 'Sign in as an investor' })).toBeVisible()
})
