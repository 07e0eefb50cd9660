import type { Media } from '@offmarket/shared/api/media'
import { fileLabel } from '@offmarket/shared/media/labels'
import type { DocType } from '@offmarket/shared/vocabulary'
import { useState } from 'react'
import { EmptyState, IconButton, QueryView, RowGroup, Sheet, showMenu } from '@/components/ui'
import { pickFiles, type PickSource } from '@/services/files'
import { DocumentRow } from '../components/DocumentRow'
import { queueUpload } from '../uploads/actions'
import { chooseDocType, choosePhotoSource, isReady, useListingMediaQuery } from '../useListingFiles'
import { attach } from './attachments'

interface ChooserProps {
  listingId: string
  onChoose: (file: Media) => void
  onClose: () => void
}

function ListingDocumentSheet({ listingId, onChoose, onClose }: ChooserProps) {
  const query = useListingMediaQuery(listingId)
  return (
    <Sheet
      title="Listing documents"
      description="Sending one opens it to this investor for as long as they see the listing."
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ items }) => {
          const documents = items.filter((file) => file.kind === 'document' && isReady(file))
          return documents.length === 0 ? (
            <EmptyState
              icon="fileText"
              title="No documents yet"
              message="Add them on the listing, or attach a new document here."
            />
          ) : (
            <RowGroup>
              {documents.map((file) => (
                <DocumentRow
                  key={file.id}
                  file={file}
                  verb="Attach"
                  onPress={() => onChoose(file)}
                />
              ))}
            </RowGroup>
          )
        }}
      </QueryView>
    </Sheet>
  )
}

interface AttachButtonProps {
  conversationId: string
  listingId: string | null
  /** Gets the file's type, such as "Deal sheet", to prefill an empty composer with. */
  onAttach?: (label: string) => void
  disabled?: boolean
}

export function AttachButton({ conversationId, listingId, onAttach, disabled }: AttachButtonProps) {
  const [choosing, setChoosing] = useState(false)

  function choose(
    file: Pick<Media, 'id' | 'kind' | 'fileName'> & { docType?: DocType | null },
    fromListing: boolean,
  ) {
    const { id: mediaId, kind, docType, fileName } = file
    attach(conversationId, { mediaId, kind, docType, fileName, fromListing })
    onAttach?.(fileLabel(file))
    setChoosing(false)
  }

  async function pick(source: PickSource, docType?: DocType) {
    const [file] = await pickFiles(source, 1)
    if (file)
      choose(await queueUpload({ type: 'conversation', id: conversationId }, file, docType), false)
  }

  const showSources = () =>
    showMenu('Attach', [
      listingId !== null && {
        label: 'Listing document',
        icon: 'house',
        onPress: () => setChoosing(true),
      },
      { label: 'Photo', icon: 'image', onPress: () => choosePhotoSource('Attach a photo', pick) },
      { label: 'Video', icon: 'video', onPress: () => pick('video') },
      {
        label: 'New document',
        icon: 'fileText',
        onPress: () => chooseDocType((docType) => pick('document', docType)),
      },
    ])

  return (
    <>
      <IconButton
        label="Attach a file"
        icon="paperclip"
        tone="muted"
        disabled={disabled}
        onPress={showSources}
      />
      {choosing && listingId && (
        <ListingDocumentSheet
          listingId={listingId}
          onChoose={(file) => choose(file, true)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}
