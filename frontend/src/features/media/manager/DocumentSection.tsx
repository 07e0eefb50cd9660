import { MEDIA_LIMITS } from '@offmarket/shared/media/limits'
import { useState } from 'react'
import { Icon, RowGroup, Section } from '@/components/ui'
import { AddFrame } from '../components/AddFrame'
import { DocumentRow } from '../components/DocumentRow'
import { useListingFiles } from '../useListingFiles'
import { DocumentSheet } from './DocumentSheet'
import { Unready } from './Unready'
import { useFileActions, useListing } from './useFileActions'

const { megabytes, perListing } = MEDIA_LIMITS.document

export function DocumentSection({ listingId }: { listingId: string }) {
  const { ready, uploads, unfinished, count, add } = useListingFiles(listingId, 'document')
  const listing = useListing(listingId)
  const { remove } = useFileActions(listingId)
  const [openId, setOpenId] = useState<string>()
  const opened = ready.find(({ id }) => id === openId)

  return (
    <Section
      title={count > 0 ? `Documents · ${count} of ${perListing}` : 'Documents'}
      action={
        count > 0 ? { label: 'Add documents', text: 'Add', icon: 'plus', onPress: add } : undefined
      }
    >
      {count === 0 && (
        <AddFrame
          label="Add documents"
          icon="fileText"
          hint={`PDF, Word, spreadsheet or image, up to ${megabytes} MB.`}
          onPress={add}
        />
      )}
      {ready.length > 0 && (
        <RowGroup>
          {ready.map((file) => (
            <DocumentRow
              key={file.id}
              file={file}
              verb="Manage"
              note={
                listing?.watermark && !file.stampable ? 'Cannot carry the watermark' : undefined
              }
              onPress={() => setOpenId(file.id)}
              action={<Icon name="chevronRight" size={18} />}
            />
          ))}
        </RowGroup>
      )}
      <Unready uploads={uploads} unfinished={unfinished} onRemove={remove} />
      {opened && (
        <DocumentSheet
          file={opened}
          addressWithheld={listing?.addressAudience === 'approved'}
          onDelete={() => remove(opened)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  )
}
