import { listConversations } from '@offmarket/shared/api/conversations'
import { saveListing } from '@offmarket/shared/api/listings'
import { answeredConversation } from '../backend/test/support/chat'
import { publishedListing } from '../backend/test/support/listings'
import { expect, test } from './support'
import { button } from './support/listings'
import { offlineCopyKept, WITH_OFFLINE_COPY } from './support/offline'

test('listings, inbox and recent messages open with no network', async ({ product, openApp }) => {
  const [seller, investor] = await Promise.all([product.signUpSeller(), product.verifiedInvestor()])
  const listing = await publishedListing(seller)
  await answeredConversation(seller, investor, listing.id)
  const [conversation] = (await seller.call(listConversations)).items
  // With five listings there is a search field.
  for (const title of ['Barn', 'Duplex', 'Lot', 'Loft']) {
    await seller.call(saveListing, { params: { id: crypto.randomUUID() }, body: { title } })
  }
  const page = await openApp(seller, '/listings', WITH_OFFLINE_COPY)
  await offlineCopyKept(page)
  await page.waitForFunction(() =>
    ['askingPrice', 'listing-counts', 'Is it'].every((text) =>
      JSON.stringify(localStorage).includes(text),
    ),
  )

  // The browser's own cache must not stand in for the service worker's.
  const browser = await page.context().newCDPSession(page)
  await browser.send('Network.clearBrowserCache')
  await page.context().setOffline(true)
  await product.restart(async () => {
    await page.goto('/')
    await expect(button(page, /^Loft/)).toBeVisible()
    await page.getByLabel('Search listings').fill('RANCH, brick')
    await expect(button(page, /^Loft/)).toBeHidden()
    await expect(button(page, /^Brick ranch, \$250,000/)).toBeVisible()
    const fonts = await page.evaluate(() =>
      Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
    )
    expect(new Set(fonts)).toEqual(new Set(['loaded']))

    await page.goto('/inbox')
    await expect(button(page, /^Ivy Investor, verified/)).toBeVisible()
    await page.goto(`/conversation/${conversation.id}`)
    const messages = page.getByTestId('message')
    await expect(messages.filter({ hasText: 'Is it still available?' })).toBeVisible()
    await expect(messages.filter({ hasText: 'It is.' })).toBeVisible()
  })
})

test('the service worker prefers the server, and answers only for the app', async ({
  newPage,
  request,
}) => {
  expect((await request.get('/sw.js')).headers()['cache-control']).toBe('no-cache')
  const page = await newPage(WITH_OFFLINE_COPY)
  await page.goto('/welcome')
  await offlineCopyKept(page)

  const others = ['/api/x', '/buyer', '/i/x', '/socket.io/', '/health', '/unsubscribe/x']
  for (const path of others) expect((await page.goto(path)).fromServiceWorker(), path).toBe(false)

  // The stored page now differs from the server's, as it does after a release.
  await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0])
    const [key] = await cache.keys('/index.html', { ignoreSearch: true })
    await cache.put(key, new Response('Old release', { headers: { 'Content-Type': 'text/html' } }))
  })
  expect(await (await page.goto('/')).text()).toContain('<script')
  await page.context().setOffline(true)
  await page.goto('/inbox')
  await expect(page.getByText('Old release')).toBeVisible()
})

test('a buyer who signs out offline leaves nothing behind, and the server hears later', async ({
  product,
  openBuyerPage,
}) => {
  const [seller, investor] = await Promise.all([product.signUpSeller(), product.verifiedInvestor()])
  await answeredConversation(seller, investor, (await publishedListing(seller)).id)
  const [conversation] = (await seller.call(listConversations)).items
  const page = await openBuyerPage(investor, `/buyer/conversations/${conversation.id}`)
  await expect(page.getByText('It is.')).toBeVisible()
  await page.goto('/buyer/account')
  await expect(button(page, 'Sign out')).toBeVisible()

  await page.context().setOffline(true)
  await button(page, 'Sign out').click()
  const kept = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(kept).not.toContain(investor.tokens().refreshToken)
  expect(await kept()).not.toContain('It is.')
  const status = async () => (await investor.request('GET', '/investor/me')).status
  expect(await status()).toBe(200)

  await page.context().setOffline(false)
  await expect.poll(status).toBe(401)
})
