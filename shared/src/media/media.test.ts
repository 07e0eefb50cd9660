import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { claimedType, nameForType } from './formats'
import { durationProblem, MEGABYTE, photoSize, sizeProblem, videoSize } from './limits'
import { reordered } from './order'

const seeded = { seed: 7, numRuns: 300 }
const sizes = fc.record({
  width: fc.integer({ min: 1, max: 12_000 }),
  height: fc.integer({ min: 1, max: 12_000 }),
})

describe('limits', () => {
  test.each([
    ['photo', 20],
    ['video', 500],
    ['document', 25],
  ] as const)('a %s may be %i MB and not a byte more', (kind, megabytes) => {
    expect(sizeProblem(kind, megabytes * MEGABYTE)).toBeNull()
    expect(sizeProblem(kind, megabytes * MEGABYTE + 1)).toContain(`${megabytes} MB`)
    expect(sizeProblem(kind, 0)).toContain('empty')
  })

  test('a recording that stopped at five minutes passes', () => {
    expect(durationProblem(300.2)).toBeNull()
    expect(durationProblem(301)).toContain('5 minutes')
  })

  test('a photo ends with a long edge of 2048 px, unless it was smaller', () => {
    const longEdge = ({ width, height }) => Math.max(width, height)
    fc.assert(
      fc.property(
        sizes,
        (size) => longEdge(photoSize(size) ?? size) === Math.min(2048, longEdge(size)),
      ),
      seeded,
    )
  })

  test('a larger video ends at 720p with even sides, upright or not', () => {
    expect(videoSize({ width: 1080, height: 1920 })).toEqual({ width: 720, height: 1280 })
    fc.assert(
      fc.property(sizes, (size) => {
        const to = videoSize(size)
        if (!to) return Math.min(size.width, size.height) <= 720
        return Math.min(to.width, to.height) === 720 && to.width % 2 === 0 && to.height % 2 === 0
      }),
      seeded,
    )
  })
})

describe('types and names', () => {
  test.each([
    ['document', 'Rent Roll.CSV', 'application/vnd.ms-excel', 'text/csv'],
    ['document', 'scan', 'Application/PDF; charset=binary', 'application/pdf'],
    ['photo', 'IMG_1.HEIC', '', 'image/heic'],
    ['photo', 'logo.svg', 'image/svg+xml', null],
    ['photo', 'deal.pdf', 'application/pdf', null],
    ['document', 'page.html', 'constructor', null],
  ] as const)('a %s named %s and labelled "%s" claims %s', (kind, fileName, mimeType, claimed) => {
    expect(claimedType(kind, { fileName, mimeType })).toBe(claimed)
  })

  test('a name gets the ending of what the file really is', () => {
    expect(nameForType('IMG_1.HEIC', 'image/jpeg')).toBe('IMG_1.jpg')
    expect(nameForType('front.JPEG', 'image/jpeg')).toBe('front.JPEG')
    expect(nameForType('offer.html', 'text/csv')).toBe('offer.html.csv')
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) =>
        /\.pdf$/i.test(nameForType(name, 'application/pdf')),
      ),
      seeded,
    )
  })
})

test('reordering moves only the named files, and loses none whatever it is given', () => {
  const ids = fc.constantFrom(...'abcdefgh')
  fc.assert(
    fc.property(fc.uniqueArray(ids), fc.array(ids), (present, order) => {
      const after = reordered(
        present.map((id) => ({ id })),
        order,
      ).map(({ id }) => id)
      expect(after.filter((id) => order.includes(id))).toEqual(
        [...new Set(order)].filter((id) => present.includes(id)),
      )
      present.forEach((id, index) => expect(order.includes(id) || after[index] === id).toBe(true))
    }),
    seeded,
  )
})
