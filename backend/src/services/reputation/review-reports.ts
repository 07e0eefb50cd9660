import type { PageQuery } from '@offmarket/shared/api/page'
import type { ReviewReport, ReviewVerdict } from '@offmarket/shared/api/review-reports'
import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { investors, reviewReports, reviews, sellers } from '../../db/schema'
import type { Context } from '../context'
import { tellOperator } from '../operator-notice'
import { sellerReader } from './readers'
import { requireReview } from './review-lists'
import { lockSeller, tallyingReview } from './tally'

export const fileReviewReport = (ctx: Context, sellerId: string, id: string, reason: string) =>
  ctx.transaction(async (tx) => {
    found(await lockSeller(tx, sellerId), 'review')
    const review = await requireReview(tx, sellerReader(sellerId), sellerId, id)
    if (review.report === 'open') {
      throw conflict('reported', 'Your earlier report of this review is still being read.')
    }
    const createdAt = tx.clock.now().toISOString()
    await tx.db.insert(reviewReports).values({ reviewId: id, reason, createdAt })
    await tellOperator(tx, {
      subject: 'A seller reported a review',
      listedBy: 'reports',
      ids: { reviewId: id },
    })
    tx.events.changed([sellerId], ['reputation'])
    return { ...review, report: 'open' as const }
  })

const selectReports = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(reviewReports),
      sellerId: sellers.id,
      sellerName: sellers.displayName,
      investorId: investors.id,
      investorName: investors.displayName,
      review: reviews,
    })
    .from(reviewReports)
    .innerJoin(reviews, eq(reviews.id, reviewReports.reviewId))
    .innerJoin(sellers, eq(sellers.id, reviews.sellerId))
    .innerJoin(investors, eq(investors.id, reviews.investorId))

export async function readReviewReport(ctx: Context, id: string): Promise<ReviewReport> {
  const [report] = await selectReports(ctx).where(eq(reviewReports.id, id))
  return found(report, 'report')
}

export async function pageOfReviewReports(ctx: Context, query: PageQuery & { closed: boolean }) {
  const paging = newestFirst(query, reviewReports.createdAt, reviewReports.id)
  const rows = await selectReports(ctx)
    .where(and((query.closed ? isNotNull : isNull)(reviewReports.closedAt), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, ({ createdAt, id }) => [createdAt, id])
}

/** Repeating the same verdict changes nothing. */
export const settleReviewReport = (ctx: Context, id: string, { outcome, remove }: ReviewVerdict) =>
  ctx.transaction(async (tx): Promise<ReviewReport> => {
    const { sellerId } = await readReviewReport(tx, id)
    const seller = found(await lockSeller(tx, sellerId), 'report')
    const report = await readReviewReport(tx, id)
    if (report.closedAt) {
      if (report.outcome === outcome && report.removed === remove) return report
      throw conflict('closed', `This report was already closed: ${report.outcome}`)
    }

    const verdict = { outcome, removed: remove, closedAt: tx.clock.now().toISOString() }
    await tx.db.update(reviewReports).set(verdict).where(eq(reviewReports.id, id))
    if (remove) {
      await tallyingReview(tx, seller, report.investorId, async () => {
        const [removed] = await tx.db
          .update(reviews)
          .set({ removedAt: verdict.closedAt })
          .where(eq(reviews.id, report.review.id))
          .returning()
        return found(removed, 'review')
      })
    }
    tx.events.changed([sellerId], ['reputation'])
    return { ...report, ...verdict }
  })
