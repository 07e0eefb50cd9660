import type { EventHub, PartySocket } from '../adapters/events'
import { unauthorized } from '../core/errors'
import { identify } from '../services/accounts/sessions'
import { asApiError } from './failures'
import { socketRouters } from './index'
import type { App } from './route'
import { dropWhenFarBehind, limitHandshakes, refuseTooManySockets } from './socket-limits'

/** Admits sockets by their access token. One stays open until its sign-in ends. */
export function acceptSockets(app: App, hub: EventHub) {
  const { ctx } = app
  limitHandshakes(app, hub.io)
  const handlers = socketRouters.map((router) => router(ctx, hub.io))

  async function admit(socket: PartySocket) {
    const { token } = socket.handshake.auth
    const identity = typeof token === 'string' ? await identify(ctx, token) : undefined
    if (!identity || hub.hasEnded(identity.sessionId)) throw unauthorized()
    const { role, partyId, sessionId } = identity
    refuseTooManySockets(app, hub.io, partyId)
    socket.data = { role, partyId, sessionId }
  }

  hub.io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const { code, message, retryable } = asApiError(error)
        next(Object.assign(new Error(message), { data: { code, message, retryable } }))
      },
    )
  })

  hub.io.on('connection', (socket) => {
    dropWhenFarBehind(socket)
    void socket.join([socket.data.partyId, socket.data.sessionId])
    for (const handler of handlers) handler(socket)
  })
}
