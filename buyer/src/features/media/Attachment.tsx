import { getInvestorMedia } from '@offmarket/shared/api/media'
import { FileX } from 'lucide-react'
import { Button, Skeleton } from '@/components'
import { useEndpoint } from '@/services/api'
import { DocumentRow } from './DocumentRow'
import { Photo } from './Photo'
import { Video } from './Video'

function Content({ mediaId }: { mediaId: string }) {
  const { data: file, error, refetch } = useEndpoint(getInvestorMedia, { params: { id: mediaId } })
  if (file?.kind === 'document') return <DocumentRow file={file} />
  if (file) {
    return (
      <div className="aspect-[4/3]">
        {file.kind === 'video' ? <Video file={file} /> : <Photo file={file} label="Photo" />}
      </div>
    )
  }
  if (!error) return <Skeleton heights={[68]} />
  if (error.retryable)
    return (
      <Button kind="ghost" small onClick={() => refetch()}>
        Load this file again
      </Button>
    )
  return (
    <p className="flex items-center gap-2 p-3 text-small text-muted">
      <FileX size={18} className="shrink-0" /> File removed, or not shared with you
    </p>
  )
}

/** The file that came with a message. */
export function Attachment({ mediaId }: { mediaId: string }) {
  return (
    <div className="w-60 max-w-full overflow-hidden rounded-field bg-raised">
      <Content mediaId={mediaId} />
    </div>
  )
}
