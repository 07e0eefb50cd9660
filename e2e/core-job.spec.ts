import { getListing, listListings } from '@offmarket/shared/api/listings'
import { signIn } from '@offmarket/shared/api/accounts'
import { expect, PASSWORD, test } from './support'
import { addPhoto, button, field, fillListing, shown } from './support/listings'

const SELLER = 'core-seller@example.com'
const INVESTOR = 'core-investor@example.com'

test('the core job: a seller publishes privately and chats with a verified investor', async ({
  product,
  newPage,
}) => {
  const seller = await newPage()
  const investor = await newPage()
  const say = async (page, text) => {
    await field(page, 'Message').fill(text)
    await button(page, 'Send').click()
  }

  await test.step('the seller signs up and sees the empty state', async () => {
    await seller.goto('/')
    await button(seller, 'Create an account').click()
    await field(seller, 'Your name').fill('Sam Seller')
    await seller.getByRole('radio', { name: 'Wholesaler' }).click()
    await field(seller, 'City').fill('Tulsa')
    await field(seller, 'E-mail').fill(SELLER)
    await seller.getByLabel('Password', { exact: true }).filter({ visible: true }).fill(PASSWORD)
    await button(seller, 'Create account').click()
    await expect(shown(seller, 'No listings yet')).toBeVisible()
  })

  const api = product.clientWith(
    await product.anonymous.call(signIn, { body: { email: SELLER, password: PASSWORD } }),
  )
  const listings = async () => (await api.call(listListings)).items

  await test.step('acceptance check 2: Publish without photo', async () => {
    await button(seller, 'Create a listing').click()
    await fillListing(seller)
    await button(seller, 'Publish').click()
    await expect(shown(seller, 'Add at least one photo to publish.')).toBeVisible()
    await expect.poll(listings).toMatchObject([{ status: 'draft', askingPrice: 25_000_000 }])
  })

  const link = await test.step('acceptance check 3: Publish valid listing', async () => {
    await addPhoto(seller)
    await expect(shown(seller, 'Add at least one photo to publish.')).toBeHidden()
    await button(seller, 'Publish').click()
    await expect(shown(seller, /selling a contract/)).toBeVisible()
    await button(seller, 'Publish now').click()
    await seller.getByRole('dialog').getByRole('button', { name: 'Share link' }).click()
    const url = await shown(seller, /\/i\/\w{32}/).innerText()
    expect(await listings()).toMatchObject([
      { status: 'active', visibility: 'private', shareSlug: url.slice(-32) },
    ])
    await button(seller, 'Back').click()
    await expect(shown(seller, 'Active')).toBeVisible()
    await button(seller, 'Back').click()
    return url
  })
  const [{ id }] = await listings()

  await test.step('the investor signs in from the mail, and gets nothing until verified', async () => {
    await investor.goto(link)
    await field(investor, 'Your name').fill('Ivy Investor')
    await field(investor, 'E-mail').fill(INVESTOR)
    await button(investor, 'E-mail me a sign-in link').click()
    await expect.poll(async () => (await product.mailsTo(INVESTOR)).length).toBe(1)
    await investor.goto((await product.lastMailTo(INVESTOR)).link)
    await button(investor, 'Sign in').click()
    await field(investor, 'Company').fill('Sample Capital')
    await field(investor, 'Phone').fill('918 555 0100')
    await button(investor, 'Ask for verification').click()
    await expect(shown(investor, 'Waiting for verification')).toBeVisible()
    await expect(button(investor, 'Ask to see it')).toBeHidden()
    await product.cli('investors', 'verify', INVESTOR, '--basis', 'Sample check')
  })

  await test.step('they write, and still see nothing of the listing', async () => {
    await button(investor, 'Ask to see it').click({ timeout: 40_000 })
    await say(investor, 'May I see it?')
    await expect(button(seller, /^Brick ranch.*1 unread/)).toBeVisible()
    await expect(investor.locator('body')).not.toContainText(/Brick ranch|Oak St|250,000/)
    expect((await api.call(getListing, { params: { id } })).audienceCount).toBe(0)
  })

  await test.step("the seller's answer arrives live, and opens it", async () => {
    await seller.getByLabel(/^Inbox/).click()
    await button(seller, /Ivy Investor/).click()
    await say(seller, 'Of course.')
    await expect(shown(investor, 'Of course.')).toBeVisible()
    await investor.getByRole('link', { name: 'Brick ranch' }).click()
    await expect(shown(investor, /12 Oak St/)).toBeVisible()
  })

  await test.step('it is all there after a restart', async () => {
    await product.restart()
    await investor.reload()
    await expect(shown(investor, '$250,000')).toBeVisible()
    await expect
      .poll(() =>
        investor
          .locator('img')
          .first()
          .evaluate((image: HTMLImageElement) => image.naturalWidth),
      )
      .toBeGreaterThan(0)

    // A browser with nothing cached, so that all it shows comes from the server.
    const fresh = await newPage()
    await fresh.goto(new URL(seller.url()).pathname)
    await field(fresh, 'E-mail').fill(SELLER)
    await fresh.getByLabel('Password', { exact: true }).fill(PASSWORD)
    await button(fresh, 'Sign in').click()
    await expect(shown(fresh, 'May I see it?')).toBeVisible()
    await expect(shown(fresh, 'Of course.')).toBeVisible()
  })
})
