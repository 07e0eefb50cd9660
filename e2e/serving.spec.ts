import { expect, test } from './support'

test('serves both clients compressed, cached by fingerprint and unindexed', async ({
  product,
  request,
}) => {
  for (const path of ['/', '/listing/any', '/buyer', '/buyer/listings/any']) {
    const page = await request.get(path)
    expect(page.headers()).toMatchObject({
      'cache-control': 'no-cache',
      'x-robots-tag': 'noindex, nofollow',
    })
    expect(page.headers()['content-security-policy']).toContain(
      `connect-src 'self' blob: data: ${product.url};`,
    )
    expect(await page.text()).not.toContain('sentry-dsn')
    const source = /<script[^>]* src="([^"]+)"/.exec(await page.text())![1]!
    expect(source.startsWith('/buyer/')).toBe(path.startsWith('/buyer'))
    const { 'content-encoding': encoding, 'cache-control': caching } = (
      await request.head(source)
    ).headers()
    expect(encoding).toMatch(/br|gzip/)
    expect(caching).toContain('immutable')
  }
  expect((await request.get('/assets/missing.js')).status()).toBe(404)
})

test('serves both clients under a content policy that lets them run', async ({
  product,
  openApp,
  openBuyerPage,
}) => {
  const app = await openApp(await product.signUpSeller())
  await expect(app.getByText('Listings').first()).toBeVisible()
  const buyer = await openBuyerPage(await product.signInInvestor())
  await expect(buyer.getByLabel('Company')).toBeVisible()
})
