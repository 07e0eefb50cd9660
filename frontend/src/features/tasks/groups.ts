import type { Task } from '@offmarket/shared/api/tasks'
import { isSameDay } from 'date-fns/isSameDay'

const GROUPS = ['Overdue', 'Today', 'Upcoming', 'Done'] as const
export type Group = (typeof GROUPS)[number]

/** Days are the device's own. */
export function groupOf({ status, dueAt }: Task, now: number): Group {
  if (status === 'done') return 'Done'
  if (dueAt === null) return 'Upcoming'
  if (Date.parse(dueAt) < now) return 'Overdue'
  return isSameDay(dueAt, now) ? 'Today' : 'Upcoming'
}

/** Open tasks by due time, with the undated last; finished ones from the latest back. */
function rankOf({ status, dueAt, completedAt, createdAt }: Task) {
  if (status === 'done') return -Date.parse(completedAt ?? createdAt)
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt)
}

/** Only the groups that have a task. */
export function groupTasks(tasks: readonly Task[], now: number) {
  const ordered = tasks
    .map((task) => ({ task, group: groupOf(task, now), rank: rankOf(task) }))
    .sort((a, b) => a.rank - b.rank || Date.parse(a.task.createdAt) - Date.parse(b.task.createdAt))
  return GROUPS.map((group) => ({
    group,
    tasks: ordered.filter((entry) => entry.group === group).map(({ task }) => task),
  })).filter(({ tasks }) => tasks.length > 0)
}
