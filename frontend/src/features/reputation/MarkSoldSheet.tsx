import { changeListingStatus, type Listing } from '@offmarket/shared/api/listings'
import { Button, Sheet, Text } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { rememberListing } from '@/services/listingCache'
import { toast } from '@/services/toast'

export function MarkSoldSheet({ listing, onClose }: { listing: Listing; onClose(): void }) {
  const sale = useEndpointMutation(changeListingStatus, {
    invalidates: ['account', 'reputation', 'access', 'invites'],
    onSuccess(sold) {
      rememberListing(sold)
      onClose()
      toast.success('Marked as sold')
    },
  })
  const sell = () => sale.mutate({ params: { id: listing.id }, body: { status: 'sold' } })

  return (
    <Sheet
      title="Mark as sold?"
      onClose={onClose}
      footer={<Button label="Confirm sale" loading={sale.isPending} onPress={sell} />}
    >
      <Text>
        Sold is final. The listing can no longer be edited or deleted, and it counts as a closed
        deal on your profile.
      </Text>
    </Sheet>
  )
}
