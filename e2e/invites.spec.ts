import { readFile } from 'node:fs/promises'
import { gzipSync } from 'node:zlib'
import { createFollowerList } from '@offmarket/shared/api/followers'
import { listInvites } from '@offmarket/shared/api/invites'
import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { followedSeller } from '../backend/test/access/scene'
import { BROWSER, publish } from '../backend/test/invites/support'
import { expect, test as base } from './support'
import { clipboardOf, WITH_CLIPBOARD } from './support/clipboard'
import { inspect } from './support/inspect'
import { button } from './support/listings'

// Headless Chromium names itself as a robot, and would not count as having opened a link.
const test = base.extend({
  shareScreen: ({ product, openApp }, use) =>
    use(async (displayName, visibility) => {
      const seller = await product.signUpSeller({ displayName })
      const listing = visibility && (await publish(seller, visibility, { title: 'Corner duplex' }))
      return openApp(seller, listing ? `/share?listingId=${listing.id}` : '/share', {
        userAgent: BROWSER,
        ...WITH_CLIPBOARD,
      })
    }),
  visit: ({ openBuyerPage }, use) =>
    use((investor, url) => openBuyerPage(investor, url, { userAgent: BROWSER })),
})

const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name })

async function decodeQr(png: Buffer) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}

async function downloadBy(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()])
  return readFile(await download.path())
}

async function chooseCsv(page: Page, csv: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a CSV file').click(),
  ])
  await chooser.setFiles({ name: 'buyers.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) })
}

/** Presses Share with a stand-in for the system sheet, and returns the link that it was given. */
async function share(page: Page) {
  await page.evaluate(() => {
    navigator.share = async (data) => void Object.assign(window, { shared: data?.text })
  })
  await button(page, 'Share').last().click()
  return page.evaluate<string>('window.shared').then((text) => text.split('\n').at(-1) ?? '')
}

async function newLink(page: Page, label: string, fill: () => Promise<unknown>) {
  await button(page, 'New link').click()
  await page.getByLabel('Label', { exact: true }).fill(label)
  await fill()
  await button(page, 'Create link').click()
  await expect(page.getByRole('dialog', { name: 'Share this link' })).toBeVisible()
  const url = await share(page)
  await page.keyboard.press('Escape')
  return url
}

async function personalLinksOf(seller, cursor?: string) {
  const query = { kind: 'personal', limit: 100, cursor }
  const { items, nextCursor } = await seller.call(listInvites, { query })
  return nextCursor ? [...items, ...(await personalLinksOf(seller, nextCursor))] : items
}

async function startEnding(page: Page, action: 'Revoke link' | 'Replace link') {
  await button(page, 'Link actions').click()
  await button(page, action).click()
  return page.getByRole('dialog', { name: /this link\?/ })
}

test('a profile link leads from the share screen to a follower, and to its replacement', async ({
  product,
  shareScreen,
  visit,
}) => {
  const app = await shareScreen('Dana Reyes')
  await expect(heading(app, 'What this link opens')).toBeVisible()
  await expect(app.getByText('Links open only on this computer')).toBeVisible()
  const url = await share(app)
  await button(app, 'Copy link').click()
  await expect.poll(() => clipboardOf(app)).toBe(url)

  await button(app, 'Show QR code').click()
  expect(await decodeQr(await downloadBy(app, 'Save image'))).toBe(url)
  expect(
    await decodeQr(await app.getByRole('img', { name: 'QR code of the link' }).screenshot()),
  ).toBe(url)
  await app.keyboard.press('Escape')

  const own = await app.context().newPage()
  await own.goto(url)
  await expect(own.getByText('This is your own link')).toBeVisible()
  await own.close()

  const ann = await visit(await product.verifiedInvestor({ displayName: 'Ann Lee' }), url)
  await button(ann, 'Follow').click()
  await expect(heading(ann, 'You follow Dana Reyes')).toBeVisible()

  await button(app, 'Link: Profile link').click()
  await expect(app.getByRole('radio', { name: 'Opened, 1' })).toBeVisible()
  await expect(app.getByRole('radio', { name: 'Joined, 1' })).toBeVisible()
  const ending = await startEnding(app, 'Replace link')
  await ending.getByRole('checkbox', { name: 'Also remove 1 follower who came by it' }).click()
  await ending.getByRole('button', { name: 'Replace link' }).click()
  await expect(heading(ann, 'This link was turned off')).toBeVisible()
  await app.goto('/followers')
  await expect(app.getByText('No followers yet')).toBeVisible()
})

test('a capped link with approval opens a listing, leads to a follower, and closes at once', async ({
  product,
  shareScreen,
  visit,
}) => {
  const app = await shareScreen('Dana Reyes', 'link_only')
  const url = await newLink(app, 'Meetup', async () => {
    await app.getByRole('switch', { name: 'I approve each person' }).click()
    await button(app, 'Add 7 days').click()
    await app.getByLabel('Most people who can join').fill('1')
  })

  const ann = await visit(await product.verifiedInvestor({ displayName: 'Ann Lee' }), url)
  await expect(heading(ann, 'Waiting for approval')).toBeVisible()
  await button(app, 'Approve Ann Lee').click()
  await expect(heading(ann, 'Corner duplex')).toBeVisible()

  const bo = await visit(await product.verifiedInvestor(), url)
  await expect(heading(bo, 'This link is full')).toBeVisible()

  await button(ann, 'Ask to follow').click()
  await button(app, 'Back').last().click()
  await button(app, '1 request to join').click()
  await button(app, 'Approve Ann Lee').click()
  await expect(button(ann, 'Following')).toBeVisible()

  await button(app, 'Back').last().click()
  await button(app, 'Link: Meetup').click()
  const ending = await startEnding(app, 'Revoke link')
  await expect(ending).toContainText('1 person will stop seeing this listing')
  await expect(ending).toContainText('Ann Lee')
  await ending.getByRole('button', { name: 'Revoke link' }).click()
  await expect(heading(ann, 'This listing is not available')).toBeVisible()
})

test('a buyer list becomes personal links, one of them a follower with a note, and then revoked', async ({
  product,
  shareScreen,
  visit,
}) => {
  const app = await shareScreen('Dana Reyes', 'followers')
  const buyer = await product.signInInvestor({ displayName: 'Ann Lee' })
  await button(app, 'Import a buyer list').click()
  const csv = `\ufeffMy buyers;\r\nName;E-mail\r\nAnn Lee;${buyer.email}\r\n;\r\n=Cy;cy@example.com\r\nDi;di@\r\nAnn;${buyer.email}\r\n`
  await chooseCsv(app, csv)
  await expect(app.getByText('Line 6')).toBeVisible()
  await expect(app.getByRole('radio', { name: 'Duplicates, 1' })).toBeVisible()
  await button(app, 'Make 2 personal links').click()
  const saved = (await downloadBy(app, 'Save the links as CSV')).toString()
  expect(saved).toContain(`"'=Cy"`)
  const [url = ''] = saved.match(/http[^"]+/) ?? []

  const bo = await visit(await product.verifiedInvestor(), url)
  await expect(heading(bo, 'This link was meant for someone else')).toBeVisible()

  const ann = await visit(buyer, url)
  await ann.getByLabel('Company').fill('Lee Holdings')
  await ann.getByLabel('Phone').fill('937 555 0100')
  await button(ann, 'Ask for verification').click()
  await expect(heading(ann, 'Waiting for verification')).toBeVisible()
  await product.verify(buyer.id)
  expect((await product.lastMailTo(buyer.email)).text).toContain(new URL(url).pathname)
  await button(ann, 'Follow').click()
  await expect(heading(ann, 'Corner duplex')).toBeVisible()

  await app.goto('/followers')
  await button(app, 'Note and lists for Ann Lee').click()
  await app.getByLabel('Private note').fill('Pays cash')
  await button(app, 'Save').click()
  await expect(app.getByText(/Personal link\s+Pays cash/)).toBeVisible()

  await app.goto('/invites')
  await button(app, 'Link: Ann Lee').click()
  const ending = await startEnding(app, 'Revoke link')
  await ending.getByRole('checkbox', { name: /Also remove/ }).click()
  await ending.getByRole('button', { name: 'Revoke link' }).click()
  await expect(heading(ann, 'This listing is not available')).toBeVisible()
})

test('a long buyer list goes on from the batch whose answer was lost, and doubles no link', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const emails = Array.from({ length: 2500 }, (_, row) => `buyer${row}@example.com`)
  const app = await openApp(seller, '/followers/import')
  const batches = []
  await app.route('**/invites/import', (route) => void batches.push(route))
  async function nextBatch(from: number, to: number) {
    await expect.poll(() => batches.length).toBe(1)
    const batch = batches.pop()
    const { buyers } = batch.request().postDataJSON()
    expect(buyers.map(({ email }) => email)).toEqual(emails.slice(from, to))
    return batch
  }
  const progress = app.getByRole('progressbar', { name: 'Links made' })

  await chooseCsv(app, ['E-mail', ...emails].join('\n'))
  await button(app, 'Make 2,500 personal links').click()
  await (await nextBatch(0, 1000)).continue()
  const lost = await nextBatch(1000, 2000)
  await expect(await lost.fetch()).toBeOK()
  await lost.abort()
  await expect(app.getByText('The server did not answer.')).toBeVisible()
  await expect(progress).toHaveAttribute('aria-valuenow', '40')

  await button(app, 'Try again').click()
  await (await nextBatch(1000, 2000)).continue()
  const last = await nextBatch(2000, 2500)
  await expect(progress).toHaveAttribute('aria-valuenow', '80')
  await expect(app.getByText('2,000 of 2,500 links')).toBeVisible()
  await expect(app.getByText('The server did not answer.')).toBeHidden()
  await last.continue()
  await expect(app.getByText('2,500 personal links ready')).toBeVisible()
  await expect(app.getByText('had one already')).toBeHidden()

  const saved = (await downloadBy(app, 'Save the links as CSV')).toString()
  const stored = await personalLinksOf(seller)
  expect(stored.map(({ email }) => email).sort()).toEqual(emails.toSorted())
  expect(saved.match(/http[^"]+/g)?.sort()).toEqual(stored.map(({ url }) => url).sort())
})

test("a private listing's link tells a stranger nothing, loads under 150 KB, and leads by chat to a follower", async ({
  product,
  shareScreen,
  visit,
  page,
}) => {
  const app = await shareScreen('Dana <b>Reyes</b>', 'private')
  await expect(app.getByText(/can ask to see this listing/)).toBeVisible()
  const url = await share(app)

  const scripts: Promise<Buffer>[] = []
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body())
  })
  await page.goto(url, { waitUntil: 'networkidle' })
  await expect(heading(page, 'Dana <b>Reyes</b>')).toBeVisible()
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    /Dana <b>Reyes<\/b>/,
  )
  await expect(page.locator('meta[name="robots"]')).toHaveAttribute('content', /noindex/)
  expect(await page.content()).not.toMatch(/duplex|Tulsa/)
  const gzipped = (await Promise.all(scripts)).reduce(
    (sum, script) => sum + gzipSync(script).length,
    0,
  )
  expect(gzipped).toBeGreaterThan(0)
  expect(gzipped).toBeLessThan(150_000)

  const asker = await product.verifiedInvestor()
  const ann = await visit(asker, url)
  await button(ann, 'Ask to see it').click()
  await expect(ann).toHaveURL(/\/buyer\/conversations\//)

  const write = async (writer: Page, text: string) => {
    await writer.getByRole('textbox', { name: 'Message' }).fill(text)
    await button(writer, 'Send').click()
  }
  await write(ann, 'May I see it?')
  await expect(ann.getByText('Waiting for the seller’s answer')).toBeVisible()
  await app.goto('/inbox')
  await button(app, /^Ivy Investor/).click()
  await write(app, 'Here you are.')
  await expect(ann.getByText('Here you are.')).toBeVisible()
  await expect(ann.getByRole('link', { name: 'Corner duplex' })).toBeVisible()
  await ann.goto(url)
  await expect(heading(ann, 'Corner duplex')).toBeVisible()

  await button(ann, 'Ask to follow').click()
  await app.goto('/requests')
  await button(app, 'Decline Ivy Investor').click()
  await expect(ann.getByText('Your request to follow was not accepted.')).toBeVisible()
  await app.goto(`/investor/${asker.id}`)
  await expect(app.getByText('You declined their request to follow')).toBeVisible()
  await inspect(app, 'investor declined')
  await button(app, 'Approve Ivy Investor as a follower').click()
  await expect(button(ann, 'Following')).toBeVisible()

  await app.goto('/invites')
  await button(app, /^Link: /).click()
  const ending = await startEnding(app, 'Replace link')
  await ending.getByRole('button', { name: 'Replace link' }).click()
  await expect(app.getByText('Link replaced')).toBeVisible()
  await ann.goto(url)
  await expect(heading(ann, 'This link was turned off')).toBeVisible()
})

test('a new list takes every follower that a search finds, also past the first page', async ({
  product,
  openApp,
}) => {
  const { seller } = await followedSeller(product, 'Ann Garcia', 'Bo Garcia', 'Cy Garcia', 'Di Lee')
  await seller.call(createFollowerList, { body: { name: 'Cash buyers who close within ten days' } })
  const app = await openApp(seller, '/followers')
  await app.route(/\/followers\?.*q=/, (route) =>
    route.continue({ url: `${route.request().url()}&limit=1` }),
  )
  await app.getByRole('searchbox').fill('lee')
  await button(app, 'Follower actions').click()
  await button(app, 'New list').click()
  await app.getByLabel('Name', { exact: true }).fill('Family')
  await button(app, 'Create list').click()
  await app.getByRole('dialog').getByRole('searchbox').fill('garcia')
  await button(app, 'Tick all 3').click()
  await expect(app.getByRole('checkbox', { checked: true })).toHaveCount(3)
  await button(app, 'Save').click()
  const pill = app.getByRole('radio', { name: 'Family, 3' })
  await expect(pill).toBeChecked()
  await expect(pill).toBeInViewport({ ratio: 1 })
  await expect(button(app, 'Note and lists for Ann Garcia')).toBeVisible()
})
