import { expect, it } from 'vitest'
import { figuresOf } from './figures'

const figures = (askingPrice, repairEstimate, arv) =>
  figuresOf({ askingPrice, repairEstimate, arv }).map(({ label, value }) => `${label} ${value}`)

it('shows only the figures that the seller gave', () => {
  expect(figures(null, null, null)).toEqual([])
  expect(figures(25_000_000, null, null)).toEqual(['Asking $250,000'])
  expect(figures(25_000_000, 0, 30_000_000)).toEqual([
    'Asking $250,000',
    'Repairs $0',
    'After repair $300,000',
    'Spread $50,000',
  ])
})
