// Builds the parts named as arguments, or all. A part whose inputs are unchanged is skipped.
import { existsSync, readdirSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { filesUnder, root, run, unlessCurrent } from './steps.mjs'

const COMMON_INPUTS = ['shared', 'package-lock.json', 'scripts/build.mjs']
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

async function buildServer() {
  const { build } = await import('esbuild')
  // The root package is what gets installed, so it lists the server's libraries. The rest is bundled.
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'))
  const outdir = join(root, 'backend/dist')
  await rm(outdir, { recursive: true, force: true })
  // A service with threads of its own starts them from `<service>-worker.js`, beside the bundle.
  const services = join(root, 'backend/src/services')
  const workers = readdirSync(services)
    .map((name) => [`${name}-worker`, join(services, name, 'worker/tasks.ts')])
    .filter(([, entry]) => existsSync(entry))
  await build({
    absWorkingDir: root,
    entryPoints: { offmarket: 'backend/src/cli/main.ts', ...Object.fromEntries(workers) },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // What is bundled for the shared workspace includes CommonJS.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'\nconst require = makeRequire(import.meta.url)",
    },
  })
}

async function buildClient(workspace) {
  await run('npm', ['run', 'build', '--workspace', workspace], { quiet: true })
  const compress = async (path) => {
    const bytes = await readFile(path)
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  }
  const files = filesUnder(join(root, workspace, 'dist'), () => true)
  await Promise.all(files.filter((path) => /\.(js|css|svg|ttf)$/.test(path)).map(compress))
}

const PARTS = {
  backend: { doing: 'Building the server', make: buildServer },
  buyer: { doing: 'Building the buyer page', make: buildClient },
  frontend: {
    doing: 'Building the app for the web (a few minutes the first time)',
    make: buildClient,
  },
}

const extra = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
)
const asked = process.argv.slice(2)
await Promise.all(
  (asked.length > 0 ? asked : Object.keys(PARTS)).map((name) => {
    const { doing, make } = PARTS[name]
    const step = { doing, inputs: [name, ...COMMON_INPUTS], output: `${name}/dist`, extra }
    return unlessCurrent(step, () => make(name))
  }),
)
