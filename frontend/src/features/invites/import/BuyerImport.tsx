import { LIST_TOO_LARGE, MAX_LIST_BYTES, readBuyerList } from '@offmarket/shared/invites/buyer-list'
import { useState } from 'react'
import {
  Button,
  Card,
  IconTile,
  Notice,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
} from '@/components/ui'
import { pickTextFile } from '@/services/sharing'
import { messageOf } from '@/services/toast'
import { ImportPreview, type ReadList } from './ImportPreview'

export function BuyerImport({ listingId }: { listingId?: string }) {
  const [pasted, setPasted] = useState('')
  const [list, setList] = useState<ReadList>()
  const [problem, setProblem] = useState<{ file?: string; pasted?: string }>({})
  useDiscardGuard(pasted.trim() !== '')

  function read(text: string, fileName?: string) {
    const result = readBuyerList(text)
    if ('refusal' in result)
      return setProblem(fileName ? { file: result.refusal } : { pasted: result.refusal })
    setProblem({})
    setList({ ...result, source: fileName ?? 'Pasted rows' })
  }

  async function chooseFile() {
    try {
      const file = await pickTextFile()
      if (file && file.size > MAX_LIST_BYTES) setProblem({ file: LIST_TOO_LARGE })
      else if (file) read(await file.text(), file.name)
    } catch (error) {
      setProblem({ file: messageOf(error) })
    }
  }

  if (list)
    return (
      <ImportPreview
        list={list}
        listingId={listingId}
        onBack={() => setList(undefined)}
        onImported={() => setPasted('')}
      />
    )
  return (
    <Screen
      title="Import a buyer list"
      backTo="/followers"
      footer={<Button label="Preview" disabled={!pasted.trim()} onPress={() => read(pasted)} />}
    >
      <Text tone="muted">
        {`Each buyer gets a personal link to ${listingId ? 'this listing' : 'your profile'}. We mail nobody: you get a spreadsheet of the links, to send your own way.`}
      </Text>
      <Card className="items-center gap-3 py-6">
        <IconTile name="fileSpreadsheet" />
        <Text variant="small" className="text-center">
          A CSV from Excel, Google Contacts or your CRM, with up to 10,000 rows.
        </Text>
        <Button
          kind="outline"
          size="small"
          icon="upload"
          label="Choose a CSV file"
          onPress={chooseFile}
        />
      </Card>
      {problem.file ? <Notice tone="bad" message={problem.file} /> : null}
      <TextField
        label="Or paste rows"
        placeholder={'Ann Lee, ann@example.com\nBo Diaz, bo@example.com'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        error={problem.pasted}
        value={pasted}
        onChangeText={setPasted}
      />
    </Screen>
  )
}
