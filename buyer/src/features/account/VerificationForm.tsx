import { requestVerification, type InvestorAccount } from '@offmarket/shared/api/accounts'
import { Button, Field, Notice, TextArea } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { useSchemaForm } from '@/services/forms'

export function VerificationForm({ investor }: { investor: InvestorAccount }) {
  const request = useEndpointMutation(requestVerification)
  const { field, onSubmit, isSubmitting, error } = useSchemaForm(
    requestVerification.body,
    { company: investor.company ?? '', phone: investor.phone ?? '', note: investor.note ?? '' },
    (body) => request.mutateAsync({ body }),
  )
  return (
    <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
      <Field
        label="Company"
        hint="Or your own name, if you buy as a person."
        autoComplete="organization"
        {...field('company')}
      />
      <Field label="Phone" type="tel" autoComplete="tel" {...field('phone')} />
      <TextArea
        label="Note (optional)"
        hint="What you buy, where, and any recent deals."
        {...field('note')}
      />
      <Notice tone="bad">{error}</Notice>
      <Button type="submit" busy={isSubmitting}>
        Ask for verification
      </Button>
    </form>
  )
}
