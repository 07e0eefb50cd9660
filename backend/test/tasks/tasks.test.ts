import { deleteListing } from '@offmarket/shared/api/listings'
import {
  deleteTask,
  getTask,
  listTasks,
  MAX_OPEN_TASKS,
  putTask,
} from '@offmarket/shared/api/tasks'
import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { tasks } from '../../src/db/schema'
import { startTestServer } from '../support'
import { draftListing } from '../support/listings'

let server
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.stop())

test('a task is saved once under its id, completed, filtered and deleted', async () => {
  const seller = await server.signUpSeller()
  const listing = await draftListing(seller)
  const params = { id: randomUUID() }
  const body = { title: 'Order title search', listingId: listing.id }
  await seller.call(putTask, { params, body })
  const done = await seller.call(putTask, { params, body: { ...body, status: 'done' } })
  expect(done).toMatchObject({ listingTitle: listing.title, completedAt: expect.any(String) })
  expect((await seller.call(listTasks, { query: { listingId: listing.id } })).items).toEqual([done])
  expect((await seller.call(listTasks, { query: { status: 'open' } })).items).toEqual([])
  await seller.call(deleteTask, { params })
  await expect(seller.call(getTask, { params })).rejects.toMatchObject({ status: 404 })
})

test('a reminder after the due time is refused, whatever the offsets', async () => {
  const seller = await server.signUpSeller()
  const { status, body } = await seller.request('PUT', `/tasks/${randomUUID()}`, {
    title: 'Walk-through',
    dueAt: '2027-03-01T10:00:00Z',
    remindAt: '2027-03-01T09:00:00-06:00',
  })
  expect([status, Object.keys(body.error.details)]).toEqual([400, ['remindAt']])
})

test('another seller cannot overwrite a task', async () => {
  const [owner, other] = [await server.signUpSeller(), await server.signUpSeller()]
  const params = { id: randomUUID() }
  await owner.call(putTask, { params, body: { title: 'Mine' } })
  await expect(other.call(putTask, { params, body: { title: 'Theirs' } })).rejects.toMatchObject({
    status: 404,
  })
  expect((await owner.call(getTask, { params })).title).toBe('Mine')
})

test('finished tasks page from the latest finished, and outlive their listing', async () => {
  const seller = await server.signUpSeller()
  const { id: listingId } = await draftListing(seller)
  const ids = [randomUUID(), randomUUID(), randomUUID()]
  async function save(id, status) {
    server.clock.advance(1000)
    await seller.call(putTask, { params: { id }, body: { title: 'Call', listingId, status } })
  }
  for (const id of ids) await save(id, 'open')
  for (const at of [1, 2, 0]) await save(ids[at], 'done')
  await seller.call(deleteListing, { params: { id: listingId } })

  const query = { status: 'done', limit: 2 }
  const first = await seller.call(listTasks, { query })
  const second = await seller.call(listTasks, { query: { ...query, cursor: first.nextCursor } })
  expect([...first.items, ...second.items]).toMatchObject(
    [0, 2, 1].map((at) => ({ id: ids[at], listingId: null })),
  )
})

test('simultaneous saves never pass the limit of open tasks', async () => {
  const seller = await server.signUpSeller()
  const filler = { sellerId: seller.id, title: 'Filler', createdAt: new Date().toISOString() }
  await server.ctx.db
    .insert(tasks)
    .values(Array.from({ length: MAX_OPEN_TASKS - 1 }, () => ({ ...filler, id: randomUUID() })))
  const answers = await Promise.all(
    [1, 2, 3].map(() => seller.request('PUT', `/tasks/${randomUUID()}`, { title: 'One more' })),
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409])
})
