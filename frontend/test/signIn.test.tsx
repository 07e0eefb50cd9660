/** The ways into the phone app, against the real server. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { router } from 'expo-router'
import { currentPath, fill, openApp, press, signIn } from './support/app'
import { onServer } from './support/server'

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
    await onServer('investorWrites', seller.id, seller.listing, 'A private offer')
    openApp('/settings')
    await signIn(seller)
    await waitFor(async () =>
      expect(
        await AsyncStorage.getItem(`offmarket/${seller.id}/chat.recent.${seller.id}`),
      ).toContain('A private offer'),
    )
    return seller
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

  test('deleting the account leaves nothing of it on the phone', async () => {
    const seller = await openSettingsWithAChat()
    await press('Delete account')
    await fill({ Password: seller.password })
    await press('Delete my account')
    await screen.findByText('Your account has been deleted.')
    await waitFor(async () => expect(await onDevice()).not.toContain(seller.id))
  })
})
