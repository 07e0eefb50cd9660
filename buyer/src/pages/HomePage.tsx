import { Page, Section } from '@/components'
import { VerifiedOnly } from '@/features/account'
import { ConversationList } from '@/features/chat'
import { ListingList } from '@/features/listings'
import { PurchasePrompts } from '@/features/reviews'

export default function HomePage() {
  return (
    <VerifiedOnly>
      <Page title="Your deals">
        <PurchasePrompts />
        <ConversationList />
        <Section title="Listings shared with you">
          <ListingList />
        </Section>
      </Page>
    </VerifiedOnly>
  )
}
