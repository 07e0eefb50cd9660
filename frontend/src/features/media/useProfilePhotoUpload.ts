import { removeProfilePhoto } from '@offmarket/shared/api/media'
import { useEndpointMutation } from '@/services/api'
import { pickFiles, type PickSource } from '@/services/files'
import { toast } from '@/services/toast'
import { cancelUpload, queueUpload, retryUpload } from './uploads/actions'
import { isUnsent, usePreviewUri, useUploadsTo } from './uploads/hooks'
import { choosePhotoSource } from './useListingFiles'

const PROFILE = { type: 'profile' } as const

/** The photo takes effect by itself once it is uploaded; there is nothing to save. */
export function useProfilePhotoUpload() {
  const uploads = useUploadsTo(PROFILE)
  const upload = uploads.at(-1)
  const removal = useEndpointMutation(removeProfilePhoto)
  const cancelEarlier = () => uploads.forEach(({ id }) => cancelUpload(id))

  async function pick(source: PickSource) {
    const [file] = await pickFiles(source, 1)
    if (!file) return
    cancelEarlier()
    const { problem } = await queueUpload(PROFILE, file)
    if (problem) toast.error(problem.message)
  }

  return {
    choose: () => choosePhotoSource('Profile photo', pick),
    remove() {
      cancelEarlier()
      removal.mutate({})
    },
    /** The new photo, to show until the server has it. */
    previewUri: usePreviewUri(upload && isUnsent(upload) ? upload : undefined),
    uploading: Boolean(upload && !upload.problem),
    error: upload?.problem?.message,
    /** Present when the upload failed in a way that another try may mend. */
    retry: upload?.problem?.type === 'failed' ? () => retryUpload(upload.id) : undefined,
  }
}
