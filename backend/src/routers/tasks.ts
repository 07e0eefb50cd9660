import * as api from '@offmarket/shared/api/tasks'
import { deleteTask, getTask, listTasks, putTask } from '../services/tasks/tasks'
import { route, type App } from './route'

export function taskRoutes(app: App) {
  route(app, api.listTasks, ({ ctx, sellerId, query }) => listTasks(ctx, sellerId, query))
  route(app, api.getTask, ({ ctx, sellerId, params }) => getTask(ctx, sellerId, params.id))
  route(app, api.putTask, ({ ctx, sellerId, params, body }) =>
    putTask(ctx, sellerId, params.id, body),
  )
  route(app, api.deleteTask, ({ ctx, sellerId, params }) => deleteTask(ctx, sellerId, params.id))
}
