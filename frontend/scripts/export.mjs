// Exports the web build to dist/, or the iOS and Android bundles to .expo/phones/.
import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'
import { writeServiceWorker } from './service-worker.mjs'

const TARGETS = {
  web: ['--platform', 'web', '--output-dir', 'dist'],
  // Hermes's compiler has no build for Arm Linux. A store build runs it on an unminified bundle.
  phones: [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    '.expo/phones',
  ],
}

const target = process.argv[2]
const cli = createRequire(import.meta.url).resolve('expo/bin/cli')

// These bundles only prove that the code builds, so they need no real server.
if (target === 'phones') process.env.EXPO_PUBLIC_API_URL ??= 'https://offmarket.invalid'

execFileSync(process.execPath, [cli, 'export', ...TARGETS[target]], {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
})

if (target === 'web') await writeServiceWorker(fileURLToPath(new URL('../dist', import.meta.url)))
