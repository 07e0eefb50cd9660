import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished, vi } from 'vitest'
import { startProduct } from '../../backend/test/support/process'

export const SHORT = import.meta.env.MODE === 'short'
export const BUILT = [join(import.meta.dirname, '../../backend/dist/offmarket.js')]

/** What the benchmarks' helpers need: whatever they start is stopped when the test ends. */
export const scope = {
  defer: (cleanUp: () => unknown) => onTestFinished(async () => void (await cleanUp())),
  async folder() {
    const folder = await mkdtemp(join(tmpdir(), 'offmarket-faults-'))
    scope.defer(() => rm(folder, { recursive: true, force: true }))
    return folder
  },
}

/** The deadline only ends a run that is stuck, so it is far above any real wait. */
export const until = <Value>(check: () => Value, timeout = 120_000) =>
  vi.waitUntil(check, { timeout, interval: 20 })

/** The built server, on the embedded database and the disk unless `settings` say otherwise. */
export async function serve({ DATA_DIR, ...settings }: Record<string, string> = {}, inbox?) {
  const folder = DATA_DIR ?? (await scope.folder())
  const own = { S3_BUCKET: '', S3_ENDPOINT: '', SMTP_URL: '', HOST: '127.0.0.1', PUBLIC_URL: '' }
  const product = await startProduct(
    BUILT,
    folder,
    { ...own, LOG_LEVEL: 'warn', ...settings },
    inbox,
  )
  scope.defer(() => product.stop('SIGKILL'))
  onTestFinished(({ task }) => {
    product.closeSockets()
    if (task.result?.state === 'fail') console.log(product.output().slice(-4000))
  })
  return product
}
