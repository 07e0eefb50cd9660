/** The part of expo-file-system that the app uses, on a disk in memory. Uploads are really sent. */
import axios from 'axios'

export const disk = new Map<string, Buffer>()

/** Expo Go's own folder on Android, where a project may learn a file's size and nothing else. */
export const EXPO_GO_CACHE = 'file:///expo-go/cache'

function read(uri: string) {
  if (uri.startsWith(EXPO_GO_CACHE)) throw new Error("Missing 'READ' permission")
  return disk.get(uri)
}

class Entry {
  uri: string
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/')
  }
  create() {}
  get exists() {
    return disk.has(this.uri)
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0
  }
  write(bytes) {
    disk.set(this.uri, Buffer.from(bytes))
  }
  async arrayBuffer() {
    return Uint8Array.from(read(this.uri)).buffer
  }
  async copy(to) {
    disk.set(to.uri, read(this.uri))
  }
  async move(to) {
    disk.set(to.uri, read(this.uri))
    this.delete()
  }
  delete() {
    disk.delete(this.uri)
  }
  async upload(url, { httpMethod: method, headers }) {
    const request = { url, method, headers, data: disk.get(this.uri) }
    const { status, data } = await axios({ ...request, responseType: 'text', validateStatus: null })
    return { status, body: data }
  }
}

export { Entry as Directory, Entry as File }
export const Paths = { cache: new Entry('file:///cache'), document: new Entry('file:///kept') }
