import type { ListingSave } from '@offmarket/shared/api/listings'
import { LISTING_FIELDS } from '@offmarket/shared/listings/fields'
import { missingToPublish, nameNeeds, needsAsErrors } from '@offmarket/shared/listings/publishing'
import { isLive, LISTING_STATES } from '@offmarket/shared/listings/states'
import { eq, sql } from 'drizzle-orm'
import { conflict, invalid, notFound } from '../../core/errors'
import { deletedListings, listings, sellers, type ListingRow } from '../../db/schema'
import { changingAudience } from '../access/changes'
import type { Context } from '../context'
import { requireOwnListing } from './own'
import { lookUpPinLater, pinChange } from './pin'
import { readListing } from './records'

/** Says whether the id was free. */
async function insertBlank(tx: Context, sellerId: string, id: string) {
  const now = tx.clock.now().toISOString()
  const visibility = sql`(select ${sellers.defaultVisibility} from ${sellers} where ${sellers.id} = ${sellerId})`
  const inserted = await tx.db
    .insert(listings)
    .values({ id, sellerId, visibility, createdAt: now, updatedAt: now })
    .onConflictDoNothing()
    .returning({ id: listings.id })
  if (inserted.length === 0) return false
  // Asked after the insert, which waits for a deletion that is under way.
  if (await tx.db.$count(deletedListings, eq(deletedListings.id, id))) throw notFound('listing')
  return true
}

function requireEditable(row: ListingRow, version: ListingSave['version']) {
  if (!LISTING_STATES[row.status].editable) {
    throw conflict('listing_sold', 'A sold listing can no longer be changed.')
  }
  if (version !== row.version) {
    throw conflict('stale_version', 'This listing was changed elsewhere. Read it again, then save.')
  }
}

function requireStillPublishable(row: ListingRow) {
  const missing = isLive(row.status) ? missingToPublish(row, row.coverMediaId !== null) : []
  if (missing.length > 0) {
    throw invalid(`A live listing needs ${nameNeeds(missing)}.`, needsAsErrors(missing))
  }
}

export async function putListing(ctx: Context, sellerId: string, id: string, body: ListingSave) {
  const { version, lat, lng, ...fields } = body
  await changingAudience(ctx, { sellerId, listingId: id }, async (tx) => {
    const isNew = await insertBlank(tx, sellerId, id)
    const row = await requireOwnListing(tx, sellerId, id, { lock: true })
    const next = { ...row, ...fields }
    const edited = LISTING_FIELDS.some((name) => next[name] !== row[name])
    const pin = pinChange(row, next, { lat, lng })
    if (!edited && !pin) return

    if (!isNew) requireEditable(row, version)
    requireStillPublishable(next)
    await tx.db
      .update(listings)
      .set({
        ...fields,
        ...pin,
        version: edited && !isNew ? row.version + 1 : row.version,
        updatedAt: tx.clock.now().toISOString(),
      })
      .where(eq(listings.id, id))
    if (pin?.pinSource === null) await lookUpPinLater(tx, next)
  })
  return readListing(ctx, sellerId, id)
}
