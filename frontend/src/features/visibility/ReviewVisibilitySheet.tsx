import { previewListingAccess } from '@offmarket/shared/api/audience'
import { VISIBILITY_WORDS, type Visibility } from '@offmarket/shared/vocabulary'
import { Button, Notice, QueryView, Sheet } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { useOnline } from '@/services/network'
import { FRESH } from './parts'
import { ReviewChange } from './ReviewChange'

const WHO_MAY_GAIN: Record<Visibility, string> = {
  private: 'Everyone you have ever answered in chat, about any listing, may gain it.',
  followers: 'Everyone who follows you may gain it, including people you declined in chat.',
  link_only:
    'Everyone who opened a link to it earlier may gain it, including people you declined in chat.',
}

interface ReviewVisibilitySheetProps {
  listingId: string
  visibility: Visibility
  onSave(): void
  onClose(): void
}

/** Names who gains and loses a live listing by a new visibility. Saving needs no connection. */
export function ReviewVisibilitySheet(props: ReviewVisibilitySheetProps) {
  const { listingId, visibility, onSave, onClose } = props
  const change = { visibility }
  const preview = useEndpoint(
    previewListingAccess,
    { params: { id: listingId }, body: change },
    { ...FRESH, persist: false },
  )
  const unreachable = !useOnline() || preview.failureCount > 0
  return (
    <Sheet
      title={`Change to ${VISIBILITY_WORDS[visibility].label}?`}
      onClose={onClose}
      footer={
        <Button label="Save and change" disabled={!preview.data && !unreachable} onPress={onSave} />
      }
    >
      {unreachable ? (
        <Notice
          tone="caution"
          title="Names need a connection"
          message={`${WHO_MAY_GAIN[visibility]} Anyone else loses it once this change is sent.`}
        />
      ) : (
        <QueryView query={preview}>
          {(data) => <ReviewChange change={change} preview={data} />}
        </QueryView>
      )}
    </Sheet>
  )
}
