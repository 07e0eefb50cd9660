/** The closed sets of values that the database, the API and the screens agree on. */

export const SELLER_TYPES = [
  'homeowner',
  'wholesaler',
  'investor',
  'agent',
  'landlord',
  'flipper',
  'owner_seller',
] as const
export type SellerType = (typeof SELLER_TYPES)[number]

export const SELLER_TYPE_LABELS: Record<SellerType, string> = {
  homeowner: 'Homeowner',
  wholesaler: 'Wholesaler',
  investor: 'Investor',
  agent: 'Agent',
  landlord: 'Landlord',
  flipper: 'Flipper',
  owner_seller: 'For sale by owner',
}

export const PROPERTY_TYPES = [
  'single_family',
  'multi_family',
  'condo',
  'land',
  'commercial',
] as const
export type PropertyType = (typeof PROPERTY_TYPES)[number]

export const PROPERTY_TYPE_LABELS: Record<PropertyType, string> = {
  single_family: 'Single family',
  multi_family: 'Multi-family',
  condo: 'Condo',
  land: 'Land',
  commercial: 'Commercial',
}

export const LISTING_STATUSES = ['draft', 'active', 'under_contract', 'sold', 'withdrawn'] as const
export type ListingStatus = (typeof LISTING_STATUSES)[number]

export const LISTING_STATUS_LABELS: Record<ListingStatus, string> = {
  draft: 'Draft',
  active: 'Active',
  under_contract: 'Under contract',
  sold: 'Sold',
  withdrawn: 'Withdrawn',
}

/** The states in which a listing is on offer. */
export const LIVE_STATUSES = ['active', 'under_contract'] as const satisfies ListingStatus[]

export const VISIBILITIES = ['private', 'followers', 'link_only'] as const
export type Visibility = (typeof VISIBILITIES)[number]

export const VISIBILITY_WORDS: Record<Visibility, { label: string; meaning: string }> = {
  private: { label: 'Private', meaning: 'Only verified investors you have answered in chat.' },
  followers: { label: 'Followers', meaning: 'Verified investors who follow you.' },
  link_only: { label: 'Link only', meaning: 'Verified investors who open a link to this listing.' },
}

export const ADDRESS_AUDIENCES = ['audience', 'approved'] as const

export const FILE_AUDIENCES = ['audience', 'approved', 'seller'] as const
export type FileAudience = (typeof FILE_AUDIENCES)[number]

export const MEDIA_KINDS = ['photo', 'video', 'document'] as const
export type MediaKind = (typeof MEDIA_KINDS)[number]

export const DOC_TYPES = ['deal_sheet', 'repair_estimate', 'other'] as const
export type DocType = (typeof DOC_TYPES)[number]

export const DOC_TYPE_LABELS: Record<DocType, string> = {
  deal_sheet: 'Deal sheet',
  repair_estimate: 'Repair estimate',
  other: 'Document',
}

export const UPLOAD_STATES = ['pending', 'uploading', 'ready', 'failed'] as const

export const INVITE_TARGETS = ['profile', 'listing'] as const

export const TASK_STATUSES = ['open', 'done'] as const
