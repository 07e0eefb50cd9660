import { randomUUID } from 'node:crypto'
import { listConversations } from '@offmarket/shared/api/conversations'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { messageSketches, messages } from '../../src/db/schema'
import { contains } from '../../src/db/search'
import { eraseSellerJob } from '../../src/services/accounts/deletion'
import { sketchMessages } from '../../src/services/chat/search'
import { sendAsSeller } from '../../src/services/chat/send'
import { chatScene } from './scene'

const { server, scene } = await chatScene()
const { db } = server.ctx

/** Runs the job as it would run an hour from now, when every conversation is quiet. */
const sketchLater = () =>
  sketchMessages({
    ...server.ctx,
    clock: { now: () => new Date(server.clock.now().getTime() + 3_600_000) },
  })

const sketchesOf = (seller) => db.$count(messageSketches, eq(messageSketches.sellerId, seller.id))

const write = ({ seller, id }, body) =>
  sendAsSeller(server.ctx, { sellerId: seller.id, conversationId: id, body, id: randomUUID() })

const matches = async ({ seller }, search) =>
  (await seller.call(listConversations, { query: { search } })).items.map(({ match }) => match)

describe('searching messages', () => {
  it('finds the newest match before, after and between runs of the job', async () => {
    const chat = await scene()
    const notes = Array.from({ length: 130 }, (_, n) => `Note ${n + 1}.`)
    await Promise.all(notes.map((note) => chat.sellerLine.send(chat.id, note)))
    const expectAll = async () => {
      for (const n of [1, 64, 65, 128, 129, 130]) {
        expect(await matches(chat, `TE ${n}.`)).toEqual([`Note ${n}.`])
      }
      expect(await matches(chat, 'note 1')).toEqual(['Note 130.'])
      expect(await matches(chat, 'asbestos')).toEqual([])
    }
    await sketchMessages(server.ctx)
    expect(await sketchesOf(chat.seller)).toBe(0)
    await expectAll()

    await sketchLater()
    expect(await sketchesOf(chat.seller)).toBe(3)
    await expectAll()

    await write(chat, 'The radon test is back')
    expect(await matches(chat, 'radon')).toEqual(['The radon test is back'])
    await expectAll()

    await sketchLater()
    expect(await sketchesOf(chat.seller)).toBe(3)
    expect(await matches(chat, 'radon')).toEqual(['The radon test is back'])
    await expectAll()
    expect(await matches(await scene(), 'radon')).toEqual([])
  })

  it('agrees with a scan of every message, whatever the letters and their case', async () => {
    const chat = await scene({ title: '#', investorName: '#' })
    const letter = fc.constantFrom(...'aAiIİıßẞsSσςΣéÉkKǅ%_\\🏠')
    const word = (maxLength) => fc.string({ unit: letter, minLength: 1, maxLength })
    const bodies = fc.sample(word(12), { seed: 8, numRuns: 30 })
    for (const body of bodies) await write(chat, body)
    await sketchLater()

    const recased = bodies.flatMap((body) => [body.toLowerCase(), body.toUpperCase()])
    for (const search of [...recased, ...fc.sample(word(3), { seed: 9, numRuns: 30 })]) {
      const scanned = await db.select().from(messages).where(contains(messages.body, search))
      const expected = scanned.some(({ conversationId }) => conversationId === chat.id)
      expect(await matches(chat, search), search).toHaveLength(Number(expected))
    }
  })

  it("erases a deleted seller's sketches, and makes no more", async () => {
    const chat = await scene()
    await write(chat, 'Sketched')
    await sketchLater()
    await write(chat, 'Not yet')
    expect(await sketchesOf(chat.seller)).toBe(1)
    await eraseSellerJob.run(server.ctx, { sellerId: chat.seller.id, email: chat.seller.email })
    await sketchLater()
    expect(await sketchesOf(chat.seller)).toBe(0)
  })
})
