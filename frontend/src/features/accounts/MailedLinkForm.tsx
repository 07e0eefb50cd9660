import { confirmSignInLink, getMe } from '@offmarket/shared/api/accounts'
import { ApiError } from '@offmarket/shared/api/errors'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { Button, EmptyState, TextField } from '@/components/ui'
import { api } from '@/services/api'
import { HOME, routeAfterSignIn } from '@/services/navigation'
import { useOnline } from '@/services/network'
import { currentAccountId, useAccountId } from '@/services/session'
import { toast } from '@/services/toast'
import { CURRENT_PASSWORD } from './passwordInputs'
import { signInAs } from './signInAs'
import { useMailedLink } from './useMailedLink'

async function spendLink(body: { token: string; password?: string }) {
  // A live sign-in proves that the account is theirs, so its password is kept.
  const signedIn = currentAccountId() !== null && (await api.call(getMe).catch(() => false))
  if (!signedIn) return api.call(confirmSignInLink, { body })
  return api.call({ ...confirmSignInLink, caller: 'seller' }, { body })
}

/** A link is spent by a button, since mail scanners open every link that they see. */
function LinkForm({ token, purpose }: ReturnType<typeof useMailedLink>) {
  const offline = !useOnline()
  const signedIn = useAccountId() !== ''
  const [password, setPassword] = useState('')
  const confirming = purpose === 'confirm'

  const spend = useMutation({
    gcTime: 0,
    mutationFn: spendLink,
    async onSuccess(session) {
      const next = routeAfterSignIn(session.seller.id)
      await signInAs(session)
      router.replace(session.mustSetPassword || purpose === 'reset' ? '/new-password' : next)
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
          onPress: () => router.replace(signedIn ? HOME : '/welcome'),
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
            ? 'Then we can tell you when a buyer writes.'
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
