import { AxeBuilder } from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'
import { findCutOff, hiddenHeight, scaleText, settle } from './layout'

const SMALL = { width: 320, height: 568 }
const USUAL = { width: 390, height: 844 }
const TALLEST_PICTURE = 1400
const GUTTER = 12

interface View {
  size: typeof SMALL
  colorScheme: 'dark' | 'light'
  textScale?: number
}

async function show(page: Page, { size, colorScheme, textScale = 1 }: View) {
  await page.evaluate(scaleText, textScale)
  await Promise.all([page.setViewportSize(size), page.emulateMedia({ colorScheme })])
  await page.evaluate(settle)
  if (textScale === 1) return
  // Lists draw more rows when the window grows.
  await page.evaluate(scaleText, textScale)
  await page.evaluate(settle)
}

async function seriousViolations(page: Page) {
  // Legacy mode only leaves out frames of other origins, and saves opening a page for each run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    )
}

async function consoleComplaints(page: Page) {
  const messages = (await page.consoleMessages())
    .filter((message) => ['error', 'warning'].includes(message.type()))
    .map((message) => `${message.text()} ${message.location().url}`)
    // Playwright's own remark on its `serviceWorkers: 'block'`.
    .filter((text) => !text.includes('blocked by Playwright'))
  const errors = (await page.pageErrors()).map(String)
  await Promise.all([page.clearConsoleMessages(), page.clearPageErrors()])
  return [...messages, ...errors]
}

/** The first picture is a small phone as it is. The others grow to show what would scroll. */
async function saveContactSheet(page: Page, folder: string, name: string) {
  const views: View[] = [
    { size: SMALL, colorScheme: 'dark' },
    { size: SMALL, colorScheme: 'light' },
    { size: USUAL, colorScheme: 'dark' },
    { size: USUAL, colorScheme: 'light' },
    { size: USUAL, colorScheme: 'dark', textScale: 2 },
  ]
  const pictures = []
  let [width, height] = [0, 0]
  for (const view of views) {
    await show(page, view)
    const more = view === views[0] ? 0 : await page.evaluate(hiddenHeight)
    const size = { ...view.size, height: Math.min(view.size.height + more, TALLEST_PICTURE) }
    if (more) await show(page, { ...view, size })
    pictures.push({ input: await page.screenshot(), left: width, top: 0 })
    width += size.width + GUTTER
    height = Math.max(height, size.height)
  }
  await mkdir(folder, { recursive: true })
  await sharp({ create: { width: width - GUTTER, height, channels: 3, background: 'gray' } })
    .composite(pictures)
    .png()
    .toFile(join(folder, `${name.replaceAll(/\W+/g, '-')}.png`))
}

/**
 * Fails the test, and lets it go on, if what the page shows now has a serious accessibility
 * violation in dark or light, is cut off at 320 px or at 200% text, or if the console has
 * complained since the last call. With `SCREENSHOT_DIR` set it also saves a contact sheet there.
 */
export function inspect(page: Page, name: string, options: { expectedInConsole?: RegExp } = {}) {
  return test.step(`inspect ${name}`, async () => {
    const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches)
    const before: View = {
      size: page.viewportSize() ?? USUAL,
      colorScheme: isDark ? 'dark' : 'light',
    }
    const faults: string[] = []
    const note = (where: string, found: string[]) =>
      faults.push(...found.map((fault) => `${where}: ${fault}`))

    await show(page, { size: SMALL, colorScheme: 'dark' })
    note('dark', await seriousViolations(page))
    note('cut off at 320 px', await page.evaluate(findCutOff))
    await show(page, { size: USUAL, colorScheme: 'light' })
    note('light', await seriousViolations(page))
    await show(page, { size: USUAL, colorScheme: 'light', textScale: 2 })
    note('cut off at 200% text', await page.evaluate(findCutOff))

    if (process.env.SCREENSHOT_DIR) await saveContactSheet(page, process.env.SCREENSHOT_DIR, name)
    await show(page, before)

    const complaints = await consoleComplaints(page)
    note(
      'console',
      complaints.filter((text) => !options.expectedInConsole?.test(text)),
    )
    expect.soft(faults, name).toEqual([])
  })
}
