import { queryDefaults } from '@offmarket/shared/api/queries'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { dehydrate, focusManager, hydrate, onlineManager, QueryClient } from '@tanstack/react-query'
import Constants from 'expo-constants'
import { onAppActiveChange } from './appState'
import { withinBudget } from './cacheBudget'
import { isOnline, onNetworkChange } from './network'

const KEPT_FOR_MS = 14 * 24 * 60 * 60 * 1000
const SAVE_EVERY_MS = 1000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...queryDefaults, gcTime: KEPT_FOR_MS },
    hydrate: { queries: { gcTime: KEPT_FOR_MS } },
    // A write without a network fails at once, with Retry, rather than seeming to hang.
    mutations: { networkMode: 'always' },
  },
})

onlineManager.setEventListener((setOnline) => {
  setOnline(isOnline())
  return onNetworkChange(setOnline)
})
focusManager.setEventListener(onAppActiveChange)

// One slot for whoever is signed in: the cache costs the same however many accounts a phone has seen.
const KEY = 'offmarket/query-cache'

/** Another account's cache, or another release's, is never read. */
const headerFor = (accountId: string) => `${Constants.expoConfig?.version} ${accountId}\n`

let stopSaving: (() => void) | undefined

function forget() {
  stopSaving?.()
  stopSaving = undefined
  queryClient.clear()
}

function save(accountId: string) {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  })
  const text = headerFor(accountId) + JSON.stringify(withinBudget(queries))
  // The server has all of it, so a full device only costs a slower start.
  AsyncStorage.setItem(KEY, text).catch(() => {})
}

async function restore(accountId: string) {
  const header = headerFor(accountId)
  const text = await AsyncStorage.getItem(KEY)
  if (!text?.startsWith(header)) return
  hydrate(queryClient, { mutations: [], queries: JSON.parse(text.slice(header.length)) })
  void queryClient.invalidateQueries()
}

/** Fills the cache with what this account last saw, and keeps saving it. */
export async function openQueryCache(accountId: string) {
  forget()
  await restore(accountId).catch(() => AsyncStorage.removeItem(KEY))

  let timer: ReturnType<typeof setTimeout> | undefined
  const saveNow = () => {
    clearTimeout(timer)
    timer = undefined
    save(accountId)
  }
  const subscriptions = [
    queryClient.getQueryCache().subscribe((event) => {
      const changed = event.type === 'updated' && event.action.type === 'success'
      if (changed || event.type === 'removed') timer ??= setTimeout(saveNow, SAVE_EVERY_MS)
    }),
    onAppActiveChange((active) => !active && timer && saveNow()),
  ]
  stopSaving?.()
  stopSaving = () => {
    clearTimeout(timer)
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}

export async function closeQueryCache() {
  forget()
  await AsyncStorage.removeItem(KEY)
}
