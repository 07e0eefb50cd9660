/** How a seller reads and decides who sees a listing. */
import * as z from 'zod'
import { id, idParams, queryFlag, text, timestamp } from '../fields'
import { ADDRESS_AUDIENCES, FILE_AUDIENCES, LISTING_STATUSES, VISIBILITIES } from '../vocabulary'
import { APPROVAL_STATES, approvalSchema, investorListingSchema } from './access'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

const MAX_NAMED_PEOPLE = 10_000
const MAX_NAMED_LISTS = 200

const AUDIENCE_REASONS = ['in_conversation', 'follower', 'link', 'buyer'] as const
export type AudienceReason = (typeof AUDIENCE_REASONS)[number]

const HIDDEN_REASONS = [
  'unverified',
  'blocked',
  'not_on_offer',
  'not_admitted',
  'excepted',
  'kept_private',
  'not_chosen',
] as const
export type HiddenReason = (typeof HIDDEN_REASONS)[number]

/** Null when they see the listing. */
export const hiddenReasonSchema = z.enum(HIDDEN_REASONS).nullable()

export const personSchema = z.object({ investorId: id, displayName: z.string() })
export type Person = z.infer<typeof personSchema>

/** How many, and the first few by name. */
export const crowdSchema = z.object({ count: z.int(), people: z.array(personSchema) })
export type Crowd = z.infer<typeof crowdSchema>

export const idList = (most: number) =>
  z
    .array(id)
    .max(most, `Name at most ${most.toLocaleString('en-US')} at a time.`)
    .default([])

const selectionInput = z.strictObject({
  investorIds: idList(MAX_NAMED_PEOPLE),
  listIds: idList(MAX_NAMED_LISTS),
})
export type Selection = z.output<typeof selectionInput>

const visibilityField = z.enum(VISIBILITIES, 'Choose private, followers or link_only.')

// Strict, because a misspelt restriction that is silently dropped would leave the listing open.
const accessChangeSchema = z
  .strictObject({
    visibility: visibilityField,
    address: z.enum(ADDRESS_AUDIENCES, 'Choose audience or approved.'),
    only: selectionInput.nullable(),
    except: selectionInput,
    watermark: z.boolean(),
    documents: z.array(z.strictObject({ id, audience: z.enum(FILE_AUDIENCES) })).max(20),
  })
  .partial()
export type AccessChange = z.output<typeof accessChangeSchema>

const selectionSchema = z.object({ investorIds: z.array(id), listIds: z.array(id) })

const listingAccessSchema = z.object({
  listingId: id,
  title: z.string(),
  status: z.enum(LISTING_STATUSES),
  version: z.int(),
  visibility: z.enum(VISIBILITIES),
  address: z.enum(ADDRESS_AUDIENCES),
  only: selectionSchema.nullable(),
  except: selectionSchema,
  watermark: z.boolean(),
  /** The names of the people and lists in `only` and `except`, by id. */
  names: z.record(z.string(), z.string()),
  audienceCount: z.int(),
})
export type ListingAccess = z.infer<typeof listingAccessSchema>

export const asSeller = { caller: 'seller', subject: 'access' } as const
const ofListing = { ...asSeller, params: idParams } as const
const ofViewer = { ...asSeller, params: z.object({ id, investorId: id }) } as const

export const getListingAccess = defineEndpoint({
  ...ofListing,
  method: 'GET',
  path: '/listings/:id/access',
  summary: "A listing's visibility, narrowing, address and watermark settings.",
  response: listingAccessSchema,
})

export const changeListingAccess = defineEndpoint({
  ...ofListing,
  method: 'PATCH',
  path: '/listings/:id/access',
  summary: 'Change them. What is left out stays as it is. A new visibility raises `version`.',
  body: accessChangeSchema,
  response: listingAccessSchema,
})

const accessPreviewSchema = z.object({
  /** The listing is not published, so these are the people who would see it if it were. */
  ifPublished: z.boolean(),
  audienceCount: z.int(),
  gains: crowdSchema,
  loses: crowdSchema,
  /** Of those who keep the listing. */
  gainsAddress: crowdSchema,
  losesAddress: crowdSchema,
  /** Those whose audience would change, asked for or because the address is withheld. */
  documents: z.array(z.object({ id, fileName: z.string(), audience: z.enum(FILE_AUDIENCES) })),
})
export type AccessPreview = z.infer<typeof accessPreviewSchema>

export const previewListingAccess = defineEndpoint({
  ...ofListing,
  method: 'POST',
  path: '/listings/:id/access/preview',
  summary: 'Who would gain and who would lose by a change. Nothing is saved.',
  body: accessChangeSchema,
  response: accessPreviewSchema,
})

const peopleQuery = pageQuery.extend({ search: text(80).optional() })
export type PeopleQuery = z.output<typeof peopleQuery>

const audienceMemberSchema = personSchema.extend({
  reason: z.enum(AUDIENCE_REASONS),
  seesAddress: z.boolean(),
  approval: approvalSchema,
})
export type AudienceMember = z.infer<typeof audienceMemberSchema>

export const listAudience = defineEndpoint({
  ...ofListing,
  method: 'GET',
  path: '/listings/:id/audience',
  summary: 'Who sees the listing now, by name; with `ifPublished`, who would once it is published.',
  query: peopleQuery.extend({ ifPublished: queryFlag.default(false) }),
  response: pageOf(audienceMemberSchema).extend({ total: z.int() }),
})

const contactSchema = personSchema.extend({ hiddenReason: hiddenReasonSchema })

export const listContacts = defineEndpoint({
  ...ofListing,
  method: 'GET',
  path: '/listings/:id/contacts',
  summary: 'Every verified investor the seller knows, by name, and whether each sees the listing.',
  query: peopleQuery,
  response: pageOf(contactSchema),
})

const viewAsSchema = personSchema.extend({
  hiddenReason: hiddenReasonSchema,
  listing: investorListingSchema.nullable(),
})
export type ViewAs = z.infer<typeof viewAsSchema>

export const viewListingAs = defineEndpoint({
  ...ofViewer,
  method: 'GET',
  path: '/listings/:id/view-as/:investorId',
  summary: 'The listing exactly as this investor gets it, or why they get nothing. Not logged.',
  response: viewAsSchema,
})

const addressRequestSchema = personSchema.extend({
  id,
  listingId: id,
  listingTitle: z.string(),
  state: z.enum(APPROVAL_STATES),
  updatedAt: timestamp,
})
export type AddressRequest = z.infer<typeof addressRequestSchema>

const addressRequestQuery = pageQuery.extend({
  listingId: id.optional(),
  investorId: id.optional(),
  state: z.enum(APPROVAL_STATES).optional(),
})
export type AddressRequestQuery = z.output<typeof addressRequestQuery>

export const listAddressRequests = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/address-requests',
  summary: 'Requests and approvals of investors who see the listing concerned, newest first.',
  query: addressRequestQuery,
  response: pageOf(addressRequestSchema),
})

export const decideApproval = defineEndpoint({
  ...ofViewer,
  method: 'PUT',
  path: '/listings/:id/approvals/:investorId',
  summary:
    'Approve an investor, asked or not. `declined` refuses a request or takes approval back.',
  body: z.object({ state: z.enum(['approved', 'declined'], 'Choose approved or declined.') }),
  response: addressRequestSchema,
})

const defaultVisibilitySchema = z.object({ defaultVisibility: visibilityField })

export const setDefaultVisibility = defineEndpoint({
  caller: 'seller',
  subject: 'account',
  method: 'PUT',
  path: '/me/default-visibility',
  summary: 'The visibility that new listings start with.',
  body: defaultVisibilitySchema,
  response: defaultVisibilitySchema,
})
