import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import type { Revocation, revokeInvite } from '@offmarket/shared/api/invites'
import { invitePath } from '@offmarket/shared/api/landing'
import { hasExpired } from '@offmarket/shared/invites/standing'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import { follows, investors, inviteJoins, invites, listings } from '../../db/schema'
import { changingAudience, previewAudienceChange, type Scope } from '../access/changes'
import { watchExpiry } from '../access/expiry'
import { isAmong } from '../access/narrowing'
import { isInConversation, isInGoodStanding, seesListing } from '../access/policy'
import type { Context } from '../context'
import { dismissFollowers } from '../followers/leaving'
import { followingChanged } from './changes'
import { tellLinkHolders } from './holders'
import { newLink } from './links'
import { lockTarget, ownLinkTo } from './manage'
import { tellInvestor } from './notices'
import { requireOwnLink, toInvite, type Link } from './records'

const NAMES_SHOWN = 100

const markRevoked = (tx: Context, id: string) =>
  tx.db
    .update(invites)
    .set({ revokedAt: sql`coalesce(${invites.revokedAt}, ${tx.clock.now().toISOString()})` })
    .where(eq(invites.id, id))

/** Those in a conversation come first. */
function peopleWhere(ctx: Context, sellerId: string, which: SQL) {
  const inConversation = isInConversation(sellerId, investors.id)
  return ctx.db
    .select({
      id: investors.id,
      displayName: investors.displayName,
      inConversation,
      shown: isInGoodStanding(sellerId, investors.id),
    })
    .from(investors)
    .where(which)
    .orderBy(desc(inConversation), investors.displayName)
}

const followsBy = ({ id }: Link) =>
  sql`${investors.id} in (select ${follows.investorId} from ${follows} where ${follows.inviteId} = ${id})`

/** Those who joined by this link and see its listing now. */
function viewersBy(ctx: Context, { id, sellerId, listingId }: Link) {
  const sees = sql`exists (select from ${listings} where ${listings.id} = ${listingId} and ${seesListing(investors.id, ctx.clock.now())})`
  return peopleWhere(
    ctx,
    sellerId,
    sql`${investors.id} in (select ${inviteJoins.investorId} from ${inviteJoins}
    where ${inviteJoins.inviteId} = ${id} and ${inviteJoins.state} = 'joined') and ${sees}`,
  )
}

type Person = Awaited<ReturnType<typeof peopleWhere>>[number]

async function summaryOf(
  ctx: Context,
  sellerId: string,
  which: SQL,
): Promise<Revocation['losing']> {
  const shown = ctx.db
    .select({
      id: investors.id,
      displayName: investors.displayName,
      inConversation: isInConversation(sellerId, investors.id).as('in_conversation'),
    })
    .from(investors)
    .where(and(which, isInGoodStanding(sellerId, investors.id)))
    .as('shown')
  const { id, displayName, inConversation } = shown
  const rows = await ctx.db
    .select({
      person: { id, displayName, inConversation },
      count: sql<number>`count(*) over ()`,
      inConversation: sql<number>`count(*) filter (where ${inConversation}) over ()`,
    })
    .from(shown)
    .orderBy(desc(inConversation), displayName)
    .limit(NAMES_SHOWN)
  return {
    count: rows[0]?.count ?? 0,
    inConversation: rows[0]?.inConversation ?? 0,
    people: rows.map(({ person }) => person),
  }
}

export async function whoLosesAccess(
  ctx: Context,
  sellerId: string,
  id: string,
): Promise<Revocation> {
  const link = await requireOwnLink(ctx, sellerId, id)
  const changes = link.listingId
    ? await previewAudienceChange(ctx, { sellerId, listingId: link.listingId }, async (tx) =>
        markRevoked(tx, id),
      )
    : []
  const lost = changes.flatMap((change) => change.lost)
  return {
    losing: await summaryOf(ctx, sellerId, isAmong(investors.id, lost)),
    followers: await summaryOf(ctx, sellerId, followsBy(link)),
  }
}

/** They are entered as having joined, so they keep what they had, until the same date. */
async function givePersonalLink(tx: Context, link: Link, person: Person) {
  const { sellerId, listingId, expiresAt } = link
  const personal = { ...newLink(tx, sellerId, listingId), expiresAt, id: crypto.randomUUID() }
  const { id: inviteId, createdAt } = personal
  await tx.db
    .insert(invites)
    .values({ ...personal, forInvestorId: person.id, label: person.displayName, joinedCount: 1 })
  await tx.db
    .insert(inviteJoins)
    .values({ inviteId, investorId: person.id, state: 'joined', createdAt, joinedAt: createdAt })
  await watchExpiry(tx, inviteId, expiresAt)
  await tx.db
    .update(follows)
    .set({ inviteId })
    .where(and(eq(follows.inviteId, link.id), eq(follows.investorId, person.id)))
  await tellInvestor(tx, {
    news: 'personal_link',
    sellerId,
    investorId: person.id,
    path: invitePath(personal.slug),
  })
}

async function endLink(tx: Context, link: Link, { removeFollowers, keepConversations }: Choices) {
  const seeing = await viewersBy(tx, link)
  await markRevoked(tx, link.id)
  if (link.listingId) {
    await tx.db
      .update(listings)
      .set({ shareSlug: null })
      .where(and(eq(listings.id, link.listingId), eq(listings.shareSlug, link.slug)))
  }
  const stillSeeing = new Set((await viewersBy(tx, link)).map((person) => person.id))
  const leaving = removeFollowers ? await peopleWhere(tx, link.sellerId, followsBy(link)) : []

  const affected = [...seeing.filter((person) => !stillSeeing.has(person.id)), ...leaving]
  const kept = new Map(
    affected
      .filter((person) => keepConversations && person.inConversation && person.shown)
      .map((person) => [person.id, person]),
  )
  if (!link.revokedAt && !hasExpired(link, tx.clock.now())) {
    for (const person of kept.values()) await givePersonalLink(tx, link, person)
  }
  await dismissFollowers(
    tx,
    link.sellerId,
    leaving.map((person) => person.id).filter((id) => !kept.has(id)),
  )

  followingChanged(tx, [link.sellerId])
  await tellLinkHolders(tx, eq(invites.id, link.id))
}

type Choices = ParsedRequest<typeof revokeInvite>['body']

/** A link's end concerns its own listing, if any. Removing its followers may concern them all. */
async function reachOfEnding(
  tx: Context,
  link: Link,
  { removeFollowers }: Choices,
): Promise<Scope> {
  const { id, sellerId, listingId } = link
  if (!removeFollowers) return { sellerId, listingIds: listingId ? [listingId] : [] }
  const people = await tx.db
    .select({ id: inviteJoins.investorId })
    .from(inviteJoins)
    .where(eq(inviteJoins.inviteId, id))
    .union(tx.db.select({ id: follows.investorId }).from(follows).where(eq(follows.inviteId, id)))
  return { sellerId, investorIds: people.map((person) => person.id) }
}

export async function revokeLink(ctx: Context, sellerId: string, id: string, choices: Choices) {
  const { listingId } = await requireOwnLink(ctx, sellerId, id)
  return ctx.transaction(async (tx) => {
    const { shareable } = await lockTarget(tx, sellerId, listingId)
    const link = await requireOwnLink(tx, sellerId, id)
    const scope = await reachOfEnding(tx, link, choices)
    await changingAudience(tx, scope, (inner) => endLink(inner, link, choices))
    const replaced = choices.replace && link.own && shareable
    return {
      ...toInvite(tx, await requireOwnLink(tx, sellerId, id)),
      // Replacing a link must not drop its guards.
      replacement: replaced ? await ownLinkTo(tx, sellerId, listingId, link) : null,
    }
  })
}
