import { VERIFICATION_STATES } from '@offmarket/shared/api/accounts'
import * as api from '@offmarket/shared/api/operator'
import { MAX_PAGE_SIZE } from '@offmarket/shared/api/page'
import { Option, type Command } from 'commander'
import { SetupError } from '../core/settings'
import { COMMAND, connectAsOperator, printable } from './operator-client'

function print(investor: api.InvestorFile) {
  const { id, displayName, email, verification, company, phone, note, requestedAt } = investor
  const lines = [`${id}  ${verification}  ${displayName} <${email}>`]
  if (requestedAt) lines.push(`  asked ${requestedAt.slice(0, 10)}: ${company}, ${phone}. ${note}`)
  for (const { decision, decidedAt, basis } of investor.decisions) {
    lines.push(`  ${decision} ${decidedAt.slice(0, 10)}: ${basis}`)
  }
  console.log(lines.map(printable).join('\n'))
}

async function list({ state }: { state?: api.InvestorFile['verification'] }) {
  const call = await connectAsOperator()
  let cursor: string | undefined
  let waiting = false
  do {
    const query = { verification: state, limit: MAX_PAGE_SIZE, cursor }
    const { items, nextCursor } = await call(api.listInvestors, { query })
    if (items.length === 0)
      console.log(state ? `No investors in the state "${state}".` : 'No investors.')
    items.forEach(print)
    waiting ||= items.some(({ verification }) => verification === 'pending')
    cursor = nextCursor ?? undefined
  } while (cursor)
  if (waiting)
    console.log(`\nTo let one in: ${COMMAND} investors verify <e-mail> --basis "what you checked"`)
}

export function investorsCommand(program: Command) {
  const investors = program.command('investors').description('list and verify investors')
  investors
    .command('list', { isDefault: true })
    .description('list investors, newest first')
    .addOption(
      new Option('--state <state>', 'only those in this state').choices(VERIFICATION_STATES),
    )
    .action(list)

  const decisions = {
    verify: api.verifyInvestor,
    decline: api.declineInvestor,
    unverify: api.unverifyInvestor,
  }
  for (const [name, endpoint] of Object.entries(decisions)) {
    investors
      .command(name)
      .description(endpoint.summary)
      .argument('<investor>', 'an id or an e-mail address')
      .requiredOption('--basis <text>', 'what the decision rests on; it is recorded')
      .action(async (who: string, { basis }: { basis: string }) => {
        const call = await connectAsOperator()
        const [match] = who.trim() ? (await call(api.listInvestors, { query: { who } })).items : []
        if (!match)
          throw new SetupError(
            `No investor has signed in as "${who}". They must first sign in on the buyer page.`,
          )
        print(await call(endpoint, { params: { id: match.id }, body: { basis } }))
      })
  }
}
