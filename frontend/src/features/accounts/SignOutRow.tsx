import { signOut } from '@offmarket/shared/api/accounts'
import { confirm, ListRow } from '@/components/ui'
import { api } from '@/services/api'
import { currentRefreshToken, endSession } from '@/services/session'
import { listUnsentWork } from '@/services/unsentWork'

async function signOutOfThisDevice() {
  const unsent = listUnsentWork()
  const proceed =
    unsent.length === 0 ||
    (await confirm({
      title: 'Sign out with unsent work?',
      message: `Not sent yet: ${unsent.join(', ')}. It stays on this device, and goes out when you sign in here again.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    }))
  if (!proceed) return

  const refreshToken = currentRefreshToken()
  await endSession('signedOut')
  // The tokens have left the device either way, so a missing network does not hold the seller up.
  await api.call(signOut, { body: { refreshToken } }).catch(() => {})
}

export const SignOutRow = () => (
  <ListRow
    icon="logOut"
    title="Sign out"
    chevron={false}
    onPress={() => void signOutOfThisDevice()}
  />
)
