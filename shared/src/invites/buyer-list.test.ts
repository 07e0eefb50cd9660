import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { linksAsCsv, MAX_BUYERS, readBuyerList } from './buyer-list'
import { toSpreadsheet } from './csv'

const SEEDED = { seed: 4, numRuns: 150 }

function read(text: string) {
  const list = readBuyerList(text)
  if ('refusal' in list) throw new Error(list.refusal)
  return list
}
const people = (text: string) => read(text).buyers.map(({ name, email }) => [name, email])
const refusalOf = (text: string) => (readBuyerList(text) as { refusal?: string }).refusal

const ANN_AND_BO = [
  ['Ann Lee', 'ann@example.com'],
  ['Bo Díaz', 'bo@example.com'],
]

describe('reads the same two buyers from', () => {
  test.each(
    Object.entries({
      'a clean file': 'Name,Email\nAnn Lee,ann@example.com\nBo Díaz,bo@example.com\n',
      'Excel in Europe':
        '\ufeffsep=;\r\nNAME;E-Mail Address\r\n;\r\nAnn Lee;ANN@example.com \r\nBo Díaz;bo@example.com\r\n;\r\n',
      'a title above the headings':
        'Buyers,\nExported by me@example.com,\n\nEmail,Buyer\nann@example.com,Ann Lee\nbo@example.com,Bo Díaz',
      'Google Contacts':
        'First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Notes,E-mail 1 - Label,E-mail 1 - Value,E-mail 2 - Value\nAnn,,Lee,An,Lee LLC,"cash,\nfast",* Home,ann@example.com ::: a@example.org,\nBo,,Díaz,,,,,,bo@example.com',
      Outlook:
        'Title,First Name,Last Name,E-mail Address,E-mail Type,E-mail Display Name\nMs,Ann,Lee,ann@example.com,SMTP,Ann (ann@example.com)\n,Bo,Díaz,bo@example.com,SMTP,',
      'a CRM that names the owner first':
        'Owner Email,Company Name,Person - Name,Person - Email - Work,Email Opt Out\nme@example.com,Lee LLC,Ann Lee,ann@example.com,no\nme@example.com,,Bo Díaz,bo@example.com,no',
      'cells pasted from a sheet':
        'Ann\tLee\tann@example.com\t555-0100\nBo\tDíaz\tbo@example.com\t',
      'typed rows': 'Ann Lee, ann@example.com\n\n Bo Díaz ,\u00a0mailto:bo@example.com\u200b',
      'typed rows without a separator': 'Ann Lee ann@example.com\nBo Díaz bo@example.com',
      "a mail's To line": '"Ann Lee" <ann@example.com>; Bo Díaz <bo@example.com>',
      'a sheet with a million empty rows below': `Ann Lee,ann@example.com\nBo Díaz,bo@example.com${'\n,'.repeat(1_000_000)}`,
      'a preferred and an alternate address':
        'Name,Alternate Email,Preferred Email\nAnn Lee,a@example.org,ann@example.com\nBo Díaz,bo@example.com,',
      'an alternate address beside one of no known kind':
        'Name,Email 2,Acquisitions Email\nAnn Lee,a@example.org,ann@example.com\nBo Díaz,bo@example.com,',
      'a title and no headings': 'Emails\nAnn Lee,ann@example.com\nBo Díaz,bo@example.com',
      'a title over the addresses': 'Emails,\nann@example.com,Ann Lee\nbo@example.com,Bo Díaz',
      'dates of contact':
        'Name,Email,First Contact,Last Contact\nAnn Lee,ann@example.com,Jan 5,Feb 9\nBo Díaz,bo@example.com,1/5/26,2/9/26',
      'names in parts':
        'Buyer First,Name (Last),Email\nAnn,Lee,ann@example.com\nBo,Díaz,bo@example.com',
      'numbered contacts':
        'Contact #,Name,Email\nC-1,Ann Lee,ann@example.com\n2,Bo Díaz,bo@example.com',
      'numbered buyers':
        'Buyer #,Buyer,Email #1\nB-1,Ann Lee,ann@example.com\n2,Bo Díaz,bo@example.com',
      'a yes or no under "Investor"':
        'Investor?,Buyer Name,Email\nyes,Ann Lee,ann@example.com\nno,Bo Díaz,bo@example.com',
      'phone numbers under "Contact"':
        'Contact,Email\n555-0100,Ann Lee <ann@example.com>\n+1 (918) 555 0101,Bo Díaz <bo@example.com>',
      'two exports joined':
        'Name,Email\nAnn Lee,ann@example.com\nName,Email\nBo Díaz,bo@example.com',
    }),
  )('%s', (_, text) => {
    expect(people(text)).toEqual(ANN_AND_BO)
    expect(read(text).skipped).toEqual([])
  })
})

test('names duplicates and bad rows by the line that they start on', () => {
  const list = read(
    'Name,Email,Notes\nAnn,ann@example.com,"two\nlines"\n\nBo,bo smith@example.com\nCy,\nAnna,ANN@example.com\nLee, Di,di@example.com\nJos\ufffd,jose@example.com',
  )
  expect(list.buyers).toEqual([{ line: 2, name: 'Ann', email: 'ann@example.com' }])
  expect(list.skipped).toEqual([
    { line: 5, kind: 'bad', reason: '“bo smith@example.com” is not an e-mail address' },
    { line: 6, kind: 'bad', reason: 'No e-mail address' },
    { line: 7, kind: 'duplicate', reason: 'ann@example.com is already on line 2' },
    { line: 8, kind: 'bad', reason: '“di@example.com” is not in the e-mail column' },
    { line: 9, kind: 'bad', reason: expect.stringContaining('CSV UTF-8') },
  ])
})

test('refuses what it cannot read, and says why', () => {
  expect(refusalOf('Name,Phone\nAnn,555-0100')).toMatch(/No e-mail addresses/)
  expect(refusalOf('Name,Email\n"Ann,ann@example.com\nBo,bo@example.com')).toMatch(
    /^Line 2 has a quotation mark/,
  )
  expect(refusalOf(`${'\n'.repeat(100_000)}a@example.com`)).toMatch(/100,000 lines/)
  expect(refusalOf(`Name\n${'@'.repeat(100_001)}`)).toMatch(/^Line 2 is too long/)
  expect(refusalOf('PK\u0003\u0004\0\0')).toMatch(/CSV UTF-8/)
})

test('takes 10,000 rows below a title and refuses one more', () => {
  const rows = (count: number) =>
    'My list\nName,Email\n' +
    Array.from({ length: count }, (_, n) => `B ${n},b${n}@example.com\n,\n`).join('')
  expect(read(rows(MAX_BUYERS)).buyers).toHaveLength(MAX_BUYERS)
  expect(refusalOf(rows(MAX_BUYERS + 1))).toMatch(/more than 10,000 rows/)
})

const buyers = fc.uniqueArray(
  fc.tuple(
    fc.stringMatching(/^[A-ZÉ][a-zñ']{1,8}([,;]? [A-Z][a-z-]{1,8}){0,2}$/),
    fc.stringMatching(/^[a-z][a-z0-9.+_']{0,8}[a-z]@[a-z]{1,8}\.(com|co\.uk)$/),
  ),
  { selector: ([, email]) => email, minLength: 1, maxLength: 12 },
)

const habits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  mark: fc.constantFrom('', '\ufeff'),
  title: fc.constantFrom([], [['Buyers']], [['Cash buyers, spring; 2027'], []]),
  name: fc.constantFrom('Name', 'FULL NAME', ' contact_name ', 'Buyer'),
  email: fc.constantFrom('Email', 'e-mail', 'EmailAddress', 'E-mail 1 - Value', 'Primary Email'),
  reversed: fc.boolean(),
  gaps: fc.boolean(),
})

test('however a list is saved, it reads as the clean one', () => {
  fc.assert(
    fc.property(buyers, habits, (list, { mark, title, name, email, reversed, gaps, ...format }) => {
      const table = [
        [name, email, 'Phone'],
        ...list.map(([who, address]) => [who, address.toUpperCase(), '555-0100']),
      ]
      const rows = table.flatMap((row) => [
        reversed ? [...row].reverse() : row,
        ...(gaps ? [['', '', '']] : []),
      ])
      expect(people(mark + Papa.unparse([...title, ...rows], format))).toEqual(list)
    }),
    SEEDED,
  )
})

test('the exported links can be brought in again', () => {
  fc.assert(
    fc.property(buyers, (list) => {
      const links = list.map(([name, email]) => ({
        name,
        email,
        outcome: 'created' as const,
        url: 'https://example.com/i/abc',
      }))
      expect(people(linksAsCsv(links))).toEqual(list)
    }),
    SEEDED,
  )
})

test('any text gives distinct addresses or a refusal', () => {
  const piece = fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '\r',
    ' ',
    '<',
    '>',
    '@',
    'Email',
    'Name',
    'a@b.co',
    'Ann',
    '\ud83d',
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const list = readBuyerList(pieces.join(''))
      const emails = 'buyers' in list ? list.buyers.map((buyer) => buyer.email) : []
      expect(new Set(emails).size).toBe(emails.length)
      for (const email of emails) expect(email).toMatch(/^[^\s@<>,;]+@[^\s@]+\.[^\s@]+$/)
    }),
    SEEDED,
  )
})

test('no exported cell can run as a formula, whichever separator the spreadsheet expects', () => {
  const cell = fc
    .array(fc.constantFrom('=', '+', '-', '@', '\t', '\n', ' ', ';', ',', '"', 'SUM(1)'), {
      maxLength: 6,
    })
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(cell, (text) => {
      const [, [written] = []] = Papa.parse<string[]>(toSpreadsheet(['Note'], [[text]]), {
        delimiter: ';',
        newline: '\r\n',
      }).data
      expect(written).not.toMatch(/^\s*[=+\-@]/)
      expect([text, `'${text}`]).toContain(written)
    }),
    SEEDED,
  )
})
