import * as api from '@offmarket/shared/api/conversations'
import { MAX_PAGE_SIZE, type Page } from '@offmarket/shared/api/page'
import { attachmentLabel } from '@offmarket/shared/chat/message'
import type { Command } from 'commander'
import { connectAsOperator, printable } from './operator-client'

const nameIn = (report: api.ReportFile, partyId: string) =>
  partyId === report.sellerId
    ? `${report.sellerName} (seller)`
    : `${report.investorName} (investor)`

function print(report: api.ReportFile) {
  const { id, createdAt, reporterId, sellerId, investorId, reason, closedAt, outcome } = report
  const reportedId = reporterId === sellerId ? investorId : sellerId
  const lines = [
    `${id}  ${createdAt.slice(0, 10)}  from ${nameIn(report, reporterId)}`,
    `  about ${nameIn(report, reportedId)}, ${reportedId}: ${reason}`,
  ]
  if (closedAt) lines.push(`  closed ${closedAt.slice(0, 10)}: ${outcome}`)
  console.log(lines.map(printable).join('\n'))
}

async function list({ closed = false }: { closed?: boolean }) {
  const call = await connectAsOperator()
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page: Page<api.ReportFile> = await call(api.listReports, {
      query: { closed, cursor, limit: MAX_PAGE_SIZE },
    })
    if (page.items.length === 0) console.log(`No ${closed ? 'closed' : 'open'} reports.`)
    page.items.forEach(print)
    cursor = page.nextCursor
  }
}

async function show(id: string) {
  const call = await connectAsOperator()
  const report = await call(api.getReport, { params: { id } })
  print(report)
  for (const { createdAt, senderId, body, attachment } of report.messages) {
    const file = attachment ? ` [${attachmentLabel(attachment)}]` : ''
    console.log(printable(`${createdAt}  ${nameIn(report, senderId)}: ${body}${file}`))
  }
}

async function close(id: string, { outcome }: { outcome: string }) {
  const call = await connectAsOperator()
  print(await call(api.closeReport, { params: { id }, body: { outcome } }))
}

export function reportsCommand(program: Command) {
  const reports = program.command('reports').description('read and close reports of conversations')
  reports
    .command('list', { isDefault: true })
    .description('list open reports, newest first')
    .option('--closed', 'list closed ones instead')
    .action(list)
  reports.command('show <id>').description('show a report with the messages before it').action(show)
  reports
    .command('close <id>')
    .description('close a report')
    .requiredOption('--outcome <text>', 'what was decided; it is recorded')
    .action(close)
}
