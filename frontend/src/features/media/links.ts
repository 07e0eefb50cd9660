import { getMediaLink } from '@offmarket/shared/api/media'
import { absoluteUrl, api } from '@/services/api'
import { openLink } from '@/services/files'
import { toast } from '@/services/toast'

/** The server may know itself by another name than the one that this device reaches it by. */
export const onThisServer = (url: string) => absoluteUrl(url.replace(/^https?:\/\/[^/]+/, ''))

export async function freshLink(id: string) {
  const { url } = await api.call(getMediaLink, { params: { id } })
  return onThisServer(url)
}

/** Asks for a new link each time, so that none has expired. */
export async function openDocument(id: string) {
  try {
    await openLink(await freshLink(id))
  } catch (error) {
    toast.failure(error, () => void openDocument(id))
  }
}
