import type { StoreApi } from 'zustand/vanilla'
import type { Attachment, Message } from './message'

/** A message that the server has not acknowledged. */
export interface Outgoing {
  id: string
  conversationId: string
  body: string
  mediaId: string | null
  attachment: Attachment | null
  /** Its file is still in the device's upload queue, so it has never been transmitted. */
  awaitsFile?: boolean
  createdAt: string
  /** Null while it is being sent. */
  failure: Failure | null
}

export interface Failure {
  /** `timeout`, `upload`, or the code of the server's refusal. */
  code: string
  /** Shown as it is. */
  message: string
  /** Shared by messages that failed together, which are retried together to keep their order. */
  group: string
}

export interface Thread {
  /** An unbroken run of seq that ends at the newest message known. */
  messages: Message[]
  /** How far this account has read. */
  readSeq: number
  peerReadSeq: number
  /**
   * The latest fetch, or `loading` while one is owed. Cached messages are there to show whatever it
   * says; `gone` is a 404 or 403.
   */
  status: 'loading' | 'ready' | 'error' | 'gone'
  older: 'idle' | 'loading' | 'error'
}

export interface ChatState {
  /** What the device had stored has been read. */
  ready: boolean
  threads: Record<string, Thread>
  /** Oldest first. */
  outbox: Outgoing[]
  drafts: Record<string, string>
  /** The device could not store the outbox or drafts, so they would not survive a restart. */
  storageFailed: boolean
}

export type ChatStore = StoreApi<ChatState>

const EMPTY_THREAD: Thread = {
  messages: [],
  readSeq: 0,
  peerReadSeq: 0,
  status: 'loading',
  older: 'idle',
}

export const threadOf = (state: ChatState, conversationId: string): Thread =>
  state.threads[conversationId] ?? EMPTY_THREAD

export const hasOlder = (thread: Thread): boolean => (thread.messages[0]?.seq ?? 1) > 1

export const newestSeq = (thread: Thread): number => thread.messages.at(-1)?.seq ?? 0

/** Messages that wait for their file, and those queued behind one. */
export function heldByFiles(outbox: Outgoing[]): Set<Outgoing> {
  const waiting = new Set<string>()
  const held = outbox.filter(({ conversationId, failure, awaitsFile }) => {
    if (!failure && awaitsFile) waiting.add(conversationId)
    return !failure && waiting.has(conversationId)
  })
  return new Set(held)
}

export function updateThread(
  store: ChatStore,
  conversationId: string,
  change: (thread: Thread) => Partial<Thread>,
) {
  store.setState((state) => {
    const thread = threadOf(state, conversationId)
    return { threads: { ...state.threads, [conversationId]: { ...thread, ...change(thread) } } }
  })
}
