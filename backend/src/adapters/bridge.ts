import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import pg from 'pg'
import type { Logger } from '../core/logging'
import { breakWhenSilent } from '../db/silence'

const CHANNEL = 'offmarket_live'
/** A notification holds under 8,000 bytes, and the header takes some. */
const PART_BYTES = 7900
const HEARTBEAT_MS = 5000
const PEER_TIMEOUT_MS = 30_000
const RETRY_MS = 500

interface BridgeOptions<Item> {
  database: pg.ClientConfig
  log: Logger
  /** Gets what other processes publish, in the order that each published it. */
  receive(item: Item): void
  /** Something from another process may have been missed. */
  onGap(): void
}

function splitText(text: string): string[] {
  const bytes = Buffer.from(text)
  const parts = []
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = start + PART_BYTES
    // Bytes of the form 10xxxxxx continue a character.
    while ((bytes[end] ?? 0) >> 6 === 2) end--
    parts.push(bytes.toString('utf8', start, end))
  }
  return parts
}

/**
 * Carries events between server processes over LISTEN and NOTIFY. All that is published while one
 * batch travels goes in the next, and a process that has heard of no other publishes nothing.
 */
export async function openBridge<Item>({ database, log, receive, onGap }: BridgeOptions<Item>) {
  const self = randomUUID()
  const peers = new Map<string, { heardAt: number; losses: string; text: string }>()
  let client: pg.Client | undefined
  let waiting: Item[] = []
  let losses = 0
  let sending: Promise<void> | undefined
  let closed = false

  async function drain() {
    await new Promise(setImmediate)
    do {
      const items = waiting
      waiting = []
      const parts = splitText(JSON.stringify(items))
      const notices = parts.map((part, i) => `${self} ${losses} ${parts.length - 1 - i}\n${part}`)
      const calls = notices.map((_, i) => `($${i + 1})`).join()
      const sent = await client
        ?.query(`select pg_notify('${CHANNEL}', n) from (values ${calls}) v(n)`, notices)
        .catch((err: unknown) => log.warn({ err }, 'Events did not reach the other processes'))
      // A batch that fails is not repeated: the others see this count rise, and resynchronise.
      if (!sent && items.length > 0) losses += 1
    } while (waiting.length > 0)
    sending = undefined
  }

  const flush = () => (sending ??= drain())

  function onNotification({ payload = '' }: pg.Notification) {
    const headerEnd = payload.indexOf('\n')
    const [from = '', peerLosses = '', partsLeft] = payload.slice(0, headerEnd).split(' ')
    if (from === self) return
    let peer = peers.get(from)
    if (!peer) {
      peers.set(from, (peer = { heardAt: 0, losses: peerLosses, text: '' }))
      void flush()
    }
    peer.heardAt = Date.now()
    peer.text += payload.slice(headerEnd + 1)
    if (partsLeft !== '0') return

    const { text } = peer
    if (peer.losses !== peerLosses) onGap()
    Object.assign(peer, { text: '', losses: peerLosses })
    for (const item of JSON.parse(text) as Item[]) receive(item)
  }

  async function connect() {
    const next = new pg.Client(database)
    next.on('error', (err) => log.warn({ err }, 'The link to the other processes broke'))
    next.on('notification', onNotification)
    await next.connect()
    breakWhenSilent(next, database)
    await next.query(`listen ${CHANNEL}`)
    if (closed) return next.end()
    client = next.once('end', () => void reconnect())
    await flush()
  }

  async function reconnect() {
    client = undefined
    while (!closed && !client) await connect().catch(() => sleep(RETRY_MS))
    peers.forEach((peer) => (peer.text = ''))
    if (!closed && peers.size > 0) onGap()
  }

  await connect()
  const heartbeat = setInterval(() => {
    for (const [id, { heardAt }] of peers) {
      if (client && Date.now() - heardAt > PEER_TIMEOUT_MS) peers.delete(id)
    }
    void flush()
  }, HEARTBEAT_MS)

  return {
    publish(item: Item) {
      if (peers.size === 0) return
      waiting.push(item)
      void flush()
    },
    async close() {
      closed = true
      clearInterval(heartbeat)
      await sending
      await client?.end()
    },
  }
}
