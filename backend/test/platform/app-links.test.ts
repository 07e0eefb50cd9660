import { afterAll, expect, test } from 'vitest'
import { readSettings } from '../../src/core/settings'
import { startTestServer } from '../support'

const FINGERPRINT = Array(32).fill('AB').join(':')
const server = await startTestServer({
  APP_ID: 'com.example.deals',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()} , ${FINGERPRINT}`,
})
afterAll(() => server.stop())

async function wellKnown(name) {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' })
  expect(response.headers.get('content-type')).toMatch(/^application\/json/)
  return response.json()
}

test("iOS is told to open a seller's mailed link in the app, and an invite in the browser", async () => {
  const { appIDs, components } = (await wellKnown('apple-app-site-association')).applinks.details[0]
  const opensApp = (path) => components.some((rule) => path.startsWith(rule['/'].slice(0, -1)))
  const { email } = await server.signUpSeller()
  await server.runJobs()
  const mailed = new URL(/http\S+/.exec(server.lastMailTo(email).text)[0])

  expect(appIDs).toEqual(['ABCDE12345.com.example.deals'])
  expect([mailed.pathname, '/i/slug', '/buyer/sign-in'].map(opensApp)).toEqual([true, false, false])
})

test('Android is told the package and its certificates', async () => {
  expect(await wellKnown('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'com.example.deals',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ])
})

test('a setting that could never verify stops the start', () => {
  expect(() => readSettings({ APPLE_TEAM_ID: 'ABCDE12345' })).toThrow('need APP_ID')
  expect(() => readSettings({ APP_ID: 'com.example.deals', ANDROID_CERT_SHA256: 'AB:CD' })).toThrow(
    'ANDROID_CERT_SHA256 must be',
  )
})
