import { confirmSignInLink } from '@offmarket/shared/api/accounts'
import { ApiError } from '@offmarket/shared/api/errors'
import { useMutation } from '@tanstack/react-query'
import { router, useNavigation, type Href } from 'expo-router'
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation'
import { useState } from 'react'
import { Button, EmptyState, TextField } from '@/components/ui'
import { api } from '@/services/api'
import { goBack, HOME, routeAfterSignIn } from '@/services/navigation'
import { useOnline } from '@/services/network'
import { currentAccountId, currentRefreshToken, useAccountId } from '@/services/session'
import { toast } from '@/services/toast'
import { CURRENT_PASSWORD } from './passwordInputs'
import { signInAs } from './signInAs'
import { useMailedLink } from './useMailedLink'

/** A sign-in on this device proves that the account is theirs, so its password is kept. */
const spendLink = (proof: { token: string; password?: string }) =>
  api.call(confirmSignInLink, { body: { ...proof, refreshToken: currentRefreshToken() } })

/** A link opens over the running app, whose screens would stay mounted behind a plain replace. */
function useStartOver() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>()
  return (href: Href) => {
    const state = navigation.getState()
    navigation.reset({ ...state, index: 0, routes: state.routes.slice(-1) })
    router.replace(href)
  }
}

/** A link is spent by a button, since mail scanners open every link that they see. */
function LinkForm({ token, purpose }: ReturnType<typeof useMailedLink>) {
  const offline = !useOnline()
  const signedIn = useAccountId() !== ''
  const [password, setPassword] = useState('')
  const startOverAt = useStartOver()
  const confirming = purpose === 'confirm'

  const spend = useMutation({
    gcTime: 0,
    mutationFn: spendLink,
    async onSuccess(session) {
      const next = routeAfterSignIn(session.seller.id)
      const wasSignedIn = currentAccountId() === session.seller.id
      await signInAs(session)
      if (session.mustSetPassword || purpose === 'reset') startOverAt('/new-password')
      else if (wasSignedIn) goBack()
      else startOverAt(next)
      if (confirming) toast.success('Your e-mail address is confirmed')
    },
    onError(error) {
      if (!(error instanceof ApiError) || error.retryable) toast.failure(error)
    },
  })

  const refusal = spend.error instanceof ApiError && !spend.error.retryable ? spend.error : null
  if (!token || (refusal && !refusal.details.password)) {
    return (
      <EmptyState
        icon="link2Off"
        tone="caution"
        title="This link doesn't work"
        message={
          refusal?.message ??
          'Part of it is missing. Open it from the e-mail again, or ask for a new one.'
        }
        action={{
          label: signedIn ? 'Go to my listings' : 'Get a new link',
          onPress: () => (signedIn ? router.dismissTo(HOME) : goBack('/welcome')),
        }}
      />
    )
  }

  return (
    <>
      <EmptyState
        icon="mailCheck"
        className="grow-0 pb-4"
        title={confirming ? 'Confirm your e-mail address' : 'Your link is ready'}
        message={
          confirming
            ? 'Then our e-mails can say which buyer wrote.'
            : 'It works once, and signs you in on this device.'
        }
      />
      {confirming && !signedIn && (
        <TextField
          {...CURRENT_PASSWORD}
          hint="Leave it empty if you have forgotten it, and you will choose a new one."
          value={password}
          onChangeText={setPassword}
          error={refusal?.details.password}
        />
      )}
      <Button
        label={confirming ? 'Confirm address' : 'Sign in'}
        disabled={offline}
        loading={spend.isPending}
        onPress={() => spend.mutate({ token, password: password || undefined })}
      />
    </>
  )
}

/** A phone hands a second link to the screen that is open, which may still show the first's refusal. */
export function MailedLinkForm() {
  const link = useMailedLink()
  return <LinkForm key={link.token} {...link} />
}
