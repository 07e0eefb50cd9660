import type { Listing } from '../api/listings'

export const SEARCHED_FIELDS = ['title', 'addressLine', 'city', 'region', 'postalCode'] as const

/** Every word must be found, in any of the fields: "oak, tulsa" finds 12 Oak St in Tulsa. */
export const searchWords = (search = '') => search.split(/[\s,]+/).filter(Boolean)

/** The server's search, for the listings that a phone has at hand. */
export const matchesSearch = (listing: Listing, search?: string) =>
  searchWords(search?.toLowerCase()).every((word) =>
    SEARCHED_FIELDS.some((field) => listing[field]?.toLowerCase().includes(word)),
  )
