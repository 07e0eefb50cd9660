import { getMe } from '@offmarket/shared/api/accounts'
import { reportReview, writeReview } from '@offmarket/shared/api/reviews'
import { answeredConversation } from '../backend/test/support/chat'
import { expect, test } from './support'

test('the operator keeps a reported review, then removes it with a reason', async ({ product }) => {
  const [seller, investor] = [await product.signUpSeller(), await product.verifiedInvestor()]
  await answeredConversation(seller, investor)
  const { id } = await investor.call(writeReview, {
    body: { sellerId: seller.id, rating: 1, text: 'Pay me\nor else.' },
  })
  async function report(reason) {
    await seller.call(reportReview, { params: { id }, body: { reason } })
    return /^(\S+) .*\n {2}about a review/m.exec(await product.cli('reports'))[1]
  }

  const first = await report('Unfair')
  expect(await product.cli('reports', 'show', first)).toContain('Pay me or else.')
  await product.cli('reports', 'close', first, '--outcome', 'An opinion')
  expect((await seller.call(getMe)).reviewCount).toBe(1)

  await product.cli('reports', 'remove-review', await report('A threat'), '--reason', 'Extortion')
  expect((await seller.call(getMe)).reviewCount).toBe(0)
  const closed = await product.cli('reports', '--closed')
  expect(closed).toContain('review kept: An opinion')
  expect(closed).toContain('review removed: Extortion')
})
