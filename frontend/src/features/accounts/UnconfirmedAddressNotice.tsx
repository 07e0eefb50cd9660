import { changeEmail, getMe, resendConfirmation } from '@offmarket/shared/api/accounts'
import { useState } from 'react'
import { Button, EMAIL_INPUT, FormField, Notice, Sheet, useZodForm } from '@/components/ui'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'
import { CURRENT_PASSWORD } from './passwordInputs'

function CorrectAddressSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const form = useZodForm(changeEmail.body, { email, password: '' })
  const change = useEndpointMutation(changeEmail, {
    form,
    onSuccess(seller) {
      onClose()
      toast.success(`Link sent to ${seller.email}`)
    },
  })
  const submit = form.handleSubmit((body) => change.mutate({ body }))
  return (
    <Sheet
      title="Correct your address"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save and send link" loading={change.isPending} onPress={submit} />}
    >
      <FormField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT} />
      <FormField control={form.control} name="password" {...CURRENT_PASSWORD} />
    </Sheet>
  )
}

/** Draws nothing once the address is confirmed. */
export function UnconfirmedAddressNotice() {
  const { data: seller } = useEndpoint(getMe)
  const [correcting, setCorrecting] = useState(false)
  const resend = useEndpointMutation(resendConfirmation, {
    onSuccess: () => toast.success('Link sent'),
  })

  if (!seller || seller.emailConfirmed) return null
  return (
    <>
      <Notice
        icon="mail"
        message={`Confirm ${seller.email} with the link we sent, so that our e-mails can say which buyer wrote.`}
        actions={[
          { label: 'Send again', onPress: () => resend.mutate({}) },
          { label: 'Correct it', onPress: () => setCorrecting(true) },
        ]}
      />
      {correcting && (
        <CorrectAddressSheet email={seller.email} onClose={() => setCorrecting(false)} />
      )}
    </>
  )
}
