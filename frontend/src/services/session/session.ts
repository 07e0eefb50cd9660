import type { Credentials, CredentialStore } from '@offmarket/shared/api/client'
import { create } from 'zustand'
import { closeQueryCache, openQueryCache } from '../queryCache'
import { eraseAccountData, openAccountStores } from '../storage/accountStores'
import { onWriteInOtherTab } from '../storage/otherTabs'
import { toast } from '../toast'
import { vault } from './vault'

type SessionEnding = 'signedOut' | 'expired' | 'deleted'

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn'
  /** The seller's id while signed in. */
  accountId: string | null
  endedBy: SessionEnding | null
}

const FORMAT_VERSION = 1
const LOADING: SessionState = { status: 'loading', accountId: null, endedBy: null }

export const useSession = create<SessionState>(() => LOADING)

function readVault(): Credentials | null {
  const stored: (Credentials & { version: number }) | null = JSON.parse(vault.read() ?? 'null')
  return stored?.version === FORMAT_VERSION ? stored : null
}

const writeVault = (credentials: Credentials) =>
  vault.write(JSON.stringify({ ...credentials, version: FORMAT_VERSION }))

async function enter(accountId: string) {
  if (useSession.getState().accountId === accountId) return
  useSession.setState(LOADING)
  toast.dismissAll()
  await Promise.all([openAccountStores(accountId), openQueryCache(accountId)])
  if (readVault()?.accountId === accountId) useSession.setState({ status: 'signedIn', accountId })
}

async function leave(endedBy: SessionEnding | null) {
  useSession.setState({ status: 'signedOut', accountId: null, endedBy })
  toast.dismissAll()
  await closeQueryCache()
}

async function followVault() {
  const stored = readVault()
  if (stored) await enter(stored.accountId)
  else if (useSession.getState().status !== 'signedOut') await leave(null)
}

export async function restoreSession() {
  await vault.load()
  await followVault()
}

export async function beginSession(credentials: Credentials) {
  await writeVault(credentials)
  await enter(credentials.accountId)
}

/** Unsent work stays on the device for the account's next sign-in. */
export async function endSession(ending: SessionEnding) {
  await Promise.all([vault.write(null), leave(ending)])
}

/** Takes the id, since the server's ending of the sign-in may have arrived before its answer. */
export async function forgetDeletedAccount(accountId: string) {
  await endSession('deleted')
  await eraseAccountData(accountId)
}

export const currentRefreshToken = () => readVault()?.refreshToken

export const credentialStore: CredentialStore = {
  read() {
    // Another tab may have signed in as someone else a moment before this tab hears of it.
    const stored = readVault()
    return stored?.accountId === useSession.getState().accountId ? stored : null
  },
  write: writeVault,
  expire: () => void endSession('expired'),
  exclusively: vault.exclusively,
}

onWriteInOtherTab((key) => {
  if (key === 'offmarket.session') void followVault()
})
