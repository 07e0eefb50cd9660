// npm runs `prepare` after an install in a checkout too, where a build would only hold things up.
import { root, run } from './steps.mjs'

const isPacking = ['pack', 'publish'].includes(process.env.npm_command)
// npm builds a git dependency in a temporary clone of this name.
const isGitDependency = /[\\/]git-clone[^\\/]*$/.test(root)

// npm hands --global on to its install in that clone, which then gets none of the build tools.
if (isGitDependency && process.env.npm_config_global === 'true') {
  console.error(`npm cannot build a git URL with --global. In a clone, run:
  npm ci && npm pack && npm install --global ./offmarket-*.tgz`)
  process.exit(1)
}

if (isPacking || isGitDependency) await run(process.execPath, ['scripts/build.mjs'])
