import { getConversation } from '@offmarket/shared/api/conversations'
import { splitLinks } from '@offmarket/shared/chat/presentation/links'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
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
async function openConversation() {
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
