import { expect, test } from '@playwright/test'
import { findCutOff, scaleText } from './support/layout'

test('the screen check tells cut-off text from text that scrolls or ends in an ellipsis', async ({
  page,
}) => {
  await page.setContent(`
    <body style="margin: 0; white-space: nowrap; font: 16px/20px monospace">
      <p style="width: 40px; overflow: hidden">clipped sideways</p>
      <p style="width: 40px; border: 1px solid">out of its card</p>
      <p style="height: 20px; overflow: hidden">fits until doubled</p>
      <p style="width: 40px; overflow: hidden; text-overflow: ellipsis">shortened on purpose</p>
      <p style="width: 40px; overflow: auto hidden">a strip of filters</p>
    </body>`)
  const atFirst = ['clipped sideways', 'out of its card']
  expect(await page.evaluate(findCutOff)).toEqual(atFirst)
  await page.evaluate(scaleText, 2)
  expect(await page.evaluate(findCutOff)).toEqual([...atFirst, 'fits until doubled'])
  await page.evaluate(scaleText, 1)
  expect(await page.evaluate(findCutOff)).toEqual(atFirst)
})
