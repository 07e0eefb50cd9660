import { deleteAccount } from '@offmarket/shared/api/accounts'
import { useState } from 'react'
import { Button, FormField, ListRow, Notice, Sheet, Text, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { useAccountId, forgetDeletedAccount } from '@/services/session'
import { CURRENT_PASSWORD } from './passwordInputs'

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const accountId = useAccountId()
  const form = useZodForm(deleteAccount.body, { password: '' })
  const remove = useEndpointMutation(deleteAccount, {
    form,
    onSuccess: () => forgetDeletedAccount(accountId),
  })
  const submit = form.handleSubmit((body) => remove.mutate({ body }))
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label="Delete my account"
          loading={remove.isPending}
          onPress={submit}
        />
      }
    >
      <Notice tone="caution" message="This cannot be undone." />
      <Text>
        Your listings, links and sign-ins end at once. Your profile, photos, documents and tasks are
        erased within 30 days.
      </Text>
      <Text>Investors keep the messages you exchanged, from "Deleted seller".</Text>
      <FormField control={form.control} name="password" {...CURRENT_PASSWORD} />
    </Sheet>
  )
}

export function DeleteAccountRow() {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ListRow danger icon="trash" title="Delete account" onPress={() => setAsking(true)} />
      {asking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  )
}
