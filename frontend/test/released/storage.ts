/** All that the app keeps on a phone, copied out of and into the stand-ins for its storage. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import * as SecureStore from 'expo-secure-store'
import { disk } from '../support/fileSystem'

const VAULT_KEYS = ['offmarket.session']

export async function copyOfStorage() {
  const vault = await Promise.all(
    VAULT_KEYS.map(async (key) => [key, await SecureStore.getItemAsync(key)]),
  )
  return {
    secureStore: Object.fromEntries(vault),
    asyncStorage: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    files: Object.fromEntries([...disk].map(([uri, bytes]) => [uri, bytes.toString('base64')])),
  }
}

export async function restoreStorage({ secureStore, asyncStorage, files }) {
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(Object.entries(asyncStorage))
  for (const [key, text] of Object.entries(secureStore)) await SecureStore.setItemAsync(key, text)
  disk.clear()
  for (const [uri, bytes] of Object.entries(files)) disk.set(uri, Buffer.from(bytes, 'base64'))
}

export const goOffline = () =>
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected: false })
