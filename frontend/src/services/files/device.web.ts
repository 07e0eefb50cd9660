import axios from 'axios'
import { clear, createStore, del, get, set } from 'idb-keyval'
import type { Job, LocalFile, Reply, Stash } from './types'

// A large upload may take long, but one that has stopped moving is given up.
const STALL_MS = 60_000

export const sizeOf = ({ blob }: Pick<LocalFile, 'uri' | 'blob'>) => blob?.size ?? 0

export function stashOf(accountId: string): Stash {
  const store = createStore(`offmarket-uploads-${accountId}`, 'files')
  // What the browser refuses to store, as in a private window, still uploads while the page is open.
  const unstored = new Map<string, Blob>()
  const urls = new Map<string, string>()
  return {
    async keep(name, { blob }) {
      if (blob) await set(name, blob, store).catch(() => unstored.set(name, blob))
    },
    async open(name, mimeType) {
      const blob = unstored.get(name) ?? (await get<Blob>(name, store))
      if (!blob) return null
      const uri = urls.get(name) ?? URL.createObjectURL(blob)
      urls.set(name, uri)
      return { uri, blob, mimeType, sizeBytes: blob.size }
    },
    async drop(name) {
      URL.revokeObjectURL(urls.get(name) ?? '')
      urls.delete(name)
      if (!unstored.delete(name)) await del(name, store)
    },
    clear: () => clear(store),
  }
}

export async function putFile(url: string, file: LocalFile, job: Job): Promise<Reply> {
  const request = new AbortController()
  const stop = () => request.abort()
  let stall = setTimeout(stop, STALL_MS)
  job.signal.addEventListener('abort', stop)
  try {
    const { status, data } = await axios.put<string>(url, file.blob, {
      headers: { 'Content-Type': 'application/octet-stream' },
      responseType: 'text',
      validateStatus: null,
      signal: request.signal,
      onUploadProgress({ loaded }) {
        clearTimeout(stall)
        stall = setTimeout(stop, STALL_MS)
        job.onProgress(loaded / file.sizeBytes)
      },
    })
    return { status, text: data }
  } finally {
    clearTimeout(stall)
    job.signal.removeEventListener('abort', stop)
  }
}

/** Keeps two tabs from the same work. Pages served without TLS have no locks, and may overlap. */
export async function whileAlone(name: string, work: () => Promise<void>) {
  await (window.isSecureContext ? navigator.locks.request(name, work) : work())
}

/** Documents answer as downloads, so the app stays open. */
export const openLink = async (url: string) => window.location.assign(url)
