import { describe, expect, it } from 'vitest'
import { blankValues, listingForm, readableFields, tidyText } from './form'
import { missingToPublish, nameNeeds } from './publishing'
import { namesStreet } from './street'

describe('the form', () => {
  it('reads numbers as people type them', () => {
    expect(readableFields({ sqft: '1,500', baths: '2,5', beds: ' 3 ', arv: '' })).toEqual({
      sqft: 1500,
      baths: 2.5,
      beds: 3,
      arv: null,
    })
    expect(tidyText('askingPrice', '1.2m')).toBe('1,200,000')
  })

  it('leaves out what it cannot read, and nothing else', () => {
    expect(
      readableFields({ title: ' Ranch ', sqft: '1.500', beds: 'three', baths: '2.3' }),
    ).toEqual({ title: 'Ranch' })
  })

  it('names all that publishing lacks', () => {
    const draft = listingForm.parse({
      ...blankValues('private'),
      title: 'Ranch',
      addressLine: '1 Elm',
      postalCode: '74104',
      askingPrice: '0',
    })
    expect(nameNeeds(missingToPublish(draft, false))).toBe(
      'the city, an asking price and at least one photo',
    )
  })
})

describe('namesStreet', () => {
  it.each([
    ['Fixer on Oak', '12 Oak St'],
    ['OAK STREET duplex', '12 N. Oak St., Apt 4'],
    ['See 12 north oak today', 'Unit 4, 12 N Oak St'],
    ['Corner of Oak Hill Rd', '1208 Oak Hill Road'],
    ['Near O’Neil Ave', "7 O'Neil Avenue"],
    ['On 5th', '300 W 5th Ave'],
  ])('sees %j give away %j', (text, address) => expect(namesStreet(text, address)).toBe(true))

  it.each([
    ['Original oak floors', '12 Oak St'],
    ['Quiet street in Oakland', '12 Oak St'],
    ['Anything on offer', ''],
  ])('lets %j pass for %j', (text, address) => expect(namesStreet(text, address)).toBe(false))
})
