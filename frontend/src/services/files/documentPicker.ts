import { isRunningInExpoGo } from 'expo'
import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'

/**
 * Empty when cancelled. Unfiltered: providers label CSV and office files so unevenly that a filter
 * hides good ones.
 */
export async function openDocumentPicker({ multiple }: { multiple: boolean }) {
  // Expo Go on Android may not read the picker's copy. Elsewhere the copy is the safer source,
  // since expo-file-system takes a file that its provider streams for an empty one.
  const copyToCacheDirectory = !(Platform.OS === 'android' && isRunningInExpoGo())
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory, base64: false })
  return assets ?? []
}
