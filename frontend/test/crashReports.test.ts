/** The real SDK, sending to a receiver on loopback. */
import { joinInvite } from '@offmarket/shared/api/landing'
import { ApiError } from '@offmarket/shared/api/errors'
import * as Sentry from '@sentry/react-native'
import axios from 'axios'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { noteFailedRequest, reportCrash, startCrashReports } from '@/services/crashReports'

jest.mock('@sentry/react-native', () => {
  // Its tracing module starts a timer on import that would outlive the test.
  jest.useFakeTimers()
  const sdk = jest.requireActual('@sentry/react-native')
  jest.useRealTimers()
  return sdk
})

const SECRET = 'Zzsecret'
const received: string[] = []
const receiver = createServer(async (request, response) => {
  received.push(`${await text(request)}`)
  response.end()
})
const phoneHandler = jest.fn()

beforeAll(async () => {
  await once(receiver.listen(0, '127.0.0.1'), 'listening')
  ErrorUtils.setGlobalHandler(phoneHandler)
  // The presets have no network of their own.
  globalThis.fetch = async (url, { body }) => {
    const { status } = await axios.post(url, body, { proxy: false })
    return { status, headers: new Map() }
  }
})
afterAll(() => void receiver.close())

function hermesError(message) {
  const error = new TypeError(message)
  error.stack = `TypeError: ${message}
    at sendMessage (address at index.android.bundle:1:5000)
    at anonymous (address at /var/Users/${SECRET}/main.jsbundle:1:70)`
  return Object.assign(error, { request: { url: `/files/${SECRET}` } })
}

async function crash(error) {
  await ErrorUtils.getGlobalHandler()(error, true)
  await Sentry.flush()
}

test('without a DSN nothing is installed or sent', async () => {
  startCrashReports()
  reportCrash(new Error('Unheard'))
  expect(Sentry.getClient()).toBeUndefined()
  expect(ErrorUtils.getGlobalHandler()).toBe(phoneHandler)
})

test('a crash is reported with its stack and failed requests, and nothing private', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${receiver.address().port}/1`
  startCrashReports()
  expect(Sentry.getClient().getOptions().enableNative).toBe(false)

  noteFailedRequest(joinInvite, new ApiError(500, SECRET, SECRET))
  Sentry.addBreadcrumb({ category: 'navigation', data: { to: `/i/${SECRET}` } })
  Sentry.setUser({ email: `${SECRET}@example.com` })
  Sentry.setExtra('draft', SECRET)
  Sentry.captureMessage(SECRET)
  await crash(hermesError(`${SECRET} is not a function\n    at 12 ${SECRET} St (${SECRET}:1:2)`))
  reportCrash({ body: SECRET, [SECRET]: true })
  await Sentry.flush()

  expect(received).toHaveLength(2)
  expect(received.join()).not.toContain(SECRET)
  expect(JSON.parse(received[0].split('\n')[2])).toMatchObject({
    level: 'fatal',
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'is not a function',
          stacktrace: {
            frames: [
              { filename: 'app:///main.jsbundle', colno: 71 },
              { filename: 'app:///index.android.bundle', function: 'sendMessage', colno: 5001 },
            ],
          },
        },
      ],
    },
    breadcrumbs: [{ data: { url: '/investor/invites/:slug/join', status_code: 500 } }],
  })
  expect(phoneHandler).toHaveBeenCalledTimes(1)
})

test('an unreachable Sentry costs the report and nothing else', async () => {
  receiver.closeAllConnections()
  await once(receiver.close(), 'close')
  const complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level))
  await crash(hermesError('Lost'))
  expect(phoneHandler).toHaveBeenCalledTimes(2)
  complaints.forEach((spy) => expect(spy).not.toHaveBeenCalled())
})
