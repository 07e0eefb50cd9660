import type { Task } from '@offmarket/shared/api/tasks'
import { createAccountStore } from '@/services/storage'

/** What the seller did to a task, kept on the device until the server has it. */
export interface Change {
  task: Task
  deleted?: boolean
  /** A try to send it has failed. */
  delayed?: boolean
  /** Why the server will not take it as things stand. */
  refusal?: string
}

type Changes = Record<string, Change>

const useStore = createAccountStore<{ changes: Changes }>(() => ({ changes: {} }), {
  name: 'task-changes',
  version: 1,
})

export const useChanges = () => useStore(({ changes }) => changes)
export const useChange = (id: string): Change | undefined => useStore(({ changes }) => changes[id])
export const readChanges = () => useStore.getState().changes

export function keepChange(change: Change) {
  useStore.setState({ changes: { ...readChanges(), [change.task.id]: change } })
}

export function markDelayed() {
  const changes = Object.entries(readChanges())
  if (changes.every(([, { delayed }]) => delayed)) return
  const marked = changes.map(([id, change]) => [id, { ...change, delayed: true }] as const)
  useStore.setState({ changes: Object.fromEntries(marked) })
}

export function dropChange(id: string) {
  const changes = { ...readChanges() }
  delete changes[id]
  useStore.setState({ changes })
}

/** The server's tasks as they will be once it has these changes. */
export function withChanges(saved: readonly Task[], changes: Changes): Task[] {
  const tasks = new Map(saved.map((task) => [task.id, task]))
  for (const { task, deleted } of Object.values(changes)) {
    if (deleted) tasks.delete(task.id)
    else tasks.set(task.id, task)
  }
  return [...tasks.values()]
}
