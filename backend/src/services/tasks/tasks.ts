import type { ParsedRequest } from '@offmarket/shared/api/endpoint'
import * as api from '@offmarket/shared/api/tasks'
import { and, eq, getTableColumns, ne } from 'drizzle-orm'
import { conflict, found, notFound } from '../../core/errors'
import { newestFirst } from '../../db/paging'
import { listings, sellers, tasks } from '../../db/schema'
import type { Context } from '../context'
import { requireOwnListing } from '../listings/own'

const selectTasks = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(tasks), listingTitle: listings.title })
    .from(tasks)
    .leftJoin(listings, eq(listings.id, tasks.listingId))

const ownTask = (sellerId: string, id: string) =>
  and(eq(tasks.sellerId, sellerId), eq(tasks.id, id))

export async function listTasks(
  ctx: Context,
  sellerId: string,
  { status, listingId, ...query }: ParsedRequest<typeof api.listTasks>['query'],
) {
  const time = status === 'done' ? 'completedAt' : 'createdAt'
  const paging = newestFirst(query, tasks[time], tasks.id)
  const rows = await selectTasks(ctx)
    .where(
      and(
        eq(tasks.sellerId, sellerId),
        status && eq(tasks.status, status),
        listingId ? eq(tasks.listingId, listingId) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.page(rows, (task) => [task[time] ?? task.createdAt, task.id])
}

export async function getTask(ctx: Context, sellerId: string, id: string) {
  const [task] = await selectTasks(ctx).where(ownTask(sellerId, id))
  return found(task, 'task')
}

async function requireRoom(tx: Context, sellerId: string, id: string) {
  await tx.db
    .select({ id: sellers.id })
    .from(sellers)
    .where(eq(sellers.id, sellerId))
    .for('no key update')
  const others = and(eq(tasks.sellerId, sellerId), eq(tasks.status, 'open'), ne(tasks.id, id))
  if ((await tx.db.$count(tasks, others)) >= api.MAX_OPEN_TASKS) {
    throw conflict(
      'too_many_tasks',
      `You have ${api.MAX_OPEN_TASKS} open tasks. Complete or delete one first.`,
    )
  }
}

export function putTask(ctx: Context, sellerId: string, id: string, input: api.TaskInput) {
  return ctx.transaction(async (tx) => {
    if (input.listingId) await requireOwnListing(tx, sellerId, input.listingId, { lock: true })
    if (input.status === 'open') await requireRoom(tx, sellerId, id)
    const [stored] = await tx.db.select().from(tasks).where(ownTask(sellerId, id))
    const now = tx.clock.now().toISOString()
    const fields = {
      ...input,
      completedAt: input.status === 'done' ? (stored?.completedAt ?? now) : null,
    }
    const written = await tx.db
      .insert(tasks)
      .values({ ...fields, id, sellerId, createdAt: now })
      .onConflictDoUpdate({ target: tasks.id, set: fields, setWhere: eq(tasks.sellerId, sellerId) })
      .returning({ id: tasks.id })
    if (written.length === 0) throw notFound('task')
    tx.events.changed([sellerId], ['tasks'])
    return getTask(tx, sellerId, id)
  })
}

export async function deleteTask(ctx: Context, sellerId: string, id: string) {
  const [deleted] = await ctx.db
    .delete(tasks)
    .where(ownTask(sellerId, id))
    .returning({ id: tasks.id })
  found(deleted, 'task')
  ctx.events.changed([sellerId], ['tasks'])
}
