/** Set-up through the API, for these tests and the browser's. */
import { listInvestorListings } from '@offmarket/shared/api/access'
import { startConversation } from '@offmarket/shared/api/conversations'
import { getOwnInvite } from '@offmarket/shared/api/invites'
import { joinInvite } from '@offmarket/shared/api/landing'
import { changeListingStatus, getListing, saveListing } from '@offmarket/shared/api/listings'
import { randomUUID } from 'node:crypto'
import { nextEvent } from '../support/client'
import { uploadPhoto } from '../support/media'

export const STREET = '12 Oak St'

export async function draft(seller, fields = {}, photo = {}) {
  const params = { id: randomUUID() }
  const place = { addressLine: STREET, city: 'Tulsa', region: 'OK', postalCode: '74104' }
  await seller.call(saveListing, {
    params,
    body: { title: 'Brick ranch', askingPrice: 150_000_00, ...place, ...fields },
  })
  await uploadPhoto(seller, params.id, photo)
  return seller.call(getListing, { params })
}

export const moveTo = (seller, { id }, status, options = {}) =>
  seller.call(changeListingStatus, { params: { id }, body: { status, ...options } })

export const publish = async (seller, fields = {}, photo = {}) =>
  moveTo(seller, await draft(seller, fields, photo), 'active', { quiet: true })

export const join = (investor, { slug }) => investor.call(joinInvite, { params: { slug } })

export async function followedSeller(server, ...names) {
  const seller = await server.signUpSeller()
  const link = await seller.call(getOwnInvite, { body: {} })
  const followers = await Promise.all(
    names.map((displayName) => server.verifiedInvestor({ displayName })),
  )
  for (const follower of followers) await join(follower, link)
  return { seller, followers, link }
}

export async function say(sender, conversation, body, mediaId?) {
  const socket = await sender.connect()
  const acknowledged = nextEvent(socket, 'message:ack')
  socket.emit('message:send', { id: randomUUID(), conversationId: conversation.id, body, mediaId })
  const { error } = await acknowledged
  socket.close()
  if (error) throw new Error(error.message)
}

/** Opens the listing's own link and writes to the seller. */
export async function ask(investor, listing, words = 'May I see it?') {
  await join(investor, { slug: listing.shareSlug })
  const conversation = await investor.call(startConversation, {
    body: { sellerId: listing.sellerId, listingId: listing.id },
  })
  await say(investor, conversation, words)
  return conversation
}

export const titlesSeenBy = async (investor) =>
  (await investor.call(listInvestorListings)).items.map(({ title }) => title).sort()
