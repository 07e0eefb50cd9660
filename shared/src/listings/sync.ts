import type { ApiClient } from '../api/client'
import { ApiError } from '../api/errors'
import { getListing, saveListing, type Listing } from '../api/listings'
import { fieldsOf, reconcile, withSending, type Edit } from './edits'
import { readableFields, saveBodyOf, type FormValues } from './form'
import { isLive } from './states'

export interface EditKeeper {
  read(id: string): Edit | undefined
  /** Does nothing when the edit has been discarded in the meantime. */
  update(id: string, change: (edit: Edit) => Edit): void
  /** Hears of the server's copy before the edit forgets what that copy holds. */
  received(listing: Listing): void
}

type Api = Pick<ApiClient, 'call'>

/** How often one pass starts over when another device saves between its read and its write. */
const MAX_ROUNDS = 3

const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status

function outgoingValues(edit: Edit, listing: Listing | null): Partial<FormValues> {
  if (!listing) return { ...edit.base, ...edit.typed }
  return isLive(listing.status) ? edit.saved : edit.typed
}

async function storedCopy(api: Api, keeper: EditKeeper, id: string) {
  const edit = keeper.read(id)
  // Should the server have it after all, it refuses a save without a version, and the next round asks.
  if (edit?.isNew && fieldsOf(edit.sent).length === 0) return null
  return api.call(getListing, { params: { id } }).catch((error: unknown) => {
    if (hasStatus(error, 404) && keeper.read(id)?.isNew) return null
    throw error
  })
}

/**
 * Reads before it writes, because a draft may have been published elsewhere, and then must wait
 * for Save like any live listing.
 */
async function syncOnce(api: Api, keeper: EditKeeper, id: string) {
  const params = { id }
  const accept = (listing: Listing) => {
    keeper.received(listing)
    keeper.update(id, (edit) => {
      const next = reconcile(edit, listing)
      if (listing.status !== 'sold') return next
      return { ...next, problem: { kind: 'closed', reason: 'sold' } }
    })
  }

  const listing = await storedCopy(api, keeper, id)
  if (listing) accept(listing)

  const edit = keeper.read(id)
  if (!edit || (listing && edit.problem)) return
  const values = outgoingValues(edit, listing)
  const fields = readableFields(values)
  if (fieldsOf(fields).length === 0) return

  keeper.update(id, (current) => withSending(current, values))
  const body = { ...saveBodyOf(fields), version: listing?.version }
  accept(await api.call(saveListing, { params, body }))
  keeper.update(id, (current) => ({ ...current, sent: {} }))
}

/** Brings one edit and the server together. Rejects when trying again later may help. */
export async function syncEdit(api: Api, keeper: EditKeeper, id: string): Promise<void> {
  const stop = (problem: Edit['problem']) => keeper.update(id, (edit) => ({ ...edit, problem }))

  for (let round = 1; keeper.read(id); round++) {
    try {
      return await syncOnce(api, keeper, id)
    } catch (error) {
      if (hasStatus(error, 404)) return stop({ kind: 'closed', reason: 'deleted' })
      if (hasStatus(error, 400) || hasStatus(error, 403)) {
        return stop({ kind: 'refused', message: error.message })
      }
      if (!hasStatus(error, 409) || round === MAX_ROUNDS) throw error
    }
  }
}
