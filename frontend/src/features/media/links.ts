import { getMediaLink, getMediaLinkAs } from '@offmarket/shared/api/media'
import { absoluteUrl, api } from '@/services/api'
import { openLink } from '@/services/files'
import { toast } from '@/services/toast'

/** The server may know itself by another name than the one that this device reaches it by. */
export const onThisServer = (url: string) => absoluteUrl(url.replace(/^https?:\/\/[^/]+/, ''))

/** With `investorId`, the link gives the copy that this investor gets. */
export async function freshLink(id: string, investorId?: string) {
  const { url } = await (investorId
    ? api.call(getMediaLinkAs, { params: { id, investorId } })
    : api.call(getMediaLink, { params: { id } }))
  return onThisServer(url)
}

/** Asks for a new link each time, so that none has expired. */
export async function openDocument(id: string, investorId?: string) {
  try {
    await openLink(await freshLink(id, investorId))
  } catch (error) {
    toast.failure(error, () => void openDocument(id, investorId))
  }
}
