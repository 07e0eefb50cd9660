import { setPassword } from '@offmarket/shared/api/accounts'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, FormField, Text, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { goBack, HOME } from '@/services/navigation'
import { toast } from '@/services/toast'
import { CURRENT_PASSWORD, NEW_PASSWORD } from './passwordInputs'

/** `changing` is for a seller who knows the current password, and has not come by a mailed link. */
export function NewPasswordForm({ changing }: { changing: boolean }) {
  const form = useZodForm(setPassword.body, { password: '' })
  // The server waives the current password only for a while after a link sign-in.
  const [needsCurrent, setNeedsCurrent] = useState(changing)
  const save = useEndpointMutation(setPassword, {
    form,
    onSuccess() {
      toast.success('Password saved')
      if (changing) goBack('/settings')
      else router.dismissTo(HOME)
    },
    onRefused({ message, details }) {
      if (details.currentPassword) setNeedsCurrent(true)
      toast.error(message)
    },
  })

  return (
    <>
      <Text tone="muted">Saving it signs you out on your other devices.</Text>
      {needsCurrent && (
        <FormField
          control={form.control}
          name="currentPassword"
          {...CURRENT_PASSWORD}
          label="Current password"
        />
      )}
      <FormField control={form.control} name="password" {...NEW_PASSWORD} label="New password" />
      <Button
        label="Save password"
        loading={save.isPending}
        onPress={form.handleSubmit((body) => save.mutate({ body }))}
      />
    </>
  )
}
