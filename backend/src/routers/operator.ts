import * as api from '@offmarket/shared/api/operator'
import { decide, listInvestors } from '../services/accounts/verification'
import { snapshotDatabase } from '../services/snapshot'
import { route, type App } from './route'

export function operatorRoutes(app: App) {
  route(app, api.snapshotDatabase, ({ ctx }) => snapshotDatabase(ctx))
  route(app, api.listInvestors, ({ ctx, query }) => listInvestors(ctx, query))
  route(app, api.verifyInvestor, ({ ctx, params, body }) =>
    decide(ctx, params.id, 'verified', body.basis),
  )
  route(app, api.declineInvestor, ({ ctx, params, body }) =>
    decide(ctx, params.id, 'declined', body.basis),
  )
  route(app, api.unverifyInvestor, ({ ctx, params, body }) =>
    decide(ctx, params.id, 'removed', body.basis),
  )
}
