import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { TestClient } from '../../backend/test/support/client'
import { startProduct, type Product } from '../../backend/test/support/process'

export { expect } from '@playwright/test'
export * from '../../backend/test/support/client'
export type { Product }

const BIN =
  process.env.OFFMARKET_BIN ?? join(import.meta.dirname, '../../backend/dist/offmarket.js')

type User = TestClient & { id: string }
/** Opens a browser of the user's own, already signed in. */
type OpenAs = (user: User, path?: string, options?: BrowserContextOptions) => Promise<Page>

interface Fixtures {
  /** Another browser, with nobody signed in. */
  newPage(options?: BrowserContextOptions): Promise<Page>
  openApp: OpenAs
  openBuyerPage: OpenAs
}

const signedInAt =
  (newPage: Fixtures['newPage'], origin: string, key: string, home: string): OpenAs =>
  async (user, path = home, options) => {
    const value = JSON.stringify({ ...user.tokens(), accountId: user.id, version: 1 })
    const storageState = {
      cookies: [],
      origins: [{ origin, localStorage: [{ name: key, value }] }],
    }
    const page = await newPage({ storageState, ...options })
    await page.goto(path)
    return page
  }

export const test = base.extend<Fixtures, { product: Product; settings: Record<string, string> }>({
  settings: [{}, { scope: 'worker' }],
  product: [
    async ({ settings }, use) => {
      const dataDir = await mkdtemp(join(tmpdir(), 'offmarket-e2e-'))
      const product = await startProduct([BIN], dataDir, {
        DATABASE_URL: process.env.E2E_DATABASE_URL ?? '',
        ...settings,
      })
      await use(product)
      product.closeSockets()
      await product.stop()
      await rm(dataDir, { recursive: true })
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ product }, use) => use(product.url),
  async newPage({ browser, baseURL }, use) {
    const contexts: BrowserContext[] = []
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options })
      contexts.push(context)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
  openApp: ({ newPage, product }, use) =>
    use(signedInAt(newPage, product.url, 'offmarket.session', '/listings')),
  openBuyerPage: ({ newPage, product }, use) =>
    use(signedInAt(newPage, product.url, 'offmarket.buyer.session.v1', '/buyer')),
})
