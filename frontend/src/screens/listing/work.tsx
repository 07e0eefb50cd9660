/** Where a listing's unsent text and its unsent files are handled as one. */
import { router } from 'expo-router'
import { discardEdit, EditNotice, type WorkingCopy } from '@/features/drafts'
import { useDeleteListing } from '@/features/listings'
import { discardUploads, moveUploads } from '@/features/media'
import { HOME } from '@/services/navigation'

function leaveForGood(id: string) {
  router.dismissTo(HOME)
  discardEdit(id)
  void discardUploads(id)
}

export function useListingRemoval({ id, listing }: WorkingCopy) {
  const remove = useDeleteListing(id, () => leaveForGood(id))
  return () => remove({ isStored: listing !== undefined })
}

export function WorkNotice({ copy, onReview }: { copy: WorkingCopy; onReview?: () => void }) {
  const { id, listing, edit, live } = copy
  function continueAs(draftId: string) {
    void moveUploads(id, draftId)
    router.replace(`/listing/${draftId}/edit`)
  }
  return (
    <EditNotice
      edit={edit}
      live={live}
      onReview={onReview}
      onNewDraft={continueAs}
      onDiscarded={listing ? undefined : () => leaveForGood(id)}
    />
  )
}
