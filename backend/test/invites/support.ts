import { changeListingAccess } from '@offmarket/shared/api/audience'
import { blockConversation, startConversation } from '@offmarket/shared/api/conversations'
import { createInvite } from '@offmarket/shared/api/invites'
import { joinInvite, openInvite } from '@offmarket/shared/api/landing'
import { say } from '../support/chat'
import { publishableListing, publishedListing, setStatus } from '../support/listings'

export const BROWSER =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1'

export const draft = (seller, visibility, fields = {}) =>
  publishableListing(seller, { visibility, ...fields })

export const publish = (seller, visibility, fields = {}, publishing = {}) =>
  publishedListing(seller, { visibility, ...fields }, publishing)

export async function moveTo(seller, { id }, ...statuses) {
  let listing
  for (const status of statuses) listing = await setStatus(seller, id, status)
  return listing
}

export const narrow = (seller, { id }, body) =>
  seller.call(changeListingAccess, { params: { id }, body })

export const linkOf = (seller, listing?, options = {}) =>
  seller.call(createInvite, {
    body: { target: listing ? 'listing' : 'profile', listingId: listing?.id, ...options },
  })

export const open = (investor, { slug }, visitorId?) =>
  investor.call(openInvite, { params: { slug }, body: { visitorId } })

export const join = (investor, { slug }) => investor.call(joinInvite, { params: { slug } })

export async function sees(investor, { id }) {
  const { status, body } = await investor.request('GET', `/investor/listings/${id}`)
  if (status !== 200 && status !== 404) throw new Error(body.error.message)
  return status === 200
}

export const refusal = (call) =>
  call.then(
    () => Promise.reject(new Error('The call was not refused.')),
    (error) => error,
  )

export async function write(investor, seller, listing?) {
  const conversation = await investor.call(startConversation, {
    body: { sellerId: seller.id, listingId: listing?.id },
  })
  await say(investor, conversation.id)
  return conversation
}

export async function block(seller, investor) {
  const { id } = await write(investor, seller)
  await seller.call(blockConversation, { params: { id } })
}
