import { getConversation } from '@offmarket/shared/api/conversations'
import { getListing } from '@offmarket/shared/api/listings'
import { getMedia } from '@offmarket/shared/api/media'
import { splitLinks } from '@offmarket/shared/chat/presentation/links'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useUploadStore } from '@/features/media/uploads/store'
import { ConversationScreen } from '@/screens/ConversationScreen'
import { queryClient, setEndpointData } from '@/services/api'
import { beginSession, endSession } from '@/services/session'
import { accountStorage } from '@/services/storage'

// Each bubble splits its text once as it renders, so the calls say which rows rendered.
jest.mock('@offmarket/shared/chat/presentation/links', () => ({
  splitLinks: jest.fn(jest.requireActual('@offmarket/shared/chat/presentation/links').splitLinks),
}))
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ id: 'talk' }),
  useIsFocused: () => true,
}))
jest.mock('@/services/connectivity', () => ({ watchConnectivity: (report) => report(false) }))
jest.mock('@/components/ui/icons', () => new Proxy({}, { get: () => () => null }))

const NOW = new Date().toISOString()
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
}
const renderedRows = () => jest.mocked(splitLinks).mock.calls.map(([body]) => body)

/** Offline, on what the phone has saved. */
async function openConversation(about = {}) {
  const messages = [1, 2, 3, 4, 5].map((seq) => ({
    id: `m${seq}`,
    seq,
    senderId: 'buyer',
    body: `Offer ${seq}`,
    createdAt: NOW,
  }))
  const saved = { format: 1, data: { talk: { messages, readSeq: 5, peerReadSeq: 0 } } }
  await accountStorage('seller').setItem('chat.recent.seller', JSON.stringify(saved))
  await beginSession({ accountId: 'seller', accessToken: 'a', refreshToken: 'r' })
  const conversation = {
    id: 'talk',
    investorId: 'buyer',
    investorName: 'Ivy Investor',
    inConversation: true,
    ...about,
  }
  setEndpointData(getConversation, { params: { id: 'talk' } }, conversation as never)
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <QueryClientProvider client={queryClient}>
        <ConversationScreen />
      </QueryClientProvider>
    </SafeAreaProvider>,
  )
  await screen.findByText('Offer 1', {}, { timeout: 20_000 }) // the list fills from the bottom
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => endSession('signedOut'))

test('typing re-renders no message row, and a sent bubble shows at once', async () => {
  await openConversation()
  expect(renderedRows()).toContain('Offer 5')
  jest.mocked(splitLinks).mockClear()

  const field = screen.getByLabelText('Message')
  for (const typed of ['1', '16', '160', '160k']) fireEvent.changeText(field, typed)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(field).toHaveDisplayValue('160k')
  expect(renderedRows()).toEqual([])

  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
  await act(() => jest.advanceTimersByTimeAsync(0))
  expect(screen.getByText('160k')).toBeOnTheScreen()
  expect(screen.getByText('Sending')).toBeOnTheScreen()
  expect(field).toHaveDisplayValue('')
  expect(renderedRows()).not.toContain('Offer 4')
}, 60_000)

test('with the watermark on, the composer says which attachments go without it', async () => {
  const setWatermark = (watermark) =>
    setEndpointData(getListing, { params: { id: 'ranch' } }, { watermark } as never)
  async function warningFor(mimeType, stored?) {
    const file = { id: 'file', mediaId: 'file', kind: 'document', fileName: 'costs', mimeType }
    await act(async () => {
      useUploadStore.setState({ uploads: stored ? [] : [file], attachments: { talk: file } })
      if (stored) setEndpointData(getMedia, { params: { id: 'file' } }, stored)
      await jest.advanceTimersByTimeAsync(0)
    })
    return screen.queryByText(/watermark/)
  }
  await openConversation({ listingId: 'ranch', listingTitle: 'Brick ranch' })

  setWatermark(true)
  expect(await warningFor('text/csv')).toHaveTextContent(/^This file cannot/)
  expect(await warningFor('image/jpeg')).toBeNull()
  expect(await warningFor('application/pdf')).toHaveTextContent(/^If this PDF is locked/)
  expect(await warningFor('application/pdf', { stampable: true })).toBeNull()
  expect(await warningFor('application/pdf', { stampable: false })).toHaveTextContent(
    /^This file cannot/,
  )
  setWatermark(false)
  expect(await warningFor('text/csv')).toBeNull()
}, 60_000)
