/** Which columns of a contact export hold the name and the e-mail address. */

/** Each in order of preference: a row's first usable cell is taken. */
export interface Columns {
  emails: number[]
  fullName: number[]
  firstName: number[]
  lastName: number[]
  company: number[]
}

const MAIN = /\b(primary|main|preferred|best|default|current)\b/
const SPARE = /\b(other|second(ary)?|2nd|alt(ernate|ernative)?|additional|backup|[2-9])\b/
const WHOSE =
  /\b(work|office|home|business|personal|contact|buyer|investor|lead|person|client|customer|value|your|s|\d+)\b/
// Words that say whose or which one it is, as in "Person - Email - Work" or "E-mail 1 - Value".
const QUALIFIERS = new RegExp([MAIN, SPARE, WHOSE].map(({ source }) => source).join('|'), 'g')

/** What is left of a heading without its qualifiers. */
const MEANINGS: Record<keyof Columns, RegExp> = {
  emails: /^e?mails?(address(es)?|addr|id)?$/,
  fullName: /^(full|display)?names?$/,
  firstName: /^(firstname|givenname|forename|fname)$/,
  lastName: /^(lastname|familyname|surname|lname)$/,
  company: /^(company|organi[sz]ation|account)(name)?$/,
}

/** Whole headings that count only where no plainer one does: "Owner Email" may be anyone's. */
const HINTS: Partial<Record<keyof Columns, RegExp>> = {
  emails: /\be ?mail( address)?$/,
  fullName: /^(buyer|investor|contact|lead|client|customer)s?$/,
}

const LIST_WORDS =
  /\b(list|export|e ?mails?|(buyer|investor|contact|lead|client|customer|name)s?)\b/
const LONGEST_HEADING = 60

const wordsOf = (heading: string) =>
  (heading.length > LONGEST_HEADING ? '' : heading)
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[#№](?! ?\d)/g, ' number ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/^business name$/, 'company')
    // "Buyer First" is a name, and "First Contact" a date.
    .replace(/^(?!.*name)(.*\b(first|last))$/, '$1 name')
    .replace(/\bname (first|last)$/, '$1 name')

const preferenceOf = (words: string) => Number(MAIN.test(words)) - Number(SPARE.test(words))

export function columnsOf(cells: string[]): Columns {
  const headings = cells
    .map(wordsOf)
    .map((words, index) => ({
      index,
      words,
      core: words.replace(QUALIFIERS, '').replaceAll(' ', ''),
      preference: preferenceOf(words),
    }))
    .sort((a, b) => b.preference - a.preference)

  function holding(meaning: keyof Columns) {
    const plain = headings.filter(({ core }) => MEANINGS[meaning].test(core))
    const hinted = plain.some(({ preference }) => preference >= 0)
      ? []
      : headings.filter(({ words, preference }) => preference >= 0 && HINTS[meaning]?.test(words))
    return [...hinted, ...plain].map(({ index }) => index)
  }

  return {
    emails: holding('emails'),
    fullName: holding('fullName'),
    firstName: holding('firstName'),
    lastName: holding('lastName'),
    company: holding('company'),
  }
}

/** A lone cell such as "Emails" or "Cash buyers", as against a name that lacks its address. */
export function isTitle(cells: string[]) {
  const [only = '', ...others] = cells.filter(Boolean)
  return others.length === 0 && !only.includes('@') && LIST_WORDS.test(wordsOf(only))
}
