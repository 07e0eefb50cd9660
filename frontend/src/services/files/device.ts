import { Directory, File, Paths } from 'expo-file-system'
import { Linking } from 'react-native'
import type { Job, LocalFile, Reply, Stash } from './types'

export const sizeOf = ({ uri }: Pick<LocalFile, 'uri' | 'blob'>) => new File(uri).size

export function stashOf(accountId: string): Stash {
  // Not the cache, where pickers leave their copies: the system may empty that at any time.
  const folder = new Directory(Paths.document, 'uploads', accountId)
  return {
    async keep(name, { uri, temporary }) {
      folder.create({ intermediates: true, idempotent: true })
      const source = new File(uri)
      // Only the app's own copy may be moved. Anything else is the seller's original.
      const transfer = temporary || uri.startsWith(Paths.cache.uri) ? 'move' : 'copy'
      await source[transfer](new File(folder, name), { overwrite: true })
    },
    async open(name, mimeType) {
      const file = new File(folder, name)
      return file.exists ? { uri: file.uri, mimeType, sizeBytes: file.size } : null
    },
    async drop(name) {
      const file = new File(folder, name)
      if (file.exists) file.delete()
    },
    async clear() {
      if (folder.exists) folder.delete()
    },
  }
}

/** Streams from disk, so that a long video never sits in memory. */
export async function putFile(url: string, file: LocalFile, job: Job): Promise<Reply> {
  const { status, body } = await new File(file.uri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    signal: job.signal,
    onProgress: ({ bytesSent }) => job.onProgress(bytesSent / file.sizeBytes),
  })
  return { status, text: body }
}

/** A phone runs one copy of the app, so nothing else can be at the same work. */
export const whileAlone = (_name: string, work: () => Promise<void>) => work()

export const openLink = async (url: string) => void (await Linking.openURL(url))
