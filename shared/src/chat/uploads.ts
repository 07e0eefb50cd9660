import type { ChatStore, Outgoing } from './state'

const BEHIND_FAILED_FILE = 'Not sent: a file before it did not upload.'

/** The device's queue of files, which must outlast a restart as the outbox does. */
export interface UploadQueue {
  /** Undefined once the file has left the queue. */
  find(mediaId: string): { problem?: { message: string } } | undefined
  retry(mediaId: string): void
  cancel(mediaId: string): void
  subscribe(onChange: () => void): () => void
}

export type UploadWaits = ReturnType<typeof createUploadWaits>

/** Releases each message that waits for its file, or fails it, as that upload ends. */
export function createUploadWaits(store: ChatStore) {
  let followed: UploadQueue | undefined

  const uploadOf = ({ awaitsFile, mediaId }: Outgoing) =>
    awaitsFile && mediaId ? followed?.find(mediaId) : undefined

  function settle() {
    const { outbox } = store.getState()
    const failedGroups = new Map<string, string>()
    const settled = outbox.map((before) => {
      const upload = uploadOf(before)
      const entry = before.awaitsFile && !upload ? { ...before, awaitsFile: false } : before
      // Messages queued behind it fail with it: sent alone, they would overtake it.
      const group = failedGroups.get(entry.conversationId) ?? (upload?.problem && entry.id)
      if (entry.failure || !group) return entry
      failedGroups.set(entry.conversationId, group)
      const message = upload?.problem ? `Not sent. ${upload.problem.message}` : BEHIND_FAILED_FILE
      return { ...entry, failure: { code: 'upload', message, group } }
    })
    if (settled.some((entry, i) => entry !== outbox[i])) store.setState({ outbox: settled })
  }

  return {
    follow(queue: UploadQueue): () => void {
      followed = queue
      const subscriptions = [
        queue.subscribe(() => settle()),
        store.subscribe((state, before) => state.outbox !== before.outbox && settle()),
      ]
      settle()
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },

    retry(entry: Outgoing) {
      if (entry.mediaId && uploadOf(entry)?.problem) followed?.retry(entry.mediaId)
    },

    cancel(entry: Outgoing) {
      if (entry.mediaId && uploadOf(entry)) followed?.cancel(entry.mediaId)
    },
  }
}
