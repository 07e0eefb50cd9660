import { useLinkingURL } from 'expo-linking'
import { useLocalSearchParams } from 'expo-router'

/** The token travels in the fragment, which browsers never send to a server or its logs. */
export function useMailedLink() {
  const params = useLocalSearchParams<{ '#'?: string; for?: string }>()
  const openedUrl = useLinkingURL()
  const fragment = params['#'] ?? openedUrl?.split('#')[1]
  return { token: new URLSearchParams(fragment).get('token'), purpose: params.for }
}
