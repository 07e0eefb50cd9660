export { reminders } from './device'
export type { Reminder, ReminderPermission } from './types'
