import type { RequestArgs } from '@offmarket/shared/api/client'
import type { Endpoint, RequestOf, ResponseOf, Subject } from '@offmarket/shared/api/endpoint'
import type { Page } from '@offmarket/shared/api/page'
import {
  endpointPagesQuery,
  endpointQuery,
  invalidateSubjects,
  itemsOf,
  queryKeyOf,
  type ItemOf,
} from '@offmarket/shared/api/queries'
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type NotifyOnChangeProps,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { queryClient } from '../queryCache'
import { api } from './client'

interface ReadOptions {
  enabled?: boolean
  staleTime?: number
  refetchInterval?: number | false
  /** Show the last request's answer while a new filter or search loads. */
  keepPrevious?: boolean
  /** False for an answer that is useless after a restart, such as a signed link. */
  persist?: boolean
}

const queryOptionsOf = ({ keepPrevious, persist, ...options }: ReadOptions = {}) => ({
  ...options,
  meta: { persist },
  placeholderData: keepPrevious ? keepPreviousData : undefined,
})

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: RequestArgs<E, ReadOptions & { placeholder?: ResponseOf<E> }>
) {
  const { placeholder, ...rest } = options ?? {}
  return useQuery<ResponseOf<E>>({
    ...endpointQuery(api, endpoint, request),
    ...queryOptionsOf(rest),
    ...(placeholder !== undefined && { placeholderData: () => placeholder as never }),
  })
}

// Spreading a result counts as reading all of it, so every refetch would redraw the list twice.
const SHOWN_OF_A_LIST: NotifyOnChangeProps = [
  'data',
  'error',
  'status',
  'isPaused',
  'isPlaceholderData',
  'hasNextPage',
  'isFetchingNextPage',
  'isFetchNextPageError',
]

/** A list that loads page by page; `items` holds every page so far. */
export function useEndpointPages<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: RequestArgs<E, ReadOptions>
) {
  const query = useInfiniteQuery({
    ...endpointPagesQuery(api, endpoint, request),
    ...queryOptionsOf(options),
    notifyOnChangeProps: SHOWN_OF_A_LIST,
  })
  const pages = query.data as { pages: Page<ItemOf<E>>[] } | undefined
  const items = useMemo(() => itemsOf(pages), [pages])
  return { ...query, items }
}

export const refetchSubjects = (...subjects: Subject[]) => invalidateSubjects(queryClient, subjects)

/** Puts a record that the app already has where `useEndpoint` will find it. */
export function setEndpointData<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | undefined,
  data: ResponseOf<E>,
) {
  const key: readonly unknown[] = queryKeyOf(endpoint, request)
  queryClient.setQueryData<unknown>(key, data)
}
