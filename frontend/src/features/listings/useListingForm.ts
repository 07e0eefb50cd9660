import {
  FORM_FIELDS,
  listingForm,
  tidyText,
  type FormField,
  type FormValues,
} from '@offmarket/shared/listings/form'
import { useEffect, useEffectEvent } from 'react'
import { useZodForm } from '@/components/ui'

/** A form that reports each keystroke, and follows `values` when they change elsewhere. */
export function useListingForm(
  values: FormValues,
  onType: (field: FormField, text: string) => void,
) {
  const form = useZodForm(listingForm, values)
  const report = useEffectEvent(onType)

  useEffect(() => {
    const watching = form.watch((_, { name, type }) => {
      if (!name || type !== 'change') return
      report(name, form.getValues(name))
      if (form.getFieldState(name).error) form.clearErrors(name)
    })
    return () => watching.unsubscribe()
  }, [form])

  useEffect(() => {
    for (const name of FORM_FIELDS) {
      const shown = form.getValues(name)
      // "250k" coming back as "250,000" must not move the text under the seller's thumb.
      if (shown !== values[name] && tidyText(name, shown) !== tidyText(name, values[name])) {
        form.setValue(name, values[name], { shouldValidate: true })
      }
    }
  }, [form, values])

  useEffect(() => void form.trigger(undefined, { shouldFocus: true }), [form])

  return form
}

export type ListingForm = ReturnType<typeof useListingForm>
