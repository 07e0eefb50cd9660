import { fileLabel } from '@offmarket/shared/media/labels'
import { cancelUpload } from '../uploads/actions'
import { useUploadStore, type Attachment } from '../uploads/store'

function setAttachment(conversationId: string, attachment: Attachment | undefined) {
  const { attachments } = useUploadStore.getState()
  useUploadStore.setState({ attachments: { ...attachments, [conversationId]: attachment } })
}

/** Replaces what the next message carries. A file that was uploaded just for it is deleted. */
export function attach(conversationId: string, attachment: Attachment | undefined) {
  const earlier = useUploadStore.getState().attachments[conversationId]
  setAttachment(conversationId, attachment)
  if (earlier && !earlier.fromListing) cancelUpload(earlier.mediaId)
}

/** The file that a conversation's next message will carry. It waits there if the screen is left. */
export function useChatUpload(conversationId: string) {
  const attachment = useUploadStore(({ attachments }) => attachments[conversationId])
  const uploading = useUploadStore(({ uploads }) =>
    uploads.some(({ id }) => id === attachment?.mediaId),
  )
  return {
    /** Send its `mediaId` only once it is `ready`. */
    attachment: attachment && { ...attachment, label: fileLabel(attachment), ready: !uploading },
    /** Call once the message is in the outbox. */
    markSent: () => setAttachment(conversationId, undefined),
  }
}
