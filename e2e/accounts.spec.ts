import { getMe, signIn } from '@offmarket/shared/api/accounts'
import type { Page } from '@playwright/test'
import { expect, PASSWORD, test } from './support'
import { button } from './support/listings'

const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true })
const expectListings = (page: Page) => expect(page.getByText('No listings yet')).toBeVisible()

async function signInWith(page: Page, email: string, password: string) {
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(password)
  await button(page, 'Sign in').click()
}

async function failOnce(page: Page, method: string, url: string) {
  let failed = false
  await page.route(url, (route) => {
    if (failed || route.request().method() !== method) return route.fallback()
    failed = true
    return route.fulfill({ status: 503 })
  })
}

test('acceptance check 1: New account', async ({ page }) => {
  await page.goto('/')
  await button(page, 'Create an account').click()
  await button(page, 'Create account').click()
  await expect(page.getByText('Enter your name.')).toBeVisible()

  await field(page, 'Your name').fill('Sam Seller')
  await page.getByRole('radio', { name: 'Wholesaler' }).click()
  await field(page, 'City').fill('Austin')
  await field(page, 'E-mail').fill('new-seller@example.com')
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Create account').click()
  await expectListings(page)

  await page.reload()
  await expectListings(page)
})

test('signing in explains a wrong password, a lost network and a server fault', async ({
  page,
  product,
}) => {
  const { email } = await product.signUpSeller()
  await page.goto('/')
  await signInWith(page, email, 'not the password')
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible()
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true')

  await page.context().setOffline(true)
  await expect(page.getByText("You're offline. Connect to sign in.")).toBeVisible()
  await expect(button(page, 'Sign in')).toBeDisabled()
  await page.context().setOffline(false)

  await failOnce(page, 'POST', '**/auth/sign-in')
  await signInWith(page, email, PASSWORD)
  await button(page, 'Retry').click()
  await expectListings(page)
})

test('mailed links outlive a scanner, work once and reset a password', async ({
  page,
  newPage,
  product,
}) => {
  const { email } = await product.signUpSeller()
  const mailedLinks = async () => (await product.mailsTo(email)).map((mail) => mail.link)

  async function askForLink(asker: Page, label: string) {
    const before = await mailedLinks()
    const newLink = async () => (await mailedLinks()).find((link) => !before.includes(link))
    await field(asker, 'E-mail').fill(email)
    await button(asker, label).click()
    await expect(asker.getByText('Check your e-mail')).toBeVisible()
    await expect.poll(newLink).toBeTruthy()
    return (await newLink()) ?? ''
  }

  await expect.poll(mailedLinks).toHaveLength(1)
  const [confirmation] = await mailedLinks()
  await page.goto(confirmation ?? '')
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Confirm address').click()
  await expectListings(page)

  const second = await newPage()
  await second.goto('/')
  const link = await askForLink(second, 'Send me a link instead')
  expect((await fetch(link)).status).toBe(200)
  const third = await newPage()
  await third.goto(link)
  await expect(third.getByText('Your link is ready')).toBeVisible()
  await second.goto(link)
  await button(second, 'Sign in').click()
  await expectListings(second)

  await button(third, 'Sign in').click()
  await expect(third.getByText("This link doesn't work")).toBeVisible()
  await button(third, 'Get a new link').click()
  await third.goto(await askForLink(third, 'Forgot password?'))
  await button(third, 'Sign in').click()
  await field(third, 'New password').fill('a brand new password')
  await button(third, 'Save password').click()
  await expectListings(third)

  const signInStatus = async (password: string) =>
    (await product.anonymous.request('POST', signIn.path, { email, password })).status
  expect([await signInStatus(PASSWORD), await signInStatus('a brand new password')]).toEqual([
    401, 200,
  ])
  await expect(second.getByText('Your sign-in has ended.')).toBeVisible()
})

test('settings are saved, and the seller signs out and deletes the account', async ({
  openApp,
  product,
}) => {
  const seller = await product.signUpSeller()
  const page = await openApp(seller, '/settings')
  await expect(page.getByText('Not asked yet')).toBeVisible()

  const unreadMail = page.getByRole('switch', { name: 'Unread messages' })
  await failOnce(page, 'PATCH', '**/me')
  await unreadMail.click()
  await expect(button(page, 'Retry')).toBeVisible()
  await expect(unreadMail).toBeChecked()
  await button(page, 'Retry').click()
  await page.getByRole('radio', { name: 'Link only' }).click()
  await expect
    .poll(() => seller.call(getMe))
    .toMatchObject({ mailUnreadMessages: false, defaultVisibility: 'link_only' })

  await page.context().grantPermissions(['geolocation'])
  await page.reload()
  await expect(unreadMail).not.toBeChecked()
  await expect(page.getByText('Allowed')).toBeVisible()

  await button(page, 'Sign out').click()
  await expect(page).toHaveURL(/welcome/)
  await expect.poll(async () => (await seller.request('GET', getMe.path)).status).toBe(401)
  await signInWith(page, seller.email, PASSWORD)
  await expectListings(page)

  await page.goto('/settings')
  expect(await product.mailsTo(seller.email)).not.toEqual([])
  await button(page, 'Delete account').click()
  await field(page, 'Password').fill('not the password')
  await button(page, 'Delete my account').click()
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true')
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Delete my account').click()
  await expect(page.getByText('Your account has been deleted.')).toBeVisible()
  await expect.poll(() => product.mailsTo(seller.email)).toEqual([])
  await signInWith(page, seller.email, PASSWORD)
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible()
})
