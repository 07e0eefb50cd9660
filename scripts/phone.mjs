// The server and Expo's dev server, for a phone on the same network. With HOST=127.0.0.1 both stay
// on this computer, which suits a simulator.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { root } from './steps.mjs'

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address

const host = (process.env.HOST ||= '0.0.0.0')
const address = host === '0.0.0.0' ? networkAddress() : host
if (!address && !process.env.PUBLIC_URL) {
  console.error(
    'This computer is on no network. Join the one that the phone is on, or set PUBLIC_URL.',
  )
  process.exit(1)
}
process.env.PUBLIC_URL ||= `http://${address}:${process.env.PORT || 4000}`
process.env.LOG_LEVEL ||= 'warn'

await import('./start.mjs')

const app = join(root, 'frontend')
const cli = createRequire(join(app, 'package.json')).resolve('expo/bin/cli')
const reach = ['127.0.0.1', 'localhost'].includes(host) ? '--localhost' : '--lan'
const expo = spawn(process.execPath, [cli, 'start', reach], {
  cwd: app,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: process.env.PUBLIC_URL,
    EXPO_NO_TELEMETRY: '1',
    // They need the release's HTTPS address, which frontend/.env.local may hold.
    APP_LINKS: 'false',
  },
})

// Whichever stops first takes the other with it. The server closes its database on the signal.
process.on('exit', () => expo.kill())
expo.on('exit', () => process.emit('SIGTERM'))
