import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StateCreator } from 'zustand'
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware'
import { toast } from '../toast'
import { accountPrefix, keysUnder } from './accountStorage'
import { onWriteInOtherTab } from './otherTabs'

interface OpenAccount {
  prefix: string
  /** Every store's saved text by name, read up front so that stores are filled without a wait. */
  saved: Map<string, string>
}

// It stays open after a sign-in ends, so that a closing editor still saves to its own account.
let open: OpenAccount | null = null
const stores = new Map<string, { reset(): void; load(): void }>()
const erasers = new Set<(accountId: string) => void | Promise<void>>()

const storage = {
  getItem: (name: string) => open?.saved.get(name) ?? null,
  async setItem(name: string, text: string) {
    if (!open || open.saved.get(name) === text) return
    const { prefix, saved } = open
    saved.set(name, text)
    await AsyncStorage.setItem(prefix + name, text).catch(() => {
      saved.delete(name)
      toast.error(
        'This device has no room to save your work. Free some space and keep the app open.',
      )
    })
  },
  removeItem(name: string) {
    if (open?.saved.delete(name)) return AsyncStorage.removeItem(open.prefix + name)
  },
}

type StoreOptions<State, Saved> = Pick<PersistOptions<State, Saved>, 'partialize' | 'migrate'> & {
  name: string
  version: number
}

/**
 * A Zustand store that is saved on the device for the signed-in account. It is filled before any
 * signed-in screen shows, outlives an ended sign-in, is emptied before another account opens, and
 * follows what other browser tabs save.
 */
export function createAccountStore<State, Saved = State>(
  creator: StateCreator<State, [['zustand/persist', unknown]]>,
  options: StoreOptions<State, Saved>,
) {
  const store = create<State>()(
    persist(creator, { ...options, storage: createJSONStorage<Saved>(() => storage) }),
  )
  stores.set(options.name, {
    reset: () => store.setState(store.getInitialState(), true),
    load: () => void store.persist.rehydrate(),
  })
  return store
}

function closeStores() {
  open = null
  stores.forEach((store) => store.reset())
}

export async function openAccountStores(accountId: string) {
  const prefix = `${accountPrefix(accountId)}store/`
  if (open?.prefix === prefix) return
  const entries = await AsyncStorage.multiGet(await keysUnder(prefix))
  closeStores()
  const saved = new Map<string, string>()
  for (const [key, text] of entries) if (text) saved.set(key.slice(prefix.length), text)
  open = { prefix, saved }
  stores.forEach((store) => store.load())
}

/** For what a feature keeps outside these stores, such as files that wait for upload. */
export function onAccountErased(erase: (accountId: string) => void | Promise<void>) {
  erasers.add(erase)
}

export async function eraseAccountData(accountId: string) {
  await Promise.allSettled([...erasers].map(async (erase) => erase(accountId)))
  closeStores()
  await AsyncStorage.multiRemove(await keysUnder(accountPrefix(accountId)))
}

onWriteInOtherTab((key, text) => {
  if (!open || !key.startsWith(open.prefix)) return
  if (text === null) return closeStores()
  const name = key.slice(open.prefix.length)
  open.saved.set(name, text)
  stores.get(name)?.load()
})
