import { backoffDelay, type Timer } from './backoff'
import type { SendRefusal } from './events'
import type { Connection } from './socket'
import { heldByFiles, type ChatStore, type Failure, type Outgoing } from './state'
import type { UploadWaits } from './uploads'

const SEND_TIMEOUT_MS = 60_000
const NO_ANSWER = 'Not sent: the server did not answer.'

interface Flight {
  id: string
  attempts: number
  timer?: Timer
}

interface Countdown {
  remainingMs: number
  running?: { since: number; timer: Timer }
}

interface OutboxOptions {
  store: ChatStore
  connection: Connection
  /** Resolves once the outbox as it stands is on the device, or has failed to get there. */
  save(): Promise<void>
  resendAfterMs: number
  uploads: Pick<UploadWaits, 'retry' | 'cancel'>
}

/** No clock runs for the others. */
function readyToGo(outbox: Outgoing[]) {
  const held = heldByFiles(outbox)
  return outbox.filter((entry) => !entry.failure && !held.has(entry))
}

/**
 * Sends the store's outbox. Each conversation has one message in flight, and the next waits for its
 * acknowledgement, so no loss, repeat or reconnection can change their order.
 */
export function createOutbox({ store, connection, save, resendAfterMs, uploads }: OutboxOptions) {
  const flights = new Map<string, Flight>()
  const countdowns = new Map<string, Countdown>()
  const unsaved = new Set<string>()
  let stopped = false

  const entries = () => store.getState().outbox
  const find = (id: string) => entries().find((entry) => entry.id === id)

  function setFailure(matches: (entry: Outgoing) => boolean, failure: Failure | null) {
    store.setState({
      outbox: entries().map((entry) => (matches(entry) ? { ...entry, failure } : entry)),
    })
  }

  function transmit(entry: Outgoing, flight: Flight) {
    const { id, conversationId, body, mediaId } = entry
    connection.socket.emit('message:send', {
      id,
      conversationId,
      body,
      ...(mediaId && { mediaId }),
    })
    flight.attempts += 1
    flight.timer = setTimeout(
      () => (flight.attempts < 3 ? transmit(entry, flight) : connection.restart()),
      resendAfterMs,
    )
  }

  function reconcileFlights(sending: Outgoing[]) {
    const heads = new Map<string, Outgoing>()
    if (connection.status.getState().connected) {
      for (const entry of sending) {
        if (!heads.has(entry.conversationId)) heads.set(entry.conversationId, entry)
      }
    }
    for (const [conversationId, flight] of flights) {
      if (heads.get(conversationId)?.id === flight.id) continue
      clearTimeout(flight.timer)
      flights.delete(conversationId)
    }
    for (const [conversationId, head] of heads) {
      if (flights.has(conversationId) || unsaved.has(head.id)) continue
      const flight = { id: head.id, attempts: 0 }
      flights.set(conversationId, flight)
      transmit(head, flight)
    }
  }

  /** Messages queued behind it fail with it: sent alone, they would overtake it. */
  function timeOut({ id, conversationId }: Outgoing) {
    const failure = { code: 'timeout', message: NO_ANSWER, group: id }
    setFailure((entry) => entry.conversationId === conversationId && !entry.failure, failure)
  }

  function reconcileCountdowns(sending: Outgoing[]) {
    const { online } = connection.status.getState()
    const ids = new Set(sending.map((entry) => entry.id))
    for (const [id, countdown] of countdowns) {
      if (countdown.running && !(online && ids.has(id))) {
        clearTimeout(countdown.running.timer)
        countdown.remainingMs -= Date.now() - countdown.running.since
        countdown.running = undefined
      }
      if (!ids.has(id)) countdowns.delete(id)
    }
    if (!online) return
    for (const entry of sending) {
      const countdown = countdowns.get(entry.id) ?? { remainingMs: SEND_TIMEOUT_MS }
      countdowns.set(entry.id, countdown)
      countdown.running ??= {
        since: Date.now(),
        timer: setTimeout(() => timeOut(entry), countdown.remainingMs),
      }
    }
  }

  function reconcile() {
    const { ready, outbox } = store.getState()
    const sending = ready && !stopped ? readyToGo(outbox) : []
    reconcileCountdowns(sending)
    reconcileFlights(sending)
  }

  const subscriptions = [
    connection.status.subscribe(reconcile),
    store.subscribe((state, before) => {
      if (state.outbox !== before.outbox || state.ready !== before.ready) reconcile()
    }),
  ]

  return {
    async add(entry: Outgoing) {
      unsaved.add(entry.id)
      store.setState({ outbox: [...entries(), entry] })
      await save()
      unsaved.delete(entry.id)
      reconcile()
    },

    refused(id: string, { code, message, retryable }: SendRefusal) {
      const entry = find(id)
      if (!entry) return
      if (!retryable) return setFailure((other) => other === entry, { code, message, group: id })
      const flight = flights.get(entry.conversationId)
      if (flight?.id !== id) return
      clearTimeout(flight.timer)
      flight.timer = setTimeout(() => transmit(entry, flight), backoffDelay(flight.attempts))
    },

    /** Takes along what failed with it, and what timed out before and would otherwise arrive last. */
    retry(id: string) {
      const { conversationId, failure } = find(id) ?? {}
      if (!failure) return
      const inGroup = (entry: Outgoing) => entry.failure?.group === failure.group
      const own = entries().filter((entry) => entry.conversationId === conversationId)
      const again = own
        .slice(0, own.findLastIndex(inGroup) + 1)
        .filter((entry) => inGroup(entry) || entry.failure?.code === 'timeout')
      again.forEach(uploads.retry)
      setFailure((entry) => again.some((other) => other.id === entry.id), null)
      connection.wake()
    },

    discard(id: string) {
      const entry = find(id)
      if (!entry || readyToGo(entries()).includes(entry)) return false
      store.setState({ outbox: entries().filter((other) => other !== entry) })
      uploads.cancel(entry)
      return true
    },

    stop() {
      stopped = true
      subscriptions.forEach((unsubscribe) => unsubscribe())
      reconcile()
    },
  }
}
