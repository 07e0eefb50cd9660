import type { SendAck } from '@offmarket/shared/chat/events'
import { sql } from 'drizzle-orm'
import type { JsonText } from '../../adapters/events'
import type { Context } from '../context'
import { REFUSALS } from './refusals'
import { announce, answerRepeat, sendUnderLock } from './send'
import { encodeSends, sendStatement, type Outcome, type Send } from './statement'

const SMALL_BATCH = 32
const MAX_BATCH = 500
/** While the database commits one batch, this process delivers the last and gathers the next. */
const MAX_BATCHES_IN_FLIGHT = 2
/** After this many, the lock or first answer is likely past, and the rest try a batch again. */
const MAX_TAKEN_SINGLY = 10
const MAX_WAITING = 20_000

export interface QueuedSend extends Send {
  /** Called exactly once. */
  acknowledge(ack: SendAck, encoded?: JsonText): void
}

/**
 * Commits the sends that arrive together in one statement, and so with one sync to disk. Nothing
 * waits for company: a lone send leaves at once, and batches grow only while the database is busy.
 * A conversation is in one batch at a time, which keeps its sends in the order they came.
 */
export function createSendQueue(ctx: Context) {
  const commit = ctx.prepare<{ outcomes: Outcome[] }>(
    'send_messages',
    sendStatement(sql.placeholder('sends'), sql.placeholder('now'), false),
  )
  const busy = new Set<string>()
  let waiting: QueuedSend[] = []
  let inFlight = 0
  let scheduled = false

  function takeBatch() {
    // One batch of everything would leave a database server and this process idle by turns.
    const share = ctx.settings.databaseUrl ? Math.ceil(waiting.length / 3) : waiting.length
    const size = Math.min(MAX_BATCH, Math.max(SMALL_BATCH, share))
    const batch: QueuedSend[] = []
    const ids = new Set<string>()
    const heldBack = new Set<string>()
    waiting = waiting.filter((send) => {
      const { id, conversationId } = send
      if (batch.length === size || busy.has(conversationId)) return true
      if (ids.has(id)) heldBack.add(conversationId)
      if (heldBack.has(conversationId)) return true
      ids.add(id)
      batch.push(send)
      return false
    })
    for (const send of batch) busy.add(send.conversationId)
    return batch
  }

  function dispatch() {
    while (inFlight < MAX_BATCHES_IN_FLIGHT && waiting.length > 0) {
      const batch = takeBatch()
      if (batch.length === 0) return
      void run(batch)
    }
  }

  async function settle(send: QueuedSend, answer: Promise<SendAck>) {
    const ack = await answer.catch((err: unknown) => {
      ctx.log.error({ err }, 'A message could not be stored')
      return { id: send.id, error: REFUSALS.unavailable }
    })
    send.acknowledge(ack)
  }

  async function runSingly(conversationId: string, sends: QueuedSend[]) {
    for (const send of sends.slice(0, MAX_TAKEN_SINGLY))
      await settle(send, sendUnderLock(ctx, send))
    waiting.unshift(...sends.slice(MAX_TAKEN_SINGLY))
    busy.delete(conversationId)
    dispatch()
  }

  async function outcomesOf(batch: QueuedSend[], now: string): Promise<Outcome[]> {
    try {
      return (await commit({ sends: encodeSends(batch), now })).outcomes
    } catch (err) {
      // As when two processes race to store one id. Taken singly, no send harms another.
      ctx.log.warn({ err }, 'A batch of messages failed')
      return []
    }
  }

  async function run(batch: QueuedSend[]) {
    inFlight += 1
    const now = ctx.clock.now().toISOString()
    const outcomes = await outcomesOf(batch, now)
    inFlight -= 1
    dispatch()

    const single = new Map<string, QueuedSend[]>()
    batch.forEach((send, n) => {
      const { id, conversationId } = send
      const outcome = outcomes[n] ?? 'needs_lock'
      if (outcome === 'needs_lock') {
        single.set(conversationId, [...(single.get(conversationId) ?? []), send])
      } else if (outcome === 'repeat') void settle(send, answerRepeat(ctx, send))
      else if (typeof outcome === 'string') send.acknowledge({ id, error: REFUSALS[outcome] })
      else {
        const { ack, encoded } = announce(ctx, send, outcome, now)
        send.acknowledge(ack, encoded)
      }
    })

    for (const { conversationId } of batch) {
      if (!single.has(conversationId)) busy.delete(conversationId)
    }
    single.forEach((sends, conversationId) => void runSingly(conversationId, sends))
    dispatch()
  }

  return (send: QueuedSend) => {
    if (waiting.length >= MAX_WAITING) {
      return send.acknowledge({ id: send.id, error: REFUSALS.unavailable })
    }
    waiting.push(send)
    if (scheduled) return
    scheduled = true
    // After the event loop has read every socket that is ready, and no later.
    setImmediate(() => {
      scheduled = false
      dispatch()
    })
  }
}
