// npm runs `prepare` after an install in a checkout too, where a build would only hold things up.
import { root, run } from './steps.mjs'

const isPacking = ['pack', 'publish'].includes(process.env.npm_command)
// npm builds a git dependency in a temporary clone of this name.
const isGitDependency = /[\\/]git-clone[^\\/]*$/.test(root)

if (isPacking || isGitDependency) await run(process.execPath, ['scripts/build.mjs'])
