import { getReputation } from '@offmarket/shared/api/reputation'
import { closeReviewReport, listReviewReports } from '@offmarket/shared/api/review-reports'
import { reportReview } from '@offmarket/shared/api/reviews'
import { randomUUID } from 'node:crypto'
import { sendUnderLock } from '../../src/services/chat/send'
import { server, serveThisFile } from '../access/support'
import { startedConversation } from '../support/chat'
import { setStatus } from '../support/listings'

export { server, serveThisFile }

export const HOUR = 3_600_000
export const DAY = 24 * HOUR

export const investors = (count) =>
  Promise.all(Array.from({ length: count }, () => server.verifiedInvestor()))

export const figuresOf = (seller) => seller.call(getReputation)

export const review = (investor, seller, fields = {}) =>
  investor.request('POST', '/investor/reviews', {
    sellerId: seller.id,
    rating: 5,
    text: 'Fair.',
    ...fields,
  })

/** The socket's own write, without a connection for each message. */
export const write = (sender, { id: conversationId }) =>
  sendUnderLock(server.ctx, {
    id: randomUUID(),
    conversationId,
    senderId: sender.id,
    body: 'Hello',
    answers: true,
  })

export async function asked(seller, investor, listingId?) {
  const conversation = await startedConversation(seller, investor, listingId)
  await write(investor, conversation)
  return conversation
}

export async function answered(seller, investor, listingId?) {
  const conversation = await asked(seller, investor, listingId)
  await write(seller, conversation)
  return conversation
}

export async function sell(seller, { id }, sale = {}) {
  await setStatus(seller, id, 'under_contract')
  await setStatus(seller, id, 'sold', sale)
}

export const confirm = (investor, { id }) =>
  investor.request('POST', `/investor/listings/${id}/confirm-purchase`)

export async function report(seller, id) {
  await seller.call(reportReview, { params: { id }, body: { reason: 'Not a customer.' } })
  const { items } = await server.operator.call(listReviewReports, { query: { limit: 100 } })
  return items.find(({ review }) => review.id === id)
}

export const settle = ({ id }, body) =>
  server.operator.call(closeReviewReport, { params: { id }, body })
