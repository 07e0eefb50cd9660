/** The phone's side of expo-notifications, with the refusals that its native code has. */
const tapListeners = new Set<(response) => void>()
const arrivalListeners = new Set<(notification) => void>()
const listenIn = (listeners) => (listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export const phone = {
  pending: new Map(),
  /** Android keeps these apart from the list. Each is as exact as was allowed when it was set. */
  alarms: new Map(),
  exactAlarms: false,
  shown: new Map(),
  channels: new Set(),
  permission: 'granted',
  /** What the seller will answer when asked. */
  answer: 'granted',
  lastTap: null,
  handler: null,
  deliver(identifier) {
    const notification = { request: phone.pending.get(identifier) }
    void cancelScheduledNotificationAsync(identifier)
    phone.shown.set(identifier, notification)
    arrivalListeners.forEach((listener) => listener(notification))
  },
  tap(identifier) {
    phone.lastTap = { notification: phone.shown.get(identifier) }
    phone.shown.delete(identifier)
    tapListeners.forEach((listener) => listener(phone.lastTap))
  },
}

export const AndroidImportance = { HIGH: 6 }
export const SchedulableTriggerInputTypes = { DATE: 'date' }

export const getPermissionsAsync = async () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
})
export async function requestPermissionsAsync() {
  if (phone.permission === 'undetermined') phone.permission = phone.answer
  return getPermissionsAsync()
}

export const setNotificationHandler = (handler) => void (phone.handler = handler)
export const setNotificationChannelAsync = async (id) => void phone.channels.add(id)

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date <= Date.now()) throw new Error('time interval must be greater than 0')
  phone.pending.set(request.identifier, request)
  phone.alarms.set(request.identifier, { exact: phone.exactAlarms })
  return request.identifier
}
export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()]
export async function cancelScheduledNotificationAsync(id) {
  phone.pending.delete(id)
  phone.alarms.delete(id)
}
export const getPresentedNotificationsAsync = async () => [...phone.shown.values()]
export const dismissNotificationAsync = async (id) => void phone.shown.delete(id)

export const addNotificationReceivedListener = listenIn(arrivalListeners)
export const addNotificationResponseReceivedListener = listenIn(tapListeners)
export const getLastNotificationResponse = () => phone.lastTap
export const clearLastNotificationResponse = () => void (phone.lastTap = null)
