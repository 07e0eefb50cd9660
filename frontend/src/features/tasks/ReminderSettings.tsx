import { Linking, Platform } from 'react-native'
import { ListRow, Notice, RowGroup, SwitchRow } from '@/components/ui'
import { reminders } from '@/services/reminders'
import { askForReminders, useReminderPermission, useReminderSetting } from './reminders'

const ANDROID_14 = 34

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

const openAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  )

/** Exact alarms start out off from Android 14, and expo-notifications cannot say if they still are. */
export function ExactAlarmSetting() {
  const { enabled } = useReminderSetting()
  if (!enabled || Platform.OS !== 'android' || Platform.Version < ANDROID_14) return null
  return (
    <RowGroup>
      <ListRow
        icon="clock"
        title="On-time reminders"
        subtitle="Reminders can come late unless you allow Off Market under “Alarms & reminders”."
        onPress={() => void openAlarmSettings()}
      />
    </RowGroup>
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
