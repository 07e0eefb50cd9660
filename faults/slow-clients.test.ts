import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readdirSync, statSync } from 'node:fs'
import { connect } from 'node:net'
import { addListingMedia, getMediaLink } from '@offmarket/shared/api/media'
import { expect, test } from 'vitest'
import { chatLine, startedConversation } from '../backend/test/support/chat'
import { draftListing } from '../backend/test/support/listings'
import { uploadDocument } from '../backend/test/support/media'
import { LOOPBACK, residentBytes } from '../bench/support/processes'
import { ownPostgres } from './support/cluster'
import { startLoad } from './support/ledger'
import { scope, serve, SHORT, until } from './support/run'

const MB = 2 ** 20
const CLIENTS = 50

function every(ms: number, act: () => unknown) {
  const timer = setInterval(act, ms)
  scope.defer(() => clearInterval(timer))
}

const openFilesOfSize = (pid: number, size: number) =>
  readdirSync(`/proc/${pid}/fd`).filter(
    (fd) => statSync(`/proc/${pid}/fd/${fd}`, { throwIfNoEntry: false })?.size === size,
  ).length

/** Sends a request's head. `ended` resolves with the answer once the server has closed. */
function begin(method: string, url: string, headers: string[] = []) {
  const { port, pathname, search } = new URL(url)
  const socket = connect(Number(port), LOOPBACK).on('error', () => {})
  scope.defer(() => socket.destroy())
  socket.write(
    [`${method} ${pathname}${search} HTTP/1.1`, 'Host: test', ...headers, '\r\n'].join('\r\n'),
  )
  function ended() {
    let answer = ''
    socket.on('data', (chunk) => (answer = (answer + chunk).slice(0, 4000)))
    return new Promise<string>((resolve) => socket.on('close', () => resolve(answer)))
  }
  return { socket, ended }
}

/** Runs `fault` beside the usual load, and bounds how far the server's memory rises meanwhile. */
async function withOthersServed(title: string, fault) {
  const product = await serve({ DATABASE_URL: (await ownPostgres()).url })
  const load = await startLoad(product)
  const seller = await product.signUpSeller()
  const resident = () => residentBytes(product.child().pid)
  const before = resident()
  let peak = before
  every(100, () => (peak = Math.max(peak, resident())))
  await fault({ product, seller, load })
  await load.served()
  await load.audit(
    `${title} (memory ${Math.round(before / MB)} MB, at most ${Math.round(peak / MB)})`,
  )
  expect(peak - before).toBeLessThan(400 * MB)
}

test.skipIf(SHORT)('a socket that never reads is dropped, and its messages are kept', () =>
  withOthersServed('A socket that never reads', async ({ product, seller }) => {
    const investor = await product.verifiedInvestor()
    const { id } = await startedConversation(seller, investor)
    const [deaf, sender] = [await chatLine(seller), await chatLine(investor)]
    const { engine } = deaf.socket.io
    engine.transport.ws.pause()
    // It answers pings unheard, so that only its backlog can give it away.
    engine._resetPingTimeout = () => {}
    clearTimeout(engine._pingTimeoutTimer)
    every(1000, () => engine._sendPacket('pong'))

    const body = 'x'.repeat(4000)
    for (let sent = 0; sent < 20_000; sent += 100) {
      const acks = await Promise.all(Array.from({ length: 100 }, () => sender.send(id, body)))
      expect(acks.at(-1).message.seq).toBe(sent + 100)
    }
    engine.transport.ws?.resume()
    await until(() => !deaf.socket.connected)
    expect(deaf.received('conversation:update').length).toBeLessThan(10_000)
  }),
)

test.skipIf(SHORT)('trickled, stalled and unread requests are ended', () =>
  withOthersServed('Slow requests', async ({ product, seller, load }) => {
    const listing = await draftListing(seller)
    const csv = { fileName: 'costs.csv', mimeType: 'text/csv', kind: 'document' }
    const large = await uploadDocument(seller, listing.id, {
      ...csv,
      bytes: Buffer.alloc(24 * MB, 'a,b\n'),
    })
    const { url } = await seller.call(getMediaLink, { params: { id: large.id } })
    const body = { ...csv, id: randomUUID(), sizeBytes: 20 * MB }
    const { uploadUrl } = await seller.call(addListingMedia, { params: { id: listing.id }, body })

    function upload(sent: number) {
      const request = begin('PUT', uploadUrl, [`Content-Length: ${20 * MB}`])
      request.socket.write(Buffer.alloc(sent, 'a,b\n'))
      return request
    }
    function trickle() {
      const headers = ['Content-Type: application/json', 'Content-Length: 1000000']
      const request = begin('POST', `${product.url}/api/v1/auth/link`, headers)
      request.socket.write(' '.repeat(900_000))
      every(1000, () => request.socket.write(' '))
      return request.ended()
    }
    const many = (start) => Array.from({ length: CLIENTS }, start)
    many(() => begin('GET', url))
    const stalled = many(() => upload(10 * MB).ended())
    const trickled = many(trickle)
    const slowButSteady = upload(20 * MB - 1000)
    let left = 1000
    every(1000, () => left > 0 && (left--, slowButSteady.socket.write('\n')))

    const downloads = () => openFilesOfSize(product.child().pid, 24 * MB)
    await until(() => downloads() === CLIENTS)
    await load.served()
    for (const answer of await Promise.all(trickled))
      expect(answer).toMatch(/^HTTP\/1.1 408[^]*too_slow/)
    await Promise.all(stalled)
    await until(() => downloads() === 0, 360_000)

    slowButSteady.socket.write('\n'.repeat(left))
    left = 0
    expect(String(await once(slowButSteady.socket, 'data'))).toMatch(/^HTTP\/1.1 204/)
  }),
)
