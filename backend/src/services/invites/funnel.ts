import type { Funnel, InvitePerson, Stage } from '@offmarket/shared/api/invites'
import type { PageQuery } from '@offmarket/shared/api/page'
import { stateOfLink } from '@offmarket/shared/invites/standing'
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { conversations, investors, inviteJoins, inviteVisits, listings } from '../../db/schema'
import { mayDealWith } from '../access/policy'
import type { Context } from '../context'
import { requireOwnLink, toInvite, type Link } from './records'

/** Who counts in each step, as conditions on the `invite_joins` row of the query. */
function stepsOf(link: Link, now: Date): Record<keyof Funnel, SQL> {
  const { sellerId, listingId } = link
  const { investorId, joinedAt, state } = inviteJoins
  const joined = isNotNull(joinedAt)
  // A listing's link answers for that listing; a profile link for whatever followed the join.
  const wrote = listingId
    ? eq(conversations.listingId, listingId)
    : sql`${conversations.askedAt} >= ${joinedAt}`
  const bought = listingId
    ? eq(listings.id, listingId)
    : sql`${listings.buyerConfirmedAt} >= ${joinedAt}`
  // Nobody waits for a link that has ended, or for a listing that is sold.
  const waiting = (step: SQL) =>
    ['live', 'full'].includes(stateOfLink(link, now)) ? step : sql`false`
  return {
    opened: sql`true`,
    waitingVerification: waiting(eq(state, 'waiting_verification')),
    waitingApproval: waiting(
      sql`(${state} = 'waiting_approval' and ${mayDealWith(sellerId, investorId)})`,
    ),
    joined,
    wrote: sql`(${joined} and exists (select from ${conversations}
      where ${conversations.sellerId} = ${sellerId} and ${conversations.investorId} = ${investorId}
        and ${conversations.askedAt} is not null and ${wrote}))`,
    bought: sql`(${joined} and exists (select from ${listings}
      where ${listings.sellerId} = ${sellerId} and ${listings.buyerId} = ${investorId}
        and ${listings.buyerConfirmedAt} is not null and ${bought}))`,
  }
}

const countWhere = (step: SQL) => sql<number>`(count(*) filter (where ${step}))::int`

export async function inviteWithFunnel(ctx: Context, sellerId: string, id: string) {
  const link = await requireOwnLink(ctx, sellerId, id)
  const steps = stepsOf(link, ctx.clock.now())
  const ofLink = eq(inviteJoins.inviteId, id)
  // As a `where`, a step that reads another table is one join; as a `filter`, a look-up per person.
  const countApart = (step: SQL) => ctx.db.$count(inviteJoins, and(ofLink, step))
  const [row] = await ctx.db
    .select({
      opened: countWhere(steps.opened),
      waitingVerification: countWhere(steps.waitingVerification),
      waitingApproval: countWhere(steps.waitingApproval),
      joined: countWhere(steps.joined),
      wrote: countApart(steps.wrote),
      bought: countApart(steps.bought),
    })
    .from(inviteJoins)
    .where(ofLink)
  const people = found(row, 'link')
  const unnamed = await ctx.db.$count(
    inviteVisits,
    and(eq(inviteVisits.inviteId, id), eq(inviteVisits.anonymous, true)),
  )
  return { ...toInvite(ctx, link), funnel: { ...people, opened: people.opened + unnamed } }
}

export async function peopleOfLink(
  ctx: Context,
  sellerId: string,
  id: string,
  query: PageQuery & { step: keyof Funnel },
) {
  const steps = stepsOf(await requireOwnLink(ctx, sellerId, id), ctx.clock.now())
  const paging = newestFirst(query, inviteJoins.createdAt, inviteJoins.id)
  const { displayName, verified, verifiedAt } = investors
  const rows: InvitePerson[] = await ctx.db
    .select({
      id: inviteJoins.id,
      createdAt: inviteJoins.createdAt,
      investor: { id: investors.id, displayName, verified, verifiedAt },
      stage: sql<Stage>`case
        when ${steps.waitingVerification} then 'waiting_verification'
        when ${steps.waitingApproval} then 'waiting_approval'
        when ${inviteJoins.state} = 'declined' then 'declined'
        when ${steps.bought} then 'bought' when ${steps.wrote} then 'wrote'
        when ${steps.joined} then 'joined' else 'opened' end`,
    })
    .from(inviteJoins)
    .innerJoin(investors, eq(investors.id, inviteJoins.investorId))
    .where(and(eq(inviteJoins.inviteId, id), steps[query.step], paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (row) => [row.createdAt, row.id])
}
