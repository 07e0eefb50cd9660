import { changeListingStatus, type Listing } from '@offmarket/shared/api/listings'
import { useEndpointMutation } from '@/services/api'
import { haptics } from '@/services/haptics'
import { rememberListing } from '@/services/listingCache'
import { toast } from '@/services/toast'
import { BuyerSheet } from './BuyerSheet'

export function MarkSoldSheet({ listing, onClose }: { listing: Listing; onClose(): void }) {
  const sale = useEndpointMutation(changeListingStatus, {
    invalidates: ['account', 'reputation', 'access', 'invites'],
    onSuccess(sold) {
      rememberListing(sold)
      onClose()
      void haptics.success()
      toast.success('Marked as sold')
    },
  })
  return (
    <BuyerSheet
      listingId={listing.id}
      title="Mark as sold?"
      description="Sold is final. The listing can no longer be edited or deleted, and it counts as a closed deal on your profile."
      submitLabel="Confirm sale"
      initial={{ buyer: null, buyerOnly: false }}
      saving={sale.isPending}
      onSubmit={(choice) =>
        sale.mutate({ params: { id: listing.id }, body: { status: 'sold', ...choice } })
      }
      onClose={onClose}
    />
  )
}
