import { ApiError } from '@offmarket/shared/api/errors'
import {
  readEventSchema,
  sendEventSchema,
  type SendAck,
  type SendRefusal,
} from '@offmarket/shared/chat/events'
import { LRUCache } from 'lru-cache'
import { encodeEvent, writeEvent, type JsonText, type PartySocket } from '../adapters/events'
import { markRead } from '../services/chat/history'
import { createSendQueue } from '../services/chat/queue'
import { invalidEvent, REFUSALS } from '../services/chat/refusals'
import type { Context } from '../services/context'

const EVENT_BURST = 600
const EVENTS_PER_SECOND = 20
const MAX_PENDING_SENDS = 1000
const MAX_REMEMBERED_ALLOWANCES = 100_000

/** A token bucket. It is a few additions, where a limiter library costs a promise for each event. */
function createAllowance(scale: number) {
  const [burst, perMs] = [EVENT_BURST * scale, (EVENTS_PER_SECOND * scale) / 1000]
  let left = burst
  let checkedAt = performance.now()
  return () => {
    const now = performance.now()
    left = Math.min(burst, left + (now - checkedAt) * perMs)
    checkedAt = now
    if (left < 1) return false
    left -= 1
    return true
  }
}

function echoedId(payload: unknown): string | null {
  const id = (payload as { id?: unknown } | null | undefined)?.id
  return typeof id === 'string' && id.length <= 100 ? id : null
}

const firstComplaint = ({ issues: [issue] }: { issues: { message: string }[] }) =>
  invalidEvent(issue?.message ?? 'This event is malformed.')

/** Returns what serves chat on each signed-in socket. */
export function chatEvents(ctx: Context) {
  const enqueue = createSendQueue(ctx)
  // By account, so that neither a second socket nor a reconnection brings a new burst.
  const allowances = new LRUCache<string, () => boolean>({
    max: MAX_REMEMBERED_ALLOWANCES,
    memoMethod: () => createAllowance(ctx.settings.rateLimitScale),
  })

  function refusalOf(err: unknown): SendRefusal {
    if (err instanceof ApiError) return { code: err.code, message: err.message, retryable: false }
    ctx.log.error({ err }, 'A read mark could not be stored')
    return REFUSALS.unavailable
  }

  return (socket: PartySocket) => {
    const participant = { role: socket.data.role, id: socket.data.partyId }
    const allowed = allowances.memo(participant.id)
    let pending = 0
    let reading: Promise<unknown> = Promise.resolve()

    socket.on('message:send', (payload: unknown, callback: unknown) => {
      const answer = (ack: SendAck, encoded?: JsonText) => {
        writeEvent(socket, encodeEvent('message:ack', encoded ?? ack))
        if (typeof callback === 'function') callback(ack)
      }
      if (pending >= MAX_PENDING_SENDS || !allowed()) {
        return answer({ id: echoedId(payload), error: REFUSALS.rate_limited })
      }
      const { data, error } = sendEventSchema.safeParse(payload)
      if (error) return answer({ id: echoedId(payload), error: firstComplaint(error) })

      pending += 1
      enqueue({
        id: data.id,
        conversationId: data.conversationId,
        body: data.body,
        mediaId: data.mediaId,
        senderId: participant.id,
        answers: true,
        socketId: socket.id,
        acknowledge(ack, encoded) {
          pending -= 1
          answer(ack, encoded)
        },
      })
    })

    socket.on('message:read', (payload: unknown, callback: unknown) => {
      const answer = (error?: SendRefusal) => typeof callback === 'function' && callback({ error })
      if (!allowed()) return answer(REFUSALS.rate_limited)
      const { data, error } = readEventSchema.safeParse(payload)
      if (error) return answer(firstComplaint(error))
      // One at a time, so that one socket never holds more than one database connection.
      reading = reading
        .then(() => markRead(ctx, participant, data))
        .then(() => undefined, refusalOf)
        .then(answer)
    })
  }
}
