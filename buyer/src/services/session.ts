import type { Credentials, CredentialStore } from '@offmarket/shared/api/client'
import { useSyncExternalStore } from 'react'

const KEY = 'offmarket.buyer.session.v1'
const listeners = new Set<() => void>()

/** Read afresh each time, since another tab may have signed in, renewed or signed out. */
function read(): Credentials | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null') as Credentials | null
}

const signedInId = () => read()?.accountId ?? null

let announcedId = signedInId()
function announce() {
  if (announcedId === signedInId()) return
  announcedId = signedInId()
  listeners.forEach((listener) => listener())
}
window.addEventListener('storage', announce)

export const credentials: CredentialStore = {
  read,
  write(next) {
    localStorage.setItem(KEY, JSON.stringify(next))
    announce()
  },
  expire() {
    localStorage.removeItem(KEY)
    announce()
  },
}

/** Hears of a sign-in, a sign-out or a change of investor, in any tab. */
export function onInvestorChange(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** The signed-in investor's id, or null. */
export const useSignedInId = () => useSyncExternalStore(onInvestorChange, () => announcedId)
