import { getSellerProfile, type SellerProfile } from '@offmarket/shared/api/profile'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import { MapPin } from 'lucide-react'
import { Avatar, Chip, FigureTile, Loaded, Page, Section } from '@/components'
import { VerifiedOnly } from '@/features/account'
import { MessageSellerButton } from '@/features/chat'
import { FollowButton } from '@/features/follow'
import { ListingList } from '@/features/listings'
import { ReviewList } from '@/features/reviews'
import { useEndpoint } from '@/services/api'
import { formatDate } from '@/services/dates'

const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`

function Details({ seller }: { seller: SellerProfile }) {
  const reviewed = seller.reviewCount > 0
  return (
    <>
      <div className="flex items-center gap-4">
        <Avatar name={seller.displayName} photoUrl={seller.photoUrl} size={72} />
        <div className="min-w-0">
          <h1 className="text-title">{seller.displayName}</h1>
          <p className="text-small text-muted">
            {SELLER_TYPE_LABELS[seller.sellerType]} · Since {formatDate(seller.createdAt)}
          </p>
        </div>
      </div>
      {seller.bio && <p className="whitespace-pre-wrap">{seller.bio}</p>}
      <div className="flex flex-wrap gap-2 empty:hidden">
        {seller.markets.map((market) => (
          <Chip key={market} tone="muted" icon={MapPin}>
            {market}
          </Chip>
        ))}
      </div>
      <div className="grid grid-cols-2 gap-2 [&>:last-child:nth-child(odd)]:col-span-2">
        <FigureTile
          label="Rating"
          value={reviewed ? seller.ratingAvg.toFixed(1) : '–'}
          caption={
            reviewed
              ? `${countOf(seller.reviewCount, 'review')} from ${countOf(seller.reviewerCount, 'investor')}`
              : 'No reviews yet'
          }
        />
        <FigureTile
          label="Deals closed"
          value={String(seller.dealsClosed)}
          caption="Reported by the seller"
        />
        <FigureTile
          label="Active listings"
          value={String(seller.activeListingCount)}
          caption="Shared with you"
        />
        {seller.followerCount !== null && (
          <FigureTile
            label="Followers"
            value={String(seller.followerCount)}
            caption="Verified investors"
          />
        )}
      </div>
      <FollowButton sellerId={seller.id} />
      <Section title="Listings">
        <ListingList sellerId={seller.id} />
      </Section>
      {reviewed && (
        <Section title="Reviews">
          <ReviewList sellerId={seller.id} />
        </Section>
      )}
    </>
  )
}

function Seller({ id }: { id: string }) {
  const query = useEndpoint(getSellerProfile, { params: { id } }, { staleTime: 0 })
  return (
    <Page back="/buyer" footer={query.data && <MessageSellerButton sellerId={id} />}>
      <Loaded query={query} what="seller" skeleton={[72, 160, 280]}>
        {(seller) => <Details seller={seller} />}
      </Loaded>
    </Page>
  )
}

export default function SellerPage({ params }: { params: { id: string } }) {
  return (
    <VerifiedOnly>
      <Seller key={params.id} id={params.id} />
    </VerifiedOnly>
  )
}
