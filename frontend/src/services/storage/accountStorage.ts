import AsyncStorage from '@react-native-async-storage/async-storage'

export const accountPrefix = (accountId: string) => `offmarket/${accountId}/`

/** One account's corner of the device's storage. What goes in must carry a format version. */
export function accountStorage(accountId: string) {
  const prefix = accountPrefix(accountId)
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    setItem: (key: string, value: string) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
  }
}

export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
