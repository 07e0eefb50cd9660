import { updateMedia, type Media } from '@offmarket/shared/api/media'
import { fileFacts } from '@offmarket/shared/media/labels'
import { DOC_TYPE_LABELS, FILE_AUDIENCES, type FileAudience } from '@offmarket/shared/vocabulary'
import { Button, ButtonRow, Choice, Notice, optionsOf, Sheet } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { rememberFile } from '../cache'
import { AUDIENCE_LOOKS } from '../components/DocumentRow'
import { openDocument } from '../links'

const MEANINGS: Record<FileAudience, string> = {
  audience: 'It shows on the listing for all of them.',
  approved: 'Those whose request you approve on this listing.',
  seller: 'And anyone you send it to in a chat.',
}

const AUDIENCES = FILE_AUDIENCES.map((value) => ({
  value,
  label: AUDIENCE_LOOKS[value].label,
  icon: AUDIENCE_LOOKS[value].icon,
  description: MEANINGS[value],
}))

const TYPES = optionsOf({ ...DOC_TYPE_LABELS, other: 'Other' })

interface DocumentSheetProps {
  file: Media
  addressWithheld: boolean
  onDelete: () => unknown
  onClose: () => void
}

/** Each choice is saved as it is made. */
export function DocumentSheet({ file, addressWithheld, onDelete, onClose }: DocumentSheetProps) {
  const update = useEndpointMutation(updateMedia, {
    invalidates: ['access'],
    onSuccess: rememberFile,
  })
  const params = { id: file.id }
  const { docType, audience } = { ...file, ...(update.isPending && update.variables.body) }

  return (
    <Sheet
      title={file.fileName}
      description={fileFacts(file)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Delete" kind="danger" icon="trash" className="grow" onPress={onDelete} />
          <Button
            label="Open"
            kind="outline"
            icon="download"
            className="grow"
            onPress={() => openDocument(file.id)}
          />
        </ButtonRow>
      }
    >
      <Choice
        label="Type"
        options={TYPES}
        value={docType ?? 'other'}
        onChange={(docType) => update.mutate({ params, body: { docType } })}
      />
      <Choice
        label="Who can open it"
        look="cards"
        options={AUDIENCES}
        value={audience}
        onChange={(audience) => update.mutate({ params, body: { audience } })}
      />
      {addressWithheld && audience === 'audience' && (
        <Notice
          tone="caution"
          message="You withhold this listing's address. If the document prints it, everyone who sees the listing can read it there."
        />
      )}
    </Sheet>
  )
}
