import fastifyStatic from '@fastify/static'
import type { FastifyReply } from 'fastify'
import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { paths } from '../core/paths'
import { refusalWith } from './failures'
import type { App } from './route'

/** Builds put a hash of the content in these names. */
const FINGERPRINTED = /[\\/]dist[\\/](assets|_expo)[\\/]/

const NOT_BUILT = '<!doctype html><head><title>Off Market</title></head><p>Run npm run build.</p>'

const pageIn = (folder: string) =>
  readFile(join(folder, 'index.html'), 'utf8').catch(() => NOT_BUILT)

const HTML_ESCAPES = /[&<>"']/g
const escapeHtml = (text: string) => text.replace(HTML_ESCAPES, (c) => `&#${c.charCodeAt(0)};`)

export const sendHtml = (reply: FastifyReply, html: string) =>
  reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-cache').send(html)

/** The buyer page, with the title and preview that a shared link shows. Both are plain text. */
export async function sendBuyerPage(
  reply: FastifyReply,
  preview: { title: string; description: string },
) {
  const title = escapeHtml(preview.title)
  const tags =
    `<title>${title}</title><meta property="og:title" content="${title}">` +
    `<meta property="og:description" content="${escapeHtml(preview.description)}">`
  const page = await pageIn(paths.buyerPage)
  return sendHtml(
    reply,
    page.replace(/<title>.*?<\/title>/s, () => tags),
  )
}

/** One build serves every operator, so the page is told here where crash reports go. */
async function sellerPage(sentryDsn: string | undefined) {
  const tag = sentryDsn ? `<meta name="sentry-dsn" content="${escapeHtml(sentryDsn)}">` : ''
  return (await pageIn(paths.sellerApp)).replace('</head>', () => `${tag}</head>`)
}

/** The seller app at `/` and the buyer page at `/buyer`. Each routes its own addresses. */
export async function serveClients(app: App) {
  const mounts = { '/': paths.sellerApp, '/buyer/': paths.buyerPage }
  for (const [prefix, root] of Object.entries(mounts).filter(([, root]) => existsSync(root))) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      preCompressed: true,
      decorateReply: false,
      cacheControl: false,
      setHeaders(reply, path) {
        const lasting = FINGERPRINTED.test(path)
        reply.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache')
      },
    })
  }

  const { sentryDsn } = app.ctx.settings
  app.get('/', { schema: { hide: true } }, async (_, reply) =>
    sendHtml(reply, await sellerPage(sentryDsn)),
  )
  app.setNotFoundHandler(async ({ method, url }, reply) => {
    const path = url.replace(/\?.*/s, '')
    const isPage = ['GET', 'HEAD'].includes(method) && !/^\/api(\/|$)/.test(path) && !extname(path)
    if (!isPage) throw refusalWith(404)
    const isBuyers = /^\/(buyer|i)(\/|$)/.test(path)
    return sendHtml(reply, await (isBuyers ? pageIn(paths.buyerPage) : sellerPage(sentryDsn)))
  })
}
