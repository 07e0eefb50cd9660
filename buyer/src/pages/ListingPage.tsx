import { getInvestorListing, type InvestorListing } from '@offmarket/shared/api/access'
import { ChevronRight, Eye } from 'lucide-react'
import { Link } from 'wouter'
import { Avatar, Card, Loaded, Notice, Page, Section, StandingLine } from '@/components'
import { VerifiedOnly } from '@/features/account'
import { ListingAddress } from '@/features/address'
import { MessageSellerButton } from '@/features/chat'
import { FollowButton } from '@/features/follow'
import { ListingFigures, ListingHeading } from '@/features/listings'
import { DocumentRow, Gallery } from '@/features/media'
import { LevelChip } from '@/features/reputation'
import { PurchasePrompts } from '@/features/reviews'
import { useEndpoint } from '@/services/api'
import { usePageVisible } from '@/services/visibility'

function Details({ listing }: { listing: InvestorListing }) {
  const documents = listing.media.filter(({ kind }) => kind === 'document')
  const views = listing.media.filter(({ kind }) => kind !== 'document')
  const isCover = ({ id }: { id: string }) => Number(id === listing.coverMediaId)
  return (
    <>
      <Gallery files={views.sort((a, b) => isCover(b) - isCover(a))} />
      <ListingHeading listing={listing} />
      {listing.status === 'sold' && <PurchasePrompts listingId={listing.id} />}
      <ListingFigures listing={listing} />
      <ListingAddress listing={listing} />
      {listing.description && (
        <Section title="About this property">
          <p className="whitespace-pre-wrap">{listing.description}</p>
        </Section>
      )}
      {documents.length > 0 && (
        <Section title="Documents">
          <Card flush>
            <ul className="divide-y divide-divider">
              {documents.map((file) => (
                <li key={file.id}>
                  <DocumentRow file={file} />
                </li>
              ))}
            </ul>
          </Card>
        </Section>
      )}
      <Section title="Seller">
        <Card>
          <Link
            href={`/buyer/sellers/${listing.sellerId}`}
            className="flex items-center gap-3 active:opacity-70"
          >
            <Avatar name={listing.sellerName} />
            <div className="flex min-w-0 flex-1 flex-col gap-1">
              <span className="font-heading text-subtitle font-bold text-heading">
                {listing.sellerName}
              </span>
              <LevelChip level={listing.sellerStanding.level} />
            </div>
            <ChevronRight size={18} className="text-muted" />
          </Link>
          <StandingLine standing={listing.sellerStanding} />
          <FollowButton sellerId={listing.sellerId} />
        </Card>
      </Section>
      <Notice tone="muted" icon={Eye}>
        Shared with you in confidence. The seller can see what you open here.
        {listing.watermark && ' Photos and PDFs carry your name.'}
      </Notice>
    </>
  )
}

function Listing({ id }: { id: string }) {
  // The seller's access log takes this read for a view: one at each visit, none from a hidden tab.
  const enabled = usePageVisible()
  const query = useEndpoint(getInvestorListing, { params: { id } }, { staleTime: 0, enabled })
  const footer = query.data && <MessageSellerButton sellerId={query.data.sellerId} listingId={id} />
  return (
    <Page back="/buyer" footer={footer}>
      <Loaded query={query} what="listing" skeleton={[260, 72, 160]}>
        {(listing) => <Details listing={listing} />}
      </Loaded>
    </Page>
  )
}

export default function ListingPage({ params }: { params: { id: string } }) {
  return (
    <VerifiedOnly>
      <Listing key={params.id} id={params.id} />
    </VerifiedOnly>
  )
}
