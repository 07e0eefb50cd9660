export interface Reminder {
  taskId: string
  /** Milliseconds since 1970. One that has passed is kept if it is on its way, and never repeated. */
  at: number
  title: string
  body: string
}

export type ReminderPermission = 'granted' | 'askable' | 'denied'

export interface ReminderService {
  /** False where reminders show in the open page even without permission. */
  needsPermission: boolean
  permission(): Promise<ReminderPermission>
  /** Shows the system's question, unless it has been answered for good. */
  askPermission(): Promise<ReminderPermission>
  /**
   * Makes these the device's reminders. With `onlyFor`, the reminders of all other tasks are left
   * as they are.
   */
  set(reminders: Reminder[], onlyFor?: ReadonlySet<string>): Promise<void>
  /** Also hears of the tap that started the app. Returns the function that stops listening. */
  onOpen(handler: (taskId: string) => void): () => void
}
