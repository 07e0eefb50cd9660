/**
 * babel-jest, run once for each file. Jest keeps a cache for each preset, and on a cold start every
 * worker compiles the same libraries at the same time.
 */
const { createTransformer } = require('babel-jest')
const fs = require('node:fs')
const path = require('node:path')

/** Outside production, all that Expo's Babel preset replaces by platform. */
const BY_PLATFORM = /EXPO_OS|APP_MANIFEST/
const LONGEST_WAIT_MS = 10_000

const anyPlatform = createTransformer()
const sleep = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms)

/** The worker that makes `folder` does the work. The others wait, and take over if it has died. */
function once(folder, work) {
  const saved = path.join(folder, 'result.json')
  const isFirst = fs.mkdirSync(folder, { recursive: true }) !== undefined
  const deadline = Date.now() + LONGEST_WAIT_MS
  while (!isFirst && !fs.existsSync(saved) && Date.now() < deadline) sleep(20)
  if (fs.existsSync(saved)) return JSON.parse(fs.readFileSync(saved, 'utf8'))

  try {
    const result = work()
    const partial = `${saved}.${process.pid}`
    fs.writeFileSync(partial, JSON.stringify(result))
    fs.renameSync(partial, saved)
    return result
  } catch (error) {
    // Otherwise every test file would wait for one that has a syntax error.
    fs.rmSync(folder, { recursive: true, force: true })
    throw error
  }
}

exports.createTransformer = (babelOptions) => {
  const babel = createTransformer(babelOptions)
  return {
    canInstrument: true,
    getCacheKey: babel.getCacheKey,
    process(source, file, options) {
      const compile = () => babel.process(source, file, options)
      const { cache, cacheDirectory } = options.config
      if (!cache || BY_PLATFORM.test(source)) return compile()
      const key = anyPlatform.getCacheKey(source, file, { ...options, configString: '' })
      return once(path.join(cacheDirectory, 'both-phones', key), compile)
    },
  }
}
