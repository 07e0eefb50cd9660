import * as api from '@offmarket/shared/api/accounts'
import {
  confirmInvestorLink,
  investorAccount,
  requestInvestorLink,
  updateInvestor,
} from '../services/accounts/investors'
import { requestVerification } from '../services/accounts/verification'
import { route, type App } from './route'

export function investorAccountRoutes(app: App) {
  route(app, api.requestInvestorLink, ({ ctx, body, request }) =>
    requestInvestorLink(ctx, body, request.ip),
  )
  route(app, api.confirmInvestorLink, ({ ctx, body }) => confirmInvestorLink(ctx, body.token))
  route(app, api.getInvestorMe, ({ ctx, investorId }) => investorAccount(ctx, investorId))
  route(app, api.updateInvestorMe, ({ ctx, investorId, body }) =>
    updateInvestor(ctx, investorId, body),
  )
  route(app, api.requestVerification, ({ ctx, investorId, body }) =>
    requestVerification(ctx, investorId, body),
  )
}
