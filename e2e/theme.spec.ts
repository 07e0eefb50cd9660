import { PALETTES } from '@offmarket/shared/design/colors'
import { expect, test } from './support'
import { shown } from './support/listings'

test('every icon follows a switch between dark and light', async ({ product, openApp }) => {
  const page = await openApp(await product.signUpSeller(), '/listings', { colorScheme: 'dark' })
  await expect(shown(page, 'No listings yet')).toBeVisible()
  await page.getByRole('tab', { name: /Inbox/ }).click()
  const icons = page.locator('svg[stroke]')
  await expect(icons).not.toHaveCount(0)

  for (const colorScheme of ['light', 'dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    const palette = Object.values(PALETTES[colorScheme])
    const strokes = () => icons.evaluateAll((all) => all.map((svg) => svg.getAttribute('stroke')))
    await expect.poll(async () => (await strokes()).filter((c) => !palette.includes(c))).toEqual([])
  }
})
