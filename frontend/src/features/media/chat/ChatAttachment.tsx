import { ApiError } from '@offmarket/shared/api/errors'
import { getMedia, type Media } from '@offmarket/shared/api/media'
import { fileFacts } from '@offmarket/shared/media/labels'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { IconTile, ProgressBar, Text, type IconName } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { cn } from '@/theme'
import { iconOf } from '../components/DocumentRow'
import { MediaImage } from '../components/MediaImage'
import { MediaViewer } from '../components/MediaViewer'
import { useUploadStatus } from '../components/UploadRow'
import { VideoPoster } from '../components/VideoPoster'
import { openDocument } from '../links'
import { useUpload } from '../uploads/hooks'
import type { Upload } from '../uploads/store'

const FRAME = 'overflow-hidden rounded-field bg-card'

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

function FileOnItsWay({ upload }: { upload: Upload }) {
  const { fileName, problem } = upload
  const { words, fraction } = useUploadStatus(upload)
  return (
    <View className={FRAME}>
      <FileLine icon="cloudUpload" title={fileName} facts={problem ? undefined : words} />
      {!problem && (
        <View className="px-2.5 pb-2.5">
          <ProgressBar label={`Upload of ${fileName}`} value={fraction} />
        </View>
      )}
    </View>
  )
}

function StoredFile({ mediaId }: { mediaId: string }) {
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

/** A message's file, inside its bubble. */
export function ChatAttachment({ mediaId }: { mediaId: string }) {
  const upload = useUpload(mediaId)
  return upload ? <FileOnItsWay upload={upload} /> : <StoredFile mediaId={mediaId} />
}
