export interface DateTimeInputProps {
  label: string
  value: Date | null
  onChange: (value: Date | null) => void
}
