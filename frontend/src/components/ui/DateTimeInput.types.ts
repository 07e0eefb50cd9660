export interface DateTimeInputProps {
  label: string
  value: Date | null
  onChange: (value: Date | null) => void
  /** A browser's field was left with only some of its parts filled in. */
  onIncomplete: () => void
}
