/** Whatever a release left on a phone must open with today's code, without a network. */
import { cleanupAsync, waitFor } from '@testing-library/react-native'
import { readdirSync } from 'node:fs'
import { useChatState } from '@/features/chat/client'
import { useWorkingCopy } from '@/features/drafts/useWorkingCopy'
import { currentStash } from '@/features/media/uploads/stash'
import { allUploads } from '@/features/media/uploads/store'
import { readChanges } from '@/features/tasks/changes'
import { useReminderSetting } from '@/features/tasks/reminders'
import { credentialStore, endSession, restoreSession } from '@/services/session/session'
import { disk } from '../support/fileSystem'
import { mount } from './mount'
import { goOffline, restoreStorage } from './storage'

const releases = readdirSync(__dirname).filter((name) => name.endsWith('.json'))

afterEach(async () => {
  await cleanupAsync()
  await endSession('expired')
})

test.each(releases)('the sign-in and all unsent work in %s come back', async (name) => {
  const { holds, storage } = require(`./${name}`)
  goOffline()
  await restoreStorage(storage)
  await restoreSession()
  expect(credentialStore.read()).toMatchObject(holds.credentials)

  const { id: listingId, ...typed } = holds.draft
  expect(mount(() => useWorkingCopy(listingId)).current.values).toMatchObject(typed)

  const chat = mount(() => useChatState((state) => state))
  await waitFor(() => expect(chat.current.outbox).toMatchObject([holds.message]), {
    timeout: 20_000,
  })
  expect(chat.current.drafts).toEqual({ [holds.message.conversationId]: holds.halfTyped })

  const [upload] = allUploads()
  expect(upload).toMatchObject({ fileName: holds.photo.fileName, to: { id: listingId } })
  const waiting = await currentStash().open(upload.stashed, upload.mimeType)
  expect(disk.get(waiting.uri).toString()).toBe(holds.photo.bytes)

  expect(readChanges()).toMatchObject({ [holds.task.id]: { task: holds.task } })
  expect(useReminderSetting.getState().enabled).toBe(false)
})
