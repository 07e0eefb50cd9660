import { randomUUID } from 'node:crypto'
import * as api from '@offmarket/shared/api/conversations'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { sendAsSeller } from '../../src/services/chat/send'
import { chatLine } from '../support/chat'
import { chatScene } from './scene'

const { server, scene } = await chatScene()

describe('sending', () => {
  it("stores, acknowledges, and tells the other side and the sender's other devices", async () => {
    const { seller, id, sellerLine, investorLine, history } = await scene()
    const tablet = await chatLine(seller)
    const { message } = await sellerLine.send(id, '  It\'s "as is" \\ 🏠 ')

    expect(message).toMatchObject({ seq: 1, senderId: seller.id, body: '  It\'s "as is" \\ 🏠 ' })
    expect(await history()).toEqual([message])
    const update = { conversationId: id, lastMessageAt: message.createdAt, messages: [message] }
    await vi.waitFor(() => {
      expect(investorLine.received('conversation:update')).toEqual([{ ...update, unread: 1 }])
      expect(tablet.received('conversation:update')).toEqual([{ ...update, unread: 0 }])
    })
    expect(sellerLine.received('conversation:update')).toEqual([])
  })

  it('keeps any text as typed, in what is stored, acknowledged and delivered', async () => {
    const { id, sellerLine, investorLine, history } = await scene()
    const marks = fc.constantFrom(
      "'",
      '\\',
      '"',
      '$$',
      '$&',
      '\\u0000',
      ');--',
      '}]',
      '\n',
      '\u2028',
    )
    const text = fc.string({ unit: fc.oneof(marks, fc.string({ unit: 'grapheme' })) })
    const bodies = fc.sample(text, { seed: 7, numRuns: 80 }).map((body) => `a${body}`)
    const acks = await Promise.all(bodies.map((body) => investorLine.send(id, body)))

    const stored = await history()
    expect(stored.map(({ body }) => body)).toEqual(bodies)
    expect(acks.map(({ message }) => message)).toEqual(stored)
    await vi.waitFor(() =>
      expect(
        sellerLine.received('conversation:update').flatMap(({ messages }) => messages),
      ).toEqual(stored),
    )
  })

  it('numbers unacknowledged sends in order, also across the first answer', async () => {
    const { seller, id, sellerLine, investorLine, history } = await scene()
    const bodies = Array.from({ length: 120 }, (_, n) => String(n))
    await Promise.all(bodies.flatMap((n) => [investorLine.send(id, n), sellerLine.send(id, n)]))

    const stored = await history()
    expect(stored.map((message) => message.seq)).toEqual(stored.map((_, i) => i + 1))
    for (const mine of [true, false]) {
      const side = stored.filter((message) => (message.senderId === seller.id) === mine)
      expect(side.map((message) => message.body)).toEqual(bodies)
    }
    expect(await seller.call(api.getUnread)).toMatchObject({ total: 120 })
  })

  it('answers a repeated id with the first message, and delivers it once', async () => {
    const { id, sellerLine, investorLine, history } = await scene()
    const repeat = { id: randomUUID() }
    investorLine.socket.emit('message:send', { ...repeat, conversationId: id, body: 'First' })
    await investorLine.send(id, 'Second', repeat)
    await investorLine.send(id, 'Third', repeat)

    await vi.waitFor(() => expect(investorLine.received('message:ack')).toHaveLength(3))
    const stored = await history()
    expect(stored).toMatchObject([{ body: 'First' }])
    investorLine.received('message:ack').forEach((ack) => expect(ack.message).toEqual(stored[0]))
    expect(sellerLine.received('conversation:update')).toHaveLength(1)
  })

  it("shows nothing of a message to someone who reuses its id, nor of others' chats", async () => {
    const [ours, theirs] = [await scene(), await scene()]
    const { message } = await ours.sellerLine.send(ours.id, '12 Oak St')
    const reused = await theirs.investorLine.send(theirs.id, 'Hi', { id: message.id })
    expect(reused).toEqual({ id: message.id, error: expect.objectContaining({ code: 'id_taken' }) })

    const intruding = await theirs.investorLine.send(ours.id, 'Hi', { id: message.id })
    const missing = await theirs.investorLine.send(randomUUID(), 'Hi', { id: message.id })
    expect(intruding).toEqual(missing)
    expect(missing.error.code).toBe('not_found')
  })

  it('refuses bad events without harm to the messages around them', async () => {
    const { id, investorLine, history } = await scene()
    const shapeless = [null, 7, [], { id: {} }]
    shapeless.forEach((payload) => investorLine.socket.emit('message:send', payload))
    const acks = await Promise.all([
      investorLine.send(id, 'Before'),
      ...['', ' \n', 'a'.repeat(4001), 'a'.repeat(500_000), 'nul\0', '\ud83c', 5].map((b) =>
        investorLine.send(id, b),
      ),
      investorLine.send('not an id', 'Hi'),
      investorLine.send(id, 'Hi', { mediaId: randomUUID() }),
      investorLine.send(id, '🏠'.repeat(4000)),
    ])
    expect(acks.map((ack) => ack.message?.seq ?? ack.error.code)).toEqual([
      ...[1, ...Array(8).fill('invalid')],
      ...['file_missing', 2],
    ])
    expect(investorLine.received('message:ack').filter((ack) => ack.id === null)).toHaveLength(4)
    expect(await history()).toHaveLength(2)
  })

  it.runIf(process.env.DATABASE_URL)('lets no locked conversation hold up another', async () => {
    const [locked, free] = [await scene(), await scene()]
    let waiting
    await server.ctx.transaction(async (tx) => {
      await tx.db.execute(sql`select from conversations where id = ${locked.id} for update`)
      waiting = Promise.all(['1', '2'].map((body) => locked.investorLine.send(locked.id, body)))
      expect((await free.investorLine.send(free.id, 'Hi')).message.seq).toBe(1)
    })
    expect((await waiting).map((ack) => ack.message.seq)).toEqual([1, 2])
  })
})

describe('reading', () => {
  it('counts what is unread, and moves the mark only forward and only over real messages', async () => {
    const { seller, id, sellerLine, investorLine, history } = await scene()
    for (const line of [investorLine, sellerLine, investorLine, investorLine]) {
      await line.send(id, 'Hi')
    }
    const unreadAfter = async (seq) => {
      await sellerLine.socket.emitWithAck('message:read', { conversationId: id, seq })
      return (await seller.call(api.getUnread)).total
    }
    expect([await unreadAfter(3), await unreadAfter(1), await unreadAfter(99)]).toEqual([1, 1, 0])
    await investorLine.send(id, 'More')

    expect(investorLine.received('message:read').map((read) => read.seq)).toEqual([3, 4])
    const states = (await history()).map((message) => message.state)
    expect(states).toEqual(['read', 'sent', 'read', 'read', 'sent'])
  })

  it('keeps the count right while reads and sends race', async () => {
    const { seller, id, sellerLine, investorLine } = await scene()
    const reads = []
    for (let seq = 1; seq <= 60; seq++) {
      reads.push(sellerLine.socket.emitWithAck('message:read', { conversationId: id, seq }))
      await investorLine.send(id, 'Hi')
    }
    await Promise.all(reads)
    const { readSeq } = await seller.call(api.listMessages, { params: { id } })
    expect((await seller.call(api.getUnread)).total).toBe(60 - readSeq)
  })

  it('pages history backwards from the newest and forwards from a seq', async () => {
    const { seller, id, investorLine } = await scene()
    await Promise.all([1, 2, 3, 4, 5].map((n) => investorLine.send(id, String(n))))
    async function pages(query) {
      const page = await seller.call(api.listMessages, { params: { id }, query })
      const rest = page.nextCursor ? await pages({ ...query, cursor: page.nextCursor }) : []
      return [page.items.map((message) => message.seq), ...rest]
    }
    expect(await pages({ limit: 2 })).toEqual([[4, 5], [2, 3], [1]])
    expect(await pages({ limit: 2, afterSeq: 1 })).toEqual([
      [2, 3],
      [4, 5],
    ])
    expect(await pages({ beforeSeq: 3 })).toEqual([[1, 2]])
    await expect(pages({ cursor: 'x' })).rejects.toMatchObject({ status: 400 })
  })
})

describe('answering', () => {
  it('opens a private listing, its title included, and has the open page refetch', async () => {
    const { investor, id, listing, sellerLine, investorLine } = await scene()
    const record = () => investor.call(api.getInvestorConversation, { params: { id } })
    await investorLine.send(id, 'Hi')
    expect(await record()).toMatchObject({ answered: false, listingTitle: null })

    await sellerLine.send(id, 'Hello')
    expect(await record()).toMatchObject({ answered: true, listingTitle: listing.title })
    await vi.waitFor(() =>
      expect(
        investorLine.received('records:changed').flatMap((change) => change.subjects),
      ).toContain('listings'),
    )
  })

  it("opens nothing by a decline or another feature's message", async () => {
    const { seller, investor, id, sellerLine, history } = await scene()
    await seller.call(api.declineConversation, { params: { id } })
    await seller.call(api.declineConversation, { params: { id } })
    await sendAsSeller(server.ctx, { sellerId: seller.id, conversationId: id, body: 'A notice' })

    const record = () => investor.call(api.getInvestorConversation, { params: { id } })
    expect(await record()).toMatchObject({ answered: false, declined: true, listingTitle: null })
    expect((await history()).map(({ body }) => body)).toEqual([api.DECLINE_MESSAGE, 'A notice'])
    await sellerLine.send(id, 'On second thought')
    expect(await record()).toMatchObject({ answered: true, declined: false })
  })
})
