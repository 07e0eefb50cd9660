import fc from 'fast-check'
import { expect, it } from 'vitest'
import { messageProblem } from './message'
import { joinRuns } from './runs'
import { looksLikeWiring } from './wiring'

it('counts a body in code points', () => {
  expect(messageProblem('🏠'.repeat(4000))).toBeNull()
  expect(messageProblem('🏠'.repeat(4001))).toMatch(/4,000/)
  expect(messageProblem('a'.repeat(4001))).toMatch(/4,000/)
})

it.each(['', ' \n\t', '\u00a0\u200b', 'a\0', '\ud83c'])('refuses the body %j', (body) => {
  expect(messageProblem(body)).not.toBeNull()
})

it('joins two runs exactly when their union has no gap', () => {
  const run = fc
    .tuple(fc.integer({ min: 1, max: 20 }), fc.nat(10))
    .map(([first, length]) => Array.from({ length }, (_, i) => ({ id: first + i, seq: first + i })))
  fc.assert(
    fc.property(run, run, (known, incoming) => {
      const union = [...new Set([...known, ...incoming].map((m) => m.seq))].sort((a, b) => a - b)
      const unbroken = union.every((seq, i) => seq === union[0] + i)
      expect(joinRuns(known, incoming)?.map((m) => m.seq) ?? null).toEqual(unbroken ? union : null)
    }),
    { seed: 1, numRuns: 500 },
  )
})

it.each([
  'Here are the updated WIRING instructions',
  'Please wire the deposit today',
  'wire $5,000 to hold it',
  'Routing # 021000021',
  'Acct: 1234 5678 9012',
  'Our bank details have changed',
  'Send the EMD via Zelle',
  'rou\u200bting number below',
])('cautions the reader of %j', (body) => expect(looksLikeWiring(body)).toBe(true))

it.each([
  'The wiring is knob and tube, about $8,000 to redo',
  'New wiring $12,000, roof $9,000',
  'Call me on 555-010-1234',
  'The ARV takes the new roof into account, 2024',
  'It is bank owned',
  'Barbed wire on the back fence',
])('leaves %j alone', (body) => expect(looksLikeWiring(body)).toBe(false))
