import type { Media } from '@offmarket/shared/api/media'
import { MEDIA_LIMITS } from '@offmarket/shared/media/limits'
import { useRef, useState } from 'react'
import Sortable from 'react-native-sortables'
import { FieldError, Section, showMenu, Text } from '@/components/ui'
import { countOf } from '@/services/format'
import { haptics } from '@/services/haptics'
import { useOnline } from '@/services/network'
import { AddFrame } from '../components/AddFrame'
import { MediaViewer } from '../components/MediaViewer'
import { cancelUpload } from '../uploads/actions'
import type { Upload } from '../uploads/store'
import { useListingFiles } from '../useListingFiles'
import { PhotoTile, UploadTile } from './PhotoTiles'
import { Unready } from './Unready'
import { moveItems, useFileActions, useListing } from './useFileActions'

interface ListingPhotosFieldProps {
  /** The listing need not be on the server yet: its photos wait for it. */
  listingId: string
  error?: string
  /** Called when photos have been queued, so that a new draft can be saved. */
  onPick?: () => void
}

const { megabytes, perListing } = MEDIA_LIMITS.photo
const isStored = (tile: Media | Upload): tile is Media => 'uploadState' in tile
const idOf = ({ id }: { id: string }) => id

export function ListingPhotosField({ listingId, error, onPick }: ListingPhotosFieldProps) {
  const { ready, uploads, unfinished, count, add } = useListingFiles(listingId, 'photo', onPick)
  const coverId = useListing(listingId)?.coverMediaId
  const { reorder, makeCover, remove } = useFileActions(listingId)
  const online = useOnline()
  const [openId, setOpenId] = useState<string>()
  // In a browser, letting go of a dragged tile also presses it.
  const dragged = useRef(false)
  const moving = uploads.filter(({ problem }) => !problem)
  const tiles = [...ready, ...moving]

  const showOptions = (photo: Media, number: number) =>
    showMenu(`Photo ${number}`, [
      { label: 'View', icon: 'eye', onPress: () => setOpenId(photo.id) },
      photo.id !== coverId && {
        label: 'Make cover',
        icon: 'star',
        onPress: () => makeCover(photo),
      },
      ...moveItems(ready, photo, reorder),
      { label: 'Delete', icon: 'trash', danger: true, onPress: () => remove(photo) },
    ])

  const offerCancel = ({ id, fileName }: Upload) =>
    showMenu(fileName, [
      { label: 'Cancel upload', icon: 'x', danger: true, onPress: () => cancelUpload(id) },
    ])

  const renderTile = ({ item, index }: { item: Media | Upload; index: number }) =>
    isStored(item) ? (
      <PhotoTile
        photo={item}
        number={index + 1}
        isCover={item.id === coverId}
        onPress={() => !dragged.current && showOptions(item, index + 1)}
      />
    ) : (
      <UploadTile upload={item} onPress={() => offerCancel(item)} />
    )

  const hint =
    moving.length > 0
      ? `${countOf(moving.length, 'photo')} ${online ? 'uploading. You can leave this screen.' : 'will upload when you are back online.'}`
      : ready.length > 1 && 'Hold and drag to reorder. Tap a photo to make it the cover.'

  return (
    <Section
      title={count > 0 ? `Photos · ${count} of ${perListing}` : 'Photos'}
      action={
        tiles.length > 0
          ? { label: 'Add photos', text: 'Add', icon: 'plus', onPress: add }
          : undefined
      }
    >
      {tiles.length === 0 ? (
        <AddFrame
          label="Add photos"
          icon="imagePlus"
          hint={`Up to ${perListing}, ${megabytes} MB each. Their location data is removed.`}
          onPress={add}
        />
      ) : (
        <Sortable.Grid
          columns={3}
          rowGap={8}
          columnGap={8}
          data={tiles}
          keyExtractor={idOf}
          renderItem={renderTile}
          sortEnabled={online && moving.length === 0 && ready.length > 1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => void haptics.tap()}
          onOrderChange={() => (dragged.current = true)}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            setTimeout(() => (dragged.current = false), 100)
            if (fromIndex !== toIndex) reorder(data.map(idOf))
          }}
        />
      )}
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <Unready
        uploads={uploads.filter(({ problem }) => problem)}
        unfinished={unfinished}
        onRemove={remove}
      />
      <FieldError message={error} />
      <MediaViewer files={ready} openId={openId} onClose={() => setOpenId(undefined)} />
    </Section>
  )
}
