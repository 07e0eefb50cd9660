import type { Media } from '@offmarket/shared/api/media'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { IconButton, Text } from '@/components/ui'
import { countOf } from '@/services/format'
import { usePendingUploads, useUploadsTo } from '../uploads/hooks'
import { isReady, useListingFiles, useListingMediaQuery } from '../useListingFiles'
import { AddFrame } from './AddFrame'
import { MediaImage } from './MediaImage'
import { MediaViewer } from './MediaViewer'
import { Pager } from './Pager'
import { VideoPoster } from './VideoPoster'

interface ListingGalleryProps {
  listingId: string
  /** Shown first, and at once from the listing's own record while the other files load. */
  cover?: { coverMediaId: string | null; coverUrl: string | null }
  onManage?: () => void
}

export function ListingGallery({ listingId, cover, onManage }: ListingGalleryProps) {
  const query = useListingMediaQuery(listingId)
  const photos = useListingFiles(listingId, 'photo')
  const pending = usePendingUploads(listingId)
  const stuck = useUploadsTo({ type: 'listing', id: listingId }).filter(({ problem }) => problem)
  const [openId, setOpenId] = useState<string>()

  const rank = (file: Media) =>
    file.id === cover?.coverMediaId ? 0 : file.kind === 'photo' ? 1 : 2
  const files = (query.data?.items ?? [])
    .filter((file) => isReady(file) && file.kind !== 'document')
    .sort((a, b) => rank(a) - rank(b))
  const standIn = (query.data ? null : cover?.coverUrl) ?? pending.previewUri
  const status =
    stuck.length > 0
      ? `${countOf(stuck.length, 'file')} not uploaded`
      : pending.count > 0 && `${countOf(pending.count, 'file')} to upload`

  if (files.length === 0 && !standIn && !status && !query.isLoading && onManage) {
    return (
      <AddFrame
        label="Add photos"
        icon="imagePlus"
        hint="A listing needs one photo to be published."
        onPress={photos.add}
        className="min-h-40"
      />
    )
  }

  const renderFile = (file: Media, index: number) => (
    <Pressable
      role="button"
      aria-label={`${file.kind === 'video' ? 'Play video' : 'View photo'} ${index + 1} of ${files.length}`}
      onPress={() => setOpenId(file.id)}
      className="flex-1 active:opacity-80"
    >
      {file.kind === 'video' ? (
        <VideoPoster video={file} />
      ) : (
        <MediaImage uri={file.imageUrl} thumbnailUri={file.thumbnailUrl} className="flex-1" />
      )}
    </Pressable>
  )

  return (
    <View className="aspect-[3/2] overflow-hidden rounded-card border border-outline bg-raised">
      {files.length > 0 ? (
        <Pager items={files} renderItem={renderFile} className="flex-1" />
      ) : (
        <MediaImage uri={standIn} className="flex-1" />
      )}
      {status ? (
        <View className="absolute bottom-3 left-3 rounded-full bg-scrim/70 px-3 py-1">
          <Text variant="caption" tone="on-scrim">
            {status}
          </Text>
        </View>
      ) : null}
      {onManage && (
        <IconButton
          label="Manage photos and videos"
          icon="images"
          tone="on-scrim"
          className="absolute bottom-2 right-2 bg-scrim/60"
          onPress={onManage}
        />
      )}
      <MediaViewer files={files} openId={openId} onClose={() => setOpenId(undefined)} />
    </View>
  )
}
