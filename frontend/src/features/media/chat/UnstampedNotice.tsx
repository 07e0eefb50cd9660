import type { Conversation } from '@offmarket/shared/api/conversations'
import { getListing } from '@offmarket/shared/api/listings'
import { getMedia } from '@offmarket/shared/api/media'
import { Notice } from '@/components/ui'
import { useEndpoint } from '@/services/api'
import { findListed } from '@/services/listingCache'
import { useUpload } from '../uploads/hooks'
import type { Upload } from '../uploads/store'

const UNSTAMPED = 'This file cannot carry the watermark, so they get it as it is.'
const MAYBE_UNSTAMPED = 'If this PDF is locked, they get it without the watermark.'

/** Only the server can look inside a PDF, and the message may be sent before it has. */
function warningBeforeUpload({ mimeType, problem }: Upload) {
  if (problem || mimeType.startsWith('image/')) return undefined
  return mimeType === 'application/pdf' ? MAYBE_UNSTAMPED : UNSTAMPED
}

interface UnstampedNoticeProps {
  conversation: Pick<Conversation, 'listingId' | 'listingRemoved'>
  mediaId: string | undefined
}

/** Warns, where a conversation's files are watermarked, that the attached one would not be. */
export function UnstampedNotice({ conversation, mediaId }: UnstampedNoticeProps) {
  const { listingId, listingRemoved } = conversation
  const upload = useUpload(mediaId)
  const listing = useEndpoint(
    getListing,
    { params: { id: listingId ?? '' } },
    { enabled: Boolean(listingId), placeholder: findListed(listingId ?? '') },
  )
  // Offline the setting may be unknown, and a needless warning costs less than a missing one.
  const watermarked = listingId ? listing.data?.watermark !== false : listingRemoved
  const file = useEndpoint(
    getMedia,
    { params: { id: mediaId ?? '' } },
    { enabled: Boolean(mediaId) && watermarked && !upload },
  )
  const warning = upload ? warningBeforeUpload(upload) : file.data?.stampable === false && UNSTAMPED
  return watermarked && warning ? <Notice tone="caution" message={warning} /> : null
}
