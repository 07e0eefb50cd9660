import {
  API_PREFIX,
  type Endpoint,
  type ParsedRequest,
  type ResponseOf,
} from '@offmarket/shared/api/endpoint'
import { errorBodySchema } from '@offmarket/shared/api/errors'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import * as z from 'zod'
import { forbidden, unauthorized } from '../core/errors'
import { isSameSecret } from '../core/tokens'
import { identify } from '../services/accounts/sessions'
import type { Context } from '../services/context'

declare module 'fastify' {
  interface FastifyInstance {
    ctx: Context
    operatorToken: string
  }
}

export type App = FastifyInstance

interface Callers {
  public: object
  operator: object
  seller: { sellerId: string; sessionId: string }
  investor: { investorId: string; sessionId: string; verified: boolean }
  verified: { investorId: string; sessionId: string }
}

type HandlerInput<E extends Endpoint> = ParsedRequest<E> &
  Callers[E['caller']] & { ctx: Context; request: FastifyRequest; reply: FastifyReply }

type Answer<E extends Endpoint> = E extends { response: unknown } ? ResponseOf<E> : unknown

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]

async function admit(app: App, caller: Endpoint['caller'], token: string | undefined) {
  if (caller === 'public') return {}
  if (!token) throw unauthorized()
  if (caller === 'operator') {
    if (isSameSecret(token, app.operatorToken)) return {}
    throw unauthorized("This is not the operator's token.")
  }
  const identity = await identify(app.ctx, token)
  if (!identity) throw unauthorized()
  const { role, partyId, sessionId, verified } = identity
  if ((role === 'seller') !== (caller === 'seller')) {
    throw forbidden('wrong_role', `This is not open to ${role}s.`)
  }
  if (caller === 'verified' && !verified) {
    throw forbidden('not_verified', 'This opens once you are verified.')
  }
  return role === 'seller'
    ? { sellerId: partyId, sessionId }
    : { investorId: partyId, sessionId, verified }
}

/** Serves an endpoint: admits its caller, validates the request, and sends only listed fields. */
export function route<E extends Endpoint>(
  app: App,
  endpoint: E,
  handler: (input: HandlerInput<E>) => Answer<E> | Promise<Answer<E>>,
) {
  const { method, path, caller, params, query, body, response } = endpoint
  const callers = new WeakMap<FastifyRequest, object>()
  app.route({
    method,
    url: API_PREFIX + path,
    schema: {
      summary: endpoint.summary,
      tags: [endpoint.subject],
      security: caller === 'public' ? [] : [{ [caller === 'verified' ? 'investor' : caller]: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response ? { 200: response } : { 204: z.null() }), default: errorBodySchema },
    },
    // Before the body is read, so that a stranger's costs nothing.
    async onRequest(request) {
      callers.set(request, await admit(app, caller, bearerOf(request)))
    },
    async handler(request, reply) {
      const { params, query, body } = request
      const input = { ctx: app.ctx, request, reply, params, query, body, ...callers.get(request) }
      const answer = await handler(input as HandlerInput<E>)
      return response ? reply.send(answer) : reply.code(204).send()
    },
  })
}
