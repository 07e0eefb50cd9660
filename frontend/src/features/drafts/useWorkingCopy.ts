import { ApiError } from '@offmarket/shared/api/errors'
import { startEdit, withSave, withTyping } from '@offmarket/shared/listings/edits'
import { valuesOf, type FormField, type FormValues } from '@offmarket/shared/listings/form'
import { isLive } from '@offmarket/shared/listings/states'
import { useEffect, useMemo } from 'react'
import { findListed, useListingQuery } from '@/services/listingCache'
import { isOnline } from '@/services/network'
import { toast } from '@/services/toast'
import { keepEdit, readEdit, updateEdit, useEdit } from './store'
import { syncAtNextTick, syncDue, syncNow, syncSoon } from './sync'

async function deliver(id: string, done: string) {
  if (!isOnline()) return toast.info('Saved on this device. It will sync when you are back online.')
  try {
    await syncNow(id)
    if (!readEdit(id)?.problem) toast.success(done)
  } catch (error) {
    toast.failure(error, () => void deliver(id, done))
  }
}

/** A listing with this device's changes laid over it. `blank` lets a new one start from nothing. */
export function useWorkingCopy(id: string, blank?: FormValues) {
  const query = useListingQuery(id)
  const edit = useEdit(id)
  const missing = query.error instanceof ApiError && query.error.status === 404
  const listing = missing ? undefined : (query.data ?? findListed(id))
  const live = listing !== undefined && isLive(listing.status)

  const fallback = edit?.base ?? blank
  const stored = useMemo(() => (listing ? valuesOf(listing) : fallback), [listing, fallback])
  const typed = edit?.typed
  const values = useMemo(() => stored && { ...stored, ...typed }, [stored, typed])

  // News from elsewhere may clash with, or close the door on, what waits here.
  useEffect(() => {
    if (readEdit(id)) syncSoon(id)
  }, [id, listing?.version, listing?.status, missing])

  useEffect(() => syncDue, [])

  const current = (base: FormValues) => readEdit(id) ?? startEdit(id, base, !listing)

  return {
    id,
    query,
    listing,
    edit,
    live,
    values,
    /** Kept on the device at once. A draft's typing also goes to the server at the next tick. */
    type(field: FormField, text: string) {
      if (!stored) return
      keepEdit(withTyping(current(stored), stored, field, text))
      if (!live) syncAtNextTick(id)
    },
    /** Makes a draft of a new listing in which nothing is typed yet. */
    begin() {
      if (listing || !stored) return
      keepEdit(current(stored))
      syncSoon(id)
    },
    save() {
      if (live) updateEdit(id, withSave)
      void deliver(id, live ? 'Changes saved' : 'Draft saved')
    },
  }
}

export type WorkingCopy = ReturnType<typeof useWorkingCopy>
