import { listInvestorListings, type InvestorListingCard } from '@offmarket/shared/api/access'
import { areaOf } from '@offmarket/shared/listings/area'
import { formatMoney } from '@offmarket/shared/money'
import { House } from 'lucide-react'
import { Link } from 'wouter'
import { Card, EmptyState, Loaded, ShowMore, StandingLine } from '@/components'
import { useEndpointPages } from '@/services/api'
import { FactsLine, StatusChip } from './ListingSummary'

function ListingCard({
  listing,
  withSeller,
}: {
  listing: InvestorListingCard
  withSeller: boolean
}) {
  const place = areaOf({ city: listing.city, region: listing.region })
  return (
    <Link href={`/buyer/listings/${listing.id}`} className="block rounded-card active:opacity-70">
      <Card flush>
        {listing.coverUrl && (
          <img
            src={listing.coverUrl}
            alt=""
            loading="lazy"
            className="aspect-[2/1] w-full bg-raised object-cover"
          />
        )}
        <div className="flex flex-col gap-1 p-4">
          <div className="flex flex-wrap items-center justify-between gap-2">
            <span className="font-mono text-figure font-bold text-heading">
              {formatMoney(listing.askingPrice ?? 0)}
            </span>
            <StatusChip status={listing.status} />
          </div>
          <h3 className="text-subtitle">{listing.title}</h3>
          <p className="text-small text-muted">
            {place} · {listing.sellerName}
          </p>
          <FactsLine listing={listing} />
          {withSeller && (
            <div className="mt-2 border-t border-divider pt-3">
              <StandingLine standing={listing.sellerStanding} />
            </div>
          )}
        </div>
      </Card>
    </Link>
  )
}

/** Every listing that the investor may see, or only one seller's. */
export function ListingList({ sellerId }: { sellerId?: string }) {
  const query = useEndpointPages(listInvestorListings, { query: { sellerId, limit: 20 } })
  return (
    <Loaded query={query} skeleton={[280]}>
      {(listings) => (
        <>
          {listings.length === 0 && (
            <Card>
              <EmptyState icon={House} title="Nothing shared with you yet">
                {sellerId
                  ? 'Listings appear here when this seller shares them with you.'
                  : "Open a seller's invite link. What they share with you appears here."}
              </EmptyState>
            </Card>
          )}
          {listings.map((listing) => (
            <ListingCard key={listing.id} listing={listing} withSeller={!sellerId} />
          ))}
          <ShowMore query={query} />
        </>
      )}
    </Loaded>
  )
}
