import { getSellerProfile, type SellerProfile } from '@offmarket/shared/api/profile'
import { SELLER_TYPE_LABELS } from '@offmarket/shared/vocabulary'
import { MapPin } from 'lucide-react'
import { Avatar, Chip, FigureTile, Loaded, Page, Section } from '@/components'
import { VerifiedOnly } from '@/features/account'
import { MessageSellerButton } from '@/features/chat'
import { FollowButton } from '@/features/follow'
import { ListingList } from '@/features/listings'
import { LevelChip, MonthChart, ReputationFigures, StarBars } from '@/features/reputation'
import { PurchasePrompts, ReviewList } from '@/features/reviews'
import { useEndpoint } from '@/services/api'

function Details({ seller }: { seller: SellerProfile }) {
  const reviewed = seller.reviewCount > 0
  return (
    <>
      <div className="flex flex-wrap items-center gap-x-4 gap-y-2">
        <Avatar name={seller.displayName} photoUrl={seller.photoUrl} size={72} />
        <div className="flex max-w-full flex-1 flex-col gap-1 break-words">
          <h1 className="text-title">{seller.displayName}</h1>
          <p className="text-small text-muted">{SELLER_TYPE_LABELS[seller.sellerType]}</p>
          <LevelChip level={seller.level} />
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
      <PurchasePrompts sellerId={seller.id} />
      <ReputationFigures reputation={seller}>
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
      </ReputationFigures>
      <FollowButton sellerId={seller.id} />
      <Section title="Listings">
        <ListingList sellerId={seller.id} />
      </Section>
      {seller.months.some(({ reviews, deals }) => reviews + deals > 0) && (
        <Section title="Last 12 months">
          <MonthChart months={seller.months} />
        </Section>
      )}
      {reviewed && (
        <Section title="Reviews">
          <StarBars reputation={seller} />
          <ReviewList seller={seller} />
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
