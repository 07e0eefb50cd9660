import { View } from 'react-native'
import { IconButton, IconTile, ListRow } from '@/components/ui'
import { UploadRow } from '../components/UploadRow'
import { useUpload } from '../uploads/hooks'
import { attach, useChatUpload } from './attachments'

/** Above the composer: the file that the next message will carry. */
export function PendingAttachment({ conversationId }: { conversationId: string }) {
  const { attachment } = useChatUpload(conversationId)
  const upload = useUpload(attachment?.mediaId)
  if (!attachment) return null
  const detach = () => attach(conversationId, undefined)
  return (
    <View className="rounded-card border border-outline bg-card px-3">
      {upload ? (
        <UploadRow upload={upload} onRemove={detach} />
      ) : (
        <ListRow
          leading={<IconTile name="paperclip" size={44} />}
          title={attachment.fileName}
          subtitle={`${attachment.label} · Ready to send`}
          action={
            <IconButton
              label="Remove attachment"
              icon="x"
              tone="muted"
              className="-mr-2"
              onPress={detach}
            />
          }
        />
      )}
    </View>
  )
}
