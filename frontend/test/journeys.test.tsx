/** A seller's paths through the phone app, against the real server. */
import { listListings } from '@offmarket/shared/api/listings'
import { screen, waitFor } from '@testing-library/react-native'
import { currentPath, fill, openApp, press, putPhotoInLibrary } from './support/app'
import { onServer } from './support/server'

const NO_PHOTO = 'Add at least one photo to publish.'

const savedListings = async () => (await require('@/services/api').api.call(listListings)).items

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
