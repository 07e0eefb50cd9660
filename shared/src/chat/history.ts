import type { History } from '../api/conversations'
import { ApiError } from '../api/errors'
import { MAX_PAGE_SIZE } from '../api/page'
import { backoffDelay, type Timer } from './backoff'
import type { Message } from './message'
import { joinRuns } from './runs'
import { hasOlder, newestSeq, threadOf, updateThread, type ChatStore, type Thread } from './state'

const PAGE_SIZE = 50
/** Further behind than this, a thread starts again from its newest page. */
const MAX_CATCH_UP = 500

export type FetchHistory = (
  conversationId: string,
  query: { limit: number; afterSeq?: number; beforeSeq?: number },
) => Promise<History>

/** Whether the newest page denies a message that was stored before it, as after a restore from backup. */
function hasLost({ items }: History, { id, seq }: Message) {
  if ((items.at(-1)?.seq ?? 0) < seq) return true
  return items.some((message) => message.seq === seq && message.id !== id)
}

/** Keeps each thread an unbroken run of seq, whatever order pages and events arrive in. */
export function createHistory(
  store: ChatStore,
  restored: Promise<void>,
  fetchHistory: FetchHistory,
) {
  const syncing = new Map<string, { again: boolean; done: Promise<void> }>()
  const retries = new Map<string, Timer>()
  /** Acknowledged or pushed messages that wait for a gap before them to be filled. */
  const early = new Map<string, Message[]>()
  let stopped = false

  const thread = (conversationId: string) => threadOf(store.getState(), conversationId)

  /** One change of state, so that a bubble is never shown twice or not at all. */
  function commit(conversationId: string, change: Partial<Thread>, arrived: Message[]) {
    const ids = new Set(arrived.map((message) => message.id))
    store.setState((state) => {
      const outbox = state.outbox.filter((entry) => !ids.has(entry.id))
      const changed = { ...threadOf(state, conversationId), ...change }
      return {
        threads: { ...state.threads, [conversationId]: changed },
        outbox: outbox.length === state.outbox.length ? state.outbox : outbox,
      }
    })
  }

  function append(message: Message): boolean {
    const messages = joinRuns(thread(message.conversationId).messages, [message])
    const isOld = message.seq <= newestSeq(thread(message.conversationId))
    if (!messages && !isOld) return false
    commit(message.conversationId, messages ? { messages } : {}, [message])
    return true
  }

  function appendEarly(conversationId: string) {
    const waiting = (early.get(conversationId) ?? []).sort((a, b) => a.seq - b.seq)
    early.set(
      conversationId,
      waiting.filter((message) => !append(message)),
    )
  }

  function takePage(conversationId: string, page: History, messages: Message[]) {
    const { readSeq, peerReadSeq } = thread(conversationId)
    const marks = {
      readSeq: Math.max(readSeq, page.readSeq),
      peerReadSeq: Math.max(peerReadSeq, page.peerReadSeq),
    }
    commit(conversationId, { messages, ...marks }, page.items)
  }

  async function catchUp(conversationId: string) {
    await restored
    const lastKnown = thread(conversationId).messages.at(-1)
    const newest = await fetchHistory(conversationId, { limit: PAGE_SIZE })
    if (lastKnown && hasLost(newest, lastKnown)) {
      commit(conversationId, { messages: [], readSeq: 0, peerReadSeq: 0 }, [])
    }
    const firstSeq = newest.items[0]?.seq ?? 1
    const missing = () => firstSeq - newestSeq(thread(conversationId)) - 1
    while (thread(conversationId).messages.length && missing() > 0 && missing() <= MAX_CATCH_UP) {
      const afterSeq = newestSeq(thread(conversationId))
      const page = await fetchHistory(conversationId, { limit: MAX_PAGE_SIZE, afterSeq })
      const joined = joinRuns(thread(conversationId).messages, page.items)
      if (!joined || !page.items.length) break
      takePage(conversationId, page, joined)
    }
    const known = thread(conversationId).messages
    const joined = joinRuns(known, newest.items)
    if (!joined && missing() < 0) {
      early.set(conversationId, [...(early.get(conversationId) ?? []), ...known])
    }
    takePage(conversationId, newest, joined ?? newest.items)
    appendEarly(conversationId)
    if (early.get(conversationId)?.length) void sync(conversationId)
    updateThread(store, conversationId, () => ({ status: 'ready' }))
  }

  function fail(conversationId: string, error: unknown, failures: number) {
    if (error instanceof ApiError && (error.status === 404 || error.status === 403)) {
      const ownMessages = early.get(conversationId) ?? []
      early.delete(conversationId)
      return commit(conversationId, { status: 'gone', messages: [] }, ownMessages)
    }
    updateThread(store, conversationId, () => ({ status: 'error' }))
    if (stopped || (error instanceof ApiError && !error.retryable)) return
    const retry = () => void sync(conversationId, failures + 1)
    retries.set(conversationId, setTimeout(retry, backoffDelay(failures)))
  }

  /** Never rejects. A call during a fetch causes one more, since that fetch may be out of date. */
  function sync(conversationId: string, failures = 0): Promise<void> {
    const running = syncing.get(conversationId)
    if (running) {
      running.again = true
      return running.done
    }
    clearTimeout(retries.get(conversationId))
    const run = { again: false, done: Promise.resolve() }
    syncing.set(conversationId, run)
    run.done = catchUp(conversationId)
      .catch((error: unknown) => fail(conversationId, error, failures))
      .then(() => {
        syncing.delete(conversationId)
        if (run.again && !stopped) return sync(conversationId, failures)
      })
    return run.done
  }

  return {
    sync,

    receive(message: Message) {
      const { conversationId } = message
      if (append(message)) return appendEarly(conversationId)
      early.set(conversationId, [...(early.get(conversationId) ?? []), message])
      void sync(conversationId)
    },

    async loadOlder(conversationId: string) {
      const current = thread(conversationId)
      if (!hasOlder(current) || current.older === 'loading') return
      updateThread(store, conversationId, () => ({ older: 'loading' }))
      const query = { limit: PAGE_SIZE, beforeSeq: current.messages[0]?.seq }
      const page = await fetchHistory(conversationId, query).catch(() => null)
      const known = thread(conversationId).messages
      const joined = page && known.length > 0 && joinRuns(known, page.items)
      if (joined) takePage(conversationId, page, joined)
      updateThread(store, conversationId, () => ({ older: page ? 'idle' : 'error' }))
    },

    stop() {
      stopped = true
      retries.forEach(clearTimeout)
    },
  }
}
