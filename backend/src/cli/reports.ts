import {
  closeReport,
  getReport,
  listReports,
  type ReportFile,
} from '@offmarket/shared/api/conversation-reports'
import { ApiError } from '@offmarket/shared/api/errors'
import { MAX_PAGE_SIZE, type Page } from '@offmarket/shared/api/page'
import * as reviewApi from '@offmarket/shared/api/review-reports'
import { attachmentLabel } from '@offmarket/shared/chat/message'
import type { Command } from 'commander'
import { COMMAND, connectAsOperator, printable } from './operator-client'

const nameIn = (report: ReportFile, partyId: string) =>
  partyId === report.sellerId
    ? `${report.sellerName} (seller)`
    : `${report.investorName} (investor)`

function print(report: ReportFile) {
  const { id, createdAt, reporterId, sellerId, investorId, reason, closedAt, outcome } = report
  const reportedId = reporterId === sellerId ? investorId : sellerId
  const lines = [
    `${id}  ${createdAt.slice(0, 10)}  from ${nameIn(report, reporterId)}`,
    `  about ${nameIn(report, reportedId)}, ${reportedId}: ${reason}`,
  ]
  if (closedAt) lines.push(`  closed ${closedAt.slice(0, 10)}: ${outcome}`)
  console.log(lines.map(printable).join('\n'))
}

function printOfReview(report: reviewApi.ReviewReport) {
  const { id, createdAt, sellerName, investorName, investorId, review, closedAt } = report
  const lines = [
    `${id}  ${createdAt.slice(0, 10)}  from ${sellerName} (seller)`,
    `  about a review by ${investorName} (investor), ${investorId}: ${report.reason}`,
    `  ${review.rating} of 5 stars, ${review.createdAt.slice(0, 10)}: ${review.text}`,
  ]
  if (review.reply) lines.push(`  reply: ${review.reply}`)
  if (closedAt) {
    const fate = report.removed ? 'removed' : 'kept'
    lines.push(`  closed ${closedAt.slice(0, 10)}, review ${fate}: ${report.outcome}`)
  }
  console.log(lines.map(printable).join('\n'))
}

/** Returns how many it printed. */
async function printPages<Item>(
  read: (cursor?: string) => Promise<Page<Item>>,
  printOne: (item: Item) => void,
) {
  let printed = 0
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page: Page<Item> = await read(cursor)
    page.items.forEach(printOne)
    printed += page.items.length
    cursor = page.nextCursor
  }
  return printed
}

async function list({ closed = false }: { closed?: boolean }) {
  const call = await connectAsOperator()
  const from = (cursor?: string) => ({ query: { closed, cursor, limit: MAX_PAGE_SIZE } })
  const printed =
    (await printPages((cursor) => call(listReports, from(cursor)), print)) +
    (await printPages((cursor) => call(reviewApi.listReviewReports, from(cursor)), printOfReview))
  if (printed === 0) console.log(`No ${closed ? 'closed' : 'open'} reports.`)
  else if (!closed) {
    console.log(`\nTo read one:  ${COMMAND} reports show <id>`)
    console.log(`To close one: ${COMMAND} reports close <id> --outcome "what you decided"`)
  }
}

/** The operator gives an id alone, which names a report of either kind. */
const unlessMissing = <Report>(request: Promise<Report>) =>
  request.catch((error: unknown) => {
    if (error instanceof ApiError && error.status === 404) return null
    throw error
  })

async function show(id: string) {
  const call = await connectAsOperator()
  const ofReview = await unlessMissing(call(reviewApi.getReviewReport, { params: { id } }))
  if (ofReview) return printOfReview(ofReview)
  const report = await call(getReport, { params: { id } })
  print(report)
  for (const { createdAt, senderId, body, attachment } of report.messages) {
    const file = attachment ? ` [${attachmentLabel(attachment)}]` : ''
    console.log(printable(`${createdAt}  ${nameIn(report, senderId)}: ${body}${file}`))
  }
}

async function close(id: string, { outcome }: { outcome: string }) {
  const call = await connectAsOperator()
  const request = { params: { id }, body: { outcome } }
  const ofReview = await unlessMissing(call(reviewApi.closeReviewReport, request))
  if (ofReview) printOfReview(ofReview)
  else print(await call(closeReport, request))
}

async function removeReview(id: string, { reason }: { reason: string }) {
  const call = await connectAsOperator()
  const body = { outcome: reason, remove: true }
  printOfReview(await call(reviewApi.closeReviewReport, { params: { id }, body }))
}

export function reportsCommand(program: Command) {
  const reports = program
    .command('reports')
    .description('read and close reports of conversations and reviews')
  reports
    .command('list', { isDefault: true })
    .description('list open reports of conversations, then of reviews, newest first')
    .option('--closed', 'list closed ones instead')
    .action(list)
  reports
    .command('show <id>')
    .description('show a report with its review, or the messages before it')
    .action(show)
  reports
    .command('close <id>')
    .description('close a report; a reported review stays up')
    .requiredOption('--outcome <text>', 'what was decided; it is recorded')
    .action(close)
  reports
    .command('remove-review <id>')
    .description('close the report with this id by removing its review for good')
    .requiredOption('--reason <text>', 'why; it is recorded')
    .action(removeReview)
}
