import { onAppActiveChange } from '../appState'
import { toast } from '../toast'
import type { Reminder, ReminderService } from './types'

/** A timer stands still while the computer sleeps, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 15_000
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const

// Safari on an iPhone has none, outside an app on the home screen.
const hasNotifications = 'Notification' in window

let waiting: Reminder[] = []
/** Fired while the page was hidden. */
let unseen: Reminder[] = []
/** Shown in the page, and neither completed nor moved since. */
let toasted: Reminder[] = []
let timer: ReturnType<typeof setTimeout> | undefined
let open: ((taskId: string) => void) | undefined
const shown = new Map<string, Notification>()

function notify({ taskId, title, body, at }: Reminder) {
  if (!hasNotifications || Notification.permission !== 'granted') return
  try {
    // The tag makes one notification of those from several tabs.
    const notification = new Notification(title, { body, tag: `${taskId}@${at}` })
    notification.onclick = () => {
      window.focus()
      notification.close()
      open?.(taskId)
    }
    shown.set(taskId, notification)
  } catch {
    // Chrome on Android refuses this constructor. The reminder still shows in the page.
  }
}

function showInPage() {
  const due = unseen
  const [first] = due
  if (!first || document.hidden) return
  const titles = due.map(({ title }) => title).join('; ')
  const action = { label: 'Open', onPress: () => open?.(first.taskId) }
  toasted.push(...due)
  toast.info(`Reminder: ${titles}`, action, () => due.every((each) => toasted.includes(each)))
  unseen = []
}

function fireDue() {
  clearTimeout(timer)
  const now = Date.now()
  const due = waiting.filter(({ at }) => at <= now)
  waiting = waiting.filter(({ at }) => at > now)
  due.forEach(notify)
  unseen.push(...due)
  showInPage()
  if (waiting.length === 0) return
  timer = setTimeout(fireDue, Math.min(LONGEST_WAIT_MS, ...waiting.map(({ at }) => at - now)))
}

onAppActiveChange(fireDue)

export const reminders: ReminderService = {
  needsPermission: false,
  permission: async () => (hasNotifications ? PERMISSIONS[Notification.permission] : 'denied'),
  askPermission: async () =>
    hasNotifications ? PERMISSIONS[await Notification.requestPermission()] : 'denied',
  async set(wanted, onlyFor) {
    const times = new Map(wanted.map(({ taskId, at }) => [taskId, at]))
    const wasWaiting = new Map(waiting.map(({ taskId, at }) => [taskId, at]))
    const isLeftAlone = (taskId: string) => onlyFor?.has(taskId) === false
    waiting = [
      ...waiting.filter(({ taskId }) => isLeftAlone(taskId)),
      ...wanted.filter(({ taskId, at }) => at > Date.now() || wasWaiting.get(taskId) === at),
    ]
    const stillHolds = ({ taskId, at }: Reminder) => isLeftAlone(taskId) || times.get(taskId) === at
    unseen = unseen.filter(stillHolds)
    toasted = toasted.filter(stillHolds)
    for (const [taskId, notification] of shown) {
      if (isLeftAlone(taskId) || times.has(taskId)) continue
      notification.close()
      shown.delete(taskId)
    }
    fireDue()
  },
  onOpen(handler) {
    open = handler
    return () => (open = undefined)
  },
}
