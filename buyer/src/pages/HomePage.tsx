import { Page } from '@/components'
import { VerifiedOnly } from '@/features/account'

export default function HomePage() {
  return (
    <VerifiedOnly>
      <Page title="Your deals">
        <p className="text-muted">Open a seller's invite link to see what they offer.</p>
      </Page>
    </VerifiedOnly>
  )
}
