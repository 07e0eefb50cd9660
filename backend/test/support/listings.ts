import { changeListingStatus, getListing, saveListing } from '@offmarket/shared/api/listings'
import { randomUUID } from 'node:crypto'
import { uploadPhoto } from './media'

export const SAMPLE_LISTING = {
  title: 'Brick ranch',
  addressLine: '12 Oak St',
  city: 'Tulsa',
  region: 'OK',
  postalCode: '74104',
  askingPrice: 25_000_000,
}

/** Every field that publishing needs, and no photo. */
export const draftListing = (seller, fields = {}) =>
  seller.call(saveListing, { params: { id: randomUUID() }, body: { ...SAMPLE_LISTING, ...fields } })

export const setStatus = (seller, id, status, extra = {}) =>
  seller.call(changeListingStatus, { params: { id }, body: { status, ...extra } })

export const readListing = (seller, id) => seller.call(getListing, { params: { id } })

/** Saves over the latest version. */
export async function editListing(seller, id, fields) {
  const { version } = await readListing(seller, id)
  return seller.call(saveListing, { params: { id }, body: { ...fields, version } })
}

/** A draft with a photo. */
export async function publishableListing(seller, fields = {}) {
  const { id } = await draftListing(seller, fields)
  await uploadPhoto(seller, id)
  return readListing(seller, id)
}

export async function publishedListing(seller, fields = {}, publishing = {}) {
  const { id } = await publishableListing(seller, fields)
  return setStatus(seller, id, 'active', publishing)
}

export async function soldListing(seller, fields = {}, sale = {}) {
  const { id } = await publishedListing(seller, fields)
  await setStatus(seller, id, 'under_contract')
  return setStatus(seller, id, 'sold', sale)
}
