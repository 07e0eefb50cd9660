import { format } from 'date-fns/format'
import { useScheme } from '@/theme'
import type { DateTimeInputProps } from './DateTimeInput.types'

export function DateTimeInput({ label, value, onChange, onIncomplete }: DateTimeInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={value ? format(value, "yyyy-MM-dd'T'HH:mm") : ''}
      onChange={({ target }) => onChange(target.value ? new Date(target.value) : null)}
      // A half-typed time has the value of an empty one.
      onBlur={({ target }) => {
        if (target.validity.badInput) onIncomplete()
        else if (!target.value) onChange(null)
      }}
      className="min-w-0 flex-1 self-stretch rounded-field bg-transparent px-3 font-body text-base text-heading outline-accent"
      style={{ colorScheme: useScheme() }}
    />
  )
}
