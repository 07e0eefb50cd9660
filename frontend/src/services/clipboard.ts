import { setStringAsync } from 'expo-clipboard'
import { toast } from './toast'

export async function copyText(text: string, confirmation = 'Copied') {
  if (await setStringAsync(text).catch(() => false)) toast.success(confirmation)
  else toast.error('Copying is not allowed here. Select the text and copy it yourself.')
}
