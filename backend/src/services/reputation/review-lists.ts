import type { Page } from '@offmarket/shared/api/page'
import type { Review, ReviewQuery } from '@offmarket/shared/api/reviews'
import { and, eq, getTableColumns, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm'
import { found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { investors, listings, reviewReports, reviews } from '../../db/schema'
import type { Context } from '../context'
import { titleFor, type Reader } from './readers'
import { isStanding } from './tally'

const reportState = sql<Review['report']>`(select
  case when bool_or(${reviewReports.closedAt} is null) then 'open' when count(*) > 0 then 'kept' end
  from ${reviewReports} where ${reviewReports.reviewId} = ${reviews.id})`

const selectReviews = (ctx: Context, reader: Reader) =>
  ctx.db
    .select({
      ...getTableColumns(reviews),
      // Looked up per row: as a join, the planner may read every investor for one page.
      investorName: sql<string>`(${sql`select ${investors.displayName} from ${investors}
        where ${investors.id} = ${reviews.investorId}`})`,
      listingTitle: sql<string | null>`(${sql`select ${titleFor(reader)} from ${listings}
        where ${listings.id} = ${reviews.listingId}`})`,
      aboutListing: sql<boolean>`${isNotNull(reviews.listingKey)}`,
      listingRemoved: sql<boolean>`${and(isNotNull(reviews.listingKey), isNull(reviews.listingId))}`,
      report: sql<Review['report']>`${reportState}`,
    })
    .from(reviews)

export async function requireReview(ctx: Context, reader: Reader, sellerId: string, id: string) {
  const [review] = await selectReviews(ctx, reader).where(
    and(eq(reviews.id, id), eq(reviews.sellerId, sellerId), isStanding),
  )
  return found(review, 'review')
}

// Written without a parameter, so that the partial indexes match.
function whether(wanted: boolean | undefined, condition: SQL) {
  if (wanted === undefined) return undefined
  return wanted ? condition : not(condition)
}

export async function reviewsOf(
  ctx: Context,
  reader: Reader,
  sellerId: string,
  query: ReviewQuery,
): Promise<Page<Review>> {
  const paging = newestFirst(query, reviews.createdAt, reviews.id)
  const rows = await selectReviews(ctx, reader)
    .where(
      and(
        eq(reviews.sellerId, sellerId),
        isStanding,
        query.stars ? eq(reviews.rating, query.stars) : undefined,
        whether(query.confirmedBuyer, sql`${reviews.confirmedBuyer}`),
        whether(query.unanswered, isNull(reviews.reply)),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, ({ createdAt, id }) => [createdAt, id])
}
