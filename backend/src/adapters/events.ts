import type pg from 'pg'
import { Server, type DefaultEventsMap, type Socket } from 'socket.io'
import type { Logger } from '../core/logging'
import { openBridge } from './bridge'

interface SocketData {
  role: 'seller' | 'investor'
  /** The seller's or investor's id. The socket is in a room of this name, and of its session's. */
  partyId: string
  sessionId: string
}

type AnyEvents = DefaultEventsMap
export type SocketServer = Server<AnyEvents, AnyEvents, AnyEvents, SocketData>
export type PartySocket = Socket<AnyEvents, AnyEvents, AnyEvents, SocketData>

type Notice = { rooms: string[]; packet: string; except?: string } | { endedSessions: string[] }

/** Far above any message, so that a pasted document gets a refusal and not a closed socket. */
const MAX_SOCKET_EVENT_BYTES = 1_000_000
/** Outlasts a handshake that read its session just before the session ended. */
const REMEMBER_ENDED_MS = 60_000

const EVENT_PACKET = '2'

/** A payload that is JSON already, so that what several events share is encoded once. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** An event as socket.io's protocol writes it on the main namespace. */
export function encodeEvent(event: string, payload: unknown): string {
  const json = payload instanceof JsonText ? payload.text : JSON.stringify(payload)
  return `${EVENT_PACKET}["${event}",${json}]`
}

/** Skips `emit`'s search for binary data and its broadcast set-up, which cost more than encoding. */
export function writeEvent(socket: PartySocket, packet: string) {
  if (socket.connected) socket.conn.write(packet)
}

/** Delivers events to this process's sockets at once and, on PostgreSQL, to other processes'. */
export async function openEventHub(pool: pg.Pool | undefined, log: Logger) {
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_EVENT_BYTES,
    connectTimeout: 20_000,
    // Tokens travel in the handshake, never in cookies, so no origin has ambient authority.
    cors: { origin: '*' },
  })
  const endedSessions = new Set<string>()

  /** Clients take this for a lost connection: they reconnect and catch up. */
  function dropConnections() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close(true)
  }

  function deliver(notice: Notice) {
    if ('rooms' in notice) {
      for (const room of notice.rooms.length > 1 ? new Set(notice.rooms) : notice.rooms) {
        for (const id of io.sockets.adapter.rooms.get(room) ?? []) {
          const socket = id !== notice.except && io.sockets.sockets.get(id)
          if (socket) writeEvent(socket, notice.packet)
        }
      }
      return
    }
    for (const id of notice.endedSessions) {
      endedSessions.add(id)
      setTimeout(() => endedSessions.delete(id), REMEMBER_ENDED_MS).unref()
    }
    io.local.in(notice.endedSessions).disconnectSockets(true)
  }

  const bridge =
    pool &&
    (await openBridge({ database: pool.options, log, receive: deliver, onGap: dropConnections }))

  function publish(notice: Notice) {
    deliver(notice)
    bridge?.publish(notice)
  }

  return {
    io,
    dropConnections,
    hasEnded: (sessionId: string) => endedSessions.has(sessionId),
    close: () => io.close().finally(() => bridge?.close()),
    emit(rooms: string[], event: string, payload: unknown, except?: string) {
      if (rooms.length > 0) publish({ rooms, packet: encodeEvent(event, payload), except })
    },
    disconnect(sessionIds: string[]) {
      if (sessionIds.length > 0) publish({ endedSessions: sessionIds })
    },
  }
}

export type EventHub = Awaited<ReturnType<typeof openEventHub>>
