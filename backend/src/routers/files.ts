/** The two routes that carry bytes. A signed ticket stands in for the bearer token on both. */
import { API_PREFIX } from '@offmarket/shared/api/endpoint'
import { idParams } from '@offmarket/shared/fields'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import * as z from 'zod'
import { prepareDownload } from '../services/media/download'
import { receiveBytes } from '../services/media/receive'
import type { App } from './route'
import { sendFile } from './send-file'

const querystring = z.object({ ticket: z.string().max(200).default('') })

export function fileRoutes(server: App) {
  const { ctx } = server
  const app = server.withTypeProvider<ZodTypeProvider>()
  // Whatever type an upload is labelled with, its bytes are left unread for the store.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', (_request, _body, done) => done(null))

  app.put(
    `${API_PREFIX}/files/:id/upload`,
    {
      config: { streamsBody: true },
      schema: {
        summary: "Send a file's bytes to its uploadUrl",
        tags: ['media'],
        security: [],
        params: idParams,
        querystring,
      },
    },
    async ({ params, query, headers, raw }, reply) => {
      const length = headers['content-length'] ? Number(headers['content-length']) : undefined
      await receiveBytes(ctx, { mediaId: params.id, ticket: query.ticket, body: raw, length })
      return reply.code(204).send()
    },
  )

  app.get(
    `${API_PREFIX}/files/:id/:size`,
    {
      schema: {
        summary: 'Fetch a file by its signed link, whole or by range',
        tags: ['media'],
        security: [],
        params: idParams.extend({ size: z.enum(['full', 'thumbnail']) }),
        querystring,
      },
    },
    async (request, reply) => {
      const { params, query } = request
      return sendFile(
        request,
        reply,
        await prepareDownload(ctx, params.id, params.size, query.ticket),
      )
    },
  )
}
