import type { ListingSave } from '@offmarket/shared/api/listings'
import { and, eq, isNull } from 'drizzle-orm'
import type { Address } from '../../adapters/geocoder'
import { listings, type ListingRow } from '../../db/schema'
import { changingAudience } from '../access/changes'
import { defineJob, type Context } from '../context'

const ADDRESS_FIELDS = ['addressLine', 'city', 'region', 'postalCode'] as const

const NO_PIN = { lat: null, lng: null, pinSource: null, pinApproximate: false }

/** The pin's columns after a save, if they change. The seller's own pin outlasts a fixed typo. */
export function pinChange(
  row: ListingRow,
  next: Address,
  { lat, lng }: Pick<ListingSave, 'lat' | 'lng'>,
) {
  // A client that sends back the pin it read has placed none.
  if (lat != null && lng != null && (lat !== row.lat || lng !== row.lng)) {
    return { lat, lng, pinSource: 'device' as const, pinApproximate: false }
  }
  if (row.pinSource === 'device') return lat === null ? NO_PIN : undefined
  return ADDRESS_FIELDS.some((name) => next[name] !== row[name]) ? NO_PIN : undefined
}

async function placePin(ctx: Context, listingId: string) {
  const unpinned = and(eq(listings.id, listingId), isNull(listings.pinSource))
  const [row] = await ctx.db.select().from(listings).where(unpinned)
  if (!row) return

  const place = await ctx.geocoder(row).catch(() => {
    // The error is left out, since it may quote the address.
    ctx.log.warn({ listingId }, 'The geocoder failed, so the listing has no pin.')
  })
  if (!place) return

  const { lat, lng, approximate } = place
  const sameAddress = ADDRESS_FIELDS.map((name) => eq(listings[name], row[name]))
  await changingAudience(ctx, { sellerId: row.sellerId, listingId }, (tx) =>
    tx.db
      .update(listings)
      .set({ lat, lng, pinSource: 'geocoder', pinApproximate: approximate })
      .where(and(unpinned, ...sameAddress)),
  )
}

export const placePinJob = defineJob<{ listingId: string }>({
  name: 'place-pin',
  run: (ctx, { listingId }) => placePin(ctx, listingId),
})

/** By a job, so that a slow geocoder delays no save. */
export async function lookUpPinLater(tx: Context, { id, postalCode, city }: ListingRow) {
  if (postalCode || city) await tx.jobs.enqueue(placePinJob, { listingId: id })
}
