import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'shared', include: ['shared/src/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'backend',
          include: ['backend/test/**/*.test.ts'],
          globalSetup: 'backend/test/support/global-setup.ts',
          // Files share a process, which halves the time: the database's WebAssembly compiles once.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
})
