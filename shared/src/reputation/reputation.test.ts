import fc from 'fast-check'
import { expect, test } from 'vitest'
import { meanRating } from './figures'
import { levelOf, LEVELS, nextLevel } from './levels'
import { describeAnswerTime, describeLastActive, describeMonth } from './wording'

test('the mean rounds half up, also where floating point would not', () => {
  expect([meanRating(9, 2), meanRating(17, 4), meanRating(87, 20), meanRating(23, 20)]).toEqual([
    4.5, 4.3, 4.4, 1.2,
  ])
  expect([meanRating(13, 3), meanRating(0, 0)]).toEqual([4.3, 0])
})

test('supplying exactly what is missing reaches the next level, and leaving out any does not', () => {
  const merits = fc.record({
    reviewerCount: fc.nat(25),
    confirmingBuyerCount: fc.nat(12),
    reviewerRating: fc.integer({ min: 30, max: 50 }).map((tenths) => tenths / 10),
  })
  fc.assert(
    fc.property(merits, (have) => {
      const next = nextLevel(have)
      expect(next === null).toBe(levelOf(have) === 'top')
      if (!next) return
      const gaps = next.requirements.filter(({ missing }) => missing)
      const rankWith = (met) =>
        LEVELS.indexOf(
          levelOf({ ...have, ...Object.fromEntries(met.map(({ merit, need }) => [merit, need])) }),
        )
      expect(rankWith(gaps)).toBeGreaterThanOrEqual(LEVELS.indexOf(next.level))
      for (const gap of gaps)
        expect(rankWith(gaps.filter((other) => other !== gap))).toBeLessThan(
          LEVELS.indexOf(next.level),
        )
    }),
    { seed: 6, numRuns: 300 },
  )
})

test('what is missing is said in words', () => {
  const next = nextLevel({ reviewerCount: 1, confirmingBuyerCount: 0, reviewerRating: 5 })
  expect(next.requirements.map(({ missing }) => missing)).toEqual([
    'A review from 2 more investors',
    'A deal confirmed by 1 more buyer',
    null,
  ])
})

test('times are said in their nearest unit', () => {
  expect([20, 60, 3590, 7200, 200_000].map(describeAnswerTime)).toEqual([
    '<1 minute',
    '1 minute',
    '1 hour',
    '2 hours',
    '2 days',
  ])
  const now = new Date('2027-03-10T12:00:00Z')
  expect(
    ['2027-03-09T13:00:00Z', '2027-03-09T12:00:00Z', '2026-12-01T00:00:00Z'].map((time) =>
      describeLastActive(time, now),
    ),
  ).toEqual(['Within a day', '1 day ago', '3 months ago'])
  expect(describeMonth('2027-01', 'long')).toBe('January 2027')
})
