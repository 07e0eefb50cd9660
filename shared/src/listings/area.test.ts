import { expect, it } from 'vitest'
import { propertyInWords } from '../invites/wording'
import { areaOf } from './area'

it("writes a state's code in capitals, and its name as typed", () => {
  const place = { city: 'Tulsa', region: 'Ok', postalCode: '74104' }
  expect(areaOf(place)).toBe('Tulsa, OK 74104')
  expect(areaOf({ ...place, region: 'Oklahoma' })).toBe('Tulsa, Oklahoma 74104')
  expect(propertyInWords({ ...place, propertyType: 'condo' })).toBe('condo in Tulsa, OK')
})
