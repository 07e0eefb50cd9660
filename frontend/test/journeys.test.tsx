/** A seller's paths through the phone app, against the real server. */
import { getMe } from '@offmarket/shared/api/accounts'
import { listListings } from '@offmarket/shared/api/listings'
import { notifyManager } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { router } from 'expo-router'
import {
  currentPath,
  fill,
  openApp,
  openSignedIn,
  press,
  putPhotoInLibrary,
  signIn,
} from './support/app'
import { become } from './support/appState'
import { onServer } from './support/server'

const NO_PHOTO = 'Add at least one photo to publish.'

const savedListings = async () => (await require('@/services/api').api.call(listListings)).items
const savedTitles = async () => (await savedListings()).map(({ title }) => title).sort()

test('a new seller publishes a listing, answers an investor, sells and is reviewed', async () => {
  openApp()
  await press('Create an account')
  await fill({
    'Your name': 'Sam Seller',
    City: 'Tulsa',
    'E-mail': 'sam@example.com',
    Password: 'correct horse battery',
  })
  await press(/Wholesaler/, 'radio')
  await press('Create account')
  await screen.findByText('No listings yet')

  await press('Create a listing')
  await fill({
    Title: 'Brick ranch',
    'Street address': '12 Oak St',
    City: 'Tulsa',
    State: 'OK',
    'Postal code': '74104',
    'Asking price': '250k',
  })
  await press('Publish')
  await screen.findByText(NO_PHOTO)
  await waitFor(async () =>
    expect(await savedListings()).toMatchObject([{ status: 'draft', askingPrice: 25_000_000 }]),
  )

  await putPhotoInLibrary()
  await press('Add photos')
  await press(/library/i)
  await waitFor(() => expect(screen.queryAllByText(NO_PHOTO).length).toBe(0))
  await press('Publish')
  await press('Publish now')
  await press('Not now')
  const [listing] = await savedListings()
  expect(listing).toMatchObject({
    status: 'active',
    visibility: 'private',
    coverMediaId: expect.any(String),
  })
  await waitFor(() => expect(currentPath()).toBe(`/listing/${listing.id}`))

  const sellerId = require('@/services/session').currentAccountId()
  const conversationId = await onServer('investorWrites', sellerId, listing, 'May I see it?')
  await press(/Ivy Investor/)
  await screen.findByText('May I see it?')
  await fill({ Message: 'Of course.' })
  await press('Send')
  await waitFor(async () =>
    expect(await onServer('investorReads', conversationId)).toContain('Of course.'),
  )

  await press('Back')
  await press('Change status')
  await press('Mark under contract')
  await press('Mark sold')
  await press('Ivy Investor', 'radio')
  await press('Confirm sale')
  await screen.findByText('Sold to Ivy Investor')
  await onServer('investorBuysAndReviews', conversationId, listing, 'A smooth closing.')
  await screen.findByText(/^Buyer-confirmed/)
  await press('Back')
  await press('Profile, 1 new', 'tab')
  await press('Reviews, 1 new')
  await screen.findByText('A smooth closing.')
  await press('Back')
  await screen.findByRole('tab', { name: 'Profile' })
  await press('Reputation')
  await screen.findByText('A review from 2 more investors')
})

/** With the regular sync stopped, so that only what the test does next can send it. */
async function typeUnsentDraft() {
  const intervals = jest.spyOn(globalThis, 'setInterval')
  const seller = await openSignedIn()
  const { calls, results } = intervals.mock
  const ticks = calls.findLastIndex(([run]) => run === require('@/features/drafts/sync').syncDue)
  clearInterval(results[ticks].value)
  intervals.mockRestore()

  await press('New listing')
  // The answer to the editor's first read would also start a sync.
  await waitFor(() => expect(require('@/services/api').queryClient.isFetching()).toBe(0))
  await act(() => new Promise((resolve) => notifyManager.schedule(resolve)))
  await fill({ Title: 'Lake cabin' })
  expect(await savedTitles()).toEqual(['Brick ranch'])
  return seller
}

test('a draft goes to the server when the app leaves the front', async () => {
  await typeUnsentDraft()
  act(() => become('background'))
  await waitFor(async () =>
    expect(await savedTitles()).toEqual(['Brick ranch', 'Lake cabin']),
  ).finally(() => act(() => become('active')))
})

describe('a server in trouble', () => {
  const savedName = async () => (await require('@/services/api').api.call(getMe)).displayName

  async function typeNewName() {
    await openSignedIn()
    act(() => router.push('/edit-profile'))
    await fill({ Name: 'Samantha Seller' })
  }

  async function retryOnceItIsWell() {
    await onServer('setFaults')
    await press('Retry')
    await waitFor(async () => expect(await savedName()).toBe('Samantha Seller'))
  }

  test('a 500 shows the retry toast, which saves what was typed', async () => {
    await typeNewName()
    await onServer('setFaults', { status: 500, only: '/me$' })
    await press('Save')
    await screen.findByText('A fault that a test asked for.')
    await retryOnceItIsWell()
  })

  test('a timeout shows the retry toast, which saves what was typed', async () => {
    await typeNewName()
    await onServer('setFaults', { delayMs: 3_600_000, only: '/me$' })
    // The app's own timeout, a hundred times as fast.
    const send = axios.Axios.prototype._request
    const requests = jest.spyOn(axios.Axios.prototype, '_request')
    requests.mockImplementation(function (request) {
      return send.call(this, { ...request, timeout: this.defaults.timeout / 100 })
    })
    await press('Save')
    await screen.findByText(/^The server did not answer/).finally(() => requests.mockRestore())
    await retryOnceItIsWell()
  })

  test('a 401 returns the seller to Sign in, and their draft is saved afterwards', async () => {
    const seller = await typeUnsentDraft()
    await onServer('setFaults', { status: 401 })
    act(() => ['background', 'active'].forEach(become))
    await screen.findByText(/^Your sign-in has ended/)
    expect(currentPath()).toBe('/welcome')

    await onServer('setFaults')
    await signIn(seller)
    await waitFor(async () => expect(await savedTitles()).toEqual(['Brick ranch', 'Lake cabin']))
  })
})
