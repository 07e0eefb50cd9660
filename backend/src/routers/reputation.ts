import { getSellerProfile, previewProfile, updateMe } from '@offmarket/shared/api/profile'
import { getNews, getReputation, markNewsSeen } from '@offmarket/shared/api/reputation'
import * as reports from '@offmarket/shared/api/review-reports'
import * as api from '@offmarket/shared/api/reviews'
import * as sales from '@offmarket/shared/api/sales'
import { ownReputation, requireSeller } from '../services/reputation/figures'
import { markSeen, newsFor } from '../services/reputation/news'
import { changeProfile, profileFor, requireSeenSeller } from '../services/reputation/profile'
import { acceptPurchase, purchasesOf, rejectPurchase } from '../services/reputation/purchases'
import {
  investorReader,
  previewReader,
  sellerReader,
  visitorReader,
} from '../services/reputation/readers'
import { reviewsOf } from '../services/reputation/review-lists'
import {
  fileReviewReport,
  pageOfReviewReports,
  readReviewReport,
  settleReviewReport,
} from '../services/reputation/review-reports'
import { askForReview, reviewRequestIn } from '../services/reputation/review-requests'
import { addReply, addReview, reviewChance } from '../services/reputation/reviews'
import { correctSale, readSale } from '../services/reputation/sales'
import { route, type App } from './route'

function profileRoutes(app: App) {
  route(app, updateMe, ({ ctx, sellerId, body }) => changeProfile(ctx, sellerId, body))
  route(app, getReputation, ({ ctx, sellerId }) => ownReputation(ctx, sellerId))
  route(app, getNews, ({ ctx, sellerId }) => newsFor(ctx, sellerId))
  route(app, markNewsSeen, ({ ctx, sellerId, body }) => markSeen(ctx, sellerId, body))
  route(app, previewProfile, async ({ ctx, sellerId }) =>
    profileFor(ctx, previewReader(ctx, sellerId), await requireSeller(ctx, sellerId)),
  )
  route(app, getSellerProfile, async ({ ctx, investorId, params }) => {
    const seller = await requireSeenSeller(ctx, investorId, params.id)
    return profileFor(ctx, visitorReader(ctx, investorId, seller.id), seller)
  })
}

function reviewRoutes(app: App) {
  route(app, api.listReviews, ({ ctx, sellerId, query }) =>
    reviewsOf(ctx, sellerReader(sellerId), sellerId, query),
  )
  route(app, api.previewReviews, ({ ctx, sellerId, query }) =>
    reviewsOf(ctx, previewReader(ctx, sellerId), sellerId, query),
  )
  route(app, api.replyToReview, ({ ctx, sellerId, params, body }) =>
    addReply(ctx, sellerId, params.id, body.reply),
  )
  route(app, api.reportReview, ({ ctx, sellerId, params, body }) =>
    fileReviewReport(ctx, sellerId, params.id, body.reason),
  )
  route(app, api.getReviewRequest, ({ ctx, sellerId, params }) =>
    reviewRequestIn(ctx, sellerId, params.id),
  )
  route(app, api.requestReview, ({ ctx, sellerId, params }) =>
    askForReview(ctx, sellerId, params.id),
  )

  route(app, api.listSellerReviews, async ({ ctx, investorId, params, query }) => {
    await requireSeenSeller(ctx, investorId, params.id)
    return reviewsOf(ctx, investorReader(ctx, investorId), params.id, query)
  })
  route(app, api.getReviewChance, ({ ctx, investorId, params }) =>
    reviewChance(ctx, investorId, params.id),
  )
  route(app, api.writeReview, ({ ctx, investorId, body }) => addReview(ctx, investorId, body))

  route(app, reports.listReviewReports, ({ ctx, query }) => pageOfReviewReports(ctx, query))
  route(app, reports.getReviewReport, ({ ctx, params }) => readReviewReport(ctx, params.id))
  route(app, reports.closeReviewReport, ({ ctx, params, body }) =>
    settleReviewReport(ctx, params.id, body),
  )
}

function saleRoutes(app: App) {
  route(app, sales.getSale, ({ ctx, sellerId, params }) => readSale(ctx, sellerId, params.id))
  route(app, sales.changeSale, ({ ctx, sellerId, params, body }) =>
    correctSale(ctx, sellerId, params.id, body),
  )
  route(app, sales.listPurchases, ({ ctx, investorId, query }) =>
    purchasesOf(ctx, investorId, query),
  )
  route(app, sales.confirmPurchase, ({ ctx, investorId, params }) =>
    acceptPurchase(ctx, investorId, params.id),
  )
  route(app, sales.denyPurchase, ({ ctx, investorId, params }) =>
    rejectPurchase(ctx, investorId, params.id),
  )
}

export function reputationRoutes(app: App) {
  profileRoutes(app)
  reviewRoutes(app)
  saleRoutes(app)
}
