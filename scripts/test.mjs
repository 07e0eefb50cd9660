// Runs every test that needs only Node.
import { install, run } from './steps.mjs'

await install()
console.log('Testing the shared rules and the server…')
await run(process.execPath, ['node_modules/vitest/vitest.mjs', 'run'])
console.log('Testing the app on the iOS and Android presets…')
await run('npm', ['test', '--workspace', 'frontend'])
