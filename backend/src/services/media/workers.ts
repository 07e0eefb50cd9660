import { randomUUID } from 'node:crypto'
import { open, unlink, type FileHandle } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import Tinypool from 'tinypool'
import type { CleanResult, CleanTask, StampTask } from './worker/protocol'

const THREADS_PER_LANE = 2
const TIME_LIMIT_MS = 120_000

/** A few threads that start on demand. A task past its time limit is stopped with its thread. */
function lane() {
  let pool: Tinypool | undefined
  let running = 0
  const waiting: (() => void)[] = []

  return async <Result>(name: string, task: unknown): Promise<Result> => {
    // Queued here rather than in the pool, so that the time limit leaves the wait out.
    if (running < THREADS_PER_LANE) running++
    else await new Promise<void>((start) => waiting.push(start))
    try {
      pool ??= new Tinypool({
        filename: new URL('./media-worker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: THREADS_PER_LANE,
        idleTimeout: 60_000,
        // A small young generation frees a video's spent buffers sooner.
        resourceLimits: { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 3 },
      })
      return await pool.run(task, { name, signal: AbortSignal.timeout(TIME_LIMIT_MS) })
    } finally {
      const next = waiting.shift()
      if (next) next()
      else running--
    }
  }
}

// Images have their own lane, so that a long video or PDF never holds up a gallery.
const imageLane = lane()
const fileLane = lane()

async function laneFor(mimeType: string) {
  if (!mimeType.startsWith('image/')) return fileLane
  // sharp's libraries are unloaded with the last thread that uses them unless this one does too.
  await import('sharp')
  return imageLane
}

export async function cleanInWorker(task: CleanTask): Promise<CleanResult> {
  try {
    return await (
      await laneFor(task.claimedType)
    )<CleanResult>('clean', task)
  } catch (error) {
    const { name, code } = error as NodeJS.ErrnoException
    // A long video can be slow on a busy disk, and deserves another attempt.
    const tooSlow = name === 'AbortError' && task.kind !== 'video'
    if (!tooSlow && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error
    return { refusal: 'This file is too complex to check. Save a simpler copy and try again.' }
  }
}

export const stampInWorker = async (task: StampTask) =>
  (await laneFor(task.mimeType))<Uint8Array>('stamp', task)

/** A temporary file without a name: the system frees it even if the server is killed. */
export async function withScratchFile<Result>(use: (file: FileHandle) => Promise<Result>) {
  const path = join(tmpdir(), `offmarket-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  try {
    await unlink(path)
    return await use(file)
  } finally {
    await file.close()
  }
}
