import { router, Stack, useIsFocused, useUnstableGlobalHref } from 'expo-router'
import { Fragment, useEffect, useRef } from 'react'
import { closePrompt } from '@/components/ui'
import { forgetWantedRoute, rememberWantedRoute } from '@/services/navigation'
import { useSession } from '@/services/session'
import { SignedInServices } from './SignedInServices'

/** Sends a signed-out visitor to Welcome, and notes where to bring them back to. */
function Guard() {
  const { status, accountId, endedBy } = useSession()
  const href = useUnstableGlobalHref()
  const last = useRef({ href, accountId })
  // A mailed link's screen may be on top, and it needs no sign-in.
  const focused = useIsFocused()

  useEffect(() => {
    if (accountId && focused) last.current = { href, accountId }
  }, [href, accountId, focused])

  useEffect(() => {
    if (status === 'signedIn') forgetWantedRoute()
    if (status !== 'signedOut' || !focused) return
    const leftOnPurpose = last.current.accountId && endedBy !== 'expired'
    if (!leftOnPurpose) rememberWantedRoute(last.current.href, last.current.accountId)
    closePrompt()
    router.replace('/welcome')
  }, [status, endedBy, focused])

  return null
}

export function SignedInLayout() {
  const accountId = useSession((session) => session.accountId)
  return (
    <>
      <Guard />
      {accountId && (
        <Fragment key={accountId}>
          <Stack screenOptions={{ headerShown: false }} />
          <SignedInServices />
        </Fragment>
      )}
    </>
  )
}
