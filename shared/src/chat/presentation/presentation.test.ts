import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { splitLinks } from './links'
import { rowsOf } from './rows'
import { counterOf } from './words'

const SEEDED = { seed: 7, numRuns: 200 }
const MINUTE = 60_000
const START = new Date(2027, 2, 1, 23, 50).getTime()

const message = (seq, minutes, mine = false) => ({
  id: `m${seq}`,
  seq,
  mine,
  createdAt: new Date(START + minutes * MINUTE).toISOString(),
})
const sketch = (rows) =>
  rows.map((row) => (row.type === 'message' ? row.key + (row.endsGroup ? '.' : '') : row.type))

describe('rows', () => {
  it('separates local days, groups runs and marks where the unread start', () => {
    const messages = [
      message(1, 0),
      message(2, 1),
      message(3, 2, true),
      message(4, 20),
      message(5, 40),
    ]
    expect(sketch(rowsOf(messages, 2))).toEqual([
      'day',
      'm1',
      'm2.',
      'm3.',
      'day',
      'new',
      'm4.',
      'm5.',
    ])
  })

  it('repeats no day for an unsent message from a slow clock', () => {
    const unsent = { ...message(3, 0, true), seq: null }
    expect(sketch(rowsOf([message(1, 0), message(2, 20), unsent], null))).toEqual([
      'day',
      'm1.',
      'day',
      'm2.',
      'm3.',
    ])
  })

  it('only adds rows in front when older messages load', () => {
    const steps = fc.array(fc.tuple(fc.nat(900), fc.boolean()), { minLength: 2, maxLength: 30 })
    fc.assert(
      fc.property(steps, fc.nat(), fc.option(fc.nat(30)), (gaps, cut, newAfter) => {
        let minutes = 0
        const all = gaps.map(([gap, mine], index) => message(index + 1, (minutes += gap), mine))
        const recent = rowsOf(all.slice(cut % all.length), null)
        expect(rowsOf(all, null).slice(-recent.length)).toEqual(recent)
        const keys = rowsOf(all, newAfter).map((row) => row.key)
        expect(new Set(keys).size).toBe(keys.length)
      }),
      SEEDED,
    )
  })
})

describe('links', () => {
  it('finds web and mail addresses without the punctuation around them', () => {
    const links = splitLinks('Comps (example.com/a?b=1), or ask me@example.org.').filter(
      (part) => part.href,
    )
    expect(links).toEqual([
      { text: 'example.com/a?b=1', href: 'https://example.com/a?b=1' },
      { text: 'me@example.org', href: 'mailto:me@example.org' },
    ])
  })

  it.each(['javascript:alert(1)', 'file:///notes.txt', 'ftp://example.com', '$1.5m, 2.5 baths'])(
    'leaves %s as text',
    (text) => {
      expect(splitLinks(text)).toEqual([{ text }])
    },
  )

  it('never changes the text', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.webUrl(),
      fc.constantFrom('\n', '\r\n', 'İ', 'A.COM'),
    )
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const body = pieces.join(' ')
        expect(
          splitLinks(body)
            .map((part) => part.text)
            .join(''),
        ).toBe(body)
      }),
      SEEDED,
    )
  })
})

describe('the counter', () => {
  it('shows near the limit and counts an emoji once', () => {
    expect(counterOf('🏠'.repeat(2000))).toBeNull()
    expect(counterOf('🏠'.repeat(4000))).toEqual({ text: '0 left', over: false })
    expect(counterOf('a'.repeat(5200))).toEqual({ text: '1,200 too many', over: true })
  })
})
