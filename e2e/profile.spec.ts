import { writeReview } from '@offmarket/shared/api/reviews'
import type { Page } from '@playwright/test'
import { answeredConversation } from '../backend/test/support/chat'
import { plainImage } from '../backend/test/support/files'
import { expect, test } from './support'
import { field, shown } from './support/listings'

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()

test('acceptance check 11: Review average', async ({ product, openApp, openBuyerPage }) => {
  const seller = await product.signUpSeller()
  const first = await product.verifiedInvestor({ displayName: 'Ida First' })
  const second = await product.verifiedInvestor({ displayName: 'Sol Second' })
  await answeredConversation(seller, first)
  const conversation = await answeredConversation(seller, second)

  const app = await openApp(seller, '/profile')
  await expect(app.getByText('No reviews yet')).toBeVisible()
  await press(app, 'Reviews')
  await press(app, 'Open inbox')
  await expect(app.getByRole('tab', { name: /^Inbox/, selected: true })).toBeVisible()
  await app.getByRole('tab', { name: /^Profile/ }).click()
  await press(app, 'Edit profile')
  await field(app, 'Name').fill('Oak Street Homes')
  await field(app, 'Bio').fill('Brick ranches, priced to close.')
  await field(app, 'Markets').fill('Tulsa, OK\n\nBroken Arrow')
  await app.getByRole('switch', { name: 'Show my follower count' }).click()
  const chooser = app.waitForEvent('filechooser')
  await press(app, 'Add photo')
  await (
    await chooser
  ).setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainImage().jpeg().toBuffer(),
  })
  await expect(app.getByRole('button', { name: 'Remove photo' })).toBeVisible()
  await press(app, 'Save')
  await expect(app.getByRole('heading', { name: 'Oak Street Homes' })).toBeVisible()

  await first.call(writeReview, {
    body: { sellerId: seller.id, rating: 5, text: 'Honest numbers.' },
  })
  const buyer = await openBuyerPage(second, `/buyer/conversations/${conversation.id}`)
  await press(buyer, 'Write a review')
  await buyer.getByRole('radio', { name: '4 out of 5 stars' }).check()
  await field(buyer, 'Your review').fill('Quick to answer.')
  await press(buyer, 'Post review')
  await expect(app.getByText('4.5', { exact: true })).toBeVisible()
  await expect(app.getByText('2 reviews from 2 investors')).toBeVisible()

  await press(app, 'Reviews, 2 new')
  await press(app, 'Reply to Sol Second')
  await field(app, 'Your reply').fill('Thank you.')
  await press(app, 'Preview reply')
  await press(app, 'Post reply')
  await expect(app.getByRole('button', { name: 'Reply to Sol Second' })).toBeHidden()

  await buyer.getByRole('link', { name: 'Oak Street Homes' }).click()
  for (const text of ['2 reviews from 2 investors', 'Tulsa, OK', 'Thank you.']) {
    await expect(buyer.getByText(text)).toBeVisible()
  }
  await expect(buyer.locator('img[src*="/files/"]')).toBeVisible()
  await expect(buyer.getByText('Followers', { exact: true })).toBeHidden()

  await press(app, 'Back')
  await press(app, 'See my profile as investors do')
  await expect(shown(app, 'Active listings')).toBeVisible()
  await expect(shown(app, 'Thank you.')).toBeVisible()
  await expect(shown(app, /^Followers?$/)).toBeHidden()
  await press(app, 'Change what shows')
  await app.getByRole('switch', { name: 'Show my follower count' }).click()
  await press(app, 'Save')
  await expect(shown(app, 'Followers')).toBeVisible()
})
