// Installs and builds what is not current, then becomes the `offmarket` command.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { install, root, run } from './steps.mjs'

// npm hands a signal only to the shell between us, and some shells die without passing it on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid
  setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 250).unref()
}

const serves = ['serve', 'demo'].includes(process.argv[2])
// Other commands leave an existing build alone, since a server may be running from it.
if (serves || !existsSync(join(root, 'backend/dist/offmarket.js'))) {
  await install()
  await run(process.execPath, ['scripts/build.mjs', ...(serves ? [] : ['backend'])])
}
await import('../backend/dist/offmarket.js')
