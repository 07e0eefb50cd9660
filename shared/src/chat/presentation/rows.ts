import type { TimelineMessage } from '../timeline'

const GROUP_WITHIN_MS = 5 * 60_000

export type ChatRow =
  | { type: 'day'; key: string; at: string }
  | { type: 'new'; key: string }
  /** `endsGroup`: the next bubble is another person's, or came much later. */
  | { type: 'message'; key: string; message: TimelineMessage; endsGroup: boolean; last: boolean }

type MessageRow = Extract<ChatRow, { type: 'message' }>

interface Known {
  time: number
  day: number
  /** The row made last, and the message that then came after it. */
  made?: { row: MessageRow; next: TimelineMessage | undefined }
}

// Parsing a long history's dates and drawing its rows again is what would make sending slow.
const known = new WeakMap<TimelineMessage, Known>()

function factsOf(message: TimelineMessage) {
  let facts = known.get(message)
  if (!facts) {
    const date = new Date(message.createdAt)
    facts = { time: date.getTime(), day: date.setHours(0, 0, 0, 0) }
    known.set(message, facts)
  }
  return facts
}

function rowOf(message: TimelineMessage, facts: Known, next: TimelineMessage | undefined) {
  if (!facts.made || facts.made.next !== next) {
    const continues =
      next?.mine === message.mine && factsOf(next).time - facts.time < GROUP_WITHIN_MS
    const row: MessageRow = {
      type: 'message',
      key: message.id,
      message,
      endsGroup: !continues,
      last: !next,
    }
    facts.made = { row, next }
  }
  return facts.made.row
}

/**
 * A conversation's rows, by the device's days, with the "new messages" line after `newAfterSeq`.
 * Loading older messages only ever adds rows in front, which lets a list hold its position.
 */
export function rowsOf(messages: TimelineMessage[], newAfterSeq: number | null): ChatRow[] {
  const rows: ChatRow[] = []
  const [oldest] = messages
  if (!oldest) return rows

  const oldestSeq = oldest.seq ?? 1
  // With older messages still to load, it is not known where the top day or the unread ones start.
  let day = oldestSeq > 1 ? factsOf(oldest).day : -Infinity
  let lineAfter = newAfterSeq !== null && newAfterSeq >= oldestSeq - 1 ? newAfterSeq : Infinity

  messages.forEach((message, index) => {
    const facts = factsOf(message)
    // Unsent messages carry the device's time, which may lie before the server's last.
    if (facts.day > day) {
      day = facts.day
      rows.push({ type: 'day', key: `day-${day}`, at: message.createdAt })
    }
    if (!message.mine && (message.seq ?? 0) > lineAfter) {
      lineAfter = Infinity
      rows.push({ type: 'new', key: 'new' })
    }
    rows.push(rowOf(message, facts, messages[index + 1]))
  })
  return rows
}
