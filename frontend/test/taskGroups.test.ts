import fc from 'fast-check'
import { groupTasks } from '@/features/tasks/groups'

const HOUR = 3_600_000
const START = new Date(2027, 2, 14).getTime()

// Whole hours give ties and midnights; the nudge gives the instants on either side of them.
const instant = fc
  .tuple(fc.integer({ min: -48, max: 48 }), fc.constantFrom(-1, 0, 1))
  .map(([hours, nudge]) => START + hours * HOUR + nudge)
const time = instant.map((at) => new Date(at).toISOString())
const task = fc.record({
  id: fc.uuid(),
  status: fc.constantFrom('open', 'done'),
  dueAt: fc.option(time),
  completedAt: time,
  createdAt: time,
})

const midnightAfter = (now) => new Date(now).setHours(24, 0, 0, 0)
const dueOf = ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Infinity)
const BELONGS = {
  Overdue: (t, now) => t.status === 'open' && dueOf(t) < now,
  Today: (t, now) => t.status === 'open' && dueOf(t) >= now && dueOf(t) < midnightAfter(now),
  Upcoming: (t, now) => t.status === 'open' && dueOf(t) >= midnightAfter(now),
  Done: (t) => t.status === 'done',
}

test('every task is in exactly its own group, and groups and tasks are in order', () => {
  const property = fc.property(fc.array(task, { maxLength: 30 }), instant, (tasks, now) => {
    const groups = groupTasks(tasks, now)
    const expected = Object.entries(BELONGS)
      .map(([group, belongs]) => [group, new Set(tasks.filter((t) => belongs(t, now)))])
      .filter(([, members]) => members.size > 0)
    expect(groups.map(({ group, tasks }) => [group, new Set(tasks)])).toEqual(expected)
    expect(groups.flatMap((group) => group.tasks)).toHaveLength(tasks.length)

    for (const { group, tasks } of groups) {
      const keys = tasks.map((t) => (group === 'Done' ? -Date.parse(t.completedAt) : dueOf(t)))
      expect(keys.every((key, at) => at === 0 || keys[at - 1] <= key)).toBe(true)
    }
  })
  fc.assert(property, { seed: 7, numRuns: 200 })
})
