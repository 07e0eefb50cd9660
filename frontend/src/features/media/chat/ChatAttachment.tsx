import { ApiError } from '@offmarket/shared/api/errors'
import { getMedia, type Media } from '@offmarket/shared/api/media'
import { fileFacts } from '@offmarket/shared/media/labels'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { IconTile, Text, type IconName } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { cn } from '@/theme'
import { iconOf } from '../components/DocumentRow'
import { MediaImage } from '../components/MediaImage'
import { MediaViewer } from '../components/MediaViewer'
import { VideoPoster } from '../components/VideoPoster'
import { openDocument } from '../links'

const FRAME = 'w-56 max-w-full overflow-hidden rounded-field bg-card'

function FileLine({ icon, title, facts }: { icon: IconName; title: string; facts?: string }) {
  return (
    <View className="flex-row items-center gap-2.5 p-2.5">
      <IconTile name={icon} tone={facts ? 'accent' : 'muted'} size={40} />
      <View className="flex-1">
        <Text variant="small" tone={facts ? 'heading' : 'muted'} strong numberOfLines={2}>
          {title}
        </Text>
        {facts ? <Text variant="caption">{facts}</Text> : null}
      </View>
    </View>
  )
}

function Preview({ file }: { file: Media }) {
  if (file.kind === 'photo') return <MediaImage uri={file.thumbnailUrl} className="flex-1" />
  if (file.kind === 'video') return <VideoPoster video={file} />
  return <FileLine icon={iconOf(file)} title={file.fileName} facts={fileFacts(file)} />
}

/** A message's file, inside its bubble. */
export function ChatAttachment({ mediaId }: { mediaId: string }) {
  const { data: file, error, refetch } = useEndpoint(getMedia, { params: { id: mediaId } })
  const [openId, setOpenId] = useState<string>()

  if (error instanceof ApiError && error.status === 404) {
    return (
      <View className={FRAME}>
        <FileLine icon="ban" title="File removed" />
      </View>
    )
  }
  if (!file) {
    return (
      <Pressable
        role="button"
        aria-label="Load attachment"
        onPress={() => void refetch()}
        className={cn(FRAME, 'active:opacity-70')}
      >
        <FileLine icon="paperclip" title={error ? 'Not loaded. Tap to retry.' : 'Attachment'} />
      </Pressable>
    )
  }
  const isDocument = file.kind === 'document'
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Open ${file.fileName}`}
        onPress={() => (isDocument ? void openDocument(file.id) : setOpenId(file.id))}
        className={cn(FRAME, 'active:opacity-70', !isDocument && 'h-40')}
      >
        <Preview file={file} />
      </Pressable>
      <MediaViewer files={[file]} openId={openId} onClose={() => setOpenId(undefined)} />
    </>
  )
}
