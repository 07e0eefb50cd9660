import { Image } from 'expo-image'
import { stashOf } from '@/services/files'
import { currentAccountId } from '@/services/session'
import { onAccountErased } from '@/services/storage'
import { setActivity, type Upload } from './store'

const stashes = new Map<string, ReturnType<typeof stashOf>>()

/** The signed-in seller's waiting files. */
export function currentStash() {
  const accountId = currentAccountId()
  if (!accountId) throw new Error('Nobody is signed in')
  const stash = stashes.get(accountId) ?? stashOf(accountId)
  stashes.set(accountId, stash)
  return stash
}

export async function showPreview({ id, kind, stashed, mimeType }: Upload) {
  if (kind !== 'photo') return
  const file = await currentStash().open(stashed, mimeType)
  setActivity(id, { previewUri: file?.uri })
}

onAccountErased(async (accountId) => {
  await Promise.all([stashOf(accountId).clear(), Image.clearDiskCache()])
})
