import type { Media } from '@offmarket/shared/api/media'
import { fileFacts, formatDuration } from '@offmarket/shared/media/labels'
import { MAX_VIDEO_MINUTES, MEDIA_LIMITS } from '@offmarket/shared/media/limits'
import { useState } from 'react'
import { IconButton, IconTile, ListRow, Notice, RowGroup, Section, showMenu } from '@/components/ui'
import { canShrinkVideo } from '@/services/files'
import { AddFrame } from '../components/AddFrame'
import { MediaViewer } from '../components/MediaViewer'
import { useListingFiles } from '../useListingFiles'
import { Unready } from './Unready'
import { moveItems, useFileActions, useListing } from './useFileActions'

const { megabytes, perListing } = MEDIA_LIMITS.video

export function VideoSection({ listingId }: { listingId: string }) {
  const { ready, uploads, unfinished, count, add } = useListingFiles(listingId, 'video')
  const watermarked = useListing(listingId)?.watermark
  const { reorder, remove } = useFileActions(listingId)
  const [openId, setOpenId] = useState<string>()

  const showOptions = (video: Media) =>
    showMenu(video.fileName, [
      ...moveItems(ready, video, reorder),
      { label: 'Delete', icon: 'trash', danger: true, onPress: () => remove(video) },
    ])

  return (
    <Section
      title={count > 0 ? `Videos · ${count} of ${perListing}` : 'Videos'}
      description={watermarked && count > 0 ? 'Videos cannot carry the watermark.' : undefined}
      action={
        count > 0 ? { label: 'Add videos', text: 'Add', icon: 'plus', onPress: add } : undefined
      }
    >
      {count === 0 && (
        <AddFrame
          label="Add videos"
          icon="video"
          hint={`A walk-through of up to ${MAX_VIDEO_MINUTES} minutes and ${megabytes} MB.`}
          onPress={add}
        />
      )}
      {ready.length > 0 && (
        <RowGroup>
          {ready.map((video) => (
            <ListRow
              key={video.id}
              leading={<IconTile name="play" size={44} />}
              title={video.fileName}
              label={`Play ${video.fileName}`}
              subtitle={`${formatDuration(video.durationSeconds ?? 0)} · ${fileFacts(video)}`}
              onPress={() => setOpenId(video.id)}
              action={
                <IconButton
                  label={`Options for ${video.fileName}`}
                  icon="ellipsis"
                  className="-mr-2"
                  onPress={() => showOptions(video)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Unready uploads={uploads} unfinished={unfinished} onRemove={remove} />
      {!canShrinkVideo() && (
        <Notice
          tone="muted"
          message="Videos cannot be reduced to 720p here, so they upload at full size and take longer."
        />
      )}
      <MediaViewer files={ready} openId={openId} onClose={() => setOpenId(undefined)} />
    </Section>
  )
}
