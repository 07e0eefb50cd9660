import { createAdapter } from '@socket.io/postgres-adapter'
import pg from 'pg'
import { Server, type DefaultEventsMap, type Socket } from 'socket.io'
import type { Logger } from '../core/logging'

export interface SocketData {
  role: 'seller' | 'investor'
  /** The seller's or investor's id. The socket is in a room of this name, and of its session's. */
  partyId: string
  sessionId: string
}

type AnyEvents = DefaultEventsMap
export type SocketServer = Server<AnyEvents, AnyEvents, AnyEvents, SocketData>
export type PartySocket = Socket<AnyEvents, AnyEvents, AnyEvents, SocketData>

type Notice =
  | { rooms: string[]; event: string; payload: unknown; except?: string }
  | { endedSessions: string[] }

const MAX_SOCKET_EVENT_BYTES = 100_000
/** NOTIFY takes a database-wide lock, so notices that follow closely travel together. */
const RELAY_WINDOW_MS = 5
/** Outlasts a handshake that read its session just before the session ended. */
const REMEMBER_ENDED_MS = 60_000

/** The adapter never returns a listening connection that dropped, so it gets one of its own. */
function withOwnListener(pool: pg.Pool, onReconnect: () => void) {
  let connections = 0
  async function connect() {
    const client = new pg.Client(pool.options).on('error', () => {})
    await client.connect()
    if (connections++ > 0) onReconnect()
    return Object.assign(client, { release: () => void client.end() })
  }
  return { query: pool.query.bind(pool), connect } as unknown as pg.Pool
}

/** Delivers events to this process's sockets at once and, on PostgreSQL, to other processes'. */
export function openEventHub(pool: pg.Pool | undefined, log: Logger) {
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_EVENT_BYTES,
    connectTimeout: 20_000,
    // Tokens travel in the handshake, never in cookies, so no origin has ambient authority.
    cors: { origin: '*' },
  })
  const endedSessions = new Set<string>()
  let outgoing: Notice[] = []
  let relaying = false

  /** Clients take this for a lost connection: they reconnect and catch up. */
  function dropConnections() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close(true)
  }

  function deliver(notice: Notice) {
    if ('rooms' in notice) {
      const audience = io.local.to(notice.rooms)
      ;(notice.except ? audience.except(notice.except) : audience).emit(notice.event, notice.payload)
      return
    }
    for (const id of notice.endedSessions) {
      endedSessions.add(id)
      setTimeout(() => endedSessions.delete(id), REMEMBER_ENDED_MS).unref()
    }
    io.local.in(notice.endedSessions).disconnectSockets(true)
  }

  function relay() {
    relaying = outgoing.length > 0
    if (!relaying) return
    io.serverSideEmit('relay', outgoing)
    outgoing = []
    setTimeout(relay, RELAY_WINDOW_MS)
  }

  function publish(notice: Notice) {
    deliver(notice)
    if (!pool) return
    outgoing.push(notice)
    if (!relaying) setImmediate(relay)
    relaying = true
  }

  if (pool) {
    const errorHandler = (err: Error) => log.warn({ err }, 'An event did not pass between servers')
    io.adapter(createAdapter(withOwnListener(pool, dropConnections), { errorHandler }))
    io.on('relay', (notices: Notice[]) => notices.forEach(deliver))
  }

  return {
    io,
    dropConnections,
    hasEnded: (sessionId: string) => endedSessions.has(sessionId),
    // To socket.io, no rooms means everyone.
    emit(rooms: string[], event: string, payload: unknown, except?: string) {
      if (rooms.length > 0) publish({ rooms, event, payload, except })
    },
    disconnect(sessionIds: string[]) {
      if (sessionIds.length > 0) publish({ endedSessions: sessionIds })
    },
  }
}

export type EventHub = ReturnType<typeof openEventHub>
