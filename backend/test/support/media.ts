import { addListingMedia, confirmMedia } from '@offmarket/shared/api/media'
import { pdfOf, plainImage } from './files'

export const putBytes = (uploadUrl: string, bytes) =>
  fetch(uploadUrl, { method: 'PUT', body: bytes })

/** All three steps. `id` is the listing's, or that of whatever else `endpoint` uploads to. */
export async function uploadFile(seller, id, { bytes, endpoint = addListingMedia, ...file }) {
  const body = { mimeType: '', sizeBytes: bytes.length, ...file }
  const { media, uploadUrl } = await seller.call(endpoint, { params: { id }, body })
  const sent = await putBytes(uploadUrl, bytes)
  if (!sent.ok) throw new Error(`The bytes were refused: ${await sent.text()}`)
  for (;;) {
    const confirmed = await seller.call(confirmMedia, { params: { id: media.id } })
    if (confirmed.uploadState === 'ready') return confirmed
  }
}

export const uploadPhoto = async (seller, id, file = {}) =>
  uploadFile(seller, id, {
    kind: 'photo',
    fileName: 'front.jpg',
    bytes: await plainImage().jpeg().toBuffer(),
    ...file,
  })

export const uploadDocument = async (seller, id, file = {}) =>
  uploadFile(seller, id, {
    kind: 'document',
    docType: 'deal_sheet',
    fileName: 'deal.pdf',
    bytes: await pdfOf(),
    ...file,
  })
