import { requestVerification, updateInvestorMe } from '@offmarket/shared/api/accounts'
import { addConversationMedia, getInvestorMedia } from '@offmarket/shared/api/media'
import { expect, test } from 'vitest'
import { answeredConversation, say } from '../support/chat'
import { publishedListing, setStatus } from '../support/listings'
import { uploadDocument } from '../support/media'
import { server, serveThisFile } from './support'

await serveThisFile()

const inAnHour = () => new Date(server.ctx.clock.now().getTime() + 3_600_000).toISOString()

test('deleting a listing neither unstamps nor names the files sent in its chats', async () => {
  const [seller, investor] = [await server.signUpSeller(), await server.verifiedInvestor()]
  const { id } = await publishedListing(seller)
  await seller.request('PATCH', `/listings/${id}/access`, { address: 'approved', watermark: true })
  const conversation = await answeredConversation(seller, investor, id)
  const file = await uploadDocument(seller, conversation.id, {
    endpoint: addConversationMedia,
    fileName: '12-Oak-St.pdf',
  })
  await say(seller, conversation.id, 'Deal sheet', { mediaId: file.id })
  const read = () => investor.call(getInvestorMedia, { params: { id: file.id } })
  const before = await read()
  await setStatus(seller, id, 'withdrawn')
  expect((await seller.request('DELETE', `/listings/${id}`)).status).toBe(204)
  expect(before.fileName).not.toContain('Oak')
  expect((await read()).fileName).toBe(before.fileName)
  const sizeFrom = async (client, prefix) => {
    const { body } = await client.request('GET', `${prefix}/media/${file.id}/link`)
    return (await (await fetch(body.url)).arrayBuffer()).byteLength
  }
  // The stamp, with its font, makes the investor's copy the larger one.
  expect(await sizeFrom(investor, '/investor')).toBeGreaterThan(await sizeFrom(seller, ''))
})

test('a name cannot change while the operator checks it', async () => {
  const investor = await server.signInInvestor()
  await investor.call(requestVerification, {
    body: { company: 'Sample LLC', phone: '918 555 0100' },
  })
  await expect(
    investor.call(updateInvestorMe, { body: { displayName: 'Someone Else' } }),
  ).rejects.toMatchObject({ status: 400 })
})

test('the personal link given on revoking ends when the old one would have', async () => {
  const [seller, investor] = [await server.signUpSeller(), await server.verifiedInvestor()]
  const { id: listingId } = await publishedListing(seller, { visibility: 'link_only' })
  const { body: link } = await seller.request('POST', '/invites', {
    target: 'listing',
    listingId,
    expiresAt: inAnHour(),
  })
  await investor.request('POST', `/investor/invites/${link.slug}/join`)
  const { body: chat } = await investor.request('POST', '/investor/conversations', {
    sellerId: seller.id,
    listingId,
  })
  await say(investor, chat.id)
  await say(seller, chat.id)
  await seller.request('POST', `/invites/${link.id}/revoke`, { keepConversations: true })
  const status = async () =>
    (await investor.request('GET', `/investor/listings/${listingId}`)).status
  expect(await status()).toBe(200)
  server.clock.advance(3_600_001)
  await investor.renew()
  expect(await status()).toBe(404)
})

test('replacing an expired link gives one that works', async () => {
  const seller = await server.signUpSeller()
  const { id: listingId } = await publishedListing(seller, { visibility: 'link_only' })
  const [own] = (await seller.request('GET', `/invites?listingId=${listingId}`)).body.items
  const changed = await seller.request('PATCH', `/invites/${own.id}`, { expiresAt: inAnHour() })
  expect(changed.body.expiresAt).not.toBeNull()
  server.clock.advance(3_600_001)
  await seller.renew()
  const ended = await seller.request('POST', `/invites/${own.id}/revoke`, { replace: true })
  const fresh = ended.body.replacement
  expect(fresh).toMatchObject({ expiresAt: null, revokedAt: null })
  expect(fresh.slug).not.toBe(own.slug)
})
