import { refreshSession } from '@offmarket/shared/api/accounts'
import { createApiClient, type RequestArgs } from '@offmarket/shared/api/client'
import type { Endpoint, RequestOf, ResponseOf, Subject } from '@offmarket/shared/api/endpoint'
import type { ApiError } from '@offmarket/shared/api/errors'
import {
  endpointPagesQuery,
  endpointQuery,
  invalidateSubjects,
  itemsOf,
  queryDefaults,
  type ItemOf,
} from '@offmarket/shared/api/queries'
import { fetchTransport } from '@offmarket/shared/api/transport'
import { QueryClient, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { credentials, onInvestorChange } from './session'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError
  }
}

// Tabs need no lock around a renewal: the server answers a repeated one with the same tokens.
export const api = createApiClient({
  transport: fetchTransport(),
  credentials,
  refreshPath: refreshSession.path,
})

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...queryDefaults, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
})
onInvestorChange(() => queryClient.clear())

interface ReadOptions {
  enabled?: boolean
  refetchInterval?: number | false
  staleTime?: number
}

/** What the server has just refused must leave the screen, though the cache still holds it. */
const isRefusal = (error: ApiError | null) => error !== null && !error.retryable

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options?: ReadOptions,
) {
  const { data, error, refetch } = useQuery({
    ...endpointQuery(api, endpoint, request),
    ...options,
  })
  return { data: isRefusal(error) ? undefined : data, error, refetch }
}

/** Reads a list page by page. `data` is every item so far. */
export function useEndpointPages<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options?: ReadOptions,
) {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(
    {
      ...endpointPagesQuery(api, endpoint, request),
      ...options,
    },
  )
  const items = data && itemsOf(data as unknown as { pages: { items: ItemOf<E>[] }[] })
  return {
    data: isRefusal(error) ? undefined : items,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  }
}

interface WriteOptions<E extends Endpoint> {
  /** Subjects to refetch besides the endpoint's own. */
  invalidates?: Subject[]
  onSuccess?(response: ResponseOf<E>): void
}

/** Stays pending until what it changed has been read again. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess }: WriteOptions<E> = {},
) {
  return useMutation({
    mutationFn: (request: RequestOf<E>) =>
      api.call(endpoint, ...([request] as RequestArgs<E, never>)),
    async onSuccess(response) {
      onSuccess?.(response)
      await invalidateSubjects(queryClient, [endpoint.subject, ...invalidates])
    },
  })
}
