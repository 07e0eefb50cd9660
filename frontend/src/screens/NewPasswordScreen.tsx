import { useLocalSearchParams } from 'expo-router'
import { Screen } from '@/components/ui'
import { NewPasswordForm } from '@/features/accounts'

export function NewPasswordScreen() {
  const changing = Boolean(useLocalSearchParams<{ change?: string }>().change)
  return (
    <Screen
      title={changing ? 'Change password' : 'Choose a new password'}
      offlineMessage="Connect to save a password."
    >
      <NewPasswordForm changing={changing} />
    </Screen>
  )
}
