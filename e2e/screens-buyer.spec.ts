import { requestVerification } from '@offmarket/shared/api/accounts'
import { blockConversation } from '@offmarket/shared/api/conversations'
import { createInvite, revokeInvite, updateInvite } from '@offmarket/shared/api/invites'
import { declineInvestor } from '@offmarket/shared/api/operator'
import { replyToReview, writeReview } from '@offmarket/shared/api/reviews'
import type { Page } from '@playwright/test'
import { answeredConversation, say, startedConversation } from '../backend/test/support/chat'
import { fixture } from '../backend/test/support/files'
import { publishedListing, setStatus } from '../backend/test/support/listings'
import { uploadDocument, uploadFile } from '../backend/test/support/media'
import { expect, test } from './support'
import { inspect } from './support/inspect'
import { button, field } from './support/listings'

const SELLER = { displayName: 'Maximiliana Featherstonehaugh-Wolfeschlegel Property Group' }
const INVESTOR = { displayName: 'Bartholomew Oyelaran-Vandenberghe de la Fuente' }
const LISTING = {
  title: 'Twelve-unit brick walk-up with a detached carriage house near the university',
  addressLine: '14250 North Martin Luther King Jr. Boulevard, Building 12',
  city: 'Rancho Santa Margarita',
  beds: 24,
  baths: 12.5,
  sqft: 14_250,
  askingPrice: 1_245_000_000,
  repairEstimate: 135_000_000,
  arv: 1_990_000_000,
  description: 'Sample listing. New roof, original boilers, nine of twelve units let.',
  visibility: 'followers',
}
const REFUSED = { expectedInConsole: /Failed to load resource|WebSocket/ }

/** Waits for the words that mark a state, and for everything else on the page to load. */
async function check(page: Page, name: string, words: string | RegExp, options = {}) {
  await expect(page.getByText(words).first()).toBeVisible()
  await expect(page.getByRole('progressbar')).toHaveCount(0)
  await inspect(page, `buyer ${name}`, options)
}

async function checkDialog(page: Page, opener: string, words: string) {
  await button(page, opener).click()
  await check(page, `dialog ${opener}`, words)
  await button(page, 'Close').click()
}

test('every step from a link to being let in is accessible and fits', async ({ product, page }) => {
  const seller = await product.signUpSeller(SELLER)
  const body = { target: 'profile', needsApproval: true } as const
  const invite = await seller.call(createInvite, { body })
  const email = 'bartholomew.oyelaran-vandenberghe@acquisitions.example.com'
  async function askForLink() {
    await field(page, 'Your name').fill(INVESTOR.displayName)
    await field(page, 'E-mail').fill(email)
    await button(page, 'E-mail me a sign-in link').click()
  }

  await page.goto(`/i/${invite.slug}`)
  await button(page, 'E-mail me a sign-in link').click()
  await check(page, 'invitation', 'Enter your name.')
  await askForLink()
  await check(page, 'link sent', 'Check your e-mail')
  await page.goto(`/buyer/sign-in#token=${'expired'.repeat(6)}`)
  await button(page, 'Sign in').click()
  await check(page, 'spent sign-in link', 'This link no longer works', REFUSED)
  await askForLink()
  await expect.poll(() => product.mailsTo(email)).toHaveLength(2)
  const { link } = await product.lastMailTo(email)
  await page.goto(link)
  await check(page, 'finish signing in', 'Finish signing in')
  await button(page, 'Sign in').click()
  await expect(field(page, 'Company')).toBeVisible()
  await expect(page).toHaveURL(`/i/${invite.slug}`)

  const investor = await product.signInInvestor({ ...INVESTOR, email })
  await investor.call(requestVerification, { body: { company: 'Sample', phone: '918 555 0100' } })
  const decision = { params: { id: investor.id }, body: { basis: 'Sample check' } }
  await product.operator.call(declineInvestor, decision)
  await page.reload()
  await check(page, 'verification declined', /was declined/)
  await button(page, 'Ask for verification').click()
  await check(page, 'waiting for verification', 'Waiting for verification')

  await product.verify(investor.id)
  await page.reload()
  await button(page, 'Ask to join').click()
  await check(page, 'waiting for approval', 'Waiting for approval')
  // The server refuses a time that has passed on the way there.
  await expect(() => {
    const expiresAt = new Date(Date.now() + 500).toISOString()
    return seller.call(updateInvite, { params: { id: invite.id }, body: { expiresAt } })
  }).toPass()
  await check(page, 'expired link', 'This link has expired')
  await expect(page.getByText(`Ask ${SELLER.displayName} to extend it`)).toBeVisible()
  await seller.call(revokeInvite, { params: { id: invite.id }, body: {} })
  await check(page, 'dead link', 'This link was turned off')
  await page.getByRole('link', { name: 'Go to your deals' }).click()
  await check(page, 'home empty', 'Nothing shared with you yet')
  await page.getByRole('link', { name: 'Account' }).click()
  await check(page, 'account', email)

  await button(page, 'Sign out').click()
  await check(page, 'signed out', 'Sign in as an investor')
  await page.goto('/buyer/nothing')
  await check(page, 'no such page', 'There is no such page')
  await page.goto(link)
  await button(page, 'Sign in').click()
  await expect(page.getByText('This link no longer works')).toBeVisible()
})

test('every page of a deal is accessible and fits', async ({ product, openBuyerPage }) => {
  const seller = await product.signUpSeller({ ...SELLER, city: LISTING.city })
  const investor = await product.verifiedInvestor(INVESTOR)
  await startedConversation(seller, investor)
  const { id } = await publishedListing(seller, LISTING)
  const sheet = await uploadDocument(seller, id)
  await uploadFile(seller, id, {
    kind: 'video',
    fileName: 'a.mp4',
    bytes: fixture('geotagged.mp4'),
  })
  await seller.request('PATCH', `/listings/${id}/access`, { address: 'approved', watermark: true })
  const chat = await answeredConversation(seller, investor, id)
  await say(seller, chat.id, 'Deal sheet', { mediaId: sheet.id })
  await say(seller, chat.id, 'Wire the deposit to routing number 021000021, account 12345678.')
  const review = await investor.call(writeReview, {
    body: { sellerId: seller.id, rating: 4, text: 'Sample review. Quick and straight answers.' },
  })
  await seller.call(replyToReview, { params: { id: review.id }, body: { reply: 'Thank you.' } })

  const page = await openBuyerPage(investor)
  await check(page, 'home', LISTING.title)
  await page.goto(`/buyer/listings/${id}`)
  await check(page, 'listing', 'Ask for the address')
  await checkDialog(page, 'Photo 1', 'Photo 1')
  await page.getByRole('link', { name: SELLER.displayName }).click()
  await check(page, 'seller', 'Thank you.')
  await checkDialog(page, 'How these are computed', 'Levels')
  await checkDialog(page, 'Following', 'Stop following?')

  await page.goto(`/buyer/conversations/${chat.id}`)
  await check(page, 'chat', 'Write a review')
  await checkDialog(page, 'Report', 'What went wrong?')
  await button(page, 'Report').click()
  await field(page, 'What went wrong?').fill('Asks for a wire.')
  await page.keyboard.press('Escape')
  await button(page, 'Report').click()
  await expect(field(page, 'What went wrong?')).toHaveValue('Asks for a wire.')
  await button(page, 'Close').click()
  await checkDialog(page, 'Write a review', 'Your review')

  await setStatus(seller, id, 'under_contract')
  await setStatus(seller, id, 'sold', { buyerId: investor.id })
  await page.getByRole('link', { name: 'You are named as a buyer' }).click()
  await check(page, 'confirm purchase', 'Confirm purchase')
  await checkDialog(page, 'Not me', 'Take your name off this sale?')
  await button(page, 'Confirm purchase').click()
  await expect(page.getByText('Purchase confirmed')).toBeVisible()

  await page.goBack()
  await expect(page.getByText('It is.')).toBeVisible()
  await page.context().setOffline(true)
  await field(page, 'Message').fill('Sent from a basement.')
  await button(page, 'Send').click()
  await check(page, 'chat offline', 'You are offline', REFUSED)
  await seller.call(blockConversation, { params: { id: chat.id } })
  await page.context().setOffline(false)
  await expect(page.getByText(/not taking messages/)).toBeVisible()
  await check(page, 'chat blocked', /^Not sent: this conversation is blocked.$/, REFUSED)
  await page.getByRole('link', { name: 'Back' }).click()
  await page.getByRole('link', { name: 'Account' }).click()
  await button(page, 'Sign out').click()
  await check(page, 'dialog Sign out', '1 message has not been sent', REFUSED)
  await button(page, 'Stay signed in').click()
  await page.goto(`/buyer/listings/${id}`)
  await check(page, 'listing taken away', 'This listing is not available', REFUSED)

  await page.route('**/investor/listings?*', (route) => route.fulfill({ status: 500 }))
  await page.goto('/buyer')
  await check(page, 'error', 'That did not load', REFUSED)

  const stopLink = async () => {
    const mails = (await product.mailsTo(investor.email)).map(({ text }) => text)
    return /\S+\/unsubscribe\/\S+/.exec(mails.join('\n'))?.[0] ?? ''
  }
  await expect.poll(stopLink).not.toBe('')
  await page.goto(await stopLink())
  await check(page, 'unsubscribe', 'Stop mail about new listings?', REFUSED)
  await button(page, 'Stop this mail').click()
  await expect(page.getByText(/no more mail about new listings/)).toBeVisible()
})
