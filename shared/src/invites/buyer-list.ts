/** Reads a list of buyers as a spreadsheet, a contacts program or a CRM exports it. */
import { MAX_LABEL_LENGTH, type ImportedLink } from '../api/invites'
import { email as emailField, isStorable } from '../fields'
import { toSpreadsheet } from './csv'
import { columnsOf, isTitle, type Columns } from './headings'
import { rowsOf, UnreadableList, type Row } from './rows'

export const MAX_BUYERS = 10_000
export const MAX_LIST_BYTES = 10_000_000
export const LIST_TOO_LARGE =
  'This list is larger than 10 MB. Keep only the name and e-mail columns, and try again.'
/** How far down the headings may stand. */
const MAX_TITLE_ROWS = 20

export interface Buyer {
  line: number
  name: string
  email: string
}

export interface SkippedRow {
  line: number
  kind: 'duplicate' | 'bad'
  reason: string
}

export type BuyerList = { buyers: Buyer[]; skipped: SkippedRow[] } | { refusal: string }

type Reading = { name: string; email: string } | { problem: string }

const hasAddress = (cell: string) => cell.includes('@')
const mayBeName = (cell: string) => !hasAddress(cell) && !/^[\d\s\p{P}+$]+$/u.test(cell)
const shortened = (text: string) => (text.length > 60 ? `${text.slice(0, 60)}…` : text)
const bad = (cell: string | undefined) => ({
  problem: cell ? `“${shortened(cell)}” is not an e-mail address` : 'No e-mail address',
})

/** Takes `a@b.com`, `mailto:a@b.com` and `Ann Lee <a@b.com>`. Of several in one cell, the first. */
function addressIn(cell: string): { name: string; email: string } | undefined {
  const at = cell.indexOf('@')
  if (at < 0) return undefined
  const end = cell.slice(at).search(/:::|[,;>]| \S+@/)
  const first = cell.slice(0, end < 0 ? undefined : at + end)
  const bracket = first.lastIndexOf('<')
  const typed = first
    .slice(bracket + 1)
    .replace(/^mailto:/i, '')
    .replace(/^'(.*)'$/, '$1')
    .replace(/^'/, '')
  const email = emailField.safeParse(typed).data
  return email ? { name: first.slice(0, Math.max(bracket, 0)).trim(), email } : undefined
}

function readByHeadings({ cells }: Row, columns: Columns): Reading[] {
  const filled = (indexes: number[]) => indexes.map((index) => cells[index] ?? '').filter(Boolean)
  const candidates = columns.emails.length > 0 ? filled(columns.emails) : cells.filter(hasAddress)
  const address = candidates.map(addressIn).find(Boolean)
  if (!address) {
    const strayed = candidates.length <= 1 && !candidates.some(hasAddress) && cells.find(addressIn)
    return [
      strayed
        ? { problem: `“${shortened(strayed)}” is not in the e-mail column` }
        : bad(candidates[0]),
    ]
  }
  const nameIn = (indexes: number[]) => filled(indexes).find(mayBeName)
  const parts = [nameIn(columns.firstName), nameIn(columns.lastName)].filter(Boolean)
  const name =
    (parts.length === 2 ? '' : nameIn(columns.fullName)) ||
    parts.join(' ') ||
    address.name ||
    nameIn(columns.company)
  return [{ name: name ?? '', email: address.email }]
}

const splitAddresses = (cell: string, separator: RegExp) =>
  cell.indexOf('@') < cell.lastIndexOf('@') ? cell.split(separator).filter(Boolean) : [cell]

function readWithoutHeadings({ cells }: Row): Reading[] {
  const filled = cells.filter(Boolean)
  // Addresses copied from a mail's "To" line stand side by side, and each is a buyer.
  if (filled.every(hasAddress)) {
    return filled
      .flatMap((cell) => splitAddresses(cell, /[,;] ?/))
      .flatMap((cell) => splitAddresses(cell, / /))
      .map((cell) => addressIn(cell) ?? addressIn(cell.replace(/ (?=[^ ]+$)/, ' <')) ?? bad(cell))
  }
  const address = filled.map(addressIn).find(Boolean)
  if (!address) return [bad(filled.find(hasAddress))]
  const [first = '', second = ''] = filled.filter(
    (cell) => /\p{L}/u.test(cell) && !hasAddress(cell),
  )
  const isSplitName = second !== '' && !/[ \d]/.test(first + second)
  return [
    { name: address.name || (isSplitName ? `${first} ${second}` : first), email: address.email },
  ]
}

/** The row that names the most columns. A title above it may name one, as in "Buyers". */
function headingsAmong(rows: Row[]) {
  const firstBuyer = rows.findIndex(({ cells }) => cells.some(addressIn))
  const isWide = (cells: string[] = []) => cells.filter(Boolean).length > 1
  let best: { index: number; columns: Columns; score: number } | undefined
  for (const [index, { cells }] of rows.entries()) {
    if (cells.some(hasAddress)) continue
    const columns = columnsOf(cells)
    const named = Object.values(columns).filter((indexes) => indexes.length > 0).length
    const hasEmail = columns.emails.length > 0
    const plausible =
      index < firstBuyer || firstBuyer < 0
        ? isWide(cells) || (hasEmail && !isWide(rows[firstBuyer]?.cells))
        : hasEmail && named > 1
    const score = plausible ? named + Number(hasEmail) : 0
    if (score > (best?.score ?? 0)) best = { index, columns, score }
  }
  return best
}

function* readings(rows: Row[]): Generator<Reading & { line: number }> {
  const headings = headingsAmong(rows.slice(0, MAX_TITLE_ROWS + 1))
  const headingText = headings && rows[headings.index]?.cells.join()
  for (const [index, row] of rows.entries()) {
    const { line, cells } = row
    if (!headings) {
      if (isTitle(cells)) continue
      for (const reading of readWithoutHeadings(row)) yield { ...reading, line }
    } else if (index < headings.index) {
      if (cells.some(addressIn)) yield { line, problem: 'It stands above the column headings' }
    } else if (cells.join() !== headingText) {
      for (const reading of readByHeadings(row, headings.columns)) yield { ...reading, line }
    }
  }
}

const SAVE_AS_UTF8 = 'Save the file as “CSV UTF-8”, or paste the rows instead.'

function read(text: string): BuyerList {
  if (text.length > MAX_LIST_BYTES) throw new UnreadableList(LIST_TOO_LARGE)
  if (text.includes('\0'))
    throw new UnreadableList(`This is not a CSV file in UTF-8. ${SAVE_AS_UTF8}`)

  const buyers = new Map<string, Buyer>()
  const skipped: SkippedRow[] = []
  const rowLimit = 2 * MAX_BUYERS
  const rows = rowsOf(text, rowLimit)
  for (const { line, ...reading } of readings(rows)) {
    if (rows.length >= rowLimit || buyers.size + skipped.length >= MAX_BUYERS) {
      throw new UnreadableList(
        `This list has more than ${MAX_BUYERS.toLocaleString('en-US')} rows. Split it, and bring one part at a time.`,
      )
    }
    if ('problem' in reading) {
      skipped.push({ line, kind: 'bad', reason: reading.problem })
      continue
    }
    const { email, name } = reading
    const earlier = buyers.get(email)
    if (earlier) {
      skipped.push({
        line,
        kind: 'duplicate',
        reason: `${email} is already on line ${earlier.line}`,
      })
    } else if (name.includes('\ufffd') || !isStorable(name)) {
      skipped.push({
        line,
        kind: 'bad',
        reason: `The name has a letter that could not be read. ${SAVE_AS_UTF8}`,
      })
    } else {
      const label = name
        .normalize()
        .slice(0, MAX_LABEL_LENGTH)
        .replace(/[\ud800-\udbff]$/, '')
        .trim()
      buyers.set(email, { line, name: label, email })
    }
  }
  if (!rows.some(({ cells }) => cells.some(hasAddress))) {
    throw new UnreadableList(
      'No e-mail addresses were found. Each row needs one, like Ann Lee, ann@example.com.',
    )
  }
  return { buyers: [...buyers.values()], skipped }
}

export function readBuyerList(text: string): BuyerList {
  try {
    return read(text)
  } catch (error) {
    if (error instanceof UnreadableList) return { refusal: error.message }
    throw error
  }
}

/** For a mail merge. Those whose link has ended are left out, so that nobody is sent a blank. */
export const linksAsCsv = (links: ImportedLink[]) =>
  toSpreadsheet(
    ['Name', 'Email', 'Link'],
    links.flatMap(({ name, email, url }) => (url ? [[name, email, url]] : [])),
  )
