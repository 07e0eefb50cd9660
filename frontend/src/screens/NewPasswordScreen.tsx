import { Screen } from '@/components/ui'
import { NewPasswordForm } from '@/features/accounts'

export const NewPasswordScreen = () => (
  <Screen title="Choose a new password" offlineMessage="Connect to save a password.">
    <NewPasswordForm />
  </Screen>
)
