/** The whole app, from its route files, against the real server on loopback. */
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { getMockContext } from 'expo-router/testing-library'
import { ExpoRoot } from 'expo-router'
import { store } from 'expo-router/build/global-state/router-store'
import { createElement } from 'react'
import { Linking } from 'react-native'
import { join } from 'node:path'
import { onServer, startServer, stopServer } from './server'

// The router's test kit swaps in this second copy of Reanimated, which lacks what the photo grid calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'))
// React Native loads its parts on first use, so on a cold cache a wait includes compiling them.
configure({ asyncUtilTimeout: 90_000 })

beforeAll(startServer)
// A real server answers when it likes, so React is told not to expect every update inside act.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))
afterEach(async () => {
  cleanup()
  await onServer('setFaults')
  await require('@/services/session').endSession('expired')
  require('@/services/api').queryClient.clear()
})
afterAll(stopServer)

/** As renderRouter, but on real timers: the socket client would keep its fake ones for good. */
export function openApp(location = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
  const context = getMockContext(join(__dirname, '../../src/app'))
  return render(createElement(ExpoRoot, { context, location }))
}

/** As the system hands a link to the running app. */
export const openLink = (url: string) =>
  act(async () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }))

export const currentPath = () => store.getRouteInfo().pathname

/** Waits until it can be pressed. */
export async function press(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name, disabled: false })
  await act(async () => void fireEvent.press(target))
}

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const input = await waitFor(() => screen.getByLabelText(label))
    await act(async () => void fireEvent.changeText(input, text))
  }
}

export async function signIn({ email, password }) {
  await fill({ 'E-mail': email, Password: password })
  await press('Sign in')
}

/** As a new seller with one published listing. */
export async function openSignedIn() {
  const seller = await onServer('sellerWithListing')
  openApp()
  await signIn(seller)
  await screen.findByText('Brick ranch')
  return seller
}

/** What the seller will choose when the photo library next opens. */
export async function putPhotoInLibrary() {
  const file = new File(Paths.cache, 'front.jpg')
  file.write(await onServer('photo'))
  const asset = { uri: file.uri, width: 640, height: 480 }
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] })
}
