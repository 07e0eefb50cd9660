import { Unlink } from 'lucide-react'
import { ButtonLink, EmptyState, Page } from '@/components'

export default function NotFoundPage() {
  return (
    <Page>
      <EmptyState
        icon={Unlink}
        tone="muted"
        title="There is no such page"
        action={<ButtonLink href="/buyer">Go to your deals</ButtonLink>}
      >
        Check that you copied the whole link.
      </EmptyState>
    </Page>
  )
}
