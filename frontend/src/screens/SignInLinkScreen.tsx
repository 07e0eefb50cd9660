import { Screen } from '@/components/ui'
import { Brand, MailedLinkForm } from '@/features/accounts'

export const SignInLinkScreen = () => (
  <Screen offlineMessage="Connect to use this link." className="w-full max-w-md self-center pt-6">
    <Brand />
    <MailedLinkForm />
  </Screen>
)
