import type { FirstAnswer, InvestorSheet } from '@offmarket/shared/api/investor-sheet'
import type { PageQuery } from '@offmarket/shared/api/page'
import { and, desc, eq, min, ne, notInArray, sql } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import {
  conversations,
  followRequests,
  follows,
  investors,
  inviteJoins,
  invites,
  listings,
} from '../../db/schema'
import type { Context } from '../context'
import { requireContact } from './people'
import {
  approvalOf,
  awaitsFirstAnswer,
  hasPrivateLimit,
  hiddenReason,
  isBlocked,
  isHiddenByName,
  mayDealWith,
  seesListing,
} from './policy'

export async function sheetOf(
  ctx: Context,
  sellerId: string,
  investorId: string,
): Promise<InvestorSheet> {
  const investor = await requireContact(ctx, sellerId, investorId)
  const [ties] = await ctx.db
    .select({
      blocked: isBlocked(sellerId, investorId),
      hideFuturePrivate: hasPrivateLimit(sellerId, investorId),
      followedAt: min(follows.createdAt),
      answeredAt: min(conversations.answeredAt),
      firstWroteAt: min(conversations.askedAt),
      conversationId: sql<string | null>`(array_agg(${conversations.id}::text
        order by ${conversations.lastMessageAt} desc))[1]`,
    })
    .from(investors)
    .leftJoin(follows, and(eq(follows.sellerId, sellerId), eq(follows.investorId, investors.id)))
    .leftJoin(
      conversations,
      and(
        eq(conversations.sellerId, sellerId),
        eq(conversations.investorId, investors.id),
        // Losing verification hides the conversations and the place among the followers.
        eq(investors.verified, true),
      ),
    )
    .where(eq(investors.id, investorId))
  const [cameBy] = await ctx.db
    .select({
      inviteId: invites.id,
      target: invites.target,
      label: invites.label,
      listingTitle: listings.title,
      openedAt: inviteJoins.createdAt,
    })
    .from(inviteJoins)
    .innerJoin(invites, eq(invites.id, inviteJoins.inviteId))
    .leftJoin(listings, eq(listings.id, invites.listingId))
    .where(
      and(
        eq(invites.sellerId, sellerId),
        eq(inviteJoins.investorId, investorId),
        ne(inviteJoins.state, 'waiting_verification'),
      ),
    )
    .orderBy(inviteJoins.createdAt)
    .limit(1)
  const [followRequest] = await ctx.db
    .select({ id: followRequests.id, declined: followRequests.declined })
    .from(followRequests)
    .where(
      and(
        eq(followRequests.sellerId, sellerId),
        eq(followRequests.investorId, investorId),
        mayDealWith(sellerId, investorId),
      ),
    )
  const { followedAt, ...rest } = found(ties, 'investor')
  return {
    ...investor,
    ...rest,
    followedAt: investor.verified ? followedAt : null,
    followRequest: followRequest ?? null,
    cameBy: cameBy ?? null,
  }
}

export async function standingsOf(
  ctx: Context,
  sellerId: string,
  investorId: string,
  query: PageQuery & { visibleOnly: boolean },
) {
  await requireContact(ctx, sellerId, investorId)
  const now = ctx.clock.now()
  const paging = newestFirst(query, listings.createdAt, listings.id)
  const rows = await ctx.db
    .select({
      id: listings.id,
      title: listings.title,
      status: listings.status,
      visibility: listings.visibility,
      createdAt: listings.createdAt,
      hiddenReason: hiddenReason(investorId, now),
      hiddenByName: isHiddenByName(investorId),
      needsApproval: sql<boolean>`${listings.addressAudience} = 'approved'`,
      approval: approvalOf(investorId),
    })
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        notInArray(listings.status, ['draft', 'withdrawn']),
        query.visibleOnly ? seesListing(investorId, now) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (row) => [row.createdAt, row.id])
}

export async function firstAnswerTo(
  ctx: Context,
  sellerId: string,
  investorId: string,
): Promise<FirstAnswer> {
  const { displayName, answeredAt, hideFuturePrivate } = await sheetOf(ctx, sellerId, investorId)
  const opened = answeredAt
    ? []
    : await ctx.db
        .select({ id: listings.id, title: listings.title, hidden: isHiddenByName(investorId) })
        .from(listings)
        .where(and(eq(listings.sellerId, sellerId), awaitsFirstAnswer(investorId, ctx.clock.now())))
        .orderBy(desc(listings.createdAt), listings.id)
  return { displayName, answered: answeredAt !== null, listings: opened, hideFuturePrivate }
}
