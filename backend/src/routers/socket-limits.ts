/** socket.io takes its requests before Fastify sees them, so it needs limits of its own. */
import proxyAddr from '@fastify/proxy-addr'
import { ApiError } from '@offmarket/shared/api/errors'
import type { FastifyRequest } from 'fastify'
import type { PartySocket, SocketServer } from '../adapters/events'
import { trustedProxies } from './app'
import type { App } from './route'

const SOCKETS_A_PERSON = 50
/** A client this far behind is disconnected, and catches up when it returns. */
const MAX_UNSENT_CHARACTERS = 8_000_000
/** What a waiting event costs beside its text. */
const EVENT_OVERHEAD = 200

/** Handshakes from one address are allowed at the rate of HTTP requests, and counted apart. */
export function limitHandshakes(app: App, io: SocketServer) {
  const count = app.createRateLimit({})
  const trusted = trustedProxies(app.ctx.settings)
  io.engine.opts.allowRequest = (request, answer) => {
    const sender = { ip: proxyAddr(request, trusted), routeOptions: {} }
    count(sender as FastifyRequest).then(
      (limit) => answer('Too many connections', limit.isAllowed || !limit.isExceeded),
      () => answer(null, false),
    )
  }
}

export function refuseTooManySockets(app: App, io: SocketServer, partyId: string) {
  const open = io.sockets.adapter.rooms.get(partyId)?.size ?? 0
  if (open >= SOCKETS_A_PERSON * app.ctx.settings.rateLimitScale) {
    throw new ApiError(429, 'too_often', 'This account is open in too many places. Close one.')
  }
}

export function dropWhenFarBehind({ conn }: PartySocket) {
  let unsent = 0
  conn.on('flush', () => (unsent = 0))
  conn.on('packetCreate', ({ data }: { data?: string }) => {
    unsent += (data?.length ?? 0) + EVENT_OVERHEAD
    if (unsent > MAX_UNSENT_CHARACTERS) conn.close(true)
  })
}
