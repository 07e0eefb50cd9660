import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { API_PREFIX } from '@offmarket/shared/api/endpoint'
import { sql } from 'drizzle-orm'
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { randomUUID } from 'node:crypto'
import type { Settings } from '../core/settings'
import { tooOften } from '../services/accounts/throttle'
import type { Context } from '../services/context'
import { sendFailure } from './failures'
import { routers } from './index'
import type { App } from './route'
import { limitSlowBodies } from './slow-bodies'
import { useZod } from './validation'
import { serveClients } from './web'

const MAX_BODY_BYTES = 1024 * 1024
const REQUESTS_A_MINUTE = 6000
/** Ends a stalled upload, or a download that nobody reads. */
const IDLE_CONNECTION_MS = 120_000
/** The largest video at 300 kbit/s. */
const LONGEST_REQUEST_MS = 4 * 60 * 60_000

const bearer = { type: 'http', scheme: 'bearer' } as const
const local = ["'self'", 'blob:', 'data:']

export const trustedProxies = ({ trustProxy }: Settings) =>
  typeof trustProxy === 'number' ? (_: string, hop: number) => hop < trustProxy : trustProxy

async function protect(app: App) {
  const { publicUrl, rateLimitScale, sentryDsn } = app.ctx.settings
  const secure = publicUrl.startsWith('https:')
  // Signed links name the public address, which may not be the one that the page was opened by.
  const sources = [...local, () => app.ctx.settings.publicUrl]
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: sources,
        mediaSrc: sources,
        connectSrc: sentryDsn ? [...sources, new URL(sentryDsn).origin] : sources,
        workerSrc: ["'self'", 'blob:'],
        fontSrc: local,
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  })
  // No cookie is ever set, so another origin can do only what the token it holds allows.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 })
  await app.register(rateLimit, {
    max: Math.ceil(REQUESTS_A_MINUTE * rateLimitScale),
    timeWindow: 60_000,
    global: false,
    errorResponseBuilder: (_, { ttl }) => tooOften(ttl),
  })
  limitSlowBodies(app)
  app.addHook('onRequest', app.rateLimit())
}

export async function buildApp(ctx: Context, operatorToken: string): Promise<App> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, and with it slugs and signed tickets.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies(ctx.settings),
    bodyLimit: MAX_BODY_BYTES,
    // A request that comes while stopping is served. Fastify's refusal is not in the API's format.
    return503OnClosing: false,
    connectionTimeout: IDLE_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: (error, request, reply) => void sendFailure(error, request, reply),
  })
  app.decorate('ctx', ctx).decorate('operatorToken', operatorToken)
  app.setErrorHandler(sendFailure)
  useZod(app)

  app.addHook('onRequest', async (request, reply) => {
    reply.header('X-Request-Id', request.id).header('X-Robots-Tag', 'noindex, nofollow')
    reply.header('Cache-Control', 'no-store')
  })
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const { url: route } = routeOptions
    const line = { method, route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }
    log[route?.startsWith(API_PREFIX) ? 'info' : 'debug'](line, 'request')
  })
  await protect(app)

  await app.register(swagger, {
    hideUntagged: true,
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Off Market', version: '1' },
      components: { securitySchemes: { seller: bearer, investor: bearer, operator: bearer } },
    },
  })
  app.get(`${API_PREFIX}/openapi.json`, async () => app.swagger())
  app.get('/health', async () => ({ status: 'ok' }))
  app.get('/health/ready', async () => {
    await ctx.db.execute(sql`select 1`)
    return { status: 'ok' }
  })

  // Each in its own scope, so that a router's body parsers and hooks stay its own.
  for (const router of routers) await app.register(async (scope) => void (await router(scope)))
  await serveClients(app)
  return app
}
