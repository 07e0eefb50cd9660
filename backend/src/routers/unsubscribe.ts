import { describeUnsubscribe, unsubscribe } from '../services/accounts/unsubscribe'
import type { App } from './route'
import { sendHtml } from './web'

const page = (content: string) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><title>Off Market mail</title>
<style>body{font:17px/1.5 system-ui;max-width:26rem;margin:15vh auto;padding:0 1.5rem}button{font:inherit;padding:.7rem 1.4rem}</style>
</head><body><main>${content}</main></body></html>`

const BROKEN = page('<h1>This link is incomplete</h1><p>Copy the whole link from the mail.</p>')

/** Fetching only shows the button, since mail scanners fetch every link. */
export function unsubscribeRoutes(app: App) {
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null))
  app.route<{ Params: { ticket: string } }>({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:ticket',
    async handler({ method, params: { ticket } }, reply) {
      const topic = describeUnsubscribe(app.ctx, ticket)
      if (!topic) return sendHtml(reply.code(404), BROKEN)
      if (method !== 'POST') {
        const form = '<form method="post"><button>Stop this mail</button></form>'
        return sendHtml(reply, page(`<h1>Stop mail about ${topic}?</h1>${form}`))
      }
      await unsubscribe(app.ctx, ticket)
      return sendHtml(reply, page(`<h1>Done</h1><p>You will get no more mail about ${topic}.</p>`))
    },
  })
}
