import { signUp } from '@offmarket/shared/api/accounts'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import { Button, EMAIL_INPUT, FormChoice, FormField, optionsOf, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { useOnline } from '@/services/network'
import { NEW_PASSWORD } from './passwordInputs'
import { signInAs } from './signInAs'

export function SignUpForm() {
  const offline = !useOnline()
  const form = useZodForm(signUp.body, { displayName: '', city: '', email: '', password: '' })
  const create = useEndpointMutation(signUp, { form, onSuccess: signInAs })
  const submit = form.handleSubmit((body) => create.mutate({ body }))
  const { control } = form

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="Buyers see this name."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormChoice
        control={control}
        name="sellerType"
        label="What kind of seller are you?"
        options={optionsOf(SELLER_TYPE_LABELS)}
      />
      <FormField
        control={control}
        name="city"
        label="City"
        hint="Where you mostly sell."
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        hint="Never shown to buyers."
        {...EMAIL_INPUT}
      />
      <FormField
        control={control}
        name="password"
        {...NEW_PASSWORD}
        enterKeyHint="go"
        onSubmitEditing={() => !offline && submit()}
      />
      <Button
        label="Create account"
        className="mt-2"
        disabled={offline}
        loading={create.isPending}
        onPress={submit}
      />
    </>
  )
}
