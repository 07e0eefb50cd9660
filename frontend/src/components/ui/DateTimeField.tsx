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

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  return (
    <Field {...field}>
      <View className={cn(FIELD_BOX, field.error && 'border-bad')}>
        <DateTimeInput
          label={field.label}
          value={value ? new Date(value) : null}
          onChange={(date) => onChange(date?.toISOString() ?? null)}
        />
        {value ? (
          <IconButton
            label={`Clear ${field.label.toLowerCase()}`}
            icon="x"
            tone="muted"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  )
}
