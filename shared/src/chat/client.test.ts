import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { ApiError } from '../api/errors'
import { createChatClient } from './client'

// Rules of time and storage, against a scripted wire. backend/test/chat runs the real server.

const [ME, THEM, CHAT] = ['me', 'them', 'chat']
const tick = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

const messageAt = (seq, fields = {}) => ({
  id: `m${seq}`,
  conversationId: CHAT,
  seq,
  senderId: THEM,
  body: `Message ${seq}`,
  mediaId: null,
  attachment: null,
  state: 'sent',
  createdAt: new Date().toISOString(),
  ...fields,
})
const upTo = (count) => Array.from({ length: count }, (_, i) => messageAt(i + 1))

async function device({ disk = new Map(), selfId = ME, stored = [], ...status } = {}) {
  const wire = new EventEmitter()
  const sent = []
  const connection = {
    status: createStore(() => ({ online: true, connected: true, ...status })),
    socket: {
      connected: true,
      on: wire.on.bind(wire),
      off: wire.off.bind(wire),
      emit: (event, payload) => sent.push({ event, ...payload, onDisk: [...disk.values()].join() }),
    },
    wake: vi.fn(),
    restart: vi.fn(),
  }
  const call = vi.fn(async (_, { query: { limit, afterSeq, beforeSeq = Infinity } }) => {
    const rows = stored.filter(({ seq }) => seq > (afterSeq ?? 0) && seq < beforeSeq)
    const items = afterSeq === undefined ? rows.slice(-limit) : rows.slice(0, limit)
    return { items, nextCursor: null, readSeq: 0, peerReadSeq: 0 }
  })
  const storage = { getItem: async (key) => disk.get(key) ?? null, setItem: disk.set.bind(disk) }
  const options = { role: 'seller', selfId, api: { call }, connection, storage, newId: randomUUID }
  const chat = createChatClient(options)
  await tick()
  const rows = () => chat.timeline(chat.store.getState(), CHAT)
  return {
    ...{ chat, wire, sent, connection, disk, storage, call, rows },
    states: () => rows().map((row) => row.state),
    acknowledge: (id, seq) =>
      wire.emit('message:ack', { id, message: messageAt(seq, { id, senderId: ME }) }),
    push: (message) => wire.emit('conversation:update', { messages: [message] }),
  }
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

describe('the 60 s rule', () => {
  it('acceptance check 7: Message timeout', async () => {
    const { chat, states, connection, sent } = await device({ connected: false })
    const id = chat.send(CHAT, 'Hello')
    await tick(59_999)
    expect(states()).toEqual(['sending'])
    await tick(1)
    expect(states()).toEqual(['failed'])

    connection.status.setState({ connected: true })
    await tick(1000)
    expect(sent).toEqual([])
    chat.retry(id)
    expect(sent).toMatchObject([{ id, body: 'Hello' }])
  })

  it('stands still without a network', async () => {
    const { chat, states, connection } = await device({ connected: false })
    chat.send(CHAT, 'Hello')
    await tick(40_000)
    connection.status.setState({ online: false })
    await tick(3_600_000)
    connection.status.setState({ online: true })
    await tick(19_999)
    expect(states()).toEqual(['sending'])
    await tick(1)
    expect(states()).toEqual(['failed'])
  })

  it('replaces a silent connection, and lets a late acknowledgement turn failed into sent', async () => {
    const { chat, states, acknowledge, connection } = await device()
    const id = chat.send(CHAT, 'Hello')
    await tick(61_000)
    expect(connection.restart).toHaveBeenCalled()
    expect(states()).toEqual(['failed'])
    acknowledge(id, 1)
    expect(states()).toEqual(['sent'])
  })

  it('keeps a correction behind the message that timed out, also through a retry', async () => {
    const { chat, states, connection, sent, acknowledge } = await device({ connected: false })
    const first = chat.send(CHAT, '150k')
    await tick(30_000)
    const second = chat.send(CHAT, 'sorry, 160k')
    await tick(30_000)
    connection.status.setState({ connected: true })
    expect(states()).toEqual(['failed', 'failed'])
    chat.retry(second)
    acknowledge(first, 1)
    expect(sent.map((event) => event.body)).toEqual(['150k', 'sorry, 160k'])
  })

  it('retries what timed out earlier first, and leaves what was refused or came later', async () => {
    const { chat, states, wire, sent, acknowledge } = await device()
    const refused = chat.send(CHAT, 'Refused')
    wire.emit('message:ack', { id: refused, error: { code: 'file_missing', retryable: false } })
    const ids = []
    for (const body of ['150k', 'sorry, 160k', 'Hello?']) {
      ids.push(chat.send(CHAT, body))
      await tick(61_000)
    }
    sent.length = 0
    chat.retry(ids[1])
    expect(states()).toEqual(['failed', 'sending', 'sending', 'failed'])
    acknowledge(ids[0], 1)
    expect(sent.map((event) => event.body)).toEqual(['150k', 'sorry, 160k'])
  })
})

describe('a message whose file is still uploading', () => {
  const FILE = { mediaId: 'tour', kind: 'video', docType: null, uploading: true }

  function uploadQueue() {
    const files = createStore(() => ({ tour: {} }))
    const set = (tour) => files.setState({ tour })
    return {
      set,
      find: (id) => files.getState()[id],
      retry: () => set({}),
      cancel: () => set(undefined),
      subscribe: files.subscribe,
    }
  }

  async function waiting() {
    const [phone, queue] = [await device(), uploadQueue()]
    phone.chat.followUploads(queue)
    const ids = [phone.chat.send(CHAT, 'Video', FILE), phone.chat.send(CHAT, 'The roof is new')]
    await tick()
    return { ...phone, queue, ids }
  }

  it('holds those behind it and their clocks, also through a killed app', async () => {
    const { disk, ids, ...killed } = await waiting()
    const { chat, states, sent, acknowledge } = await device({ disk })
    const queue = uploadQueue()
    chat.followUploads(queue)
    await tick(600_000)
    expect([states(), killed.sent, sent]).toEqual([['sending', 'sending'], [], []])

    queue.set(undefined)
    acknowledge(ids[0], 1)
    expect(sent).toMatchObject([{ id: ids[0], mediaId: 'tour' }, { id: ids[1] }])
    await tick(60_000)
    expect(states()).toEqual(['sent', 'failed'])
  })

  it('fails with the upload, which Retry starts again', async () => {
    const { chat, queue, ids, states, rows, sent } = await waiting()
    queue.set({ problem: { message: 'Upload failed.' } })
    expect(states()).toEqual(['failed', 'failed'])
    expect(rows()[0].failure.message).toBe('Not sent. Upload failed.')

    chat.retry(ids[1])
    expect([states(), sent]).toEqual([['sending', 'sending'], []])
    queue.set(undefined)
    expect(sent).toMatchObject([{ id: ids[0] }])
  })

  it('lets a message behind it be deleted, and keeps the upload', async () => {
    const { chat, queue, ids, rows, sent } = await waiting()
    expect(rows().map((row) => row.held)).toEqual([true, true])
    expect(chat.discard(ids[1])).toBe(true)
    expect(queue.find('tour')).toBeDefined()
    queue.set(undefined)
    expect([rows(), sent]).toMatchObject([[{ held: false }], [{ id: ids[0] }]])
  })

  it('can be deleted with its upload, unlike one that is on its way', async () => {
    const { chat, queue, ids, sent } = await waiting()
    expect(ids.map((id) => chat.discard(id))).toEqual([true, false])
    expect(queue.find('tour')).toBeUndefined()
    expect(sent).toMatchObject([{ id: ids[1] }])
  })
})

describe('the outbox', () => {
  it('shows a message at once, and has it on the device before it is sent', async () => {
    const { chat, states, sent } = await device()
    const id = chat.send(CHAT, 'Hello')
    expect(states()).toEqual(['sending'])
    await tick()
    expect(sent[0].onDisk).toContain(id)
  })

  it('waits and repeats after a retryable refusal, without letting the next one pass', async () => {
    const { chat, wire, sent } = await device()
    const id = chat.send(CHAT, 'one')
    chat.send(CHAT, 'two')
    await tick()
    wire.emit('message:ack', { id, error: { code: 'rate_limited', message: '', retryable: true } })
    await tick(1000)
    expect(sent.map((event) => event.body)).toEqual(['one', 'one'])
  })

  it('survives a killed app with the drafts, and never shows to another account', async () => {
    const { chat, disk } = await device({ online: false, connected: false })
    const id = chat.send(CHAT, 'Queued')
    chat.setDraft(CHAT, 'Half a th')
    await tick(500)

    const other = await device({ disk, selfId: 'other' })
    expect(other.chat.store.getState()).toMatchObject({ outbox: [], drafts: {} })
    const again = await device({ disk })
    expect(again.sent).toMatchObject([{ id }])
    expect(again.chat.store.getState().drafts).toEqual({ [CHAT]: 'Half a th' })
  })

  it('keeps what two browser tabs queued', async () => {
    const disk = new Map()
    const tabs = [await device({ disk }), await device({ disk })]
    for (const [n, tab] of tabs.entries()) {
      tab.chat.send(CHAT, `Tab ${n}`)
      await tick()
    }
    const { rows } = await device({ disk })
    expect(rows().map((row) => row.body)).toEqual(['Tab 0', 'Tab 1'])
  })

  it('still sends when the device is full, and says that nothing is kept', async () => {
    const { chat, storage, sent } = await device()
    storage.setItem = () => Promise.reject(new Error('full'))
    chat.send(CHAT, 'Hello')
    await tick()
    expect(sent).toHaveLength(1)
    expect(chat.store.getState().storageFailed).toBe(true)
  })
})

describe('history', () => {
  it('fills a gap before it shows a later message', async () => {
    const stored = upTo(3)
    const { chat, push, rows } = await device({ stored })
    chat.open(CHAT)
    await tick()
    const [firstRow] = rows()
    stored.push(...upTo(300).slice(3))
    push(stored.at(-1))
    expect(rows()).toHaveLength(3)
    await tick()
    expect(rows().map((row) => row.seq)).toEqual(stored.map((message) => message.seq))
    expect(rows()[0]).toBe(firstRow)
  })

  it('pages back to the start, and keeps only recent messages for offline use', async () => {
    const { chat, rows, disk } = await device({ stored: upTo(120) })
    await chat.refresh(CHAT)
    await chat.loadOlder(CHAT)
    await chat.loadOlder(CHAT)
    expect(rows()).toHaveLength(120)
    await chat.flush()
    const offline = await device({ disk, online: false, connected: false })
    expect(offline.rows().map((row) => row.seq)).toEqual(upTo(50).map(({ seq }) => seq + 70))
  })

  it('does not take a closed thread for complete once the connection has dropped', async () => {
    const { chat, rows, wire } = await device({ stored: upTo(2) })
    const close = chat.open(CHAT)
    await tick()
    wire.emit('disconnect')
    expect(chat.thread(CHAT).status).toBe('ready')
    close()
    wire.emit('disconnect')
    expect([chat.thread(CHAT).status, rows().length]).toEqual(['loading', 2])
  })

  it('forgets a conversation that has been hidden', async () => {
    const { chat, rows, call, disk } = await device({ stored: upTo(2) })
    await chat.refresh(CHAT)
    call.mockRejectedValue(new ApiError(404, 'not_found', ''))
    await chat.refresh(CHAT)
    await chat.flush()
    expect(chat.thread(CHAT).status).toBe('gone')
    expect(rows()).toEqual([])
    expect([...disk.values()].join()).not.toContain('Message 1')
  })

  it('keeps unsent work, and no messages, after a sign-out', async () => {
    const { chat, disk } = await device({ stored: upTo(2), connected: false })
    await chat.refresh(CHAT)
    chat.send(CHAT, 'Still to send')
    await chat.flush()
    await chat.close({ signedOut: true })
    expect((await device({ disk })).rows().map((row) => row.body)).toEqual(['Still to send'])
  })

  it.each([
    ['far fewer messages', upTo(3)],
    ['a few less', upTo(118)],
    [
      'others in their place',
      upTo(121).map((message) => ({ ...message, id: `new${message.seq}` })),
    ],
  ])('follows a server that was restored from a backup and has %s', async (_, stored) => {
    const before = await device({ stored: upTo(120) })
    await before.chat.refresh(CHAT)
    await before.chat.flush()
    const { chat, rows, call } = await device({ disk: before.disk, stored })
    // Without an end to the answers, a client that keeps asking would hang the test.
    const answer = call.getMockImplementation()
    call.mockImplementationOnce(answer).mockRejectedValue(new ApiError(400, 'asked_again', ''))
    await chat.refresh(CHAT)
    expect(call).toHaveBeenCalledOnce()
    expect(rows().map((row) => row.id)).toEqual(stored.slice(-50).map(({ id }) => id))
  })

  it('hands out the same rows while a draft is typed', async () => {
    const { chat, rows } = await device({ stored: upTo(2) })
    await chat.refresh(CHAT)
    const before = rows()
    chat.setDraft(CHAT, 'a')
    expect(rows()).toBe(before)
  })
})
