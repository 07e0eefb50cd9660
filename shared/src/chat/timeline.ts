import type { Attachment, Message } from './message'
import { threadOf, type ChatState, type Failure, type Outgoing, type Thread } from './state'

/** A message as a conversation shows it, stored or not. */
export interface TimelineMessage {
  id: string
  /** Null until the server has it. */
  seq: number | null
  mine: boolean
  body: string
  mediaId: string | null
  attachment: Attachment | null
  awaitsFile?: boolean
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

  function rowOf(source: Message | Outgoing, state: TimelineMessage['state']) {
    const known = rowsBySource.get(source)
    if (known?.state === state) return known
    const { id, body, mediaId, attachment, createdAt } = source
    const particulars =
      'seq' in source
        ? { seq: source.seq, mine: source.senderId === selfId, failure: null }
        : { seq: null, mine: true, failure: source.failure, awaitsFile: source.awaitsFile }
    const row = { id, body, mediaId, attachment, createdAt, state, ...particulars }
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
    const waiting = state.outbox
      .filter((entry) => entry.conversationId === conversationId)
      .map((entry) => rowOf(entry, entry.failure ? 'failed' : 'sending'))
    const fresh = stored.concat(waiting)
    const unchanged =
      last?.rows.length === fresh.length && fresh.every((row, i) => row === last.rows[i])
    const rows = unchanged ? last.rows : fresh
    built.set(conversationId, { thread, outbox: state.outbox, stored, rows })
    return rows
  }
}
