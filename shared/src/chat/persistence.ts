import type { DeviceStorage } from '../storage'
import type { Timer } from './backoff'
import type { ChatState, ChatStore, Outgoing, Thread } from './state'

const FORMAT = 1
const SAVE_DELAY_MS = 400
const CACHED_MESSAGES = 50
const CACHED_THREADS = 30
/** In characters. Android gives the whole app 6 MB, and unsent work must always fit. */
const CACHE_BUDGET = 400_000

type Unsent = Pick<ChatState, 'outbox' | 'drafts'>
type CachedThreads = Record<string, Pick<Thread, 'messages' | 'readSeq' | 'peerReadSeq'>>

function recentThreads(threads: ChatState['threads']): CachedThreads {
  const lastTime = (thread: Thread) => Date.parse(thread.messages.at(-1)?.createdAt ?? '')
  const newest = Object.entries(threads)
    .filter(([, thread]) => thread.messages.length > 0)
    .sort(([, a], [, b]) => lastTime(b) - lastTime(a))
    .slice(0, CACHED_THREADS)
  const cached: CachedThreads = {}
  let size = 0
  for (const [id, { messages, readSeq, peerReadSeq }] of newest) {
    const thread = { messages: messages.slice(-CACHED_MESSAGES), readSeq, peerReadSeq }
    size += JSON.stringify(thread).length
    if (size > CACHE_BUDGET) break
    cached[id] = thread
  }
  return cached
}

/** Keeps one account's outbox, drafts and recent messages on the device. */
export function persistChat(
  store: ChatStore,
  storage: DeviceStorage,
  accountId: string,
  keepsRecent: boolean,
) {
  // Another browser tab may store under the same key, so only what this one touched is overwritten.
  const ownMessages = new Set<string>()
  const editedDrafts = new Set<string>()
  let unsentChanged = false
  let cacheChanged = false
  let caching = keepsRecent
  let timer: Timer | undefined

  async function read<Data>(name: string): Promise<Data | undefined> {
    const stored = await storage.getItem(`chat.${name}.${accountId}`)
    try {
      const { format, data } = JSON.parse(stored ?? '{}')
      return format === FORMAT ? data : undefined
    } catch {
      return undefined
    }
  }

  const write = (name: string, data: unknown) =>
    storage.setItem(`chat.${name}.${accountId}`, JSON.stringify({ format: FORMAT, data }))

  async function restore() {
    const [unsent, cached] = await Promise.all([
      read<Unsent>('unsent').catch(() => undefined),
      read<CachedThreads>('recent').catch(() => undefined),
    ])
    const threads = Object.entries(cached ?? {}).map(([id, thread]): [string, Thread] => [
      id,
      { ...thread, status: 'loading', older: 'idle' },
    ])
    store.setState((state) => ({
      ready: true,
      threads: { ...Object.fromEntries(threads), ...state.threads },
      outbox: [...(unsent?.outbox ?? []), ...state.outbox],
      drafts: { ...unsent?.drafts, ...state.drafts },
    }))
  }

  async function writeUnsent() {
    if (!unsentChanged) return
    const stored = await read<Unsent>('unsent')
    unsentChanged = false
    const { outbox, drafts } = store.getState()
    const foreign = (entry: Outgoing) => !ownMessages.has(entry.id)
    const edits = [...editedDrafts].map((id) => [id, drafts[id] || undefined])
    await write('unsent', {
      outbox: [...(stored?.outbox.filter(foreign) ?? []), ...outbox],
      drafts: { ...stored?.drafts, ...Object.fromEntries(edits) },
    })
    if (store.getState().storageFailed) store.setState({ storageFailed: false })
  }

  async function writeCache() {
    if (!cacheChanged) return
    cacheChanged = false
    await write('recent', caching ? recentThreads(store.getState().threads) : {})
  }

  const restored = restore()
  let writing = restored

  function saveUnsent() {
    writing = writing.then(writeUnsent).catch(() => {
      unsentChanged = true
      store.setState({ storageFailed: true })
    })
    return writing
  }

  function flush() {
    clearTimeout(timer)
    timer = undefined
    // The cache can be fetched again, so failing to store it is no loss.
    writing = saveUnsent()
      .then(writeCache)
      .catch(() => undefined)
    return writing
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (state.outbox !== before.outbox) {
      state.outbox.forEach((entry) => ownMessages.add(entry.id))
      unsentChanged = true
      void saveUnsent()
    }
    if (caching && state.threads !== before.threads) {
      cacheChanged = true
      timer ??= setTimeout(flush, SAVE_DELAY_MS)
    }
  })

  return {
    restored,
    saveUnsent,
    flush,
    setDraft(conversationId: string, text: string) {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text } }))
      editedDrafts.add(conversationId)
      unsentChanged = true
      timer ??= setTimeout(flush, SAVE_DELAY_MS)
    },
    stop(signedOut: boolean) {
      unsubscribe()
      if (caching && signedOut) {
        caching = false
        cacheChanged = true
      }
      return flush()
    },
  }
}
