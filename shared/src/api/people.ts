import * as z from 'zod'
import { id, requiredText, timestamp } from '../fields'
import { SELLER_TYPES, VISIBILITIES } from '../vocabulary'

export const displayNameField = requiredText(80, 'Enter your name.')
export const sellerTypeField = z.enum(SELLER_TYPES, 'Choose what kind of seller you are.')

/** The signed-in seller's own record. */
export const sellerSchema = z.object({
  id,
  authId: id,
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  sellerType: z.enum(SELLER_TYPES),
  bio: z.string().nullable(),
  markets: z.array(z.string()),
  /** 0 while there are no reviews. */
  ratingAvg: z.number(),
  reviewCount: z.int(),
  followerCount: z.int(),
  activeListingCount: z.int(),
  dealsClosed: z.int(),
  pushToken: z.string().nullable(),
  showMarkets: z.boolean(),
  showFollowerCount: z.boolean(),
  defaultVisibility: z.enum(VISIBILITIES),
  mailUnreadMessages: z.boolean(),
  createdAt: timestamp,
  deletedAt: timestamp.nullable(),
})
export type Seller = z.infer<typeof sellerSchema>

/** An investor as sellers see them. */
export const investorSchema = z.object({
  id,
  displayName: z.string(),
  verified: z.boolean(),
  verifiedAt: timestamp.nullable(),
})
