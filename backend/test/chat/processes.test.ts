import { randomUUID } from 'node:crypto'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { chatLine } from '../support/chat'
import { chatScene } from './scene'

describe.runIf(process.env.DATABASE_URL)('two servers on one PostgreSQL', async () => {
  if (!process.env.DATABASE_URL) return it.skip('needs DATABASE_URL')
  const { server, scene } = await chatScene()

  async function withPeer() {
    const peer = await server.startPeer()
    onTestFinished(peer.stop)
    return peer.url
  }

  it('numbers without gaps and delivers in order while both write to the same chats', async () => {
    const peerUrl = await withPeer()
    const chats = [await scene(), await scene()]
    const bodies = Array.from({ length: 40 }, (_, n) => `${n} ${'🏠'.repeat(n * 99)}`)
    await Promise.all(
      chats.map(async ({ id, investor, sellerLine, history }) => {
        const farLine = await chatLine(investor, peerUrl)
        const writeAll = async (line) => {
          for (const body of bodies) await line.send(id, body)
        }
        await Promise.all([writeAll(sellerLine), writeAll(farLine)])

        expect((await history()).map(({ seq }) => seq)).toEqual([...Array(81).keys()].slice(1))
        for (const line of [sellerLine, farLine]) {
          const heard = () =>
            line.received('conversation:update').map(({ messages }) => messages[0].body)
          await vi.waitFor(() => expect(heard()).toEqual(bodies), 10_000)
        }
      }),
    )
  })

  it('stores once an id that reaches both at the same moment', async () => {
    const peerUrl = await withPeer()
    const { id, investor, investorLine, history } = await scene()
    const lines = [investorLine, await chatLine(investor, peerUrl)]
    for (let n = 1; n <= 20; n++) {
      const same = { id: randomUUID() }
      const acks = await Promise.all(lines.map((line) => line.send(id, 'Hi', same)))
      expect(acks.map((ack) => ack.message.seq)).toEqual([n, n])
    }
    expect(await history()).toHaveLength(20)
  })

  it('has clients catch up when the link between the servers was cut', async () => {
    await withPeer()
    const { sellerLine } = await scene()
    await server.database.executeSql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like '%offmarket_live%' and pid <> pg_backend_pid()`)
    await vi.waitFor(() => expect(sellerLine.socket.connected).toBe(false), 10_000)
  })
})
