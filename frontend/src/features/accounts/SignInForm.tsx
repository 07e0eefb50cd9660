import { MAIL_LINK_MINUTES, requestSignInLink, signIn } from '@offmarket/shared/api/accounts'
import { useState } from 'react'
import { Platform, View } from 'react-native'
import { Button, EMAIL_INPUT, FormField, Notice, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { useOnline } from '@/services/network'
import { CURRENT_PASSWORD } from './passwordInputs'
import { PasteLinkForm } from './PasteLinkForm'
import { signInAs } from './signInAs'

export function SignInForm() {
  const offline = !useOnline()
  const form = useZodForm(signIn.body, { email: '', password: '' })
  const [mailedTo, setMailedTo] = useState<string>()

  const withPassword = useEndpointMutation(signIn, {
    form,
    onSuccess: signInAs,
    onRefused: ({ message }) => form.setError('password', { message }),
  })
  const withLink = useEndpointMutation(requestSignInLink, {
    form,
    onSuccess: (_, { body }) => setMailedTo(body.email),
    onRefused: ({ message }) => form.setError('email', { message }),
  })

  const submit = form.handleSubmit((body) => withPassword.mutate({ body }))

  async function mailLink(purpose: 'sign_in' | 'reset') {
    form.clearErrors()
    setMailedTo(undefined)
    if (!(await form.trigger('email', { shouldFocus: true }))) return
    withLink.mutate({ body: { email: form.getValues('email').trim(), purpose } })
  }

  return (
    <View className="gap-4">
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormField
          control={form.control}
          name="password"
          {...CURRENT_PASSWORD}
          enterKeyHint="go"
          onSubmitEditing={() => !offline && submit()}
        />
        <Button
          kind="ghost"
          size="small"
          label="Forgot password?"
          className="-mb-2 self-end px-0"
          disabled={offline || withLink.isPending}
          onPress={() => mailLink('reset')}
        />
      </View>
      {mailedTo && (
        <Notice
          tone="good"
          icon="mailCheck"
          title="Check your e-mail"
          message={`If ${mailedTo} has an account, a link is on its way. It works once, for ${MAIL_LINK_MINUTES} minutes.`}
        />
      )}
      {mailedTo && Platform.OS !== 'web' && <PasteLinkForm />}
      <View className="gap-2">
        <Button
          label="Sign in"
          disabled={offline}
          loading={withPassword.isPending}
          onPress={submit}
        />
        <Button
          kind="outline"
          icon="mail"
          label="Send me a link instead"
          disabled={offline}
          loading={withLink.isPending}
          onPress={() => mailLink('sign_in')}
        />
      </View>
    </View>
  )
}
