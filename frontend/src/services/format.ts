import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { isThisYear } from 'date-fns/isThisYear'

type When = string | number | Date

const MINUTE_MS = 60_000
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

const daysFromToday = (when: When) => differenceInCalendarDays(when, Date.now())

/** "Mar 4", or "Mar 4, 2025" in another year. */
export const formatDate = (when: When) => format(when, isThisYear(when) ? 'MMM d' : 'MMM d, yyyy')

/** "March 2025" */
export const formatMonth = (when: When) => format(when, 'MMMM yyyy')

/** "9:05 AM" */
export const formatTime = (when: When) => format(when, 'h:mm a')

/** "Today", "Yesterday", "Tomorrow" or "Tue, Mar 4". */
export const formatDay = (when: When) =>
  NEAR_DAYS[daysFromToday(when)] ?? `${format(when, 'EEE')}, ${formatDate(when)}`

/** "Today at 9:05 AM" */
export const formatDateTime = (when: When) => `${formatDay(when)} at ${formatTime(when)}`

/** For the corner of a row: the time today, the weekday within a week, and then the date. */
export function formatRecent(when: When) {
  const days = daysFromToday(when)
  if (days === 0) return formatTime(when)
  return days > -7 && days < 0 ? format(when, 'EEE') : formatDate(when)
}

/** "just now", "3 hours ago" or "in 2 days". */
export const formatRelative = (when: When) =>
  Math.abs(Date.now() - new Date(when).getTime()) < MINUTE_MS
    ? 'just now'
    : formatDistanceToNowStrict(when, { addSuffix: true })

/** "1 photo", "1,200 photos" */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`
