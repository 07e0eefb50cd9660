import {
  DELETED_SELLER_NAME,
  type Conversation,
  type InboxQuery,
  type InvestorConversation,
  type InvestorInboxQuery,
  type UnreadCounts,
} from '@offmarket/shared/api/conversations'
import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { nameWords } from '@offmarket/shared/names'
import { and, desc, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst, SORT_FIRST } from '../../db/paging'
import { conversations, investors, listings, messages, sellers } from '../../db/schema'
import { containsName } from '../../db/search'
import { isBlocked, isInConversation, perRow, seesListing } from '../access/policy'
import type { Context } from '../context'
import { asInvestor, asSeller, isShownTo, SIDES, type Participant } from './parties'
import { hasMatch, newestMatch } from './search'

const PREVIEW_LENGTH = 160
const LEAD_IN_LENGTH = 30

const threadFields = {
  id: conversations.id,
  sellerId: conversations.sellerId,
  investorId: conversations.investorId,
  listingId: conversations.listingId,
  listingRemoved: sql<boolean>`${conversations.listingId} is null
    and ${conversations.listingKey} is not null`,
  answered: sql<boolean>`${conversations.answeredAt} is not null`,
  declined: sql<boolean>`${conversations.declinedAt} is not null
    and ${conversations.answeredAt} is null`,
  blocked: isBlocked(conversations.sellerId, conversations.investorId),
  lastSeq: conversations.lastSeq,
  lastMessageAt: conversations.lastMessageAt,
  lastMessage: sql<Conversation['lastMessage']>`(select json_build_object(
      'senderId', ${messages.senderId},
      'body', left(${messages.body}, ${PREVIEW_LENGTH}),
      'hasAttachment', ${messages.mediaId} is not null)
    from ${messages} where ${messages.conversationId} = ${conversations.id}
    and ${messages.seq} = ${conversations.lastSeq})`,
  createdAt: conversations.createdAt,
}

const awaitsFirstAnswer = sql`${conversations.answeredAt} is null
  and ${conversations.declinedAt} is null and not ${threadFields.blocked}`

function byLastMessage(query: PageQuery) {
  const paging = newestFirst(query, conversations.lastMessageAt, conversations.id)
  return { ...paging, orderBy: [desc(conversations.activeMinute), ...paging.orderBy] }
}

const positionOf = (row: { lastMessageAt: string; id: string }): [string, string] => [
  row.lastMessageAt,
  row.id,
]

// `offset 0` keeps the match from being looked up once for each mention.
const excerptOfMatch = (search: string) =>
  sql<string | null>`(select substr(best.body,
      greatest(1, strpos(lower(best.body), lower(${search})) - ${LEAD_IN_LENGTH}), ${PREVIEW_LENGTH})
    from (select ${newestMatch(search)} as body offset 0) best)`

function selectForSeller(ctx: Context, sellerId: string, where?: SQL, search?: string) {
  return ctx.db
    .select({
      ...threadFields,
      listingTitle: listings.title,
      unread: conversations.sellerUnread,
      sellerUnread: conversations.sellerUnread,
      investorName: investors.displayName,
      investorVerified: investors.verified,
      investorVerifiedAt: investors.verifiedAt,
      inConversation: perRow(isInConversation(conversations.sellerId, conversations.investorId)),
      match: search ? excerptOfMatch(search) : sql<null>`null`,
    })
    .from(conversations)
    .innerJoin(investors, eq(investors.id, conversations.investorId))
    .leftJoin(listings, eq(listings.id, conversations.listingId))
    .where(and(isShownTo(asSeller(sellerId)), where))
}

/** Tries conversations from the newest on, so that a common word costs no more than its page. */
function pageOfHits(
  ctx: Context,
  sellerId: string,
  search: string,
  where: SQL | undefined,
  paging: ReturnType<typeof byLastMessage>,
) {
  const { id, investorId, listingId, lastSeq, sketchedSeq, activeMinute, lastMessageAt } =
    conversations
  // Under the table's own name, so that conditions on `conversations` read it.
  const sorted = ctx.db
    .select({
      id,
      sellerId: conversations.sellerId,
      investorId,
      listingId,
      lastSeq,
      sketchedSeq,
      activeMinute,
      lastMessageAt,
    })
    .from(conversations)
    .where(and(eq(conversations.sellerId, sellerId), where))
    .orderBy(...paging.orderBy)
    .limit(SORT_FIRST)
    .as('conversations')
  const titledWith = (word: string) =>
    ctx.db
      .select({ id: listings.id })
      .from(listings)
      .where(and(eq(listings.sellerId, sellerId), containsName(listings.title, word)))
  const inNameOrTitle = (word: string) =>
    or(containsName(investors.displayName, word), inArray(listingId, titledWith(word)))
  const named = sql`(select ${and(...nameWords(search).map(inNameOrTitle))} from ${investors}
    where ${investors.id} = ${investorId})`
  const isHit = or(named, hasMatch(sellerId, search))
  return ctx.db
    .select({ id: sorted.id })
    .from(sorted)
    .where(sql`case when ${isHit} then ${isShownTo(asSeller(sellerId))} end`)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
}

export async function listForSeller(
  ctx: Context,
  sellerId: string,
  { search, unread, unanswered, listingId, investorId, ...query }: InboxQuery,
): Promise<Page<Conversation>> {
  const paging = byLastMessage(query)
  const where = and(
    paging.where,
    unread ? gt(conversations.sellerUnread, 0) : undefined,
    unanswered ? awaitsFirstAnswer : undefined,
    listingId ? eq(conversations.listingId, listingId) : undefined,
    investorId ? eq(conversations.investorId, investorId) : undefined,
  )
  const shown = search
    ? inArray(conversations.id, pageOfHits(ctx, sellerId, search, where, paging))
    : where
  const rows = await selectForSeller(ctx, sellerId, shown, search)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, positionOf)
}

export async function conversationForSeller(
  ctx: Context,
  sellerId: string,
  conversationId: string,
): Promise<Conversation> {
  const [row] = await selectForSeller(ctx, sellerId, eq(conversations.id, conversationId))
  return found(row, 'conversation')
}

export const sellerName = sql<string>`case when ${sellers.deletedAt} is null
  then ${sellers.displayName} else ${DELETED_SELLER_NAME} end`

function selectForInvestor(ctx: Context, investorId: string, where?: SQL) {
  return ctx.db
    .select({
      ...threadFields,
      listingTitle: sql<string | null>`(select ${listings.title} from ${listings}
        where ${listings.id} = ${conversations.listingId}
        and ${seesListing(investorId, ctx.clock.now())})`,
      unread: conversations.investorUnread,
      sellerName,
      sellerDeleted: sql<boolean>`${sellers.deletedAt} is not null`,
    })
    .from(conversations)
    .innerJoin(sellers, eq(sellers.id, conversations.sellerId))
    .where(and(isShownTo(asInvestor(investorId)), where))
}

export async function listForInvestor(
  ctx: Context,
  investorId: string,
  { sellerId, listingId, ...query }: InvestorInboxQuery,
): Promise<Page<InvestorConversation>> {
  const paging = byLastMessage(query)
  const where = and(
    paging.where,
    sellerId ? eq(conversations.sellerId, sellerId) : undefined,
    listingId ? eq(conversations.listingId, listingId) : undefined,
  )
  const rows = await selectForInvestor(ctx, investorId, where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, positionOf)
}

export async function conversationForInvestor(
  ctx: Context,
  investorId: string,
  conversationId: string,
): Promise<InvestorConversation> {
  const [row] = await selectForInvestor(ctx, investorId, eq(conversations.id, conversationId))
  return found(row, 'conversation')
}

/** The total is the sum of the same rows, so a tab's badge and the listing cards always agree. */
export async function unreadCounts(ctx: Context, participant: Participant): Promise<UnreadCounts> {
  const unread = conversations[SIDES[participant.role].unread]
  const rows = await ctx.db
    .select({ listingId: conversations.listingId, count: sql<number>`sum(${unread})::int` })
    .from(conversations)
    .where(and(isShownTo(participant), gt(unread, 0)))
    .groupBy(conversations.listingId)
  return {
    total: rows.reduce((total, row) => total + row.count, 0),
    byListing: Object.fromEntries(
      rows.flatMap(({ listingId, count }) => (listingId ? [[listingId, count]] : [])),
    ),
  }
}
