import { act, renderHook, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { useChat } from '@/features/chat/client'
import { usePushedConversations } from '@/features/chat/usePushedConversations'
import { api, queryClient } from '@/services/api'
import { pushChannel } from '@/services/push'
import { beginSession, endSession } from '@/services/session'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))
jest.mock('@/services/connectivity', () => ({ watchConnectivity: (report) => report(false) }))

const INBOX = ['conversations', 'inbox']
const message = {
  id: 'm1',
  conversationId: 'talk',
  seq: 1,
  senderId: 'buyer',
  body: 'Is it still for sale?',
  createdAt: new Date().toISOString(),
}
const push = (recipientId) =>
  act(async () => pushChannel.emit({ recipientId, conversationId: 'talk' }))

function listen() {
  return renderHook(() => {
    usePushedConversations()
    return useChat()
  })
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  jest.spyOn(api, 'call').mockResolvedValue({ items: [message], readSeq: 0, peerReadSeq: 0 })
  await beginSession({ accountId: 'seller', accessToken: 'a', refreshToken: 'r' })
})
afterEach(() => act(() => endSession('signedOut')))

test('the local channel has no token', async () => {
  expect(await pushChannel.register()).toBeNull()
})

test('a push refreshes the inbox and its conversation, and opens it', async () => {
  const { result } = listen()
  queryClient.setQueryData(INBOX, [])
  await push('seller')
  expect(router.navigate).toHaveBeenCalledWith('/conversation/talk')
  expect(queryClient.getQueryState(INBOX)?.isInvalidated).toBe(true)
  await waitFor(() => expect(result.current.thread('talk').messages).toEqual([message]))
})

test('a push for another account, or after listening has stopped, opens nothing', async () => {
  const { unmount } = listen()
  await push('someone else')
  unmount()
  await push('seller')
  expect(router.navigate).not.toHaveBeenCalled()
})
