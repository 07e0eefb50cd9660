/** The investor's side of an invite link. Apart from the seller's, so that the page loads less. */
import * as z from 'zod'
import { id, idParams, text } from '../fields'
import { defineEndpoint } from './endpoint'

const slugParams = z.object({ slug: text(100) })

export const invitePath = (slug: string) => `/i/${slug}`

/** The app adds `#preview=<seller id>` when a seller looks at their own link. */
export const PREVIEW_PARAMETER = 'preview'

/** `closed`: live for those who joined, and taking nobody new. */
const LINK_STATES = ['live', 'full', 'closed', 'expired', 'revoked'] as const

const landingSchema = z.object({ sellerName: z.string(), state: z.enum(LINK_STATES) })
export type Landing = z.infer<typeof landingSchema>

export const getLanding = defineEndpoint({
  method: 'GET',
  path: '/investor/invites/:slug',
  caller: 'public',
  subject: 'invites',
  summary: "All that a link shows before sign-in: the seller's name. Changes nothing.",
  params: slugParams,
  response: landingSchema,
})

export const countVisit = defineEndpoint({
  method: 'POST',
  path: '/investor/invites/:slug/visit',
  caller: 'public',
  subject: 'invites',
  summary:
    'Count a browser as having opened the link, once. Robots are left out, and so is a browser ' +
    "that gives the link's own `sellerId`.",
  params: slugParams,
  body: z.object({ visitorId: id, sellerId: id.optional() }),
  response: z.object({ ownInviteId: id.nullable() }),
})

const ARRIVAL_STATES = [
  'expired',
  'revoked',
  'full',
  'closed',
  'waiting_verification',
  'someone_elses',
  'may_ask',
  'may_follow',
  'waiting_approval',
  'declined',
  'joined',
] as const
export type ArrivalState = (typeof ARRIVAL_STATES)[number]

const followStateSchema = z.enum(['none', 'asked', 'declined', 'following'])
export type FollowState = z.infer<typeof followStateSchema>

const arrivalSchema = z.object({
  state: z.enum(ARRIVAL_STATES),
  sellerName: z.string(),
  /** Given once they may see the profile. */
  sellerId: id.nullable(),
  /** Given once they have joined a listing's link. */
  listingId: id.nullable(),
  /** `ask`: private, and opened by the seller's answer in chat. */
  listingAccess: z.enum(['open', 'ask', 'none']),
  conversationId: id.nullable(),
  following: z.boolean(),
})
export type Arrival = z.infer<typeof arrivalSchema>

export const openInvite = defineEndpoint({
  method: 'POST',
  path: '/investor/invites/:slug/open',
  caller: 'investor',
  subject: 'invites',
  summary:
    'Arrive by a link, and learn where you stand. This joins a link to a private or link-only ' +
    'listing. Before verification the link is only remembered. Safe to repeat.',
  params: slugParams,
  body: z.object({ visitorId: id.optional() }),
  response: arrivalSchema,
})

export const joinInvite = defineEndpoint({
  method: 'POST',
  path: '/investor/invites/:slug/join',
  caller: 'investor',
  subject: 'invites',
  summary:
    'Join, or ask to where approval is needed. 403 before verification (the link is remembered), ' +
    '404 for a dead link, 409 for one that takes nobody new.',
  params: slugParams,
  response: arrivalSchema,
})

const follow = {
  path: '/investor/sellers/:id/follow',
  caller: 'verified',
  subject: 'followers',
  params: idParams,
  response: z.object({ state: followStateSchema }),
} as const

export const getFollow = defineEndpoint({
  ...follow,
  method: 'GET',
  summary: 'Whether you follow a seller whose profile you see.',
})

export const askToFollow = defineEndpoint({
  ...follow,
  method: 'POST',
  summary: 'Ask to follow a seller whose profile you see.',
})

export const unfollow = defineEndpoint({
  ...follow,
  method: 'DELETE',
  summary: 'Stop following, or take back the request.',
})
