import { createStore } from 'zustand/vanilla'
import type { ChatClient } from '../client'

interface ReaderState {
  /** The "new messages" line goes after this seq, and stays there once they are read. */
  newAfterSeq: number | null
  /** The other party's messages that have not been on screen. */
  unseen: number
}

type ReadableChat = Pick<ChatClient, 'store' | 'timeline' | 'thread' | 'markRead'>

/** Marks one open conversation as read, but only while its end is in front of someone. */
export function createReader(chat: ReadableChat, conversationId: string) {
  const store = createStore<ReaderState>(() => ({ newAfterSeq: null, unseen: 0 }))
  let opening = true

  function countUnseen(readSeq: number) {
    const messages = chat.timeline(chat.store.getState(), conversationId)
    const lastRead = messages.findLastIndex(({ seq }) => seq !== null && seq <= readSeq)
    return messages.slice(lastRead + 1).filter(({ mine }) => !mine).length
  }

  function update(watching: boolean) {
    const { status, readSeq, messages } = chat.thread(conversationId)
    const unseen = countUnseen(readSeq)
    store.setState({ unseen: watching ? 0 : unseen })
    // One message arriving in plain sight is not news, but a catch-up can fill the screen.
    if (opening || unseen > (watching ? 1 : 0))
      store.setState({ newAfterSeq: unseen > 0 ? readSeq : null })
    // The server may yet say that another device has read further.
    if (status === 'loading') return
    opening &&= status !== 'ready' && messages.length === 0
    if (watching) chat.markRead(conversationId)
  }

  // Known before the first paint, so that a list can open at the line.
  update(false)

  return {
    store,
    /** Follows the conversation until the returned function is called. */
    follow(watching: boolean): () => void {
      update(watching)
      return chat.store.subscribe((state, before) => {
        if (state.threads[conversationId] !== before.threads[conversationId]) update(watching)
      })
    },
  }
}
