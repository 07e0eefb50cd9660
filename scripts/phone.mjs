// The server and Expo's dev server, for a phone on the same network.
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { root, run } from './steps.mjs'

const address = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address
if (!address && !process.env.PUBLIC_URL) {
  console.error(
    'This computer is on no network. Join the one that the phone is on, or set PUBLIC_URL.',
  )
  process.exit(1)
}
process.env.HOST ??= '0.0.0.0'
process.env.PUBLIC_URL ??= `http://${address}:${process.env.PORT ?? 4000}`
process.env.LOG_LEVEL ??= 'warn'

await import('./start.mjs')
await run('npm', ['exec', '--', 'expo', 'start'], {
  cwd: join(root, 'frontend'),
  env: { ...process.env, EXPO_PUBLIC_API_URL: process.env.PUBLIC_URL, EXPO_NO_TELEMETRY: '1' },
})
process.kill(process.pid, 'SIGTERM')
