const path = require('node:path')
const { getSentryExpoConfig } = require('@sentry/react-native/metro')
const { withNativeWind } = require('nativewind/metro')
const { withReleaseCheck } = require('./scripts/release-check')

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false })

const [{ constructor: FileStore }] = config.cacheStores
config.cacheStores = [new FileStore({ root: path.join(__dirname, '../node_modules/.cache/metro') })]

// Public settings are compiled into the code, so a change of one must miss the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
)

module.exports = withNativeWind(withReleaseCheck(config), {
  input: path.join(__dirname, 'src/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
