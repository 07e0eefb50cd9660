/** Which columns of a contact export hold the name and the e-mail address. */

export interface Columns {
  /** In order of preference: a row's first usable address is taken. */
  emails: number[]
  fullName: number[]
  firstName: number[]
  lastName: number[]
  company: number[]
}

// Words that say whose or which one it is, as in "Person - Email - Work" or "E-mail 1 - Value".
const QUALIFIERS =
  /\b(primary|main|work|home|business|personal|other|secondary|alternate|alt|contact|buyer|investor|lead|person|client|customer|value|your|s|\d+)\b/g

const MEANINGS: Record<keyof Columns, RegExp> = {
  emails: /^e?mails?(address(es)?|addr|id)?$/,
  fullName: /^(full|display)?names?$/,
  firstName: /^(first(name)?|givenname|forename|fname)$/,
  lastName: /^(last(name)?|familyname|surname|lname)$/,
  company: /^(company|organi[sz]ation|account)(name)?$/,
}

const PERSON = /^(buyer|investor|contact|lead|client|customer)s?$/
const LONGEST_HEADING = 60

function meaningOf(heading: string): keyof Columns | undefined {
  if (!heading || heading.length > LONGEST_HEADING) return undefined
  const words = heading
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
  if (words === 'business name') return 'company'
  const core = PERSON.test(words) ? 'name' : words.replace(QUALIFIERS, '').replaceAll(' ', '')
  return (Object.keys(MEANINGS) as (keyof Columns)[]).find((key) => MEANINGS[key].test(core))
}

export function columnsOf(cells: string[]): Columns {
  const columns: Columns = { emails: [], fullName: [], firstName: [], lastName: [], company: [] }
  cells.forEach((cell, index) => {
    const meaning = meaningOf(cell)
    if (meaning) columns[meaning].push(index)
  })
  const isPrimary = (index: number) => Number(/primary|main/i.test(cells[index] ?? ''))
  columns.emails.sort((a, b) => isPrimary(b) - isPrimary(a))
  return columns
}
