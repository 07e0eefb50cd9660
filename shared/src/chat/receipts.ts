import type { Timer } from './backoff'
import type { Connection } from './socket'
import { newestSeq, threadOf, updateThread, type ChatStore } from './state'

const RESEND_AFTER_MS = 3000

/** Tells the server how far this account has read, until it confirms. */
export function createReceipts(store: ChatStore, connection: Connection, onStored: () => void) {
  const unconfirmed = new Map<string, number>()
  let timer: Timer | undefined

  function send(conversationId: string, seq: number) {
    unconfirmed.set(conversationId, seq)
    if (!connection.socket.connected) return
    connection.socket.emit('message:read', { conversationId, seq }, ({ error }) => {
      if (error?.retryable) return
      if (unconfirmed.get(conversationId) === seq) unconfirmed.delete(conversationId)
      onStored()
    })
    timer ??= setTimeout(resend, RESEND_AFTER_MS)
  }

  function resend() {
    clearTimeout(timer)
    timer = undefined
    unconfirmed.forEach((seq, conversationId) => send(conversationId, seq))
  }

  return {
    resend,

    markRead(conversationId: string) {
      const thread = threadOf(store.getState(), conversationId)
      const seq = newestSeq(thread)
      if (seq <= thread.readSeq) return
      updateThread(store, conversationId, () => ({ readSeq: seq }))
      send(conversationId, seq)
    },

    /** What was read offline before the app was closed shows as a server mark behind our own. */
    compare(conversationId: string, serverSeq: number) {
      const { readSeq } = threadOf(store.getState(), conversationId)
      if (serverSeq < readSeq && !unconfirmed.has(conversationId)) send(conversationId, readSeq)
    },

    stop() {
      clearTimeout(timer)
      unconfirmed.clear()
    },
  }
}
