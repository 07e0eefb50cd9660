/** The one queue of joins and requests to follow. */
import type { JoinRequest } from '@offmarket/shared/api/join-requests'
import { invitePath } from '@offmarket/shared/api/landing'
import type { PageQuery } from '@offmarket/shared/api/page'
import { isDead, makesFollowers } from '@offmarket/shared/invites/standing'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import {
  accounts,
  followRequests,
  investors,
  inviteJoins,
  invites,
  listings,
  removedFollowers,
} from '../../db/schema'
import { changingAudience } from '../access/changes'
import { inviteIsLive, isInGoodStanding, mayDealWith } from '../access/policy'
import type { Context } from '../context'
import { startFollowing } from '../followers/following'
import { followingChanged, lockFollowing } from './changes'
import { recordJoinState, visitorAt } from './joins'
import { tellInvestor } from './notices'
import { requireOwnLink } from './records'

const waitingFor = (sellerId: string, now: Date) =>
  sql`(select ${inviteJoins.id}, ${inviteJoins.investorId}, ${inviteJoins.inviteId}, ${inviteJoins.askedAt}
      from ${inviteJoins} join ${invites} on ${invites.id} = ${inviteJoins.inviteId}
      where ${invites.sellerId} = ${sellerId} and ${inviteJoins.state} = 'waiting_approval' and ${inviteIsLive(now)}
        and not exists (select from ${listings} where ${listings.id} = ${invites.listingId} and ${listings.status} = 'sold')
    union all select ${followRequests.id}, ${followRequests.investorId}, null, ${followRequests.createdAt}
      from ${followRequests} where ${followRequests.sellerId} = ${sellerId} and not ${followRequests.declined}
  ) as waiting(id, investor_id, invite_id, asked_at)`

export async function requestsFor(ctx: Context, sellerId: string, query: PageQuery) {
  const waiting = waitingFor(sellerId, ctx.clock.now())
  const isShown = isInGoodStanding(sellerId, sql`waiting.investor_id`)
  const paging = newestFirst(query, sql`waiting.asked_at`, sql`waiting.id`)
  // Cut before the joins, so that only those on the page are looked up.
  const page = sql`(select * from ${waiting} where ${and(isShown, paging.where)}
    order by ${sql.join(paging.orderBy, sql`, `)} limit ${paging.limit}) as waiting`
  const { id, displayName, verified, verifiedAt } = investors
  const rows = await ctx.db
    .select({
      id: sql<string>`waiting.id`,
      createdAt: sql`waiting.asked_at`.mapWith(followRequests.createdAt),
      total: sql<number>`(select count(*)::int from ${waiting} where ${isShown})`,
      investor: { id, displayName, verified, verifiedAt },
      inviteId: invites.id,
      linkLabel: sql<string | null>`coalesce(${invites.label}, ${invites.email})`,
      listingTitle: listings.title,
      visibility: listings.visibility,
      reason: sql<JoinRequest['reason']>`case when ${invites.id} is null then 'follow'
        when ${invites.email} <> ${accounts.email} or ${invites.forInvestorId} <> ${investors.id} then 'someone_elses_link'
        when ${removedFollowers.investorId} is not null then 'removed_before' else 'approval_link' end`,
    })
    .from(investors)
    .innerJoin(page, sql`${investors.id} = waiting.investor_id`)
    .innerJoin(accounts, eq(accounts.id, investors.authId))
    .leftJoin(invites, sql`${invites.id} = waiting.invite_id`)
    .leftJoin(listings, eq(listings.id, invites.listingId))
    .leftJoin(
      removedFollowers,
      and(eq(removedFollowers.sellerId, sellerId), eq(removedFollowers.investorId, investors.id)),
    )
    .orderBy(...paging.orderBy)
  const requests = rows.map((row): JoinRequest => ({
    ...row,
    grants: makesFollowers(row.visibility) ? 'follow' : 'listing',
  }))
  return { ...paging.page(requests, (row) => [row.createdAt, row.id]), total: rows[0]?.total ?? 0 }
}

async function answerFollow(
  tx: Context,
  request: typeof followRequests.$inferSelect,
  approve: boolean,
) {
  const { id, sellerId, investorId } = request
  if (approve) {
    await changingAudience(tx, { sellerId, investorId }, (inner) =>
      startFollowing(inner, sellerId, investorId, null),
    )
    await tellInvestor(tx, {
      news: 'follow_accepted',
      sellerId,
      investorId,
      path: `/buyer/sellers/${sellerId}`,
    })
  } else {
    await tx.db.update(followRequests).set({ declined: true }).where(eq(followRequests.id, id))
  }
  followingChanged(tx, [sellerId, investorId])
}

async function answerJoin(tx: Context, sellerId: string, id: string, approve: boolean) {
  const [row] = await tx.db
    .select({
      inviteId: inviteJoins.inviteId,
      investorId: inviteJoins.investorId,
      state: inviteJoins.state,
    })
    .from(inviteJoins)
    .innerJoin(invites, eq(invites.id, inviteJoins.inviteId))
    .where(
      and(
        eq(inviteJoins.id, id),
        eq(invites.sellerId, sellerId),
        inArray(
          inviteJoins.state,
          approve ? ['waiting_approval', 'declined', 'joined'] : ['waiting_approval', 'declined'],
        ),
        mayDealWith(sellerId, inviteJoins.investorId),
      ),
    )
  const { inviteId, investorId, state } = found(row, 'request')
  if (state === 'joined') return
  const link = await requireOwnLink(tx, sellerId, inviteId)
  const visitor = await visitorAt(tx, link, investorId)
  if (!approve) return recordJoinState(tx, link, investorId, visitor, 'declined')

  if (isDead(visitor.linkState) || visitor.linkState === 'sold')
    throw conflict('link_closed', 'This link no longer takes anyone.')
  if (visitor.linkState === 'full' && !visitor.counted)
    throw conflict('link_full', 'This link is full. Raise its limit to approve more people.')
  await recordJoinState(tx, link, investorId, visitor, 'joined')
  await tellInvestor(tx, {
    news: 'join_approved',
    sellerId,
    investorId,
    path: invitePath(link.slug),
  })
}

export function answerWaiting(ctx: Context, sellerId: string, id: string, approve: boolean) {
  return ctx.transaction(async (tx) => {
    await lockFollowing(tx, sellerId)
    const [follow] = await tx.db
      .select()
      .from(followRequests)
      .where(
        and(
          eq(followRequests.id, id),
          eq(followRequests.sellerId, sellerId),
          mayDealWith(sellerId, followRequests.investorId),
        ),
      )
    await (follow ? answerFollow(tx, follow, approve) : answerJoin(tx, sellerId, id, approve))
    return { id, approved: approve }
  })
}
