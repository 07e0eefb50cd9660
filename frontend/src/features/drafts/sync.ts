import { syncEdit, type EditKeeper } from '@offmarket/shared/listings/sync'
import { useEffect } from 'react'
import { api, refetchSubjects } from '@/services/api'
import { onAppActiveChange } from '@/services/appState'
import { rememberListing } from '@/services/listingCache'
import { isOnline, onNetworkChange } from '@/services/network'
import { currentAccountId } from '@/services/session'
import { useUnsentWork } from '@/services/unsentWork'
import { readEdit, updateEdit, useEdits } from './store'

const SYNC_EVERY_MS = 5000

const due = new Set<string>()
const running = new Map<string, Promise<void>>()
let announceCreated: (() => void) | undefined

function keeperFor(accountId: string | null): EditKeeper {
  const isCurrent = () => accountId !== null && currentAccountId() === accountId
  return {
    read: (id) => (isCurrent() ? readEdit(id) : undefined),
    update(id, change) {
      if (isCurrent()) updateEdit(id, change)
    },
    received(listing) {
      if (!isCurrent()) return
      const isNew = readEdit(listing.id)?.isNew
      rememberListing(listing, { isNew })
      if (!isNew) return
      void refetchSubjects('listings', 'media', 'access')
      announceCreated?.()
    },
  }
}

/** One listing's passes run in turn. A failed pass is repeated at the next tick. */
export function syncNow(id: string): Promise<void> {
  const keeper = keeperFor(currentAccountId())
  const run = () => syncEdit(api, keeper, id)
  due.delete(id)
  const pass = running.get(id)?.then(run, run) ?? run()
  running.set(id, pass)
  void pass.catch(() => due.add(id)).finally(() => running.get(id) === pass && running.delete(id))
  return pass
}

export function syncAtNextTick(id: string) {
  due.add(id)
}

export function syncDue() {
  if (!isOnline()) return
  for (const id of [...due]) if (!running.has(id)) void syncNow(id)
}

export function syncSoon(id: string) {
  syncAtNextTick(id)
  syncDue()
}

function syncEverything() {
  Object.keys(useEdits.getState().edits).forEach(syncAtNextTick)
  syncDue()
}

/** Mounted once, for as long as an account is signed in. */
export function useDraftSync(onCreated: () => void) {
  useUnsentWork(
    'listing edit',
    useEdits(({ edits }) => Object.keys(edits).length),
  )

  useEffect(() => {
    announceCreated = onCreated
    syncEverything()
    const ticks = setInterval(syncDue, SYNC_EVERY_MS)
    const stops = [onNetworkChange(syncEverything), onAppActiveChange(syncEverything)]
    return () => {
      clearInterval(ticks)
      stops.forEach((stop) => stop())
      due.clear()
    }
  }, [onCreated])
}
