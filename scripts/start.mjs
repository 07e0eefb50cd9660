// Installs and builds what is not current, then becomes the `offmarket` command.
import { install, run } from './steps.mjs'

await install()
await run(process.execPath, ['scripts/build.mjs'])
await import('../backend/dist/offmarket.js')
