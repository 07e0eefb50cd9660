import type { Page } from '@playwright/test'

export const WITH_OFFLINE_COPY = { serviceWorkers: 'allow' } as const

/** The service worker takes over a page only once it has stored the whole app. */
export const offlineCopyKept = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null)
