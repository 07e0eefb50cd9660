import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { build } from 'vite'
import { afterEach, expect, it, vi } from 'vitest'

const BUDGET_BYTES = 150_000

afterEach(() => vi.unstubAllEnvs())

it('opens an invite link with under 150 KB of gzipped script', { timeout: 60_000 }, async () => {
  // Vitest's own NODE_ENV would bundle React's development build.
  vi.stubEnv('NODE_ENV', 'production')
  const configFile = fileURLToPath(new URL('../vite.config.ts', import.meta.url))
  const { output } = await build({ configFile, logLevel: 'error', build: { write: false } })

  const firstLoad = new Set(output.filter((chunk) => chunk.isEntry))
  for (const chunk of firstLoad) {
    output
      .filter(({ fileName }) => chunk.imports.includes(fileName))
      .forEach((next) => firstLoad.add(next))
  }
  const chunks = [...firstLoad]
  const modules = chunks.flatMap((chunk) => chunk.moduleIds).join('\n')
  const bytes = chunks.reduce((sum, chunk) => sum + gzipSync(chunk.code).length, 0)

  expect(modules).toContain('pages/InvitePage')
  expect(modules).not.toContain('socket.io')
  expect(bytes).toBeLessThan(BUDGET_BYTES)
})
