import { createStore } from 'zustand/vanilla'
import type { ApiClient } from '../api/client'
import { listInvestorMessages, listMessages } from '../api/conversations'
import { ApiError } from '../api/errors'
import type { DeviceStorage } from '../storage'
import type { Timer } from './backoff'
import type { ConversationUpdate, SendAck, ServerEvents } from './events'
import { createHistory } from './history'
import { messageProblem, type Attachment } from './message'
import { createOutbox } from './outbox'
import { persistChat } from './persistence'
import { createReceipts } from './receipts'
import type { Connection } from './socket'
import { threadOf, updateThread, type ChatState } from './state'
import { createTimeline } from './timeline'
import { createUploadWaits } from './uploads'

const INBOX_REFRESH_MS = 300
/** A server process that dies between storing a message and announcing it leaves no other trace. */
const RECHECK_MS = 45_000

export interface ChatClientOptions {
  role: 'seller' | 'investor'
  /** The signed-in seller's or investor's id. Stored data is kept under it. */
  selfId: string
  api: Pick<ApiClient, 'call'>
  connection: Connection
  storage: DeviceStorage
  /** False keeps only unsent work on the device, for a client that cannot open offline anyway. */
  keepsRecent?: boolean
  /** Makes a UUID. */
  newId(): string
  /** Conversation records or unread counts are out of date. Called at most every 300 ms. */
  onInboxChange?(): void
  /** How long an acknowledgement may take before the message is sent again. */
  resendAfterMs?: number
}

export interface OutgoingFile extends Attachment {
  mediaId: string
  /** It is still in the queue that `followUploads` was given. */
  uploading?: boolean
}

export type ChatClient = ReturnType<typeof createChatClient>

/** Calls `action` at once, and once more after `intervalMs` if it was asked for in between. */
function throttled(action: () => void, intervalMs: number) {
  let timer: Timer | undefined
  let asked = false
  function request() {
    asked = timer !== undefined
    if (asked) return
    timer = setTimeout(() => {
      timer = undefined
      if (asked) request()
    }, intervalMs)
    action()
  }
  return { request, cancel: () => clearTimeout(timer) }
}

/** One account's messages, outbox and drafts, outside any UI framework. */
export function createChatClient(options: ChatClientOptions) {
  const { role, selfId, api, connection, keepsRecent = true, resendAfterMs = 5000 } = options
  const { socket } = connection
  const store = createStore<ChatState>(() => ({
    ready: false,
    threads: {},
    outbox: [],
    drafts: {},
    storageFailed: false,
  }))
  const viewers = new Map<string, number>()

  const inbox = throttled(() => options.onInboxChange?.(), INBOX_REFRESH_MS)
  const persistence = persistChat(store, options.storage, selfId, keepsRecent)
  const uploads = createUploadWaits(store)
  const outbox = createOutbox({
    store,
    connection,
    resendAfterMs,
    uploads,
    save: persistence.saveUnsent,
  })
  const receipts = createReceipts(store, connection, inbox.request)
  const history = createHistory(store, persistence.restored, async (id, query) => {
    const endpoint = role === 'seller' ? listMessages : listInvestorMessages
    const page = await api.call(endpoint, { params: { id }, query })
    receipts.compare(id, page.readSeq)
    return page
  })

  /** Open threads, and those with a timed-out message, which the server may turn out to have. */
  function syncWatched() {
    const doubtful = store.getState().outbox.filter((entry) => entry.failure?.code === 'timeout')
    const ids = new Set([...viewers.keys(), ...doubtful.map((entry) => entry.conversationId)])
    ids.forEach((id) => void history.sync(id))
  }

  function onConnect() {
    receipts.resend()
    void persistence.restored.then(syncWatched)
    inbox.request()
  }

  /** A closed thread misses messages from now on, and must not open as if it had them all. */
  function doubtClosedThreads() {
    for (const [id, { status }] of Object.entries(store.getState().threads)) {
      if (viewers.has(id) || status === 'loading' || status === 'gone') continue
      updateThread(store, id, () => ({ status: 'loading' }))
    }
  }

  function onAck(ack: SendAck) {
    if ('message' in ack) history.receive(ack.message)
    else if (ack.id) outbox.refused(ack.id, ack.error)
    inbox.request()
  }

  function onUpdate({ messages }: ConversationUpdate) {
    if (store.getState().ready) messages.forEach(history.receive)
    inbox.request()
  }

  const onRead: ServerEvents['message:read'] = ({ conversationId, seq, readerId }) => {
    const mark = readerId === selfId ? 'readSeq' : 'peerReadSeq'
    if (store.getState().threads[conversationId]) {
      updateThread(store, conversationId, (thread) => ({ [mark]: Math.max(thread[mark], seq) }))
    }
    if (readerId === selfId) inbox.request()
  }

  // A conversation may have been hidden or restored, or a file in it removed.
  const onRecordsChanged: ServerEvents['records:changed'] = ({ subjects }) => {
    if (subjects.includes('conversations')) syncWatched()
  }

  function listen(method: 'on' | 'off') {
    socket[method]('connect', onConnect)
    socket[method]('disconnect', doubtClosedThreads)
    socket[method]('message:ack', onAck)
    socket[method]('conversation:update', onUpdate)
    socket[method]('message:read', onRead)
    socket[method]('conversation:blocked', inbox.request)
    socket[method]('records:changed', onRecordsChanged)
  }
  listen('on')
  const recheck = setInterval(() => socket.connected && syncWatched(), RECHECK_MS)

  return {
    store,
    /** A selector: the conversation's messages, oldest first, then those not yet sent. */
    timeline: createTimeline(selfId),

    /** Keeps a conversation up to date until the returned function is called. */
    open(conversationId: string): () => void {
      viewers.set(conversationId, (viewers.get(conversationId) ?? 0) + 1)
      void history.sync(conversationId)
      return () => {
        const left = (viewers.get(conversationId) ?? 1) - 1
        if (left > 0) viewers.set(conversationId, left)
        else viewers.delete(conversationId)
        if (!socket.connected) doubtClosedThreads()
      }
    },
    refresh: (conversationId: string) => history.sync(conversationId),
    loadOlder: history.loadOlder,
    markRead: receipts.markRead,

    /** Shows the message at once, clears the draft and returns the id. Throws if the body is bad. */
    send(conversationId: string, body: string, file?: OutgoingFile): string {
      const problem = messageProblem(body)
      if (problem) throw new ApiError(400, 'invalid', problem, { body: problem })
      const id = options.newId().toLowerCase()
      persistence.setDraft(conversationId, '')
      void outbox.add({
        id,
        conversationId,
        body,
        mediaId: file?.mediaId ?? null,
        attachment: file ? { kind: file.kind, docType: file.docType } : null,
        awaitsFile: file?.uploading,
        createdAt: new Date().toISOString(),
        failure: null,
      })
      return id
    },
    /** Sends a failed message again under the same id. */
    retry: outbox.retry,
    /** Drops a message that has failed or still waits for a file, and says whether it could. */
    discard: outbox.discard,
    /** Sends messages as their files finish uploading, until the returned function is called. */
    followUploads: uploads.follow,

    setDraft: persistence.setDraft,
    thread: (conversationId: string) => threadOf(store.getState(), conversationId),
    /** Stores everything now, as before the app goes to the background. */
    flush: persistence.flush,

    /** Unsent work stays on the device, and after a sign-out nothing else. The connection is its opener's to close. */
    close({ signedOut = false } = {}): Promise<void> {
      listen('off')
      clearInterval(recheck)
      outbox.stop()
      history.stop()
      receipts.stop()
      inbox.cancel()
      return persistence.stop(signedOut)
    },
  }
}
