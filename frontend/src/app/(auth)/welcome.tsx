import { EmptyState, Screen } from '@/components/ui'

export default function Welcome() {
  return (
    <Screen tab title="Welcome">
      <EmptyState icon="lock" title="Off Market" />
    </Screen>
  )
}
