import { io, type Socket } from 'socket.io-client'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ApiClient } from '../api/client'
import { ApiError } from '../api/errors'
import { backoffDelay, type Timer } from './backoff'
import type { ClientEvents, ServerEvents } from './events'

export const CONNECT_TIMEOUT_MS = 10_000
/** A connection that lasts this long counts as a success, and resets the backoff. */
const STEADY_AFTER_MS = 3000

interface ConnectionStatus {
  /** The device has a network, whether or not the server answers. */
  online: boolean
  connected: boolean
}

export interface Connection {
  socket: Socket<ServerEvents, ClientEvents>
  status: StoreApi<ConnectionStatus>
  /** Without a network nothing is tried; when it returns, the socket connects at once. */
  setOnline(online: boolean): void
  /** Skips the wait for the next attempt, as when the app comes to the front. */
  wake(): void
  /** Replaces a connection that looks open but has gone silent. */
  restart(): void
  close(): void
}

interface SocketOptions {
  /** The server's origin. */
  url: string
  api: Pick<ApiClient, 'accessToken' | 'renewAccessToken'>
  online?: boolean
}

/**
 * One signed-in account's socket. socket.io gives up after a refusal or a disconnect by the server,
 * which is how a token's expiry shows, so all reconnecting is done here instead.
 */
export function openSocket({ url, api, online = true }: SocketOptions): Connection {
  const status = createStore<ConnectionStatus>(() => ({ online, connected: false }))
  let presented: string | null = null
  let failures = 0
  let closed = false
  let timer: Timer | undefined

  const socket: Connection['socket'] = io(url, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
    auth(present) {
      presented = api.accessToken()
      present({ token: presented })
    },
  })

  const wanted = () => !closed && status.getState().online

  function after(delay: number, action: () => void) {
    clearTimeout(timer)
    if (wanted()) timer = setTimeout(action, delay)
  }

  function connect() {
    socket.disconnect()
    // The transport's own timeout does not cover a server that accepts and then says nothing.
    after(CONNECT_TIMEOUT_MS, connect)
    if (wanted()) socket.connect()
  }

  const connectLater = () => after(backoffDelay(failures++), connect)

  async function renewAndConnect(refused: string) {
    clearTimeout(timer)
    try {
      await api.renewAccessToken(refused)
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) return
    }
    if (!socket.connected) connectLater()
  }

  socket.on('connect', () => {
    after(STEADY_AFTER_MS, () => (failures = 0))
    status.setState({ connected: true })
  })
  socket.on('disconnect', () => {
    connectLater()
    status.setState({ connected: false })
  })
  socket.on('connect_error', (error: Error & { data?: { retryable?: boolean } }) => {
    const tokenRefused = !socket.active && !error.data?.retryable
    if (tokenRefused && presented) void renewAndConnect(presented)
    else connectLater()
  })
  connect()

  return {
    socket,
    status,
    setOnline(online) {
      if (online === status.getState().online) return
      status.setState({ online })
      failures = 0
      connect()
    },
    wake() {
      if (!socket.connected) connect()
    },
    restart: connect,
    close() {
      closed = true
      clearTimeout(timer)
      socket.disconnect()
    },
  }
}
