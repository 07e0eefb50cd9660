import type { ReportFile } from '@offmarket/shared/api/conversation-reports'
import type { Report } from '@offmarket/shared/api/conversations'
import type { Page, PageQuery } from '@offmarket/shared/api/page'
import { and, desc, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm'
import { conflict, found } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { conversations, investors, messages, reports, sellers } from '../../db/schema'
import type { Context } from '../context'
import { tellOperator } from '../operator-notice'
import { selectMessages } from './history'
import { requireConversation, type Participant } from './parties'
import { sellerName } from './records'

const MAX_OPEN_REPORTS = 5
const MESSAGES_SHOWN = 200

export function fileReport(
  ctx: Context,
  reporter: Participant,
  conversationId: string,
  reason: string,
): Promise<Report> {
  return ctx.transaction(async (tx) => {
    await requireConversation(tx, reporter, conversationId, { lock: true })
    const open = await tx.db
      .select()
      .from(reports)
      .where(
        and(
          eq(reports.conversationId, conversationId),
          eq(reports.reporterId, reporter.id),
          isNull(reports.closedAt),
        ),
      )
    const repeat = open.find((report) => report.reason === reason)
    if (repeat) return repeat
    if (open.length >= MAX_OPEN_REPORTS) {
      throw conflict('reported', 'Your earlier reports of this conversation are still being read.')
    }
    const createdAt = tx.clock.now().toISOString()
    const [report] = await tx.db
      .insert(reports)
      .values({ reporterId: reporter.id, conversationId, reason, createdAt })
      .returning()
    await tellOperator(tx, {
      subject: 'A conversation was reported',
      listedBy: 'reports',
      ids: { conversationId },
    })
    return found(report, 'report')
  })
}

function selectReports(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({
      id: reports.id,
      reporterId: reports.reporterId,
      conversationId: reports.conversationId,
      reason: reports.reason,
      createdAt: reports.createdAt,
      closedAt: reports.closedAt,
      outcome: reports.outcome,
      sellerId: conversations.sellerId,
      sellerName,
      investorId: conversations.investorId,
      investorName: investors.displayName,
    })
    .from(reports)
    .innerJoin(conversations, eq(conversations.id, reports.conversationId))
    .innerJoin(sellers, eq(sellers.id, conversations.sellerId))
    .innerJoin(investors, eq(investors.id, conversations.investorId))
    .where(where)
}

async function reportById(ctx: Context, id: string): Promise<ReportFile> {
  const [report] = await selectReports(ctx, eq(reports.id, id))
  return found(report, 'report')
}

export async function pageOfReports(
  ctx: Context,
  { closed, ...query }: PageQuery & { closed: boolean },
): Promise<Page<ReportFile>> {
  const paging = newestFirst(query, reports.createdAt, reports.id)
  const state = closed ? isNotNull(reports.closedAt) : isNull(reports.closedAt)
  const rows = await selectReports(ctx, and(state, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (report) => [report.createdAt, report.id])
}

/** A report opens what was said up to that moment, and nothing after it. */
export async function readReport(ctx: Context, id: string) {
  const report = await reportById(ctx, id)
  const newest = await selectMessages(
    ctx,
    and(
      eq(messages.conversationId, report.conversationId),
      lte(messages.createdAt, report.createdAt),
    ),
  )
    .orderBy(desc(messages.seq))
    .limit(MESSAGES_SHOWN)
  return { ...report, messages: newest.reverse() }
}

export async function settleReport(ctx: Context, id: string, outcome: string) {
  const closed = await ctx.db
    .update(reports)
    .set({ outcome, closedAt: ctx.clock.now().toISOString() })
    .where(and(eq(reports.id, id), isNull(reports.closedAt)))
    .returning({ id: reports.id })
  const report = await reportById(ctx, id)
  if (closed.length === 0 && report.outcome !== outcome) {
    throw conflict('closed', `This report was already closed: ${report.outcome}`)
  }
  return report
}
