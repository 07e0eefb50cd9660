import * as SecureStore from 'expo-secure-store'

const KEY = 'offmarket.session'

// Readable while the phone is locked, for uploads; never restored from a backup to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

let current: string | null = null

/** Where the sign-in's tokens are kept: the Keychain or the Keystore. */
export const vault = {
  async load() {
    // Android cannot decrypt an entry whose key has gone; that is a sign-in to repeat.
    current = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null)
  },
  read: () => current,
  async write(text: string | null) {
    current = text
    if (text === null) await SecureStore.deleteItemAsync(KEY, OPTIONS)
    else await SecureStore.setItemAsync(KEY, text, OPTIONS)
  },
  exclusively: <Result>(work: () => Promise<Result>) => work(),
}
