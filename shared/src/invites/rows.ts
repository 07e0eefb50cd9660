/** Turns pasted or saved text into rows of cells, whichever separator it uses. */
import Papa from 'papaparse'

export interface Row {
  /** Where the row starts in the text, from 1. */
  line: number
  cells: string[]
}

/** A list that cannot be read at all. The message says why, and what to do. */
export class UnreadableList extends Error {}

const SEPARATORS = ['\t', ';', ',', '|']
const MAX_LINES = 100_000
const MAX_LINE_LENGTH = 100_000
const SAMPLE_LENGTH = 50_000
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g
const BARE_ADDRESS = /^[^\s@,;|"]+@[^\s@,;|"]+$/

const tidy = (cell: string) =>
  cell
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')

/** The separator that sets the most addresses apart, and then the one that splits the most rows. */
function separatorOf(text: string): string {
  const scored = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
    })
    const count = (test: (cells: string[]) => boolean) => data.filter(test).length
    return {
      delimiter,
      addresses: count((cells) => cells.some((cell) => BARE_ADDRESS.test(tidy(cell)))),
      split: count((cells) => cells.length > 1),
    }
  })
  return scored.reduce((best, next) =>
    (next.addresses - best.addresses || next.split - best.split) > 0 ? next : best,
  ).delimiter
}

/** A spreadsheet may save a million empty rows below the last one. */
function withoutEmptyEnd(text: string): string {
  let end = text.length
  while (end > 0 && ' \r\n\t;,|'.includes(text.charAt(end - 1))) end--
  return text.slice(0, end)
}

function requireListShape(text: string) {
  const lines = text.split('\n', MAX_LINES + 1)
  if (lines.length > MAX_LINES) {
    throw new UnreadableList(
      'This list has more than 100,000 lines, empty ones included. Split it.',
    )
  }
  const long = lines.findIndex((line) => line.length > MAX_LINE_LENGTH)
  if (long >= 0)
    throw new UnreadableList(`Line ${long + 1} is too long. Put each buyer on a line of their own.`)
}

/** Leaves out empty rows, and stops after `limit` others. */
export function rowsOf(saved: string, limit: number): Row[] {
  const text = withoutEmptyEnd(saved)
    .replace(/\r\n?/g, '\n')
    // A mail program writes "Lee, Ann" <ann@example.com>, which CSV would read as a broken quote.
    .replace(
      /(^|[\n,;] *)"(\p{L}[^"\n]{0,100})" </gu,
      (_, before: string, name: string) => `${before}${name.replace(/[,;]/g, '')} <`,
    )
  requireListShape(text)
  const rows: Row[] = []
  let line = 1
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }, parser) {
      if (errors.length > 0) {
        throw new UnreadableList(
          `Line ${line} has a quotation mark (") that is not closed. Remove it and try again.`,
        )
      }
      const cells = data.map((cell) => cell && tidy(cell))
      // A rule of dashes or a code fence is as empty as a blank row.
      if (cells.some((cell) => cell && /[\p{L}\d@]/u.test(cell.replace(/^```\w*$/, ''))))
        rows.push({ line, cells })
      line += data.join('').split('\n').length
      if (rows.length >= limit) parser.abort()
    },
  })
  return rows
}
