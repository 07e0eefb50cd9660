import * as z from 'zod'
import { id, idParams, queryFlag, requiredText, text, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { MAX_SEARCH_LENGTH } from './invites'
import { MAX_PAGE_SIZE, pageOf, pageQuery } from './page'
import { investorSchema } from './people'

export const MAX_FOLLOWER_LISTS = MAX_PAGE_SIZE

const followerSchema = investorSchema.omit({ id: true }).extend({
  sellerId: id,
  investorId: id,
  inviteId: id.nullable(),
  /** The link that they came by, in words. Null when they asked, or the link is gone. */
  cameBy: z.string().nullable(),
  note: z.string(),
  listIds: z.array(id),
  createdAt: timestamp,
})
export type Follower = z.infer<typeof followerSchema>

const asSeller = { caller: 'seller', subject: 'followers' } as const
const followerParams = z.object({ investorId: id })
const followerFilter = z.object({ q: text(MAX_SEARCH_LENGTH).optional(), listId: id.optional() })
export type FollowerFilter = z.output<typeof followerFilter>

export const listFollowers = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/followers',
  summary: 'Verified, unblocked followers, newest first. `q` searches names and your notes.',
  query: pageQuery.extend(followerFilter.shape),
  response: pageOf(followerSchema).extend({ total: z.int() }),
})

export const exportFollowers = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/followers/export',
  summary: 'The same followers as CSV text that is safe to open in a spreadsheet.',
  query: followerFilter,
  response: z.object({ csv: z.string() }),
})

export const getFollower = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/followers/:investorId',
  summary: 'One follower.',
  params: followerParams,
  response: followerSchema,
})

const noteField = text(2000)

export const updateFollower = defineEndpoint({
  ...asSeller,
  method: 'PATCH',
  path: '/followers/:investorId',
  summary: 'Change your private note on a follower, or the lists that they are in.',
  params: followerParams,
  body: z.object({ note: noteField, listIds: z.array(id).max(MAX_FOLLOWER_LISTS) }).partial(),
  response: followerSchema,
})

export const previewRemoval = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/followers/:investorId/removal',
  summary: 'The listings that a follower would still see once removed.',
  params: followerParams,
  response: z.object({
    stillSees: z.array(z.object({ id, title: z.string(), by: z.enum(['conversation', 'link']) })),
  }),
})

export const removeFollower = defineEndpoint({
  ...asSeller,
  method: 'DELETE',
  path: '/followers/:investorId',
  summary:
    'Remove a follower, whose later joins need approval. `hide` also excepts them from every ' +
    'listing that they would still see.',
  params: followerParams,
  query: z.object({ hide: queryFlag.default(false) }),
})

const followerListSchema = z.object({
  id,
  name: z.string(),
  memberCount: z.int(),
  createdAt: timestamp,
})
export type FollowerList = z.infer<typeof followerListSchema>

export const listFollowerLists = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/follower-lists',
  summary: 'All of your named lists, by name. They always fit one page.',
  response: pageOf(followerListSchema),
})

const listBody = z.object({ name: requiredText(60, 'Give the list a name.') })

export const createFollowerList = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/follower-lists',
  summary: 'Make an empty list.',
  body: listBody,
  response: followerListSchema,
})

export const renameFollowerList = defineEndpoint({
  ...asSeller,
  method: 'PATCH',
  path: '/follower-lists/:id',
  summary: 'Rename a list.',
  params: idParams,
  body: listBody,
  response: followerListSchema,
})

export const MAX_MEMBERS_AT_ONCE = 1000

const members = z.array(id).max(MAX_MEMBERS_AT_ONCE).default([])

export const changeListMembers = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/follower-lists/:id/members',
  summary: 'Add and remove followers. Where the list is excepted, leavers stay excepted by name.',
  params: idParams,
  body: z.object({ add: members, remove: members }),
  response: followerListSchema,
})

export const deleteFollowerList = defineEndpoint({
  ...asSeller,
  method: 'DELETE',
  path: '/follower-lists/:id',
  summary: 'Delete a list. Where it is excepted, its members stay excepted by name.',
  params: idParams,
})

export const getAnnouncement = defineEndpoint({
  method: 'GET',
  path: '/listings/:id/announcement',
  caller: 'seller',
  subject: 'access',
  summary: 'The followers who would get an e-mail if this listing were published now.',
  params: idParams,
  response: z.object({ investorIds: z.array(id) }),
})
