/** Sample data with a row in every table, made through the API. */
import { askForAddress } from '@offmarket/shared/api/access'
import { changeListingAccess } from '@offmarket/shared/api/audience'
import { blockConversation, reportConversation } from '@offmarket/shared/api/conversations'
import { createFollowerList, removeFollower, updateFollower } from '@offmarket/shared/api/followers'
import { setInvestorAccess } from '@offmarket/shared/api/investor-sheet'
import { createInvite, getOwnInvite } from '@offmarket/shared/api/invites'
import { askToFollow, joinInvite, openInvite } from '@offmarket/shared/api/landing'
import { deleteListing } from '@offmarket/shared/api/listings'
import { addConversationMedia, addProfilePhoto } from '@offmarket/shared/api/media'
import {
  replyToReview,
  reportReview,
  requestReview,
  writeReview,
} from '@offmarket/shared/api/reviews'
import { confirmPurchase } from '@offmarket/shared/api/sales'
import { putTask } from '@offmarket/shared/api/tasks'
import { randomUUID } from 'node:crypto'
import { minutesFromNow } from '../../src/core/clock'
import { sketchMessages } from '../../src/services/chat/search'
import { answeredConversation, say } from '../support/chat'
import { draftListing, publishedListing, readListing, setStatus } from '../support/listings'
import { uploadDocument, uploadPhoto } from '../support/media'

async function addFollowers(server, seller, investor) {
  const { slug } = await seller.call(getOwnInvite, { body: {} })
  const params = { slug }
  await investor.call(openInvite, { params, body: { visitorId: randomUUID() } })
  await investor.call(joinInvite, { params })
  const list = await seller.call(createFollowerList, { body: { name: 'Sample cash buyers' } })
  await seller.call(updateFollower, {
    params: { investorId: investor.id },
    body: { note: 'Sample note', listIds: [list.id] },
  })

  const removed = await server.verifiedInvestor({ displayName: 'Sample Removed' })
  await removed.call(joinInvite, { params })
  await seller.call(removeFollower, { params: { investorId: removed.id } })
  const guarded = await seller.call(createInvite, {
    body: { target: 'profile', label: 'Sample meetup', needsApproval: true },
  })
  const waiting = await server.verifiedInvestor({ displayName: 'Sample Waiting' })
  await waiting.call(joinInvite, { params: { slug: guarded.slug } })
  return list
}

async function addSale(seller, buyer) {
  const { id } = await publishedListing(seller, { title: 'Sample: sold', visibility: 'link_only' })
  const conversation = await answeredConversation(seller, buyer, id)
  await seller.call(requestReview, { params: { id: conversation.id } })
  await setStatus(seller, id, 'under_contract')
  await setStatus(seller, id, 'sold', { buyerId: buyer.id })
  await buyer.call(confirmPurchase, { params: { id } })
  const review = await buyer.call(writeReview, {
    body: { sellerId: seller.id, listingId: id, rating: 4, text: 'Sample review' },
  })
  const params = { id: review.id }
  await seller.call(replyToReview, { params, body: { reply: 'Sample reply' } })
  await seller.call(reportReview, { params, body: { reason: 'Sample report' } })
  await buyer.call(askToFollow, { params: { id: seller.id } })
  await seller.call(setInvestorAccess, {
    params: { id: buyer.id },
    body: { hideFuturePrivate: true },
  })
}

async function addLiveListing(server, seller, investor, list) {
  const { id } = await publishedListing(seller, { title: 'Sample: live', visibility: 'followers' })
  await server.runDueJobs()
  const params = { id }
  await uploadDocument(seller, id)
  const conversation = await answeredConversation(seller, investor, id)
  const file = await uploadDocument(seller, conversation.id, { endpoint: addConversationMedia })
  await say(seller, conversation.id, 'Sample: the numbers, 数字 🏠', { mediaId: file.id })
  await say(investor, conversation.id, 'Sample: still unread')

  const pest = await server.verifiedInvestor({ displayName: 'Sample Blocked' })
  const unwanted = await answeredConversation(seller, pest)
  await seller.call(reportConversation, {
    params: { id: unwanted.id },
    body: { reason: 'Sample report' },
  })
  await seller.call(changeListingAccess, {
    params,
    body: { address: 'approved', only: { listIds: [list.id] }, except: { investorIds: [pest.id] } },
  })
  await seller.call(blockConversation, { params: { id: unwanted.id } })
  await investor.call(askForAddress, { params })
  return { listing: await readListing(seller, id), conversation, file }
}

export async function addSamples(server) {
  const seller = await server.signUpSeller({ displayName: 'Sample Seller' })
  const investor = await server.verifiedInvestor({ displayName: 'Sample Investor' })
  await uploadPhoto(seller, undefined, { endpoint: addProfilePhoto })
  const list = await addFollowers(server, seller, investor)
  await addSale(seller, await server.verifiedInvestor({ displayName: 'Sample Buyer' }))
  const live = await addLiveListing(server, seller, investor, list)

  await draftListing(seller, { title: 'Sample: draft' })
  await seller.call(deleteListing, { params: { id: (await draftListing(seller)).id } })
  await seller.call(putTask, {
    params: { id: randomUUID() },
    body: { title: 'Sample task', listingId: live.listing.id, dueAt: new Date().toISOString() },
  })
  // Only a conversation that has gone quiet is indexed for search.
  const tomorrow = new Date(minutesFromNow(server.ctx.clock, 24 * 60))
  await sketchMessages({ ...server.ctx, clock: { now: () => tomorrow } })
  await server.runDueJobs()
  return { seller, investor, ...live }
}
