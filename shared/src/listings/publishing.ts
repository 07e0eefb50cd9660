import type { FieldErrors } from '../api/errors'
import type { SellerType } from '../vocabulary'
import type { ListingFields } from './fields'

const NEEDS = {
  title: 'a title',
  addressLine: 'the street address',
  city: 'the city',
  postalCode: 'the postal code',
  askingPrice: 'an asking price',
  photos: 'at least one photo',
} as const

export type PublishNeed = keyof typeof NEEDS

const PUBLISH_NEEDS = Object.keys(NEEDS) as PublishNeed[]

type Candidate = Pick<ListingFields, Exclude<PublishNeed, 'photos'>>

/** What keeps a listing from being published, or from staying so. */
export const missingToPublish = (listing: Candidate, hasPhoto: boolean): PublishNeed[] =>
  PUBLISH_NEEDS.filter((need) => !(need === 'photos' ? hasPhoto : listing[need]))

/** "a title, the city and at least one photo" */
export function nameNeeds(needs: PublishNeed[]): string {
  const names = needs.map((need) => NEEDS[need])
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
}

export const needsAsErrors = (needs: PublishNeed[]): FieldErrors =>
  Object.fromEntries(needs.map((need) => [need, `Add ${NEEDS[need]}.`]))

/** Shown at publishing. They inform and never block. */
export const PUBLISH_REMINDERS: Partial<Record<SellerType, string>> = {
  wholesaler:
    'If you are selling a contract and not the property, say so. Many states require that disclosure.',
  agent: 'Check your MLS’s rules on off-market marketing before you share this listing.',
}
