import type { Locator, Page } from '@playwright/test'
import { plainImage } from '../../backend/test/support/files'
import { SAMPLE_LISTING } from '../../backend/test/support/listings'

// Screens under the top one stay in the page, hidden.
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true })
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first()

export async function fillListing(page: Page) {
  await field(page, 'Title').fill(SAMPLE_LISTING.title)
  await field(page, 'Street address').fill(SAMPLE_LISTING.addressLine)
  await field(page, 'City').fill(SAMPLE_LISTING.city)
  await field(page, 'State').fill(SAMPLE_LISTING.region)
  await field(page, 'Postal code').fill(SAMPLE_LISTING.postalCode)
  await field(page, 'Asking price').fill('250k')
}

export async function addPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Add photos').click()
  const buffer = await plainImage(1200, 800).jpeg().toBuffer()
  await (await chooser).setFiles({ name: 'front.jpg', mimeType: 'image/jpeg', buffer })
}
