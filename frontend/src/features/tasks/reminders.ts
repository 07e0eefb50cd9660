import type { Task } from '@offmarket/shared/api/tasks'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { create } from 'zustand'
import { useAppActive } from '@/services/appState'
import { formatDate, formatTime } from '@/services/format'
import { reminders, type Reminder, type ReminderPermission } from '@/services/reminders'
import { useSession } from '@/services/session'
import { createAccountStore } from '@/services/storage'
import { toast } from '@/services/toast'
import { useChanges, withChanges } from './changes'
import { useSavedOpenTasks } from './reads'

export const useReminderSetting = createAccountStore(() => ({ enabled: true }), {
  name: 'task-reminders',
  version: 1,
})

export const useReminderPermission = create<ReminderPermission | null>(() => null)

export async function askForReminders() {
  useReminderPermission.setState(await reminders.askPermission())
}

/** The words are fixed when it is scheduled, so they name a date and never "tomorrow". */
function reminderOf({ id, title, status, remindAt, dueAt, listingTitle }: Task): Reminder[] {
  if (status === 'done' || !remindAt) return []
  const due = dueAt && `Due ${formatDate(dueAt)} at ${formatTime(dueAt)}`
  const body = [due, listingTitle].filter(Boolean).join(' · ') || 'Task reminder'
  return [{ taskId: id, at: Date.parse(remindAt), title, body }]
}

// Not an effect's clean-up: Android also unmounts the app when it is merely closed.
useSession.subscribe(({ status }, previous) => {
  const hasLeft = previous.status === 'signedIn' || status === 'signedOut'
  if (status !== previous.status && hasLeft) void reminders.set([])
})

/** Keeps the device's reminders equal to the open tasks', whichever device changed them. */
export function useTaskReminders() {
  const saved = useSavedOpenTasks().data
  const changes = useChanges()
  const { enabled } = useReminderSetting()
  const active = useAppActive()

  useEffect(() => {
    const wanted = enabled ? withChanges(saved ?? [], changes).flatMap(reminderOf) : []
    // Until the list has loaded, what an earlier run scheduled for other tasks must stay.
    const onlyFor = enabled && !saved ? new Set(Object.keys(changes)) : undefined
    reminders
      .set(wanted, onlyFor)
      .catch(() => toast.error('This device could not set your reminders.'))
  }, [saved, changes, enabled])

  // The permission is changed outside the app, so it is read again on each return.
  useEffect(() => {
    if (active) void reminders.permission().then((now) => useReminderPermission.setState(now))
  }, [active])

  useEffect(() => reminders.onOpen((taskId) => router.push(`/task/${taskId}`)), [])
}
