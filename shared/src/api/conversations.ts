import * as z from 'zod'
import { messageBody, messageSchema, seqField } from '../chat/message'
import { id, idParams, queryFlag, requiredText, text, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

export const DELETED_SELLER_NAME = 'Deleted seller'
export const DECLINE_MESSAGE = "Thank you for your interest. I won't be going ahead at this time."

const threadSchema = z.object({
  id,
  sellerId: id,
  investorId: id,
  listingId: id.nullable(),
  /** Null without a listing and, for an investor, while they cannot see it. */
  listingTitle: z.string().nullable(),
  listingRemoved: z.boolean(),
  /** The seller has answered in this conversation. */
  answered: z.boolean(),
  /** The seller declined and has not answered since. */
  declined: z.boolean(),
  blocked: z.boolean(),
  /** The caller's own count. */
  unread: z.int(),
  lastSeq: z.int(),
  lastMessageAt: timestamp,
  /** The start of the newest message. */
  lastMessage: z.object({ senderId: id, body: z.string(), hasAttachment: z.boolean() }).nullable(),
  createdAt: timestamp,
})

export const awaitsFirstAnswer = ({ answered, declined, blocked }: z.infer<typeof threadSchema>) =>
  !(answered || declined || blocked)

const conversationSchema = threadSchema.extend({
  investorName: z.string(),
  investorVerified: z.boolean(),
  investorVerifiedAt: timestamp.nullable(),
  sellerUnread: z.int(),
  /** The seller has answered this investor in any conversation, which opens private listings. */
  inConversation: z.boolean(),
  /** In a search, the words around the newest message that matched. */
  match: z.string().nullable(),
})
export type Conversation = z.infer<typeof conversationSchema>

const investorConversationSchema = threadSchema.extend({
  sellerName: z.string(),
  sellerDeleted: z.boolean(),
})
export type InvestorConversation = z.infer<typeof investorConversationSchema>

const unreadSchema = z.object({
  total: z.int(),
  /** By listing id; listings with nothing unread are left out. */
  byListing: z.record(z.string(), z.int()),
})
export type UnreadCounts = z.infer<typeof unreadSchema>

const inboxQuery = pageQuery.extend({
  /** Words of the investor's name and the listing's title, or part of any message. */
  search: text(200).optional(),
  unread: queryFlag.optional(),
  /** Those that the seller has never answered, declined or blocked. */
  unanswered: queryFlag.optional(),
  listingId: id.optional(),
  investorId: id.optional(),
})
export type InboxQuery = z.output<typeof inboxQuery>

const investorInboxQuery = pageQuery.extend({ sellerId: id.optional(), listingId: id.optional() })
export type InvestorInboxQuery = z.output<typeof investorInboxQuery>

const seqQuery = z.coerce.number<number>().pipe(seqField).optional()
const historyQuery = pageQuery.extend({ afterSeq: seqQuery, beforeSeq: seqQuery })
export type HistoryQuery = z.output<typeof historyQuery>

const historySchema = pageOf(messageSchema).extend({
  /** How far the caller has read. */
  readSeq: z.int(),
  /** How far the other party has read. */
  peerReadSeq: z.int(),
})
export type History = z.infer<typeof historySchema>

export const reportSchema = z.object({
  id,
  reporterId: id,
  conversationId: id,
  reason: z.string(),
  createdAt: timestamp,
})
export type Report = z.infer<typeof reportSchema>

export const reportBody = z.object({ reason: requiredText(1000, 'Say what went wrong.') })

const asSeller = { caller: 'seller', subject: 'conversations' } as const
const asInvestor = { caller: 'verified', subject: 'conversations' } as const

const history = {
  method: 'GET',
  summary: 'Messages in seq order: the oldest after `afterSeq`, or else the newest.',
  params: idParams,
  query: historyQuery,
  response: historySchema,
} as const

const report = {
  method: 'POST',
  summary: 'Report a conversation to the operator, who can then read it.',
  params: idParams,
  body: reportBody,
  response: reportSchema,
} as const

const unreadCounts = {
  method: 'GET',
  summary: 'Unread messages, in all and by listing.',
  response: unreadSchema,
} as const

const onConversation = { ...asSeller, params: idParams, response: conversationSchema } as const

export const listConversations = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/conversations',
  summary: 'Conversations with verified investors, by last message.',
  query: inboxQuery,
  response: pageOf(conversationSchema),
})

export const getUnread = defineEndpoint({
  ...asSeller,
  ...unreadCounts,
  path: '/conversations/unread',
})

export const getConversation = defineEndpoint({
  ...onConversation,
  method: 'GET',
  path: '/conversations/:id',
  summary: 'One conversation.',
})

export const listMessages = defineEndpoint({
  ...asSeller,
  ...history,
  path: '/conversations/:id/messages',
})

export const blockConversation = defineEndpoint({
  ...onConversation,
  method: 'POST',
  path: '/conversations/:id/block',
  summary: 'Block the investor, in all their conversations, listings, files and links.',
})

export const unblockConversation = defineEndpoint({
  ...onConversation,
  method: 'DELETE',
  path: '/conversations/:id/block',
  summary: 'Unblock the investor, which restores all that they had.',
})

export const declineConversation = defineEndpoint({
  ...onConversation,
  method: 'POST',
  path: '/conversations/:id/decline',
  summary: 'Send a polite no, which opens no listing. Declining twice sends one message.',
  body: z.object({ body: messageBody.default(DECLINE_MESSAGE) }).prefault({}),
})

export const reportConversation = defineEndpoint({
  ...asSeller,
  ...report,
  path: '/conversations/:id/report',
})

export const listInvestorConversations = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/conversations',
  summary: 'Conversations, by last message.',
  query: investorInboxQuery,
  response: pageOf(investorConversationSchema),
})

export const startConversation = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/conversations',
  summary: 'Start a conversation, or get the one that exists for this seller and listing.',
  body: z.object({ sellerId: id, listingId: id.nullish() }),
  response: investorConversationSchema,
})

export const getInvestorUnread = defineEndpoint({
  ...asInvestor,
  ...unreadCounts,
  path: '/investor/conversations/unread',
})

export const getInvestorConversation = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/conversations/:id',
  summary: 'One conversation.',
  params: idParams,
  response: investorConversationSchema,
})

export const listInvestorMessages = defineEndpoint({
  ...asInvestor,
  ...history,
  path: '/investor/conversations/:id/messages',
})

export const reportInvestorConversation = defineEndpoint({
  ...asInvestor,
  ...report,
  path: '/investor/conversations/:id/report',
})
