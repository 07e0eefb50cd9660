import { Screen } from '@/components/ui'
import { SignUpForm } from '@/features/accounts'

export const SignUpScreen = () => (
  <Screen
    title="Create your account"
    backTo="/welcome"
    offlineMessage="Connect to create an account."
  >
    <SignUpForm />
  </Screen>
)
