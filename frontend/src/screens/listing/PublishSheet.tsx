import { getMe } from '@offmarket/shared/api/accounts'
import { unreadableFields } from '@offmarket/shared/listings/edits'
import { PUBLISH_REMINDERS } from '@offmarket/shared/listings/publishing'
import { useEffect, useState, type ComponentProps } from 'react'
import { View } from 'react-native'
import { Button, ListRow, Notice, Sheet, SkeletonRows } from '@/components/ui'
import { syncNow, type WorkingCopy } from '@/features/drafts'
import { PublishMailChoice } from '@/features/followers'
import { openShare, useStatusChange } from '@/features/listings'
import { usePendingUploads } from '@/features/media'
import { PublishAudience } from '@/features/visibility'
import { refetchSubjects, useEndpoint } from '@/services/api'
import { useOnline } from '@/services/network'
import { toast } from '@/services/toast'

interface PublishSheetProps {
  copy: WorkingCopy
  onClose(): void
  /** Leaves the screen that the sheet was on, before any sharing starts. */
  onPublished?: () => void
}

function obstacleTo(
  { listing, edit }: WorkingCopy,
  online: boolean,
  uploads: ReturnType<typeof usePendingUploads>,
): ComponentProps<typeof Notice> | undefined {
  if (!online)
    return {
      tone: 'caution',
      message: 'Publishing needs a connection. Your draft is safe on this device.',
    }
  if (edit && (edit.problem || unreadableFields(edit).length > 0))
    return { message: 'Close this and settle the changes that are not saved yet.' }
  if (!listing || edit) return { message: 'Saving your latest changes…' }
  if (listing.coverMediaId) return undefined
  if (uploads.photoCount === 0) return { message: 'Add at least one photo to publish.' }
  if (!uploads.allPhotosFailed) return { message: 'Waiting for the first photo to upload…' }
  return {
    tone: 'bad',
    message: 'Publishing needs a photo, and the upload failed.',
    actions: [{ label: 'Retry', onPress: uploads.retryPhotos }],
  }
}

export function PublishSheet({ copy, onClose, onPublished }: PublishSheetProps) {
  const { id, listing, edit } = copy
  const [unticked, setUnticked] = useState<string[]>([])
  const [quiet, setQuiet] = useState(false)
  const publishing = useStatusChange()
  const sellerType = useEndpoint(getMe).data?.sellerType
  const reminder = sellerType && PUBLISH_REMINDERS[sellerType]
  const online = useOnline()
  const uploads = usePendingUploads(id)
  const obstacle = obstacleTo(copy, online, uploads)

  useEffect(() => {
    const sync = () => void syncNow(id).catch((error: unknown) => toast.failure(error, sync))
    if (online) sync()
  }, [id, online])

  useEffect(() => void refetchSubjects('listings'), [uploads.photoCount])

  if (copy.live) {
    const finish = (next?: typeof openShare) => () => {
      onClose()
      onPublished?.()
      next?.(id)
    }
    return (
      <Sheet
        title="Published"
        onClose={finish()}
        footer={
          <>
            <Button label="Share link" icon="share2" onPress={finish(openShare)} />
            <Button label="Not now" kind="ghost" onPress={finish()} />
          </>
        }
      >
        <Notice
          tone="good"
          title="Your listing is active"
          message="Nobody can search for it, so send its link to the buyers you have in mind."
        />
        <View>
          <ListRow
            icon="badgeCheck"
            title="Buyers need no app"
            subtitle="They sign in by e-mail. Someone new sees nothing until they have been verified."
          />
          <ListRow
            icon="messageCircle"
            title="Their messages come to your Inbox"
            subtitle={
              listing?.visibility === 'private'
                ? 'They see this listing once you answer.'
                : undefined
            }
          />
        </View>
      </Sheet>
    )
  }

  const publish = () =>
    publishing.mutate({
      params: { id },
      body: { status: 'active', quiet, exceptInvestorIds: unticked },
    })

  return (
    <Sheet
      title="Publish this listing"
      description="It never goes on a public listing system."
      onClose={onClose}
      footer={
        <Button
          label="Publish now"
          disabled={Boolean(obstacle)}
          loading={publishing.isPending}
          onPress={publish}
        />
      }
    >
      {obstacle && <Notice tone="muted" {...obstacle} />}
      {/* The audience is asked for only once the server has the visibility that was just chosen. */}
      {listing && !edit ? (
        <PublishAudience listingId={id} unticked={unticked} onChange={setUnticked}>
          <PublishMailChoice listingId={id} unticked={unticked} quiet={quiet} onChange={setQuiet} />
        </PublishAudience>
      ) : (
        online && !edit?.problem && <SkeletonRows />
      )}
      {reminder && <Notice message={reminder} />}
    </Sheet>
  )
}
