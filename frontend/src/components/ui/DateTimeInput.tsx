import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import { Platform, Pressable, View } from 'react-native'
import { formatDateTime } from '@/services/format'
import { useColors } from '@/theme'
import type { DateTimeInputProps } from './DateTimeInput.types'
import { Icon } from './Icon'
import { Text } from './Text'

/** Android has no picker for both, so the day is followed by the time. */
function askOnAndroid(value: Date, onChange: (value: Date) => void) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    onValueChange: (_, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, time) => onChange(time),
      }),
  })
}

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const { accent } = useColors()

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start py-1">
        <DateTimePicker
          accessibilityLabel={label}
          mode="datetime"
          display="compact"
          accentColor={accent}
          value={value}
          onValueChange={(_, date) => onChange(date)}
        />
      </View>
    )
  }

  function choose() {
    const start = value ?? startOfHour(addHours(Date.now(), 1))
    if (Platform.OS === 'ios') onChange(start)
    else askOnAndroid(start, onChange)
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={choose}
      className="flex-1 flex-row items-center gap-2 self-stretch px-3 active:opacity-60"
    >
      <Icon name="calendar" size={18} />
      <Text tone={value ? 'heading' : 'muted'} className="shrink">
        {value ? formatDateTime(value) : 'Choose a day and time'}
      </Text>
    </Pressable>
  )
}
