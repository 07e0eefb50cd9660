import type { Page } from '@playwright/test'

export const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] }

export const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText())
