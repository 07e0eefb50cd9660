import type { Page } from '@offmarket/shared/api/page'
import { pagesKeyOf, queryKeyOf } from '@offmarket/shared/api/queries'
import { getTask, listTasks, type Task } from '@offmarket/shared/api/tasks'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { api, queryClient, setEndpointData, useEndpoint, useEndpointPages } from '@/services/api'
import { useChange, useChanges, withChanges } from './changes'

const OPEN = { status: 'open', limit: 100 } as const
const OPEN_KEY = [...queryKeyOf(listTasks, { query: OPEN }), 'all'] as const

const doneRequest = (listingId?: string) =>
  ({ query: { status: 'done', limit: 30, listingId } }) as const

/** Grouping and reminders need every open task, and the server bounds their number. */
async function fetchOpenTasks({ signal }: { signal: AbortSignal }) {
  const tasks: Task[] = []
  let cursor: string | undefined
  do {
    const page = await api.call(listTasks, { query: { ...OPEN, cursor } }, { signal })
    tasks.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return tasks
}

export const useSavedOpenTasks = () => useQuery({ queryKey: OPEN_KEY, queryFn: fetchOpenTasks })

/** Every open task and the finished ones loaded so far, which page by the chosen listing. */
export function useTasks(listingId?: string) {
  const open = useSavedOpenTasks()
  const allDone = useEndpointPages(listTasks, doneRequest())
  const done = useEndpointPages(listTasks, doneRequest(listingId))
  const changes = useChanges()
  const items = useMemo(
    () => withChanges([...allDone.items, ...done.items, ...(open.data ?? [])], changes),
    [allDone.items, done.items, open.data, changes],
  )
  return {
    ...done,
    items,
    data: open.data,
    error: open.error,
    isPaused: open.isPaused,
    refetch: () => Promise.all([open.refetch(), done.refetch()]),
  }
}

export function useTask(id: string) {
  const change = useChange(id)
  const listed = useSavedOpenTasks().data?.find((task) => task.id === id)
  const known = change?.task ?? listed
  const query = useEndpoint(getTask, { params: { id } }, { enabled: !known })
  return known ? { ...query, data: known, error: null } : query
}

/** Puts the server's answer in place of a change, so that the row never flickers back. */
export function rememberTask(task: Task, { deleted = false }) {
  const others = (tasks: Task[]) => tasks.filter(({ id }) => id !== task.id)
  const ifIs = (status: Task['status']) => (!deleted && task.status === status ? [task] : [])

  // A read that began earlier would put the older copy back.
  void queryClient.cancelQueries({ queryKey: [listTasks.subject] })
  if (!deleted) setEndpointData(getTask, { params: { id: task.id } }, task)
  queryClient.setQueryData<Task[]>(OPEN_KEY, (open) => open && [...ifIs('open'), ...others(open)])
  queryClient.setQueriesData<{ pages: Page<Task>[] }>(
    { queryKey: pagesKeyOf(listTasks, { query: { status: 'done' } }) },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, at) => ({
          ...page,
          items: [...(at === 0 ? ifIs('done') : []), ...others(page.items)],
        })),
      },
  )
}
