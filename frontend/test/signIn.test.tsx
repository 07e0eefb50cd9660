/** The ways into the phone app, against the real server. */
import { screen, waitFor } from '@testing-library/react-native'
import { currentPath, fill, openApp, press } from './support/app'
import { onServer } from './support/server'

async function signIn({ email, password }) {
  await fill({ 'E-mail': email, Password: password })
  await press('Sign in')
}

test('a wrong password is refused in the form, which keeps the address', async () => {
  const seller = await onServer('sellerWithListing')
  openApp()
  await signIn({ ...seller, password: 'not the password' })
  await screen.findByText('The e-mail address or password is wrong.')
  expect(currentPath()).toBe('/welcome')

  await fill({ Password: seller.password })
  await press('Sign in')
  await screen.findByText('Brick ranch')
})

test('a mailed link opens the app and signs the seller in', async () => {
  const { email } = await onServer('sellerWithListing')
  const asking = openApp()
  await fill({ 'E-mail': email })
  await press('Send me a link instead')
  await screen.findByText('Check your e-mail')
  asking.unmount()

  openApp(/https?:\S+/.exec(await onServer('lastMailTo', email))[0])
  await screen.findByText('Your link is ready')
  await press('Sign in')
  // The address was never confirmed, so whoever chose the password may not have been its owner.
  await waitFor(() => expect(currentPath()).toBe('/new-password'))
})

test("a seller's own invite link opens that link's screen, after signing in", async () => {
  const seller = await onServer('sellerWithListing')
  const path = `/i/${seller.listing.shareSlug}`
  openApp(path)
  await signIn(seller)
  await screen.findByText('Main link')
  expect(screen.getByText('Brick ranch')).toBeOnTheScreen()
  expect(currentPath()).toMatch(/^\/invite\//)
})
