import { listConversations } from '@offmarket/shared/api/conversations'
import { endpointPagesQuery, invalidateSubjects, itemsOf } from '@offmarket/shared/api/queries'
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query'

const PAGE_MS = 1000

test('a busy inbox on a slow network keeps updating, and ends with the last message', async () => {
  jest.useFakeTimers()
  let lastSeq = 0
  const call = jest.fn(() => {
    const page = { items: [{ lastSeq }], nextCursor: 'more' }
    return new Promise((resolve) => setTimeout(resolve, PAGE_MS, page))
  })
  const cache = new QueryClient()
  const inbox = new InfiniteQueryObserver(cache, endpointPagesQuery({ call }, listConversations))
  const shown = () => itemsOf(inbox.getCurrentResult().data).map((row) => row.lastSeq)
  const close = inbox.subscribe(() => {})
  await jest.advanceTimersByTimeAsync(PAGE_MS)
  void inbox.fetchNextPage()
  await jest.advanceTimersByTimeAsync(PAGE_MS)
  call.mockClear()

  while (lastSeq < 10) {
    lastSeq += 1
    void invalidateSubjects(cache, ['conversations'])
    await jest.advanceTimersByTimeAsync(300)
  }
  expect(shown()).toEqual([1, 4])

  await jest.advanceTimersByTimeAsync(20 * PAGE_MS)
  expect(shown()).toEqual([10, 10])
  expect(call).toHaveBeenCalledTimes(6)
  close()
})
