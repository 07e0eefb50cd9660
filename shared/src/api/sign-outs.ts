import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import type { DeviceStorage } from '../storage'
import { signOut } from './accounts'
import type { ApiClient } from './client'
import { ApiError } from './errors'

const KEY = 'offmarket.sign-outs.v1'
const RETRY_MS = 30_000

/**
 * Sign-outs that the server has yet to hear of. Only a token's hash waits on the device: that can
 * end the sign-in, and is of no use to whoever has the device next.
 */
export function createSignOuts(api: Pick<ApiClient, 'call'>, storage: DeviceStorage) {
  const waiting = new Set<string>()
  let retry: ReturnType<typeof setTimeout> | undefined

  const stored = async () => (await storage.getItem(KEY))?.split(' ').filter(Boolean) ?? []
  const change = async (edit: (hashes: string[]) => string[]) =>
    storage.setItem(KEY, edit(await stored()).join(' '))
  // Without storage, a sign-out is still delivered while the app stays open.
  const ignore = () => undefined

  async function deliverOne(refreshTokenSha256: string) {
    try {
      await api.call(signOut, { body: { refreshTokenSha256 } })
    } catch (error) {
      if (error instanceof ApiError && error.retryable) {
        clearTimeout(retry)
        retry = setTimeout(() => void deliver(), RETRY_MS)
        return
      }
    }
    waiting.delete(refreshTokenSha256)
    await change((hashes) => hashes.filter((hash) => hash !== refreshTokenSha256)).catch(ignore)
  }

  /** Call it at start and when the network returns. Never rejects. */
  async function deliver() {
    clearTimeout(retry)
    const hashes = new Set([...waiting, ...((await stored().catch(ignore)) ?? [])])
    for (const hash of hashes) await deliverOne(hash)
  }

  return {
    deliver,
    /** Resolves once it is noted, without waiting for the server. */
    async add(refreshToken: string) {
      const hash = bytesToHex(sha256(utf8ToBytes(refreshToken)))
      waiting.add(hash)
      await change((hashes) => [...hashes, hash]).catch(ignore)
    },
  }
}
