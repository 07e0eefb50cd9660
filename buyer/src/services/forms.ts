import { zodResolver } from '@hookform/resolvers/zod'
import { ApiError } from '@offmarket/shared/api/errors'
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form'
import type * as z from 'zod'

/** A form checked by an endpoint's own schema, which shows the server's refusals beside its fields. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
  const { errors, isSubmitting } = form.formState

  const onSubmit = form.handleSubmit(async (values) => {
    try {
      await save(values)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const faults = Object.entries(error.details).filter(([name]) => name in defaultValues)
      for (const [name, message] of faults) {
        form.setError(name as Path<Input>, { message }, { shouldFocus: true })
      }
      if (faults.length === 0) form.setError('root', { message: error.message })
    }
  })

  return {
    form,
    onSubmit,
    isSubmitting,
    /** A failure that belongs to no field. */
    error: errors.root?.message,
    /** Props for a `Field` or a `TextArea`. */
    field: (name: Path<Input>) => ({
      ...form.register(name),
      error: form.getFieldState(name, form.formState).error?.message,
    }),
  }
}
