import fc from 'fast-check'
import { expect, test } from 'vitest'
import { INVITE_STATES } from '../api/invites'
import { JOIN_STATES, nextJoinState, type Visitor } from './standing'

const visitors: fc.Arbitrary<Visitor> = fc.record({
  linkState: fc.constantFrom('live', 'live', ...INVITE_STATES),
  joinState: fc.constantFrom(null, ...JOIN_STATES),
  makesFollowers: fc.boolean(),
  needsApproval: fc.boolean(),
  someoneElses: fc.boolean(),
  verified: fc.boolean(),
  blocked: fc.boolean(),
  following: fc.boolean(),
  removed: fc.boolean(),
  counted: fc.boolean(),
})
const actions = fc.constantFrom('open' as const, 'join' as const)
const SEEDED = { seed: 4, numRuns: 5000 }

test('nothing an investor does by themselves passes a guard', () => {
  fc.assert(
    fc.property(visitors, actions, (visitor, action) => {
      const next = nextJoinState(visitor, action)
      if (next !== 'joined' && next !== 'opened') return
      expect(visitor).toMatchObject({
        verified: true,
        blocked: false,
        needsApproval: false,
        someoneElses: false,
        removed: false,
      })
      expect(['waiting_approval', 'declined']).not.toContain(visitor.joinState)
      expect(visitor.counted ? ['live', 'full'] : ['live']).toContain(visitor.linkState)
    }),
    SEEDED,
  )
})

test('a link that makes followers is never joined by opening it', () => {
  fc.assert(
    fc.property(
      visitors,
      (visitor) => nextJoinState({ ...visitor, makesFollowers: true }, 'open') !== 'joined',
    ),
    SEEDED,
  )
})

test('doing the same again records nothing new', () => {
  fc.assert(
    fc.property(visitors, actions, (visitor, action) => {
      const joinState = nextJoinState(visitor, action) ?? visitor.joinState
      const following =
        visitor.following || (joinState === 'joined' && nextJoinState(visitor, action) === 'joined')
      expect(nextJoinState({ ...visitor, joinState, following }, action)).toBeNull()
    }),
    SEEDED,
  )
})
