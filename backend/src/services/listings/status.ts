import type { StatusChange } from '@offmarket/shared/api/listings'
import { missingToPublish, nameNeeds, needsAsErrors } from '@offmarket/shared/listings/publishing'
import { actionBetween, LISTING_STATES } from '@offmarket/shared/listings/states'
import { LISTING_STATUS_LABELS, type ListingStatus } from '@offmarket/shared/vocabulary'
import { eq } from 'drizzle-orm'
import { conflict, invalid } from '../../core/errors'
import { listings, type ListingRow } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { exceptInvestors } from '../access/narrowing'
import type { Context } from '../context'
import { announceListing } from '../followers/announce'
import { createListingLink, endListingLinks } from '../invites/links'
import { recordSale } from '../reputation/sales'
import { requireOwnListing } from './own'
import { readListing } from './records'

function notAllowed(from: ListingStatus) {
  const named = (status: ListingStatus) => LISTING_STATUS_LABELS[status].toLowerCase()
  const options = LISTING_STATES[from].transitions.map(({ to }) => named(to))
  const message =
    options.length > 0
      ? `From ${named(from)}, a listing can only become ${options.join(' or ')}.`
      : 'A sold listing stays sold.'
  return conflict('invalid_transition', message, { status: message })
}

async function publish(tx: Context, row: ListingRow, change: StatusChange) {
  const missing = missingToPublish(row, row.coverMediaId !== null)
  if (missing.length > 0)
    throw invalid(`Add ${nameNeeds(missing)} to publish.`, needsAsErrors(missing))

  if (change.exceptInvestorIds?.length) await exceptInvestors(tx, row.id, change.exceptInvestorIds)
  const publishedAt = tx.clock.now().toISOString()
  await tx.db.update(listings).set({ publishedAt }).where(eq(listings.id, row.id))
  await createListingLink(tx, row)
  if (!change.quiet) await announceListing(tx, row.id)
}

export async function moveListing(
  ctx: Context,
  sellerId: string,
  listingId: string,
  change: StatusChange,
) {
  await changingAudience(ctx, { sellerId, listingId }, async (tx) => {
    const row = await requireOwnListing(tx, sellerId, listingId, { lock: true })
    // A retry after a lost reply must not publish or count a sale twice.
    if (row.status === change.status) return
    const action = actionBetween(row.status, change.status)
    if (!action) throw notAllowed(row.status)

    await tx.db
      .update(listings)
      .set({ status: change.status, updatedAt: tx.clock.now().toISOString() })
      .where(eq(listings.id, listingId))
    if (action === 'publish') await publish(tx, row, change)
    if (action === 'withdraw') await endListingLinks(tx, listingId)
    if (action === 'mark_sold') await recordSale(tx, row, change)
    tx.events.changed([sellerId], ['account', 'invites'])
  })
  return readListing(ctx, sellerId, listingId)
}
