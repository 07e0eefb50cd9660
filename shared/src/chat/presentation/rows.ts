import type { TimelineMessage } from '../timeline'

const GROUP_WITHIN_MS = 5 * 60_000

export type ChatRow =
  | { type: 'day'; key: string; at: string }
  | { type: 'new'; key: string }
  /** `endsGroup`: the next bubble is another person's, or came much later. */
  | { type: 'message'; key: string; message: TimelineMessage; endsGroup: boolean }

// Parsing a long history's dates again for each new message is what would make sending slow.
const moments = new WeakMap<TimelineMessage, { time: number; day: number }>()

function momentOf(message: TimelineMessage) {
  let moment = moments.get(message)
  if (!moment) {
    const date = new Date(message.createdAt)
    moment = { time: date.getTime(), day: date.setHours(0, 0, 0, 0) }
    moments.set(message, moment)
  }
  return moment
}

function continues(message: TimelineMessage, next: TimelineMessage | undefined) {
  return (
    next?.mine === message.mine && momentOf(next).time - momentOf(message).time < GROUP_WITHIN_MS
  )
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
  let day = oldestSeq > 1 ? momentOf(oldest).day : -Infinity
  let lineAfter = newAfterSeq !== null && newAfterSeq >= oldestSeq - 1 ? newAfterSeq : Infinity

  messages.forEach((message, index) => {
    // Unsent messages carry the device's time, which may lie before the server's last.
    if (momentOf(message).day > day) {
      day = momentOf(message).day
      rows.push({ type: 'day', key: `day-${day}`, at: message.createdAt })
    }
    if (!message.mine && (message.seq ?? 0) > lineAfter) {
      lineAfter = Infinity
      rows.push({ type: 'new', key: 'new' })
    }
    const endsGroup = !continues(message, messages[index + 1])
    rows.push({ type: 'message', key: message.id, message, endsGroup })
  })
  return rows
}
