/** An investor's way through a link. The rules themselves are in shared/invites/standing. */
import { invitePath, type Arrival } from '@offmarket/shared/api/landing'
import {
  isDead,
  makesFollowers,
  nextJoinState,
  standingOf,
  stateOfLink,
  type JoinState,
  type Visitor,
} from '@offmarket/shared/invites/standing'
import { and, eq, sql } from 'drizzle-orm'
import { conflict, forbidden, found, notFound } from '../../core/errors'
import {
  accounts,
  conversations,
  investors,
  inviteJoins,
  invites,
  listings,
  removedFollowers,
  sellers,
} from '../../db/schema'
import { changingAudience } from '../access/changes'
import { isBlocked, isFollower, seesListing, seesProfile } from '../access/policy'
import type { Context } from '../context'
import { startFollowing } from '../followers/following'
import { followingChanged, lockFollowing } from './changes'
import { requireLink, type Link } from './records'
import { claimVisit } from './visits'

export async function visitorAt(ctx: Context, link: Link, investorId: string): Promise<Visitor> {
  const [row] = await ctx.db
    .select({
      email: accounts.email,
      verified: investors.verified,
      blocked: isBlocked(link.sellerId, investorId),
      following: isFollower(link.sellerId, investorId),
      removedId: removedFollowers.investorId,
      joinState: inviteJoins.state,
      joinedAt: inviteJoins.joinedAt,
    })
    .from(investors)
    .innerJoin(accounts, eq(accounts.id, investors.authId))
    .leftJoin(
      inviteJoins,
      and(eq(inviteJoins.inviteId, link.id), eq(inviteJoins.investorId, investorId)),
    )
    .leftJoin(
      removedFollowers,
      and(
        eq(removedFollowers.sellerId, link.sellerId),
        eq(removedFollowers.investorId, investorId),
      ),
    )
    .where(eq(investors.id, investorId))
  const { email, removedId, joinedAt, ...facts } = found(row, 'investor')
  return {
    ...facts,
    linkState: stateOfLink(link, ctx.clock.now()),
    makesFollowers: makesFollowers(link.visibility),
    needsApproval: link.needsApproval,
    someoneElses:
      (link.email ?? email) !== email || (link.forInvestorId ?? investorId) !== investorId,
    removed: removedId !== null,
    counted: joinedAt !== null,
  }
}

/** Call with the following locked, and with `visitor` read after the lock was taken. */
export async function recordJoinState(
  tx: Context,
  link: Link,
  investorId: string,
  visitor: Visitor,
  state: JoinState,
) {
  const { id: inviteId, sellerId } = link
  const now = tx.clock.now().toISOString()
  const firstJoin = state === 'joined' && !visitor.counted
  const change = {
    state,
    ...(firstJoin && { joinedAt: now }),
    ...(state === 'waiting_approval' && { askedAt: now }),
  }

  const write = async () => {
    await tx.db
      .insert(inviteJoins)
      .values({ inviteId, investorId, createdAt: now, ...change })
      .onConflictDoUpdate({ target: [inviteJoins.inviteId, inviteJoins.investorId], set: change })
    if (firstJoin) {
      await tx.db
        .update(invites)
        .set({ joinedCount: sql`${invites.joinedCount} + 1` })
        .where(eq(invites.id, inviteId))
    }
    if (state === 'joined' && visitor.makesFollowers)
      await startFollowing(tx, sellerId, investorId, inviteId)
  }
  await (state === 'joined' ? changingAudience(tx, { sellerId, investorId }, write) : write())
  followingChanged(tx, [sellerId, investorId])
}

async function advance(
  tx: Context,
  { id, sellerId }: Pick<Link, 'id' | 'sellerId'>,
  investorId: string,
  action: 'open' | 'join',
) {
  await lockFollowing(tx, sellerId)
  const link = await requireLink(tx, eq(invites.id, id))
  const visitor = await visitorAt(tx, link, investorId)
  const state = nextJoinState(visitor, action)
  if (state) await recordJoinState(tx, link, investorId, visitor, state)
  return { link, visitor: state ? await visitorAt(tx, link, investorId) : visitor }
}

async function arrivalAt(
  ctx: Context,
  link: Link,
  investorId: string,
  visitor: Visitor,
): Promise<Arrival> {
  const now = ctx.clock.now()
  const [row] = await ctx.db
    .select({
      sellerName: sellers.displayName,
      seesProfile: seesProfile(link.sellerId, investorId, now),
      seesListing: sql<boolean>`${listings.id} is not null and ${seesListing(investorId, now)}`,
      conversationId: conversations.id,
    })
    .from(sellers)
    .leftJoin(listings, sql`${listings.id} = ${link.listingId}`)
    .leftJoin(
      conversations,
      and(eq(conversations.listingId, listings.id), eq(conversations.investorId, investorId)),
    )
    .where(and(eq(sellers.id, link.sellerId), sql`${sellers.deletedAt} is null`))
  const seen = found(row, 'link')

  const standing = standingOf(visitor)
  // Someone who already has what the link offers is led there, whatever its cap or approval.
  const hasItAlready = link.listingId ? seen.seesListing : visitor.following && seen.seesProfile
  const nothingToPress = standing === 'may_follow' && visitor.following
  const state = nothingToPress || (hasItAlready && !isDead(standing)) ? 'joined' : standing
  const mayAsk = link.visibility === 'private' && link.listingStatus !== 'sold'
  const listingAccess =
    state !== 'joined' ? 'none' : seen.seesListing ? 'open' : mayAsk ? 'ask' : 'none'
  return {
    state,
    sellerName: seen.sellerName,
    sellerId: seen.seesProfile ? link.sellerId : null,
    listingId: listingAccess === 'none' ? null : link.listingId,
    listingAccess,
    following: visitor.following && seen.seesProfile,
    conversationId: listingAccess === 'none' ? null : seen.conversationId,
  }
}

export function openLink(ctx: Context, slug: string, investorId: string, visitorId?: string) {
  return ctx.transaction(async (tx) => {
    const { link, visitor } = await advance(
      tx,
      await requireLink(tx, eq(invites.slug, slug)),
      investorId,
      'open',
    )
    if (visitorId && visitor.joinState) await claimVisit(tx, link.id, visitorId)
    return arrivalAt(tx, link, investorId, visitor)
  })
}

export async function joinLink(ctx: Context, slug: string, investorId: string) {
  // Refusals come after the commit, so that the link is remembered for one who waits.
  const { link, visitor } = await ctx.transaction(async (tx) =>
    advance(tx, await requireLink(tx, eq(invites.slug, slug)), investorId, 'join'),
  )
  const standing = standingOf(visitor)
  if (isDead(standing)) throw notFound('link')
  if (standing === 'waiting_verification')
    throw forbidden('not_verified', 'This link opens once you are verified.')
  if (standing === 'full' || standing === 'closed')
    throw conflict(`link_${standing}`, 'This link takes nobody new.')
  return arrivalAt(ctx, link, investorId, visitor)
}

export interface AwaitedLink {
  sellerName: string
  path: string
  live: boolean
}

/** Opens the links that an investor came by while they were not verified, and returns them. */
export function resumeWaitingJoins(ctx: Context, investorId: string) {
  return ctx.transaction(async (tx) => {
    const waiting = await tx.db
      .select({ id: invites.id, sellerId: invites.sellerId, sellerName: sellers.displayName })
      .from(inviteJoins)
      .innerJoin(invites, eq(invites.id, inviteJoins.inviteId))
      .innerJoin(sellers, eq(sellers.id, invites.sellerId))
      .where(
        and(eq(inviteJoins.investorId, investorId), eq(inviteJoins.state, 'waiting_verification')),
      )
      // Locks are taken in one order, so two verifications cannot wait on each other.
      .orderBy(invites.sellerId, inviteJoins.createdAt)
    const resumed: AwaitedLink[] = []
    for (const { sellerName, ...awaited } of waiting) {
      const { link, visitor } = await advance(tx, awaited, investorId, 'open')
      resumed.push({ sellerName, path: invitePath(link.slug), live: !isDead(standingOf(visitor)) })
    }
    return resumed
  })
}
