import { useState } from 'react'
import { View } from 'react-native'
import { cn } from '@/theme'
import { IconButton } from './Button'
import { DateTimeInput } from './DateTimeInput'
import { Field, FIELD_BOX, type FieldProps } from './Field'

export interface DateTimeFieldProps extends FieldProps {
  /** ISO 8601, or null for none. */
  value: string | null | undefined
  onChange: (value: string | null) => void
}

/** The rule for a time refuses this, so the form is not saved as if the field were empty. */
const INCOMPLETE = 'incomplete'

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  const [timesCleared, setTimesCleared] = useState(0)
  const incomplete = value === INCOMPLETE
  const error = incomplete ? 'Enter both a day and a time, or clear this.' : field.error
  return (
    <Field {...field} error={error}>
      <View className={cn(FIELD_BOX, error && 'border-bad')}>
        <DateTimeInput
          // Only a new input loses half-typed parts.
          key={timesCleared}
          label={field.label}
          onIncomplete={() => onChange(INCOMPLETE)}
          value={value && !incomplete ? new Date(value) : null}
          onChange={(date) => onChange(date?.toISOString() ?? null)}
        />
        {value ? (
          <IconButton
            label={`Clear ${field.label.toLowerCase()}`}
            icon="x"
            tone="muted"
            onPress={() => {
              setTimesCleared(timesCleared + 1)
              onChange(null)
            }}
          />
        ) : null}
      </View>
    </Field>
  )
}
