/** The ways into the phone app, against the real server. */
import {
  confirmSignInLink,
  requestSignInLink,
  signIn as withPassword,
} from '@offmarket/shared/api/accounts'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { router } from 'expo-router'
import { currentPath, fill, openApp, openLink, openSignedIn, press, signIn } from './support/app'
import { onServer } from './support/server'

const linkMailedTo = async (email) => /https?:\S+/.exec(await onServer('lastMailTo', email))[0]
const expectPath = (path) => waitFor(() => expect(currentPath()).toBe(path))
const copiesOfTheApp = () =>
  screen.UNSAFE_getAllByType(require('@/screens/SignedInServices').SignedInServices).length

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

  openApp(await linkMailedTo(email))
  await screen.findByText('Your link is ready')
  await press('Sign in')
  // The address was never confirmed, so whoever chose the password may not have been its owner.
  await waitFor(() => expect(currentPath()).toBe('/new-password'))
})

test('a mailed link can be pasted, and Back then leaves the app', async () => {
  const { email } = await onServer('sellerWithListing')
  openApp()
  await fill({ 'E-mail': email })
  await press('Send me a link instead')
  await fill({ 'Link from the e-mail': 'https://deals.example.com/i/abc' })
  await press('Use this link')
  await screen.findByText(/^That is not a sign-in link/)

  const wrapped = `https://mail.example/url?q=${encodeURIComponent(await linkMailedTo(email))}&v=1`
  await fill({ 'Link from the e-mail': wrapped })
  await press('Use this link')
  await screen.findByText('Your link is ready')
  await press('Sign in')
  await fill({ 'New password': 'a new password' })
  await press('Save password')
  await expectPath('/listings')
  expect(router.canGoBack()).toBe(false)
})

describe('a link that opens over the running app', () => {
  test('returns to that app, and mounts no second one', async () => {
    const { email } = await openSignedIn()
    const link = await linkMailedTo(email)
    const returns = async (url, ...buttons) => {
      await openLink(url)
      for (const button of buttons) await press(button)
      await expectPath('/listings')
      expect([copiesOfTheApp(), router.canGoBack()]).toEqual([1, false])
    }
    await returns(link, 'Confirm address')
    await returns(link, 'Confirm address', 'Go to my listings')
    await returns('offmarket://nowhere', 'Go to my listings')
    await returns('offmarket:///')
  })

  test("signs in another seller in the first one's place", async () => {
    const first = await openSignedIn()
    await openLink(await linkMailedTo(first.email))
    await press('Confirm address')
    await expectPath('/listings')

    const other = await onServer('sellerWithListing')
    await openLink(await linkMailedTo(other.email))
    await press('Confirm address')
    await fill({ 'New password': 'a new password' })
    await press('Save password')
    await expectPath('/listings')
    expect(require('@/services/session').currentAccountId()).toBe(other.id)
    expect([copiesOfTheApp(), router.canGoBack()]).toEqual([1, false])

    act(() => router.push(`/listing/${other.listing.id}`))
    await require('@/services/api').api.call(requestSignInLink, { body: { email: first.email } })
    await openLink(await linkMailedTo(first.email))
    await press('Sign in')
    await expectPath('/listings')
    expect([copiesOfTheApp(), router.canGoBack()]).toEqual([1, false])
  })

  test('stays open when the sign-in beneath it ends', async () => {
    const { email, password } = await openSignedIn()
    await openLink(await linkMailedTo(email))
    await act(() => require('@/services/session').endSession('expired'))
    await fill({ Password: password })
    await press('Confirm address')
    await expectPath('/listings')
    expect(copiesOfTheApp()).toBe(1)
  })

  test('confirms the address and keeps the password, though other requests fail', async () => {
    const { email, password } = await openSignedIn()
    await openLink(await linkMailedTo(email))
    const send = axios.Axios.prototype._request
    const requests = jest.spyOn(axios.Axios.prototype, '_request')
    requests.mockImplementation(async function (request) {
      if (!request.url.endsWith(confirmSignInLink.path)) throw new Error('Offline')
      return send.call(this, request)
    })
    await press('Confirm address')
    await screen
      .findByText('Your e-mail address is confirmed')
      .finally(() => requests.mockRestore())
    const session = require('@/services/api').api.call(withPassword, { body: { email, password } })
    await expect(session).resolves.toMatchObject({ seller: { email } })
  })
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

test('a second mailed link takes the place of one that was refused', async () => {
  openApp('/sign-in-link#token=spent')
  await press('Sign in')
  await screen.findByText("This link doesn't work")
  act(() => router.setParams({ '#': 'token=fresh' }))
  await screen.findByText('Your link is ready')
})

describe('leaving', () => {
  const onDevice = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  const setOnline = (isConnected) =>
    act(() => jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected }))

  async function openSettingsWithAChat() {
    const seller = await onServer('sellerWithListing')
    const conversationId = await onServer(
      'investorWrites',
      seller.id,
      seller.listing,
      'A private offer',
    )
    openApp('/settings')
    await signIn(seller)
    await waitFor(async () =>
      expect(
        await AsyncStorage.getItem(`offmarket/${seller.id}/chat.recent.${seller.id}`),
      ).toContain('A private offer'),
    )
    return { ...seller, conversationId }
  }

  test('a sign-out made offline leaves no messages, and ends the sign-in once the network is back', async () => {
    await openSettingsWithAChat()
    const { api } = require('@/services/api')
    const me = { url: `${process.env.EXPO_PUBLIC_API_URL}/api/v1/me`, validateStatus: null }
    const headers = { Authorization: `Bearer ${api.accessToken()}` }
    const status = async () => (await axios({ ...me, headers })).status

    setOnline(false)
    const requests = jest
      .spyOn(axios.Axios.prototype, '_request')
      .mockRejectedValue(new Error('Offline'))
    await press('Sign out')
    await waitFor(async () => expect(await onDevice()).not.toContain('A private offer'))
    await waitFor(() => expect(requests).toHaveBeenCalled())
    requests.mockRestore()
    expect(await status()).toBe(200)

    setOnline(true)
    await waitFor(async () => expect(await status()).toBe(401))
  })

  test('signing out warns of a waiting message, and not of one that was refused for good', async () => {
    const { conversationId } = await openSettingsWithAChat()
    act(() => router.push(`/conversation/${conversationId}`))
    await fill({ Message: 'Still interested?' })
    setOnline(false)
    await press('Send')
    act(() => router.back())
    await press('Sign out')
    await screen.findByText(/^Not sent yet: 1 message\..* retry anything that failed/)
    await press('Stay signed in')

    await onServer('investorLosesVerification', conversationId)
    setOnline(true)
    await waitFor(async () => expect(await onDevice()).toContain('no longer verified'))
    await press('Sign out')
    await expectPath('/welcome')
  })

  test('deleting the account leaves nothing of it on the phone', async () => {
    const seller = await openSettingsWithAChat()
    await press('Delete account')
    await fill({ Password: seller.password })
    await press('Delete my account')
    await screen.findByText('Your account has been deleted.')
    await waitFor(async () => expect(await onDevice()).not.toContain(seller.id))
  })
})
