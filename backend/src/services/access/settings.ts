import type { AccessChange, AccessPreview, ListingAccess } from '@offmarket/shared/api/audience'
import type { Visibility } from '@offmarket/shared/vocabulary'
import { and, eq, sql } from 'drizzle-orm'
import { invalidField } from '../../core/errors'
import {
  followerLists,
  investors,
  listings,
  media,
  narrowedLists,
  narrowedPeople,
  sellers,
  type ListingRow,
} from '../../db/schema'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { startingAudience, updateDocument } from '../media/documents'
import { audienceOf } from './audiences'
import { isUnpublished, supposingPublished } from './audience'
import { changingAudience, without } from './changes'
import { audienceCounts } from './counts'
import { appendToLog } from './log'
import { replaceSelection } from './narrowing'
import { crowdOf } from './people'
import { isKnownTo, seesAddress } from './policy'
import { rehearse } from './rehearse'

const NOT_A_CONTACT = 'Someone outside your contacts'

async function narrowingOf(ctx: Context, { id, sellerId, narrowed }: ListingRow) {
  const people = await ctx.db
    .select({
      id: investors.id,
      mode: narrowedPeople.mode,
      name: sql<string>`case when ${isKnownTo(sellerId, investors.id)}
        then ${investors.displayName} else ${NOT_A_CONTACT} end`,
    })
    .from(narrowedPeople)
    .innerJoin(investors, eq(investors.id, narrowedPeople.investorId))
    .where(eq(narrowedPeople.listingId, id))
    .orderBy(investors.displayName, investors.id)
  const lists = await ctx.db
    .select({ id: followerLists.id, mode: narrowedLists.mode, name: followerLists.name })
    .from(narrowedLists)
    .innerJoin(followerLists, eq(followerLists.id, narrowedLists.listId))
    .where(eq(narrowedLists.listingId, id))
    .orderBy(followerLists.name, followerLists.id)
  const selection = (mode: 'only' | 'except') => ({
    investorIds: people.filter((row) => row.mode === mode).map((row) => row.id),
    listIds: lists.filter((row) => row.mode === mode).map((row) => row.id),
  })
  return {
    only: narrowed ? selection('only') : null,
    except: selection('except'),
    names: Object.fromEntries([...people, ...lists].map((row) => [row.id, row.name])),
  }
}

export async function readAccess(
  ctx: Context,
  sellerId: string,
  listingId: string,
): Promise<ListingAccess> {
  const listing = await requireOwnListing(ctx, sellerId, listingId)
  const { title, status, version, visibility, addressAudience, watermark } = listing
  const counts = await audienceCounts(ctx, sellerId, [listingId])
  return {
    ...{ listingId, title, status, version, visibility, address: addressAudience, watermark },
    ...(await narrowingOf(ctx, listing)),
    audienceCount: counts.get(listingId)?.audienceCount ?? 0,
  }
}

async function narrow(ctx: Context, listing: ListingRow, { only, except }: AccessChange) {
  if (only === undefined && !except) return
  const before = await narrowingOf(ctx, listing)
  if (only !== undefined)
    await replaceSelection(ctx, listing, 'only', only ?? { investorIds: [], listIds: [] })
  if (except) await replaceSelection(ctx, listing, 'except', except)
  const narrowed = only === undefined ? listing.narrowed : only !== null
  const after = await narrowingOf(ctx, { ...listing, narrowed })
  const changed = (['only', 'except'] as const).filter(
    (mode) => JSON.stringify(before[mode]) !== JSON.stringify(after[mode]),
  )
  await appendToLog(
    ctx,
    changed.map((mode) => ({
      listingId: listing.id,
      kind: 'narrowing',
      value: after[mode] ? mode : 'off',
    })),
  )
}

const documentsOf = (ctx: Context, listingId: string) =>
  ctx.db
    .select()
    .from(media)
    .where(and(eq(media.listingId, listingId), eq(media.kind, 'document')))
    .orderBy(media.position)

/** Withholding the address also withholds the documents that print it. Showing it opens none. */
async function moveDocuments(ctx: Context, listing: ListingRow, change: AccessChange) {
  const withholds = change.address === 'approved' && listing.addressAudience !== 'approved'
  if (!withholds && !change.documents) return
  const documents = await documentsOf(ctx, listing.id)
  const chosen = new Map(change.documents?.map(({ id, audience }) => [id, audience]))
  if ([...chosen.keys()].some((id) => !documents.some((document) => document.id === id)))
    throw invalidField('documents', 'One of these documents is no longer on the listing.')

  for (const document of documents) {
    const follows =
      withholds &&
      document.audience === 'audience' &&
      startingAudience({ ...listing, addressAudience: 'approved' }, document) === 'approved'
    const audience = chosen.get(document.id) ?? (follows ? 'approved' : document.audience)
    if (audience !== document.audience)
      await updateDocument(ctx, listing.sellerId, document.id, { audience })
  }
}

async function applyChange(ctx: Context, listing: ListingRow, change: AccessChange) {
  const { visibility = listing.visibility, address, only, watermark } = change
  await narrow(ctx, listing, change)
  await ctx.db
    .update(listings)
    .set({
      visibility,
      // Visibility is also an editor field: a draft that read the old one must be told it is stale.
      version: listing.version + Number(visibility !== listing.visibility),
      addressAudience: address,
      narrowed: only === undefined ? undefined : only !== null,
      watermark,
      updatedAt: ctx.clock.now().toISOString(),
    })
    .where(eq(listings.id, listing.id))
  await moveDocuments(ctx, listing, change)
}

export function changeAccess(
  ctx: Context,
  sellerId: string,
  listingId: string,
  change: AccessChange,
) {
  return ctx.transaction(async (tx) => {
    const listing = await requireOwnListing(tx, sellerId, listingId, { lock: true })
    await changingAudience(tx, { sellerId, listingId }, (inner) =>
      applyChange(inner, listing, change),
    )
    return readAccess(tx, sellerId, listingId)
  })
}

async function exposure(ctx: Context, listing: ListingRow) {
  const viewers = await ctx.db
    .select({ id: sql<string>`viewer.id`, seesAddress: seesAddress(sql`viewer.id`) })
    .from(listings)
    .crossJoinLateral(sql`${audienceOf(ctx.clock.now(), supposingPublished(listing))} viewer`)
    .where(eq(listings.id, listing.id))
  return {
    listing: viewers.map(({ id }) => id),
    address: viewers.filter((viewer) => viewer.seesAddress).map(({ id }) => id),
    documents: await documentsOf(ctx, listing.id),
  }
}

export function previewAccess(
  ctx: Context,
  sellerId: string,
  listingId: string,
  change: AccessChange,
): Promise<AccessPreview> {
  return rehearse(ctx, async (tx) => {
    const listing = await requireOwnListing(tx, sellerId, listingId, { lock: true })
    const before = await exposure(tx, listing)
    await applyChange(tx, listing, change)
    const after = await exposure(tx, listing)

    const gained = without(after.listing, before.listing)
    const lost = without(before.listing, after.listing)
    return {
      ifPublished: isUnpublished(listing),
      audienceCount: after.listing.length,
      gains: await crowdOf(tx, gained),
      loses: await crowdOf(tx, lost),
      gainsAddress: await crowdOf(tx, without(after.address, [...before.address, ...gained])),
      losesAddress: await crowdOf(tx, without(before.address, [...after.address, ...lost])),
      documents: after.documents.filter((document) =>
        before.documents.some(
          (was) => was.id === document.id && was.audience !== document.audience,
        ),
      ),
    }
  })
}

export async function changeDefaultVisibility(
  ctx: Context,
  sellerId: string,
  defaultVisibility: Visibility,
) {
  await ctx.db.update(sellers).set({ defaultVisibility }).where(eq(sellers.id, sellerId))
  ctx.events.changed([sellerId], ['account'])
  return { defaultVisibility }
}
