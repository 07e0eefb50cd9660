import { randomUUID } from 'node:crypto'
import { startConversation } from '@offmarket/shared/api/conversations'
import { createInvite } from '@offmarket/shared/api/invites'
import { joinInvite } from '@offmarket/shared/api/landing'
import type { TestClient, TestInvestor, TestSeller } from './client'

/** A socket that records every event, and whose `send` resolves with the acknowledgement. */
export async function chatLine(person: TestClient, origin?: string) {
  const socket = await person.connect(origin)
  const events = []
  socket.onAny((event, payload) => events.push({ event, payload }))
  return {
    socket,
    received: (name: string) =>
      events.filter(({ event }) => event === name).map(({ payload }) => payload),
    send: (conversationId: string, body: string, fields = {}) =>
      socket.emitWithAck('message:send', { id: randomUUID(), conversationId, body, ...fields }),
  }
}

/** Sends one message and returns it. A refusal is thrown. */
export async function say(person: TestClient, conversationId: string, body = 'Hello', fields = {}) {
  const line = await chatLine(person)
  const { message, error } = await line.send(conversationId, body, fields)
  line.socket.close()
  if (error) throw Object.assign(new Error(error.message), error)
  return message
}

/** The investor joins a new link, to the listing or else to the profile, and starts a chat. */
export async function startedConversation(
  seller: TestSeller,
  investor: TestInvestor,
  listingId?: string,
) {
  const body = { target: listingId ? 'listing' : 'profile', listingId } as const
  const { slug } = await seller.call(createInvite, { body })
  await investor.call(joinInvite, { params: { slug } })
  return investor.call(startConversation, { body: { sellerId: seller.id, listingId } })
}

/** As `startedConversation`; then the investor writes and the seller answers. */
export async function answeredConversation(
  seller: TestSeller,
  investor: TestInvestor,
  listingId?: string,
) {
  const conversation = await startedConversation(seller, investor, listingId)
  await say(investor, conversation.id, 'Is it still available?')
  await say(seller, conversation.id, 'It is.')
  return conversation
}
