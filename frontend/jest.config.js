const path = require('node:path')
const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const inPackage = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file)

const SCRIPTS = '\\.[jt]sx?$'
const babelOptionsOn = (platform) =>
  require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1]

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/native.ts'],
  transform: { [SCRIPTS]: ['<rootDir>/test/support/transformer.js', babelOptionsOn(platform)] },
  // The hashing library ships only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((rule) =>
    rule.replace('(?!(', '(?!(@noble|'),
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
    '^lucide-react-native/icons/(.*)$': path.join(
      path.dirname(require.resolve('lucide-react-native')),
      'icons/$1.js',
    ),
    // As in Metro: only the source has gestures that Babel can turn into worklets.
    'gesture-handler/ReanimatedSwipeable$': inPackage(
      'react-native-gesture-handler',
      'src/components/ReanimatedSwipeable',
    ),
    // The presets have no network of their own, so requests and sockets go through Node's.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
  },
})

module.exports = { projects: [onPhone('ios'), onPhone('android')], testTimeout: 300_000 }
