import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

const KEY = 'offmarket.session'
/** The Keychain outlives an uninstall, and this does not. A fresh install starts signed out. */
const INSTALL_MARK = 'offmarket/signed-in-here'

// Readable while the phone is locked, for uploads; never restored from a backup to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

let current: string | null = null

/** Where the sign-in's tokens are kept: the Keychain or the Keystore. */
export const vault = {
  async load() {
    const signedInHere = await AsyncStorage.getItem(INSTALL_MARK)
    // Android cannot decrypt an entry whose key has gone; that is a sign-in to repeat.
    current = signedInHere ? await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null) : null
  },
  read: () => current,
  async write(text: string | null) {
    current = text
    if (text === null) return SecureStore.deleteItemAsync(KEY, OPTIONS)
    await SecureStore.setItemAsync(KEY, text, OPTIONS)
    // On a full device the sign-in still lasts while the app is open.
    await AsyncStorage.setItem(INSTALL_MARK, '1').catch(() => {})
  },
  exclusively: <Result>(work: () => Promise<Result>) => work(),
}
