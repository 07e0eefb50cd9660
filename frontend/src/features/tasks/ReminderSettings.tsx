import { Linking } from 'react-native'
import { Notice, SwitchRow } from '@/components/ui'
import { reminders } from '@/services/reminders'
import { askForReminders, useReminderPermission, useReminderSetting } from './reminders'

export function ReminderSwitchRow() {
  const { enabled } = useReminderSetting()
  return (
    <SwitchRow
      icon="bell"
      title="Task reminders"
      subtitle={
        reminders.needsPermission
          ? 'A notification on this device.'
          : 'Shown in this browser while the page is open.'
      }
      value={enabled}
      onChange={(enabled) => {
        useReminderSetting.setState({ enabled })
        if (enabled) void askForReminders()
      }}
    />
  )
}

/** Shows when reminders are wanted and the phone would not deliver them. */
export function ReminderPermissionNotice() {
  const { enabled } = useReminderSetting()
  const permission = useReminderPermission()
  if (!enabled || !reminders.needsPermission || !permission || permission === 'granted') return null
  return (
    <Notice
      tone="caution"
      icon="bellOff"
      message="Reminders stay silent until you allow notifications."
      actions={[
        permission === 'askable'
          ? { label: 'Allow notifications', onPress: askForReminders }
          : { label: 'Open phone settings', onPress: () => Linking.openSettings() },
      ]}
    />
  )
}
