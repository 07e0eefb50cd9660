import * as z from 'zod'
import { id, idParams, requiredText, text, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { displayNameField, sellerSchema, sellerTypeField } from './people'
import { reputationSchema } from './reputation'

const MAX_MARKETS = 12

export const profileInput = z.object({
  displayName: displayNameField,
  sellerType: sellerTypeField,
  bio: text(600)
    .nullable()
    .transform((bio) => bio || null),
  markets: z
    .array(requiredText(100, 'Name the market.'))
    .max(MAX_MARKETS, `List at most ${MAX_MARKETS} markets.`)
    .transform((names) =>
      names.filter(
        (name, at) => at === names.findIndex((other) => other.toLowerCase() === name.toLowerCase()),
      ),
    ),
  showMarkets: z.boolean(),
  showFollowerCount: z.boolean(),
})

const profileChanges = profileInput.extend({ mailUnreadMessages: z.boolean() }).partial()
export type ProfileChanges = z.output<typeof profileChanges>

export const updateMe = defineEndpoint({
  caller: 'seller',
  subject: 'account',
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile. What is left out stays as it is.',
  body: profileChanges,
  response: sellerSchema,
})

/** A seller as investors see them. */
const sellerProfileSchema = sellerSchema
  .pick({ displayName: true, photoUrl: true, sellerType: true, bio: true })
  .extend({
    ...reputationSchema.shape,
    id,
    /** Empty when the seller hides them. */
    markets: z.array(z.string()),
    /** Null when the seller hides it. */
    followerCount: z.int().nullable(),
    /** Of the listings that this investor sees. */
    activeListingCount: z.int(),
    createdAt: timestamp,
  })
export type SellerProfile = z.infer<typeof sellerProfileSchema>

export const getSellerProfile = defineEndpoint({
  caller: 'verified',
  subject: 'reputation',
  method: 'GET',
  path: '/investor/sellers/:id',
  summary: 'The profile of a seller whom the investor follows, chats with or holds a link from.',
  params: idParams,
  response: sellerProfileSchema,
})

export const previewProfile = defineEndpoint({
  caller: 'seller',
  subject: 'reputation',
  method: 'GET',
  path: '/me/profile',
  summary: "The seller's own profile as a new follower gets it.",
  response: sellerProfileSchema,
})
