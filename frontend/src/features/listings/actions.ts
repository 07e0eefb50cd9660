import { changeListingStatus, deleteListing, type Listing } from '@offmarket/shared/api/listings'
import type { ListingAction } from '@offmarket/shared/listings/states'
import type { ListingStatus } from '@offmarket/shared/vocabulary'
import { confirm, type IconName } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { haptics } from '@/services/haptics'
import { forgetListing, rememberListing } from '@/services/listingCache'
import { toast } from '@/services/toast'

export const ACTIONS: Record<
  ListingAction,
  { label: string; icon: IconName; description: string }
> = {
  publish: { label: 'Publish', icon: 'send', description: 'Offer it to the investors you choose.' },
  mark_under_contract: {
    label: 'Mark under contract',
    icon: 'pencil',
    description: 'A buyer has signed.',
  },
  reactivate: { label: 'Back to active', icon: 'undo2', description: 'The contract fell through.' },
  mark_sold: {
    label: 'Mark sold',
    icon: 'circleCheck',
    description: 'The deal has closed. This is final.',
  },
  withdraw: {
    label: 'Withdraw',
    icon: 'archive',
    description: 'Hide it from everyone and end its links.',
  },
  relist: {
    label: 'Relist',
    icon: 'undo2',
    description: 'Make it a draft that you can publish again.',
  },
}

export const STATUS_MEANINGS: Record<ListingStatus, string> = {
  draft: 'Only you can see a draft.',
  active: 'On offer, and never on a public listing system.',
  under_contract: 'A buyer has signed. Those who could see it still do.',
  sold: 'Closed, and counted on your profile.',
  withdrawn: 'Hidden from everyone. Relist it or delete it.',
}

export function useStatusChange(onChanged?: (listing: Listing) => void) {
  return useEndpointMutation(changeListingStatus, {
    invalidates: ['access', 'invites', 'account', 'reputation'],
    onSuccess(listing) {
      rememberListing(listing)
      void haptics.success()
      onChanged?.(listing)
    },
  })
}

/** Returns the function that asks, then deletes. `isStored` is false for a draft only on this device. */
export function useDeleteListing(id: string, onDeleted: () => void) {
  function finish() {
    forgetListing(id)
    onDeleted()
    toast.success('Listing deleted')
  }
  const deletion = useEndpointMutation(deleteListing, {
    invalidates: ['conversations', 'tasks', 'invites'],
    onSuccess: finish,
  })

  return async ({ isStored }: { isStored: boolean }) => {
    const agreed = await confirm({
      title: 'Delete this listing?',
      message: isStored
        ? 'Its photos, videos and documents are deleted for good. Conversations keep their history, labelled “listing removed”, and its files show there as “file removed”.'
        : 'It is only on this device, and cannot be brought back.',
      confirmLabel: 'Delete',
      danger: true,
    })
    if (!agreed) return
    if (isStored) deletion.mutate({ params: { id } })
    else finish()
  }
}
