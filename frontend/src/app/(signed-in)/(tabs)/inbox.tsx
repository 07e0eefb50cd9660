import { EmptyState, Screen } from '@/components/ui'

export default function Inbox() {
  return (
    <Screen tab title="Inbox">
      <EmptyState icon="messageCircle" title="No conversations yet" />
    </Screen>
  )
}
