import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { formatMoney, MAX_PRICE_CENTS, parsePrice, PRICE_PROBLEMS } from './money'

const SEEDED = { seed: 20270106 }
const dollars = fc.integer({ min: 0, max: 100_000_000 })

describe('parsePrice', () => {
  it.each([
    '250000',
    '$250,000',
    '250k',
    ' 250 K ',
    '0.25m',
    '.25 million',
    '250 000',
    '250\u00a0000',
    '$250,000.00',
    'USD 250,000',
    '２５００００',
  ])('reads %j as $250,000', (typed) => expect(parsePrice(typed)).toEqual({ cents: 25_000_000 }))

  it.each([
    ['250.000', 'ambiguous'],
    ['1,2m', 'ambiguous'],
    ['250,00', 'ambiguous'],
    ['1.250k', 'ambiguous'],
    ['250000.50', 'cents'],
    ['1.2345k', 'cents'],
    ['-5', 'negative'],
    ['100000001', 'tooHigh'],
    ['9'.repeat(400), 'tooHigh'],
    ['1e5', 'unreadable'],
    ['250-260k', 'unreadable'],
    ['$', 'unreadable'],
  ] as const)('says what to type for %s', (typed, problem) => {
    expect(parsePrice(typed)).toEqual({ problem: PRICE_PROBLEMS[problem] })
  })

  it('takes a blank for no price', () => expect(parsePrice('  ')).toEqual({ cents: null }))

  it('reads every spelling of an amount as that amount', () => {
    const property = fc.property(dollars, (amount) => {
      const spellings = [String(amount), formatMoney(amount * 100), `${(amount / 1e6).toFixed(6)}m`]
      for (const typed of spellings) expect(parsePrice(typed)).toEqual({ cents: amount * 100 })
    })
    fc.assert(property, SEEDED)
  })

  it('gives whole dollars within the limit, or a message, for any text', () => {
    const typing = fc.string({ unit: fc.constantFrom(...'0123456789.,$km -'), maxLength: 14 })
    const property = fc.property(typing, (typed) => {
      const result = parsePrice(typed)
      if ('problem' in result) return Object.values<string>(PRICE_PROBLEMS).includes(result.problem)
      return result.cents === null || (result.cents % 100 === 0 && result.cents <= MAX_PRICE_CENTS)
    })
    fc.assert(property, { ...SEEDED, numRuns: 2000 })
  })
})
