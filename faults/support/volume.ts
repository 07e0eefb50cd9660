import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { rm, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { stop } from '../../bench/support/processes'
import { scope } from './run'

const OWN_MOUNTS = ['--user', '--map-root-user', '--mount']

/** Needs Linux with user namespaces. */
export const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'true']).status === 0

/** A small disk in memory. It is mounted for one child process only, and goes with it. */
export async function smallVolume(megabytes: number) {
  const point = await scope.folder()
  const mount = `mount -t tmpfs -o size=${megabytes}m faults "$0" && echo mounted && exec cat`
  const holder = spawn('unshare', [...OWN_MOUNTS, 'sh', '-c', mount, point])
  scope.defer(() => stop(holder))
  await Promise.race([once(holder.stdout, 'data'), once(holder, 'exit')])
  const path = `/proc/${holder.pid}/root${point}`
  const { blocks, bsize } = await statfs(path)
  if (blocks * bsize !== megabytes * 2 ** 20) throw new Error('The small volume was not mounted')

  const ballast = join(path, 'ballast')
  const everything = Array(megabytes).fill(Buffer.alloc(2 ** 20))
  return {
    path,
    fill: () =>
      writeFile(ballast, everything, { flag: 'a' }).catch((error) => {
        if (error.code !== 'ENOSPC') throw error
      }),
    free: () => rm(ballast),
  }
}
