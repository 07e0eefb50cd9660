import type { Media } from '@offmarket/shared/api/media'
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui'
import { UploadRow } from '../components/UploadRow'
import { retryUpload } from '../uploads/actions'
import type { Upload } from '../uploads/store'

interface UnreadyProps {
  uploads: Upload[]
  unfinished: Media[]
  onRemove: (file: Media) => unknown
}

/** Files that are on their way, or stuck. */
export function Unready({ uploads, unfinished, onRemove }: UnreadyProps) {
  if (uploads.length + unfinished.length === 0) return null
  const failed = uploads.filter(({ problem }) => problem?.type === 'failed')
  return (
    <>
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {unfinished.map((file) => (
          <ListRow
            key={file.id}
            icon="cloudOff"
            title={file.fileName}
            subtitle="Not finished on the device that started it"
            action={
              <IconButton
                label={`Remove ${file.fileName}`}
                icon="x"
                tone="muted"
                className="-mr-2"
                onPress={() => onRemove(file)}
              />
            }
          />
        ))}
      </RowGroup>
      {failed.length > 1 && (
        <Button
          label={`Retry all ${failed.length}`}
          kind="outline"
          size="small"
          icon="refreshCw"
          onPress={() => failed.forEach(({ id }) => retryUpload(id))}
        />
      )}
    </>
  )
}
