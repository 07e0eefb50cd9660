import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { onAppActiveChange } from '../appState'
import type { Reminder, ReminderService } from './types'

/** All that iOS keeps. Android throws at 500 alarms, so one limit serves both. */
const MAX_PENDING = 64
const CHANNEL = 'task-reminders'

// Without a handler, a notification that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

const identifierOf = ({ taskId, at }: Reminder) => `${taskId}@${at}`
const taskIdIn = (identifier: string) => identifier.replace(/@.*/, '')

async function createChannel() {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Task reminders',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

const permissionIn = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied'

/**
 * The alarms set since the app last came to the front. Android's list says nothing of older ones: a
 * force stop drops them unseen, and allowing exact alarms does not make them exact.
 */
const freshAlarms = new Set<string>()

async function schedule(reminder: Reminder) {
  const { title, body, at } = reminder
  await Notifications.scheduleNotificationAsync({
    identifier: identifierOf(reminder),
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  }).catch((error: unknown) => {
    // iOS rounds the time down to a second, and refuses it once that has come.
    if (at > Date.now() + 1000) throw error
  })
  freshAlarms.add(identifierOf(reminder))
}

async function reconcile(wanted: Reminder[], onlyFor?: ReadonlySet<string>) {
  const [pending, shown] = await Promise.all([
    Notifications.getAllScheduledNotificationsAsync(),
    Notifications.getPresentedNotificationsAsync(),
  ])
  const now = Date.now()
  const soonest = wanted
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING)
  // Android may deliver minutes late, so a reminder whose time has passed is not cancelled.
  const kept = new Set([...wanted.filter(({ at }) => at <= now), ...soonest].map(identifierOf))
  const isStale = (id: string) => !kept.has(id) && (onlyFor?.has(taskIdIn(id)) ?? true)

  for (const { identifier } of pending) {
    if (isStale(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier)
  }
  for (const { identifier } of shown.map(({ request }) => request)) {
    if (isStale(identifier)) await Notifications.dismissNotificationAsync(identifier)
  }

  const contents = new Map(pending.map(({ identifier, content }) => [identifier, content]))
  const missing = soonest.filter((reminder) => {
    if (Platform.OS === 'android' && !freshAlarms.has(identifierOf(reminder))) return true
    const content = contents.get(identifierOf(reminder))
    return content?.title !== reminder.title || content.body !== reminder.body
  })
  if (missing.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return
  await createChannel()
  for (const reminder of missing) await schedule(reminder)
}

let latest: Parameters<typeof reconcile> | undefined
let turn = Promise.resolve()

/** Passes run in turn, so that an older one cannot bring back what a newer one cancelled. */
function reconcileInTurn() {
  const pass = turn.then(() => latest && reconcile(...latest))
  turn = pass.catch(() => {})
  return pass
}

// Each reminder that has fired leaves room for a later one.
Notifications.addNotificationReceivedListener(() => void reconcileInTurn())
onAppActiveChange((active) => {
  if (!active) return
  freshAlarms.clear()
  void reconcileInTurn()
})

export const reminders: ReminderService = {
  needsPermission: true,
  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),
  async askPermission() {
    // Android 13 shows its question only to an app that has a channel.
    await createChannel()
    const answer = permissionIn(await Notifications.requestPermissionsAsync())
    await reconcileInTurn()
    return answer
  },
  set(...wanted) {
    latest = wanted
    return reconcileInTurn()
  },
  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return
      // Otherwise the next sign-in would find this tap again.
      Notifications.clearLastNotificationResponse()
      handler(taskIdIn(response.notification.request.identifier))
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    open(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
