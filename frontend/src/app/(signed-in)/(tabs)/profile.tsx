import { EmptyState, Screen } from '@/components/ui'

export default function Profile() {
  return (
    <Screen tab title="Profile">
      <EmptyState icon="user" title="Your profile" />
    </Screen>
  )
}
