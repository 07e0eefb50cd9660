import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import type { Listing } from '../api/listings'
import {
  isSpent,
  reconcile,
  startEdit,
  unsavedFields,
  withChoices,
  withoutUnsaved,
  withSave,
  withSending,
  withTyping,
} from './edits'
import { blankValues, listingForm, valuesOf, type FormValues } from './form'

const stored = (values: Partial<FormValues>) =>
  ({
    ...listingForm.parse({ ...blankValues('private'), ...values }),
    pinSource: null,
  }) as unknown as Listing

const BASE = valuesOf(stored({ title: 'Ranch', city: 'Tulsa', askingPrice: '200k' }))
const untouched = startEdit('id', BASE, false)

describe('an edit', () => {
  it('is spent when the typing is undone, in any spelling', () => {
    const changed = withTyping(untouched, BASE, 'askingPrice', '210k')
    expect(isSpent(changed)).toBe(false)
    expect(isSpent(withTyping(changed, BASE, 'askingPrice', '$200000'))).toBe(true)
  })

  it('keeps what was saved when later typing is discarded', () => {
    const saved = withSave(withTyping(untouched, BASE, 'title', 'Saved'))
    const retyped = withTyping(saved, BASE, 'title', 'Ranch')
    expect(unsavedFields(retyped)).toEqual(['title'])
    expect(withoutUnsaved(retyped).typed).toEqual({ title: 'Saved' })
  })

  it('does not take its own unanswered write for a conflict', () => {
    const sent = withSending(withTyping(untouched, BASE, 'title', 'A '), { title: 'A ' })
    const later = withTyping(sent, BASE, 'title', 'A barn')
    expect(reconcile(later, stored({ ...BASE, title: 'A' }))).toMatchObject({
      problem: null,
      typed: { title: 'A barn' },
    })
  })

  it('asks again when the other device changes the field after the choice', () => {
    const clash = reconcile(
      withTyping(untouched, BASE, 'title', 'Mine'),
      stored({ ...BASE, title: 'Theirs' }),
    )
    const chosen = withChoices(clash, { title: 'mine' })
    expect(reconcile(chosen, stored({ ...BASE, title: 'Theirs' })).problem).toBeNull()
    expect(reconcile(chosen, stored({ ...BASE, title: 'Later' })).problem).toEqual({
      kind: 'conflict',
      theirs: { title: 'Later' },
    })
  })

  it('conflicts exactly where both sides changed a field differently, and loses no typing', () => {
    const fields = ['title', 'city', 'region', 'description'] as const
    const text = fc.constantFrom('', 'Ranch', 'Tulsa', 'Other')
    const changes = fc.record(
      { title: text, city: text, region: text, description: text },
      { requiredKeys: [] },
    )
    const property = fc.property(changes, changes, (mine, theirs) => {
      const edit = fields.reduce(
        (sofar, name) => withTyping(sofar, BASE, name, mine[name] ?? BASE[name]),
        untouched,
      )
      const server = { ...BASE, ...theirs }
      const { typed, problem } = reconcile(edit, stored(server))
      for (const name of fields) {
        const wanted = mine[name] ?? BASE[name]
        const isOpen = wanted !== BASE[name] && wanted !== server[name]
        expect(typed[name]).toBe(isOpen ? wanted : undefined)
        const clashes = problem?.kind === 'conflict' && name in problem.theirs
        expect(clashes).toBe(isOpen && server[name] !== BASE[name])
      }
    })
    fc.assert(property, { seed: 7, numRuns: 300 })
  })
})
