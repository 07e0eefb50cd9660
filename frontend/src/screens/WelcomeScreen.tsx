import { router } from 'expo-router'
import { View } from 'react-native'
import { Button, Card, Notice, Screen, Text } from '@/components/ui'
import { Brand, SignInForm } from '@/features/accounts'
import { useSession } from '@/services/session'

export function WelcomeScreen() {
  const endedBy = useSession((session) => session.endedBy)
  return (
    <Screen
      offlineMessage="Connect to sign in."
      className="w-full max-w-md justify-center gap-6 self-center pb-4 pt-6"
    >
      <Brand />
      <View className="gap-2">
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          Sell privately, to{'\n'}
          <Text variant="display" maxFontSizeMultiplier={1.4} tone="accent">
            buyers you choose.
          </Text>
        </Text>
        <Text tone="muted">
          Your property stays off the public listings. Only verified investors you let in can see
          it.
        </Text>
        <View className="-mb-3 flex-row flex-wrap items-center gap-x-2">
          <Text variant="small" tone="muted">
            New here?
          </Text>
          <Button
            kind="ghost"
            size="small"
            label="Create an account"
            className="px-0"
            onPress={() => router.push('/sign-up')}
          />
        </View>
      </View>
      {endedBy === 'expired' && (
        <Notice
          tone="caution"
          icon="clock"
          message="Your sign-in has ended. Sign in again: your drafts and unsent messages are still here."
        />
      )}
      {endedBy === 'deleted' && <Notice tone="good" message="Your account has been deleted." />}
      <Card>
        <SignInForm />
      </Card>
    </Screen>
  )
}
