/** Runs in a process of its own: the real server, and what other people do on it. */
import { listInvestorMessages, startConversation } from '@offmarket/shared/api/conversations'
import { joinInvite } from '@offmarket/shared/api/landing'
import { writeReview } from '@offmarket/shared/api/reviews'
import { confirmPurchase } from '@offmarket/shared/api/sales'
import { startTestServer } from '../../../backend/test/support'
import { say } from '../../../backend/test/support/chat'
import { plainImage } from '../../../backend/test/support/files'
import { publishedListing } from '../../../backend/test/support/listings'

const server = await startTestServer()
const investorIn = new Map()

const actions = {
  photo: async () => [...(await plainImage().jpeg().toBuffer())],
  async sellerWithListing() {
    const seller = await server.signUpSeller()
    const { id, email, password } = seller
    return { id, email, password, listing: await publishedListing(seller) }
  },
  /** `only` comes as text, since a message between processes is JSON. */
  setFaults({ only, ...faults } = {}) {
    server.setFaults({ ...faults, only: only && new RegExp(only) })
    return null
  },
  async lastMailTo(address) {
    await server.runJobs()
    return server.lastMailTo(address).text
  },
  /** A new verified investor opens the listing's link and writes. */
  async investorWrites(sellerId, { id: listingId, shareSlug: slug }, text) {
    const investor = await server.verifiedInvestor()
    await investor.call(joinInvite, { params: { slug } })
    const { id } = await investor.call(startConversation, { body: { sellerId, listingId } })
    await say(investor, id, text)
    investorIn.set(id, investor)
    return id
  },
  async investorBuysAndReviews(conversationId, { id, sellerId }, text) {
    const investor = investorIn.get(conversationId)
    await investor.call(confirmPurchase, { params: { id } })
    return investor.call(writeReview, { body: { sellerId, listingId: id, rating: 5, text } })
  },
  async investorLosesVerification(conversationId) {
    await server.unverify(investorIn.get(conversationId).id)
    return null
  },
  async investorReads(id) {
    const { items } = await investorIn.get(id).call(listInvestorMessages, { params: { id } })
    return items.map(({ body }) => body)
  },
}

export type ServerAction = keyof typeof actions

process.on('message', async ({ action, args }) => process.send(await actions[action](...args)))
process.on('disconnect', () => server.stop().then(() => process.exit()))
process.send(server.url)
