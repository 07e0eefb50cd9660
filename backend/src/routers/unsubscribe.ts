import { PALETTES, type Scheme } from '@offmarket/shared/design/colors'
import { describeUnsubscribe, unsubscribe } from '../services/accounts/unsubscribe'
import type { App } from './route'
import { sendHtml } from './web'

function colorsOf(scheme: Scheme) {
  const { screen, card, outline, heading, body, accent, 'on-accent': onAccent } = PALETTES[scheme]
  return `body{background:${screen};color:${body}}h1,header{color:${heading}}
main{background:${card};border:1px solid ${outline}}button{background:${accent};color:${onAccent}}`
}

const STYLE = `body{font:16px/1.6 system-ui;max-width:26rem;margin:0 auto;padding:16px;overflow-wrap:anywhere}
header{font-weight:700;margin-bottom:10vh}main{padding:24px 16px;border-radius:14px;text-align:center}
h1{font-size:22px;line-height:1.35;margin:0}p{margin:8px 0 0}button:active{opacity:.6}
button{font:inherit;font-weight:700;margin-top:20px;min-height:52px;padding:8px 24px;border:0;border-radius:26px}
${colorsOf('light')}@media (prefers-color-scheme:dark){${colorsOf('dark')}}`

const page = (content: string) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><title>Off Market mail</title>
<link rel="icon" href="data:,"><style>${STYLE}</style>
</head><body><header>Off Market</header><main>${content}</main></body></html>`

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
        const form =
          '<p>Sign-in links and other mail still reach you.</p><form method="post"><button>Stop this mail</button></form>'
        return sendHtml(reply, page(`<h1>Stop mail about ${topic}?</h1>${form}`))
      }
      await unsubscribe(app.ctx, ticket)
      const done = `You will get no more mail about ${topic}. Sign in to turn it on again.`
      return sendHtml(reply, page(`<h1>Done</h1><p>${done}</p>`))
    },
  })
}
