import { confirm, ListRow } from '@/components/ui'
import { endSession } from '@/services/session'
import { revokingSignIn } from '@/services/signOut'
import { listUnsentWork } from '@/services/unsentWork'

async function signOutOfThisDevice() {
  const unsent = listUnsentWork()
  const proceed =
    unsent.length === 0 ||
    (await confirm({
      title: 'Sign out with unsent work?',
      message: `Not sent yet: ${unsent.join(', ')}. It stays on this device for your next sign-in here. What is waiting goes out then, but you will need to retry anything that failed and save any unsaved edits.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    }))
  if (proceed) await revokingSignIn(() => endSession('signedOut'))
}

export const SignOutRow = () => (
  <ListRow
    icon="logOut"
    title="Sign out"
    chevron={false}
    onPress={() => void signOutOfThisDevice()}
  />
)
