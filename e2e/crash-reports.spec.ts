import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { expect, test as base } from './support'
import { shown } from './support/listings'

const SECRET = 'Zzsecret'
const received: { headers: object; body: string }[] = []
const receiver = createServer(async (request, response) => {
  received.push({ headers: request.headers, body: await text(request) })
  response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end()
})

const test = base.extend({
  settings: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      await once(receiver.listen(0, '127.0.0.1'), 'listening')
      await use({
        SENTRY_DSN: `http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`,
      })
      receiver.close()
    },
    { scope: 'worker' },
  ],
})

test('errors in the page reach Sentry with failed requests, and nothing private', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller({ displayName: SECRET })
  const page = await openApp(seller, `/task/${SECRET}?q=${SECRET}#token=${SECRET}`)
  await expect(shown(page, "This didn't load")).toBeVisible()
  await page.evaluate((secret) => {
    console.error(secret)
    void Promise.reject(`12 ${secret} St`)
    setTimeout(() => JSON.parse(secret))
  }, SECRET)
  await expect.poll(() => received).toHaveLength(2)

  const task = { id: '1', status: 'open', title: SECRET, dueAt: SECRET }
  await page.route('**/api/v1/tasks/1', (route) => route.fulfill({ json: task }))
  await page.goto('/task/1')
  await expect(shown(page, 'Something went wrong')).toBeVisible()
  await expect.poll(() => received.at(-1)?.body).toContain('RangeError')

  for (const secret of [SECRET, seller.accessToken, seller.email, seller.id]) {
    expect(JSON.stringify(received)).not.toContain(secret)
  }
  const events = received.map(({ body }) => JSON.parse(body.split('\n')[2]!))
  expect(events[0].breadcrumbs).toContainEqual(
    expect.objectContaining({ data: { method: 'GET', url: '/tasks/:id', status_code: 400 } }),
  )
  const [crash] = events.at(-1).exception.values
  expect(crash.value).toBe('Invalid time value')
  expect(crash.stacktrace.frames.at(-1).filename).toMatch(/^app:\/\/\/entry-\w+\.js$/)
})
