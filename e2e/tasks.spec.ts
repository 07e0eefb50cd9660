import { listTasks, putTask } from '@offmarket/shared/api/tasks'
import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { draftListing } from '../backend/test/support/listings'
import { expect, test, type TestClient } from './support'
import { button, field, shown } from './support/listings'

/** 21:00 on June 9 in Chicago, where it is already June 10 by UTC. */
const NOW = new Date('2031-06-10T02:00:00Z')
const inMinutes = (minutes: number) => new Date(NOW.getTime() + minutes * 60_000).toISOString()

const addTask = (seller: TestClient, body: { title: string } & Record<string, string>) =>
  seller.call(putTask, { params: { id: randomUUID() }, body })
const savedTasks = async (seller: TestClient) => (await seller.call(listTasks)).items

async function openTasksAtNow(page: Page) {
  await page.clock.install({ time: NOW })
  await page.goto('/tasks')
}

/** The list's headings and tasks, from top to bottom. */
async function rowsOf(page: Page) {
  const rows = page.getByRole('heading', { level: 2 }).or(page.getByRole('checkbox'))
  return rows.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.ariaLabel?.replace('Done: ', '') ?? row.textContent),
  )
}

async function swipe(page: Page, title: string, distance: number) {
  const { x, y } = (await button(page, title).boundingBox())!
  await page.mouse.move(x + 20, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + 60, y + 20, { steps: 5 })
  await page.mouse.move(x + 20 + distance, y + 20, { steps: 10 })
  await page.mouse.up()
}

test('acceptance check 9: Task reminder', async ({ product, openApp }) => {
  const seller = await product.signUpSeller()
  await addTask(seller, { title: 'Sign the addendum', remindAt: inMinutes(60) })
  await addTask(seller, { title: 'Lock up', remindAt: inMinutes(90) })
  const page = await openApp(seller, '/health', {
    timezoneId: 'America/Chicago',
    permissions: ['notifications'],
  })
  const notified: string[] = []
  await page.exposeFunction('notified', (title: string) => notified.push(title))
  await page.addInitScript(`Notification = new Proxy(Notification, {
    construct: (Real, args) => (notified(args[0]), new Real(...args)),
  })`)
  await openTasksAtNow(page)

  await button(page, 'New task').click()
  await field(page, 'Title').fill('Call the inspector')
  await page.getByLabel('Due date', { exact: true }).fill('2031-06-10T09:00')
  await page.getByLabel('Reminder', { exact: true }).fill('2031-06-10T09:01')
  await button(page, 'Save task').click()
  await expect(shown(page, 'Set the reminder at or before the due date.')).toBeVisible()
  // Far enough ahead that no slow machine passes it while the form is filled.
  await page.getByLabel('Reminder', { exact: true }).fill('2031-06-09T21:11')
  await page.clock.fastForward('05:00')
  await button(page, 'Save task').click()
  await expect(shown(page, 'Tomorrow at 9:00 AM')).toBeVisible()

  await page.clock.pauseAt(inMinutes(10))
  expect(notified).toEqual([])
  await page.clock.fastForward('01:00')
  await expect.poll(() => notified).toEqual(['Call the inspector'])
  await page.clock.resume()
  await expect(shown(page, 'Reminder: Call the inspector')).toBeVisible()
  await button(page, 'Open').click()
  await expect(page.getByRole('heading', { name: 'Call the inspector' })).toBeVisible()
  await button(page, 'Back').click()

  await page.getByRole('checkbox', { name: 'Done: Sign the addendum' }).click()
  await expect(page.getByRole('checkbox', { name: 'Done: Sign the addendum' })).toBeChecked()
  await expect
    .poll(() => savedTasks(seller))
    .toContainEqual(expect.objectContaining({ status: 'done' }))
  // As after sleep. Running the timers would time out a request, whose toast would cover this one.
  await page.clock.setSystemTime(inMinutes(130))
  await expect(shown(page, 'Reminder: Lock up')).toBeVisible({ timeout: 30_000 })
  await expect.poll(() => notified).toEqual(['Call the inspector', 'Lock up'])
})

test('a covered reminder returns, unless its own task was completed', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  await addTask(seller, { title: 'Lock up', remindAt: inMinutes(30) })
  await addTask(seller, { title: 'Mow the lawn' })
  const page = await openApp(seller, '/health')
  await openTasksAtNow(page)
  await expect(shown(page, 'Lock up')).toBeVisible()
  await page.waitForLoadState('networkidle')
  const reminder = shown(page, 'Reminder: Lock up')
  async function complete(title) {
    await page.getByRole('checkbox', { name: `Done: ${title}` }).press('Enter')
    await expect(shown(page, 'Task completed')).toBeVisible()
    await button(page, 'Dismiss').click()
    await expect(shown(page, 'Task completed')).toBeHidden()
  }

  // Paused, so that no toast leaves by itself.
  await page.clock.pauseAt(inMinutes(31))
  await expect(reminder).toBeVisible()
  await complete('Mow the lawn')
  await expect(reminder).toBeVisible()
  await complete('Lock up')
  expect(await reminder.count()).toBe(0)
})

test('tasks are grouped by the local day, swiped, undone and filtered', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const listing = await draftListing(seller)
  await addTask(seller, { title: 'Someday' })
  await addTask(seller, { title: 'After midnight', dueAt: inMinutes(181) })
  await addTask(seller, { title: 'Tonight', dueAt: inMinutes(179), listingId: listing.id })
  await addTask(seller, { title: 'Missed', dueAt: inMinutes(-1) })
  const page = await openApp(seller, '/health', { timezoneId: 'America/Chicago' })
  await openTasksAtNow(page)
  const later = ['Today · 1', 'Tonight', 'Upcoming · 2', 'After midnight', 'Someday']
  await expect.poll(() => rowsOf(page)).toEqual(['Overdue · 1', 'Missed', ...later])

  await swipe(page, 'Someday', 0)
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await swipe(page, 'Missed', 200)
  await expect.poll(() => rowsOf(page)).toEqual([...later, 'Done', 'Missed'])
  await button(page, 'Undo').click()
  await expect.poll(() => rowsOf(page)).toEqual(['Overdue · 1', 'Missed', ...later])

  await page.getByRole('radio', { name: 'By listing' }).click()
  await button(page, listing.title).click()
  await expect.poll(() => rowsOf(page)).toEqual(['Today · 1', 'Tonight'])
})

test('a task added from a listing survives a failed save, a reload and the listing', async ({
  product,
  openApp,
}) => {
  const seller = await product.signUpSeller()
  const listing = await draftListing(seller)
  const page = await openApp(seller, `/listing/${listing.id}`)
  await page.route('**/api/v1/tasks/*', (route) => route.fulfill({ status: 500 }))
  await button(page, 'Add task').click()
  await field(page, 'Title').fill('Order title search')
  await field(page, 'Notes').fill('Ask about the easement')
  await page.getByLabel('Due date', { exact: true }).pressSequentially('0610')
  await field(page, 'Title').focus()
  await button(page, 'Save task').click()
  await expect(shown(page, 'Enter both a day and a time, or clear this.')).toBeVisible()
  await button(page, 'Clear due date').click()
  await button(page, 'Save task').click()
  await expect(button(page, 'Retry')).toBeVisible()

  await page.goto('/tasks')
  await expect(button(page, 'Order title search')).toContainText(listing.title)
  await expect(shown(page, 'Only on this device so far')).toBeVisible()
  expect(await savedTasks(seller)).toEqual([])

  await seller.request('DELETE', `/listings/${listing.id}`)
  await page.unrouteAll()
  await page.reload()
  await expect
    .poll(() => savedTasks(seller))
    .toMatchObject([{ notes: 'Ask about the easement', listingId: null }])
  await expect(button(page, 'Order title search')).toHaveText('Order title search')
})
