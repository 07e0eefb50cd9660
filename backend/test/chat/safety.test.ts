import { deleteAccount } from '@offmarket/shared/api/accounts'
import { closeReport, getReport, listReports } from '@offmarket/shared/api/conversation-reports'
import * as api from '@offmarket/shared/api/conversations'
import { expect, it, vi } from 'vitest'
import { chatScene } from './scene'

const { server, scene } = await chatScene({ OPERATOR_EMAIL: 'operator@example.com' })
const missing = { status: 404 }

it('starts one conversation for a listing, and none without a link or a view of it', async () => {
  const { seller, investor, id, listing } = await scene()
  const body = { sellerId: seller.id, listingId: listing.id }
  expect(await investor.call(api.startConversation, { body })).toMatchObject({ id })

  const other = await scene()
  for (const attempt of [body, { sellerId: seller.id }, { ...body, sellerId: other.seller.id }]) {
    await expect(
      other.investor.call(api.startConversation, { body: attempt }),
    ).rejects.toMatchObject(missing)
  }
  const params = { id }
  await expect(other.investor.call(api.listInvestorMessages, { params })).rejects.toMatchObject(
    missing,
  )
  await expect(other.seller.call(api.blockConversation, { params })).rejects.toMatchObject(missing)
  const read = await other.sellerLine.socket.emitWithAck('message:read', {
    conversationId: id,
    seq: 1,
  })
  expect(read.error.code).toBe('not_found')
})

it('acceptance check 8: Block', async () => {
  const { seller, investor, id, sellerLine, investorLine, history } = await scene()
  const general = await investor.call(api.startConversation, { body: { sellerId: seller.id } })
  await sellerLine.send(id, 'Hello')
  expect(await seller.call(api.blockConversation, { params: { id } })).toMatchObject({
    blocked: true,
  })

  for (const [line, to] of [
    [investorLine, id],
    [investorLine, general.id],
    [sellerLine, id],
  ]) {
    expect((await line.send(to, 'Hi')).error).toMatchObject({ code: 'blocked', retryable: false })
  }
  expect(sellerLine.received('conversation:update')).toEqual([])
  expect(await history()).toHaveLength(1)
  expect(investorLine.received('conversation:blocked')).toContainEqual({
    conversationId: general.id,
    blocked: true,
  })
  expect((await investor.call(api.listInvestorMessages, { params: { id } })).items).toHaveLength(1)

  await seller.call(api.unblockConversation, { params: { id } })
  expect((await investorLine.send(id, 'Thanks')).message.seq).toBe(2)
})

it('hides a conversation and its unread count while the investor is not verified', async () => {
  const { seller, investor, id, sellerLine, investorLine, history } = await scene()
  await investorLine.send(id, 'Hi')
  await server.unverify(investor.id)

  expect((await seller.call(api.listConversations)).items).toEqual([])
  expect(await seller.call(api.getUnread)).toEqual({ total: 0, byListing: {} })
  await expect(history()).rejects.toMatchObject(missing)
  expect((await sellerLine.send(id, 'Hello')).error.code).toBe('unverified')
  await vi.waitFor(() =>
    expect(sellerLine.received('records:changed').flatMap((change) => change.subjects)).toContain(
      'conversations',
    ),
  )

  await server.verify(investor.id)
  expect((await seller.call(api.getUnread)).total).toBe(1)
})

it('leaves an investor the messages of a deleted seller', async () => {
  const { seller, investor, id, sellerLine, investorLine } = await scene()
  await sellerLine.send(id, 'Hello')
  await seller.call(deleteAccount, { body: { password: seller.password } })

  expect((await investor.call(api.listInvestorConversations)).items).toMatchObject([
    { sellerName: 'Deleted seller', listingTitle: null, lastMessage: { body: 'Hello' } },
  ])
  expect((await investorLine.send(id, 'Hi')).error.code).toBe('seller_deleted')
})

it('shows the operator what was said before a report, until it is closed', async () => {
  const { seller, id, investorLine } = await scene()
  await investorLine.send(id, 'Wire me the fee')
  const request = { params: { id }, body: { reason: 'Asks for money' } }
  const report = await seller.call(api.reportConversation, request)
  expect(await seller.call(api.reportConversation, request)).toEqual(report)
  const warnings = server.logs.filter((line) => line.includes('offmarket reports'))
  expect(warnings).toEqual([expect.stringContaining(id)])
  await server.runJobs()
  const subjects = server.mailsTo('operator@example.com').map(({ subject }) => subject)
  expect(subjects.filter((subject) => subject.includes('reported'))).toHaveLength(1)
  server.clock.advance(1000)
  await investorLine.send(id, 'Afterwards')

  const params = { id: report.id }
  const { operator } = server
  expect((await operator.call(listReports)).items).toMatchObject([report])
  expect((await operator.call(getReport, { params })).messages).toMatchObject([
    { body: 'Wire me the fee' },
  ])
  await operator.call(closeReport, { params, body: { outcome: 'Warned' } })
  expect((await operator.call(listReports)).items).toEqual([])
})
