const path = require('node:path')

const axiosFolder = path.dirname(require.resolve('axios/package.json'))

const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
    '^axios$': path.join(axiosFolder, 'dist/browser/axios.cjs'),
  },
})

module.exports = { projects: [onPhone('ios'), onPhone('android')] }
