import type { ApiClient, RequestArgs, RequestParts } from './client'
import type { Endpoint, RequestOf, ResponseOf, Subject } from './endpoint'
import { ApiError } from './errors'
import type { Page } from './page'

/** React Query options for both clients, written without importing it. */

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never

type Reader = Pick<ApiClient, 'call'>
type ReadOptions = { signal?: AbortSignal }

const MAX_RETRIES = 2

export const queryDefaults = {
  staleTime: 30_000,
  retry: (failures: number, error: Error) =>
    failures < MAX_RETRIES && error instanceof ApiError && error.retryable,
}

/** Without a request, the prefix of every read of this endpoint. */
export const queryKeyOf = <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
  [endpoint.subject, endpoint.path, request ?? {}] as const

/** Pages are cached in another shape than a plain read of the same list, so they need their own key. */
export const pagesKeyOf = <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
  [...queryKeyOf(endpoint, request), 'pages'] as const

const read = <E extends Endpoint>(
  api: Reader,
  endpoint: E,
  request: unknown,
  options: ReadOptions,
) => api.call(endpoint, ...([request, options] as RequestArgs<E, ReadOptions>))

/** For `useQuery`. */
export const endpointQuery = <E extends Endpoint>(
  api: Reader,
  endpoint: E,
  request?: RequestOf<E>,
) => ({
  queryKey: queryKeyOf(endpoint, request),
  queryFn: ({ signal }: ReadOptions) => read(api, endpoint, request, { signal }),
})

/** For `useInfiniteQuery`, over an endpoint that answers `{items, nextCursor}`. */
export const endpointPagesQuery = <E extends Endpoint>(
  api: Reader,
  endpoint: E,
  request?: RequestOf<E>,
) => ({
  queryKey: pagesKeyOf(endpoint, request),
  queryFn: ({ signal, pageParam }: ReadOptions & { pageParam: string | null }) => {
    const parts = (request ?? {}) as RequestParts
    const query = { ...parts.query, cursor: pageParam }
    return read(api, endpoint, { ...parts, query }, { signal })
  },
  initialPageParam: null as string | null,
  getNextPageParam: (last: ResponseOf<E>) => (last as Page<unknown>).nextCursor,
})

export const itemsOf = <Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? []

interface CachedRead {
  queryKey: readonly unknown[]
}

interface Cache {
  invalidateQueries(
    filters: CachedRead & { exact?: boolean },
    options?: { cancelRefetch: boolean },
  ): Promise<void>
  getQueryCache(): { findAll(filters: CachedRead & { fetchStatus: 'fetching' }): CachedRead[] }
}

const LET_FINISH = { cancelRefetch: false }
const dueAgain = new WeakSet<CachedRead>()

/** A fetch that is under way may have been answered before the change, so one more follows it. */
async function refetchAfterwards(cache: Cache, running: CachedRead) {
  if (dueAgain.has(running)) return
  const filters = { queryKey: running.queryKey, exact: true }
  dueAgain.add(running)
  await cache.invalidateQueries(filters, LET_FINISH)
  dueAgain.delete(running)
  await cache.invalidateQueries(filters, LET_FINISH)
}

function invalidate(cache: Cache, subject: Subject): Promise<unknown> {
  const queryKey = [subject]
  if (subject !== 'conversations') return cache.invalidateQueries({ queryKey })
  // Messages can come faster than an inbox loads: started over for each, it would never finish.
  const running = cache.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' })
  return Promise.all([
    cache.invalidateQueries({ queryKey }, LET_FINISH),
    ...running.map((query) => refetchAfterwards(cache, query)),
  ])
}

/** Refetches what is on screen of these subjects, and marks the rest stale. */
export async function invalidateSubjects(cache: Cache, subjects: readonly Subject[]) {
  await Promise.all([...new Set(subjects)].map((subject) => invalidate(cache, subject)))
}
