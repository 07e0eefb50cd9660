import { ApiError } from '@offmarket/shared/api/errors'
import { setTimeout } from 'node:timers/promises'
import type { SocketServer } from '../../src/adapters/events'
import type { App } from '../../src/routers/route'

export interface Faults {
  delayMs?: number
  status?: 401 | 500
  /** Limits the delay and the status to URLs that match. */
  only?: RegExp
  /** Sockets stay connected, and what they send is dropped. */
  silentSocket?: boolean
}

export function injectHttpFaults(app: App, current: () => Faults) {
  app.addHook('onRequest', async ({ url }) => {
    const { delayMs, status, only = /^\/api\// } = current()
    if (!only.test(url)) return
    if (delayMs) await setTimeout(delayMs)
    if (status) throw new ApiError(status, 'injected', 'A fault that a test asked for.')
  })
}

export function injectSocketFaults(io: SocketServer, current: () => Faults) {
  io.on('connection', (socket) => socket.use((_, next) => current().silentSocket || next()))
}
