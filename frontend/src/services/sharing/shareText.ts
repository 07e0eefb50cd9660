import { Share } from 'react-native'

/** Opens the system share sheet. Android drops `url`, so a link travels inside the message. */
export async function shareText(message: string) {
  await Share.share({ message })
}
