import { areaOf } from '@offmarket/shared/listings/area'
import type { ListingFields } from '@offmarket/shared/listings/fields'

export const titleOf = ({ title, addressLine }: ListingFields) =>
  title || addressLine || 'Untitled listing'

export const addressOf = (fields: ListingFields) =>
  [fields.addressLine, areaOf(fields)].filter(Boolean).join(', ')
