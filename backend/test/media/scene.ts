/** A seller, a listing and its audience, set straight in the database: files are the subject here. */
import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect } from 'vitest'
import { conversations, follows, listings, messages } from '../../src/db/schema'
import { uploadPhoto } from '../support/media'
import { startTestServer } from '../support'

export async function bytesOf(url: string, headers = {}) {
  const response = await fetch(url, { headers })
  expect(response.ok).toBe(true)
  return Buffer.from(await response.arrayBuffer())
}

export function useScenes() {
  let server
  beforeAll(async () => {
    server = await startTestServer()
  })
  afterAll(() => server.stop())

  const now = () => server.ctx.clock.now().toISOString()

  async function draft() {
    const { db } = server.ctx
    const seller = await server.signUpSeller()
    const listingId = randomUUID()
    const itself = eq(listings.id, listingId)
    await db
      .insert(listings)
      .values({ id: listingId, sellerId: seller.id, createdAt: now(), updatedAt: now() })
    return {
      seller,
      listingId,
      params: { id: listingId },
      row: async () => (await db.select().from(listings).where(itself))[0],
      change: (columns) => db.update(listings).set(columns).where(itself),
    }
  }

  async function live() {
    const { db } = server.ctx
    const scene = await draft()
    const { seller, listingId } = scene
    const photo = await uploadPhoto(seller, listingId)
    await scene.change({ status: 'active', visibility: 'followers' })

    async function follower(displayName: string) {
      const investor = await server.verifiedInvestor({ displayName })
      await db
        .insert(follows)
        .values({ sellerId: seller.id, investorId: investor.id, createdAt: now() })
      return investor
    }
    const investor = await follower('Dana Ortiz')
    const conversationId = randomUUID()
    await db.insert(conversations).values({
      ...{ id: conversationId, sellerId: seller.id, investorId: investor.id },
      ...{ listingId, listingKey: listingId, lastMessageAt: now(), createdAt: now() },
    })
    let seq = 0
    const send = (file) =>
      db.insert(messages).values({
        id: randomUUID(),
        conversationId,
        seq: ++seq,
        senderId: seller.id,
        body: 'File',
        mediaId: file.id,
        createdAt: now(),
      })
    return { ...scene, photo, investor, follower, conversationId, send }
  }

  return {
    draft,
    live,
    get ctx() {
      return server.ctx
    },
    /** Lets time pass, and runs the jobs that fall due. */
    async wait(minutes = 0) {
      server.clock.advance(minutes * 60_000)
      await server.runJobs()
    },
    async keysOf({ storageKey }) {
      const keys = []
      for await (const key of server.ctx.files.list(storageKey)) keys.push(key)
      return keys
    },
  }
}
