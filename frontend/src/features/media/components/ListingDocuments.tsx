import { RowGroup, Section, Text } from '@/components/ui'
import { openDocument } from '../links'
import { useListingFiles, useListingMediaQuery } from '../useListingFiles'
import { DocumentRow } from './DocumentRow'
import { UploadRow } from './UploadRow'

export function ListingDocuments({
  listingId,
  onManage,
}: {
  listingId: string
  onManage?: () => void
}) {
  const { ready, uploads } = useListingFiles(listingId, 'document')
  const { isPending } = useListingMediaQuery(listingId)
  const isEmpty = ready.length + uploads.length === 0
  const verb = isEmpty ? 'Add' : 'Manage'
  return (
    <Section
      title="Documents"
      action={onManage && { label: `${verb} documents`, text: verb, onPress: onManage }}
    >
      {isEmpty ? (
        <Text variant="small" tone="muted">
          {isPending
            ? 'Deal sheets and repair estimates show here.'
            : 'No documents yet. Buyers look for a deal sheet and a repair estimate.'}
        </Text>
      ) : (
        <RowGroup>
          {ready.map((file) => (
            <DocumentRow
              key={file.id}
              file={file}
              verb="Open"
              onPress={() => void openDocument(file.id)}
            />
          ))}
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </RowGroup>
      )}
    </Section>
  )
}
