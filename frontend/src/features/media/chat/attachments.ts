import type { UploadQueue } from '@offmarket/shared/chat/uploads'
import { fileLabel } from '@offmarket/shared/media/labels'
import { cancelUpload, retryUpload } from '../uploads/actions'
import { useUpload } from '../uploads/hooks'
import { findUpload, useUploadStore, type Attachment } from '../uploads/store'

/** For messages that are sent before their file has uploaded. */
export const chatUploads: UploadQueue = {
  find: findUpload,
  retry: retryUpload,
  cancel: cancelUpload,
  subscribe: useUploadStore.subscribe,
}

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
  const upload = useUpload(attachment?.mediaId)
  return {
    attachment: attachment && {
      ...attachment,
      label: fileLabel(attachment),
      uploading: upload !== undefined,
      failed: upload?.problem !== undefined,
    },
    /** Call once the message is in the outbox. */
    markSent: () => setAttachment(conversationId, undefined),
  }
}
