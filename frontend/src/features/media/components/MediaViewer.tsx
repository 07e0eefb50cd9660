import type { Media } from '@offmarket/shared/api/media'
import { Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui'
import { MediaImage } from './MediaImage'
import { Pager } from './Pager'
import { VideoPlayer } from './VideoPlayer'

interface MediaViewerProps {
  files: Media[]
  /** The file to open at. Without one the viewer is closed. */
  openId: string | undefined
  onClose: () => void
}

/** Photos and videos on the whole screen. */
export function MediaViewer({ files, openId, onClose }: MediaViewerProps) {
  const insets = useSafeAreaInsets()
  const startAt = files.findIndex(({ id }) => id === openId)
  if (startAt < 0) return null

  function renderFile(file: Media, index: number, isShown: boolean) {
    if (file.kind === 'video') return isShown && <VideoPlayer mediaId={file.id} />
    return (
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
        <MediaImage
          uri={file.imageUrl}
          thumbnailUri={file.thumbnailUrl}
          label={`Photo ${index + 1} of ${files.length}`}
          fit="contain"
          className="flex-1 bg-transparent"
        />
      </ScrollView>
    )
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photos and videos"
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="items-end px-2 py-1">
          <IconButton label="Close" icon="x" tone="on-scrim" onPress={onClose} />
        </View>
        <Pager items={files} startAt={startAt} renderItem={renderFile} className="flex-1" />
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
