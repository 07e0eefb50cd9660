import { expect, it } from 'vitest'
import { mailUnreadJob } from '../../src/jobs/mail-unread'
import { tokenIn } from '../support'
import { chatScene } from './scene'

const { server, scene } = await chatScene()

async function unreadMailsAfter(minutes, { email }) {
  server.clock.advance(minutes * 60_000)
  await mailUnreadJob.run(server.ctx, {})
  return server.mailsTo(email).filter((mail) => mail.subject.includes('unread'))
}

it('mails once after 10 minutes, without the text, and again only after a read', async () => {
  const { seller, investor, id, sellerLine, investorLine } = await scene({ title: '12 Oak St' })
  const token = tokenIn(server.lastMailTo(seller.email).text)
  await seller.request('POST', '/auth/link/confirm', { token, password: seller.password })
  await investorLine.send(id, 'Would you take 150k?')
  expect(await unreadMailsAfter(9, seller)).toEqual([])
  await investorLine.send(id, 'Or 160k?')

  const [mail] = await unreadMailsAfter(1, seller)
  expect(mail.text).toContain(`From ${investor.displayName}:\n${server.url}/conversation/${id}`)
  expect(JSON.stringify(mail)).not.toMatch(/150k\?|Oak St/)
  expect(await unreadMailsAfter(30, seller)).toHaveLength(1)

  await sellerLine.socket.emitWithAck('message:read', { conversationId: id, seq: 2 })
  await investorLine.send(id, 'Still there?')
  expect(await unreadMailsAfter(10, seller)).toHaveLength(2)
  expect(await unreadMailsAfter(0, investor)).toEqual([])
})

it('names nobody to an address that is not confirmed', async () => {
  const { seller, investor, id, investorLine } = await scene()
  await investorLine.send(id, 'Hello')
  const [mail] = await unreadMailsAfter(10, seller)
  expect(mail.text).toContain(`${server.url}/conversation/${id}`)
  expect(JSON.stringify(mail)).not.toContain(investor.displayName)
})

it('sends none to a seller who switched it off in Settings', async () => {
  const { seller, id, investorLine } = await scene()
  await seller.request('PATCH', '/me', { mailUnreadMessages: false })
  await investorLine.send(id, 'Hello')
  expect(await unreadMailsAfter(10, seller)).toEqual([])
})

it('stops after the unsubscribe link is used', async () => {
  const { investor, id, sellerLine, investorLine } = await scene()
  await sellerLine.send(id, 'Hello')
  const [mail] = await unreadMailsAfter(10, investor)
  expect((await fetch(mail.unsubscribeUrl, { method: 'POST' })).ok).toBe(true)

  await investorLine.socket.emitWithAck('message:read', { conversationId: id, seq: 1 })
  await sellerLine.send(id, 'Hello again')
  expect(await unreadMailsAfter(10, investor)).toHaveLength(1)
})

it('hands the push adapter one notice for a message, without its text', async () => {
  const { seller, id, investorLine } = await scene()
  server.pushes.length = 0
  const { message } = await investorLine.send(id, 'Hi')
  await investorLine.send(id, 'Hi', { id: message.id })
  expect(server.pushes).toEqual([
    { recipientId: seller.id, conversationId: id, messageId: message.id, unread: 1 },
  ])
})
