import type { DehydratedState } from '@tanstack/react-query'

type SavedQuery = DehydratedState['queries'][number]

/**
 * Android gives the app 6 MB of key-value storage in all and reads no entry over 2 MB. A character
 * takes three bytes at most, so this leaves over two thirds of the room to drafts and the outbox.
 */
const CACHE_BUDGET_CHARS = 600_000
const PAGES_KEPT = 2

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data

function slim({ queryKey, queryHash, state, ...rest }: SavedQuery): SavedQuery {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, PAGES_KEPT),
        pageParams: state.data.pageParams.slice(0, PAGES_KEPT),
      }
    : state.data
  // A refetch that failed leaves the last good data, which is what a cold start should show.
  const settled = {
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureReason: null,
  } as const
  return { ...rest, promise: undefined, queryKey, queryHash, state: { ...state, ...settled, data } }
}

/** Keeps the most recently fetched reads that fit. */
export function withinBudget(queries: SavedQuery[]): SavedQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  let room = CACHE_BUDGET_CHARS - '[]'.length
  return newestFirst.map(slim).filter((query) => {
    const size = JSON.stringify(query).length + ','.length
    if (size > room) return false
    room -= size
    return true
  })
}
