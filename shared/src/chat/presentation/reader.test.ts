import { afterEach, describe, expect, it } from 'vitest'
import { createChatClient } from '../client'
import { openSocket } from '../socket'
import { updateThread } from '../state'
import { createReader } from './reader'

const ID = 'conversation'
const clients = []
afterEach(() => Promise.all(clients.splice(0).map((chat) => chat.close())))

/** The real client on a device without a network, so that the test decides what has arrived. */
function setUp(count, readSeq, status = 'ready') {
  const connection = openSocket({ url: 'http://127.0.0.1', api: {}, online: false })
  const storage = { getItem: () => null, setItem() {} }
  const chat = createChatClient({ role: 'seller', selfId: 'me', api: {}, connection, storage })
  clients.push(chat)
  const arrive = (total, more = {}) => {
    const messages = Array.from({ length: total }, (_, i) => ({
      id: `m${i}`,
      seq: i + 1,
      senderId: 'them',
    }))
    updateThread(chat.store, ID, () => ({ messages, status: 'ready', ...more }))
  }
  arrive(count, { readSeq, status })
  return { chat, arrive, reader: createReader(chat, ID) }
}

describe('a reader', () => {
  it('reads what was waiting and keeps the line where it started', () => {
    const { chat, arrive, reader } = setUp(5, 3)
    reader.follow(true)
    arrive(6)
    expect(chat.thread(ID).readSeq).toBe(6)
    expect(reader.store.getState()).toEqual({ newAfterSeq: 3, unseen: 0 })
  })

  it('draws the line from saved messages, and drops it if they were read elsewhere', () => {
    const { chat, arrive, reader } = setUp(5, 3, 'loading')
    reader.follow(true)
    expect(reader.store.getState().newAfterSeq).toBe(3)
    expect(chat.thread(ID).readSeq).toBe(3)
    arrive(5, { readSeq: 5 })
    expect(reader.store.getState().newAfterSeq).toBeNull()
  })

  it('draws no line for what arrives in plain sight', () => {
    const { arrive, reader } = setUp(3, 3)
    reader.follow(true)
    arrive(4)
    expect(reader.store.getState().newAfterSeq).toBeNull()
  })

  it('draws the line above a catch-up that arrives in plain sight', () => {
    const { arrive, reader } = setUp(3, 3)
    reader.follow(true)
    arrive(30)
    expect(reader.store.getState().newAfterSeq).toBe(3)
  })

  it('leaves messages unread while nobody looks at the end', () => {
    const { chat, arrive, reader } = setUp(3, 3)
    const stop = reader.follow(false)
    arrive(5)
    expect(chat.thread(ID).readSeq).toBe(3)
    expect(reader.store.getState()).toEqual({ newAfterSeq: 3, unseen: 2 })

    stop()
    reader.follow(true)
    expect(chat.thread(ID).readSeq).toBe(5)
    expect(reader.store.getState()).toEqual({ newAfterSeq: 3, unseen: 0 })
  })
})
