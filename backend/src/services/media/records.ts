import type { InvestorMedia, Media } from '@offmarket/shared/api/media'
import { nameForType } from '@offmarket/shared/media/formats'
import { fileLabel } from '@offmarket/shared/media/labels'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { found } from '../../core/errors'
import { conversations, listings, media, type MediaRow } from '../../db/schema'
import { seesAddress, seesFile } from '../access/policy'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'
import { imageUrl, type Viewer } from './links'
import { requireOwnMedia } from './own'

export const IN_ORDER = [media.position, media.id]

function imageUrls(ctx: Context, row: MediaRow, viewer: Viewer) {
  const photoId = row.kind === 'photo' && row.uploadState === 'ready' ? row.id : null
  return {
    thumbnailUrl: imageUrl(ctx, photoId, viewer),
    imageUrl: imageUrl(ctx, photoId, viewer, 'full'),
  }
}

export function toMedia(ctx: Context, row: MediaRow): Media {
  const { sellerId, revision, thumbnailBytes, requestedAt, ...fields } = row
  return { ...fields, ...imageUrls(ctx, row, { role: 'seller', id: sellerId }) }
}

/** For a listing that the caller already knows to be the seller's. */
export async function mediaForSeller(ctx: Context, listingId: string): Promise<Media[]> {
  const rows = await ctx.db
    .select()
    .from(media)
    .where(eq(media.listingId, listingId))
    .orderBy(...IN_ORDER)
  return rows.map((row) => toMedia(ctx, row))
}

export async function listingFiles(ctx: Context, sellerId: string, listingId: string) {
  await requireOwnListing(ctx, sellerId, listingId)
  return mediaForSeller(ctx, listingId)
}

export const fileForSeller = async (ctx: Context, sellerId: string, mediaId: string) =>
  toMedia(ctx, await requireOwnMedia(ctx, sellerId, mediaId))

/** The listing whose settings apply to a file: its own, or the one that its conversation is about. */
const governsFile = sql`${listings.id} = coalesce(${media.listingId}, (select ${conversations.listingId}
  from ${conversations} where ${conversations.id} = ${media.conversationId}))`

// A deleted listing's settings are gone, so the files of its conversations get the strictest.
const lostItsListing = sql`exists (select from ${conversations}
  where ${conversations.id} = ${media.conversationId}
  and ${conversations.listingId} is null and ${conversations.listingKey} is not null)`

// A file sent in a conversation about no listing could be about any of them.
const nameGivesAddressAway = (investorId: string) =>
  sql`exists (select from ${listings} where not ${seesAddress(investorId)} and ${governsFile})
    or ${lostItsListing}
    or (not exists (select from ${listings} where ${governsFile})
      and exists (select from ${listings}
        where ${listings.sellerId} = ${media.sellerId} and not ${seesAddress(investorId)}))`

const isWatermarked = sql`${media.stampable} and (${lostItsListing}
  or exists (select from ${listings} where ${governsFile} and ${listings.watermark}))`

function neutralName(row: MediaRow) {
  const stem = fileLabel(row).toLowerCase().replaceAll(' ', '-')
  return nameForType(`${stem}-${row.id.slice(0, 4)}`, row.mimeType)
}

/** Every read of files for an investor goes through here, and so through the policy. */
async function filesSeenBy(ctx: Context, investorId: string, which: SQL) {
  const rows = await ctx.db
    .select({
      ...getTableColumns(media),
      // Nested, because Drizzle drops table names from the top level of a selected expression.
      nameWithheld: sql<boolean>`(${nameGivesAddressAway(investorId)})`,
      watermarked: sql<boolean>`(${isWatermarked})`,
    })
    .from(media)
    .where(and(which, seesFile(investorId, ctx.clock.now())))
    .orderBy(...IN_ORDER)
  return rows.map(({ nameWithheld, ...row }) => {
    const isProfilePhoto = !row.listingId && !row.conversationId
    const shownName = nameWithheld || isProfilePhoto ? neutralName(row) : row.fileName
    return { ...row, shownName }
  })
}

export async function requireFileSeenBy(ctx: Context, investorId: string, mediaId: string) {
  const [row] = await filesSeenBy(ctx, investorId, eq(media.id, mediaId))
  return found(row, 'file')
}

type SeenFile = Awaited<ReturnType<typeof requireFileSeenBy>>

function toInvestorMedia(ctx: Context, investorId: string, row: SeenFile): InvestorMedia {
  const { id, kind, docType, mimeType, sizeBytes, position, width, height, durationSeconds } = row
  return {
    ...{ id, kind, docType, mimeType, sizeBytes, position, width, height, durationSeconds },
    fileName: row.shownName,
    ...imageUrls(ctx, row, { role: 'investor', id: investorId }),
  }
}

export async function mediaForInvestor(ctx: Context, investorId: string, listingId: string) {
  const rows = await filesSeenBy(ctx, investorId, eq(media.listingId, listingId))
  return rows.map((row) => toInvestorMedia(ctx, investorId, row))
}

export const fileForInvestor = async (ctx: Context, investorId: string, mediaId: string) =>
  toInvestorMedia(ctx, investorId, await requireFileSeenBy(ctx, investorId, mediaId))
