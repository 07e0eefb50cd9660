import { copyText } from '../clipboard'

/** Most desktop browsers have no share sheet. */
export async function shareText(message: string) {
  if (!navigator.share) return copyText(message, 'Message and link copied')
  await navigator.share({ text: message }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error
  })
}
