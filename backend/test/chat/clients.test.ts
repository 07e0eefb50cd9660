import * as api from '@offmarket/shared/api/conversations'
import { fetchTransport } from '@offmarket/shared/api/transport'
import { expect, it, onTestFinished, vi } from 'vitest'
import { nextEvent } from '../support'
import { chatScene } from './scene'
import { startDevice } from './simulation/device'

const { server, scene } = await chatScene()
const eventually = (check) => vi.waitFor(check, { timeout: 15_000 })

async function sellerPhone(options = {}) {
  const parts = await scene()
  const credentials = { accountId: parts.seller.id, ...parts.seller.tokens() }
  const transport = fetchTransport(server.url)
  const phone = startDevice({ role: 'seller', credentials, url: server.url, transport, ...options })
  onTestFinished(phone.kill)
  phone.app.chat.open(parts.id)
  await eventually(() => expect(phone.app.connection.socket.connected).toBe(true))
  const shown = () => phone.rows(parts.id).map(({ body, state }) => `${body}: ${state}`)
  return { ...parts, ...phone.app, phone, credentials, shown }
}

it('acceptance check 6: Queued message', async () => {
  const { id, chat, connection, shown, history } = await sellerPhone()
  connection.setOnline(false)
  chat.send(id, '150k')
  chat.send(id, 'sorry, 160k')
  expect(shown()).toEqual(['150k: sending', 'sorry, 160k: sending'])

  connection.setOnline(true)
  await eventually(() => expect(shown()).toEqual(['150k: sent', 'sorry, 160k: sent']))
  expect((await history()).map((message) => message.body)).toEqual(['150k', 'sorry, 160k'])
})

it('shows one sent message when the acknowledgement is lost and it is retried after 61 s', async () => {
  const { id, chat, connection, shown, history, investorLine } = await sellerPhone()
  await eventually(() => expect(chat.thread(id).status).toBe('ready'))
  const [onAck] = connection.socket.listeners('message:ack')
  connection.socket.off('message:ack')
  const timers = vi.spyOn(globalThis, 'setTimeout')
  const messageId = chat.send(id, 'Deal')
  const [onMinute] = timers.mock.calls.find(([, delay]) => delay === 60_000)
  timers.mockRestore()
  await eventually(() => expect(investorLine.received('conversation:update')).toHaveLength(1))
  connection.setOnline(false)
  onMinute()

  connection.socket.on('message:ack', onAck)
  chat.retry(messageId)
  connection.setOnline(true)
  await eventually(() => expect(shown()).toEqual(['Deal: sent']))
  expect(await history()).toHaveLength(1)
})

it('repeats a message to a silent socket, replaces the socket, and delivers it once', async () => {
  const { id, chat, connection, shown, history } = await sellerPhone({ resendAfterMs: 200 })
  const sent = []
  connection.socket.onAnyOutgoing((_, message) => sent.push(message.id))
  server.setFaults({ silentSocket: true })
  onTestFinished(() => server.setFaults())

  const givenUp = nextEvent(connection.socket, 'disconnect')
  const messageId = chat.send(id, 'Deal')
  expect(await givenUp).toBe('io client disconnect')
  expect(sent).toEqual([messageId, messageId, messageId])
  expect([shown(), await history()]).toEqual([['Deal: sending'], []])

  server.setFaults()
  await eventually(() => expect(shown()).toEqual(['Deal: sent']))
  expect(await history()).toMatchObject([{ id: messageId }])
})

it('shows all five messages that came while the app was offline, and marks them read', async () => {
  const { id, chat, connection, shown, investorLine, seller } = await sellerPhone()
  connection.setOnline(false)
  for (const body of '12345') await investorLine.send(id, body)
  connection.setOnline(true)
  await eventually(() => expect(shown()).toEqual([...'12345'].map((body) => `${body}: sent`)))

  chat.markRead(id)
  await eventually(async () => expect((await seller.call(api.getUnread)).total).toBe(0))
})

it.each([
  ['blocked', ({ seller, id }) => seller.call(api.blockConversation, { params: { id } })],
  ['unverified', ({ investor }) => server.unverify(investor.id)],
])('fails a queued message whose investor is then %s, and moves on', async (code, change) => {
  const parts = await sellerPhone()
  const { id, chat, connection, phone } = parts
  const other = await scene({ seller: parts.seller })
  connection.setOnline(false)
  chat.send(id, 'One')
  chat.send(id, 'Two')
  chat.send(other.id, 'Elsewhere')
  await change(parts)
  const sent = []
  connection.socket.onAnyOutgoing((_, { body }) => sent.push(body))

  connection.setOnline(true)
  await eventually(() => {
    expect(phone.rows(id).map((row) => row.failure?.code)).toEqual([code, code])
    expect(phone.rows(other.id)).toMatchObject([{ state: 'sent' }])
  })
  connection.restart()
  chat.send(other.id, 'Later')
  await eventually(() => expect(phone.rows(other.id)[1].state).toBe('sent'))
  expect(sent.toSorted()).toEqual(['Elsewhere', 'Later', 'One', 'Two'])
})

it('reconnects with the new token after a refresh and a server restart', async () => {
  const { id, chat, shown, phone, credentials } = await sellerPhone()
  const first = credentials.accessToken
  server.clock.advance(24 * 60 * 60_000)
  await phone.api.call(api.getUnread)
  expect(credentials.accessToken).not.toBe(first)

  await server.restart()
  chat.send(id, 'Back')
  await eventually(() => expect(shown()).toEqual(['Back: sent']))
})

it('renews a token that the socket is refused with', async () => {
  const { id, chat, connection, shown } = await sellerPhone()
  connection.setOnline(false)
  server.clock.advance(24 * 60 * 60_000)
  connection.setOnline(true)
  chat.send(id, 'Morning')
  await eventually(() => expect(shown()).toEqual(['Morning: sent']))
})
