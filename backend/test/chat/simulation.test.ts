import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, it, onTestFinished, vi } from 'vitest'
import { chatScene } from './scene'
import { startDevice } from './simulation/device'
import { badNetwork } from './simulation/network'

const MESSAGES = Number(process.env.CHAT_MESSAGES ?? 200)
const SEED = Number(process.env.CHAT_SEED ?? 1)
const MESSAGES_BETWEEN_RESTARTS = Math.min(1000, MESSAGES / 2)

const { server, scene } = await chatScene()

function seededRandom(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(2 ** 30 - 1))), {
    seed,
    numRuns: 1,
  })
  return () => numbers.next().value / 2 ** 30
}

it(
  'shows each message once and in one order on every device, whatever the network does',
  async () => {
    const random = seededRandom(SEED)
    const pick = (items) => items[Math.floor(random() * items.length)]
    const network = await badNetwork(() => server.url, seededRandom(SEED + 1))
    const first = await scene()
    const { seller } = first
    const chats = [first, await scene({ seller }), await scene({ seller })]

    const twoDevices = (role, person, ids) => {
      const credentials = { accountId: person.id, ...person.tokens() }
      const options = { role, credentials, ...network, resendAfterMs: 200 }
      return [0, 1].map(() => Object.assign(startDevice(options), { ids, written: [] }))
    }
    const devices = [
      ...twoDevices(
        'seller',
        seller,
        chats.map(({ id }) => id),
      ),
      ...chats.flatMap(({ investor, id }) => twoDevices('investor', investor, [id])),
    ]
    const openAll = (device) => device.ids.forEach((id) => device.app.chat.open(id))
    const outboxOf = (device) => device.app.chat.store.getState().outbox
    devices.forEach(openAll)
    onTestFinished(() => [...devices.map((device) => device.kill()), network.close()])

    const events = { kills: 0, restarts: 0, killedBeforeSaving: 0 }
    const mayBeLost = new Set()
    async function disturb() {
      const [device, roll] = [pick(devices), random()]
      if (roll < 0.02) {
        // Only a message typed in the instant before the kill, and so never sent, may be lost.
        const stored = device.storedIds()
        const unsaved = outboxOf(device).filter((entry) => !stored.includes(entry.id))
        unsaved.forEach((entry) => mayBeLost.add(entry.id))
        events.killedBeforeSaving += unsaved.length
        events.kills++
        device.relaunch()
        openAll(device)
      } else if (roll < 0.04) network.cutOne()
      else if (roll < 0.06) {
        const { connection } = device.app
        connection.setOnline(false)
        setTimeout(() => connection.setOnline(true), random() * 300)
      } else if (roll < 0.2) device.app.chat.markRead(pick(device.ids))
      await sleep(random() * 8)
    }

    for (let n = 1; n <= MESSAGES; n++) {
      const device = pick(devices)
      const conversationId = pick(device.ids)
      const id = device.app.chat.send(conversationId, `Message ${n}`)
      device.written.push({ id, conversationId })
      await disturb()
      if (n % MESSAGES_BETWEEN_RESTARTS === 0) {
        await server.restart()
        events.restarts++
      }
      while (devices.flatMap(outboxOf).length > 100) await sleep(20)
    }

    network.heal()
    await vi.waitFor(() => expect(devices.flatMap(outboxOf)).toEqual([]), { timeout: 50_000 })
    // A frame dropped from a connection that then stays quiet shows only at the next connect or check.
    devices.forEach((device) => device.app.connection.restart())

    let total = 0
    for (const { id, history } of chats) {
      const stored = await history()
      const order = stored.map((message) => message.id)
      const storedIds = new Set(order)
      total += stored.length
      expect(stored.map((message) => message.seq)).toEqual(stored.map((_, i) => i + 1))
      for (const device of devices.filter(({ ids }) => ids.includes(id))) {
        const written = device.written
          .filter((sent) => sent.conversationId === id)
          .map((sent) => sent.id)
        const kept = new Set(written.filter((sent) => storedIds.has(sent) || !mayBeLost.has(sent)))
        expect(order.filter((sent) => kept.has(sent))).toEqual([...kept])

        await vi.waitFor(() => expect(device.rows(id).at(-1)?.id).toBe(order.at(-1)), 20_000)
        while (device.rows(id)[0].seq > 1) await device.app.chat.loadOlder(id)
        expect(device.rows(id).map((row) => row.id)).toEqual(order)
      }
    }
    expect(total).toBeGreaterThanOrEqual(MESSAGES - events.killedBeforeSaving)
    expect(Math.min(events.kills, ...Object.values(network.faults))).toBeGreaterThan(0)
    if (process.env.CHAT_MESSAGES) console.log({ stored: total, ...events, ...network.faults })
  },
  60_000 + MESSAGES * 50,
)
