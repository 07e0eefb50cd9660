import { ApiError } from '@offmarket/shared/api/errors'
import { sendFailure } from './failures'
import type { App } from './route'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The body goes to the file store as it comes, and may take longer than any other. */
    streamsBody?: boolean
  }
}

const BODY_SECONDS = 30
const LARGE_BODY_BYTES = 16 * 1024
const LARGE_BODIES_AT_ONCE = 100

/** Bounds how long a sender may take over a body, and how many large ones it may have under way. */
export function limitSlowBodies(app: App) {
  const allowed = Math.ceil(LARGE_BODIES_AT_ONCE * app.ctx.settings.rateLimitScale)
  const underWay = new Map<string, number>()

  function count(address: string, change: number) {
    const total = (underWay.get(address) ?? 0) + change
    if (total > 0) underWay.set(address, total)
    else underWay.delete(address)
    return total
  }

  app.addHook('onRequest', async (request, reply) => {
    const { raw, headers, ip, routeOptions } = request
    const bytes = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0)
    if (bytes === 0 || raw.destroyed) return
    const weight = bytes > LARGE_BODY_BYTES ? 1 : 0

    const deadline = setInterval(() => {
      if (raw.complete) return
      // The rest of a refused body is read for a while, since many clients listen only afterwards.
      if (reply.sent) raw.destroy()
      else if (!routeOptions.config.streamsBody) {
        const late = new ApiError(408, 'too_slow', `Send a request within ${BODY_SECONDS} seconds.`)
        void sendFailure(late, request, reply.header('Connection', 'close'))
      }
    }, BODY_SECONDS * 1000).unref()

    // Once the answer has left, a lost connection no longer closes the request.
    const { socket } = raw
    function release() {
      raw.off('close', release)
      socket.off('close', release)
      clearInterval(deadline)
      count(ip, -weight)
    }
    raw.on('close', release)
    socket.on('close', release)

    if (count(ip, weight) > allowed && weight > 0) {
      throw new ApiError(429, 'too_often', 'Too many uploads at once. Try again shortly.')
    }
  })
}
