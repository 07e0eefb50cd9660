import type { Media } from '@offmarket/shared/api/media'
import { Pressable, View } from 'react-native'
import { Icon, ProgressBar, Text } from '@/components/ui'
import { cn } from '@/theme'
import { MediaImage } from '../components/MediaImage'
import { useUploadStatus } from '../components/UploadRow'
import type { Upload } from '../uploads/store'

const TILE = 'aspect-square overflow-hidden rounded-field active:opacity-70'

interface PhotoTileProps {
  photo: Media
  number: number
  isCover: boolean
  onPress: () => void
}

export function PhotoTile({ photo, number, isCover, onPress }: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Photo ${number}${isCover ? ', cover' : ''}`}
      onPress={onPress}
      className={TILE}
    >
      {/* A browser would drag the picture itself instead of the tile. */}
      <MediaImage uri={photo.thumbnailUrl} className="pointer-events-none flex-1" />
      {isCover && (
        <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-accent px-2 py-0.5">
          <Icon name="star" tone="on-accent" size={10} filled />
          <Text variant="label" tone="on-accent" maxFontSizeMultiplier={1.2}>
            Cover
          </Text>
        </View>
      )}
    </Pressable>
  )
}

export function UploadTile({ upload, onPress }: { upload: Upload; onPress: () => void }) {
  const { words, fraction, previewUri, moving } = useUploadStatus(upload)
  return (
    <Pressable
      role="button"
      aria-label={`${upload.fileName}: ${words}`}
      onPress={onPress}
      className={cn(TILE, 'bg-scrim')}
    >
      <MediaImage uri={previewUri} className="pointer-events-none flex-1 opacity-40" />
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={moving ? 'cloudUpload' : 'clock'} tone="on-scrim" size={24} />
      </View>
      <View className="absolute inset-x-2 bottom-2">
        <ProgressBar label={`Upload of ${upload.fileName}`} value={fraction} />
      </View>
    </Pressable>
  )
}
