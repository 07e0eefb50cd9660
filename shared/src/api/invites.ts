import * as z from 'zod'
import { email, id, idParams, text, timeInput, timestamp } from '../fields'
import { INVITE_TARGETS, PROPERTY_TYPES, VISIBILITIES } from '../vocabulary'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'
import { investorSchema } from './people'

export const MAX_LABEL_LENGTH = 80
export const MAX_SEARCH_LENGTH = 100
export const MAX_IMPORT_BATCH = 1000
const MAX_CAP = 100_000

/** `full` and `sold` take no newcomers but stay live; `expired` and `revoked` open nothing. */
export const INVITE_STATES = ['live', 'full', 'sold', 'expired', 'revoked'] as const
export type InviteState = (typeof INVITE_STATES)[number]

const inviteSchema = z.object({
  id,
  sellerId: id,
  target: z.enum(INVITE_TARGETS),
  listingId: id.nullable(),
  listingTitle: z.string().nullable(),
  slug: z.string(),
  url: z.string(),
  /** The profile's or listing's own link, which Share offers first. */
  own: z.boolean(),
  label: z.string().nullable(),
  personal: z.boolean(),
  /** The address that the seller typed. An investor's own address is never given out. */
  email: z.string().nullable(),
  needsApproval: z.boolean(),
  maxJoins: z.int().nullable(),
  joinedCount: z.int(),
  state: z.enum(INVITE_STATES),
  expiresAt: timestamp.nullable(),
  revokedAt: timestamp.nullable(),
  createdAt: timestamp,
})
export type Invite = z.infer<typeof inviteSchema>

const BAD_CAP = `Enter a whole number from 1 to ${MAX_CAP.toLocaleString('en-US')}.`

export const labelField = text(MAX_LABEL_LENGTH)
export const capField = z.int(BAD_CAP).min(1, BAD_CAP).max(MAX_CAP, BAD_CAP)

const options = z
  .object({
    label: labelField.nullable(),
    expiresAt: timeInput.nullable(),
    maxJoins: capField.nullable(),
    needsApproval: z.boolean(),
  })
  .partial()

/** Leaving the listing out means the profile. */
const linkTarget = z.object({ listingId: id.nullish() })

const asSeller = { caller: 'seller', subject: 'invites' } as const

export const listInvites = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/invites',
  summary: 'Your links, newest first. `q` searches labels and e-mail addresses.',
  query: pageQuery.extend({
    listingId: id.optional(),
    kind: z.enum(['shared', 'personal']).optional(),
    q: text(MAX_SEARCH_LENGTH).optional(),
  }),
  response: pageOf(inviteSchema),
})

export const createInvite = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/invites',
  summary: 'Make a link. With `email` it is personal. Repeating an `id` makes no second one.',
  body: options.extend({
    ...linkTarget.shape,
    id: id.optional(),
    target: z.enum(INVITE_TARGETS, 'Choose "profile" or "listing".'),
    email: email.nullish(),
  }),
  response: inviteSchema,
})

export const getOwnInvite = defineEndpoint({
  ...asSeller,
  method: 'PUT',
  path: '/invites/own',
  summary: "The profile's or listing's own link, made if there is none.",
  body: linkTarget,
  response: inviteSchema,
})

export const findInvite = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/invites/by-slug/:slug',
  summary: 'One of your links, by the end of its URL.',
  params: z.object({ slug: text(100) }),
  response: inviteSchema,
})

const titles = z.object({ count: z.int(), first: z.array(z.string()) })

const reachSchema = z.object({
  listing: z
    .object({
      title: z.string(),
      propertyType: z.enum(PROPERTY_TYPES),
      addressLine: z.string(),
      city: z.string(),
      region: z.string(),
      visibility: z.enum(VISIBILITIES),
      addressWithheld: z.boolean(),
      narrowed: z.boolean(),
    })
    .nullable(),
  /** Other listings that a new follower sees. */
  forFollowers: titles,
  /** Other listings that the seller's first answer in chat opens. */
  onceAnswered: titles,
})
export type Reach = z.infer<typeof reachSchema>

export const getReach = defineEndpoint({
  method: 'GET',
  path: '/invites/reach',
  caller: 'seller',
  subject: 'listings',
  summary: 'What a link to the profile or to a listing opens, other listings included.',
  query: linkTarget,
  response: reachSchema,
})

const funnelSchema = z.object({
  opened: z.int(),
  waitingVerification: z.int(),
  waitingApproval: z.int(),
  joined: z.int(),
  wrote: z.int(),
  bought: z.int(),
})
export type Funnel = z.infer<typeof funnelSchema>

export const getInvite = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/invites/:id',
  summary: 'A link with its funnel.',
  params: idParams,
  response: inviteSchema.extend({ funnel: funnelSchema }),
})

export const updateInvite = defineEndpoint({
  ...asSeller,
  method: 'PATCH',
  path: '/invites/:id',
  summary: 'Change the options given. A later expiry brings an expired link back.',
  params: idParams,
  body: options,
  response: inviteSchema,
})

/** The furthest that one person has come. */
const STAGES = [
  'opened',
  'waiting_verification',
  'waiting_approval',
  'declined',
  'joined',
  'wrote',
  'bought',
] as const
export type Stage = (typeof STAGES)[number]

const invitePersonSchema = z.object({
  /** For a person who waits or was declined, the id of their request. */
  id,
  investor: investorSchema,
  stage: z.enum(STAGES),
  createdAt: timestamp,
})
export type InvitePerson = z.infer<typeof invitePersonSchema>

export const listInvitePeople = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/invites/:id/people',
  summary: 'Who signed in after opening a link. `step` keeps those counted in one funnel step.',
  params: idParams,
  query: pageQuery.extend({ step: funnelSchema.keyof().default('opened') }),
  response: pageOf(invitePersonSchema),
})

/** `people` names the first 100. */
const affected = z.object({
  count: z.int(),
  inConversation: z.int(),
  people: z.array(z.object({ id, displayName: z.string(), inConversation: z.boolean() })),
})

const revocationSchema = z.object({
  /** Those who would stop seeing the link's listing. */
  losing: affected,
  /** Those who became followers by this link. */
  followers: affected,
})
export type Revocation = z.infer<typeof revocationSchema>

export const previewRevocation = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/invites/:id/revoke',
  summary: 'Who would lose access if this link were revoked.',
  params: idParams,
  response: revocationSchema,
})

export const revokeInvite = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/invites/:id/revoke',
  summary:
    'End a link for good. `keepConversations` gives a personal link to those in a conversation ' +
    'who would lose access; `replace` makes a new own link in place of this one.',
  params: idParams,
  body: z.object({
    removeFollowers: z.boolean().default(false),
    keepConversations: z.boolean().default(false),
    replace: z.boolean().default(false),
  }),
  response: inviteSchema.extend({ replacement: inviteSchema.nullable() }),
})

const importedLinkSchema = z.object({
  name: z.string(),
  email: z.string(),
  /** A link that you revoked, or that expired, is not made again. */
  outcome: z.enum(['created', 'existing', 'ended']),
  url: z.string().nullable(),
})
export type ImportedLink = z.infer<typeof importedLinkSchema>

export const importBuyers = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/invites/import',
  summary: 'One personal link for each address, reusing any that exists. No mail is sent.',
  body: linkTarget.extend({
    buyers: z
      .array(z.unknown())
      .max(MAX_IMPORT_BATCH, `Send at most ${MAX_IMPORT_BATCH} buyers in one request.`)
      .pipe(z.array(z.object({ name: labelField.default(''), email }))),
  }),
  response: z.object({ links: z.array(importedLinkSchema) }),
})
