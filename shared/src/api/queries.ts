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

interface Cache {
  invalidateQueries(filters: { queryKey: readonly unknown[] }): Promise<void>
}

/** Refetches what is on screen of these subjects, and marks the rest stale. */
export async function invalidateSubjects(cache: Cache, subjects: readonly Subject[]) {
  const distinct = [...new Set(subjects)]
  await Promise.all(distinct.map((subject) => cache.invalidateQueries({ queryKey: [subject] })))
}
