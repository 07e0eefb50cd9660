/** The seller's making and changing of links. */
import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import type { createInvite, updateInvite } from '@offmarket/shared/api/invites'
import { isLive } from '@offmarket/shared/listings/states'
import { hasExpired } from '@offmarket/shared/invites/standing'
import { and, eq, isNull } from 'drizzle-orm'
import { conflict, invalidField } from '../../core/errors'
import { invites } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { watchExpiry } from '../access/expiry'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { lockFollowing } from './changes'
import { tellLinkHolders } from './holders'
import { createListingLink, linksTo, newLink } from './links'
import { requireLink, requireOwnLink, selectLinks, toInvite, type Link } from './records'

const MAX_LINKS = 100_000

/** Locks the listing, if any, and then the following. Tells whether new links may point there. */
export async function lockTarget(tx: Context, sellerId: string, listingId: string | null) {
  const listing = listingId && (await requireOwnListing(tx, sellerId, listingId, { lock: true }))
  await lockFollowing(tx, sellerId)
  return { shareable: !listing || isLive(listing.status) }
}

export const notShareable = () =>
  conflict('not_shareable', 'Only a listing that is active or under contract can be shared.')

export async function requireRoomFor(tx: Context, sellerId: string, newLinks: number) {
  const held = await tx.db.$count(invites, eq(invites.sellerId, sellerId))
  if (held + newLinks > MAX_LINKS) {
    throw conflict(
      'too_many_links',
      `An account holds at most ${MAX_LINKS.toLocaleString('en-US')} links.`,
    )
  }
}

type Options = ParsedRequest<typeof updateInvite>['body']

function checked(ctx: Context, options: Options): Options {
  if (hasExpired(options, ctx.clock.now())) {
    throw invalidField('expiresAt', 'Choose a time in the future.')
  }
  return options.label === '' ? { ...options, label: null } : options
}

export function createLink(
  ctx: Context,
  sellerId: string,
  input: ParsedRequest<typeof createInvite>['body'],
) {
  const { id, target, listingId = null, email, ...options } = input
  if ((target === 'listing') !== (listingId !== null)) {
    throw invalidField(
      'listingId',
      listingId ? 'A link to the profile takes no listing.' : 'Choose a listing.',
    )
  }
  return ctx.transaction(async (tx) => {
    const { shareable } = await lockTarget(tx, sellerId, listingId)
    const [repeated] = id
      ? await selectLinks(tx).where(and(eq(invites.id, id), linksTo(sellerId, listingId)))
      : []
    if (repeated) return toInvite(tx, repeated)
    if (!shareable) throw notShareable()
    await requireRoomFor(tx, sellerId, 1)

    const [created] = await tx.db
      .insert(invites)
      .values({ ...newLink(tx, sellerId, listingId), ...checked(tx, options), id, email })
      .onConflictDoNothing()
      .returning({ id: invites.id })
    if (!created) throw conflict('id_taken', 'Make the link again with a new id.')
    await watchExpiry(tx, created.id, options.expiresAt)
    tx.events.changed([sellerId], ['invites'])
    return toInvite(tx, await requireOwnLink(tx, sellerId, created.id))
  })
}

export async function ownLinkTo(
  ctx: Context,
  sellerId: string,
  listingId: string | null,
  replaced?: Link,
) {
  const isOwn = and(linksTo(sellerId, listingId), eq(invites.own, true), isNull(invites.revokedAt))
  return ctx.transaction(async (tx) => {
    const { shareable } = await lockTarget(tx, sellerId, listingId)
    const [existing] = await selectLinks(tx).where(isOwn)
    if (existing) return toInvite(tx, existing)
    if (!shareable) throw notShareable()

    if (listingId) await createListingLink(tx, { id: listingId, sellerId })
    else await tx.db.insert(invites).values({ ...newLink(tx, sellerId, null), own: true })
    if (replaced) {
      const { label, needsApproval, maxJoins } = replaced
      const expiresAt = hasExpired(replaced, tx.clock.now()) ? null : replaced.expiresAt
      await tx.db.update(invites).set({ label, needsApproval, maxJoins, expiresAt }).where(isOwn)
    }
    tx.events.changed([sellerId], ['invites'])
    const link = await requireLink(tx, isOwn)
    await watchExpiry(tx, link.id, link.expiresAt)
    return toInvite(tx, link)
  })
}

export async function changeLink(ctx: Context, sellerId: string, id: string, options: Options) {
  const { listingId } = await requireOwnLink(ctx, sellerId, id)
  const change = async (tx: Context) => {
    await lockFollowing(tx, sellerId)
    const link = await requireOwnLink(tx, sellerId, id)
    if (link.revokedAt)
      throw conflict('link_revoked', 'A revoked link cannot be changed. Make a new one.')
    await tx.db
      .update(invites)
      .set({ id, ...checked(tx, options) })
      .where(eq(invites.id, id))
    await watchExpiry(tx, id, options.expiresAt)
    if (hasExpired(link, tx.clock.now())) await tellLinkHolders(tx, eq(invites.id, id))
    tx.events.changed([sellerId], ['invites', 'followers'])
    return toInvite(tx, await requireOwnLink(tx, sellerId, id))
  }
  // Extending an expired link gives its listing back to those who had joined.
  return listingId && options.expiresAt !== undefined
    ? changingAudience(ctx, { sellerId, listingId }, change)
    : ctx.transaction(change)
}
