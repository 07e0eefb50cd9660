const { projects, testTimeout } = require('../../jest.config')

module.exports = {
  ...projects[0],
  rootDir: '../..',
  testMatch: ['<rootDir>/test/released/write.tsx'],
  testTimeout,
}
