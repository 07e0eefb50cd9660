import { listInvites } from '@offmarket/shared/api/invites'
import { writeReview } from '@offmarket/shared/api/reviews'
import { REVIEW_REQUEST_MESSAGE } from '@offmarket/shared/reputation/wording'
import type { Page } from '@playwright/test'
import { answeredConversation, startedConversation } from '../backend/test/support/chat'
import { publishedListing, setStatus } from '../backend/test/support/listings'
import { expect, test } from './support'
import { button, field, shown } from './support/listings'

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true })

test('a sale is confirmed by its buyer, reviewed, answered and credited to its link', async ({
  product,
  openApp,
  openBuyerPage,
}) => {
  const seller = await product.signUpSeller()
  const bea = await product.verifiedInvestor({ displayName: 'Bea Buyer' })
  const otto = await product.verifiedInvestor({ displayName: 'Otto Other' })
  const listing = await publishedListing(seller)
  await answeredConversation(seller, bea, listing.id)
  const [beasLink] = (await seller.call(listInvites, { query: {} })).items
  const aside = await answeredConversation(seller, otto)
  await setStatus(seller, listing.id, 'under_contract')
  const app = await openApp(seller, `/listing/${listing.id}`)

  await test.step('the seller names the wrong buyer, then corrects it', async () => {
    await button(app, 'Mark sold').click()
    await button(app, 'Find in all conversations').click()
    await button(app, 'Otto Other').click()
    await app.getByRole('switch', { name: 'Only the buyer sees it' }).click()
    await expect(shown(app, /^Otto Other has no conversation on this listing/)).toBeVisible()
    await button(app, 'Confirm sale').click()
    await button(app, 'About Otto Other').click()
    await expect(button(app, 'Block Otto Other')).toBeVisible()
    await button(app, 'Back').click()
    await button(app, 'Sold to Otto Other. Correct the buyer').click()
    await radio(app, 'Bea Buyer').click()
    await expect(shown(app, 'No other investor sees it.')).toBeVisible()
    await button(app, 'Save buyer').click()
    await expect(shown(app, 'Sold to Bea Buyer')).toBeVisible()
  })

  const buyer = await openBuyerPage(bea)
  await test.step('the buyer confirms, which ends corrections', async () => {
    await button(buyer, 'Confirm purchase').click()
    await expect(shown(app, /^Buyer-confirmed on/)).toBeVisible()
    await expect(button(app, /Correct the buyer/)).toBeHidden()
    await expect(app.getByRole('switch', { name: 'Only the buyer sees it' })).toBeChecked()
  })

  await test.step('followers and reviews raise a badge until they are seen', async () => {
    await app.goto('/profile')
    await expect(tab(app, 'Profile, 1 new')).toBeVisible()
    await startedConversation(seller, await product.verifiedInvestor())
    await button(app, 'Followers, 2 new').click()
    await expect(shown(app, 'Otto Other')).toBeVisible()
    await button(app, 'Back').click()
    await expect(button(app, 'Followers')).toBeVisible()
    await expect(tab(app, 'Profile')).toBeVisible()

    await button(buyer, 'Write a review').click()
    await radio(buyer, '5 out of 5 stars').check()
    await field(buyer, 'Your review').fill('Closed on the day promised.')
    await button(buyer, 'Post review').click()
    await expect(tab(app, 'Profile, 1 new')).toBeVisible()
    await button(app, 'Reviews, 1 new').click()
    for (const text of ['New', 'Closed on the day promised.', listing.title]) {
      await expect(shown(app, text)).toBeVisible()
    }
    await app.getByRole('link', { name: 'Bea Buyer' }).click()
    await expect(button(app, 'Block Bea Buyer')).toBeVisible()
    await button(app, 'Back').click()
  })

  await test.step('the seller asks for a review, once', async () => {
    const chat = await openApp(seller, `/conversation/${aside.id}`)
    await button(chat, 'More').click()
    await button(chat, 'Ask for a review').click()
    await button(chat, 'Send request').click()
    await expect(shown(chat, REVIEW_REQUEST_MESSAGE)).toBeVisible()
    await button(chat, 'More').click()
    await expect(button(chat, 'Ask for a review')).toBeDisabled()
    await otto.call(writeReview, {
      body: { sellerId: seller.id, rating: 2, text: 'Sold it to another.' },
    })
    await expect(shown(app, 'Sold it to another.')).toBeVisible()
  })

  await test.step('the seller replies, reports and filters', async () => {
    await button(app, 'Reply to Bea Buyer').click()
    await button(app, 'Preview reply').click()
    await expect(shown(app, 'Write your reply.')).toBeVisible()
    await field(app, 'Your reply').fill('A pleasure.')
    await button(app, 'Preview reply').click()
    await button(app, 'Keep editing').click()
    await expect(field(app, 'Your reply')).toHaveValue('A pleasure.')
    await button(app, 'Preview reply').click()
    await app.route('**/reply', (route) => route.fulfill({ status: 500 }), { times: 1 })
    await button(app, 'Post reply').click()
    await button(app, 'Retry').click()
    await button(app, 'Report the review by Otto Other').click()
    await field(app, 'What is wrong with it?').fill('He never made an offer.')
    await button(app, 'Send report').click()
    await expect(shown(app, /^Reported\./)).toBeVisible()

    await radio(app, 'Unanswered, 1').click()
    await expect(shown(app, 'Otto Other')).toBeVisible()
    await expect(shown(app, 'Bea Buyer')).toBeHidden()
    await radio(app, 'Confirmed buyer, 1').click()
    await expect(shown(app, 'A pleasure.')).toBeVisible()
    await expect(shown(app, 'Otto Other')).toBeHidden()
    await button(app, 'Filter by stars').click()
    await button(app, '2 stars').click()
    await expect(shown(app, 'No reviews match')).toBeVisible()
    await button(app, 'Back').click()
    await expect(tab(app, 'Profile')).toBeVisible()
  })

  await test.step('the figures say what is missing, and how they are computed', async () => {
    await button(app, 'Reputation').click()
    await expect(shown(app, 'A review from 1 more investor')).toBeVisible()
    await expect(shown(app, 'A rating of 4.0 or higher')).toBeVisible()
    await expect(app.getByRole('img', { name: /^Deals closed by month: 1 in/ })).toBeVisible()
    await button(app, 'Deals: how it’s computed').click()
    await expect(shown(app, /the named buyer/)).toBeVisible()
  })

  await test.step('the link that brought the buyer shows the purchase', async () => {
    await app.goto(`/invite/${beasLink.id}`)
    await radio(app, 'Bought, 1').click()
    await expect(shown(app, 'Bea Buyer')).toBeVisible()
  })
})
