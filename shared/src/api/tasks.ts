import * as z from 'zod'
import { id, idParams, requiredText, text, timeInput, timestamp } from '../fields'
import { TASK_STATUSES } from '../vocabulary'
import { defineEndpoint } from './endpoint'
import { pageOf, pageQuery } from './page'

export const MAX_OPEN_TASKS = 1000

const taskSchema = z.object({
  id,
  sellerId: id,
  listingId: id.nullable(),
  listingTitle: z.string().nullable(),
  title: z.string(),
  notes: z.string().nullable(),
  dueAt: timestamp.nullable(),
  remindAt: timestamp.nullable(),
  status: z.enum(TASK_STATUSES),
  completedAt: timestamp.nullable(),
  createdAt: timestamp,
})
export type Task = z.infer<typeof taskSchema>

export const taskInput = z
  .object({
    title: requiredText(200, 'Say what needs doing.'),
    listingId: id.nullable().default(null),
    notes: text(4000).nullable().default(null),
    dueAt: timeInput.nullable().default(null),
    remindAt: timeInput.nullable().default(null),
    status: z.enum(TASK_STATUSES).default('open'),
  })
  .refine(({ dueAt, remindAt }) => !dueAt || !remindAt || remindAt <= dueAt, {
    path: ['remindAt'],
    error: 'Set the reminder at or before the due date.',
  })
export type TaskInput = z.output<typeof taskInput>

const task = { caller: 'seller', subject: 'tasks' } as const

export const listTasks = defineEndpoint({
  ...task,
  method: 'GET',
  path: '/tasks',
  summary: 'List tasks, the newest first; with `status=done`, the latest finished first',
  query: pageQuery.extend({ status: z.enum(TASK_STATUSES).optional(), listingId: id.optional() }),
  response: pageOf(taskSchema),
})

export const getTask = defineEndpoint({
  ...task,
  method: 'GET',
  path: '/tasks/:id',
  summary: 'Read a task',
  params: idParams,
  response: taskSchema,
})

export const putTask = defineEndpoint({
  ...task,
  method: 'PUT',
  path: '/tasks/:id',
  summary: 'Create or replace a task under an id that the client made',
  params: idParams,
  body: taskInput,
  response: taskSchema,
})

export const deleteTask = defineEndpoint({
  ...task,
  method: 'DELETE',
  path: '/tasks/:id',
  summary: 'Delete a task',
  params: idParams,
})
