/** The one e-mail that followers get about a new listing. */
import { propertyInWords } from '@offmarket/shared/invites/wording'
import { formatMoney } from '@offmarket/shared/money'
import { LIVE_STATUSES } from '@offmarket/shared/vocabulary'
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm'
import { accounts, announcements, follows, investors, listings, sellers } from '../../db/schema'
import { seesListing } from '../access/policy'
import { unsubscribeUrl } from '../accounts/unsubscribe'
import { defineJob, type Context } from '../context'
import { requireOwnListing } from '../listings/own'

const BATCH_SIZE = 50

const recipients = (ctx: Context, listingId: string, sees: SQL | undefined) =>
  ctx.db
    .select({
      investorId: investors.id,
      to: accounts.email,
      sellerName: sellers.displayName,
      listing: {
        propertyType: listings.propertyType,
        city: listings.city,
        region: listings.region,
        askingPrice: listings.askingPrice,
      },
    })
    .from(listings)
    .innerJoin(sellers, eq(sellers.id, listings.sellerId))
    .innerJoin(follows, eq(follows.sellerId, listings.sellerId))
    .innerJoin(investors, eq(investors.id, follows.investorId))
    .innerJoin(accounts, eq(accounts.id, investors.authId))
    .leftJoin(
      announcements,
      and(eq(announcements.listingId, listings.id), eq(announcements.investorId, investors.id)),
    )
    .where(
      and(
        eq(listings.id, listingId),
        eq(investors.mailNewListings, true),
        isNull(announcements.investorId),
        sees,
      ),
    )

export async function announcementOf(ctx: Context, sellerId: string, listingId: string) {
  await requireOwnListing(ctx, sellerId, listingId)
  const sees = seesListing(investors.id, ctx.clock.now(), ['not_on_offer'])
  const due = recipients(ctx, listingId, sees).as('due')
  const rows = await ctx.db.select({ id: due.investorId }).from(due)
  return { investorIds: rows.map(({ id }) => id) }
}

/** Asks the policy afresh, and records each mail in the transaction that sends it. */
async function mailNextBatch(tx: Context, listingId: string) {
  const seesNow = and(
    inArray(listings.status, LIVE_STATUSES),
    seesListing(investors.id, tx.clock.now()),
  )
  const batch = await recipients(tx, listingId, seesNow).limit(BATCH_SIZE)
  for (const { investorId, to, sellerName, listing } of batch) {
    const claimed = await tx.db
      .insert(announcements)
      .values({ listingId, investorId })
      .onConflictDoNothing()
      .returning()
    if (claimed.length === 0) continue
    const price = listing.askingPrice ? `, asking ${formatMoney(listing.askingPrice)}` : ''
    await tx.mail.send({
      to,
      subject: `New listing from ${sellerName}`,
      text: `${sellerName} has a new off-market listing: ${propertyInWords(listing)}${price}.\n\n${tx.settings.publicUrl}/buyer/listings/${listingId}\n`,
      unsubscribeUrl: unsubscribeUrl(tx, investorId, 'mailNewListings'),
    })
  }
  return batch.length
}

export const announceListingJob = defineJob<{ listingId: string }>({
  name: 'announce-listing',
  async run(ctx, { listingId }) {
    let mailed
    do mailed = await ctx.transaction((tx) => mailNextBatch(tx, listingId))
    while (mailed === BATCH_SIZE)
  },
})

/** Call in the transaction that publishes. */
export const announceListing = (tx: Context, listingId: string) =>
  tx.jobs.enqueue(announceListingJob, { listingId })
