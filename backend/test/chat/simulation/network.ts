import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { fetchTransport } from '@offmarket/shared/api/transport'
import WebSocket, { WebSocketServer } from 'ws'

const EVENT_FRAME = /^4[23]/

/**
 * A bad network between clients and the server at `serverUrl()`. It drops, repeats and delays
 * events in both directions, so they also overtake each other, and loses HTTP requests and replies.
 */
export async function badNetwork(serverUrl: () => string, random: () => number) {
  const faults = { dropped: 0, repeated: 0, delayed: 0, cut: 0, lostRequests: 0 }
  let faulty = true
  const chance = (share: number) => faulty && random() < share

  function forward(frame: string, to: WebSocket) {
    const send = () => to.readyState === WebSocket.OPEN && to.send(frame)
    if (!EVENT_FRAME.test(frame)) return send()
    if (chance(0.03)) return faults.dropped++
    if (chance(0.05)) {
      faults.repeated++
      setTimeout(send, random() * 300)
    }
    if (!chance(0.08)) return send()
    faults.delayed++
    setTimeout(send, random() * 150)
  }

  const proxy = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  proxy.on('connection', (client, request) => {
    const upstream = new WebSocket(serverUrl().replace('http', 'ws') + request.url)
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      from.on('message', (frame) => forward(String(frame), to))
      from.on('close', () => to.terminate()).on('error', () => to.terminate())
    }
  })
  await once(proxy, 'listening')

  function loseSometimes() {
    if (!chance(0.05)) return
    faults.lostRequests++
    throw new Error('Lost on the way')
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    faults,
    async transport(request) {
      loseSometimes()
      const response = await fetchTransport(serverUrl())(request)
      if (chance(0.2)) await sleep(random() * 100)
      loseSometimes()
      return response
    },
    cutOne() {
      const clients = [...proxy.clients]
      clients[Math.floor(random() * clients.length)]?.terminate()
      faults.cut++
    },
    heal: () => void (faulty = false),
    close() {
      proxy.clients.forEach((client) => client.terminate())
      proxy.close()
    },
  }
}
