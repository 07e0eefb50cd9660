import { withReleaseCheck } from '../scripts/release-check'

const metro = withReleaseCheck({ transformer: { getTransformOptions: async () => 'bundled' } })

function bundle(address: string, options = {}) {
  process.env.EXPO_PUBLIC_API_URL = address
  const target = { dev: false, platform: process.env.EXPO_OS, ...options }
  return metro.transformer.getTransformOptions([], target)
}

test.each(['', 'http://deals.example.com', 'deals.example.com', 'https://deals.example.com/api'])(
  'a release bundle is refused for the server address "%s"',
  (address) => expect(bundle(address)).rejects.toThrow('EXPO_PUBLIC_API_URL'),
)

test('HTTPS is accepted, and development and the web build need none', async () => {
  expect(await bundle('https://deals.example.com/')).toBe('bundled')
  expect(await bundle('http://192.168.1.20:4000', { dev: true })).toBe('bundled')
  expect(await bundle('', { platform: 'web' })).toBe('bundled')
})
