import { confirmInvestorLink, MAIL_LINK_MINUTES } from '@offmarket/shared/api/accounts'
import { useMutation } from '@tanstack/react-query'
import { KeyRound, Unlink } from 'lucide-react'
import { useLocation } from 'wouter'
import { Button, EmptyState, Notice } from '@/components'
import { api } from '@/services/api'
import { credentials } from '@/services/session'
import { rememberedReturnPath, rememberReturnPath } from './returnPath'
import { SignInForm } from './SignInForm'

/** Spends a mailed link on a button press, because mail scanners open links too. */
export function ConfirmLink({ token }: { token: string }) {
  const [, navigate] = useLocation()
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.call(confirmInvestorLink, { body: { token } }),
    onSuccess({ investor, accessToken, refreshToken, returnTo }) {
      rememberReturnPath(undefined)
      void credentials.write({ accountId: investor.id, accessToken, refreshToken })
      navigate(returnTo ?? investor.returnTo ?? '/buyer', { replace: true })
    },
  })

  if (error && !error.retryable) {
    return (
      <>
        <EmptyState icon={Unlink} tone="caution" title="This link no longer works">
          A sign-in link works once, for {MAIL_LINK_MINUTES} minutes. Ask for a new one below.
        </EmptyState>
        <SignInForm destination={rememberedReturnPath()} />
      </>
    )
  }
  return (
    <>
      <EmptyState icon={KeyRound} title="Finish signing in">
        You will stay signed in on this device.
      </EmptyState>
      <Notice tone="bad">{error?.message}</Notice>
      <Button busy={isPending} onClick={() => mutate()}>
        Sign in
      </Button>
    </>
  )
}
