/** Writes this release's phone storage: a seller who did one of everything while offline. */
import { blankValues } from '@offmarket/shared/listings/form'
import { act, cleanupAsync } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { useChat } from '@/features/chat/client'
import { useWorkingCopy } from '@/features/drafts/useWorkingCopy'
import { queueUpload } from '@/features/media/uploads/actions'
import { useReminderSetting } from '@/features/tasks/reminders'
import { submitChange } from '@/features/tasks/sync'
import { beginSession, endSession } from '@/services/session'
import { version } from '../../../package.json'
import { mount } from './mount'
import { copyOfStorage, goOffline } from './storage'

test(`writes the phone storage of release ${version}`, async () => {
  const credentials = { accountId: randomUUID(), accessToken: 'sample', refreshToken: 'sample-2' }
  const draft = { id: randomUUID(), title: 'Sample: typed offline', askingPrice: '145,000' }
  const message = { conversationId: randomUUID(), body: 'Sample: queued, 数字 🏠' }
  const halfTyped = 'Sample: half a sent'
  const photo = { fileName: 'front.jpg', bytes: 'sample bytes' }
  const task = {
    id: randomUUID(),
    title: 'Sample: call the inspector',
    sellerId: credentials.accountId,
    listingId: draft.id,
    listingTitle: draft.title,
    notes: null,
    dueAt: new Date().toISOString(),
    remindAt: null,
    status: 'open',
    completedAt: null,
    createdAt: new Date().toISOString(),
  }

  goOffline()
  await beginSession(credentials)
  const blank = blankValues('private')
  const editor = mount(() => useWorkingCopy(draft.id, blank))
  await act(async () => editor.current.type('title', draft.title))
  await act(async () => editor.current.type('askingPrice', draft.askingPrice))

  const chat = mount(useChat).current
  await chat.flush()
  const id = chat.send(message.conversationId, message.body)
  chat.setDraft(message.conversationId, halfTyped)
  await chat.flush()

  const picked = new File(Paths.cache, photo.fileName)
  picked.write(photo.bytes)
  const { uri, size: sizeBytes } = picked
  await queueUpload(
    { type: 'listing', id: draft.id },
    { kind: 'photo', fileName: photo.fileName, mimeType: 'image/jpeg', uri, sizeBytes },
  )
  submitChange({ task })
  useReminderSetting.setState({ enabled: false })

  const holds = { credentials, draft, message: { id, ...message }, halfTyped, photo, task }
  const text = JSON.stringify({ holds, storage: await copyOfStorage() }, null, 2)
  writeFileSync(join(__dirname, `${version}.json`), `${text}\n`)
  await cleanupAsync()
  await endSession('expired')
})
