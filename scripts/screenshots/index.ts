/** Draws the README's pictures from the demo's sample data. Needs Chromium and a current build. */
import { chromium, type Browser, type Page } from '@playwright/test'
import { join } from 'node:path'
import {
  SAMPLE_INVESTORS,
  SAMPLE_LISTINGS,
  SAMPLE_SELLER,
} from '../../backend/src/cli/demo/samples'
import { seedOnce } from '../../backend/src/cli/demo/seed'
import { startTestServer, type TestServer } from '../../backend/test/support'
import config from '../../playwright.config'
import { PHONE, savePanel, type Scheme, type Shot } from './panel'

const IMAGES = join(import.meta.dirname, '../../docs/images')
const { title } = SAMPLE_LISTINGS[0].fields
const investor = SAMPLE_INVESTORS[0]!

const openPhone = (browser: Browser, server: TestServer, colorScheme: Scheme) =>
  browser.newPage({
    baseURL: server.url,
    viewport: PHONE,
    deviceScaleFactor: 2,
    colorScheme,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  })

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first()

async function shoot(page: Page, caption: string, text: string | RegExp): Promise<Shot> {
  await shown(page, text).waitFor()
  await page.mouse.move(0, 0)
  // Photos fade in, and nothing announces the end of that.
  await page.waitForTimeout(2500)
  return { caption, png: await page.screenshot({ animations: 'disabled' }) }
}

async function signInAsSeller(page: Page) {
  await page.goto('/welcome')
  await page.getByLabel('E-mail').fill(SAMPLE_SELLER.email)
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_SELLER.password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await shown(page, title).waitFor()
}

async function openListing(page: Page) {
  await shown(page, title).click()
  await page.waitForURL(/\/listing\//)
  return page.url()
}

async function coreJob(page: Page) {
  await signInAsSeller(page)
  const shots = [await shoot(page, 'Private listings', title)]
  await page.goto(`${await openListing(page)}/access`)
  shots.push(await shoot(page, 'You decide who sees what', /Private/))
  await page.goto('/inbox')
  await shown(page, investor.displayName).click()
  shots.push(await shoot(page, 'Chat with verified investors', investor.talk[0]!))
  await page.goto('/reputation')
  return [...shots, await shoot(page, 'A reputation you earn', 'Established')]
}

async function aroundIt(page: Page, server: TestServer) {
  await signInAsSeller(page)
  const listingId = (await openListing(page)).split('/').at(-1)
  const shots = [await shoot(page, 'A listing and its numbers', title)]
  await page.goto('/tasks')
  shots.push(await shoot(page, 'Tasks with reminders', 'Overdue'))
  await page.goto('/profile')
  shots.push(await shoot(page, 'A profile to share', SAMPLE_SELLER.displayName))

  const { email, displayName } = investor
  await server.anonymous.request('POST', '/investor/auth/link', { email, displayName })
  await page.goto(/https?:\S+/.exec(server.lastMailTo(email).text)![0])
  await page.getByRole('button', { name: /^(Sign in|Continue)/ }).click()
  await shown(page, title).waitFor()
  await page.goto(`/buyer/listings/${listingId}`)
  return [...shots, await shoot(page, 'What the investor opens', title)]
}

const server = await startTestServer()
const browser = await chromium.launch(config.use?.launchOptions)
try {
  await seedOnce(server)
  const panels = { dark: coreJob, light: aroundIt }
  for (const scheme of ['dark', 'light'] as const) {
    const shots = await panels[scheme](await openPhone(browser, server, scheme), server)
    await savePanel(browser, scheme, shots, join(IMAGES, `${scheme}.webp`))
  }
} finally {
  await browser.close()
  await server.stop()
}
