import type { Attachment, Message } from './message'
import {
  heldByFiles,
  threadOf,
  type ChatState,
  type Failure,
  type Outgoing,
  type Thread,
} from './state'

/** A message as a conversation shows it, stored or not. */
export interface TimelineMessage {
  id: string
  /** Null until the server has it. */
  seq: number | null
  mine: boolean
  body: string
  mediaId: string | null
  attachment: Attachment | null
  /** It waits for its own file or an earlier message's, and can still be deleted. */
  held: boolean
  createdAt: string
  state: 'sending' | 'sent' | 'read' | 'failed'
  failure: Failure | null
}

interface Built {
  thread: Thread
  outbox: Outgoing[]
  stored: TimelineMessage[]
  rows: TimelineMessage[]
}

/** A selector whose result, and each row in it, keeps its identity until it changes. */
export function createTimeline(selfId: string) {
  const rowsBySource = new WeakMap<Message | Outgoing, TimelineMessage>()
  const built = new Map<string, Built>()

  function rowOf(source: Message | Outgoing, state: TimelineMessage['state'], held = false) {
    const known = rowsBySource.get(source)
    if (known?.state === state && known.held === held) return known
    const { id, body, mediaId, attachment, createdAt } = source
    const particulars =
      'seq' in source
        ? { seq: source.seq, mine: source.senderId === selfId, failure: null }
        : { seq: null, mine: true, failure: source.failure }
    const row = { id, body, mediaId, attachment, createdAt, state, held, ...particulars }
    rowsBySource.set(source, row)
    return row
  }

  const storedRowsOf = ({ messages, peerReadSeq }: Thread) =>
    messages.map((message) => {
      const read = message.senderId === selfId && message.seq <= peerReadSeq
      return rowOf(message, read ? 'read' : 'sent')
    })

  return (state: ChatState, conversationId: string): TimelineMessage[] => {
    const thread = threadOf(state, conversationId)
    const last = built.get(conversationId)
    if (last?.thread === thread && last.outbox === state.outbox) return last.rows

    const stored = last?.thread === thread ? last.stored : storedRowsOf(thread)
    const unsent = state.outbox.filter((entry) => entry.conversationId === conversationId)
    const held = heldByFiles(unsent)
    const waiting = unsent.map((entry) =>
      rowOf(entry, entry.failure ? 'failed' : 'sending', held.has(entry)),
    )
    const fresh = stored.concat(waiting)
    const unchanged =
      last?.rows.length === fresh.length && fresh.every((row, i) => row === last.rows[i])
    const rows = unchanged ? last.rows : fresh
    built.set(conversationId, { thread, outbox: state.outbox, stored, rows })
    return rows
  }
}
