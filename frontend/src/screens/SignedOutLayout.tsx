import { Redirect, Stack } from 'expo-router'
import { routeAfterSignIn } from '@/services/navigation'
import { useSession } from '@/services/session'

export function SignedOutLayout() {
  const accountId = useSession((session) => session.accountId)
  if (accountId) return <Redirect href={routeAfterSignIn(accountId)} />
  return <Stack screenOptions={{ headerShown: false }} />
}
