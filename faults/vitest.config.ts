import { defineConfig } from 'vitest/config'

export default defineConfig({
  cacheDir: '../node_modules/.cache/faults',
  test: { reporters: 'verbose', maxWorkers: 2, testTimeout: 30 * 60_000, hookTimeout: 120_000 },
})
