import { randomUUID } from 'node:crypto'
import { listMessages, startConversation } from '@offmarket/shared/api/conversations'
import { afterAll } from 'vitest'
import { inviteJoins, invites, listings } from '../../src/db/schema'
import { startTestServer } from '../support'
import { chatLine } from '../support/chat'

/** A server for one test file, and a way to set up a new, empty conversation on it. */
export async function chatScene(env = {}) {
  const server = await startTestServer(env)
  afterAll(server.stop)

  async function privateListingLinkedTo(investorId, sellerId, title) {
    const { db } = server.ctx
    const createdAt = server.clock.now().toISOString()
    const common = { sellerId, createdAt }
    const [listing] = await db
      .insert(listings)
      .values({ ...common, id: randomUUID(), title, status: 'active', updatedAt: createdAt })
      .returning()
    const [invite] = await db
      .insert(invites)
      .values({ ...common, target: 'listing', listingId: listing.id, slug: randomUUID() })
      .returning()
    await db
      .insert(inviteJoins)
      .values({ ...common, inviteId: invite.id, investorId, state: 'joined' })
    return listing
  }

  async function scene({ title = 'Brick ranch', investorName = 'Ivy Investor', ...given } = {}) {
    const seller = given.seller ?? (await server.signUpSeller())
    const investor = await server.verifiedInvestor({ displayName: investorName })
    const listing = await privateListingLinkedTo(investor.id, seller.id, title)
    const { id } = await investor.call(startConversation, {
      body: { sellerId: seller.id, listingId: listing.id },
    })
    async function history(afterSeq = 0) {
      const { items, nextCursor } = await seller.call(listMessages, {
        params: { id },
        query: { afterSeq, limit: 100 },
      })
      return nextCursor ? [...items, ...(await history(items.at(-1).seq))] : items
    }
    const [sellerLine, investorLine] = [await chatLine(seller), await chatLine(investor)]
    return { seller, investor, listing, id, history, sellerLine, investorLine }
  }

  return { server, scene }
}
