import { closeReport, getReport, listReports } from '@offmarket/shared/api/conversation-reports'
import * as api from '@offmarket/shared/api/conversations'
import { setConversationBlocked } from '../services/chat/blocks'
import { readHistory } from '../services/chat/history'
import { asInvestor, asSeller } from '../services/chat/parties'
import * as records from '../services/chat/records'
import { fileReport, pageOfReports, readReport, settleReport } from '../services/chat/reports'
import { decline } from '../services/chat/send'
import { openConversation } from '../services/chat/start'
import { route, type App } from './route'

function sellerRoutes(app: App) {
  route(app, api.listConversations, ({ ctx, sellerId, query }) =>
    records.listForSeller(ctx, sellerId, query),
  )
  route(app, api.getUnread, ({ ctx, sellerId }) => records.unreadCounts(ctx, asSeller(sellerId)))
  route(app, api.getConversation, ({ ctx, sellerId, params }) =>
    records.conversationForSeller(ctx, sellerId, params.id),
  )
  route(app, api.listMessages, ({ ctx, sellerId, params, query }) =>
    readHistory(ctx, asSeller(sellerId), params.id, query),
  )
  route(app, api.blockConversation, ({ ctx, sellerId, params }) =>
    setConversationBlocked(ctx, sellerId, params.id, true),
  )
  route(app, api.unblockConversation, ({ ctx, sellerId, params }) =>
    setConversationBlocked(ctx, sellerId, params.id, false),
  )
  route(app, api.declineConversation, ({ ctx, sellerId, params, body }) =>
    decline(ctx, sellerId, params.id, body.body),
  )
  route(app, api.reportConversation, ({ ctx, sellerId, params, body }) =>
    fileReport(ctx, asSeller(sellerId), params.id, body.reason),
  )
}

function investorRoutes(app: App) {
  route(app, api.listInvestorConversations, ({ ctx, investorId, query }) =>
    records.listForInvestor(ctx, investorId, query),
  )
  route(app, api.startConversation, ({ ctx, investorId, body }) =>
    openConversation(ctx, investorId, body),
  )
  route(app, api.getInvestorUnread, ({ ctx, investorId }) =>
    records.unreadCounts(ctx, asInvestor(investorId)),
  )
  route(app, api.getInvestorConversation, ({ ctx, investorId, params }) =>
    records.conversationForInvestor(ctx, investorId, params.id),
  )
  route(app, api.listInvestorMessages, ({ ctx, investorId, params, query }) =>
    readHistory(ctx, asInvestor(investorId), params.id, query),
  )
  route(app, api.reportInvestorConversation, ({ ctx, investorId, params, body }) =>
    fileReport(ctx, asInvestor(investorId), params.id, body.reason),
  )
}

export function conversationRoutes(app: App) {
  sellerRoutes(app)
  investorRoutes(app)
  route(app, listReports, ({ ctx, query }) => pageOfReports(ctx, query))
  route(app, getReport, ({ ctx, params }) => readReport(ctx, params.id))
  route(app, closeReport, ({ ctx, params, body }) => settleReport(ctx, params.id, body.outcome))
}
