import { zodResolver } from '@hookform/resolvers/zod'
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form'
import type * as z from 'zod'
import { Choice, type ChoiceProps } from './Choice'
import { TextField, type TextFieldProps } from './TextField'

/** A form checked by the same schema as the server's, on submit and then as each field changes. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
}

interface Bound<Values extends FieldValues, Name, Output> {
  control: Control<Values, unknown, Output>
  name: Name
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, FieldPath<Values>, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  return (
    <TextField
      {...props}
      error={fieldState.error?.message ?? props.error}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text)
        props.onChangeText?.(text)
      }}
      onBlur={(event) => {
        onBlur()
        props.onBlur?.(event)
      }}
    />
  )
}

export function FormChoice<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: Bound<Values, Name, Output> &
  Omit<ChoiceProps<FieldPathValue<Values, Name>>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Choice
      error={fieldState.error?.message}
      {...props}
      value={field.value}
      onChange={field.onChange}
    />
  )
}
